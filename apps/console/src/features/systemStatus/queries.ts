import {
  type DeliverySystem,
  listDeliveries,
  listSystemStatuses,
  type QueuedDelivery,
  retryDeliveries,
  type RetryDeliveriesRequest,
  type RetryDeliveriesResult,
  type SystemStatus,
} from '@civic/contract';
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useServices } from '../../services';
import { formatQuantity } from '../../ui/formatQuantity';
import { showConfirmation } from '../../ui/showConfirmation';

const SYSTEMS_KEY = ['systems'];
/** Short, because jobs make a retry's attempts after the response. */
const REFRESH_INTERVAL_MS = 5_000;

type RetryMutation = UseMutationResult<RetryDeliveriesResult, Error, RetryDeliveriesRequest>;

export function useSystemStatusesQuery(): UseQueryResult<SystemStatus[]> {
  const { connection } = useServices();
  return useQuery({
    queryKey: SYSTEMS_KEY,
    queryFn: async () => (await listSystemStatuses(connection)).items,
    refetchInterval: REFRESH_INTERVAL_MS,
  });
}

export function useDeliveriesQuery(system: DeliverySystem): UseQueryResult<QueuedDelivery[]> {
  const { connection } = useServices();
  return useQuery({
    queryKey: [...SYSTEMS_KEY, system],
    queryFn: async () => (await listDeliveries(connection, system)).items,
    refetchInterval: REFRESH_INTERVAL_MS,
  });
}

export function useRetryMutation(system: DeliverySystem): RetryMutation {
  const { connection } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (request) => retryDeliveries(connection, system, request),
    onSuccess({ deliveryCount }) {
      showConfirmation(describeRetry(deliveryCount));
      return queryClient.invalidateQueries({ queryKey: SYSTEMS_KEY });
    },
  });
}

function describeRetry(deliveryCount: number): string {
  if (deliveryCount === 0) return 'Nothing was left to retry.';
  return `Retrying ${formatQuantity(deliveryCount, 'delivery', 'deliveries')} now.`;
}
