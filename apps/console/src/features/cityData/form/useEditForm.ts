import { isEditConflictError } from '@civic/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { type DefaultValues, type FieldValues, useForm, type UseFormReturn } from 'react-hook-form';
import type * as z from 'zod';
import type { FormDialogProps } from '../../../ui/FormDialog';
import { hasServerFieldErrors, showServerFieldErrors } from '../../../ui/serverFieldErrors';
import { useRefreshCityData } from '../queries';

/** `Stored` is what the server holds, `Values` what the fields hold, and `Output` the validated values. */
interface EditFormOptions<Stored, Values, Output, Result> {
  schema: z.ZodType<Output, Values>;
  initialData: Stored;
  getFormValues: (data: Stored) => DefaultValues<NoInfer<Values>>;
  /** Returns one line for each property, from which a conflict's changes are listed. */
  describeData: (data: Stored) => string[];
  /** Must reject with an edit conflict if the server no longer holds `baseData`. */
  saveData: (output: Output, baseData: Stored) => Promise<Result>;
  fetchLatestData: (output: Output) => Promise<Stored>;
  onSaved: (result: Result) => void;
}

export interface EditState extends Pick<FormDialogProps, 'mutation' | 'hasUnsavedInput' | 'onSubmit'> {
  /** What someone else changed before the last attempt to save, or null if there was no conflict. */
  conflictingChanges: string[] | null;
}

interface EditForm<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  editState: EditState;
}

/** After an edit conflict the form takes the other person's values, except in the fields that this user has changed. */
export function useEditForm<Stored, Values extends FieldValues, Output, Result>(
  options: EditFormOptions<Stored, Values, Output, Result>,
): EditForm<Values, Output> {
  const { schema, initialData, getFormValues, describeData, saveData, fetchLatestData, onSaved } = options;
  const refreshCityData = useRefreshCityData();
  const [baseData, setBaseData] = useState(initialData);
  const [conflictingChanges, setConflictingChanges] = useState<string[] | null>(null);
  const form = useForm<Values, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues: getFormValues(initialData),
  });

  function mergeLatestData(latestData: Stored): void {
    const baseLines = describeData(baseData);
    setConflictingChanges(describeData(latestData).filter((line) => !baseLines.includes(line)));
    setBaseData(latestData);
    form.reset(getFormValues(latestData), { keepDirtyValues: true });
    void refreshCityData();
  }

  async function submitForm(output: Output): Promise<void> {
    setConflictingChanges(null);
    try {
      const result = await saveData(output, baseData);
      await refreshCityData();
      onSaved(result);
    } catch (error) {
      if (isEditConflictError(error)) mergeLatestData(await fetchLatestData(output));
      else if (hasServerFieldErrors(form, error)) showServerFieldErrors(form, error);
      else throw error;
    }
  }

  // A request whose response was lost may have been saved.
  const mutation = useMutation({ mutationFn: submitForm, onError: () => void refreshCityData() });
  return {
    form,
    editState: {
      mutation,
      // keepDirtyValues works only if `dirtyFields` is read during rendering.
      hasUnsavedInput: Object.values(form.formState.dirtyFields).some(Boolean),
      conflictingChanges,
      onSubmit: form.handleSubmit((output) => mutation.mutate(output)),
    },
  };
}
