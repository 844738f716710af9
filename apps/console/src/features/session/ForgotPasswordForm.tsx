import { type ForgotPasswordRequest, forgotPasswordRequestSchema, requestPasswordReset } from '@civic/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { Button, Stack, TextInput } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useServices } from '../../services';
import { getErrorMessage, getFieldErrorMessage } from '../../ui/errorMessages';
import { Notice } from '../../ui/Notice';

interface ForgotPasswordFormProps {
  defaultEmail: string;
  onSuccess: (request: ForgotPasswordRequest) => void;
}

export function ForgotPasswordForm({ defaultEmail, onSuccess }: ForgotPasswordFormProps): ReactElement {
  const { connection } = useServices();
  const { register, handleSubmit, formState } = useForm({
    resolver: zodResolver(forgotPasswordRequestSchema),
    defaultValues: { email: defaultEmail },
  });
  const { mutate, isPending, error } = useMutation({
    mutationFn: (request: ForgotPasswordRequest) => requestPasswordReset(connection, request),
    onSuccess: (_response, request) => onSuccess(request),
  });

  return (
    <form noValidate onSubmit={handleSubmit((request) => mutate(request))}>
      <Stack gap="lg">
        <TextInput
          {...register('email')}
          type="email"
          label="Email"
          size="lg"
          autoFocus
          autoComplete="email"
          error={getFieldErrorMessage(formState.errors.email, 'Enter your email.')}
        />
        {error && <Notice tone="danger" title={getErrorMessage(error)} />}
        <Button type="submit" size="lg" mt="sm" loading={isPending}>
          Send code
        </Button>
      </Stack>
    </form>
  );
}
