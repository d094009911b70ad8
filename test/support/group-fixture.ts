import { buildMatch, buildTeam } from './builders';

export const GROUP_TEAMS = ['A', 'B', 'C', 'D'].map((id) => buildTeam({ id, name: id }));

const PAIRINGS = ['AB', 'AC', 'BC', 'AD', 'BD', 'CD'];

/** `scores` are A–B, A–C, B–C, A–D, B–D, C–D as `[homeGoals, awayGoals]`, or null if unplayed. */
export function buildGroupMatches(scores) {
  return PAIRINGS.map(([homeTeamId, awayTeamId], index) => {
    const [homeGoals, awayGoals] = scores[index] ?? [0, 0];
    return buildMatch({
      groupId: 'group',
      homeTeamId,
      awayTeamId,
      homeGoals,
      awayGoals,
      status: scores[index] ? 'finished' : 'scheduled',
    });
  });
}

/** Parses `'1-0 0-2 ?'`, where `?` is an unplayed match. */
export function parseScores(text) {
  return text.split(' ').map((score) => (score === '?' ? null : score.split('-').map(Number)));
}
