import {
  type Connection,
  listLatestHealthUpdates,
  listStaffHealthHistory,
  type Page,
  type StaffHealthUpdate,
} from '@civic/contract';
import { type QueryKey, useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useServices } from '../../services';

/** Every request adds an event to the audit log. */
const REFRESH_INTERVAL_MS = 60_000;

export type HealthQueryResult = UseInfiniteQueryResult<StaffHealthUpdate[]>;

export function useLatestUpdatesQuery(wardNo: number | undefined): HealthQueryResult {
  return useHealthQuery(['latestHealthUpdates', wardNo], (connection, cursor) =>
    listLatestHealthUpdates(connection, { wardNo, cursor }),
  );
}

export function useHistoryQuery(uid: string): HealthQueryResult {
  return useHealthQuery(['healthHistory', uid], (connection, cursor) =>
    listStaffHealthHistory(connection, uid, { cursor }),
  );
}

function useHealthQuery(
  queryKey: QueryKey,
  fetchPage: (connection: Connection, cursor: string | undefined) => Promise<Page<StaffHealthUpdate>>,
): HealthQueryResult {
  const { connection } = useServices();
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(connection, pageParam || undefined),
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
    refetchInterval: REFRESH_INTERVAL_MS,
  });
}
