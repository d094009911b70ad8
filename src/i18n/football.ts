import type { TeamSource } from '@vilacopa/engine/bracket';
import { formatMatchTime } from '@vilacopa/engine/match';
import type { Competition, EventInput, MatchSummary, Stage, Team } from '@vilacopa/engine/model';
import { findPlayer, findTeam } from '@vilacopa/engine/view';
import { t } from 'i18next';

export function joinDetails(...details: (string | false | null | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}

export function formatSignedNumber(value: number): string {
  if (value === 0) return '0';
  return value > 0 ? `+${value}` : `−${-value}`;
}

export function describeRound({ stage, round }: MatchSummary): string {
  return round === null ? t(`stage.${stage}`) : t('match.round', { round });
}

/** "Group A" or "Semi-finals". */
function describeStage({ groups }: Competition, match: MatchSummary): string {
  const group = groups.find(({ id }) => id === match.groupId);
  return group ? t('standings.group', { letter: group.letter }) : describeRound(match);
}

/** "Group A · Round 3" or "Semi-finals". */
export function describeStageAndRound(competition: Competition, match: MatchSummary): string {
  return joinDetails(
    describeStage(competition, match),
    match.round !== null && describeRound(match),
  );
}

export function getTeamName(competition: Competition, teamId: string | null): string {
  return findTeam(competition, teamId)?.name ?? t('match.undecided');
}

/** "União v Águia" before the match, "União 2–1 Águia" afterwards. */
export function describeMatch(competition: Competition, match: MatchSummary): string {
  const separator =
    match.status === 'scheduled' ? t('match.versus') : `${match.homeGoals}–${match.awayGoals}`;
  return `${getTeamName(competition, match.homeTeamId)} ${separator} ${getTeamName(competition, match.awayTeamId)}`;
}

export function describeEvent(competition: Competition, event: EventInput): string {
  const subject =
    event.text ??
    findPlayer(competition, event.playerId)?.name ??
    getTeamName(competition, event.teamId);
  return joinDetails(
    t(`event.${event.type}`),
    subject,
    formatMatchTime({ minute: event.minute, stoppage: event.stoppage ?? 0 }),
  );
}

/** "Semi #2" or "Final". */
export function describeBracketSlot(stage: Stage, slot: number): string {
  const stageName = t(`stageShort.${stage}`);
  return stage === 'final' || stage === 'third'
    ? stageName
    : t('bracket.slot', { stage: stageName, number: slot + 1 });
}

export function describeTeamSource(source: TeamSource | undefined): string {
  if (source?.type === 'group')
    return t(source.rank === 1 ? 'bracket.groupWinner' : 'bracket.groupRunnerUp', {
      letter: source.letter,
    });
  if (source?.type !== 'match') return t('match.undecided');
  return t(source.outcome === 'win' ? 'bracket.matchWinner' : 'bracket.matchLoser', {
    match: describeBracketSlot(source.stage, source.slot),
  });
}

export function describeTeam({ groups }: Competition, team: Team): string {
  const group = groups.find(({ teamIds }) => teamIds.includes(team.id));
  const count = team.players.filter(({ archived }) => !archived).length;
  return joinDetails(
    group && t('standings.group', { letter: group.letter }),
    t('teams.playerCount', { count }),
  );
}
