export const colors = {
  background: '#0f0f1a',
  surface: '#1a1a2e',
  surfaceRaised: '#252540',
  border: '#2a2a45',
  borderStrong: '#6a6a88',
  track: '#33334e',
  backdrop: 'rgba(0, 0, 0, 0.64)',
  text: '#ffffff',
  textMuted: '#a0a0b8',
  textInverse: '#0f0f1a',
  link: '#8aa2ff',
  action: '#4361ee',
  live: '#f72585',
  liveText: '#ff8fc0',
  success: '#06d6a0',
  warning: '#ffd166',
  danger: '#ef476f',
  dangerText: '#ff8aa5',
  qualifiedRow: '#182836',
} as const;

export type ColorName = keyof typeof colors;

/** Background and foreground pairs for badges and notices. */
export const tones = {
  neutral: { background: '#33334e', foreground: '#d9d9e4' },
  info: { background: '#212958', foreground: '#a9baff' },
  live: { background: '#4a2248', foreground: colors.liveText },
  success: { background: '#15383f', foreground: colors.success },
  warning: { background: '#3b3436', foreground: colors.warning },
  danger: { background: '#41223a', foreground: colors.dangerText },
} as const;

export type Tone = keyof typeof tones;

export const spacing = { none: 0, xxs: 2, xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 48 } as const;
export const radii = { sm: 4, md: 8, lg: 12, xl: 20, full: 999 } as const;
export const durations = { normal: 200, slow: 320 } as const;
export const sizes = {
  touchTarget: 44,
  control: 48,
  contentWidth: 640,
  wideContentWidth: 1120,
} as const;

export const fontFamilies = {
  regular: 'Manrope_500Medium',
  bold: 'Manrope_700Bold',
  numeric: 'SairaCondensed_700Bold',
} as const;

// iOS centres glyphs only in a line at least as tall as the font's own, so margins trim the box instead.
const NUMERIC_LINE_HEIGHT_RATIO = 1.575;

function createNumericVariant(fontSize: number, boxHeight: number) {
  const lineHeight = 2 * Math.ceil((fontSize * NUMERIC_LINE_HEIGHT_RATIO) / 2);
  return {
    fontFamily: fontFamilies.numeric,
    fontSize,
    lineHeight,
    marginVertical: (boxHeight - lineHeight) / 2,
  };
}

export const textVariants = {
  headline: { fontFamily: fontFamilies.bold, fontSize: 24, lineHeight: 30 },
  title: { fontFamily: fontFamilies.bold, fontSize: 18, lineHeight: 24 },
  heading: { fontFamily: fontFamilies.bold, fontSize: 16, lineHeight: 22 },
  strong: { fontFamily: fontFamilies.bold, fontSize: 14, lineHeight: 19 },
  body: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 12, lineHeight: 17 },
  captionStrong: { fontFamily: fontFamilies.bold, fontSize: 12, lineHeight: 17 },
  overline: {
    fontFamily: fontFamilies.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
  score: createNumericVariant(52, 64),
  numberLarge: createNumericVariant(26, 32),
  number: createNumericVariant(19, 24),
  numberSmall: createNumericVariant(15, 20),
} as const;

export type TextVariant = keyof typeof textVariants;
