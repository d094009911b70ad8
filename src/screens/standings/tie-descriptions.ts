import type { Competition, RankingCriterion, StandingRow } from '@vilacopa/engine/model';
import { t } from 'i18next';
import { formatSignedNumber, getTeamName } from '@/i18n/football';

export function formatCriterionValue(criterion: RankingCriterion, value: number | string): string {
  if (typeof value === 'string') return '';
  return criterion === 'goalDifference' || criterion === 'headToHeadGoalDifference'
    ? formatSignedNumber(value)
    : String(value);
}

/** One sentence for each pair of adjacent teams that are level on points. */
export function describeTies(competition: Competition, rows: readonly StandingRow[]): string[] {
  if (rows.every(({ played }) => played === 0)) return [t('standings.notStarted')];
  return rows.flatMap(({ teamId, rankReason }, index): string[] => {
    if (!rankReason || rankReason.criterion === 'points') return [];
    const { criterion, value, nextValue } = rankReason;
    const names = {
      above: getTeamName(competition, teamId),
      below: getTeamName(competition, rows[index + 1]?.teamId ?? null),
    };
    if (criterion === 'name') return [t('standings.separatedByName', names)];
    if (criterion === 'teamId') return [t('standings.separatedById', names)];
    const values = {
      value: formatCriterionValue(criterion, value),
      nextValue: formatCriterionValue(criterion, nextValue),
    };
    return [
      t('standings.separatedBy', {
        ...names,
        ...values,
        reason: t(`criterionReason.${criterion}`),
      }),
    ];
  });
}
