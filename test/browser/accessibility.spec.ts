import { AxeBuilder } from '@axe-core/playwright';
import { simulateMatches } from '../../dev/samples/match-simulation';
import { PAID_CHAMPIONSHIP } from '../support/scenarios';
import { getButton, getShirt, recordWithPad, selectTab, tapButton } from './actions';
import { expect, test } from './fixtures';

const MIN_TARGET_SIZE = 44;
const MIN_FONT_SIZE = 12;

test.use({ contextOptions: { reducedMotion: 'reduce' } });

function findSizeViolations([minTargetSize, minFontSize]) {
  const listVisible = (selector) =>
    [...document.querySelectorAll(selector)].filter((element) => element.checkVisibility());
  const controls = listVisible(
    'button, input, [role=button], [role=radio], [role=tab], [role=checkbox]',
  );
  const smallControls = controls.filter(
    (element) => Math.min(element.offsetWidth, element.offsetHeight) < minTargetSize,
  );
  const smallTexts = listVisible('[dir=auto]').filter(
    (element) => parseFloat(getComputedStyle(element).fontSize) < minFontSize,
  );
  return [...smallControls, ...smallTexts].map(
    (element) => element.ariaLabel ?? element.textContent,
  );
}

async function expectAccessible(page, readyLocator) {
  await readyLocator.first().waitFor();
  const { violations } = await new AxeBuilder({ page }).analyze();
  const seriousViolations = violations.filter(({ impact }) =>
    ['serious', 'critical'].includes(impact),
  );
  expect(
    seriousViolations.map(({ id, nodes }) => `${id}: ${nodes[0].html} ${nodes[0].failureSummary}`),
  ).toEqual([]);
  expect(await page.evaluate(findSizeViolations, [MIN_TARGET_SIZE, MIN_FONT_SIZE])).toEqual([]);
}

test('sign-in is accessible', async ({ openApp }) => {
  const page = await openApp('/');
  await expectAccessible(page, getButton(page, 'Continue as visitor'));
  await tapButton(page, 'Sign in with e-mail');
  await expectAccessible(page, getButton(page, 'Send code'));
});

test('Home and every dashboard tab are accessible', async ({ server, openApp }) => {
  const { driver, home } = await server.createLiveMatch();
  await simulateMatches(driver, ({ round }) => round < 3);
  const page = await openApp('/', driver.owner);
  const championshipCard = page.getByRole('button', { name: driver.settings.name });
  await expectAccessible(page, championshipCard);
  await championshipCard.click();
  for (const [tab, text] of Object.entries({
    Matches: home.name,
    Standings: 'Group B',
    Bracket: 'Semi-finals',
    Stats: 'Top scorers',
    Teams: '16 players',
  })) {
    await selectTab(page, tab);
    await expectAccessible(page, page.getByText(text).filter({ visible: true }));
  }
});

test('the match pad and the picker are accessible with black and white teams', async ({
  server,
  openMatch,
}) => {
  const scenario = await server.createLiveMatch();
  await scenario.driver.api.updateTeam({ params: scenario.home, body: { colour: '#000000' } });
  await scenario.driver.api.updateTeam({ params: scenario.away, body: { colour: '#ffffff' } });
  await scenario.addEvent({ type: 'yellow', playerId: scenario.home.players[0].id });
  const page = await openMatch(scenario);
  await expectAccessible(page, getButton(page, 'Finish'));
  await recordWithPad(page, 'Yellow card', scenario.home);
  await getShirt(page, 1).click({ trial: true });
  await expectAccessible(page, getShirt(page, 1));
});

test('the forms and the registration screens are accessible', async ({ server, openApp }) => {
  const driver = await server.createOpenChampionship(PAID_CHAMPIONSHIP);
  const entry = await driver.registerTeam();
  const dashboardPath = `/c/${driver.settings.code}`;
  const buttonByPath = {
    [`${dashboardPath}/edit`]: 'Save',
    [`${dashboardPath}/registrations`]: 'Approve',
    [`${dashboardPath}/entries/${entry.id}`]: 'I have paid',
    [`/app/team/${entry.teamId}`]: 'Add player',
    '/app/team': 'Continue',
    '/app/account': 'Sign out',
  };
  const page = await openApp('/', driver.owner);
  for (const [path, buttonName] of Object.entries(buttonByPath)) {
    await page.goto(path);
    await expectAccessible(page, getButton(page, buttonName));
  }
});

test('a live region announces the new score', async ({ server, openMatch }) => {
  const scenario = await server.createLiveMatch();
  const page = await openMatch(scenario, null);
  await scenario.addEvent();
  await expect(page.locator('[aria-live=polite]')).toHaveText(
    `${scenario.home.name} 1–0 ${scenario.away.name}`,
  );
});
