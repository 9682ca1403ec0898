import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { showFormError } from './showError';

/** Returns a handler that validates `form`, calls `submitValues` and shows its error, if any. */
export function createSubmitHandler<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  submitValues: (values: Output) => Promise<void>,
): () => Promise<void> {
  return form.handleSubmit(values =>
    submitValues(values).catch((error: unknown) => showFormError(error, form)),
  );
}
