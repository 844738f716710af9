import type { Connection, Page } from '@civic/contract';
import { type InfiniteData, type QueryKey, useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useConnection } from './useSession';

/** A cursor-paged list as one array. If stale, it is refetched when its screen comes back into view. */
export function usePagedQuery<Item>(
  queryKey: QueryKey,
  fetchPage: (connection: Connection, cursor: string | undefined) => Promise<Page<Item>>,
): UseInfiniteQueryResult<Item[]> {
  const connection = useConnection();
  return useInfiniteQuery<Page<Item>, Error, Item[], QueryKey, string | null>({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(connection, pageParam ?? undefined),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
    subscribed: useIsFocused(),
  });
}

function flattenPages<Item>({ pages }: InfiniteData<Page<Item>>): Item[] {
  return pages.flatMap((page) => page.items);
}
