import {
  type Complaint,
  type ComplaintFilter,
  type ComplaintSummary,
  complaintSummarySchema,
  isOpenStatus,
} from '@civic/contract/phone';
import type { QueryClient } from '@tanstack/react-query';
import { type CachedItem, findCachedItem, patchPagedItems, upsertPagedItem } from '../../session/cachedData';

export const COMPLAINT_FILTERS: ComplaintFilter[] = ['all', 'open', 'resolved'];
const LIST_QUERY_KEY = ['complaintList'];
const DETAIL_QUERY_KEY = ['complaint', 'v2'];
export const COMPLAINT_QUERY_KEYS = [LIST_QUERY_KEY, DETAIL_QUERY_KEY];
/** Under LIST_QUERY_KEY, so that a new complaint also refreshes the locality feed. */
export const FEED_QUERY_KEY = [...LIST_QUERY_KEY, 'feed'];

export function getListQueryKey(filter: ComplaintFilter): string[] {
  return [...LIST_QUERY_KEY, filter];
}

export function getComplaintQueryKey(id: string): string[] {
  return [...DETAIL_QUERY_KEY, id];
}

export function matchesFilter({ status }: ComplaintSummary, filter: ComplaintFilter): boolean {
  return filter === 'all' || isOpenStatus(status) === (filter === 'open');
}

/** Shows the result of a write on every screen at once, without waiting for a refetch that may fail. */
export async function cacheComplaint(queryClient: QueryClient, complaint: Complaint): Promise<void> {
  const queryKey = getComplaintQueryKey(complaint.id);
  // A response that is still pending predates the write.
  await Promise.all([queryClient.cancelQueries({ queryKey }), queryClient.cancelQueries({ queryKey: LIST_QUERY_KEY })]);
  queryClient.setQueryData(queryKey, complaint);
  updateCachedLists(queryClient, complaint);
  void queryClient.invalidateQueries({ queryKey: LIST_QUERY_KEY });
}

export function updateCachedLists(queryClient: QueryClient, complaint: Complaint): void {
  const summary = complaintSummarySchema.parse(complaint);
  for (const filter of COMPLAINT_FILTERS) {
    const queryKey = getListQueryKey(filter);
    if (matchesFilter(summary, filter)) upsertPagedItem(queryClient, queryKey, summary);
    else
      patchPagedItems<ComplaintSummary>(queryClient, queryKey, (items) => items.filter(({ id }) => id !== summary.id));
  }
}

/** Returns the latest version of the complaint that a cached list has. */
export function findCachedSummary(queryClient: QueryClient, id: string): CachedItem<ComplaintSummary> | undefined {
  return COMPLAINT_FILTERS.flatMap(
    (filter) => findCachedItem<ComplaintSummary>(queryClient, getListQueryKey(filter), id) ?? [],
  ).sort((first, second) => Date.parse(second.item.updatedAt) - Date.parse(first.item.updatedAt))[0];
}
