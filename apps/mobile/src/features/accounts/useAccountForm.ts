import { useMutation } from '@tanstack/react-query';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type * as z from 'zod';
import { useDeviceServices } from '../../device/deviceServices';
import { translateError } from '../../i18n/errorMessages';
import { createResolver } from '../../ui/fields/createResolver';
import { showServerFieldErrors } from '../../ui/fields/showServerFieldErrors';
import { useRunWhenFocused } from '../../ui/useRunWhenFocused';

type StringValues = Record<string, string>;

interface AccountFormOptions<Values> {
  schema: z.ZodType<Values, StringValues>;
  defaultValues: StringValues;
  sendRequest: (values: Values) => Promise<void>;
  /** Called only while the screen has focus, so it can navigate. */
  onSuccess?: (values: Values) => void;
  /** Translates an error that belongs to no field. */
  translateFailure?: typeof translateError;
}

export interface AccountForm<Values> {
  form: UseFormReturn<StringValues, unknown, Values>;
  submitForm: () => Promise<void>;
  isSubmitting: boolean;
  /** False from the start of a request, unless that fails. */
  isUnsent: boolean;
  /** A failure that belongs to no field. */
  errorMessage: string | undefined;
}

/** A form that is sent at once, never as a draft. The server's field errors appear under their fields. */
export function useAccountForm<Values>(options: AccountFormOptions<Values>): AccountForm<Values> {
  const { schema, defaultValues, sendRequest, onSuccess, translateFailure = translateError } = options;
  const { t } = useTranslation();
  const { eventReporter } = useDeviceServices();
  const runWhenFocused = useRunWhenFocused();
  const form = useForm({ resolver: createResolver(schema), mode: 'onTouched', defaultValues });
  const { mutate, isPending, isSuccess } = useMutation({
    mutationFn: sendRequest,
    onMutate: () => eventReporter?.recordSubmit('account'),
    onError(error) {
      const hasFieldErrors = showServerFieldErrors(error, Object.keys(defaultValues), form.setError);
      if (!hasFieldErrors) form.setError('root', { message: translateFailure(t, error) });
    },
  });
  const submitValues = form.handleSubmit((values) => {
    if (!isPending) mutate(values, { onSuccess: () => runWhenFocused(() => onSuccess?.(values)) });
  });

  return {
    form,
    submitForm: () => submitValues(),
    isSubmitting: isPending,
    isUnsent: !isPending && !isSuccess,
    errorMessage: form.formState.errors.root?.message,
  };
}
