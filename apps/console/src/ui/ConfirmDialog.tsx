import type { Connection } from '@civic/contract';
import { Text } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useServices } from '../services';
import { FormDialog, type FormDialogProps } from './FormDialog';
import { showConfirmation } from './showConfirmation';

interface ConfirmDialogProps extends Pick<FormDialogProps, 'title' | 'subtitle' | 'submitLabel' | 'onClose'> {
  confirmation: string;
  sendChange: (connection: Connection) => Promise<unknown>;
  refreshData: () => Promise<unknown>;
  /** The effect of the change. */
  children: ReactNode;
}

export function ConfirmDialog(props: ConfirmDialogProps): ReactElement {
  const { confirmation, sendChange, refreshData, children, ...dialogProps } = props;
  const { connection } = useServices();
  const mutation = useMutation({
    mutationFn: () => sendChange(connection),
    async onSuccess() {
      await refreshData();
      showConfirmation(confirmation);
      dialogProps.onClose();
    },
    // After an edit conflict the dialog must show what a second attempt would change.
    onError: () => void refreshData(),
  });

  return (
    <FormDialog {...dialogProps} mutation={mutation} onSubmit={mutation.mutate}>
      <Text>{children}</Text>
    </FormDialog>
  );
}
