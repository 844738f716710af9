import { type CityRecord, createCityRecord, getCityRecord, updateCityRecord } from '@civic/contract';
import { upperFirst } from '@mantine/hooks';
import type { DefaultValues, FieldValues, UseFormReturn } from 'react-hook-form';
import type * as z from 'zod';
import { useServices } from '../../../services';
import { showConfirmation } from '../../../ui/showConfirmation';
import { listDetailProperties, type RecordDialogProps } from '../recordType';
import type { EditDialogProps } from './EditDialog';
import { useEditForm } from './useEditForm';

/** The form of a dialog that creates or edits one record of a list. */
export function useRecordForm<Row extends CityRecord, Input extends object, Values extends FieldValues>(
  { recordType, record, onSaved, onClose }: RecordDialogProps<Row, Input>,
  schema: z.ZodType<NoInfer<Input>, Values>,
  getFormValues: (record: Row | null) => DefaultValues<NoInfer<Values>>,
): { form: UseFormReturn<Values, unknown, Input>; dialogProps: EditDialogProps } {
  const { connection } = useServices();
  const { resource, noun, purpose, title } = recordType;
  const properties = [title, ...listDetailProperties(recordType)];

  const { form, editState } = useEditForm<Row | null, Values, Input, Row>({
    schema,
    initialData: record,
    getFormValues,
    describeData: (data) => (data ? properties.map(({ label, format }) => `${label}: ${format(data) || 'None'}`) : []),
    saveData: (input, baseRecord) =>
      baseRecord
        ? updateCityRecord(connection, resource, baseRecord, input)
        : createCityRecord(connection, resource, input),
    fetchLatestData: async () => record && (await getCityRecord(connection, resource, record.id)),
    onSaved(savedRecord) {
      showConfirmation(`${upperFirst(noun)} ${record ? 'saved' : 'added'}.`);
      onSaved(savedRecord);
    },
  });

  const dialogTitle = `${record ? 'Edit' : 'Add'} ${noun}`;
  return { form, dialogProps: { ...editState, title: dialogTitle, subtitle: purpose, onClose } };
}
