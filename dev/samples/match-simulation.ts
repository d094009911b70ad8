import type { EventInput, EventType, Match, Stage, Team } from '@vilacopa/engine/model';
import type { RandomSource } from '@vilacopa/engine/random';
import { involvesTeam } from '@vilacopa/engine/result';
import type { ChampionshipDriver } from './championship-driver';
import { pickItem } from './seeded-random';

const WEIGHTED_EVENT_TYPES: EventType[] = [
  'goal',
  'goal',
  'goal',
  'yellow',
  'yellow',
  'yellow',
  'sub',
  'sub',
  'sub',
];

interface SimulationOptions {
  eventCount?: number;
  lastMinute?: number;
}

/** Generates a valid event sequence: a player with two yellow cards is not selected again. */
function generateEvents(
  teams: Team[],
  random: RandomSource,
  { eventCount = 9, lastMinute = 90 }: SimulationOptions,
): EventInput[] {
  const events: EventInput[] = [];
  const minutes = Array.from({ length: eventCount }, () => random.randomInt(lastMinute) + 1).sort(
    (left, right) => left - right,
  );
  for (const minute of minutes) {
    const team = pickItem(teams, random);
    const type = pickItem(WEIGHTED_EVENT_TYPES, random);
    const available = team.players.filter(
      ({ id, position }) =>
        position !== 'GK' &&
        events.filter((event) => event.type === 'yellow' && event.playerId === id).length < 2,
    );
    const player = pickItem(
      type === 'goal' ? available.filter(({ position }) => position === 'FW') : available,
      random,
    );
    const playerInId =
      type === 'sub'
        ? pickItem(
            available.filter((other) => other !== player),
            random,
          ).id
        : null;
    events.push({ type, teamId: team.id, minute, playerId: player.id, playerInId });
  }
  return events;
}

export async function simulateEvents(
  driver: ChampionshipDriver,
  match: Match,
  teams: Team[],
  options: SimulationOptions = {},
) {
  const events = generateEvents(
    teams.filter(({ id }) => involvesTeam(match, id)),
    driver.random,
    options,
  );
  for (const event of events) await driver.sendCommand(match.id, { kind: 'addEvent', ...event });
  return events;
}

/** Plays every scheduled match that `isSelected` accepts, in order. */
export async function simulateMatches(
  driver: ChampionshipDriver,
  isSelected: (match: Match) => boolean,
  options?: SimulationOptions,
): Promise<void> {
  const { matches, teams } = await driver.getView();
  for (const match of matches.filter(
    (candidate) => candidate.status === 'scheduled' && isSelected(candidate),
  )) {
    await driver.sendCommand(match.id, { kind: 'startMatch' }, match.kickoff ?? undefined);
    const goals = (await simulateEvents(driver, match, teams, options)).filter(
      ({ type }) => type === 'goal',
    );
    const isDraw =
      2 * goals.filter(({ teamId }) => teamId === match.homeTeamId).length === goals.length;
    const penalties =
      isDraw && match.stage !== 'group'
        ? { homePens: 4, awayPens: pickItem([3, 5], driver.random) }
        : {};
    await driver.sendCommand(match.id, { kind: 'finishMatch', ...penalties });
  }
}

export async function simulateStages(
  driver: ChampionshipDriver,
  stages: readonly Stage[],
  options?: SimulationOptions,
): Promise<void> {
  for (const stage of stages)
    await simulateMatches(driver, (match) => match.stage === stage, options);
}
