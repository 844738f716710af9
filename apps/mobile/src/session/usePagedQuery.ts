import type { Connection, Page } from '@civic/contract/phone';
import { type InfiniteData, type QueryKey, useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useConnection } from './useSession';

/** A cursor-paged list as one array. If stale, it is refetched when its screen regains focus. */
export function usePagedQuery<Item>(
  queryKey: QueryKey,
  fetchPage: (connection: Connection, cursor: string | undefined) => Promise<Page<Item>>,
  options: { staleTime?: number; refetchInterval?: number } = {},
): UseInfiniteQueryResult<Item[]> {
  const connection = useConnection();
  return useInfiniteQuery<Page<Item>, Error, Item[], QueryKey, string | null>({
    ...options,
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(connection, pageParam ?? undefined),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
    subscribed: useIsFocused(),
  });
}

interface FilterableList<Item, Filter> {
  getQueryKey: (filter: Filter) => QueryKey;
  fetchPage: (connection: Connection, filter: Filter, cursor: string | undefined) => Promise<Page<Item>>;
  matchesFilter: (item: Item, filter: Filter) => boolean;
}

export interface FilteredList<Item> {
  items: Item[];
  listQuery: UseInfiniteQueryResult<Item[]>;
  /** When `items` were fetched. */
  dataUpdatedAt: number;
}

/** A paged list that the server filters. The unfiltered list is used until the filtered one has loaded, and offline. */
export function useFilteredList<Item, Filter extends string>(
  filter: Filter,
  { getQueryKey, fetchPage, matchesFilter }: FilterableList<Item, NoInfer<Filter> | 'all'>,
): FilteredList<Item> {
  const listQuery = usePagedQuery(getQueryKey(filter), (connection, cursor) => fetchPage(connection, filter, cursor));
  const unfilteredQuery = usePagedQuery(getQueryKey('all'), (connection, cursor) =>
    fetchPage(connection, 'all', cursor),
  );
  const { data = [], dataUpdatedAt } = listQuery.data ? listQuery : unfilteredQuery;
  return { items: data.filter((item) => matchesFilter(item, filter)), listQuery, dataUpdatedAt };
}

function flattenPages<Item>({ pages }: InfiniteData<Page<Item>>): Item[] {
  return pages.flatMap((page) => page.items);
}
