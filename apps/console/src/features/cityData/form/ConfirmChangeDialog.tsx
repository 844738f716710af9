import { Text } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { FormDialog, type FormDialogProps } from '../../../ui/FormDialog';
import { showConfirmation } from '../../../ui/showConfirmation';
import { useRefreshCityData } from '../queries';
import { SaveFailureNotice } from './SaveFailureNotice';

interface ConfirmChangeDialogProps extends Pick<FormDialogProps, 'title' | 'subtitle' | 'submitLabel' | 'onClose'> {
  confirmation: string;
  sendChange: () => Promise<unknown>;
  /** The effect of the change. */
  children: string;
}

export function ConfirmChangeDialog(props: ConfirmChangeDialogProps): ReactElement {
  const { confirmation, sendChange, children, ...dialogProps } = props;
  const refreshCityData = useRefreshCityData();
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => sendChange(),
    async onSuccess() {
      await refreshCityData();
      showConfirmation(confirmation);
      dialogProps.onClose();
    },
    // After an edit conflict the dialog must show what a second attempt would change.
    onError: () => void refreshCityData(),
  });

  return (
    <FormDialog {...dialogProps} canSubmit isSubmitting={isPending} onSubmit={mutate}>
      <Text>{children}</Text>
      {error && <SaveFailureNotice error={error} />}
    </FormDialog>
  );
}
