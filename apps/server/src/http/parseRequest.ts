import { type FieldErrors, parseFieldErrorCode } from '@civic/contract';
import type * as z from 'zod';
import { createInputError } from './RequestError';

/** Parses a request's body, query or parameters. Throws a 400 with the first error of each invalid field. */
export function parseRequest<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  // Express leaves `body` undefined if the request has no JSON body.
  const result = schema.safeParse(input ?? {}, { reportInput: true });
  if (result.success) return result.data;

  const fields: FieldErrors = {};
  for (const issue of result.error.issues) {
    const fieldName = issue.path.filter((segment) => typeof segment === 'string').join('.') || 'body';
    fields[fieldName] ??= issue.input === undefined ? 'required' : parseFieldErrorCode(issue.message);
  }
  throw createInputError(fields);
}
