import * as z from 'zod';
import { type FieldErrors, parseFieldErrorCode } from '../validation/fieldErrors';

export const HTTP_STATUS_BY_ERROR_CODE = {
  invalidInput: 400,
  invalidFile: 400,
  invalidSession: 401,
  invalidCredentials: 401,
  forbidden: 403,
  notFound: 404,
  binNotFound: 404,
  assessmentNotFound: 404,
  idConflict: 409,
  usernameTaken: 409,
  emailTaken: 409,
  portalEmailTaken: 409,
  invalidTransition: 409,
  complaintNotResolved: 409,
  complaintNotOpen: 409,
  ownComplaint: 409,
  reopenLimitReached: 409,
  reopenWindowExpired: 409,
  binAlreadyReported: 409,
  cancelTooLate: 409,
  duplicateTaxAccount: 409,
  toiletAlreadyRated: 409,
  editConflict: 409,
  lastAdministrator: 409,
  payloadTooLarge: 413,
  rateLimited: 429,
  internalError: 500,
  serviceUnavailable: 503,
} as const;

export type ServerErrorCode = keyof typeof HTTP_STATUS_BY_ERROR_CODE;

/**
 * The client adds two codes. `networkError`: no response arrived, so the server may or may not have acted.
 * `unexpectedResponse`: a proxy or a captive portal sent a body that is outside the contract.
 */
export type ErrorCode = ServerErrorCode | 'networkError' | 'unexpectedResponse';

export const errorResponseSchema = z.object({
  error: z.object({
    // A newer server may send a code that this version does not list. Clients show a generic message for it.
    code: z.custom<ServerErrorCode>((code) => typeof code === 'string'),
    message: z.string(),
    fields: z.record(z.string(), z.string().transform(parseFieldErrorCode)).optional(),
  }),
});

interface ApiErrorDetails {
  /** The HTTP status, or 0 if no response arrived. */
  status: number;
  code: ErrorCode;
  message: string;
  fields?: FieldErrors;
  cause?: unknown;
}

/** The rejection value of every client function. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly status: number;
  readonly code: ErrorCode;
  readonly fields: FieldErrors;

  constructor({ status, code, message, fields = {}, cause }: ApiErrorDetails) {
    super(message, { cause });
    this.status = status;
    this.code = code;
    this.fields = fields;
  }
}

export function hasErrorCode(error: unknown, code: ErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}

/** Whether the same request can succeed later without a change. */
export function isTransientError(error: unknown): boolean {
  if (!(error instanceof ApiError)) return false;
  // A captive portal or a proxy answers with any status.
  return error.code === 'unexpectedResponse' || !isRefusalStatus(error.status);
}

/** Whether `status` is a 4xx that a retry cannot change, which excludes 408 (timeout) and 429 (rate limit). */
export function isRefusalStatus(status: number): boolean {
  return status >= 400 && status < 500 && status !== 408 && status !== 429;
}
