// Replays tournament files through the HTTP API of the production build and compares the results.
import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { getPodium } from '@vilacopa/engine/bracket';
import { involvesTeam } from '@vilacopa/engine/result';
import { startIsolatedServerProcess } from '../support/server-process';

const MIN_TOP_SCORER_GOALS = 3;

/** The draw is random, so the drawn teams are renamed after it. Returns the ids by the file's team codes. */
async function assignTeams({ api }, tournament, view) {
  const teamByCode = new Map();
  for (const [groupIndex, group] of tournament.groups.entries()) {
    for (const [teamIndex, code] of group.teams.entries()) {
      const { name, players } = tournament.teams.find((team) => team.code === code);
      const params = { id: view.groups[groupIndex].teamIds[teamIndex] };
      await api.updateTeam({ params, body: { name, shortName: code } });
      const { items } = await api.importPlayers({ params, body: { players } });
      teamByCode.set(code, {
        id: params.id,
        playerIdByNumber: new Map(items.map(({ number, id }) => [number, id])),
      });
    }
  }
  return teamByCode;
}

async function replayMatch(driver, teamByCode, source) {
  const [home, away] = [source.home, source.away].map((code) => teamByCode.get(code));
  const { matches } = await driver.getView();
  const match = matches.find(
    (candidate) =>
      candidate.stage === source.stage &&
      involvesTeam(candidate, home.id) &&
      involvesTeam(candidate, away.id),
  );
  assert.ok(match, `No ${source.stage} match pairs ${source.home} with ${source.away}`);

  await driver.sendCommand(match.id, { kind: 'startMatch' });
  for (const { team, player, playerIn, ...event } of source.events) {
    const { id: teamId, playerIdByNumber } = teamByCode.get(team);
    await driver.sendCommand(match.id, {
      kind: 'addEvent',
      ...event,
      teamId,
      playerId: playerIdByNumber.get(player),
      playerInId: playerIdByNumber.get(playerIn),
    });
  }
  const [homePens, awayPens] =
    match.homeTeamId === home.id
      ? [source.homePens, source.awayPens]
      : [source.awayPens, source.homePens];
  await driver.sendCommand(match.id, { kind: 'finishMatch', homePens, awayPens });
}

function compareResults({ teams, groups, matches, stats }, expected) {
  const getCode = (teamId) => teams.find(({ id }) => id === teamId).shortName;
  const getNumber = (playerId) =>
    teams.flatMap(({ players }) => players).find(({ id }) => id === playerId).number;
  const toPublishedRow = ({ teamId, redCards, yellowCards, rankReason, ...columns }) => ({
    team: getCode(teamId),
    ...columns,
  });

  assert.deepEqual(
    Object.fromEntries(
      groups.map(({ letter, standings }) => [letter, standings.map(toPublishedRow)]),
    ),
    expected.standings,
  );
  assert.deepEqual(Object.values(getPodium(matches)).map(getCode), [
    expected.champion,
    expected.runnerUp,
    expected.third,
  ]);
  const topScorers = stats.scorers.filter(({ goals }) => goals >= MIN_TOP_SCORER_GOALS);
  assert.deepEqual(
    new Set(
      topScorers.map(({ teamId, playerId, goals }) => ({
        team: getCode(teamId),
        player: getNumber(playerId),
        goals,
      })),
    ),
    new Set(expected.topScorers),
  );
  assert.deepEqual(
    Object.fromEntries(
      stats.fairPlay.map(({ teamId, yellow, red }) => [getCode(teamId), { yellow, red }]),
    ),
    expected.cards,
  );
}

async function replayFile(server, file) {
  const tournament = JSON.parse(await readFile(file, 'utf8'));
  const driver = await server.createDrawnChampionship({
    name: tournament.name,
    teamCount: tournament.teams.length,
    squadSize: 0,
  });
  const teamByCode = await assignTeams(driver, tournament, await driver.getView());
  for (const match of tournament.matches.filter(({ stage }) => stage === 'group'))
    await replayMatch(driver, teamByCode, match);
  await driver.api.generateKnockout({ params: driver.params });
  for (const match of tournament.matches.filter(({ stage }) => stage !== 'group'))
    await replayMatch(driver, teamByCode, match);

  compareResults(await driver.getView(), tournament.expected);
  const eventCount = tournament.matches.flatMap(({ events }) => events).length;
  console.log(
    `${tournament.name}: ${eventCount} events; ${tournament.groups.length} tables, pairings, podium, scorers and cards match`,
  );
}

async function replayFiles(files) {
  assert.ok(files.length > 0, 'Usage: npm run replay -- <tournament.json>...');
  const server = await startIsolatedServerProcess();
  try {
    for (const file of files) await replayFile(server, file);
  } finally {
    await server.stop();
  }
}

void replayFiles(process.argv.slice(2));
