import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import Toast from 'react-native-toast-message';
import { ApiError } from '../api/ApiError';
import { PinCancelledError } from '../store/pin/PinCancelledError';

export function getErrorMessage(error: unknown): string {
  return error instanceof ApiError ? error.message : 'Something went wrong. Try again.';
}

export function showError(error: unknown): void {
  if (!(error instanceof PinCancelledError)) {
    Toast.show({ type: 'error', text1: getErrorMessage(error) });
  }
}

/** Shows each of the server's field errors beside its field, and any other error as a toast. */
export function showFormError<Values extends FieldValues>(
  error: unknown,
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
): void {
  const fieldErrors = error instanceof ApiError ? error.fieldErrors : {};
  const fieldNames = Object.keys(fieldErrors).filter(
    (name): name is Path<Values> => name in form.getValues(),
  );
  for (const name of fieldNames) {
    form.setError(name, { message: fieldErrors[name] }, { shouldFocus: true });
  }
  if (fieldNames.length === 0) {
    showError(error);
  }
}
