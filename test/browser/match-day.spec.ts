import { involvesTeam } from '@vilacopa/engine/result';
import {
  confirmDialog,
  expectScore,
  fillField,
  finishMatch,
  getButton,
  getSheet,
  getShirt,
  getText,
  recordWithPad,
  selectOption,
  tapButton,
} from './actions';
import { expect, test } from './fixtures';

test('a visitor sees each kind of event, an undo and the final whistle', async ({
  server,
  openMatch,
}) => {
  const scenario = await server.createScheduledMatch();
  const { home, away } = scenario;
  const [organiser, viewer] = [await openMatch(scenario), await openMatch(scenario, null)];
  await tapButton(organiser, 'Start match');
  await recordWithPad(organiser, 'Goal', home, 9);
  await recordWithPad(organiser, 'Goal', home);
  await tapButton(organiser, `Own goal by ${away.shortName}`);
  await getShirt(organiser, 3).click();
  await recordWithPad(organiser, 'Red card', away, 4);
  await recordWithPad(organiser, 'Substitution', home, 8, 12);
  await tapButton(organiser, 'Add event');
  await selectOption(organiser, 'Note');
  await fillField(organiser, 'What happened?', '<b>Cachorro</b> em campo {{name}} $t(common.save)');
  await tapButton(organiser, 'Save');
  await recordWithPad(organiser, 'Goal', away, 7);
  await expectScore(viewer, 2, 1);
  await tapButton(organiser, 'Undo');
  await expect(organiser.getByTestId('confirmation')).toContainText(
    `Goal · ${away.players[6].name}`,
  );
  await confirmDialog(organiser);
  await finishMatch(organiser);
  await expect(getText(viewer, 'Finished')).toBeVisible();
  await expect(viewer.getByTestId('timeline-row')).toContainText([
    '<b>Cachorro</b> em campo {{name}} $t(common.save)',
    `for ${home.players[7].name}`,
    'Red card',
    'Own goal · 2–0',
    '1–0',
  ]);
  await expectScore(viewer, 2, 0);
});

test("a double tap on a team's button selects no shirt", async ({ server, openMatch }) => {
  const scenario = await server.createLiveMatch();
  const page = await openMatch(scenario);
  await page.clock.install();
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.reload();
  await getButton(page, `Goal ${scenario.home.shortName}`).hover({ position: { x: 30, y: 10 } });
  await page.clock.pauseAt(Date.now() + 60_000);
  for (let tapIndex = 0; tapIndex < 2; tapIndex += 1) {
    await page.mouse.down();
    await page.mouse.up();
    for (let frame = 0; frame < 15; frame += 1) await page.clock.runFor(20);
  }
  await expect(getShirt(page, 1)).toBeInViewport();
  await expectScore(page, 0, 0);
});

test('teams with the same short name have distinct goal buttons', async ({ server, openMatch }) => {
  const scenario = await server.createLiveMatch();
  await scenario.driver.api.updateTeam({
    params: scenario.away,
    body: { shortName: scenario.home.shortName },
  });
  const page = await openMatch(scenario);
  await expect(page.getByRole('button', { name: /^Goal / })).toHaveText([
    `Goal ${scenario.home.name}`,
    `Goal ${scenario.away.name}`,
  ]);
});

test("the browser's Back button cancels an open confirmation", async ({
  server,
  openDashboard,
}) => {
  const page = await openDashboard((await server.createLiveMatch()).driver);
  await page.getByTestId('match-card').first().click();
  await tapButton(page, 'Finish');
  await page.goBack();
  await expect(page.getByTestId('confirmation')).toBeHidden();
});

test("the browser's Back button asks before discarding a typed note", async ({
  server,
  openDashboard,
}) => {
  const page = await openDashboard((await server.createLiveMatch()).driver);
  await page.getByTestId('match-card').first().click();
  await tapButton(page, 'Add event');
  await selectOption(page, 'Note');
  await fillField(page, 'What happened?', 'Chuva');
  await page.goBack();
  await tapButton(page, 'Cancel');
  await expect(page.getByLabel('What happened?')).toHaveValue('Chuva');
});

test('the second half resumes the clock after the half length', async ({ server, openMatch }) => {
  const page = await openMatch(await server.createLiveMatch({ halfMinutes: 20 }));
  await tapButton(page, 'Half-time');
  await confirmDialog(page);
  await tapButton(page, 'Start second half');
  await expect(getText(page, "21'")).toBeVisible();
});

test('a viewer whose clock is three hours fast sees the correct stoppage minute', async ({
  server,
  openMatch,
}) => {
  const scenario = await server.createScheduledMatch();
  const viewer = await openMatch(scenario, null);
  await viewer.clock.install({ time: Date.now() + 3 * 3_600_000 });
  await viewer.reload();
  await scenario.driver.sendCommand(
    scenario.match.id,
    { kind: 'startMatch' },
    new Date(Date.now() - 46.1 * 60_000).toISOString(),
  );
  await expect(getText(viewer, "45+2'")).toBeVisible();
});

test('a scorer can be named after reopening the match', async ({ server, openMatch }) => {
  const scenario = await server.createLiveMatch();
  await scenario.addEvent();
  const page = await openMatch(scenario);
  await finishMatch(page);
  await tapButton(page, 'Reopen');
  await confirmDialog(page);
  await page.getByTestId('timeline-row').click();
  await getShirt(page, 2).click();
  await tapButton(page, 'Save');
  await expect
    .poll(scenario.getMatch)
    .toMatchObject({ events: [{ playerId: scenario.home.players[1].id }] });
});

test('a missed goal can be added before its scorer was sent off', async ({ server, openMatch }) => {
  const scenario = await server.createLiveMatch();
  await scenario.addEvent({ type: 'red', minute: 60, playerId: scenario.home.players[1].id });
  const page = await openMatch(scenario);
  await tapButton(page, 'Add event');
  await page.getByRole('checkbox', { name: 'Missed event' }).click();
  await getShirt(page, 2).click();
  await tapButton(page, 'Save');
  await expect
    .poll(scenario.getMatch)
    .toMatchObject({ events: [{ type: 'goal' }, { type: 'red' }] });
});

test('a paper sheet is entered in any order without closing the form', async ({
  server,
  openMatch,
}) => {
  const scenario = await server.createScheduledMatch();
  const page = await openMatch(scenario);
  await tapButton(page, 'From paper sheet');
  for (const [type, minute] of [
    ['Red', '80'],
    ['Goal', '45+2'],
  ]) {
    await selectOption(page, type);
    await fillField(page, 'Minute', minute);
    await getShirt(page, 2).click();
    await tapButton(page, 'Save and add another');
  }
  await tapButton(page, 'Close');
  await expect(getSheet(page)).toBeHidden();
  await expect.poll(scenario.getMatch).toMatchObject({
    events: [
      { type: 'goal', minute: 45, stoppage: 2 },
      { type: 'red', minute: 80 },
    ],
  });
});

test('a transcribed match is dated at its past kickoff', async ({ server, openMatch }) => {
  const scenario = await server.createScheduledMatch();
  const kickoff = '2025-01-18T18:00:00.000Z';
  await scenario.driver.api.scheduleMatch({ params: scenario.match, body: { kickoff } });
  await tapButton(await openMatch(scenario), 'From paper sheet');
  await expect.poll(scenario.getMatch).toMatchObject({ startedAt: kickoff });
});

test('a walkover gives 3–0 without events', async ({ server, openMatch }) => {
  const scenario = await server.createScheduledMatch();
  const page = await openMatch(scenario);
  await tapButton(page, 'Match options');
  await tapButton(page, 'Record a walkover');
  await tapButton(page, `${scenario.away.name} Loses 3–0`);
  await expect(getText(page, 'W.O.')).toBeVisible();
  await expectScore(page, 3, 0);
});

test('the next match lists a suspended player and its picker warns', async ({
  server,
  openMatch,
}) => {
  const { driver, home, addEvent } = await server.createLiveMatch();
  await addEvent({ type: 'red', playerId: home.players[4].id });
  const match = (await driver.getView()).matches.find(
    (other) => other.round === 2 && involvesTeam(other, home.id),
  );
  const page = await openMatch({ driver, match });
  await expect(page.getByText('Suspended (red card)')).toBeVisible();
  await tapButton(page, 'Start match');
  await recordWithPad(page, 'Goal', home);
  await expect(getShirt(page, 5)).toContainText('Suspended');
});

test('"As it stands" counts a live match and the official table does not', async ({
  server,
  openDashboard,
}) => {
  const { driver, home, addEvent } = await server.createLiveMatch();
  await driver.api.updateTeam({ params: home, body: { name: 'Zumbi' } });
  await addEvent();
  const page = await openDashboard(driver, '/standings', null);
  await expect(page.getByTestId('standings-row').nth(3)).toContainText('Zumbi');
  await selectOption(page, 'As it stands');
  await expect(page.getByTestId('standings-row').first()).toContainText('Zumbi↑ Up 3');
});

test('"Why this order?" displays the head-to-head table and the criterion that decided', async ({
  server,
  openDashboard,
}) => {
  const { driver, match } = await server.createLiveMatch();
  await driver.sendCommand(match.id, { kind: 'finishMatch' });
  const page = await openDashboard(driver, '/standings', null);
  await page.getByRole('button', { name: 'only alphabetical order separates them' }).click();
  await expect(getSheet(page).getByRole('heading', { name: 'Head-to-head' })).toHaveCount(2);
  await expect(getSheet(page)).toContainText('Alphabetical orderDecides');
});

test("a top scorer appears live and opens the player's matches", async ({
  server,
  openDashboard,
}) => {
  const { driver, home, addEvent } = await server.createLiveMatch();
  const page = await openDashboard(driver, '/stats', null);
  await expect(getText(page, 'No goals yet')).toBeVisible();
  await addEvent({ playerId: home.players[8].id, minute: 33 });
  await page.getByRole('button', { name: home.players[8].name }).click();
  await expect(getSheet(page).getByRole('img', { name: "Goal 33'" })).toBeVisible();
});
