import { type ContactInput, contactInputSchema, type ContactRecord, listContacts } from '@civic/contract';
import { SimpleGrid } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useServices } from '../../../services';
import { SuggestionField } from '../../../ui/SuggestionField';
import { TextField } from '../../../ui/TextField';
import { EditDialog } from '../form/EditDialog';
import { useRecordForm } from '../form/useRecordForm';
import type { RecordDialogProps } from '../recordType';

const EMPTY_CONTACT = { designation: '', department: '', phone: '', email: '' };

export function ContactDialog(props: RecordDialogProps<ContactRecord, ContactInput>): ReactElement {
  const { connection } = useServices();
  const { form, dialogProps } = useRecordForm(props, contactInputSchema, (contact) => contact ?? EMPTY_CONTACT);
  const { control } = form;
  const directory = useQuery({ queryKey: ['contactDirectory'], queryFn: () => listContacts(connection) }).data;

  return (
    <EditDialog {...dialogProps}>
      <TextField control={control} name="designation" label="Designation" data-autofocus />
      <SuggestionField
        control={control}
        name="department"
        label="Department"
        suggestions={directory?.items.map(({ department }) => department) ?? []}
      />
      <SimpleGrid cols={2} spacing="lg">
        <TextField control={control} name="phone" label="Phone" type="tel" />
        <TextField control={control} name="email" label="Email" type="email" />
      </SimpleGrid>
    </EditDialog>
  );
}
