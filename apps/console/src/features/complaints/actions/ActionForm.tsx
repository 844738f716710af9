import type { StaffComplaintSummary } from '@civic/contract';
import type { ReactElement } from 'react';
import { FormDialog, type FormDialogProps } from '../../../ui/FormDialog';
import { useCategoryName } from '../../city/queries';
import { getIdLabel } from '../labels';
import { isConflictError } from './mutations';
import { SaveErrorNotice } from './SaveErrorNotice';

export interface ActionDialogProps {
  complaint: StaffComplaintSummary;
  onClose: () => void;
}

interface ActionFormProps extends Omit<FormDialogProps, 'subtitle' | 'canSubmit' | 'isSubmitting'> {
  complaint: StaffComplaintSummary;
  mutation: { isPending: boolean; error: Error | null };
}

/** The dialog of any action: it names the complaint, and shows the progress and the failure of `mutation`. */
export function ActionForm({ complaint, mutation, children, ...dialogProps }: ActionFormProps): ReactElement {
  const categoryName = useCategoryName(complaint.category);
  return (
    <FormDialog
      {...dialogProps}
      subtitle={`${categoryName} · ${getIdLabel(complaint)}`}
      canSubmit={!isConflictError(mutation.error)}
      isSubmitting={mutation.isPending}
    >
      {children}
      {mutation.error && <SaveErrorNotice id={complaint.id} error={mutation.error} />}
    </FormDialog>
  );
}
