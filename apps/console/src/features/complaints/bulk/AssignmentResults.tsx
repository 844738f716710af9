import type { AssignmentResult, StaffComplaintSummary } from '@civic/contract';
import { Button, CloseButton, Group, Text } from '@mantine/core';
import { CheckCircleIcon, WarningCircleIcon } from '@phosphor-icons/react';
import { type ReactElement, useState } from 'react';
import { getColor } from '../../../ui/cssVariables';
import { DataTable } from '../../../ui/DataTable';
import { Dialog } from '../../../ui/Dialog';
import { formatQuantity } from '../../../ui/formatQuantity';
import { Notice, NoticeButton } from '../../../ui/Notice';
import classes from './BulkTable.module.css';
import { ComplaintCell } from './ComplaintCell';

const COLUMNS = [{ header: 'Complaint' }, { header: 'Result', className: classes.result }];

export interface RowResult {
  complaint: StaffComplaintSummary;
  /** Undefined if no officer was chosen. */
  result: AssignmentResult | undefined;
}

/** Summarises a bulk assignment. The result of each row opens by itself if the server refused any. */
export function AssignmentResults({ rows, onDismiss }: { rows: RowResult[]; onDismiss: () => void }): ReactElement {
  const refusedRows = rows.filter(({ result }) => result && result.outcome !== 'assigned');
  const skippedRows = rows.filter(({ result }) => !result);
  const assignedRows = rows.filter(({ result }) => result?.outcome === 'assigned');
  const hasRefusal = refusedRows.length > 0;
  const [isDialogOpen, setIsDialogOpen] = useState(hasRefusal);

  const countPrefix = assignedRows.length < rows.length ? `${assignedRows.length} of ` : '';
  const title = `${countPrefix}${formatQuantity(rows.length, 'complaint')} assigned`;
  const actions = (
    <Group gap="sm" my={-4}>
      {/* It takes the focus from the selection's bar, which has just disappeared. */}
      <NoticeButton autoFocus onClick={() => setIsDialogOpen(true)}>
        Show results
      </NoticeButton>
      <CloseButton aria-label="Dismiss results" onClick={onDismiss} />
    </Group>
  );
  return (
    <>
      <Notice
        tone={hasRefusal ? 'warning' : 'success'}
        icon={hasRefusal ? WarningCircleIcon : CheckCircleIcon}
        title={title}
        action={actions}
      />
      {isDialogOpen && (
        <Dialog title={title} size={760} onClose={() => setIsDialogOpen(false)}>
          <div role="group" aria-label="Results" tabIndex={0} className={classes.viewport}>
            <DataTable label="Results" columns={COLUMNS}>
              {[...refusedRows, ...skippedRows, ...assignedRows].map(({ complaint, result }) => (
                <tr key={complaint.id}>
                  <ComplaintCell complaint={complaint} />
                  <td>
                    {result ? <Outcome result={result} /> : <Text c="dimmed">Not changed: no officer was chosen</Text>}
                  </td>
                </tr>
              ))}
            </DataTable>
          </div>
          <Group mt="xl" justify="flex-end">
            <Button data-autofocus onClick={() => setIsDialogOpen(false)}>
              Done
            </Button>
          </Group>
        </Dialog>
      )}
    </>
  );
}

function Outcome({ result }: { result: AssignmentResult }): ReactElement {
  const isAssigned = result.outcome === 'assigned';
  return (
    <Group gap="sm" wrap="nowrap" fw={600} c={getColor(isAssigned ? 'success' : 'danger')}>
      {isAssigned ? <CheckCircleIcon weight="bold" /> : <WarningCircleIcon weight="bold" />}
      {describeOutcome(result)}
    </Group>
  );
}

function describeOutcome({ outcome, assigneeName }: AssignmentResult): string {
  switch (outcome) {
    case 'assigned':
      return `Assigned to ${assigneeName}`;
    case 'officerChanged':
      return assigneeName
        ? `Someone assigned it to ${assigneeName} first`
        : 'It lost its officer meanwhile. Assign it again';
    case 'notOpen':
      return 'It was resolved meanwhile';
    case 'unknownOfficer':
      return 'That officer no longer takes complaints';
    case 'notFound':
      return 'The complaint was not found';
  }
}
