import { isBillStale, type TaxAccount } from '@civic/contract/phone';
import { useIsOnline } from '../../device/useIsOnline';
import { useNow } from '../../device/useNow';
import type { TaxSummaryQuery } from './taxQueries';

/** A bill that cannot be refreshed is `cached`, and `stale` once it is older than 24 hours. */
export type BillFreshness = 'current' | 'cached' | 'stale';

/** Returns a function that classifies the bill of an account in `query`. */
export function useBillFreshness(query: TaxSummaryQuery): (account: TaxAccount) => BillFreshness {
  const now = useNow();
  const isServerReachable = useIsOnline() && !query.isError;

  return ({ bill, billStatus }) => {
    if (isServerReachable && billStatus !== 'unavailable') return 'current';
    return bill && isBillStale(bill, now) ? 'stale' : 'cached';
  };
}
