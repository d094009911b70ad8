import type { GroupView } from '@vilacopa/engine/model';
import {
  computeQualification,
  listGroupMatches,
  listGroupTeams,
  rankGroup,
  type StandingsMode,
} from '@vilacopa/engine/standings';
import { memo, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { shallow } from 'zustand/shallow';
import {
  Caption,
  Card,
  Column,
  Divider,
  Icon,
  IconButton,
  Row,
  Text,
  Touchable,
} from '@/components/kit';
import { deferComponent } from '@/navigation/deferred';
import type { ViewProps } from '@/navigation/withChampionship';
import { colors, spacing } from '@/theme/tokens';
import { StandingsTable, type RowNote } from './StandingsTable';
import { TeamResults } from './TeamResults';
import { describeTies } from './tie-descriptions';

const TieBreakSheet = deferComponent('TieBreakSheet');
const PictureSheet = deferComponent('PictureSheet');

export interface GroupProps extends ViewProps {
  group: GroupView;
  mode: StandingsMode;
}

function GroupCardContent({ view, group, mode }: GroupProps) {
  const { t } = useTranslation();
  const [expandedTeamId, setExpandedTeamId] = useState<string | null>(null);
  const [openSheet, setOpenSheet] = useState<'tieBreak' | 'picture' | null>(null);
  const qualifications = useMemo(
    () => computeQualification(listGroupTeams(view, group), listGroupMatches(view, group)),
    [view, group],
  );
  const isProvisional =
    mode === 'live' && listGroupMatches(view, group).some(({ status }) => status === 'in_progress');
  const rows = isProvisional ? rankGroup(view, group, mode).rows : group.standings;
  const tableProps = {
    title: t('standings.group', { letter: group.letter }),
    competition: view,
    rows,
    getRowNote,
  };

  function getRowNote(teamId: string, index: number): RowNote | null {
    const rankGain = group.standings.findIndex((row) => row.teamId === teamId) - index;
    if (rankGain > 0)
      return { label: t('standings.movedUp', { ranks: rankGain }), color: 'success' };
    if (rankGain < 0)
      return { label: t('standings.movedDown', { ranks: -rankGain }), color: 'dangerText' };
    const qualification = qualifications.get(teamId);
    if (qualification === 'qualified') return { label: t('standings.qualified'), color: 'success' };
    return qualification === 'eliminated'
      ? { label: t('standings.eliminated'), color: 'textMuted' }
      : null;
  }

  return (
    <Card variant="detail" testID="group" borderColor={isProvisional ? colors.live : undefined}>
      <StandingsTable
        {...tableProps}
        onPressRow={(teamId) => setExpandedTeamId(teamId === expandedTeamId ? null : teamId)}
        renderRowDetail={(teamId) =>
          teamId === expandedTeamId && <TeamResults view={view} teamId={teamId} />
        }
      />
      <Divider />
      <Row gap="none">
        <Touchable onPress={() => setOpenSheet('tieBreak')} style={styles.explanation}>
          <Icon name="info" size={18} color={colors.link} />
          <Column gap="xs" grow>
            {describeTies(view, rows).map((description, index) => (
              <Caption key={index}>{description}</Caption>
            ))}
            <Text variant="captionStrong" color="link">
              {t('standings.whyThisOrder')}
            </Text>
          </Column>
        </Touchable>
        <IconButton
          icon="share"
          label={`${t('share.picture')}: ${tableProps.title}`}
          onPress={() => setOpenSheet('picture')}
        />
      </Row>
      {openSheet === 'tieBreak' && (
        <TieBreakSheet view={view} group={group} mode={mode} onClose={() => setOpenSheet(null)} />
      )}
      {openSheet === 'picture' && (
        <PictureSheet
          championship={view}
          subject={tableProps.title}
          caption={t(isProvisional ? 'standings.liveExplanation' : 'standings.legend')}
          onClose={() => setOpenSheet(null)}
        >
          <Card variant="detail">
            <StandingsTable {...tableProps} />
          </Card>
        </PictureSheet>
      )}
    </Card>
  );
}

function listRenderInputs({ view, group, mode }: GroupProps): unknown[] {
  return [
    view.name,
    view.halfMinutes,
    group,
    mode,
    ...listGroupTeams(view, group),
    ...listGroupMatches(view, group),
  ];
}

/** Re-renders only when one of the group's own teams or matches changes. */
export const GroupCard = memo(GroupCardContent, (previous, next) =>
  shallow(listRenderInputs(previous), listRenderInputs(next)),
);

const styles = StyleSheet.create({
  explanation: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: 10,
  },
});
