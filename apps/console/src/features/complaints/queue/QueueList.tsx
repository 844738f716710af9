import type { StaffComplaintSummary } from '@civic/contract';
import { type ReactElement, useState } from 'react';
import { ResultsCard } from '../../../ui/Page';
import { StaleDataNotice } from '../../../ui/StaleDataNotice';
import { AssignmentResults, type RowResult } from '../bulk/AssignmentResults';
import { BulkAssignDialog } from '../bulk/BulkAssignDialog';
import { SelectionBar } from '../bulk/SelectionControls';
import { useSelection } from '../bulk/useSelection';
import { QueueResults, type QueueResultsProps } from './QueueResults';

/** The table of complaints with its bulk assignment. */
export function QueueList({ query, onAction }: Omit<QueueResultsProps, 'selection'>): ReactElement {
  const selection = useSelection(query.data ?? []);
  // A copy of the selected rows, so that a refresh cannot change what the supervisor is about to confirm.
  const [complaintsToAssign, setComplaintsToAssign] = useState<StaffComplaintSummary[] | null>(null);
  const [results, setResults] = useState<RowResult[] | null>(null);

  function startAssignment(complaints: StaffComplaintSummary[]): void {
    setResults(null);
    setComplaintsToAssign(complaints);
  }

  function finishAssignment(rowResults: RowResult[]): void {
    selection?.deselectAll();
    setComplaintsToAssign(null);
    setResults(rowResults);
  }

  return (
    <>
      {query.isRefetchError && <StaleDataNotice query={query} />}
      {results && <AssignmentResults rows={results} onDismiss={() => setResults(null)} />}
      <ResultsCard>
        <QueueResults query={query} selection={selection} onAction={onAction} />
      </ResultsCard>
      {selection && <SelectionBar selection={selection} onAssign={() => startAssignment(selection.complaints)} />}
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
