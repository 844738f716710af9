import { List } from '@mantine/core';
import { UsersIcon } from '@phosphor-icons/react';
import type { PropsWithChildren, ReactElement } from 'react';
import { FormDialog, type FormDialogProps } from '../../../ui/FormDialog';
import { Notice } from '../../../ui/Notice';
import { SaveFailureNotice } from './SaveFailureNotice';
import type { EditState } from './useEditForm';

export type EditDialogProps = EditState & Pick<FormDialogProps, 'title' | 'subtitle' | 'onClose'>;

export function EditDialog(props: PropsWithChildren<EditDialogProps>): ReactElement {
  const { conflictingChanges, failure, children, ...dialogProps } = props;

  return (
    <FormDialog {...dialogProps} submitLabel="Save" canSubmit>
      {children}
      {failure && <SaveFailureNotice error={failure} />}
      {conflictingChanges && (
        <Notice tone="warning" icon={UsersIcon} title="Not saved: someone else changed this while you were editing">
          <List size="md" fw={600}>
            {conflictingChanges.map((change) => (
              <List.Item key={change}>{change}</List.Item>
            ))}
          </List>
          The form now has their values, except where you entered your own. Check it and save again.
        </Notice>
      )}
    </FormDialog>
  );
}
