import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Row, Text, Touchable } from '@/components/kit';
import type { DashboardTabParams } from '@/navigation/types';
import { colors, sizes, spacing } from '@/theme/tokens';

const TAB_ICONS = {
  Matches: 'ball',
  Standings: 'standings',
  Bracket: 'trophy',
  Stats: 'stats',
  Teams: 'shield',
} as const;

interface TabButtonProps {
  name: keyof DashboardTabParams;
  isSelected: boolean;
  onSelect: (name: string) => void;
}

const TabButton = memo(function TabButton({ name, isSelected, onSelect }: TabButtonProps) {
  const { t } = useTranslation();
  const color = isSelected ? 'link' : 'textMuted';
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      onPress={() => onSelect(name)}
      style={[styles.tab, isSelected && styles.selected]}
    >
      <Icon name={TAB_ICONS[name]} size={22} color={colors[color]} />
      <Text variant="captionStrong" color={color} numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {t(`tab.${name}`)}
      </Text>
    </Touchable>
  );
});

export function DashboardTabBar({ state, navigation, insets }: BottomTabBarProps) {
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <Row gap="none" role="tablist" style={styles.tabs}>
        {state.routes.map(({ name }, index) => (
          <TabButton
            key={name}
            name={name as keyof DashboardTabParams}
            isSelected={index === state.index}
            onSelect={navigation.navigate}
          />
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.surface, borderTopWidth: 1, borderColor: colors.border },
  tabs: { width: '100%', maxWidth: sizes.contentWidth, alignSelf: 'center' },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xxs,
    paddingVertical: spacing.sm,
    borderTopWidth: 2,
    borderColor: 'transparent',
  },
  selected: { borderColor: colors.action },
});
