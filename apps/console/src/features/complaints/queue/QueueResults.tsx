import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ErrorState } from '../../../ui/ErrorState';
import { NextPageButton } from '../../../ui/NextPageButton';
import type { ComplaintAction } from '../actions/availableActions';
import { type QueueQueryResult, refreshComplaints } from '../queries';
import { EmptyQueue } from './EmptyQueue';
import { QueueRow } from './QueueRow';
import { QueueSkeleton, QueueTable } from './QueueTable';

export interface QueueResultsProps {
  query: QueueQueryResult;
  onAction: (action: ComplaintAction) => void;
}

export function QueueResults({ query, onAction }: QueueResultsProps): ReactElement {
  const queryClient = useQueryClient();

  if (query.isPending) return <QueueSkeleton />;
  if (!query.data) {
    return (
      <ErrorState title="Can't load complaints" error={query.error} onRetry={() => refreshComplaints(queryClient)} />
    );
  }
  if (query.data.length === 0) return <EmptyQueue />;
  return (
    <>
      <QueueTable>
        {query.data.map((complaint) => (
          <QueueRow key={complaint.id} complaint={complaint} onAction={onAction} />
        ))}
      </QueueTable>
      <NextPageButton query={query} />
    </>
  );
}
