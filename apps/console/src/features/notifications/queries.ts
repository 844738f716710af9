import {
  type ComplaintNotification,
  listNotifications,
  markNotificationRead,
  type MarkReadRequest,
} from '@civic/contract';
import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { useServices } from '../../services';
import { type PagedQuery, usePagedQuery } from '../../usePagedQuery';

const NOTIFICATIONS_QUERY_KEY = ['notifications'];
const REFRESH_INTERVAL_MS = 60_000;

export type NotificationsQueryResult = PagedQuery<ComplaintNotification>;

export function useNotificationsQuery(): NotificationsQueryResult {
  return usePagedQuery({
    queryKey: NOTIFICATIONS_QUERY_KEY,
    fetchPage: (connection, cursor) => listNotifications(connection, { language: 'en', cursor }),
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
