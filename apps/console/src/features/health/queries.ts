import { listLatestHealthUpdates, listStaffHealthHistory, type StaffHealthUpdate } from '@civic/contract';
import { type PagedQuery, usePagedQuery } from '../../usePagedQuery';

/** Every request adds an event to the audit log. */
const REFRESH_INTERVAL_MS = 60_000;

export type HealthQueryResult = PagedQuery<StaffHealthUpdate>;

export function useLatestUpdatesQuery(wardNo: number | undefined): HealthQueryResult {
  return usePagedQuery({
    queryKey: ['latestHealthUpdates', wardNo],
    fetchPage: (connection, cursor) => listLatestHealthUpdates(connection, { wardNo, cursor }),
    refetchInterval: REFRESH_INTERVAL_MS,
  });
}

export function useHistoryQuery(uid: string): HealthQueryResult {
  return usePagedQuery({
    queryKey: ['healthHistory', uid],
    fetchPage: (connection, cursor) => listStaffHealthHistory(connection, uid, { cursor }),
    refetchInterval: REFRESH_INTERVAL_MS,
  });
}
