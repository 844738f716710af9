import { emailSchema, resetPassword, resetPasswordFormSchema, type ResetPasswordRequest } from '@civic/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { Button, Stack, TextInput } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useServices } from '../../services';
import { getErrorMessage, getFieldErrorMessage } from '../../ui/errorMessages';
import { Notice } from '../../ui/Notice';
import { hasServerFieldErrors, showServerFieldErrors } from '../../ui/serverFieldErrors';
import { NewPasswordFields } from './NewPasswordFields';

const formSchema = resetPasswordFormSchema.safeExtend({ email: emailSchema });

interface ResetPasswordFormProps {
  /** If empty, the form asks for it. */
  email: string;
  onSuccess: () => void;
}

export function ResetPasswordForm({ email, onSuccess }: ResetPasswordFormProps): ReactElement {
  const { connection } = useServices();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email, code: '', newPassword: '', repeatedPassword: '' },
  });
  const { register, handleSubmit, setError, formState } = form;
  const { mutate, isPending } = useMutation({
    mutationFn: (request: ResetPasswordRequest) => resetPassword(connection, request),
    onSuccess,
    onError(error) {
      if (hasServerFieldErrors(form, error)) showServerFieldErrors(form, error);
      else setError('root', { message: getErrorMessage(error) });
    },
  });
  const { errors } = formState;

  return (
    <form noValidate onSubmit={handleSubmit(({ repeatedPassword, ...request }) => mutate(request))}>
      <Stack gap="lg">
        {email === '' && (
          <TextInput
            {...register('email')}
            type="email"
            label="Email"
            size="lg"
            autoFocus
            autoComplete="username"
            error={getFieldErrorMessage(errors.email, 'Enter the address that the code was sent to.')}
          />
        )}
        <TextInput
          {...register('code')}
          label="8-digit code"
          size="lg"
          autoFocus={email !== ''}
          inputMode="numeric"
          autoComplete="one-time-code"
          error={getFieldErrorMessage(errors.code, 'Enter the code from the email.')}
        />
        <FormProvider {...form}>
          <NewPasswordFields size="lg" />
        </FormProvider>
        {errors.root?.message && <Notice tone="danger" title={errors.root.message} />}
        <Button type="submit" size="lg" mt="sm" loading={isPending}>
          Save password
        </Button>
      </Stack>
    </form>
  );
}
