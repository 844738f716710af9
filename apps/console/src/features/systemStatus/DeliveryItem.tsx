import {
  type DeliverySubject,
  formatCityDateTime,
  hasPermission,
  type Permission,
  type QueuedDelivery,
} from '@civic/contract';
import { Anchor, Button, Group, Text } from '@mantine/core';
import { HourglassIcon, XCircleIcon } from '@phosphor-icons/react';
import { type ReactElement, useId } from 'react';
import { Link } from 'react-router';
import { useNow } from '../../services';
import { formatQuantity } from '../../ui/formatQuantity';
import { ToneBadge } from '../../ui/ToneBadge';
import { useOfficial } from '../session/officialContext';
import classes from './Deliveries.module.css';
import { describeDeliveryFailure, SUBJECT_LABELS } from './labels';

const RECORD_PAGES: Partial<Record<DeliverySubject, { path: string; permission: Permission }>> = {
  complaint: { path: '/complaints', permission: 'assignComplaints' },
  alert: { path: '/sos', permission: 'handleSos' },
  alertUpdate: { path: '/sos', permission: 'handleSos' },
};

interface DeliveryItemProps {
  delivery: QueuedDelivery;
  isRetrying: boolean;
  onRetry: () => void;
}

export function DeliveryItem({ delivery, isRetrying, onRetry }: DeliveryItemProps): ReactElement {
  const { id, subject, isFailed, queuedAt, attemptCount, address } = delivery;
  const official = useOfficial();
  const now = useNow();
  const descriptionId = useId();
  const recordPage = RECORD_PAGES[subject];
  const failure = describeDeliveryFailure(delivery);

  return (
    <li className={classes.item}>
      <div id={descriptionId}>
        <Group gap="sm" mb={2} fw={600}>
          {recordPage && hasPermission(official, recordPage.permission) ? (
            <Anchor component={Link} to={`${recordPage.path}/${id}`} inherit>
              {SUBJECT_LABELS[subject]}
            </Anchor>
          ) : (
            SUBJECT_LABELS[subject]
          )}
          {isFailed ? (
            <ToneBadge tone="danger" icon={XCircleIcon} label="Failed" />
          ) : (
            <ToneBadge tone="warning" icon={HourglassIcon} label="Waiting" />
          )}
        </Group>
        {address && <Text size="sm">{address}</Text>}
        {failure && <Text size="sm">{failure}</Text>}
        <Text size="sm" c="dimmed">
          {formatCityDateTime(queuedAt, now, 'en')} · {formatQuantity(attemptCount, 'attempt')}
        </Text>
      </div>
      <Button variant="light" size="xs" aria-describedby={descriptionId} loading={isRetrying} onClick={onRetry}>
        Retry now
      </Button>
    </li>
  );
}
