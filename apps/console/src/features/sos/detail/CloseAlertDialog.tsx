import {
  closeSosAlert,
  type CloseSosRequest,
  closeSosRequestSchema,
  getSosReference,
  hasErrorCode,
  MAX_REMARK_LENGTH,
  sosOutcomeSchema,
  type StaffSosAlert,
} from '@civic/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { Radio, Stack, Textarea } from '@mantine/core';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useLocation, useNavigate } from 'react-router';
import { getFieldErrorMessage } from '../../../ui/errorMessages';
import { FormDialog } from '../../../ui/FormDialog';
import { showConfirmation } from '../../../ui/showConfirmation';
import { OUTCOME_LABELS, TYPE_LABELS } from '../labels';
import { useAlertMutation } from '../queries';

export function CloseAlertDialog({ alert, onClose }: { alert: StaffSosAlert; onClose: () => void }): ReactElement {
  const navigate = useNavigate();
  const { search } = useLocation();
  const mutation = useAlertMutation((connection, body: CloseSosRequest) => closeSosAlert(connection, alert.id, body));
  const { control, register, handleSubmit, formState } = useForm<CloseSosRequest>({
    resolver: zodResolver(closeSosRequestSchema),
    defaultValues: { outcome: undefined, remark: '' },
  });
  const { field: outcomeField } = useController({ control, name: 'outcome' });
  const isAlreadyClosed = hasErrorCode(mutation.error, 'invalidTransition');

  function showNextAlert(): void {
    showConfirmation(`${getSosReference(alert)} closed.`);
    onClose();
    void navigate({ pathname: '/sos', search });
  }

  return (
    <FormDialog
      title="Close alert"
      subtitle={`${TYPE_LABELS[alert.type]} · ${getSosReference(alert)}`}
      submitLabel="Close alert"
      canSubmit={!isAlreadyClosed}
      mutation={mutation}
      errorMessage={isAlreadyClosed ? 'This alert was already closed while you were working on it.' : undefined}
      hasUnsavedInput={formState.isDirty}
      onSubmit={handleSubmit((values) => mutation.mutate(values, { onSuccess: showNextAlert }))}
      onClose={onClose}
    >
      <Radio.Group
        {...outcomeField}
        value={outcomeField.value ?? null}
        label="Outcome"
        description="The citizen sees the outcome."
        error={formState.errors.outcome && 'Choose an outcome.'}
      >
        <Stack gap="md" my="sm">
          {sosOutcomeSchema.options.map((outcome) => (
            <Radio key={outcome} value={outcome} label={OUTCOME_LABELS[outcome]} />
          ))}
        </Stack>
      </Radio.Group>
      <Textarea
        {...register('remark')}
        label="Note (optional)"
        description={`Only operators see this. Up to ${MAX_REMARK_LENGTH} characters.`}
        error={getFieldErrorMessage(formState.errors.remark, 'Enter a note.')}
        size="md"
        rows={3}
        inputWrapperOrder={['label', 'input', 'error', 'description']}
      />
    </FormDialog>
  );
}
