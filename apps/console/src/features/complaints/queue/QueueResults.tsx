import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { DataTable, TableSkeleton } from '../../../ui/DataTable';
import { ErrorState } from '../../../ui/ErrorState';
import { NextPageButton } from '../../../ui/NextPageButton';
import type { ComplaintAction } from '../actions/availableActions';
import { SelectAllCheckbox } from '../bulk/SelectionControls';
import type { Selection } from '../bulk/useSelection';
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
  /** If present, rows have checkboxes. */
  selection?: Selection;
  onAction: (action: ComplaintAction) => void;
}

export function QueueResults({ query, selection, onAction }: QueueResultsProps): ReactElement {
  const queryClient = useQueryClient();
  const columns = selection
    ? [{ header: <SelectAllCheckbox selection={selection} />, className: classes.selection }, ...COLUMNS]
    : COLUMNS;

  if (query.isPending) return <TableSkeleton label="Complaints" columns={columns} />;
  if (!query.data) {
    return (
      <ErrorState title="Can't load complaints" error={query.error} onRetry={() => refreshComplaints(queryClient)} />
    );
  }
  if (query.data.length === 0) return <EmptyQueue />;
  return (
    <>
      <DataTable label="Complaints" columns={columns}>
        {query.data.map((complaint) => (
          <QueueRow key={complaint.id} complaint={complaint} selection={selection} onAction={onAction} />
        ))}
      </DataTable>
      <NextPageButton query={query} />
    </>
  );
}
