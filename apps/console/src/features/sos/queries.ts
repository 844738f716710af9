import {
  type Connection,
  getStaffSosAlert,
  listActiveSosAlerts,
  listStaffSosAlerts,
  type StaffSosAlert,
} from '@civic/contract';
import {
  type QueryClient,
  type QueryKey,
  skipToken,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useServices } from '../../services';
import { type PagedQuery, usePagedQuery } from '../../usePagedQuery';

export const ACTIVE_ALERTS_KEY = ['sos', 'active'];
const HISTORY_KEY = ['sos', 'history'];
const DETAIL_KEY = ['sos', 'detail'];

export function useActiveAlertsQuery(): UseQueryResult<StaffSosAlert[]> {
  const { connection } = useServices();
  return useQuery({
    queryKey: ACTIVE_ALERTS_KEY,
    queryFn: async () => (await listActiveSosAlerts(connection)).items,
    // The library pauses retries in a hidden tab, which would hide the failure. The next heartbeat retries.
    retry: false,
  });
}

/** The alert that has waited longest is first. */
export function useUnacknowledgedAlerts(): StaffSosAlert[] {
  return useActiveAlertsQuery().data?.filter(({ status }) => status === 'Sent') ?? [];
}

export function useHistoryQuery(search: string | undefined): PagedQuery<StaffSosAlert> {
  return usePagedQuery({
    queryKey: [...HISTORY_KEY, search],
    fetchPage: (connection, cursor) => listStaffSosAlerts(connection, { search, cursor }),
  });
}

export function useAlertQuery(id: string | undefined): UseQueryResult<StaffSosAlert> {
  const { connection } = useServices();
  return useQuery({ queryKey: [...DETAIL_KEY, id], queryFn: id ? () => getStaffSosAlert(connection, id) : skipToken });
}

/** Reloads the alerts after a failure too, since the usual cause is somebody else's change. */
export function useAlertMutation<Variables = void>(
  changeAlert: (connection: Connection, variables: Variables) => Promise<StaffSosAlert>,
): UseMutationResult<StaffSosAlert, Error, Variables> {
  const { connection } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (variables) => changeAlert(connection, variables),
    onSuccess(changedAlert) {
      queryClient.setQueryData([...DETAIL_KEY, changedAlert.id], changedAlert);
      queryClient.setQueryData<StaffSosAlert[]>(ACTIVE_ALERTS_KEY, (alerts) =>
        alerts?.map((alert) => (alert.id === changedAlert.id ? changedAlert : alert)),
      );
    },
    onSettled: () => reloadAlerts(queryClient),
  });
}

export function reloadAlerts(queryClient: QueryClient): void {
  for (const queryKey of [ACTIVE_ALERTS_KEY, DETAIL_KEY, HISTORY_KEY]) void reloadQueries(queryClient, queryKey);
}

/** Fetches after any running request, which may predate the change. Cancelling it would let a burst starve the list. */
export async function reloadQueries(queryClient: QueryClient, queryKey: QueryKey): Promise<void> {
  const options = { cancelRefetch: false };
  await queryClient.refetchQueries({ queryKey, fetchStatus: 'fetching' }, options);
  await queryClient.invalidateQueries({ queryKey }, options);
}
