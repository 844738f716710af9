import { resolutionCodeSchema, type StatusUpdateContent, statusUpdateContentSchema } from '@civic/contract/phone';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import * as z from 'zod';
import { useDeviceServices } from '../../device/deviceServices';
import { useDrafts } from '../../drafts/useDrafts';
import { useFormStorage } from '../../drafts/useFormStorage';
import { useAccount } from '../../session/useSession';
import { createResolver } from '../../ui/fields/createResolver';
import { goBack } from '../../ui/goBack';
import { useRunWhenFocused } from '../../ui/useRunWhenFocused';
import { getUpdatableReports, type Task } from './groupTasks';

/** The unvalidated values. A stored format: give each new field a default. */
const formValuesSchema = z.object({
  status: z.string(),
  resolutionCode: resolutionCodeSchema,
  remark: z.string(),
  photoIds: z.array(z.string()),
});

export type UpdateFormValues = z.infer<typeof formValuesSchema>;

const DEFAULT_RESOLUTION_CODE = 'fixed';

const resolver = createResolver(z.preprocess((values: UpdateFormValues) => values, statusUpdateContentSchema));

interface UpdateForm {
  form: UseFormReturn<UpdateFormValues, unknown, StatusUpdateContent>;
  /** Queues valid values and closes the form. Rejects if the phone cannot store them. */
  submitForm: () => Promise<void>;
}

export function useUpdateForm(task: Task, status: StatusUpdateContent['status']): UpdateForm {
  const { system, eventReporter } = useDeviceServices();
  const { draftQueue, photoDirectory, userStorage } = useAccount();
  const runWhenFocused = useRunWhenFocused();
  const [{ id: firstId }] = task.reports;
  const storageKey = `form.task.${firstId}.${status}`;
  const updates = useDrafts('statusUpdate');
  const [refusedUpdate] = useState(() =>
    updates.findLast(({ payload, refusal }) => refusal && payload.complaint.id === firstId),
  );
  const [defaultValues] = useState<UpdateFormValues>(
    () =>
      userStorage.getValue(storageKey, formValuesSchema) ?? {
        status,
        resolutionCode: DEFAULT_RESOLUTION_CODE,
        remark: refusedUpdate?.payload.content.remark ?? '',
        photoIds: refusedUpdate?.photos.map(({ id }) => id) ?? [],
      },
  );
  const form = useForm({ resolver, defaultValues });
  const discardStoredValues = useFormStorage(form, storageKey, hasUserInput);

  /** The server attaches a photo to one complaint, so each update gets its own copy. */
  async function copyPhoto(photoId: string): Promise<string> {
    const copyId = system.createUuid();
    await photoDirectory.copyPhoto(photoId, copyId);
    return copyId;
  }

  async function queueUpdates(content: StatusUpdateContent): Promise<void> {
    eventReporter?.recordSubmit('statusUpdate');
    for (const { id, complaintId, kind, category, reopenCount } of getUpdatableReports(task, status)) {
      await draftQueue.submitDraft({
        id: system.createUuid(),
        payload: { type: 'statusUpdate', complaint: { id, complaintId, kind, category, reopenCount }, content },
        photoIds: await Promise.all(form.getValues('photoIds').map(copyPhoto)),
      });
    }
    await discardStoredValues();
    // The form showed its remark and photo, so the new update replaces it.
    if (refusedUpdate) await draftQueue.deleteDraft(refusedUpdate.id);
    runWhenFocused(goBack);
  }

  return { form, submitForm: () => form.handleSubmit(queueUpdates)() };
}

function hasUserInput({ resolutionCode, remark, photoIds }: UpdateFormValues): boolean {
  return resolutionCode !== DEFAULT_RESOLUTION_CODE || remark.trim() !== '' || photoIds.length > 0;
}
