import { isSecondYellow } from '@vilacopa/engine/match';
import type { MatchEvent } from '@vilacopa/engine/model';
import { countScore, getSide } from '@vilacopa/engine/result';
import { findPlayer } from '@vilacopa/engine/view';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { Text } from '@/components/kit';
import { SCROLL_PROPS } from '@/components/layout/Screen';
import { getTeamName, joinDetails } from '@/i18n/football';
import { usePendingItems } from '@/runtime/context';
import { spacing } from '@/theme/tokens';
import type { MatchProps } from './match-props';
import { TimelineRow } from './TimelineRow';

interface TimelineProps extends MatchProps {
  header: ReactElement;
  footer: ReactElement;
  onPressEvent: ((eventId: string) => void) | undefined;
}

function describeRow(
  { view, match }: MatchProps,
  event: MatchEvent,
): { title: string; detail: string } {
  const playerName = findPlayer(view, event.playerId)?.name;
  if (event.type === 'note')
    return { title: playerName ?? t('event.note'), detail: event.text ?? '' };
  if (event.type === 'sub')
    return {
      title: findPlayer(view, event.playerInId)?.name ?? '',
      detail: t('match.replaces', { name: playerName }),
    };
  if (event.type === 'yellow' || event.type === 'red') {
    return {
      title: playerName ?? '',
      detail: isSecondYellow(match.events, event)
        ? t('match.secondYellow')
        : t(`event.${event.type}`),
    };
  }
  const { homeGoals, awayGoals } = countScore(
    match,
    match.events.slice(0, match.events.indexOf(event) + 1),
  );
  return {
    title: playerName ?? t('match.unknownScorer'),
    detail: joinDetails(
      event.type === 'own_goal' && t('event.own_goal'),
      `${homeGoals}–${awayGoals}`,
    ),
  };
}

function describeEmptyTimeline({ view, match }: MatchProps): string {
  if (match.absentSide === 'both') return t('match.bothAbsent');
  if (match.absentSide)
    return t('match.teamAbsent', { team: getTeamName(view, match[`${match.absentSide}TeamId`]) });
  return t(`emptyTimeline.${match.status}`);
}

export function Timeline({ header, footer, onPressEvent, ...props }: TimelineProps) {
  const { view, match } = props;
  const pendingEventIds = usePendingItems(view.code).map(({ command }) =>
    'eventId' in command ? command.eventId : command.clientId,
  );
  return (
    <FlatList
      {...SCROLL_PROPS}
      contentContainerStyle={[SCROLL_PROPS.contentContainerStyle, styles.content]}
      data={match.events.filter(({ automatic }) => !automatic).reverse()}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponent={footer}
      ListFooterComponentStyle={styles.footer}
      ListEmptyComponent={
        <Text color="textMuted" align="center" style={styles.empty}>
          {describeEmptyTimeline(props)}
        </Text>
      }
      windowSize={5}
      renderItem={({ item: event }) => (
        <TimelineRow
          {...describeRow(props, event)}
          id={event.id}
          type={event.type}
          minute={event.minute}
          stoppage={event.stoppage}
          side={getSide(match, event.teamId)}
          teamName={getTeamName(view, event.teamId)}
          isSecondYellow={isSecondYellow(match.events, event)}
          isPending={pendingEventIds.includes(event.id)}
          onPress={onPressEvent}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: 0 },
  header: { marginBottom: spacing.sm },
  footer: { marginTop: spacing.md },
  empty: { padding: spacing.lg },
});
