import {
  type Complaint,
  type ComplaintFilter,
  type ComplaintSummary,
  complaintSummarySchema,
  isOpenStatus,
  type Page,
} from '@civic/contract';
import type { InfiniteData, QueryClient } from '@tanstack/react-query';

import { patchQueryData } from '../../session/patchQueryData';

type ComplaintPages = InfiniteData<Page<ComplaintSummary>>;

export const COMPLAINT_FILTERS: ComplaintFilter[] = ['all', 'open', 'resolved'];
const LIST_QUERY_KEY = ['complaintList'];
/** Under LIST_QUERY_KEY, so that a new complaint also refreshes the locality feed. */
export const FEED_QUERY_KEY = [...LIST_QUERY_KEY, 'feed'];

export function getListQueryKey(filter: ComplaintFilter): string[] {
  return [...LIST_QUERY_KEY, filter];
}

export function getComplaintQueryKey(id: string): string[] {
  return ['complaint', id];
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
    patchQueryData<ComplaintPages>(queryClient, getListQueryKey(filter), (data) => updatePages(data, summary, filter));
  }
}

/** Replaces or removes `summary` where it is listed, and adds it at the top if it is the newest. */
function updatePages(data: ComplaintPages, summary: ComplaintSummary, filter: ComplaintFilter): ComplaintPages {
  const isNewest = summary.createdAt > (data.pages[0]?.items[0]?.createdAt ?? '');
  const pages = data.pages.map((page, pageIndex) => {
    const items = page.items.map((item) => (item.id === summary.id ? summary : item));
    if (isNewest && pageIndex === 0 && !items.includes(summary)) items.unshift(summary);
    return { ...page, items: items.filter((item) => matchesFilter(item, filter)) };
  });
  return { ...data, pages };
}

/** Returns the complaint as a cached list has it, with that list's age. */
export function findCachedSummary(
  queryClient: QueryClient,
  id: string,
): { summary: ComplaintSummary; dataUpdatedAt: number } | undefined {
  for (const filter of COMPLAINT_FILTERS) {
    const state = queryClient.getQueryState<ComplaintPages>(getListQueryKey(filter));
    const summary = state?.data?.pages.flatMap((page) => page.items).find((item) => item.id === id);
    if (state && summary) return { summary, dataUpdatedAt: state.dataUpdatedAt };
  }
  return undefined;
}
