import { ApiError } from '@civic/contract/phone';
import type { FieldPath, FieldValues, UseFormSetError } from 'react-hook-form';

/** Shows the server's errors for `fieldNames` under those fields. Returns false if `error` names none of them. */
export function showServerFieldErrors<Values extends FieldValues>(
  error: unknown,
  fieldNames: readonly FieldPath<Values>[],
  setError: UseFormSetError<Values>,
): boolean {
  if (!(error instanceof ApiError)) return false;
  const invalidNames = fieldNames.filter((name) => name in error.fields);
  invalidNames.forEach((name, index) => setError(name, { message: error.fields[name] }, { shouldFocus: index === 0 }));
  return invalidNames.length > 0;
}
