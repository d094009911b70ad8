import { sendMatchCommand } from '@vilacopa/contract/client';
import { championshipViewSchema } from '@vilacopa/contract/schemas';
import { findBracketMatch, getPodium } from '@vilacopa/engine/bracket';
import { CHAMPIONSHIP_FORMATS, STAGES, TEAM_COUNTS } from '@vilacopa/engine/model';
import { applyViewChange } from '@vilacopa/engine/view';
import waitForExpect from 'wait-for-expect';
import { simulateStages } from '../../dev/samples/match-simulation';
import { describeBackends, expectErrorCode } from '../support/describe-backends';

describeBackends((scenarios) => {
  test("an event's id is the clientId that recorded it", async () => {
    const { addEvent, getMatch } = await scenarios.createLiveMatch();
    const { command } = await addEvent();
    expect(await getMatch()).toMatchObject({
      homeGoals: 1,
      events: [{ id: command.clientId, createdAt: command.createdAt }],
    });
  });

  test('a command increments the version by one', async () => {
    const { driver, addEvent } = await scenarios.createLiveMatch();
    const { version } = await driver.getView();
    await addEvent();
    expect((await driver.getView()).version).toBe(version + 1);
  });

  test('a repeat succeeds and changes nothing, even after undo and finish', async () => {
    const { driver, match, addEvent } = await scenarios.createLiveMatch();
    const goal = await addEvent();
    const undo = await driver.sendCommand(match.id, {
      kind: 'undoEvent',
      eventId: goal.command.clientId,
    });
    await addEvent();
    const finish = await driver.sendCommand(match.id, { kind: 'finishMatch' });
    const expectedView = await driver.getView();
    for (const { command } of [goal, undo, finish]) await sendMatchCommand(driver.api, command);
    expect(await driver.getView()).toEqual(expectedView);
  });

  test('a rejected clientId can be sent again once the cause is fixed', async () => {
    const { driver, match, home, getMatch } = await scenarios.createScheduledMatch();
    const command = {
      kind: 'addEvent',
      matchId: match.id,
      clientId: crypto.randomUUID(),
      createdAt: new Date().toISOString(),
      type: 'goal',
      teamId: home.id,
      minute: 1,
    };
    await expectErrorCode(sendMatchCommand(driver.api, command), 'match_not_started');
    await driver.sendCommand(match.id, { kind: 'startMatch' });
    await Promise.all([1, 2, 3].map(() => sendMatchCommand(driver.api, command)));
    expect((await getMatch()).homeGoals).toBe(1);
  });

  test('ten racing yellows for one player leave two yellows and one red', async () => {
    const { home, addEvent, getMatch } = await scenarios.createLiveMatch();
    await Promise.allSettled(
      Array.from({ length: 10 }, () => addEvent({ type: 'yellow', playerId: home.players[0].id })),
    );
    expect((await getMatch()).events.map(({ type }) => type)).toEqual(['yellow', 'yellow', 'red']);
  });

  test('correcting a reopened match recomputes the table', async () => {
    const { driver, match, away, addEvent } = await scenarios.createLiveMatch();
    const { command } = await addEvent();
    await driver.sendCommand(match.id, { kind: 'finishMatch' });
    await driver.sendCommand(match.id, { kind: 'reopenMatch' });
    await driver.sendCommand(match.id, {
      kind: 'editEvent',
      eventId: command.clientId,
      type: 'goal',
      teamId: away.id,
      minute: 1,
    });
    await driver.sendCommand(match.id, { kind: 'finishMatch' });
    expect((await driver.getView()).groups[0].standings[0]).toMatchObject({
      teamId: away.id,
      points: 3,
    });
  });

  test('a corrected winner replaces the old one in the next round', async () => {
    const { driver, match, away } = await scenarios.createLiveMatch({ format: 'knockout' });
    await driver.sendCommand(match.id, { kind: 'finishMatch', homePens: 4, awayPens: 3 });
    await driver.sendCommand(match.id, { kind: 'reopenMatch' });
    await driver.sendCommand(match.id, { kind: 'finishMatch', homePens: 3, awayPens: 4 });
    expect(findBracketMatch((await driver.getView()).matches, 'sf', 0).homeTeamId).toBe(away.id);
  });

  test('clearing a kickoff keeps the venue', async () => {
    const { driver, match, getMatch } = await scenarios.createScheduledMatch();
    await driver.api.scheduleMatch({
      params: match,
      body: { kickoff: '2027-01-16T21:30', venue: ' Campo  do Bosque ' },
    });
    await driver.api.scheduleMatch({ params: match, body: { kickoff: null } });
    expect(await getMatch()).toMatchObject({
      kickoff: null,
      localKickoff: null,
      venue: 'Campo do Bosque',
    });
  });

  describe.each(CHAMPIONSHIP_FORMATS)('%s', (format) => {
    test.each(TEAM_COUNTS)('with %i teams plays to a champion', async (teamCount) => {
      const driver = await scenarios.createDrawnChampionship({ format, teamCount });
      if (format === 'groups_knockout') {
        await simulateStages(driver, ['group'], { eventCount: 1 });
        await driver.api.generateKnockout({ params: driver.params });
      }
      await simulateStages(driver, STAGES, { eventCount: 1 });
      const view = await driver.getView();
      expect(view.status).toBe('finished');
      expect(new Set(Object.values(getPodium(view.matches)).filter(Boolean)).size).toBe(3);
      expect(championshipViewSchema.parse(view)).toEqual(view);
    });
  });

  test('a viewer that applies every frame from draft to champion ends with the same view', async () => {
    const driver = await scenarios.createDraft();
    const initialView = await driver.getView();
    const stream = await scenarios.openStream(initialView.id);
    await driver.openRegistration();
    await driver.addApprovedTeams(8);
    await driver.drawFixtures();
    await simulateStages(driver, ['group']);
    await driver.api.updateTeam({
      params: (await driver.getView()).teams[0],
      body: { name: 'Zumbi' },
    });
    await driver.api.generateKnockout({ params: driver.params });
    await simulateStages(driver, STAGES);
    const expectedView = await driver.getView();
    await waitForExpect(() => expect(stream.frames.at(-1).version).toBe(expectedView.version));
    stream.close();
    expect(stream.frames.slice(1).reduce(applyViewChange, initialView)).toEqual(expectedView);
  });
});
