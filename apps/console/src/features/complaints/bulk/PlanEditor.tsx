import { type OfficerWorkload, rankOfficers } from '@civic/contract';
import { Text } from '@mantine/core';
import { MapPinIcon, StarIcon, WarningIcon } from '@phosphor-icons/react';
import type { ReactElement } from 'react';
import { DataTable } from '../../../ui/DataTable';
import { ToneBadge } from '../../../ui/ToneBadge';
import { getIdLabel } from '../labels';
import classes from './BulkTable.module.css';
import { ComplaintCell } from './ComplaintCell';
import { OfficerSelect } from './OfficerSelect';
import type { AssignmentPlan, PlannedRow } from './useAssignmentPlan';

const COLUMNS = [
  { header: 'Complaint' },
  { header: 'Officer', className: classes.officer },
  { header: 'Note', className: classes.note },
];
/** More would push the dialog's buttons out of view. */
const MAX_WORKLOAD_COUNT = 8;

interface PlanEditorProps {
  plan: AssignmentPlan;
  officers: OfficerWorkload[];
}

export function PlanEditor({ plan, officers }: PlanEditorProps): ReactElement {
  return (
    <>
      <OfficerSelect
        autoFocus
        data-autofocus
        label="Assign all to"
        emptyLabel="Each complaint's suggested officer"
        maw={400}
        officers={officers}
        value={plan.commonUid}
        onChange={plan.setCommonOfficer}
      />
      <div className={classes.viewport}>
        <DataTable label="Assignments" columns={COLUMNS}>
          {plan.rows.map((row) => (
            <tr key={row.complaint.id}>
              <ComplaintCell complaint={row.complaint} />
              <td>
                <OfficerSelect
                  size="sm"
                  aria-label={`Officer for ${getIdLabel(row.complaint)}`}
                  emptyLabel={row.complaint.assigneeName ? `Keep ${row.complaint.assigneeName}` : 'Leave unassigned'}
                  officers={listCandidates(officers, row)}
                  value={row.officer?.uid}
                  onChange={(officerUid) => plan.setRowOfficer(row.complaint.id, officerUid)}
                />
              </td>
              <td>
                <RowNote row={row} />
              </td>
            </tr>
          ))}
        </DataTable>
      </div>
      <Workloads plan={plan} officers={officers} />
    </>
  );
}

function listCandidates(officers: OfficerWorkload[], { complaint, department }: PlannedRow): OfficerWorkload[] {
  return rankOfficers(officers, { wardNo: complaint.wardNo, department }).filter(
    ({ uid }) => uid !== complaint.assignedTo,
  );
}

function RowNote({ row: { complaint, department, officer, suggestedUid } }: { row: PlannedRow }): ReactElement | null {
  if (complaint.assigneeName) {
    return <Text c="dimmed">{officer ? `Takes over from ${complaint.assigneeName}` : 'Already assigned'}</Text>;
  }
  if (!officer) {
    if (suggestedUid) return null;
    return <ToneBadge tone="warning" icon={WarningIcon} label={`No officer in ${department ?? 'its department'}`} />;
  }
  if (officer.uid !== suggestedUid) return <Text c="dimmed">Your choice</Text>;
  if (officer.wardNos.some((wardNo) => wardNo === complaint.wardNo)) {
    return <ToneBadge tone="success" icon={StarIcon} label="Suggested" />;
  }
  return <ToneBadge tone="info" icon={MapPinIcon} label="Suggested from another ward" />;
}

/** Lists the MAX_WORKLOAD_COUNT officers in `plan` with the highest open complaint count after assignment. */
function Workloads({ plan, officers }: PlanEditorProps): ReactElement {
  const workloads = officers
    .map((officer) => {
      const addedCount = plan.rows.filter((row) => row.officer === officer).length;
      return { ...officer, addedCount, totalCount: officer.openComplaintCount + addedCount };
    })
    .filter(({ addedCount }) => addedCount > 0)
    .sort((a, b) => b.totalCount - a.totalCount);

  if (workloads.length === 0) return <Text c="dimmed">Choose an officer for at least one complaint.</Text>;
  return (
    <ul aria-label="Workloads" className={classes.workloads}>
      {workloads.slice(0, MAX_WORKLOAD_COUNT).map(({ uid, name, openComplaintCount, addedCount }) => (
        <li key={uid}>
          <b>{name}</b> {openComplaintCount} open + {addedCount} new
        </li>
      ))}
      {workloads.length > MAX_WORKLOAD_COUNT && <li>{workloads.length - MAX_WORKLOAD_COUNT} more</li>}
    </ul>
  );
}
