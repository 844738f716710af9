import {
  type ComplaintNotification,
  listNotifications,
  markNotificationRead,
  type MarkReadRequest,
} from '@civic/contract';
import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQueryClient,
} from '@tanstack/react-query';
import { useServices } from '../../services';

const NOTIFICATIONS_QUERY_KEY = ['notifications'];
const REFRESH_INTERVAL_MS = 60_000;

export type NotificationsQueryResult = UseInfiniteQueryResult<ComplaintNotification[]>;

export function useNotificationsQuery(): NotificationsQueryResult {
  const { connection } = useServices();
  return useInfiniteQuery({
    queryKey: NOTIFICATIONS_QUERY_KEY,
    queryFn: ({ pageParam }) => listNotifications(connection, { language: 'en', cursor: pageParam || undefined }),
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
    refetchInterval: REFRESH_INTERVAL_MS,
  });
}

export function useMarkReadMutation(): UseMutationResult<void, Error, MarkReadRequest & { id: string }> {
  const { connection } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ id, ...request }) => markNotificationRead(connection, id, request),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: NOTIFICATIONS_QUERY_KEY }),
  });
}
