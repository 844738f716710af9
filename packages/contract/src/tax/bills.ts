import { addHours } from 'date-fns/addHours';
import { getCityDayOffset } from '../time/cityTime';
import type { BillLine, BillSnapshot, TaxAccount, TaxSummary } from './schemas';

const STALE_BILL_AGE_HOURS = 24;
const PAISE_PER_RUPEE = 100;

/** Adds in integer paise, so that the result has no floating-point error. */
export function sumRupees(amounts: number[]): number {
  return amounts.reduce((totalPaise, rupees) => totalPaise + Math.round(rupees * PAISE_PER_RUPEE), 0) / PAISE_PER_RUPEE;
}

export function getUnpaidAmount({ demand, paid }: BillLine): number {
  return sumRupees([demand, -paid]);
}

/** An advance payment on one account does not reduce the total, because it does not pay another account's dues. */
export function buildTaxSummary(accounts: TaxAccount[]): TaxSummary {
  const amounts = accounts.flatMap(({ bill }) => (bill ? [Math.max(0, bill.outstanding)] : []));
  return { items: accounts, totalOutstanding: sumRupees(amounts), missingBillCount: accounts.length - amounts.length };
}

/** A bill is overdue from the city's midnight after `dueDate`. */
export function getPaymentState({ outstanding, dueDate }: BillSnapshot, now: Date): 'paid' | 'due' | 'overdue' {
  if (outstanding <= 0) return 'paid';
  return dueDate !== null && getCityDayOffset(dueDate, now) < 0 ? 'overdue' : 'due';
}

export function isBillStale({ fetchedAt }: BillSnapshot, now: Date): boolean {
  return now > addHours(fetchedAt, STALE_BILL_AGE_HOURS);
}
