import {
  listLatestHealthUpdates,
  listStaffHealthHistory,
  type StaffHealthQuery,
  type StaffHealthUpdate,
} from '@civic/contract';
import { type PagedQuery, usePagedQuery } from '../../usePagedQuery';

/** Every request adds an event to the audit log. */
const REFRESH_INTERVAL_MS = 60_000;

export type HealthFilters = Omit<StaffHealthQuery, 'cursor'>;
export type HealthQueryResult = PagedQuery<StaffHealthUpdate>;

export function useLatestUpdatesQuery(filters: HealthFilters): HealthQueryResult {
  return usePagedQuery({
    queryKey: ['latestHealthUpdates', filters],
    fetchPage: (connection, cursor) => listLatestHealthUpdates(connection, { ...filters, cursor }),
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
