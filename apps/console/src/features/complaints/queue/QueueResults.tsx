import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { DataTable, TableSkeleton } from '../../../ui/DataTable';
import { ErrorState } from '../../../ui/ErrorState';
import { NextPageButton } from '../../../ui/NextPageButton';
import type { ComplaintAction } from '../actions/availableActions';
import { type QueueQueryResult, refreshComplaints } from '../queries';
import { EmptyQueue } from './EmptyQueue';
import { QueueRow } from './QueueRow';
import classes from './QueueTable.module.css';

const COLUMNS = [
  { header: 'Complaint' },
  { header: 'Location', className: classes.location },
  { header: 'Status', className: classes.status },
  { header: 'Officer', className: classes.officer },
  { header: 'Due', className: classes.due },
];

export interface QueueResultsProps {
  query: QueueQueryResult;
  onAction: (action: ComplaintAction) => void;
}

export function QueueResults({ query, onAction }: QueueResultsProps): ReactElement {
  const queryClient = useQueryClient();

  if (query.isPending) return <TableSkeleton label="Complaints" columns={COLUMNS} />;
  if (!query.data) {
    return (
      <ErrorState title="Can't load complaints" error={query.error} onRetry={() => refreshComplaints(queryClient)} />
    );
  }
  if (query.data.length === 0) return <EmptyQueue />;
  return (
    <>
      <DataTable label="Complaints" columns={COLUMNS}>
        {query.data.map((complaint) => (
          <QueueRow key={complaint.id} complaint={complaint} onAction={onAction} />
        ))}
      </DataTable>
      <NextPageButton query={query} />
    </>
  );
}
