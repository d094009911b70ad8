import {
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import { getFontStack } from '@/theme/fonts';
import {
  colors,
  fontFamilies,
  textVariants,
  type ColorName,
  type TextVariant,
} from '@/theme/tokens';

// Numbers sit in fixed-width columns, so they scale less than words do.
const MAX_NUMERIC_FONT_SCALE = 1.3;
const MAX_FONT_SCALE = 2;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
  /** Takes the remaining width of a row. */
  grow?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  grow,
  style,
  ...props
}: TextProps) {
  const isNumeric = textVariants[variant].fontFamily === fontFamilies.numeric;
  return (
    <NativeText
      maxFontSizeMultiplier={isNumeric ? MAX_NUMERIC_FONT_SCALE : MAX_FONT_SCALE}
      style={[
        variantStyles[variant],
        isNumeric ? styles.numeric : styles.words,
        { color: colors[color] },
        align && styles[align],
        grow && styles.grow,
        style,
      ]}
      {...props}
    />
  );
}

export function Caption(props: TextProps) {
  return <Text variant="caption" color="textMuted" {...props} />;
}

export function SectionTitle(props: TextProps) {
  return <Text variant="overline" color="textMuted" role="heading" aria-level={2} {...props} />;
}

const variantStyles = StyleSheet.create<Record<string, TextStyle>>(
  Object.fromEntries(
    Object.entries(textVariants).map(([name, style]) => [
      name,
      { ...style, fontFamily: getFontStack(style.fontFamily) },
    ]),
  ),
);

const styles = StyleSheet.create({
  words: { flexShrink: 1, minWidth: 0 },
  numeric: { fontVariant: ['tabular-nums'] },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  grow: { flex: 1 },
});
