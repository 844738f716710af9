import { BellIcon } from 'phosphor-react-native/src/icons/Bell';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../session/useSession';
import { CardList, ListToolbar } from '../../ui/CardList';
import { EmptyState } from '../../ui/EmptyState';
import { Notice } from '../../ui/Notice';
import { QueryPlaceholder } from '../../ui/QueryPlaceholder';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { StaleDataNotice } from '../../ui/StaleDataNotice';
import { getStatusTile } from '../complaints/StatusBadge';
import { NotificationCard } from './NotificationCard';
import { useMarkAsRead, useNotificationsQuery } from './notificationQueries';
import { usePushPermission } from './usePushPermission';

export function NotificationsScreen(): ReactElement {
  const { t } = useTranslation();
  const { role } = useAccount().user;
  const { enableAction } = usePushPermission();
  const query = useNotificationsQuery({ staleTime: 0 });
  const notifications = query.data ?? [];
  const highlightedIds = useMarkAsRead(notifications);

  const placeholder = (
    <QueryPlaceholder query={query} errorTitle={t('notifications.failed')}>
      <EmptyState
        tiles={[getStatusTile('InProgress'), { icon: BellIcon, tone: 'primary' }]}
        title={t('notifications.emptyTitle')}
        message={t(`notifications.emptyMessages.${role}`)}
      />
    </QueryPlaceholder>
  );

  return (
    <Screen header={<ScreenHeader title={t('notifications.title')} />}>
      <ListToolbar>
        <StaleDataNotice query={query} />
        {enableAction && (
          <Notice tone="info" icon={BellIcon} message={t('notifications.pushOff')} action={enableAction} />
        )}
      </ListToolbar>
      <CardList
        items={notifications.map((notification) => ({
          ...notification,
          isRead: !highlightedIds.includes(notification.id),
        }))}
        renderItem={(notification) => <NotificationCard notification={notification} />}
        placeholder={placeholder}
        onRefresh={query.refetch}
        pagination={query}
      />
    </Screen>
  );
}
