import {
  type Complaint,
  type ComplaintFilter,
  type ComplaintSummary,
  getComplaint,
  listComplaints,
} from '@civic/contract';
import { type UseInfiniteQueryResult, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { usePagedQuery } from '../../session/usePagedQuery';
import { useConnection } from '../../session/useSession';
import { getComplaintQueryKey, getListQueryKey, updateCachedLists } from './complaintCache';

const MISSING_ID_POLL_INTERVAL_MS = 5_000;
/** Long enough only to skip the refetch of a response that has just arrived. */
const DETAIL_STALE_TIME_MS = 500;

export function useComplaintListQuery(filter: ComplaintFilter): UseInfiniteQueryResult<ComplaintSummary[]> {
  return usePagedQuery(getListQueryKey(filter), (connection, cursor) => listComplaints(connection, { filter, cursor }));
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
    refetchInterval: (query) => query.state.data?.complaintId === null && MISSING_ID_POLL_INTERVAL_MS,
  });
}
