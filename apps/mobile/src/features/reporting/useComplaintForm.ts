import { type ComplaintContent, complaintContentSchema } from '@civic/contract/phone';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import * as z from 'zod';
import { useDeviceServices } from '../../device/deviceServices';
import { getEditStorageKey } from '../../drafts/draft';
import { useDrafts } from '../../drafts/useDrafts';
import { useFormStorage } from '../../drafts/useFormStorage';
import { useAccount } from '../../session/useSession';
import { createResolver } from '../../ui/fields/createResolver';
import { useRunWhenFocused } from '../../ui/useRunWhenFocused';
import {
  type ComplaintFormValues,
  convertToContentInput,
  convertToFormValues,
  formValuesSchema,
  hasUserInput,
  removeOutdatedPosition,
} from './formValues';

const resolver = createResolver(z.preprocess(convertToContentInput, complaintContentSchema));

export interface ComplaintForm {
  form: UseFormReturn<ComplaintFormValues, unknown, ComplaintContent>;
  /** Whether the form opened with the input of an earlier, unfinished visit. */
  isRestored: boolean;
  isEditingDraft: boolean;
  resetForm: () => void;
  /** Call this before leaving a form whose input is no longer needed. */
  discardStoredValues: () => Promise<void>;
  /** Queues valid values as a draft and opens its submission screen. Rejects if the phone cannot store it. */
  submitForm: () => Promise<void>;
}

/** The form stores and restores its input. With the route parameter `draftId` it edits that paused draft. */
export function useComplaintForm(
  initialValues: Partial<ComplaintFormValues> & Pick<ComplaintFormValues, 'kind'>,
): ComplaintForm {
  const { system, eventReporter } = useDeviceServices();
  const { userStorage, draftQueue } = useAccount();
  const runWhenFocused = useRunWhenFocused();
  const { draftId } = useLocalSearchParams<{ draftId?: string }>();
  const draft = useDrafts('complaint').find(({ id }) => id === draftId);
  const draftValues = draft && convertToFormValues(draft);
  const storageKey = draftId ? getEditStorageKey(draftId) : `form.${initialValues.kind}`;

  function createUnchangedValues(): ComplaintFormValues {
    return draftValues ?? formValuesSchema.parse({ ...initialValues, id: system.createUuid() });
  }

  function hasChanges(values: ComplaintFormValues): boolean {
    return draftValues ? JSON.stringify(values) !== JSON.stringify(draftValues) : hasUserInput(values, initialValues);
  }

  function loadStoredValues(): ComplaintFormValues | undefined {
    const storedValues = userStorage.getValue(storageKey, formValuesSchema);
    return storedValues && !draftId ? removeOutdatedPosition(storedValues) : storedValues;
  }

  const [restoredValues, setRestoredValues] = useState(loadStoredValues);
  const [defaultValues] = useState(() => restoredValues ?? createUnchangedValues());
  const form = useForm({ resolver, defaultValues, mode: 'onTouched' });
  const discardStoredValues = useFormStorage(form, storageKey, hasChanges);

  useEffect(() => {
    if (draftId) return () => draftQueue.resumeDraft(draftId);
  }, [draftId, draftQueue]);

  function resetForm(): void {
    form.reset(createUnchangedValues());
    setRestoredValues(undefined);
  }

  async function queueComplaint(content: ComplaintContent): Promise<void> {
    const { id, photoIds, isAreaPicked } = form.getValues();
    eventReporter?.recordSubmit('complaint');
    await draftQueue.submitDraft({ id, payload: { type: 'complaint', content, isAreaPicked }, photoIds });
    await discardStoredValues();
    // Replaces the form, so that Back never returns to it.
    runWhenFocused(() => router.dismissTo(`/submission/${id}`));
  }

  return {
    form,
    isRestored: restoredValues !== undefined,
    isEditingDraft: draftId !== undefined,
    resetForm,
    discardStoredValues,
    submitForm: () => form.handleSubmit(queueComplaint)(),
  };
}
