import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { DiscardGuard } from '../../ui/DiscardGuard';
import type { ComplaintForm } from './useComplaintForm';

/** Asks before going back discards the edit of a draft. Every view of a complaint form's route renders it. */
export function DraftEditGuard({ complaintForm }: { complaintForm: ComplaintForm }): ReactElement | null {
  const { form, isEditingDraft, isRestored, discardStoredValues } = complaintForm;
  if (!isEditingDraft) return null;
  return (
    <FormProvider {...form}>
      <DiscardGuard hasRestoredChanges={isRestored} onDiscard={discardStoredValues} />
    </FormProvider>
  );
}
