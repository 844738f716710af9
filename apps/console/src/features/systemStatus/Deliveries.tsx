import { type DeliverySystem, MAX_LISTED_DELIVERY_COUNT, type QueuedDelivery } from '@civic/contract';
import { Button, Group, Text, Title } from '@mantine/core';
import { ArrowClockwiseIcon } from '@phosphor-icons/react';
import { type ReactElement, useRef, useState } from 'react';
import { getErrorMessage } from '../../ui/errorMessages';
import { ErrorState } from '../../ui/ErrorState';
import { formatCount, formatQuantity } from '../../ui/formatQuantity';
import { ListSkeleton } from '../../ui/ListSkeleton';
import { Notice } from '../../ui/Notice';
import classes from './Deliveries.module.css';
import { DeliveryItem } from './DeliveryItem';
import { HeldBackAlertDialog } from './HeldBackAlertDialog';
import { useDeliveriesQuery, useRetryMutation } from './queries';

interface DeliveriesProps {
  system: DeliverySystem;
  totalCount: number;
  heldBackCount: number;
}

export function Deliveries({ system, totalCount, heldBackCount }: DeliveriesProps): ReactElement {
  const sectionRef = useRef<HTMLDivElement>(null);
  const retryMutation = useRetryMutation(system);
  const pendingRequest = retryMutation.isPending ? retryMutation.variables : undefined;
  const [deliveryToConfirm, setDeliveryToConfirm] = useState<QueuedDelivery | null>(null);
  const retryAllCount = totalCount - heldBackCount;

  function startRetry(delivery?: QueuedDelivery): void {
    // The pressed button disappears with its delivery, which would drop the focus.
    sectionRef.current?.focus({ preventScroll: true });
    if (delivery?.isHeldBack) setDeliveryToConfirm(delivery);
    else retryMutation.mutate({ id: delivery?.id }, { onError: () => sectionRef.current?.scrollIntoView() });
  }

  return (
    <div ref={sectionRef} tabIndex={-1} className={classes.section}>
      <Group justify="space-between">
        <Title order={3}>Not delivered{totalCount > 0 && ` (${formatCount(totalCount)})`}</Title>
        {retryAllCount > 0 && (
          <Button
            size="sm"
            leftSection={<ArrowClockwiseIcon size={16} weight="bold" />}
            loading={pendingRequest && pendingRequest.id === undefined}
            onClick={() => startRetry()}
          >
            Retry all now
          </Button>
        )}
      </Group>
      {retryAllCount > 0 && heldBackCount > 0 && (
        <Text size="sm" c="dimmed">
          Retry all now skips {formatQuantity(heldBackCount, 'held-back SOS alert')}.
        </Text>
      )}
      {retryMutation.error && (
        <Notice tone="danger" title="Can't retry">
          {getErrorMessage(retryMutation.error)}
        </Notice>
      )}
      <DeliveryList system={system} retryingId={pendingRequest?.id} onRetry={startRetry} />
      {totalCount > MAX_LISTED_DELIVERY_COUNT && (
        <Text size="sm" c="dimmed">
          These are the first {MAX_LISTED_DELIVERY_COUNT}.{' '}
          {retryAllCount > 0 && `Retry all now covers ${formatQuantity(retryAllCount, 'delivery', 'deliveries')}.`}
        </Text>
      )}
      {deliveryToConfirm && (
        <HeldBackAlertDialog system={system} delivery={deliveryToConfirm} onClose={() => setDeliveryToConfirm(null)} />
      )}
    </div>
  );
}

interface DeliveryListProps {
  system: DeliverySystem;
  retryingId: string | undefined;
  onRetry: (delivery: QueuedDelivery) => void;
}

function DeliveryList({ system, retryingId, onRetry }: DeliveryListProps): ReactElement {
  const query = useDeliveriesQuery(system);
  if (query.isPending) return <ListSkeleton label="Loading deliveries" rowCount={3} />;
  if (!query.data) return <ErrorState title="Can't load the deliveries" error={query.error} onRetry={query.refetch} />;
  if (query.data.length === 0) return <Text c="dimmed">Nothing has failed, and nothing is waiting.</Text>;
  return (
    <ul aria-label="Deliveries" className={classes.list}>
      {query.data.map((delivery) => (
        <DeliveryItem
          key={delivery.id}
          delivery={delivery}
          isRetrying={delivery.id === retryingId}
          onRetry={() => onRetry(delivery)}
        />
      ))}
    </ul>
  );
}
