import type { EventType } from '@vilacopa/engine/model';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Row, Text } from '@/components/kit';
import { colors } from '@/theme/tokens';

const EVENT_ICONS = {
  goal: { name: 'ball', color: colors.text },
  own_goal: { name: 'ball', color: colors.dangerText },
  sub: { name: 'substitution', color: colors.success },
  note: { name: 'note', color: colors.link },
} as const;

export function EventIcon({ type, size = 20 }: { type: EventType; size?: number }) {
  if (type !== 'yellow' && type !== 'red') return <Icon {...EVENT_ICONS[type]} size={size} />;
  return (
    <View
      style={[
        styles.card,
        {
          width: size * 0.72,
          height: size * 0.95,
          backgroundColor: type === 'red' ? colors.danger : colors.warning,
        },
      ]}
    >
      {/* The bar distinguishes a red card without relying on colour. */}
      {type === 'red' && <View style={styles.bar} />}
    </View>
  );
}

export function EventCount({
  type,
  count,
  showsZero,
}: {
  type: EventType;
  count: number;
  showsZero?: boolean;
}) {
  const { t } = useTranslation();
  if (count === 0 && !showsZero) return null;
  return (
    <Row gap="xs" accessible role="img" aria-label={`${t(`event.${type}`)}: ${count}`}>
      <EventIcon type={type} size={16} />
      <Text variant="numberSmall">{count}</Text>
    </Row>
  );
}

export function EventTotals({
  goals = 0,
  yellow,
  red,
  showsZero,
}: {
  goals?: number;
  yellow: number;
  red: number;
  showsZero?: boolean;
}) {
  return (
    <Row>
      <EventCount type="goal" count={goals} showsZero={showsZero} />
      <EventCount type="yellow" count={yellow} showsZero={showsZero} />
      <EventCount type="red" count={red} showsZero={showsZero} />
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', justifyContent: 'center', borderRadius: 2.5 },
  bar: { width: '60%', height: 2, backgroundColor: colors.text },
});
