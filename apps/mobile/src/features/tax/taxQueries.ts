import { buildTaxSummary, getTaxSummary, type TaxAccount, type TaxSummary } from '@civic/contract/phone';
import { type QueryClient, useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { patchQueryData } from '../../session/cachedData';
import { useConnection } from '../../session/useSession';

const SUMMARY_QUERY_KEY = ['taxSummary'];

export type TaxSummaryQuery = UseQueryResult<TaxSummary>;

/** Every tax screen reads this one query, so all of them work offline once Home has loaded. */
export function useTaxSummaryQuery(
  options: Pick<UseQueryOptions<TaxSummary>, 'staleTime' | 'refetchOnWindowFocus'> = {},
): TaxSummaryQuery {
  const connection = useConnection();
  return useQuery({
    ...options,
    queryKey: SUMMARY_QUERY_KEY,
    queryFn: () => getTaxSummary(connection),
    subscribed: useIsFocused(),
  });
}

/** For a write whose result is unknown: after a lost response the server has changed and the cache has not. */
export function invalidateTaxSummary(queryClient: QueryClient): void {
  void queryClient.invalidateQueries({ queryKey: SUMMARY_QUERY_KEY });
}

export function addCachedAccount(queryClient: QueryClient, account: TaxAccount): Promise<void> {
  return updateCachedAccounts(queryClient, (accounts) =>
    [...accounts.filter(({ assessmentNo }) => assessmentNo !== account.assessmentNo), account].sort(
      (first, second) => Date.parse(first.addedAt) - Date.parse(second.addedAt),
    ),
  );
}

export function removeCachedAccount(queryClient: QueryClient, accountId: string): Promise<void> {
  return updateCachedAccounts(queryClient, (accounts) => accounts.filter(({ id }) => id !== accountId));
}

/** Shows the result of a write on every screen at once, without waiting for a refetch that may fail. */
async function updateCachedAccounts(
  queryClient: QueryClient,
  updateAccounts: (accounts: TaxAccount[]) => TaxAccount[],
): Promise<void> {
  // A response that is still pending predates the write.
  await queryClient.cancelQueries({ queryKey: SUMMARY_QUERY_KEY });
  patchQueryData<TaxSummary>(queryClient, SUMMARY_QUERY_KEY, ({ items }) => buildTaxSummary(updateAccounts(items)));
  invalidateTaxSummary(queryClient);
}
