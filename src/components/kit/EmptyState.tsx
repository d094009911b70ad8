import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Path, Rect, Svg } from 'react-native-svg';
import { colors, spacing } from '@/theme/tokens';
import { Icon } from './Icon';
import type { IconName } from './icon-set';
import { Column } from './Layout';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  /** Action buttons. */
  children?: ReactNode;
}

/** Line art of a pitch with `children` in its centre circle. */
export function PitchArt({ width, children }: { width: number; children: ReactNode }) {
  return (
    <View aria-hidden>
      <Svg
        width={width}
        height={width * 0.6}
        viewBox="0 0 180 108"
        fill="none"
        stroke={colors.track}
        strokeWidth={1.5}
      >
        <Rect x={1} y={1} width={178} height={106} rx={8} fill={colors.surface} />
        <Path d="M90 1v106M1 28h26v52H1M179 28h-26v52h26M1 42h10v24H1M179 42h-10v24h10M27 43a14 14 0 0 1 0 22M153 43a14 14 0 0 0 0 22" />
        <Circle cx={90} cy={54} r={29} fill={colors.surface} />
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.centered]}>{children}</View>
    </View>
  );
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps) {
  return (
    <Column gap="md" style={[styles.centered, styles.container]}>
      <PitchArt width={180}>
        <Icon name={icon} size={28} color={colors.link} />
      </PitchArt>
      <Column gap="xs" style={styles.text}>
        <Text variant="title" align="center" role="heading" aria-level={2}>
          {title}
        </Text>
        <Text color="textMuted" align="center">
          {message}
        </Text>
      </Column>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  container: { flexGrow: 1, paddingVertical: spacing.lg },
  text: { maxWidth: 320 },
});
