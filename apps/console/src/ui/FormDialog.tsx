import { Button, Group, Stack, Text } from '@mantine/core';
import { type ReactElement, type ReactNode, type SyntheticEvent, useState } from 'react';
import { Dialog } from './Dialog';

export interface FormDialogProps {
  title: string;
  subtitle: string;
  /** The dialog's width in pixels. */
  size?: number;
  submitLabel: string;
  canSubmit: boolean;
  isSubmitting: boolean;
  /** If true, closing asks for confirmation. */
  hasUnsavedInput?: boolean;
  onSubmit: () => unknown;
  onClose: () => void;
  children: ReactNode;
}

export function FormDialog(props: FormDialogProps): ReactElement {
  const { title, subtitle, submitLabel, canSubmit, isSubmitting, hasUnsavedInput, onSubmit, onClose, children } = props;
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function requestClose(): void {
    if (isSubmitting) return;
    if (hasUnsavedInput) setIsConfirmingDiscard(true);
    else onClose();
  }

  function submitForm(event: SyntheticEvent): void {
    event.preventDefault();
    if (!isSubmitting) onSubmit();
  }

  return (
    <Dialog
      title={title}
      subtitle={subtitle}
      size={props.size ?? 580}
      closeOnClickOutside={false}
      onClose={requestClose}
    >
      <form noValidate onSubmit={submitForm}>
        <Stack gap="lg">{children}</Stack>
        {isConfirmingDiscard ? (
          <Group gap="sm" mt="xl">
            <Text role="alert" fw={600} flex={1}>
              Discard what you entered?
            </Text>
            <Button key="discard" variant="light" onClick={onClose}>
              Discard
            </Button>
            <Button key="keep" autoFocus onClick={() => setIsConfirmingDiscard(false)}>
              Keep editing
            </Button>
          </Group>
        ) : (
          <Group gap="sm" mt="xl" justify="flex-end">
            <Button variant="light" disabled={isSubmitting} onClick={requestClose}>
              Cancel
            </Button>
            <Button type="submit" loading={isSubmitting} disabled={!canSubmit}>
              {submitLabel}
            </Button>
          </Group>
        )}
      </form>
    </Dialog>
  );
}
