import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import type { ChipGroupProps } from '@/components/kit/Chips';
import { DateTimeField } from '@/components/kit/DateTimeField';
import {
  ChoiceField,
  TextField,
  type FieldProps,
  type TextFieldProps,
} from '@/components/kit/Field';

interface Binding<Values extends FieldValues> {
  control: Control<Values, unknown, FieldValues>;
  name: Path<Values>;
}

export function FormTextField<Values extends FieldValues>({
  control,
  name,
  onChangeText,
  ...props
}: Binding<Values> & TextFieldProps) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const handleChange = (text: string) => {
    onChange(text);
    onChangeText?.(text);
  };
  return (
    <TextField
      ref={ref}
      value={value ?? ''}
      onChangeText={handleChange}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

export function FormDateField<Values extends FieldValues>({
  control,
  name,
  ...props
}: Binding<Values> & FieldProps) {
  const { field, fieldState } = useController({ control, name });
  return (
    <DateTimeField
      mode="date"
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

export function FormChoiceField<
  Values extends FieldValues,
  Option extends string | number | boolean | null,
>({
  control,
  name,
  ...props
}: Binding<Values> & FieldProps & Pick<ChipGroupProps<Option>, 'options' | 'getLabel'>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <ChoiceField<Option>
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      {...props}
    />
  );
}
