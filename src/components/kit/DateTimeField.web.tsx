import { useState, type CSSProperties } from 'react';
import { getFontStack } from '@/theme/fonts';
import { colors, fontFamilies, radii, sizes } from '@/theme/tokens';
import type { DateTimeFieldProps } from './date-time-props';
import { Field } from './Field';

const DATE_RANGE = { min: '1970-01-01', max: '2099-12-31' };

const INPUT_STYLE: CSSProperties = {
  boxSizing: 'border-box',
  width: '100%',
  height: sizes.control,
  padding: '0 8px 0 12px',
  border: `1px solid ${colors.borderStrong}`,
  borderRadius: radii.md,
  background: colors.background,
  color: colors.text,
  colorScheme: 'dark',
  font: `16px ${getFontStack(fontFamilies.regular)}`,
};

export function DateTimeField({ mode, value, onChange, ...field }: DateTimeFieldProps) {
  // Typing a year passes through 0002 and 0020, which must be displayed but not reported.
  const [invalidText, setInvalidText] = useState('');
  return (
    <Field {...field}>
      <input
        {...(mode === 'date' && DATE_RANGE)}
        type={mode}
        aria-label={field.label}
        value={value || invalidText}
        onChange={({ target }) => {
          setInvalidText(target.validity.valid ? '' : target.value);
          onChange(target.validity.valid ? target.value : '');
        }}
        style={INPUT_STYLE}
      />
    </Field>
  );
}
