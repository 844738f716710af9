import { type BillLine, formatRupees, hasErrorCode } from '@civic/contract/phone';
import type { TFunction } from 'i18next';
import { translateError } from '../../i18n/errorMessages';

export const AMOUNT_NAMES = ['demand', 'paid'] as const;

export function translateLookupError(t: TFunction, error: unknown): string {
  if (hasErrorCode(error, 'serviceUnavailable')) return t('tax.systemUnavailable');
  if (hasErrorCode(error, 'rateLimited')) return t('tax.tooManyLookups');
  return translateError(t, error);
}

/** What a screen reader says for one year of a bill. */
export function formatLineLabel(t: TFunction, { year, demand, paid }: BillLine): string {
  return t('tax.yearFigures', { year, demand: formatRupees(demand), paid: formatRupees(paid) });
}
