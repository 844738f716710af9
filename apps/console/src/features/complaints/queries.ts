import {
  getQueueCounts,
  getStaffComplaint,
  listOfficers,
  listOfficerWorkloads,
  listStaffComplaints,
  type Officer,
  type OfficerWorkload,
  type Page,
  type QueueBounds,
  type QueueCounts,
  type QueueFilters,
  type StaffComplaint,
  type StaffComplaintSummary,
} from '@civic/contract';
import {
  type InfiniteData,
  type QueryClient,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useServices } from '../../services';
import { getEffectiveFilters } from './queue/queueFilters';

const COMPLAINTS_KEY = 'complaints';
const REFRESH_INTERVAL_MS = 30_000;
const QUEUE_PAGE_SIZE = 50;

export type QueueQueryResult = UseInfiniteQueryResult<StaffComplaintSummary[]>;

export function useQueueQuery(filters: QueueFilters, bounds?: QueueBounds): QueueQueryResult {
  const { connection } = useServices();
  const query = { ...getEffectiveFilters(filters), ...bounds, limit: QUEUE_PAGE_SIZE };
  return useInfiniteQuery({
    queryKey: [COMPLAINTS_KEY, 'queue', query],
    queryFn: ({ pageParam }) => listStaffComplaints(connection, { ...query, cursor: pageParam || undefined }),
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
    refetchInterval: REFRESH_INTERVAL_MS,
  });
}

function flattenPages({ pages }: InfiniteData<Page<StaffComplaintSummary>>): StaffComplaintSummary[] {
  return pages.flatMap((page) => page.items);
}

export function useQueueCountsQuery(filters: QueueFilters): UseQueryResult<QueueCounts> {
  const { connection } = useServices();
  return useQuery({
    queryKey: [COMPLAINTS_KEY, 'counts', filters],
    queryFn: () => getQueueCounts(connection, filters),
    refetchInterval: REFRESH_INTERVAL_MS,
  });
}

export function useComplaintQuery(id: string): UseQueryResult<StaffComplaint> {
  const { connection } = useServices();
  return useQuery({
    queryKey: getComplaintKey(id),
    queryFn: () => getStaffComplaint(connection, id),
    refetchInterval: ({ state }) => state.data !== undefined && REFRESH_INTERVAL_MS,
  });
}

export function useOfficersQuery(id: string): UseQueryResult<Officer[]> {
  const { connection } = useServices();
  return useQuery({
    queryKey: [COMPLAINTS_KEY, 'officers', id],
    queryFn: async () => (await listOfficers(connection, id)).items,
    // A background refresh could change the suggested officer just before the user confirms.
    gcTime: 0,
    staleTime: Infinity,
  });
}

/** Returns every official, or none until they have loaded. */
export function useOfficerDirectory(): OfficerWorkload[] {
  const { connection } = useServices();
  const { data } = useQuery({
    queryKey: ['officerDirectory'],
    queryFn: () => listOfficerWorkloads(connection),
    refetchInterval: ({ state }) => state.status === 'error' && REFRESH_INTERVAL_MS,
  });
  return data?.items ?? [];
}

export function getComplaintKey(id: string): string[] {
  return [COMPLAINTS_KEY, 'detail', id];
}

export function refreshComplaints(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: [COMPLAINTS_KEY] });
}
