import { registerCitizen, type RegisterRequest, registerRequestSchema, reportAs } from '@civic/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { translateError } from '../../i18n/errorMessages';
import { useSession } from '../../session/useSession';
import { showServerFieldErrors } from '../../ui/fields/showServerFieldErrors';

const formSchema = registerRequestSchema
  .extend({ repeatedPassword: z.string().normalize('NFC').min(1, reportAs('required')) })
  .refine(({ password, repeatedPassword }) => password === repeatedPassword, {
    ...reportAs('passwordMismatch'),
    path: ['repeatedPassword'],
  });

interface RegistrationForm {
  form: UseFormReturn<z.infer<typeof formSchema>>;
  submitForm: () => Promise<void>;
  isSubmitting: boolean;
  /** A failure that belongs to no field. */
  errorMessage: string | undefined;
}

export function useRegistrationForm(): RegistrationForm {
  const { t } = useTranslation();
  const { connection, startSession } = useSession();
  const form = useForm({
    resolver: zodResolver(formSchema),
    mode: 'onTouched',
    defaultValues: { name: '', mobile: '', areaId: '', email: '', username: '', password: '', repeatedPassword: '' },
  });
  const { mutate, isPending } = useMutation({
    mutationFn: async (request: RegisterRequest) => startSession(await registerCitizen(connection, request)),
    onError(error) {
      const hasFieldErrors = showServerFieldErrors(error, registerRequestSchema.keyof().options, form.setError);
      if (!hasFieldErrors) form.setError('root', { message: translateError(t, error) });
    },
  });
  const submitValues = form.handleSubmit(({ repeatedPassword, ...request }) => {
    if (!isPending) mutate(request);
  });
  return {
    form,
    submitForm: () => submitValues(),
    isSubmitting: isPending,
    errorMessage: form.formState.errors.root?.message,
  };
}
