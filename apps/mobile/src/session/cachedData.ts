import type { Page } from '@civic/contract/phone';
import type { InfiniteData, QueryClient, QueryKey } from '@tanstack/react-query';

/** Changes part of a cached response, if there is one. It keeps its age, because the rest is no newer than before. */
export function patchQueryData<Data>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  patchData: (data: Data) => Data,
): void {
  const state = queryClient.getQueryState<Data>(queryKey);
  if (state?.data !== undefined)
    queryClient.setQueryData(queryKey, patchData(state.data), { updatedAt: state.dataUpdatedAt });
}

/** Applies `patchItems` to each cached page of a paged list. */
export function patchPagedItems<Item>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  patchItems: (items: Item[], pageIndex: number) => Item[],
): void {
  patchQueryData<InfiniteData<Page<Item>>>(queryClient, queryKey, (data) => ({
    ...data,
    pages: data.pages.map((page, pageIndex) => ({ ...page, items: patchItems(page.items, pageIndex) })),
  }));
}

/** Replaces `item` in a list that is ordered newest first, or inserts it if the cached pages reach back to its time. */
export function upsertPagedItem<Item extends { id: string; createdAt: string }>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  item: Item,
): void {
  if (findCachedItem(queryClient, queryKey, item.id)) {
    return patchPagedItems<Item>(queryClient, queryKey, (items) =>
      items.map((cachedItem) => (cachedItem.id === item.id ? item : cachedItem)),
    );
  }
  const isOlder = ({ createdAt }: Item): boolean => createdAt < item.createdAt;
  patchQueryData<InfiniteData<Page<Item>>>(queryClient, queryKey, (data) => {
    const targetPage = data.pages.find(({ items, nextCursor }) => nextCursor === null || items.some(isOlder));
    const insertItem = (items: Item[]): Item[] => [
      ...items.filter((other) => !isOlder(other)),
      item,
      ...items.filter(isOlder),
    ];
    return {
      ...data,
      pages: data.pages.map((page) => (page === targetPage ? { ...page, items: insertItem(page.items) } : page)),
    };
  });
}

export interface CachedItem<Item> {
  item: Item;
  /** When its list was fetched. */
  dataUpdatedAt: number;
}

export function findCachedItem<Item extends { id: string }>(
  queryClient: QueryClient,
  listQueryKey: QueryKey,
  id: string,
): CachedItem<Item> | undefined {
  const state = queryClient.getQueryState<InfiniteData<Page<Item>>>(listQueryKey);
  const item = state?.data?.pages.flatMap((page) => page.items).find((candidate) => candidate.id === id);
  return state && item && { item, dataUpdatedAt: state.dataUpdatedAt };
}
