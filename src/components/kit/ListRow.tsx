import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '@/theme/tokens';
import { Card } from './Card';
import { Icon } from './Icon';
import type { IconName } from './icon-set';
import { Column, Divider } from './Layout';
import { Caption, Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  leading?: ReactNode;
  trailing?: ReactNode;
  isDestructive?: boolean;
  onPress?: () => unknown;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  isDestructive,
  onPress,
}: ListRowProps) {
  const content = (
    <>
      {icon ? (
        <Icon name={icon} color={isDestructive ? colors.dangerText : colors.link} />
      ) : (
        leading
      )}
      <Column gap="none" grow>
        <Text variant="strong" color={isDestructive ? 'dangerText' : 'text'}>
          {title}
        </Text>
        {subtitle ? <Caption>{subtitle}</Caption> : null}
      </Column>
      {trailing ?? (onPress && <Icon name="forward" size={18} color={colors.textMuted} />)}
    </>
  );
  return onPress ? (
    <Touchable onPress={() => void onPress()} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

/** A card that separates its rows with dividers. */
export function ListCard({ children }: { children: ReactNode }) {
  return (
    <Card variant="detail">
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 56,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
});
