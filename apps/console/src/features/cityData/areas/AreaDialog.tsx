import { type AreaInput, areaInputSchema, type AreaRecord } from '@civic/contract';
import { SimpleGrid } from '@mantine/core';
import { InfoIcon } from '@phosphor-icons/react';
import type { ReactElement } from 'react';
import { Notice } from '../../../ui/Notice';
import { SuggestionField } from '../../../ui/SuggestionField';
import { TextField } from '../../../ui/TextField';
import { useAreas } from '../../city/queries';
import { EditDialog } from '../form/EditDialog';
import { PositionField } from '../form/PositionField';
import { formatPositionValue, positionFieldSchema } from '../form/positionValue';
import { useRecordForm } from '../form/useRecordForm';
import type { RecordDialogProps } from '../recordType';

const EMPTY_TEXT_FIELDS = { name: '', nameTelugu: '', locality: '', localityTelugu: '', postcode: '' };

const formSchema = areaInputSchema.omit({ lat: true, lng: true }).and(positionFieldSchema);

export function AreaDialog(props: RecordDialogProps<AreaRecord, AreaInput>): ReactElement {
  const areas = useAreas();
  const { form, dialogProps } = useRecordForm(props, formSchema, (area) => ({
    ...(area ?? EMPTY_TEXT_FIELDS),
    wardNo: String(area?.wardNo ?? ''),
    position: formatPositionValue(area),
  }));
  const { control } = form;
  const changedFields = props.record && form.formState.dirtyFields;

  /** Takes both spellings of the locality that the area joins, since another spelling would be another feed. */
  function applyExistingLocality(text: string): void {
    const area = areas.find(({ locality }) => locality.toLowerCase() === text.trim().toLowerCase());
    if (!area || area.locality === props.record?.locality) return;
    for (const name of ['locality', 'localityTelugu'] as const) {
      form.setValue(name, area[name], { shouldDirty: true, shouldValidate: true });
    }
  }

  return (
    <EditDialog {...dialogProps}>
      <SimpleGrid cols={2} spacing="lg">
        <TextField control={control} name="name" label="Name" data-autofocus />
        <TextField control={control} name="nameTelugu" label="Name in Telugu" lang="te" />
        <SuggestionField
          control={control}
          name="locality"
          label="Locality"
          suggestions={areas.map(({ locality }) => locality)}
          onOptionSubmit={applyExistingLocality}
          onKeyDown={(event) => event.key === 'Enter' && applyExistingLocality(event.currentTarget.value)}
          onBlur={(event) => applyExistingLocality(event.currentTarget.value)}
        />
        <TextField control={control} name="localityTelugu" label="Locality in Telugu" lang="te" />
        <TextField
          control={control}
          name="wardNo"
          label="Ward"
          inputMode="numeric"
          description={changedFields?.wardNo && 'Existing complaints keep their ward.'}
        />
        <TextField control={control} name="postcode" label="PIN code" inputMode="numeric" />
      </SimpleGrid>
      {changedFields?.locality && (
        <Notice tone="info" icon={InfoIcon} title="The areas of one locality share a sanitation feed">
          This area’s residents and its sanitation complaints will move to the new locality’s feed.
        </Notice>
      )}
      <PositionField control={control} name="position" pinIcon={props.recordType.icon} />
    </EditDialog>
  );
}
