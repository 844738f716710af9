import { Button, Group, Text } from '@mantine/core';
import type { ReactElement, ReactNode } from 'react';
import { Dialog } from '../../../ui/Dialog';
import { getErrorMessage } from '../../../ui/errorMessages';
import { Notice } from '../../../ui/Notice';
import classes from './UploadDialog.module.css';

interface UploadDialogProps {
  title: string;
  subtitle: string;
  /** Says what submitting does, or what is missing. */
  status: string;
  submitLabel: string;
  mutation: { isPending: boolean; error: Error | null };
  /** Undefined disables the submit button. */
  onSubmit: (() => void) | undefined;
  onClose: () => void;
  children: ReactNode;
}

/** A dialog in which a file is chosen, previewed and then saved. */
export function UploadDialog(props: UploadDialogProps): ReactElement {
  const { title, subtitle, status, submitLabel, mutation, onSubmit, onClose, children } = props;

  function requestClose(): void {
    if (!mutation.isPending) onClose();
  }

  return (
    <Dialog title={title} subtitle={subtitle} size={820} closeOnClickOutside={false} onClose={requestClose}>
      <fieldset className={classes.fields} disabled={mutation.isPending}>
        {children}
      </fieldset>
      <div className={classes.footer}>
        {mutation.error && (
          <Notice tone="danger" title="Not confirmed">
            {getErrorMessage(mutation.error)} Sending the same file twice does no harm.
          </Notice>
        )}
        <Group gap="sm" wrap="nowrap">
          <Text role="status" c="dimmed" flex={1}>
            {mutation.isPending ? 'Saving…' : !mutation.error && status}
          </Text>
          <Button variant="light" disabled={mutation.isPending} onClick={onClose}>
            Cancel
          </Button>
          <Button loading={mutation.isPending} disabled={!onSubmit} onClick={onSubmit}>
            {submitLabel}
          </Button>
        </Group>
      </div>
    </Dialog>
  );
}
