import type { MatchEvent, MatchSummary, Side } from '../model';

export type Outcome = 'win' | 'draw' | 'loss';

export const SIDES = ['home', 'away'] as const;

export function getOppositeSide(side: Side): Side {
  return side === 'home' ? 'away' : 'home';
}

export function getSide(match: MatchSummary, teamId: string): Side {
  return match.homeTeamId === teamId ? 'home' : 'away';
}

export function involvesTeam(match: MatchSummary, teamId: string | null): boolean {
  return teamId !== null && (match.homeTeamId === teamId || match.awayTeamId === teamId);
}

/** The outcome for `side` at the current score; penalties decide a drawn knockout match. */
export function getOutcome(match: MatchSummary, side: Side): Outcome {
  if (match.absentSide === 'both') return 'loss';
  const opponent = getOppositeSide(side);
  const goalMargin = match[`${side}Goals`] - match[`${opponent}Goals`];
  const penaltyMargin = (match[`${side}Pens`] ?? 0) - (match[`${opponent}Pens`] ?? 0);
  const margin = goalMargin === 0 ? penaltyMargin : goalMargin;
  if (margin === 0) return 'draw';
  return margin > 0 ? 'win' : 'loss';
}

/** Returns null until the match is finished. */
export function getTeamIdByOutcome(
  match: MatchSummary | undefined,
  outcome: 'win' | 'loss',
): string | null {
  if (match?.status !== 'finished') return null;
  const side = SIDES.find((candidate) => getOutcome(match, candidate) === outcome);
  return side ? match[`${side}TeamId`] : null;
}

export function countScore(match: MatchSummary, events: readonly MatchEvent[]) {
  const score = { homeGoals: 0, awayGoals: 0 };
  for (const event of events) {
    const side = getSide(match, event.teamId);
    if (event.type === 'goal') score[`${side}Goals`] += 1;
    if (event.type === 'own_goal') score[`${getOppositeSide(side)}Goals`] += 1;
  }
  return score;
}

export function countTeamCards(
  events: readonly MatchEvent[],
  teamId: string,
  type: 'yellow' | 'red',
): number {
  return events.filter((event) => event.type === type && event.teamId === teamId).length;
}
