import { type ComplaintNotification, formatCityDateTime } from '@civic/contract';
import { Text } from '@mantine/core';
import { BellIcon } from '@phosphor-icons/react';
import type { ReactElement } from 'react';
import { Link } from 'react-router';
import { useNow } from '../../services';
import { EmptyState } from '../../ui/EmptyState';
import { ErrorState } from '../../ui/ErrorState';
import { ListSkeleton } from '../../ui/ListSkeleton';
import { NextPageButton } from '../../ui/NextPageButton';
import classes from './Notifications.module.css';
import type { NotificationsQueryResult } from './queries';

interface NotificationListProps {
  query: NotificationsQueryResult;
  onSelect: (notification: ComplaintNotification) => void;
}

export function NotificationList({ query, onSelect }: NotificationListProps): ReactElement {
  const now = useNow();
  if (query.isPending) return <ListSkeleton label="Loading notifications" rowCount={4} />;
  if (!query.data) return <ErrorState title="Can't load notifications" error={query.error} onRetry={query.refetch} />;
  if (query.data.length === 0) {
    return (
      <EmptyState
        icon={BellIcon}
        title="No notifications yet"
        message="New, reopened and escalated tasks appear here."
      />
    );
  }

  return (
    <div className={classes.scrollArea}>
      <ul className={classes.list}>
        {query.data.map((notification) => (
          <li key={notification.id}>
            <Link
              to={`/complaints/${notification.complaintUuid}`}
              className={classes.item}
              onClick={() => onSelect(notification)}
            >
              <div>
                <Text fw={600}>{notification.title}</Text>
                <Text size="sm">{notification.body}</Text>
                <Text size="sm" c="dimmed">
                  {formatCityDateTime(notification.createdAt, now, 'en')}
                </Text>
              </div>
              {!notification.isRead && <span role="img" aria-label="Unread" className={classes.mark} />}
            </Link>
          </li>
        ))}
      </ul>
      <NextPageButton query={query} />
    </div>
  );
}
