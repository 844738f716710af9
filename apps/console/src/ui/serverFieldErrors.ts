import { ApiError } from '@civic/contract';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';

type Form<Values extends FieldValues> = Pick<UseFormReturn<Values>, 'getValues' | 'setError'>;

export function hasServerFieldErrors<Values extends FieldValues>(form: Form<Values>, error: unknown): boolean {
  return listFieldErrors(form, error).length > 0;
}

/** Shows the errors that `error` has for the fields of `form`, and focuses the first such field. */
export function showServerFieldErrors<Values extends FieldValues>(form: Form<Values>, error: unknown): void {
  listFieldErrors(form, error).forEach(({ name, code }, index) =>
    form.setError(name, { message: code }, { shouldFocus: index === 0 }),
  );
}

function listFieldErrors<Values extends FieldValues>(
  form: Form<Values>,
  error: unknown,
): { name: Path<Values>; code: string }[] {
  if (!(error instanceof ApiError)) return [];
  const isFieldName = (name: string): name is Path<Values> => name in form.getValues();
  return Object.entries(error.fields).flatMap(([name, code]) => (isFieldName(name) ? [{ name, code }] : []));
}
