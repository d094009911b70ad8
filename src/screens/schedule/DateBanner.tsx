import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text, Touchable } from '@/components/kit';
import { formatDayAndMonth, formatWeekday } from '@/i18n/dates';
import { colors, radii, sizes, spacing } from '@/theme/tokens';

const CHIP_WIDTH = 68;

interface DateBannerProps {
  /** Null stands for undated matches. */
  dates: (string | null)[];
  liveDates: (string | null)[];
  selectedDate: string | null;
  today: string;
  onSelect: (date: string | null) => void;
}

export function DateBanner({ dates, liveDates, selectedDate, today, onSelect }: DateBannerProps) {
  const { t } = useTranslation();
  const scrollRef = useRef<ScrollView>(null);
  const [bannerWidth, setBannerWidth] = useState(0);
  const chipWidth = CHIP_WIDTH * Math.max(useWindowDimensions().fontScale, 1);
  const selectedCenter =
    spacing.md + dates.indexOf(selectedDate) * (chipWidth + spacing.sm) + chipWidth / 2;

  useEffect(() => {
    scrollRef.current?.scrollTo({
      x: Math.max(selectedCenter - bannerWidth / 2, 0),
      animated: false,
    });
  }, [selectedCenter, bannerWidth]);

  function getLabels(date: string | null): [string, string] {
    if (date === null) return [t('schedule.undatedTop'), t('schedule.undatedBottom')];
    return [date === today ? t('common.today') : formatWeekday(date), formatDayAndMonth(date)];
  }

  return (
    <View
      style={styles.banner}
      onLayout={({ nativeEvent }) => setBannerWidth(nativeEvent.layout.width)}
    >
      <ScrollView
        ref={scrollRef}
        horizontal
        role="radiogroup"
        aria-label={t('schedule.matchDays')}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        {dates.map((date) => {
          const [topLabel, bottomLabel] = getLabels(date);
          const isSelected = date === selectedDate;
          return (
            <Touchable
              key={String(date)}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onSelect(date)}
              style={[styles.chip, { width: chipWidth }, isSelected && styles.selected]}
            >
              <Text variant="overline" color={isSelected ? 'text' : 'textMuted'}>
                {topLabel}
              </Text>
              <Text variant="number">{bottomLabel}</Text>
              {liveDates.includes(date) && (
                <View role="img" aria-label={t('matchStatus.in_progress')} style={styles.liveDot} />
              )}
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { width: '100%', maxWidth: sizes.contentWidth, alignSelf: 'center' },
  chips: {
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingTop: 12,
    paddingBottom: spacing.xs,
  },
  chip: {
    alignItems: 'center',
    minHeight: 54,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.action, borderColor: colors.action },
  liveDot: {
    position: 'absolute',
    top: -3,
    right: -3,
    width: 12,
    height: 12,
    borderRadius: 6,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.live,
  },
});
