import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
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

export function DashboardTabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <Row gap="none" role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const name = route.name as keyof DashboardTabParams;
          const isSelected = index === state.index;
          const color = isSelected ? 'link' : 'textMuted';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={isSelected}
              onPress={() => navigation.navigate(name)}
              style={[styles.tab, isSelected && styles.selected]}
            >
              <Icon name={TAB_ICONS[name]} size={22} color={colors[color]} />
              <Text
                variant="captionStrong"
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={1.3}
              >
                {t(`tab.${name}`)}
              </Text>
            </Touchable>
          );
        })}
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
