import { hasErrorCode, type StaffComplaintSummary } from '@civic/contract';
import type { ReactElement } from 'react';
import { FormDialog, type FormDialogProps } from '../../../ui/FormDialog';
import { useCategoryName } from '../../city/queries';
import { getEventTitle, getIdLabel } from '../labels';
import { useComplaintQuery } from '../queries';
import { isConflictError } from './mutations';

export interface ActionDialogProps {
  complaint: StaffComplaintSummary;
  onClose: () => void;
}

type ActionFormProps = ActionDialogProps & Omit<FormDialogProps, 'subtitle' | 'canSubmit' | 'errorMessage'>;

/** The dialog of any action: it names the complaint, and explains a conflicting change. */
export function ActionForm({ complaint, ...dialogProps }: ActionFormProps): ReactElement {
  const categoryName = useCategoryName(complaint.category);
  const { error } = dialogProps.mutation;

  return (
    <FormDialog
      {...dialogProps}
      subtitle={`${categoryName} · ${getIdLabel(complaint)}`}
      canSubmit={!isConflictError(error)}
      errorMessage={isConflictError(error) ? <ConflictMessage complaint={complaint} error={error} /> : undefined}
    />
  );
}

function ConflictMessage({ complaint, error }: { complaint: StaffComplaintSummary; error: unknown }): string {
  const { events = [], reopenCount = complaint.reopenCount } = useComplaintQuery(complaint.id).data ?? {};
  const latestEvent = events.at(-1);

  if (hasErrorCode(error, 'notFound')) return 'This complaint is no longer assigned to you.';
  if (reopenCount > complaint.reopenCount) return 'The citizen has reopened this complaint. Read their reason first.';
  if (!latestEvent?.byName) return 'This complaint changed while you were working on it.';
  return `${latestEvent.byName} changed this complaint to “${getEventTitle(latestEvent)}” while you were working on it.`;
}
