import { hasPermission, isOpenStatus, MAX_BULK_ASSIGNMENT_COUNT, type StaffComplaintSummary } from '@civic/contract';
import { type ReactElement, useState } from 'react';
import { formatQuantity } from '../../../ui/formatQuantity';
import { ResultsCard } from '../../../ui/Page';
import { SelectionBar } from '../../../ui/SelectionControls';
import { StaleDataNotice } from '../../../ui/StaleDataNotice';
import { useRowSelection } from '../../../ui/useRowSelection';
import { useOfficial } from '../../session/officialContext';
import { AssignmentResults, type RowResult } from '../bulk/AssignmentResults';
import { BulkAssignDialog } from '../bulk/BulkAssignDialog';
import { QueueResults, type QueueResultsProps } from './QueueResults';

/** The table of complaints with its bulk assignment. */
export function QueueList({ query, onAction }: Omit<QueueResultsProps, 'selection'>): ReactElement {
  const canAssign = hasPermission(useOfficial(), 'assignComplaints');
  const openComplaints = query.data?.filter(({ status }) => isOpenStatus(status)) ?? [];
  const selection = useRowSelection(openComplaints, MAX_BULK_ASSIGNMENT_COUNT);
  // A copy of the selected rows, so that a refresh cannot change what the supervisor is about to confirm.
  const [complaintsToAssign, setComplaintsToAssign] = useState<StaffComplaintSummary[] | null>(null);
  const [results, setResults] = useState<RowResult[] | null>(null);

  function startAssignment(): void {
    setResults(null);
    setComplaintsToAssign(selection.rows);
  }

  function finishAssignment(rowResults: RowResult[]): void {
    selection.deselectAll();
    setComplaintsToAssign(null);
    setResults(rowResults);
  }

  return (
    <>
      {query.isRefetchError && <StaleDataNotice query={query} />}
      {results && <AssignmentResults rows={results} onDismiss={() => setResults(null)} />}
      <ResultsCard>
        <QueueResults query={query} selection={canAssign ? selection : undefined} onAction={onAction} />
      </ResultsCard>
      <SelectionBar
        selection={selection}
        actionLabel={`Assign ${formatQuantity(selection.rows.length, 'complaint')}`}
        onAction={startAssignment}
      />
      {complaintsToAssign && (
        <BulkAssignDialog
          complaints={complaintsToAssign}
          onAssigned={finishAssignment}
          onClose={() => setComplaintsToAssign(null)}
        />
      )}
    </>
  );
}
