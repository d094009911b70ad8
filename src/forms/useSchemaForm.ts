import { zodResolver } from '@hookform/resolvers/zod';
import { ApiError, localizeError } from '@vilacopa/contract/errors';
import { describeIssue } from '@vilacopa/contract/schemas';
import { DomainError } from '@vilacopa/engine/errors';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import { z } from 'zod';
import { showErrorToast } from '@/components/kit';
import { getLanguage } from '@/i18n';
import { getErrorMessage } from '@/i18n/errors';

/** Displays an error beside the field that it names, or as a toast. */
function showFormError<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  error: unknown,
): void {
  const apiError = error instanceof DomainError ? localizeError(error, getLanguage()) : error;
  if (apiError instanceof ApiError && apiError.field && apiError.field in form.getValues()) {
    form.setError(
      apiError.field as Path<Input>,
      { message: apiError.message },
      { shouldFocus: true },
    );
  } else {
    showErrorToast(error);
  }
}

/** A form validated by a contract schema. Its values are kept when `onSubmit` fails. */
export function useSchemaForm<Input extends FieldValues, Output extends FieldValues>(
  schema: z.ZodType<Output, Input>,
  defaultValues: NoInfer<DefaultValues<Input>>,
  onSubmit: (values: NoInfer<Output>) => unknown,
) {
  const form = useForm<Input, unknown, Output>({
    resolver: zodResolver(schema, { error: (issue) => describeIssue(issue, getLanguage()) }),
    defaultValues,
  });
  const { isDirty, isSubmitting } = form.formState;

  async function submitValues(values: Output): Promise<void> {
    try {
      await onSubmit(values);
    } catch (error) {
      showFormError(form, error);
    }
  }

  function submitForm(): void {
    if (!isSubmitting) void form.handleSubmit(submitValues)();
  }
  return { form, control: form.control, submitForm, isDirty, isSubmitting };
}

/** Adapts an engine parser that throws `DomainError` to a text field's schema. */
export function createParsedTextSchema<Value>(parseText: (text: string) => Value) {
  return z.string().transform((text, context) => {
    try {
      return parseText(text);
    } catch (error) {
      context.addIssue(getErrorMessage(error));
      return z.NEVER;
    }
  });
}
