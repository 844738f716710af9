import {
  type ComplaintSummary,
  createTextSchema,
  isTransientError,
  MAX_REMARK_LENGTH,
  MAX_REOPEN_COUNT,
  reopenComplaint,
  reopenRequestSchema,
} from '@civic/contract/phone';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { useDeviceServices } from '../../device/deviceServices';
import { translateError } from '../../i18n/errorMessages';
import { useConnection } from '../../session/useSession';
import { ActionBar } from '../../ui/ActionBar';
import { Button } from '../../ui/Button';
import { ChipGroup } from '../../ui/Chip';
import { createResolver } from '../../ui/fields/createResolver';
import { TextField } from '../../ui/fields/TextField';
import { Notice } from '../../ui/Notice';
import { Sheet } from '../../ui/Sheet';
import { showToast } from '../../ui/toast';
import { cacheComplaint, getComplaintQueryKey } from './complaintCache';
import { getReopenReason } from './reopenReason';

const PRESET_REASONS = ['noWork', 'partlyDone', 'nobodyCame', 'cameBack'] as const;
/** Reserves 100 characters of the request's `reason` for the preset that precedes the details. */
const MAX_DETAILS_LENGTH = MAX_REMARK_LENGTH - 100;
const formSchema = z.object({ details: createTextSchema(0, MAX_DETAILS_LENGTH) });

interface ReopenSheetProps {
  complaint: ComplaintSummary;
  /** The component stays mounted while closed, which keeps the typed reason. */
  isOpen: boolean;
  onClose: () => void;
}

export function ReopenSheet({ complaint, isOpen, onClose }: ReopenSheetProps): ReactElement | null {
  const { t } = useTranslation();
  const connection = useConnection();
  const queryClient = useQueryClient();
  const { system, eventReporter } = useDeviceServices();
  const [requestId] = useState(system.createUuid);
  const [preset, setPreset] = useState<(typeof PRESET_REASONS)[number] | null>(null);
  const form = useForm({ resolver: createResolver(formSchema), defaultValues: { details: '' } });
  const hasDetails = useWatch({ control: form.control, compute: ({ details }) => details.trim() !== '' });
  const { mutate, isPending, error } = useMutation({
    mutationFn: (reason: string) => reopenComplaint(connection, complaint.id, { id: requestId, reason }),
    onMutate: () => eventReporter?.recordSubmit('reopen'),
    async onSuccess(reopenedComplaint, reason) {
      onClose();
      await cacheComplaint(queryClient, reopenedComplaint);
      // After a lost response the server keeps the first reason that was sent with `requestId`.
      const isReasonSaved = getReopenReason(reopenedComplaint) === reopenRequestSchema.parse({ reason }).reason;
      if (isReasonSaved) showToast('success', t('reopening.success'));
      else showToast('error', t('drafts.alreadyReceived'));
    },
    onError(failure) {
      // A refusal means that the complaint has changed since it was loaded.
      if (!isTransientError(failure))
        void queryClient.invalidateQueries({ queryKey: getComplaintQueryKey(complaint.id) });
    },
  });
  if (!isOpen) return null;

  const hasReason = preset !== null || hasDetails;
  const submitForm = form.handleSubmit(({ details }) =>
    mutate(preset ? `${t(`reopening.reasons.${preset}`)}. ${details}` : details),
  );
  const footer = (
    <ActionBar
      isPlain
      hint={hasReason ? undefined : t('reopening.missingReason')}
      errorMessage={error ? translateError(t, error) : undefined}
    >
      <Button label={t('reopening.submit')} isDisabled={!hasReason} isBusy={isPending} onPress={submitForm} />
    </ActionBar>
  );
  return (
    <FormProvider {...form}>
      <Sheet title={t('reopening.title')} onClose={onClose} footer={footer}>
        {complaint.reopenCount === MAX_REOPEN_COUNT - 1 && <Notice tone="info" message={t('reopening.lastChance')} />}
        <ChipGroup
          label={t('reopening.title')}
          options={PRESET_REASONS.map((value) => ({ value, label: t(`reopening.reasons.${value}`) }))}
          value={preset}
          onChange={(value) => setPreset(value === preset ? null : value)}
        />
        <TextField
          multiline
          name="details"
          label={t('reopening.detailsLabel')}
          note={preset ? t('common.optional') : undefined}
          maxCharacterCount={MAX_DETAILS_LENGTH}
        />
      </Sheet>
    </FormProvider>
  );
}
