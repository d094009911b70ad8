import { createElement, use, useState, type ReactNode, type Ref } from 'react';
import { Platform, StyleSheet, type TextInput, type TextInputProps } from 'react-native';
import { getFontStack } from '@/theme/fonts';
import { colors, fontFamilies, radii, sizes } from '@/theme/tokens';
import { ChipGroup, type ChipGroupProps } from './Chips';
import { Column } from './Layout';
import { TextInputContext } from './sheet-context';
import { Caption, Text } from './Text';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

type InputProps = TextInputProps & { ref?: Ref<TextInput> };

export type TextFieldProps = FieldProps & InputProps;

export function FieldError({ message }: { message: string | undefined }) {
  return message ? (
    <Caption role="alert" color="dangerText">
      {message}
    </Caption>
  ) : null;
}

export function Field({ label, hint, error, children }: FieldProps & { children: ReactNode }) {
  return (
    <Column gap="xs">
      <Text variant="strong">{label}</Text>
      {children}
      <FieldError message={error} />
      {hint && !error ? <Caption>{hint}</Caption> : null}
    </Column>
  );
}

/** A themed text input without a label or a frame. */
export function BareInput({ style, ...props }: InputProps) {
  return createElement(use(TextInputContext), {
    keyboardAppearance: 'dark',
    placeholderTextColor: colors.textMuted,
    // Android paints the selection in this exact colour, behind white text.
    selectionColor: Platform.OS === 'android' ? colors.action : colors.link,
    cursorColor: colors.link,
    style: [fieldStyles.text, style],
    ...props,
  });
}

export function TextField({ label, hint, error, style, ...props }: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} hint={hint} error={error}>
      <BareInput
        aria-label={label}
        style={[
          fieldStyles.frame,
          props.multiline && fieldStyles.multiline,
          isFocused && fieldStyles.focused,
          Boolean(error) && fieldStyles.invalid,
          style,
        ]}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        {...props}
      />
    </Field>
  );
}

export function ChoiceField<Value extends string | number | boolean | null>({
  hint,
  error,
  ...props
}: FieldProps & ChipGroupProps<Value>) {
  return (
    <Field label={props.label} hint={hint} error={error}>
      <ChipGroup {...props} />
    </Field>
  );
}

export const fieldStyles = StyleSheet.create({
  text: { color: colors.text, fontFamily: getFontStack(fontFamilies.regular), fontSize: 16 },
  frame: {
    minHeight: sizes.control,
    paddingHorizontal: 12,
    borderWidth: 1,
    borderRadius: radii.md,
    borderColor: colors.borderStrong,
    backgroundColor: colors.background,
  },
  multiline: { minHeight: 88, paddingVertical: 12, textAlignVertical: 'top' },
  focused: {
    borderColor: colors.link,
    outlineColor: colors.link,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
});
