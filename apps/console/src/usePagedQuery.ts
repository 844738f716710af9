import type { Connection, Page } from '@civic/contract';
import { useInfiniteQuery, type QueryKey, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useServices } from './services';

/** Its data is the items of all loaded pages. */
export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

interface PagedQueryOptions<Item> {
  queryKey: QueryKey;
  fetchPage: (connection: Connection, cursor: string | undefined) => Promise<Page<Item>>;
  refetchInterval?: number;
}

export function usePagedQuery<Item>({ fetchPage, ...options }: PagedQueryOptions<Item>): PagedQuery<Item> {
  const { connection } = useServices();
  return useInfiniteQuery({
    ...options,
    queryFn: ({ pageParam }) => fetchPage(connection, pageParam || undefined),
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
  });
}
