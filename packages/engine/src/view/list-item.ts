import { getPodium } from '../bracket';
import type { MatchSummary, TeamSummary } from '../model';
import { compareOptionalStrings, compareStrings } from '../text';

/** A match in progress, otherwise the earliest scheduled match whose kickoff and teams are known. */
function selectFeaturedMatch(matches: readonly MatchSummary[]): MatchSummary | undefined {
  const sorted = [...matches].sort(
    (left, right) =>
      compareOptionalStrings(left.kickoff, right.kickoff) || compareStrings(left.id, right.id),
  );
  return (
    sorted.find(({ status }) => status === 'in_progress') ??
    sorted.find(
      (match) =>
        match.status === 'scheduled' && match.kickoff && match.homeTeamId && match.awayTeamId,
    )
  );
}

/** The match data that a championship's list item displays. */
export function summarizeMatches(matches: readonly MatchSummary[], teams: readonly TeamSummary[]) {
  const findTeam = (teamId: string | null | undefined) => teams.find(({ id }) => id === teamId);
  const match = selectFeaturedMatch(matches);
  const homeTeam = findTeam(match?.homeTeamId);
  const awayTeam = findTeam(match?.awayTeamId);
  return {
    liveMatchCount: matches.filter(({ status }) => status === 'in_progress').length,
    featuredMatch: match && homeTeam && awayTeam ? { ...match, homeTeam, awayTeam } : null,
    champion: findTeam(getPodium(matches).championId) ?? null,
  };
}
