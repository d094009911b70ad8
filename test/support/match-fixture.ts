import { randomUUID } from 'node:crypto';
import { applyMatchCommand } from '@vilacopa/engine/match';
import { buildCompetition, buildMatch, buildTeam } from './builders';

export const KICKOFF = '2027-01-16T18:00:00.000Z';

export function buildCommand(matchId, action) {
  return { matchId, clientId: randomUUID(), createdAt: KICKOFF, ...action };
}

/** One match between two teams, driven directly through the engine. */
export class MatchFixture {
  home = buildTeam();
  away = buildTeam({ name: 'Águia Dourada', shortName: 'AGU' });
  competition;

  constructor(matchOverrides = {}) {
    const match = buildMatch({
      homeTeamId: this.home.id,
      awayTeamId: this.away.id,
      status: 'in_progress',
      startedAt: KICKOFF,
      ...matchOverrides,
    });
    this.competition = buildCompetition({ teams: [this.home, this.away], matches: [match] });
  }

  get match() {
    return this.competition.matches[0];
  }

  get score() {
    return [this.match.homeGoals, this.match.awayGoals];
  }

  get eventTypes() {
    return this.match.events.map(({ type }) => type);
  }

  /** Returns the command's `clientId`. */
  applyAction(action) {
    const command = buildCommand(this.match.id, action);
    this.competition = applyMatchCommand(this.competition, command);
    return command.clientId;
  }

  /** Adds an event for the home team's first player unless `overrides` says otherwise. */
  addEvent(type, minute, overrides = {}) {
    return this.applyAction({
      kind: 'addEvent',
      type,
      minute,
      teamId: this.home.id,
      playerId: this.home.players[0].id,
      ...overrides,
    });
  }

  editEvent(eventId, changes) {
    return this.applyAction({
      ...this.match.events.find(({ id }) => id === eventId),
      kind: 'editEvent',
      eventId,
      ...changes,
    });
  }
}
