import { buildSampleSquad } from '../../dev/samples/teams';
import { describeBackends, expectErrorCode } from '../support/describe-backends';

describeBackends((scenarios) => {
  async function createLinkedPlayer() {
    const { driver, home } = await scenarios.createScheduledMatch();
    const { api: playerApi } = await scenarios.signUp();
    const invite = await driver.api.createInvite({ params: home.players[0] });
    const player = await playerApi.acceptInvite({ params: invite });
    return { driver, invite, player, playerApi };
  }

  test('an import with a used shirt number saves nothing', async () => {
    const { driver, home } = await scenarios.createScheduledMatch();
    const expectedTeams = await driver.api.listMyTeams();
    const players = [50, 1].map((number) => ({ name: 'Novo', number, position: 'MF' }));
    await expectErrorCode(
      driver.api.importPlayers({ params: home, body: { players } }),
      'shirt_number_taken',
    );
    expect(await driver.api.listMyTeams()).toEqual(expectedTeams);
  });

  test('a squad is limited to 60 players', async () => {
    const { driver, home } = await scenarios.createScheduledMatch();
    await expectErrorCode(
      driver.api.importPlayers({
        params: home,
        body: { players: buildSampleSquad(0, 61).slice(16) },
      }),
      'squad_full',
    );
  });

  test('a removed player with events is archived and frees the shirt number', async () => {
    const { driver, home, addEvent } = await scenarios.createLiveMatch();
    const [scorer] = home.players;
    await addEvent({ playerId: scorer.id });
    await driver.api.deletePlayer({ params: scorer });
    await driver.api.createPlayer({
      params: home,
      body: { name: 'Novo', number: scorer.number, position: 'GK' },
    });
    const { teams, stats } = await driver.getView();
    expect(teams.flatMap(({ players }) => players)).toContainEqual({ ...scorer, archived: true });
    expect(stats.scorers).toMatchObject([{ playerId: scorer.id, goals: 1 }]);
  });

  test('writes that change nothing keep the version', async () => {
    const { driver, home } = await scenarios.createScheduledMatch();
    const { version } = await driver.getView();
    await driver.api.updateTeam({ params: home, body: { name: home.name } });
    await driver.api.updatePlayer({ params: home.players[0], body: {} });
    await driver.api.deleteCrest({ params: home });
    expect((await driver.getView()).version).toBe(version);
  });

  test('a team in a draw cannot be deleted', async () => {
    const { driver, home } = await scenarios.createScheduledMatch();
    await expectErrorCode(driver.api.deleteTeam({ params: home }), 'team_in_draw');
  });

  test('deleting an approved team before the draw reopens registration', async () => {
    const driver = await scenarios.createReadyChampionship();
    await driver.api.deleteTeam({ params: (await driver.getView()).teams[0] });
    expect((await driver.getView()).status).toBe('registration');
  });

  test("a linked player finds the championship under joined, without the team's entry", async () => {
    const { driver, player, playerApi } = await createLinkedPlayer();
    expect((await playerApi.listMyChampionships()).joined).toMatchObject([
      { id: driver.params.id, players: [player], entries: [] },
    ]);
  });

  test('an invite is single-use', async () => {
    const { invite } = await createLinkedPlayer();
    await expectErrorCode(
      (await scenarios.signUp()).api.acceptInvite({ params: invite }),
      'invite_not_found',
    );
  });

  test.each(['manager', 'player'])('the %s can unlink', async (role) => {
    const { driver, player, playerApi } = await createLinkedPlayer();
    await (role === 'manager' ? driver.api : playerApi).unlinkPlayer({ params: player });
    expect((await playerApi.listMyPlayers()).items).toEqual([]);
  });
});
