import { startWorkRequestSchema } from '@civic/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { type ActionDialogProps, ActionForm } from './ActionForm';
import { useStatusMutation } from './mutations';
import { RemarkField } from './RemarkField';

const formSchema = startWorkRequestSchema.pick({ remark: true });

export function StartWorkDialog({ complaint, onClose }: ActionDialogProps): ReactElement {
  const mutation = useStatusMutation(complaint);
  const { register, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { remark: '' },
  });

  return (
    <ActionForm
      title="Start work"
      submitLabel="Start work"
      complaint={complaint}
      mutation={mutation}
      hasUnsavedInput={formState.isDirty}
      onSubmit={handleSubmit(({ remark }) => mutation.mutate({ status: 'InProgress', remark }, { onSuccess: onClose }))}
      onClose={onClose}
    >
      <RemarkField label="Remark (optional)" registration={register('remark')} error={formState.errors.remark} />
    </ActionForm>
  );
}
