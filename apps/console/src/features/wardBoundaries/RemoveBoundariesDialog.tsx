import { removeWardBoundaries } from '@civic/contract';
import { Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { getErrorMessage } from '../../ui/errorMessages';
import { FormDialog } from '../../ui/FormDialog';
import { Notice } from '../../ui/Notice';
import { showConfirmation } from '../../ui/showConfirmation';
import { useBoundariesMutation } from './useBoundariesMutation';

export function RemoveBoundariesDialog({ onClose }: { onClose: () => void }): ReactElement {
  const mutation = useBoundariesMutation(removeWardBoundaries);

  function showResult(): void {
    showConfirmation('Ward boundaries removed');
    onClose();
  }

  return (
    <FormDialog
      title="Remove ward boundaries?"
      subtitle="To bring them back, you will need the file."
      submitLabel="Remove boundaries"
      canSubmit
      isSubmitting={mutation.isPending}
      onSubmit={() => mutation.mutate(undefined, { onSuccess: showResult })}
      onClose={onClose}
    >
      <Text>New complaints will get the ward of the nearest area. Existing complaints keep their ward.</Text>
      {mutation.error && (
        <Notice tone="danger" title="Not confirmed">
          {getErrorMessage(mutation.error)}
        </Notice>
      )}
    </FormDialog>
  );
}
