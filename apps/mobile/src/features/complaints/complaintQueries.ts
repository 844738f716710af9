import {
  type Complaint,
  type ComplaintFilter,
  type ComplaintSummary,
  getComplaint,
  listComplaints,
} from '@civic/contract/phone';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { type FilteredList, useFilteredList } from '../../session/usePagedQuery';
import { useConnection } from '../../session/useSession';
import { getComplaintQueryKey, getListQueryKey, matchesFilter, updateCachedLists } from './complaintCache';

const MISSING_ID_POLL_INTERVAL_MS = 5_000;
/** Long enough only to skip the refetch of a response that has just arrived. */
const DETAIL_STALE_TIME_MS = 500;

export function useComplaintList(selectedFilter: ComplaintFilter): FilteredList<ComplaintSummary> {
  return useFilteredList(selectedFilter, {
    getQueryKey: getListQueryKey,
    fetchPage: (connection, filter, cursor) => listComplaints(connection, { filter, cursor }),
    matchesFilter,
  });
}

export function useComplaintQuery(id: string): UseQueryResult<Complaint> {
  const connection = useConnection();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: getComplaintQueryKey(id),
    async queryFn() {
      const complaint = await getComplaint(connection, id);
      updateCachedLists(queryClient, complaint);
      return complaint;
    },
    staleTime: DETAIL_STALE_TIME_MS,
    refetchInterval: (query) => query.state.data?.forwardState === 'pending' && MISSING_ID_POLL_INTERVAL_MS,
  });
}
