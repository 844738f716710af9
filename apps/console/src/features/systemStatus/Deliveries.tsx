import { type DeliverySystem, MAX_LISTED_DELIVERY_COUNT } from '@civic/contract';
import { Button, Group, Text, Title } from '@mantine/core';
import { ArrowClockwiseIcon } from '@phosphor-icons/react';
import { type ReactElement, useRef } from 'react';
import { getErrorMessage } from '../../ui/errorMessages';
import { ErrorState } from '../../ui/ErrorState';
import { formatCount } from '../../ui/formatQuantity';
import { ListSkeleton } from '../../ui/ListSkeleton';
import { Notice } from '../../ui/Notice';
import classes from './Deliveries.module.css';
import { DeliveryItem } from './DeliveryItem';
import { useDeliveriesQuery, useRetryMutation } from './queries';

export function Deliveries({ system, totalCount }: { system: DeliverySystem; totalCount: number }): ReactElement {
  const sectionRef = useRef<HTMLDivElement>(null);
  const retry = useRetryMutation(system);
  const pendingRequest = retry.isPending ? retry.variables : undefined;
  const formattedCount = formatCount(totalCount);

  function startRetry(id?: string): void {
    // The pressed button disappears with its delivery, which would drop the focus.
    sectionRef.current?.focus({ preventScroll: true });
    retry.mutate({ id }, { onError: () => sectionRef.current?.scrollIntoView() });
  }

  return (
    <div ref={sectionRef} tabIndex={-1} className={classes.section}>
      <Group justify="space-between">
        <Title order={3}>Not delivered{totalCount > 0 && ` (${formattedCount})`}</Title>
        {totalCount > 0 && (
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
      {retry.error && (
        <Notice tone="danger" title="Can't retry">
          {getErrorMessage(retry.error)}
        </Notice>
      )}
      <DeliveryList system={system} retryingId={pendingRequest?.id} onRetry={startRetry} />
      {totalCount > MAX_LISTED_DELIVERY_COUNT && (
        <Text size="sm" c="dimmed">
          These are the first {MAX_LISTED_DELIVERY_COUNT}. Retry all now covers all {formattedCount}.
        </Text>
      )}
    </div>
  );
}

interface DeliveryListProps {
  system: DeliverySystem;
  retryingId: string | undefined;
  onRetry: (id: string) => void;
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
          onRetry={() => onRetry(delivery.id)}
        />
      ))}
    </ul>
  );
}
