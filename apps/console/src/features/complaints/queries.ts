import {
  type ComplaintCluster,
  getQueueCounts,
  getStaffComplaint,
  listComplaintClusters,
  listOfficers,
  listOfficerWorkloads,
  listStaffComplaints,
  type Officer,
  type OfficerWorkload,
  type QueueBounds,
  type QueueCounts,
  type QueueFilters,
  type StaffComplaint,
  type StaffComplaintSummary,
} from '@civic/contract';
import { keepPreviousData, type QueryClient, skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useServices } from '../../services';
import { type PagedQuery, usePagedQuery } from '../../usePagedQuery';
import { getEffectiveFilters } from './queue/queueFilters';

const COMPLAINTS_KEY = 'complaints';
const REFRESH_INTERVAL_MS = 30_000;
const QUEUE_PAGE_SIZE = 50;
/** A background refresh could change a suggested officer just before the user confirms. */
const SUGGESTION_QUERY_OPTIONS = { gcTime: 0, staleTime: Infinity };

export type MapViewport = QueueBounds & { zoom: number };
export type QueueQueryResult = PagedQuery<StaffComplaintSummary>;

export function useQueueQuery(filters: QueueFilters, bounds?: QueueBounds): QueueQueryResult {
  const query = { ...getEffectiveFilters(filters), ...bounds, limit: QUEUE_PAGE_SIZE };
  return usePagedQuery({
    queryKey: [COMPLAINTS_KEY, 'queue', query],
    fetchPage: (connection, cursor) => listStaffComplaints(connection, { ...query, cursor }),
    refetchInterval: REFRESH_INTERVAL_MS,
  });
}

export function useQueueCountsQuery(filters: QueueFilters): UseQueryResult<QueueCounts> {
  const { connection } = useServices();
  return useQuery({
    queryKey: [COMPLAINTS_KEY, 'counts', filters],
    queryFn: () => getQueueCounts(connection, filters),
    refetchInterval: REFRESH_INTERVAL_MS,
  });
}

export function useClustersQuery(
  filters: QueueFilters,
  viewport: MapViewport | undefined,
): UseQueryResult<ComplaintCluster[]> {
  const { connection } = useServices();
  const query = viewport && { ...getEffectiveFilters(filters), ...viewport };
  return useQuery({
    queryKey: [COMPLAINTS_KEY, 'clusters', query],
    queryFn: query ? async () => (await listComplaintClusters(connection, query)).items : skipToken,
    placeholderData: keepPreviousData,
    // The map of `all` can read every complaint that the city has ever had.
    refetchInterval: query?.view !== 'all' && REFRESH_INTERVAL_MS,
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
    ...SUGGESTION_QUERY_OPTIONS,
  });
}

/** Returns the active officials. Its key is outside COMPLAINTS_KEY, so a retry repeats the same assignments. */
export function useWorkloadsQuery(): UseQueryResult<OfficerWorkload[]> {
  const { connection } = useServices();
  return useQuery({
    queryKey: ['officerWorkloads'],
    queryFn: async () => (await listOfficerWorkloads(connection)).items.filter(({ active }) => active),
    ...SUGGESTION_QUERY_OPTIONS,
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
