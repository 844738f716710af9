import { type CategoryInput, categoryInputSchema, type CategoryRecord } from '@civic/contract';
import { Group, Radio, SimpleGrid } from '@mantine/core';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { SuggestionField } from '../../../ui/SuggestionField';
import { TextField } from '../../../ui/TextField';
import { useCategories } from '../../city/queries';
import { EditDialog } from '../form/EditDialog';
import { useRecordForm } from '../form/useRecordForm';
import type { RecordDialogProps } from '../recordType';
import { KIND_LABELS } from './labels';

const NEW_CATEGORY_KINDS = ['issue', 'sanitation', 'request'] as const;
const EMPTY_CATEGORY = { kind: 'issue', name: '', nameTelugu: '', department: '', dueHours: '' } as const;

export function CategoryDialog(props: RecordDialogProps<CategoryRecord, CategoryInput>): ReactElement {
  const departments = useCategories().map(({ department }) => department);
  const { form, dialogProps } = useRecordForm(props, categoryInputSchema, (category) => category ?? EMPTY_CATEGORY);
  const { control } = form;
  const { field: kindField } = useController({ control, name: 'kind' });

  function changeKind(kind: string): void {
    kindField.onChange(kind);
    form.setValue('dueHours', kind === 'request' ? null : (form.getValues('dueHours') ?? ''));
    form.clearErrors('dueHours');
  }

  const dueHoursProps =
    kindField.value === 'request'
      ? { disabled: true, value: '', description: 'New works have no due time.' }
      : { description: props.record && 'Existing complaints keep their due time.' };

  return (
    <EditDialog {...dialogProps}>
      <SimpleGrid cols={2} spacing="lg">
        <TextField control={control} name="name" label="Name" data-autofocus />
        <TextField control={control} name="nameTelugu" label="Name in Telugu" lang="te" />
      </SimpleGrid>
      {!props.record && (
        <Radio.Group value={kindField.value} label="Form in the app (cannot be changed later)" onChange={changeKind}>
          <Group gap="xl" mt="xs">
            {NEW_CATEGORY_KINDS.map((kind) => (
              <Radio key={kind} value={kind} label={KIND_LABELS[kind]} />
            ))}
          </Group>
        </Radio.Group>
      )}
      <SimpleGrid cols={2} spacing="lg">
        <SuggestionField control={control} name="department" label="Department" suggestions={departments} />
        <TextField control={control} name="dueHours" label="Due after (hours)" inputMode="numeric" {...dueHoursProps} />
      </SimpleGrid>
    </EditDialog>
  );
}
