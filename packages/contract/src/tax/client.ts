import * as z from 'zod';
import { type Connection, sendRequest } from '../http/connection';
import {
  type AssessmentKey,
  type AssessmentOwner,
  assessmentOwnerSchema,
  type TaxAccount,
  taxAccountSchema,
  type TaxSummary,
  taxSummarySchema,
} from './schemas';

export function lookUpAssessmentOwner(connection: Connection, body: AssessmentKey): Promise<AssessmentOwner> {
  return sendRequest(connection, { method: 'POST', path: '/tax-accounts/lookup', body }, assessmentOwnerSchema);
}

export function createTaxAccount(connection: Connection, body: AssessmentKey): Promise<TaxAccount> {
  return sendRequest(connection, { method: 'POST', path: '/tax-accounts', body }, taxAccountSchema);
}

export function getTaxSummary(connection: Connection): Promise<TaxSummary> {
  return sendRequest(connection, { method: 'GET', path: '/tax-accounts/summary' }, taxSummarySchema);
}

export function deleteTaxAccount(connection: Connection, id: string): Promise<void> {
  return sendRequest(connection, { method: 'POST', path: `/tax-accounts/${id}/delete` }, z.void());
}

/** Undoes `deleteTaxAccount`. */
export function restoreTaxAccount(connection: Connection, id: string): Promise<void> {
  return sendRequest(connection, { method: 'POST', path: `/tax-accounts/${id}/restore` }, z.void());
}
