import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { QueryTable } from '../../../ui/QueryTable';
import { createSelectionColumn } from '../../../ui/SelectionControls';
import type { RowSelection } from '../../../ui/useRowSelection';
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
  /** If present, rows have checkboxes. */
  selection?: RowSelection;
  onAction: (action: ComplaintAction) => void;
}

export function QueueResults({ query, selection, onAction }: QueueResultsProps): ReactElement {
  const queryClient = useQueryClient();

  return (
    <QueryTable
      label="Complaints"
      columns={selection ? [createSelectionColumn(selection), ...COLUMNS] : COLUMNS}
      query={query}
      errorTitle="Can't load complaints"
      emptyState={<EmptyQueue />}
      onRetry={() => refreshComplaints(queryClient)}
    >
      {query.data?.map((complaint) => (
        <QueueRow key={complaint.id} complaint={complaint} selection={selection} onAction={onAction} />
      ))}
    </QueryTable>
  );
}
