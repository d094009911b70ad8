import {
  confirmDialog,
  expectScore,
  fillField,
  finishMatch,
  getButton,
  getSheet,
  getShirt,
  getText,
  goOffline,
  recordWithPad,
  signInByEmail,
  tapButton,
} from './actions';
import { expect, test } from './fixtures';

test('a whole match recorded offline, with a reload in the middle, reaches the server unchanged', async ({
  server,
  openMatch,
}) => {
  const scenario = await server.createScheduledMatch();
  const { home, away } = scenario;
  const page = await openMatch(scenario);
  await goOffline(page);
  await tapButton(page, 'Start match');
  await recordWithPad(page, 'Goal', home, 9);
  await recordWithPad(page, 'Yellow card', away, 4);
  await recordWithPad(page, 'Yellow card', away, 4);
  await recordWithPad(page, 'Goal', away, 7);
  await page.reload();
  await tapButton(page, 'Undo');
  await confirmDialog(page);
  await page.getByTestId('timeline-row').last().click();
  await getShirt(page, 2).click();
  await tapButton(page, 'Save');
  await finishMatch(page);
  const offlineTimeline = await page.getByTestId('timeline-row').allTextContents();
  expect((await scenario.getMatch()).status).toBe('scheduled');

  await page.context().setOffline(false);
  await expect.poll(scenario.getMatch).toMatchObject({
    status: 'finished',
    events: [
      { type: 'goal', playerId: home.players[1].id },
      { type: 'yellow' },
      { type: 'yellow' },
      { type: 'red' },
    ],
  });
  await expect((await openMatch(scenario, null)).getByTestId('timeline-row')).toHaveText(
    offlineTimeline,
  );
});

test('penalties can be recorded offline', async ({ server, openMatch }) => {
  const scenario = await server.createLiveMatch({ format: 'knockout' });
  const page = await openMatch(scenario);
  await goOffline(page);
  await tapButton(page, 'Finish');
  await fillField(page, scenario.home.name, '0');
  await fillField(page, scenario.away.name, '3');
  await tapButton(page, 'Finish match');
  await expect(getText(page, 'Penalties 0–3')).toBeVisible();
  await page.context().setOffline(false);
  await expect.poll(scenario.getMatch).toMatchObject({ homePens: 0, awayPens: 3 });
});

test('a cold start without network opens a championship that was only listed on Home', async ({
  server,
  openApp,
}) => {
  const { driver, home } = await server.createLiveMatch();
  const page = await openApp('/', driver.owner);
  await expect
    .poll(() => page.evaluate(() => Object.keys(localStorage).join()))
    .toContain(driver.settings.code);
  await goOffline(page);
  await page.reload();
  await expect(getText(page, 'Offline')).toBeVisible();
  await page.getByRole('button', { name: driver.settings.name }).click();
  await page.getByTestId('match-card').first().click();
  await recordWithPad(page, 'Goal', home);
  await expect(getShirt(page, 9)).toContainText(home.players[8].name);
});

test('a slow server displays the cached view under the Offline bar', async ({
  server,
  openDashboard,
}) => {
  const { driver } = await server.createLiveMatch();
  const page = await openDashboard(driver, '', null);
  await expect
    .poll(() => page.evaluate(() => Object.keys(localStorage).join()))
    .toContain(driver.settings.code);
  await page.context().route(/\/(health|championships)/, () => undefined);
  await page.reload();
  await expect(page.getByTestId('match-card').first()).toBeVisible();
  await expect(getText(page, 'Offline')).toBeVisible();
});

test('a viewer whose stream is blocked receives a goal by polling', async ({
  server,
  openMatch,
}) => {
  const scenario = await server.createLiveMatch();
  const viewer = await openMatch(scenario, null);
  await viewer.context().route('**/stream', (route) => route.abort());
  await viewer.reload();
  await expectScore(viewer, 0, 0);
  await scenario.addEvent();
  await expectScore(viewer, 1, 0);
});

test.describe('a goal by a player whom another phone sent off', () => {
  let scenario;
  let page;

  test.beforeEach(async ({ server, openMatch }) => {
    scenario = await server.createLiveMatch();
    page = await openMatch(scenario);
    await goOffline(page);
    await recordWithPad(page, 'Goal', scenario.home, 3);
    await recordWithPad(page, 'Goal', scenario.away, 9);
    await scenario.addEvent({ type: 'red', playerId: scenario.home.players[2].id });
    await page.context().setOffline(false);
    await tapButton(page, 'An event was refused. Tap to resolve it');
  });

  test("stops the queue and displays the server's message", async () => {
    await expect(getSheet(page)).toContainText(
      `${scenario.home.players[2].name} was sent off at 1'`,
    );
    expect(await scenario.getMatch()).toMatchObject({ homeGoals: 0, awayGoals: 0 });
  });

  test('can be fixed', async () => {
    await tapButton(page, 'Fix event');
    await getShirt(page, 2).click();
    await tapButton(page, 'Save');
    await expect.poll(scenario.getMatch).toMatchObject({ homeGoals: 1, awayGoals: 1 });
  });

  test('can be discarded', async () => {
    await tapButton(page, 'Discard');
    await confirmDialog(page);
    await expect.poll(scenario.getMatch).toMatchObject({ homeGoals: 0, awayGoals: 1 });
  });
});

test("a finish that another phone's equaliser invalidated is fixed by entering penalties", async ({
  server,
  openMatch,
}) => {
  const scenario = await server.createLiveMatch({ format: 'knockout' });
  await scenario.addEvent();
  const page = await openMatch(scenario);
  await goOffline(page);
  await finishMatch(page);
  await scenario.addEvent({ teamId: scenario.away.id });
  await page.context().setOffline(false);
  await tapButton(page, 'An event was refused. Tap to resolve it');
  await tapButton(page, 'Enter the penalties');
  await fillField(page, scenario.home.name, '5');
  await fillField(page, scenario.away.name, '4');
  await tapButton(page, 'Finish match');
  await expect.poll(scenario.getMatch).toMatchObject({ status: 'finished', homePens: 5 });
});

test('an expired session returns to Sign-in, and the queue resumes for the same user', async ({
  server,
  openMatch,
}) => {
  const scenario = await server.createLiveMatch();
  const page = await openMatch(scenario);
  await goOffline(page);
  await recordWithPad(page, 'Goal', scenario.home, 9);
  await scenario.driver.api.deleteSession();
  await page.context().setOffline(false);
  await signInByEmail(page, server, scenario.driver.owner.user.email);
  await expect(getButton(page, 'Finish')).toBeVisible();
  await expect.poll(scenario.getMatch).toMatchObject({ homeGoals: 1 });
});

test('unsent work is visible on the dashboard and Home, and signing out warns about it', async ({
  server,
  openMatch,
}) => {
  const scenario = await server.createLiveMatch();
  const page = await openMatch(scenario);
  await goOffline(page);
  await recordWithPad(page, 'Goal', scenario.home, 9);
  for (const heading of [scenario.driver.settings.name, 'Vilacopa']) {
    await tapButton(page, 'Back');
    await expect(page.getByRole('heading', { name: heading })).toBeVisible();
    await expect(getText(page, 'Offline · 1 event saved on this phone')).toBeVisible();
  }
  await tapButton(page, 'Account');
  await tapButton(page, 'Sign out');
  await expect(page.getByTestId('confirmation')).toContainText('1 event has not been sent');
});
