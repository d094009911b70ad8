import {
  formatMatchTime,
  getClockTime,
  parseMatchTime,
  stepMatchTime,
} from '@vilacopa/engine/match';
import type { MatchTime } from '@vilacopa/engine/model';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BareInput, IconButton, Row } from '@/components/kit';
import { useRuntime } from '@/runtime/context';
import { getFontStack } from '@/theme/fonts';
import { colors, fontFamilies, radii, sizes } from '@/theme/tokens';
import type { MatchProps } from './match-props';

/** The running minute at the time the calling component mounted. */
export function useInitialClockTime({ view, match }: MatchProps): MatchTime {
  const runtime = useRuntime();
  const [time] = useState(() => getClockTime(match, view.halfMinutes, runtime.getServerTime()));
  return time;
}

export function MinuteStepper({
  text,
  onChange,
}: {
  text: string;
  onChange: (text: string) => void;
}) {
  const { t } = useTranslation();
  const time = parseMatchTime(text);
  const applyStep = (step: 1 | -1) => time && onChange(formatMatchTime(stepMatchTime(time, step)));
  return (
    <Row gap="none" style={[styles.stepper, !time && styles.invalid]}>
      <IconButton
        icon="remove"
        label={t('eventForm.earlier')}
        disabled={!time}
        onPress={() => applyStep(-1)}
      />
      {/* The telephone keypad is the only numeric one with a plus sign, for 45+2. */}
      <BareInput
        aria-label={t('eventForm.minute')}
        inputMode="tel"
        selectTextOnFocus
        maxLength={7}
        maxFontSizeMultiplier={1.2}
        value={text}
        onChangeText={onChange}
        style={styles.input}
      />
      <IconButton
        icon="add"
        label={t('eventForm.later')}
        disabled={!time}
        onPress={() => applyStep(1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  stepper: {
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.surfaceRaised,
    backgroundColor: colors.surfaceRaised,
  },
  invalid: { borderColor: colors.danger },
  input: {
    width: 56,
    height: sizes.touchTarget,
    padding: 0,
    fontFamily: getFontStack(fontFamilies.numeric),
    fontSize: 22,
    textAlign: 'center',
  },
});
