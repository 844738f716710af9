import { assignComplaints, type Assignment, type StaffComplaintSummary } from '@civic/contract';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useServices } from '../../../services';
import { getErrorMessage } from '../../../ui/errorMessages';
import { ErrorState } from '../../../ui/ErrorState';
import { formatQuantity } from '../../../ui/formatQuantity';
import { FormDialog } from '../../../ui/FormDialog';
import { ListSkeleton } from '../../../ui/ListSkeleton';
import { refreshComplaints, useWorkloadsQuery } from '../queries';
import type { RowResult } from './AssignmentResults';
import { PlanEditor } from './PlanEditor';
import { useAssignmentPlan } from './useAssignmentPlan';

interface BulkAssignDialogProps {
  complaints: StaffComplaintSummary[];
  onAssigned: (results: RowResult[]) => void;
  onClose: () => void;
}

export function BulkAssignDialog({ complaints, onAssigned, onClose }: BulkAssignDialogProps): ReactElement {
  const { connection } = useServices();
  const queryClient = useQueryClient();
  const officersQuery = useWorkloadsQuery();
  const plan = useAssignmentPlan(complaints, officersQuery.data ?? []);
  const assignments = plan.rows.flatMap(({ complaint, officer }): Assignment[] =>
    officer ? [{ id: complaint.id, officerUid: officer.uid, expectedOfficerUid: complaint.assignedTo }] : [],
  );
  const mutation = useMutation({
    mutationFn: () => assignComplaints(connection, assignments),
    onSuccess: ({ items }) =>
      onAssigned(complaints.map((complaint) => ({ complaint, result: items.find(({ id }) => id === complaint.id) }))),
    onSettled: () => void refreshComplaints(queryClient),
  });

  const unchangedCount = officersQuery.data ? complaints.length - assignments.length : 0;
  return (
    <FormDialog
      title="Assign complaints"
      subtitle={`${complaints.length} selected${unchangedCount > 0 ? ` · ${unchangedCount} will not change` : ''}`}
      size={920}
      submitLabel={assignments.length > 0 ? `Assign ${formatQuantity(assignments.length, 'complaint')}` : 'Assign'}
      canSubmit={assignments.length > 0}
      mutation={mutation}
      errorMessage={`${getErrorMessage(mutation.error)} Nothing is assigned twice.`}
      hasUnsavedInput={plan.hasRowChoices}
      onSubmit={mutation.mutate}
      onClose={onClose}
    >
      {officersQuery.isPending && <ListSkeleton label="Loading officers" rowCount={5} />}
      {officersQuery.isLoadingError && (
        <ErrorState title="Can't load officers" error={officersQuery.error} onRetry={officersQuery.refetch} />
      )}
      {officersQuery.data && <PlanEditor plan={plan} officers={officersQuery.data} />}
    </FormDialog>
  );
}
