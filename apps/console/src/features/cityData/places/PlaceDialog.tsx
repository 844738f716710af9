import { type PoiInput, poiInputSchema, type PoiRecord } from '@civic/contract';
import { SimpleGrid, Textarea } from '@mantine/core';
import type { ReactElement } from 'react';
import { getFieldErrorMessage } from '../../../ui/errorMessages';
import { TextField } from '../../../ui/TextField';
import { EditDialog } from '../form/EditDialog';
import { PositionField } from '../form/PositionField';
import { formatPositionValue, positionFieldSchema } from '../form/positionValue';
import { useRecordForm } from '../form/useRecordForm';
import type { RecordDialogProps } from '../recordType';

const formSchema = poiInputSchema.omit({ lat: true, lng: true }).and(positionFieldSchema);

export function PlaceDialog(props: RecordDialogProps<PoiRecord, PoiInput>): ReactElement {
  const { icon, fixedFilters } = props.recordType;
  const { form, dialogProps } = useRecordForm(props, formSchema, (place) => ({
    kind: place?.kind ?? fixedFilters?.kind,
    name: place?.name ?? '',
    nameTelugu: place?.nameTelugu ?? '',
    details: place?.details ?? '',
    detailsTelugu: place?.detailsTelugu ?? '',
    position: formatPositionValue(place),
  }));

  return (
    <EditDialog {...dialogProps}>
      <SimpleGrid cols={2} spacing="lg">
        <TextField control={form.control} name="name" label="Name" data-autofocus />
        <TextField control={form.control} name="nameTelugu" label="Name in Telugu (optional)" lang="te" />
        <Textarea
          {...form.register('details')}
          label="Details (optional)"
          placeholder="Opening hours, or how to find it"
          size="md"
          rows={2}
          error={getFieldErrorMessage(form.formState.errors.details)}
        />
        <Textarea
          {...form.register('detailsTelugu')}
          label="Details in Telugu (optional)"
          lang="te"
          size="md"
          rows={2}
          error={getFieldErrorMessage(form.formState.errors.detailsTelugu)}
        />
      </SimpleGrid>
      <PositionField control={form.control} name="position" pinIcon={icon} />
    </EditDialog>
  );
}
