import { useRef } from 'react';
import { get, type FieldPath, type FieldValues, type UseFormReturn } from 'react-hook-form';

import { ApiError, translateError, translateFieldError } from '@/services/api/errors';

/**
 * Runs `action` on a valid form and shows a refusal beside the field that it names. `codeFields`
 * assigns error codes to fields; any other failure is returned as `errorMessage`.
 */
export function useFormSubmit<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  action: (values: Output) => Promise<unknown>,
  codeFields: Record<string, FieldPath<Values>> = {},
) {
  const isRunning = useRef(false);

  function showError(error: unknown): void {
    const apiError = error instanceof ApiError ? error : undefined;
    const codeField = apiError && codeFields[apiError.code];
    if (codeField) return form.setError(codeField, { message: translateError(error) });

    const fieldErrors = (apiError?.fields ?? []).filter(
      ({ field }) => get(form.getValues(), field) !== undefined,
    );
    for (const fieldError of fieldErrors) {
      form.setError(fieldError.field as FieldPath<Values>, {
        message: translateFieldError(fieldError),
      });
    }
    if (fieldErrors.length === 0) form.setError('root', { message: translateError(error) });
  }

  async function submit(): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    await form.handleSubmit((values) => action(values).catch(showError))();
    isRunning.current = false;
  }

  const { isSubmitting, errors } = form.formState;
  return { submit, isSubmitting, errorMessage: errors.root?.message };
}
