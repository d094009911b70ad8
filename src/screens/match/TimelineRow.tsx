import { formatMatchTime } from '@vilacopa/engine/match';
import type { MatchEvent, Side } from '@vilacopa/engine/model';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EventIcon } from '@/components/football/EventIcon';
import { Caption, Row, Text, Touchable } from '@/components/kit';
import { colors, radii, spacing } from '@/theme/tokens';

interface TimelineRowProps extends Pick<MatchEvent, 'id' | 'type' | 'minute' | 'stoppage'> {
  title: string;
  detail: string;
  side: Side;
  teamName: string;
  isSecondYellow: boolean;
  isPending: boolean;
  onPress: ((eventId: string) => void) | undefined;
}

export const TimelineRow = memo(function TimelineRow(props: TimelineRowProps) {
  const { id, type, title, detail, side, teamName, isSecondYellow, isPending, onPress } = props;
  const { t } = useTranslation();
  const time = formatMatchTime(props);
  const align = side === 'home' ? 'right' : undefined;
  const direction = side === 'home' && styles.reversed;
  const rowProps = {
    'aria-label': [
      ...new Set([
        time,
        t(`event.${type}`),
        teamName,
        title,
        detail,
        isPending && t('sync.unsent'),
      ]),
    ]
      .filter(Boolean)
      .join(', '),
    testID: 'timeline-row',
    style: [styles.row, direction],
  };

  const content = (
    <>
      <View style={styles.half} />
      <View style={styles.axis}>
        <View style={styles.line} />
        <View style={styles.time}>
          <Text variant="number" align="center">
            {time}
          </Text>
        </View>
      </View>
      <Row style={[styles.half, direction]}>
        <Row gap="xxs">
          <EventIcon type={type} />
          {isSecondYellow && <EventIcon type="red" />}
        </Row>
        <View style={styles.texts}>
          <Text variant="strong" align={align}>
            {title}
          </Text>
          <Caption align={align}>{detail}</Caption>
        </View>
        {isPending && <View testID="pending-dot" style={styles.pendingDot} />}
      </Row>
    </>
  );
  return onPress ? (
    <Touchable {...rowProps} onPress={() => onPress(id)}>
      {content}
    </Touchable>
  ) : (
    <View {...rowProps} accessible role="group">
      {content}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm, minHeight: 52 },
  reversed: { flexDirection: 'row-reverse' },
  half: { flex: 1 },
  axis: { alignItems: 'center', justifyContent: 'center' },
  line: { position: 'absolute', top: 0, bottom: 0, width: 2, backgroundColor: colors.border },
  time: {
    minWidth: 48,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.lg,
    backgroundColor: colors.surfaceRaised,
  },
  texts: { flexShrink: 1, paddingVertical: spacing.xs },
  pendingDot: { width: 8, height: 8, borderRadius: 4, backgroundColor: colors.warning },
});
