import type { ComplaintNotification } from '@civic/contract';
import { Button, Group, Popover, Title, UnstyledButton } from '@mantine/core';
import { BellIcon } from '@phosphor-icons/react';
import { type ReactElement, useState } from 'react';
import { getErrorMessage } from '../../ui/errorMessages';
import { Notice } from '../../ui/Notice';
import { StaleDataNotice } from '../../ui/StaleDataNotice';
import { NotificationList } from './NotificationList';
import classes from './Notifications.module.css';
import { useMarkReadMutation, useNotificationsQuery } from './queries';

/** `className` styles the button that opens the menu. */
export function NotificationsMenu({ className }: { className: string | undefined }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const query = useNotificationsQuery();
  const markReadMutation = useMarkReadMutation();
  const newestUnread = query.data?.find(({ isRead }) => !isRead);

  function selectNotification({ id, isRead }: ComplaintNotification): void {
    setIsOpen(false);
    if (!isRead) markReadMutation.mutate({ id, includesOlder: false });
  }

  return (
    <Popover
      opened={isOpen}
      onChange={setIsOpen}
      position="right-end"
      offset={20}
      width={400}
      shadow="lg"
      trapFocus
      returnFocus
    >
      <Popover.Target>
        <UnstyledButton className={className} onClick={() => setIsOpen(!isOpen)}>
          <BellIcon size={20} weight={isOpen ? 'fill' : 'regular'} />
          Notifications
          {newestUnread && <span role="img" aria-label="Unread" className={classes.mark} />}
        </UnstyledButton>
      </Popover.Target>
      <Popover.Dropdown className={classes.menu}>
        <Group justify="space-between" mih={36} px="md">
          <Title order={2}>Notifications</Title>
          {newestUnread && (
            <Button
              variant="light"
              size="xs"
              loading={markReadMutation.isPending}
              onClick={() => markReadMutation.mutate({ id: newestUnread.id, includesOlder: true })}
            >
              Mark all as read
            </Button>
          )}
        </Group>
        {markReadMutation.isError && (
          <Notice tone="danger" title="Not marked as read">
            {getErrorMessage(markReadMutation.error)}
          </Notice>
        )}
        {query.isRefetchError && <StaleDataNotice query={query} />}
        <NotificationList query={query} onSelect={selectNotification} />
      </Popover.Dropdown>
    </Popover>
  );
}
