import { type ComplaintContent, complaintContentSchema } from '@civic/contract';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import * as z from 'zod';
import { useDeviceServices } from '../../device/deviceServices';
import { useDrafts } from '../../drafts/useDrafts';
import { useFormStorage } from '../../drafts/useFormStorage';
import { useAccount } from '../../session/useSession';
import { createResolver } from '../../ui/fields/createResolver';
import {
  type ComplaintFormValues,
  convertToContentInput,
  convertToFormValues,
  formValuesSchema,
  hasUserInput,
} from './formValues';

const resolver = createResolver(z.preprocess(convertToContentInput, complaintContentSchema));

export interface ComplaintForm {
  form: UseFormReturn<ComplaintFormValues, unknown, ComplaintContent>;
  /** Whether the form opened with the input of an earlier, unfinished visit. */
  isRestored: boolean;
  /** Whether the form edits a draft. Such input is not stored until it is submitted. */
  isEditingDraft: boolean;
  resetForm: () => void;
  /** Call this before leaving a form whose input is no longer needed. */
  discardStoredValues: () => Promise<void>;
  /** Queues valid values as a draft and opens its submission screen. Rejects if the phone cannot store it. */
  submitForm: () => Promise<void>;
}

/** With the route parameter `draftId` the form edits that paused draft. Otherwise it stores and restores its input. */
export function useComplaintForm(
  initialValues: Partial<ComplaintFormValues> & Pick<ComplaintFormValues, 'kind'>,
): ComplaintForm {
  const { system, eventReporter } = useDeviceServices();
  const { userStorage, draftQueue } = useAccount();
  const { draftId } = useLocalSearchParams<{ draftId?: string }>();
  const draft = useDrafts('complaint').find(({ id }) => id === draftId);
  const storageKey = `form.${initialValues.kind}`;

  function createNewValues(): ComplaintFormValues {
    return formValuesSchema.parse({ ...initialValues, id: system.createUuid() });
  }

  const [restoredValues, setRestoredValues] = useState(() =>
    draftId ? undefined : userStorage.getValue(storageKey, formValuesSchema),
  );
  const [defaultValues] = useState(() => (draft ? convertToFormValues(draft) : (restoredValues ?? createNewValues())));
  const form = useForm({ resolver, defaultValues, mode: 'onTouched' });
  const discardStoredValues = useFormStorage(form, draftId ? null : storageKey, hasUserInput);

  useEffect(() => {
    if (draftId) return () => draftQueue.resumeDraft(draftId);
  }, [draftId, draftQueue]);

  function resetForm(): void {
    form.reset(createNewValues());
    setRestoredValues(undefined);
  }

  async function queueComplaint(content: ComplaintContent): Promise<void> {
    const { id, photoIds } = form.getValues();
    eventReporter?.recordSubmit('complaint');
    await draftQueue.submitDraft({ id, payload: { type: 'complaint', content }, photoIds });
    await discardStoredValues();
    // Replaces the form, so that Back never returns to it.
    router.dismissTo(`/submission/${id}`);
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
