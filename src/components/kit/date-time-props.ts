import type { FieldProps } from './Field';

export interface DateTimeFieldProps extends FieldProps {
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` or `HH:mm`. In browsers it is empty while the input is incomplete. */
  value: string;
  onChange: (value: string) => void;
}
