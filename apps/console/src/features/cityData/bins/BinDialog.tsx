import { type BinInput, binInputSchema, type BinRecord } from '@civic/contract';
import { Group } from '@mantine/core';
import { type ReactElement, useLayoutEffect, useState } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { getFieldErrorMessage } from '../../../ui/errorMessages';
import { TextField } from '../../../ui/TextField';
import { EditDialog } from '../form/EditDialog';
import { PositionField, useCityPosition } from '../form/PositionField';
import { formatPositionValue, positionFieldSchema } from '../form/positionValue';
import { useRecordForm } from '../form/useRecordForm';
import type { RecordDialogProps } from '../recordType';
import { OfficerSelect } from './OfficerSelect';
import { useSuggestedWardQuery } from './queries';

const formSchema = binInputSchema.omit({ lat: true, lng: true }).and(positionFieldSchema);

export function BinDialog(props: RecordDialogProps<BinRecord, BinInput>): ReactElement {
  const { record, recordType } = props;
  const { form, dialogProps } = useRecordForm(props, formSchema, (bin) => ({
    id: bin?.id ?? '',
    position: formatPositionValue(bin),
    wardNo: String(bin?.wardNo ?? ''),
    officerUid: bin?.officerUid ?? null,
  }));
  const { control, setValue } = form;
  const [positionText, wardText] = useWatch({ control, name: ['position', 'wardNo'] });
  const wardNo = binInputSchema.shape.wardNo.safeParse(wardText).data;
  const { data: suggestedWardNo, isLoadingError } = useSuggestedWardQuery(useCityPosition(positionText));

  // A late suggestion must not mix with typed text, so it is applied synchronously, and only until the field has focus.
  const [isWardAutomatic, setIsWardAutomatic] = useState(!record);
  useLayoutEffect(() => {
    // Without a suggestion the field is emptied, so that the previous position's ward cannot be saved.
    if (isWardAutomatic)
      setValue('wardNo', String(suggestedWardNo ?? ''), { shouldValidate: Boolean(suggestedWardNo) });
  }, [isWardAutomatic, suggestedWardNo, setValue]);

  const wardHint = suggestedWardNo && suggestedWardNo !== wardNo && `The pin suggests ${suggestedWardNo}.`;

  return (
    <EditDialog {...dialogProps} title={record ? `Edit bin ${record.id}` : dialogProps.title}>
      {!record && (
        <TextField
          control={control}
          name="id"
          label="Bin number"
          description="It is printed on the label, like 18-032, and cannot be changed later."
          data-autofocus
        />
      )}
      <PositionField control={control} name="position" pinIcon={recordType.icon} />
      <Group align="flex-start" gap="lg">
        <TextField
          control={control}
          name="wardNo"
          label="Ward"
          inputMode="numeric"
          description={isLoadingError ? "Can't check the pin's ward." : wardHint}
          w={180}
          onFocus={() => setIsWardAutomatic(false)}
        />
        <Controller
          control={control}
          name="officerUid"
          render={({ field, fieldState }) => (
            <OfficerSelect {...field} wardNo={wardNo} error={getFieldErrorMessage(fieldState.error)} />
          )}
        />
      </Group>
    </EditDialog>
  );
}
