import { type Official, reactivateOfficial } from '@civic/contract';
import { Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { FormDialog } from '../../../ui/FormDialog';
import { showConfirmation } from '../../../ui/showConfirmation';
import { formatPermissions } from '../labels';
import { useOfficialMutation } from '../queries';
import { StaffErrorNotice } from './StaffErrorNotice';

export function ReactivateDialog({ official, onClose }: { official: Official; onClose: () => void }): ReactElement {
  const { mutate, isPending, error } = useOfficialMutation({
    sendChange: (connection) => reactivateOfficial(connection, official.uid),
    onSuccess() {
      showConfirmation(`Reactivated ${official.name}`);
      onClose();
    },
  });

  return (
    <FormDialog
      title={`Reactivate ${official.name}?`}
      subtitle={official.email}
      submitLabel="Reactivate"
      canSubmit
      isSubmitting={isPending}
      onSubmit={mutate}
      onClose={onClose}
    >
      <Text>
        They can sign in with their old password, or get a new invitation if they never set one. They will have{' '}
        {formatPermissions(official.permissions)}. Tasks and bins that were handed over do not return.
      </Text>
      {error && <StaffErrorNotice error={error} />}
    </FormDialog>
  );
}
