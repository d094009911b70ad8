import { getPodium } from '@vilacopa/engine/bracket';
import {
  confirmDialog,
  fillField,
  finishMatch,
  getButton,
  getSheet,
  getShirt,
  getText,
  getVisibleByTestId,
  selectOption,
  selectTab,
  tapButton,
} from './actions';
import { expect, test } from './fixtures';

/** Records a 1–0 home win in each of the first `matchCount` scheduled matches. */
async function playListedMatches(page, matchCount) {
  for (let index = 0; index < matchCount; index += 1) {
    await getVisibleByTestId(page, 'match-card').first().click();
    await tapButton(page, 'Start match');
    await page
      .getByRole('button', { name: /^Goal / })
      .first()
      .click();
    await getShirt(page, 9).click();
    await finishMatch(page);
    await tapButton(page, 'Back');
  }
}

test('an 8-team cup goes from the draw to its champion', async ({ server, openDashboard }) => {
  test.slow();
  const driver = await server.createReadyChampionship();
  const page = await openDashboard(driver);
  await tapButton(page, 'Draw groups');
  await confirmDialog(page);
  await tapButton(page, 'Done');
  await playListedMatches(page, 12);
  await tapButton(page, 'Generate knockout');
  await expect(page.getByText('This locks the groups')).toBeVisible();
  await expect(page.getByTestId('draw-card')).toHaveText([
    /Winner of group A.*Runner-up of group B/,
    /Winner of group B.*Runner-up of group A/,
  ]);
  await tapButton(page, 'Confirm pairings');
  await expect(page.getByTestId('bracket-match')).toHaveCount(4);
  await selectTab(page, 'Matches');
  await playListedMatches(page, 4);

  await expect.poll(async () => (await driver.getView()).status).toBe('finished');
  const { teams, matches } = await driver.getView();
  await expect(getText(page, 'Champions').locator('..')).toContainText(
    teams.find(({ id }) => id === getPodium(matches).championId).name,
  );
});

test('a whole stage is scheduled in one step after a preview', async ({
  server,
  openDashboard,
}) => {
  const driver = await server.createDrawnChampionship();
  const page = await openDashboard(driver);
  await tapButton(page, 'Schedule matches');
  await fillField(page, 'Pitch 1', 'Areião');
  await tapButton(page, 'Preview');
  await tapButton(page, 'Schedule 12 matches');
  await expect(page.getByRole('radiogroup', { name: 'Match days' }).getByRole('radio')).toHaveCount(
    6,
  );
});

test('a conflict made by hand gets a warning', async ({ server, openMatch }) => {
  const scenario = await server.createScheduledMatch();
  const otherMatch = (await scenario.driver.getView()).matches[1];
  await scenario.driver.api.scheduleMatch({
    params: otherMatch,
    body: { kickoff: '2031-01-18T15:00', venue: 'Areião' },
  });
  const page = await openMatch(scenario);
  await tapButton(page, 'Match options');
  await tapButton(page, 'Date and pitch');
  await fillField(page, 'Date', '2031-01-18');
  await selectOption(page, 'Areião');
  await expect(getSheet(page)).toContainText('The pitch is in use at that time');
  await expect(getButton(page, 'Save anyway')).toBeEnabled();
});

test("Saturday 21:30 in São Paulo is on Saturday's chip in a browser set to Tokyo", async ({
  server,
  openDashboard,
}) => {
  const { driver, match } = await server.createScheduledMatch();
  await driver.api.scheduleMatch({ params: match, body: { kickoff: '2090-01-15T00:30:00Z' } });
  const page = await openDashboard(driver, '', null, { timezoneId: 'Asia/Tokyo' });
  await expect(page.getByRole('radio', { checked: true })).toHaveText('Sat14 Jan');
  await expect(page.getByTestId('match-card')).toContainText('21:30');
});
