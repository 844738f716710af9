import type { FieldErrors, ServerErrorCode } from '@civic/contract';

/** A refusal that reaches the client. `code` decides the HTTP status. */
export class RequestError extends Error {
  constructor(
    readonly code: ServerErrorCode,
    message: string,
    readonly fields?: FieldErrors,
  ) {
    super(message);
  }
}

export class RateLimitError extends RequestError {
  constructor(
    message: string,
    readonly retryAfterSeconds: number,
  ) {
    super('rateLimited', message);
  }
}

export function createInputError(fields: FieldErrors): RequestError {
  const details = Object.entries(fields).map(([name, code]) => `${name}=${code}`);
  return new RequestError('invalidInput', `Invalid input: ${details.join(', ')}`, fields);
}

/** Refuses an uploaded file as a whole. The console shows `message`, so it is in users' words. */
export function createFileError(message: string): RequestError {
  return new RequestError('invalidFile', message);
}

/** An absent record and another user's record get this same error. */
export function createNotFoundError(recordType: string, id: string): RequestError {
  return new RequestError('notFound', `${recordType} not found: id=${id}`);
}

export function createIdConflictError(id: string): RequestError {
  return new RequestError('idConflict', `Idempotency key belongs to another request: id=${id}`);
}
