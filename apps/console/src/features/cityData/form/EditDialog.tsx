import { List } from '@mantine/core';
import { UsersIcon } from '@phosphor-icons/react';
import type { ReactElement, ReactNode } from 'react';
import { FormDialog, type FormDialogProps } from '../../../ui/FormDialog';
import { Notice } from '../../../ui/Notice';
import type { EditState } from './useEditForm';

export type EditDialogProps = EditState & Pick<FormDialogProps, 'title' | 'subtitle' | 'onClose'>;

export function EditDialog({
  conflictingChanges,
  ...dialogProps
}: EditDialogProps & { children: ReactNode }): ReactElement {
  const conflictNotice = conflictingChanges && (
    <Notice tone="warning" icon={UsersIcon} title="Not saved: someone else changed this while you were editing">
      <List size="md" fw={600}>
        {conflictingChanges.map((change) => (
          <List.Item key={change}>{change}</List.Item>
        ))}
      </List>
      The form now has their values, except where you entered your own. Check it and save again.
    </Notice>
  );
  return <FormDialog {...dialogProps} submitLabel="Save" notice={conflictNotice} />;
}
