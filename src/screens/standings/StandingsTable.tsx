import { QUALIFIERS_PER_GROUP, type Competition } from '@vilacopa/engine/model';
import type { TeamRecord } from '@vilacopa/engine/standings';
import { getTeam } from '@vilacopa/engine/view';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Crest } from '@/components/football/Crest';
import { Caption, Text, Touchable } from '@/components/kit';
import { formatSignedNumber } from '@/i18n/football';
import { colors, sizes, spacing, type ColorName } from '@/theme/tokens';

const COLUMN_WIDTHS = {
  played: 17,
  won: 17,
  drawn: 17,
  lost: 17,
  goalsFor: 23,
  goalsAgainst: 23,
  goalDifference: 27,
  points: 27,
};
const COLUMNS = Object.keys(COLUMN_WIDTHS) as (keyof typeof COLUMN_WIDTHS)[];
const COLUMN_COLORS: Partial<Record<keyof TeamRecord, ColorName>> = {
  won: 'success',
  lost: 'dangerText',
};
const WIDE_COLUMN_SCALE = 1.6;

export interface RowNote {
  label: string;
  color: ColorName;
}

interface StandingsTableProps {
  title: string;
  competition: Pick<Competition, 'teams'>;
  rows: readonly TeamRecord[];
  highlightsQualifiers?: boolean;
  getRowNote?: (teamId: string, index: number) => RowNote | null;
  renderRowDetail?: (teamId: string) => ReactNode;
  onPressRow?: (teamId: string) => void;
}

export function StandingsTable({
  title,
  competition,
  rows,
  highlightsQualifiers = true,
  getRowNote,
  renderRowDetail,
  onPressRow,
}: StandingsTableProps) {
  const { t } = useTranslation();
  const columnScale = useWindowDimensions().width >= sizes.contentWidth ? WIDE_COLUMN_SCALE : 1;
  const getCellStyle = (column: keyof typeof COLUMN_WIDTHS) => ({
    width: COLUMN_WIDTHS[column] * columnScale,
  });
  const columnNames = t('columnName', { returnObjects: true });

  function renderRow(row: TeamRecord, index: number) {
    const team = getTeam(competition, row.teamId);
    const isQualifying = highlightsQualifiers && index < QUALIFIERS_PER_GROUP;
    const note = getRowNote?.(team.id, index);
    const description = [
      index + 1,
      team.name,
      note?.label,
      ...COLUMNS.map((column) => `${columnNames[column]} ${row[column]}`),
    ];
    const cells = (
      <>
        <Text
          variant="numberSmall"
          color={isQualifying ? 'success' : 'textMuted'}
          style={styles.rank}
        >
          {index + 1}
        </Text>
        <Crest team={team} size={22} />
        <View style={styles.name}>
          <Text variant="captionStrong">{team.name}</Text>
          {note && <Caption color={note.color}>{note.label}</Caption>}
        </View>
        {COLUMNS.slice(0, -1).map((column) => (
          <Text
            key={column}
            variant="numberSmall"
            align="center"
            color={(row[column] > 0 && COLUMN_COLORS[column]) || 'textMuted'}
            style={getCellStyle(column)}
          >
            {column === 'goalDifference' ? formatSignedNumber(row[column]) : row[column]}
          </Text>
        ))}
        <Text variant="number" align="center" style={getCellStyle('points')}>
          {row.points}
        </Text>
      </>
    );
    const rowProps = {
      'aria-label': description.filter(Boolean).join(', '),
      testID: 'standings-row',
      style: [styles.row, isQualifying && styles.qualifying],
    };
    return (
      <View key={team.id} style={styles.divided}>
        {onPressRow ? (
          <Touchable {...rowProps} onPress={() => onPressRow(team.id)}>
            {cells}
          </Touchable>
        ) : (
          <View {...rowProps} accessible role="group">
            {cells}
          </View>
        )}
        {renderRowDetail?.(team.id)}
      </View>
    );
  }

  return (
    <View>
      <View style={styles.row}>
        <Text grow variant="heading" role="heading" aria-level={2}>
          {title}
        </Text>
        {COLUMNS.map((column) => (
          <Caption
            key={column}
            aria-hidden
            align="center"
            maxFontSizeMultiplier={1.15}
            style={getCellStyle(column)}
          >
            {t(`columnLabel.${column}`)}
          </Caption>
        ))}
      </View>
      {rows.map(renderRow)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 46,
    paddingVertical: spacing.xs,
    paddingLeft: 7,
    paddingRight: spacing.xs,
    borderLeftWidth: 3,
    borderColor: 'transparent',
  },
  qualifying: { backgroundColor: colors.qualifiedRow, borderColor: colors.success },
  divided: { borderTopWidth: 1, borderColor: colors.border },
  rank: { width: 12 },
  name: { flex: 1, paddingLeft: spacing.xs },
});
