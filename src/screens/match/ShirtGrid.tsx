import { computeDiscipline, isSuspended, type DisciplineStatus } from '@vilacopa/engine/discipline';
import { getPlayerMatchState, type PlayerMatchState } from '@vilacopa/engine/match';
import type { EventType, Player } from '@vilacopa/engine/model';
import { getTeam } from '@vilacopa/engine/view';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EventIcon } from '@/components/football/EventIcon';
import { Caption, Icon, Text, Touchable } from '@/components/kit';
import { getTeamPalette } from '@/theme/team-palette';
import { colors, radii, spacing } from '@/theme/tokens';
import type { MatchProps } from './match-props';

interface ShirtGridProps extends MatchProps {
  teamId: string;
  eventType: EventType;
  selectedId?: string | null;
  /** For corrections and missed events, which may precede the red card. */
  allowsSentOff?: boolean;
  onSelect: (player: Player) => void;
}

function getWarning(
  state: PlayerMatchState,
  discipline: DisciplineStatus | undefined,
  eventType: EventType,
) {
  if (state.isSentOff) return 'sentOff';
  if (state.isBooked && eventType === 'yellow') return 'secondYellow';
  if (isSuspended(discipline)) return 'suspended';
  return discipline === 'oneYellowAway' && eventType === 'yellow' ? 'oneYellowAway' : null;
}

export function ShirtGrid({
  view,
  match,
  teamId,
  eventType,
  selectedId,
  allowsSentOff,
  onSelect,
}: ShirtGridProps) {
  const { t } = useTranslation();
  const team = getTeam(view, teamId);
  const { fill, textOnFill, accent } = getTeamPalette(team.colour);
  const disciplineByPlayerId = computeDiscipline(view, teamId, match.id);
  const players = team.players.filter(({ id, archived }) => !archived || id === selectedId);
  if (players.length === 0) return <Text color="textMuted">{t('picker.noPlayers')}</Text>;

  function renderShirt(player: Player) {
    const state = getPlayerMatchState(match.events, player.id);
    const warning = getWarning(state, disciplineByPlayerId.get(player.id), eventType);
    const isSelected = player.id === selectedId;
    const isOffPitch = state.isSentOff || state.isSubstitutedOff;
    const textProps = {
      align: 'center',
      color: isOffPitch ? 'textMuted' : 'text',
      style: isSelected && { color: textOnFill },
    } as const;
    const description = [
      `${player.number} ${player.name}`,
      state.isBooked && t('picker.booked'),
      state.isSubstitutedOff && t('picker.substituted'),
      warning && t(`picker.${warning}`),
      isSelected && t('picker.selected'),
    ];
    return (
      <View key={player.id} style={styles.cell}>
        <Touchable
          aria-label={description.filter(Boolean).join(', ')}
          disabled={state.isSentOff && !allowsSentOff}
          onPress={() => onSelect(player)}
          style={[
            styles.shirt,
            isOffPitch && styles.offPitch,
            isSelected && { backgroundColor: fill, borderColor: accent },
          ]}
        >
          <Text variant="numberLarge" {...textProps}>
            {player.number}
          </Text>
          <Text variant="captionStrong" numberOfLines={2} {...textProps}>
            {player.name}
          </Text>
          {warning && (
            <Caption {...textProps} color={warning === 'oneYellowAway' ? 'warning' : 'dangerText'}>
              {t(`picker.${warning}`)}
            </Caption>
          )}
          {(state.isBooked || state.isSentOff) && (
            <View style={styles.cardMark}>
              <EventIcon type={state.isSentOff ? 'red' : 'yellow'} size={14} />
            </View>
          )}
          {state.isSubstitutedOff && (
            <View style={styles.substitutionMark}>
              <Icon name="down" size={14} color={colors.textMuted} />
            </View>
          )}
        </Touchable>
      </View>
    );
  }
  return <View style={styles.grid}>{players.map(renderShirt)}</View>;
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '25%', padding: spacing.xs },
  shirt: {
    flexGrow: 1,
    minHeight: 68,
    padding: spacing.xxs,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.surfaceRaised,
    backgroundColor: colors.surfaceRaised,
  },
  offPitch: {
    backgroundColor: colors.surface,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
  },
  cardMark: { position: 'absolute', top: 5, right: 5 },
  substitutionMark: { position: 'absolute', top: 5, left: 3 },
});
