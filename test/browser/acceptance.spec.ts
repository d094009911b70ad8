import { getDateFromToday } from '../../dev/samples/championship-driver';
import { PAID_CHAMPIONSHIP } from '../support/scenarios';
import {
  confirmDialog,
  expectScore,
  fillField,
  finishMatch,
  getButton,
  getSheet,
  getShirt,
  getText,
  getVisibleByTestId,
  goOffline,
  recordWithPad,
  selectOption,
  selectTab,
  tapButton,
} from './actions';
import { expect, test } from './fixtures';

test('1. Empty home', async ({ server, openApp }) => {
  const page = await openApp('/', await server.signUp());
  await expect(getText(page, 'No championships yet')).toBeVisible();
  await expect(getButton(page, 'Create championship')).toBeVisible();
});

test('2. Create championship', async ({ server, openApp }) => {
  const page = await openApp('/app/new', await server.signUp());
  await fillField(page, 'Championship name', 'Copa do Bairro');
  await fillField(page, 'City', 'Osasco');
  await selectOption(page, '16 teams');
  await tapButton(page, 'Save');
  await expect(getText(page, 'Draft')).toBeVisible();
  await tapButton(page, 'Manage championship');
  await tapButton(page, 'Registrations');
  await expect(getText(page, 'No registrations yet')).toBeVisible();
  await expect(getText(page, '0/16')).toBeVisible();
});

test('3. Close registration too early', async ({ server, openDashboard }) => {
  const driver = await server.createOpenChampionship({ teamCount: 16 });
  await driver.addApprovedTeams(15);
  const page = await openDashboard(driver);
  await tapButton(page, 'Close registration');
  await expect(page.getByRole('alert')).toHaveText('Need 1 more teams');
});

test('4. Approval needs payment', async ({ server, openDashboard }) => {
  const driver = await server.createOpenChampionship(PAID_CHAMPIONSHIP);
  await driver.registerTeam();
  const page = await openDashboard(driver, '/registrations');
  await tapButton(page, 'Approve');
  await expect(page.getByRole('alert')).toHaveText('Confirm the payment before approving the team');
  await tapButton(page, 'Confirm payment');
  await expect(getButton(page, 'Confirm payment')).toBeHidden();
  await tapButton(page, 'Approve');
  await expect(getText(page, '1/8')).toBeVisible();
});

test('5. Group draw', async ({ server, openDashboard }) => {
  const driver = await server.createReadyChampionship({ teamCount: 16 });
  const page = await openDashboard(driver);
  await tapButton(page, 'Draw groups');
  await confirmDialog(page);
  await tapButton(page, 'Show all');
  await expect(page.getByTestId('draw-card')).toHaveCount(4);
  await tapButton(page, 'Done');
  await expect(page.getByTestId('match-card').filter({ hasText: 'Scheduled' })).toHaveCount(24);
  await selectTab(page, 'Standings');
  await expect(page.getByTestId('group')).toHaveCount(4);
  for (const group of await page.getByTestId('group').all())
    await expect(group.getByTestId('standings-row')).toHaveCount(4);
});

test('6. Own goal', async ({ server, openMatch }) => {
  const scenario = await server.createLiveMatch();
  const page = await openMatch(scenario);
  await tapButton(page, 'Add event');
  await selectOption(page, 'Own goal');
  await selectOption(page, scenario.home.name);
  await getShirt(page, 3).click();
  await tapButton(page, 'Save');
  await expectScore(page, 0, 1);
  await expect.poll(scenario.getMatch).toMatchObject({ homeGoals: 0, awayGoals: 1 });
});

test('7. Second yellow', async ({ server, openMatch }) => {
  const scenario = await server.createLiveMatch();
  const playerId = scenario.home.players[3].id;
  await scenario.addEvent({ type: 'yellow', playerId });
  const page = await openMatch(scenario);
  await recordWithPad(page, 'Yellow card', scenario.home);
  await expect(getShirt(page, 4)).toContainText('2nd yellow sends off');
  await getShirt(page, 4).click();
  await expect(page.getByRole('img', { name: 'Red card: 1' })).toBeVisible();
  await recordWithPad(page, 'Goal', scenario.home);
  await expect(getShirt(page, 4)).toBeDisabled();
  await expect
    .poll(scenario.getMatch)
    .toMatchObject({ events: [{}, {}, { type: 'red', automatic: true }] });
  await expect(scenario.addEvent({ playerId })).rejects.toMatchObject({ code: 'player_sent_off' });
});

test('8. Standings tie-break', async ({ server, openMatch, openDashboard }) => {
  const driver = await server.createDrawnChampionship();
  const { groups, matches, teams } = await driver.getView();
  const groupMatches = matches.filter(({ groupId }) => groupId === groups[0].id);
  const [narrowWin, lastMatch] = groupMatches.slice(4);
  const [narrowWinner, wideWinner] = [narrowWin, lastMatch].map(({ homeTeamId }) =>
    teams.find(({ id }) => id === homeTeamId),
  );
  for (const match of groupMatches) {
    await driver.sendCommand(match.id, { kind: 'startMatch' });
    if (match === narrowWin)
      await driver.sendCommand(match.id, {
        kind: 'addEvent',
        type: 'goal',
        teamId: narrowWinner.id,
        minute: 1,
      });
    if (match !== lastMatch) await driver.sendCommand(match.id, { kind: 'finishMatch' });
  }
  const table = (await openDashboard(driver, '/standings', null)).getByTestId('group').first();
  const organiser = await openMatch({ driver, match: lastMatch });
  await recordWithPad(organiser, 'Goal', wideWinner, 9);
  await recordWithPad(organiser, 'Goal', wideWinner, 9);
  await expect(table.getByTestId('standings-row').first()).toContainText(narrowWinner.name);
  await finishMatch(organiser);
  await expect(table.getByTestId('standings-row').first()).toContainText(wideWinner.name);
  await expect(table).toContainText(
    `${wideWinner.name} is above ${narrowWinner.name} on goal difference, +2 to +1`,
  );
});

test('9. Knockout penalties', async ({ server, openMatch }) => {
  const scenario = await server.createLiveMatch({ format: 'knockout' });
  await scenario.addEvent();
  await scenario.addEvent({ teamId: scenario.away.id });
  const page = await openMatch(scenario);
  await tapButton(page, 'Finish');
  await tapButton(page, 'Finish match');
  await expect(page.getByRole('alert')).toHaveText(
    'A drawn knockout match needs the penalty scores',
  );
  await fillField(getSheet(page), scenario.home.name, '4');
  await fillField(getSheet(page), scenario.away.name, '3');
  await tapButton(page, 'Finish match');
  await expect
    .poll(scenario.getMatch)
    .toMatchObject({ status: 'finished', homePens: 4, awayPens: 3 });
  await tapButton(page, 'Back');
  await selectTab(page, 'Bracket');
  await expect(
    page.getByTestId('bracket-match').filter({ hasText: 'Winner of Quarter #2' }),
  ).toContainText(scenario.home.name);
});

test('10. Offline events', async ({ server, openMatch }) => {
  const scenario = await server.createLiveMatch();
  const { home, away } = scenario;
  const [organiser, viewer] = [await openMatch(scenario), await openMatch(scenario, null)];
  await goOffline(organiser);
  await recordWithPad(organiser, 'Goal', home, 9);
  await recordWithPad(organiser, 'Goal', away, 7);
  await recordWithPad(organiser, 'Goal', home, 11);
  await expect(organiser.getByTestId('pending-dot')).toHaveCount(3);
  await expect(getText(organiser, 'Offline · 3 events saved on this phone')).toBeVisible();
  await expectScore(viewer, 0, 0);
  await organiser.context().setOffline(false);
  await expectScore(viewer, 2, 1);
  await expect(organiser.getByTestId('pending-dot')).toHaveCount(0);
  await expectScore(organiser, 2, 1);
  expect((await scenario.getMatch()).events.map(({ playerId }) => playerId)).toEqual([
    home.players[8].id,
    away.players[6].id,
    home.players[10].id,
  ]);
});

test('11. Deep link', async ({ server, openApp, openDashboard }) => {
  const page = await openDashboard(
    await server.createOpenChampionship({ name: 'Taça do Link' }),
    '',
    null,
  );
  await expect(page.getByRole('heading', { name: 'Taça do Link' })).toBeVisible();
  const invalidLinkPage = await openApp('/c/000000');
  await expect(getText(invalidLinkPage, 'Championship not found')).toBeVisible();
  await tapButton(invalidLinkPage, 'Home');
  await expect(getText(invalidLinkPage, 'No championships yet')).toBeVisible();
});

test('12. Date banner', async ({ server, openDashboard }) => {
  const driver = await server.createDrawnChampionship();
  const { matches } = await driver.getView();
  const assignments = [1, 2].map((day) => ({
    matchId: matches[day].id,
    kickoff: `${getDateFromToday(day)}T15:00`,
    venue: `Campo ${day}`,
  }));
  await driver.api.scheduleMatches({ params: driver.params, body: { assignments } });
  const page = await openDashboard(driver, '', null);
  await expect(getVisibleByTestId(page, 'match-card')).toHaveText([/Campo 1/]);
  await page.getByRole('radio').nth(1).click();
  await expect(getVisibleByTestId(page, 'match-card')).toHaveText([/Campo 2/]);
});
