import { resolutionCodeSchema, type StatusUpdateContent, statusUpdateContentSchema } from '@civic/contract/phone';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { useDeviceServices } from '../../device/deviceServices';
import { useDrafts } from '../../drafts/useDrafts';
import { useFormStorage } from '../../drafts/useFormStorage';
import { useAccount } from '../../session/useSession';
import { createResolver } from '../../ui/fields/createResolver';
import { goBack } from '../../ui/goBack';
import { showToast } from '../../ui/toast';
import { useRunWhenFocused } from '../../ui/useRunWhenFocused';
import { getUpdatableReports, type Task, type UpdateDraft } from './groupTasks';

/** The unvalidated values. A stored format: give each new field a default. */
const formValuesSchema = z.object({
  status: z.enum(['InProgress', 'Resolved']),
  resolutionCode: resolutionCodeSchema,
  remark: z.string(),
  photoIds: z.array(z.string()),
});

export type UpdateFormValues = z.infer<typeof formValuesSchema>;

const DEFAULT_RESOLUTION_CODE = 'fixed';

const resolver = createResolver(z.preprocess(convertToContent, statusUpdateContentSchema));

interface UpdateForm {
  form: UseFormReturn<UpdateFormValues, unknown, StatusUpdateContent>;
  /** Queues valid values and closes the form. Rejects if the phone cannot store them. */
  submitForm: () => Promise<void>;
}

export function useUpdateForm(task: Task, status: StatusUpdateContent['status']): UpdateForm {
  const { t } = useTranslation();
  const { system, eventReporter } = useDeviceServices();
  const { draftQueue, photoDirectory, userStorage } = useAccount();
  const runWhenFocused = useRunWhenFocused();
  const storageKey = `form.task.${task.reports[0].id}.${status}`;
  const updates = useDrafts('statusUpdate');
  const [refusedUpdates] = useState(() => findRefusedUpdates(updates, task, status));
  const [defaultValues] = useState<UpdateFormValues>(
    () => userStorage.getValue(storageKey, formValuesSchema) ?? createFormValues(status, refusedUpdates.at(-1)),
  );
  const form = useForm({ resolver, defaultValues });
  /** The reports whose update was stored before a storage failure. A repeated submission skips them. */
  const [queuedReportIds] = useState(() => new Set<string>());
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
      if (queuedReportIds.has(id)) continue;
      await draftQueue.submitDraft({
        id: system.createUuid(),
        payload: { type: 'statusUpdate', complaint: { id, complaintId, kind, category, reopenCount }, content },
        photoIds: await Promise.all(form.getValues('photoIds').map(copyPhoto)),
      });
      queuedReportIds.add(id);
    }
    await discardStoredValues();
    // The form started from their content, so the new updates replace them.
    for (const { id } of refusedUpdates) await draftQueue.deleteDraft(id);
    runWhenFocused(goBack);
    if (status === 'Resolved') showToast('success', t('tasks.movedToDone'));
  }

  return { form, submitForm: () => form.handleSubmit(queueUpdates)() };
}

/** Returns the latest refused update of `task` to `status`, with its copies for the task's other reports. */
function findRefusedUpdates(updates: UpdateDraft[], task: Task, status: StatusUpdateContent['status']): UpdateDraft[] {
  const refusedUpdates = updates.filter(
    ({ payload: { complaint, content }, refusal }) =>
      refusal && content.status === status && task.reports.some(({ id }) => id === complaint.id),
  );
  const latestRemark = refusedUpdates.at(-1)?.payload.content.remark;
  return refusedUpdates.filter(({ payload }) => payload.content.remark === latestRemark);
}

function createFormValues(status: StatusUpdateContent['status'], draft: UpdateDraft | undefined): UpdateFormValues {
  const photoIds = draft?.photos.map(({ id }) => id) ?? [];
  return { status, resolutionCode: DEFAULT_RESOLUTION_CODE, remark: '', ...draft?.payload.content, photoIds };
}

function convertToContent({ status, resolutionCode, remark }: UpdateFormValues): StatusUpdateContent {
  return status === 'Resolved' ? { status, resolutionCode, remark } : { status, remark };
}

function hasUserInput({ resolutionCode, remark, photoIds }: UpdateFormValues): boolean {
  return resolutionCode !== DEFAULT_RESOLUTION_CODE || remark.trim() !== '' || photoIds.length > 0;
}
