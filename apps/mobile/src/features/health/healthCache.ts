import type { HealthUpdate, Page } from '@civic/contract/phone';
import type { InfiniteData, QueryClient } from '@tanstack/react-query';

export const HISTORY_QUERY_KEY = ['healthHistory'];

/** Puts an entry that the server has accepted at the top of the history, without waiting for a refetch that may fail. */
export async function cacheHealthUpdate(queryClient: QueryClient, entry: HealthUpdate): Promise<void> {
  // A response that is still pending predates the write.
  await queryClient.cancelQueries({ queryKey: HISTORY_QUERY_KEY });
  const state = queryClient.getQueryState<InfiniteData<Page<HealthUpdate>>>(HISTORY_QUERY_KEY);
  // If the history has never loaded, the cursor leads to any earlier entries.
  const { pages, pageParams } = state?.data ?? { pages: [{ items: [], nextCursor: entry.id }], pageParams: [null] };

  if (!pages.some(({ items }) => items.some(({ id }) => id === entry.id))) {
    const updatedPages = pages.map((page, index) => (index === 0 ? { ...page, items: [entry, ...page.items] } : page));
    // The other entries are no newer than before, so a cached history keeps its age.
    const updatedAt = state?.data && state.dataUpdatedAt;
    queryClient.setQueryData(HISTORY_QUERY_KEY, { pages: updatedPages, pageParams }, { updatedAt });
  }
  void queryClient.invalidateQueries({ queryKey: HISTORY_QUERY_KEY });
}
