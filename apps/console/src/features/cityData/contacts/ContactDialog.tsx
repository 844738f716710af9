import {
  type ContactInput,
  contactInputSchema,
  type ContactRecord,
  getTeluguDepartmentNames,
  listContacts,
} from '@civic/contract';
import { SimpleGrid } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useServices } from '../../../services';
import { SuggestionField } from '../../../ui/SuggestionField';
import { TextField } from '../../../ui/TextField';
import { EditDialog } from '../form/EditDialog';
import { useRecordForm } from '../form/useRecordForm';
import { CITY_DATA_QUERY_KEY } from '../queries';
import type { RecordDialogProps } from '../recordType';

const EMPTY_CONTACT = {
  designation: '',
  designationTelugu: '',
  department: '',
  departmentTelugu: '',
  phone: '',
  email: '',
};

export function ContactDialog(props: RecordDialogProps<ContactRecord, ContactInput>): ReactElement {
  const { connection } = useServices();
  const { form, dialogProps } = useRecordForm(props, contactInputSchema, (contact) => contact ?? EMPTY_CONTACT);
  const { control } = form;
  const { data: contacts = [] } = useQuery({
    queryKey: [CITY_DATA_QUERY_KEY, 'contactDirectory'],
    queryFn: async () => (await listContacts(connection)).items,
  });
  const teluguNames = getTeluguDepartmentNames(contacts);
  const [department, departmentTelugu = ''] = useWatch({ control, name: ['department', 'departmentTelugu'] });
  const isSharedEdit = department === props.record?.department && departmentTelugu !== props.record.departmentTelugu;

  /** The Telugu name follows the department, unless the user has typed one that no department has. */
  function changeDepartment(text: string): void {
    const options = { shouldDirty: true, shouldValidate: form.formState.isSubmitted };
    form.setValue('department', text, options);
    if (departmentTelugu === '' || [...teluguNames.values()].includes(departmentTelugu)) {
      form.setValue('departmentTelugu', teluguNames.get(text.trim()) ?? '', options);
    }
  }

  return (
    <EditDialog {...dialogProps}>
      <SimpleGrid cols={2} spacing="lg">
        <TextField control={control} name="designation" label="Designation" data-autofocus />
        <TextField control={control} name="designationTelugu" label="Designation in Telugu (optional)" lang="te" />
        <SuggestionField
          control={control}
          name="department"
          label="Department"
          suggestions={contacts.map((contact) => contact.department)}
          onChange={changeDepartment}
        />
        <TextField
          control={control}
          name="departmentTelugu"
          label="Department in Telugu (optional)"
          lang="te"
          description={isSharedEdit && 'Changes for the whole department.'}
        />
        <TextField control={control} name="phone" label="Phone" type="tel" />
        <TextField control={control} name="email" label="Email" type="email" />
      </SimpleGrid>
    </EditDialog>
  );
}
