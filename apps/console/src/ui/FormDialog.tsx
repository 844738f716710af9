import { Button, Group, Text } from '@mantine/core';
import { useWindowEvent } from '@mantine/hooks';
import { useState, type ReactElement, type ReactNode, type SyntheticEvent } from 'react';
import { useBlocker } from 'react-router';
import { Dialog } from './Dialog';
import classes from './FormDialog.module.css';
import { SaveErrorNotice } from './SaveErrorNotice';
import { useRestoreFocus } from './useRestoreFocus';

export interface FormDialogProps {
  title: string;
  subtitle: string;
  /** The dialog's width in pixels. */
  size?: number;
  submitLabel: string;
  canSubmit?: boolean;
  /** Says what submitting does, or what is missing. */
  status?: string;
  mutation: { isPending: boolean; error: Error | null };
  /** Replaces the usual message of `mutation.error`. */
  errorMessage?: ReactNode;
  /** Stays in view above the buttons. */
  notice?: ReactNode;
  /** If true, closing the dialog or leaving the page asks for confirmation. */
  hasUnsavedInput?: boolean;
  onSubmit: () => unknown;
  onClose: () => void;
  children: ReactNode;
}

export function FormDialog(props: FormDialogProps): ReactElement {
  const { title, subtitle, size = 580, submitLabel, canSubmit = true, status, errorMessage, notice, children } = props;
  const { mutation, hasUnsavedInput = false, onSubmit, onClose } = props;
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);
  // A successful submission navigates while its mutation is still pending.
  const blocker = useBlocker(hasUnsavedInput && !mutation.isPending);
  useWindowEvent('beforeunload', (event) => hasUnsavedInput && event.preventDefault());

  function requestClose(): void {
    if (mutation.isPending) return;
    if (hasUnsavedInput) setIsConfirmingClose(true);
    else onClose();
  }

  function discardInput(): void {
    blocker.proceed?.();
    onClose();
  }

  function cancelClose(): void {
    blocker.reset?.();
    setIsConfirmingClose(false);
  }

  function submitForm(event: SyntheticEvent): void {
    event.preventDefault();
    if (canSubmit && !mutation.isPending) onSubmit();
  }

  return (
    <Dialog title={title} subtitle={subtitle} size={size} closeOnClickOutside={false} onClose={requestClose}>
      <form noValidate onSubmit={submitForm}>
        <div className={classes.fields}>{children}</div>
        <div className={classes.footer}>
          {notice}
          {mutation.error && <SaveErrorNotice error={mutation.error} message={errorMessage} />}
          {isConfirmingClose || blocker.state === 'blocked' ? (
            <DiscardQuestion onDiscard={discardInput} onKeep={cancelClose} />
          ) : (
            <Group gap="sm" justify="flex-end" wrap="nowrap">
              {status && (
                <Text role="status" c="dimmed" flex={1}>
                  {mutation.isPending ? 'Saving…' : !mutation.error && status}
                </Text>
              )}
              <Button variant="light" disabled={mutation.isPending} onClick={requestClose}>
                Cancel
              </Button>
              <Button type="submit" loading={mutation.isPending} disabled={!canSubmit}>
                {submitLabel}
              </Button>
            </Group>
          )}
        </div>
      </form>
    </Dialog>
  );
}

function DiscardQuestion({ onDiscard, onKeep }: { onDiscard: () => void; onKeep: () => void }): ReactElement {
  useRestoreFocus();

  return (
    <Group gap="sm">
      <Text role="alert" fw={600} flex={1}>
        Discard what you entered?
      </Text>
      <Button variant="light" onClick={onDiscard}>
        Discard
      </Button>
      <Button autoFocus onClick={onKeep}>
        Keep editing
      </Button>
    </Group>
  );
}
