import type { Match, StandingRow } from '../model';
import {
  countTeamCards,
  getOppositeSide,
  getOutcome,
  getSide,
  involvesTeam,
  type Outcome,
} from '../result';

export type TeamRecord = Omit<StandingRow, 'rankReason'>;

export const POINTS_BY_OUTCOME: Record<Outcome, number> = { win: 3, draw: 1, loss: 0 };

const COLUMN_BY_OUTCOME = { win: 'won', draw: 'drawn', loss: 'lost' } as const;

export function computeTeamRecord(teamId: string, matches: readonly Match[]): TeamRecord {
  const record: TeamRecord = {
    teamId,
    played: 0,
    won: 0,
    drawn: 0,
    lost: 0,
    goalsFor: 0,
    goalsAgainst: 0,
    goalDifference: 0,
    points: 0,
    redCards: 0,
    yellowCards: 0,
  };
  for (const match of matches) {
    if (!involvesTeam(match, teamId)) continue;
    const side = getSide(match, teamId);
    const outcome = getOutcome(match, side);
    record.played += 1;
    record[COLUMN_BY_OUTCOME[outcome]] += 1;
    record.points += POINTS_BY_OUTCOME[outcome];
    record.goalsFor += match[`${side}Goals`];
    record.goalsAgainst += match[`${getOppositeSide(side)}Goals`];
    record.redCards += countTeamCards(match.events, teamId, 'red');
    record.yellowCards += countTeamCards(match.events, teamId, 'yellow');
  }
  record.goalDifference = record.goalsFor - record.goalsAgainst;
  return record;
}
