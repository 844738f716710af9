import * as z from 'zod';
import { isRefusalStatus } from '../http/errors';

export const failureCauseSchema = z.enum([
  'timeout',
  'unreachable',
  'accessDenied',
  'wrongAddress',
  'rateLimited',
  'refused',
  'serverError',
  'malformedResponse',
  'unknown',
]);

export type FailureCause = z.infer<typeof failureCauseSchema>;

/** Classifies an HTTP `status` of 300 or above from another system. */
export function getFailureCause(status: number): FailureCause {
  if (status === 401 || status === 403) return 'accessDenied';
  if (status < 400 || status === 404 || status === 405) return 'wrongAddress';
  if (status === 408) return 'timeout';
  if (status === 429) return 'rateLimited';
  return isRefusalStatus(status) ? 'refused' : 'serverError';
}
