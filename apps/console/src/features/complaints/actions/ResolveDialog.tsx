import { RESOLUTION_LABELS, resolutionCodeSchema, resolveRequestSchema } from '@civic/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { Radio, SimpleGrid } from '@mantine/core';
import { type ReactElement, useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import type * as z from 'zod';
import { PhotoField, type SelectedPhoto } from '../../../ui/PhotoField';
import { type ActionDialogProps, ActionForm } from './ActionForm';
import { useStatusMutation } from './mutations';
import { RemarkField } from './RemarkField';

const formSchema = resolveRequestSchema.pick({ resolutionCode: true, remark: true });

export function ResolveDialog({ complaint, onClose }: ActionDialogProps): ReactElement {
  const mutation = useStatusMutation(complaint);
  const [photo, setPhoto] = useState<SelectedPhoto>();
  const { control, register, handleSubmit, formState } = useForm<z.infer<typeof formSchema>>({
    resolver: zodResolver(formSchema),
    defaultValues: { resolutionCode: 'fixed', remark: '' },
  });

  return (
    <ActionForm
      title="Resolve complaint"
      submitLabel="Resolve"
      complaint={complaint}
      mutation={mutation}
      hasUnsavedInput={formState.isDirty || photo !== undefined}
      onSubmit={handleSubmit((values) =>
        mutation.mutate({ ...values, status: 'Resolved', photo }, { onSuccess: onClose }),
      )}
      onClose={onClose}
    >
      <Controller
        control={control}
        name="resolutionCode"
        render={({ field }) => (
          <Radio.Group {...field} label="Outcome">
            <SimpleGrid cols={2} mt="xs">
              {resolutionCodeSchema.options.map((code) => (
                <Radio key={code} value={code} label={RESOLUTION_LABELS[code]} />
              ))}
            </SimpleGrid>
          </Radio.Group>
        )}
      />
      <RemarkField label="Remark" registration={register('remark')} error={formState.errors.remark} />
      <PhotoField label="Photo of the work (optional)" value={photo} onChange={setPhoto} />
    </ActionForm>
  );
}
