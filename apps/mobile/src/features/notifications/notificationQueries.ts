import { type ComplaintNotification, listNotifications, markNotificationRead } from '@civic/contract/phone';
import { type UseInfiniteQueryResult, useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useLanguage } from '../../i18n/i18n';
import { patchPagedItems } from '../../session/cachedData';
import { usePagedQuery } from '../../session/usePagedQuery';
import { useConnection } from '../../session/useSession';

/** Without the language, so that the list stays readable after an offline change of language. */
export const NOTIFICATIONS_QUERY_KEY = ['notifications'];

export function useNotificationsQuery(options: {
  staleTime?: number;
  refetchInterval?: number;
}): UseInfiniteQueryResult<ComplaintNotification[]> {
  const language = useLanguage();
  return usePagedQuery(
    NOTIFICATIONS_QUERY_KEY,
    (connection, cursor) => listNotifications(connection, { cursor, language }),
    options,
  );
}

/** Marks `notifications` as read. Returns the IDs of those that were unread, which stay highlighted during the visit. */
export function useMarkAsRead(notifications: ComplaintNotification[]): string[] {
  const connection = useConnection();
  const queryClient = useQueryClient();
  const [markedIds, setMarkedIds] = useState<string[]>([]);
  const unreadNotifications = notifications.filter(({ isRead }) => !isRead);
  const highlightedIds = [...markedIds, ...unreadNotifications.map(({ id }) => id)];

  function patchCache(newest: ComplaintNotification): void {
    patchPagedItems<ComplaintNotification>(queryClient, NOTIFICATIONS_QUERY_KEY, (items) =>
      items.map((item) => (item.createdAt <= newest.createdAt ? { ...item, isRead: true } : item)),
    );
  }

  // After a failure the next refetch returns them as unread, and the next visit repeats the request.
  const { mutate } = useMutation({
    mutationFn: (newest: ComplaintNotification) => markNotificationRead(connection, newest.id, { includesOlder: true }),
    onMutate(newest) {
      setMarkedIds(highlightedIds);
      patchCache(newest);
    },
    // A refetch that started before the request may have overwritten the first patch.
    onSuccess: (_result, newest) => patchCache(newest),
  });

  const [newestUnread] = unreadNotifications;
  useEffect(() => {
    if (newestUnread) mutate(newestUnread);
  }, [newestUnread, mutate]);
  return highlightedIds;
}
