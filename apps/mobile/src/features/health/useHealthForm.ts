import type { HealthUpdateContent } from '@civic/contract/phone';
import { router } from 'expo-router';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useDeviceServices } from '../../device/deviceServices';
import { useFormStorage } from '../../drafts/useFormStorage';
import { useAccount } from '../../session/useSession';
import { createResolver } from '../../ui/fields/createResolver';
import { useRunWhenFocused } from '../../ui/useRunWhenFocused';
import { convertToFormValues, formValuesSchema, type HealthFormValues, validFormSchema } from './formValues';
import { useHealthHistory } from './useHealthHistory';

const STORAGE_KEY = 'form.healthUpdate';

interface HealthForm {
  form: UseFormReturn<HealthFormValues, unknown, HealthUpdateContent>;
  /** Whether the form opened with the input of an earlier, unfinished visit. */
  isRestored: boolean;
  resetForm: () => void;
  /** Queues valid values as a draft and returns to the history. Rejects if the phone cannot store the draft. */
  submitForm: () => Promise<void>;
}

/** The form starts from the latest update, and stores every change to it until it is submitted. */
export function useHealthForm(): HealthForm {
  const { userStorage, draftQueue } = useAccount();
  const { drafts, latestContent } = useHealthHistory();
  const runWhenFocused = useRunWhenFocused();
  const [id] = useState(useDeviceServices().system.createUuid);
  const latestValues = useMemo(() => convertToFormValues(latestContent), [latestContent]);
  const [restoredValues, setRestoredValues] = useState(() => userStorage.getValue(STORAGE_KEY, formValuesSchema));
  const form = useForm<HealthFormValues, unknown, HealthUpdateContent>({
    resolver: createResolver(validFormSchema),
    defaultValues: restoredValues ?? latestValues,
    mode: 'onTouched',
  });
  const discardStoredValues = useFormStorage(
    form,
    STORAGE_KEY,
    (values) => JSON.stringify(values) !== JSON.stringify(latestValues),
  );

  // The history can arrive after the form has opened.
  const hasUserInput = form.formState.isDirty || restoredValues !== undefined;
  const applyLatestValues = useEffectEvent((values: HealthFormValues) => {
    if (!hasUserInput) form.reset(values);
  });
  useEffect(() => applyLatestValues(latestValues), [latestValues]);

  function resetForm(): void {
    form.reset(latestValues);
    setRestoredValues(undefined);
  }

  async function queueUpdate(content: HealthUpdateContent): Promise<void> {
    await draftQueue.submitDraft({ id, payload: { type: 'healthUpdate', content }, photoIds: [] });
    // The form started from the newest draft. If the server refused that draft, this update is its correction.
    if (drafts[0]?.refusal) await draftQueue.deleteDraft(drafts[0].id);
    await discardStoredValues();
    runWhenFocused(() => router.dismissTo('/health-update'));
  }

  return {
    form,
    isRestored: restoredValues !== undefined,
    resetForm,
    submitForm: () => form.handleSubmit(queueUpdate)(),
  };
}
