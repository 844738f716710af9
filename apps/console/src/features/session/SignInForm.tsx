import { hasErrorCode, signInRequestSchema } from '@civic/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { Button, Stack, TextInput } from '@mantine/core';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { getErrorMessage, getFieldErrorMessage } from '../../ui/errorMessages';
import { Notice } from '../../ui/Notice';
import { PasswordField } from './PasswordField';
import { useSignInMutation } from './queries';

export function SignInForm(): ReactElement {
  const signInMutation = useSignInMutation();
  const { register, handleSubmit, formState } = useForm({
    resolver: zodResolver(signInRequestSchema),
    defaultValues: { identifier: '', password: '' },
  });

  return (
    <form noValidate onSubmit={handleSubmit((credentials) => signInMutation.mutate(credentials))}>
      <Stack gap="lg">
        <TextInput
          {...register('identifier')}
          label="Username or email"
          size="lg"
          autoFocus
          autoComplete="username"
          autoCapitalize="none"
          spellCheck={false}
          error={getFieldErrorMessage(formState.errors.identifier, 'Enter your username or email.')}
        />
        <PasswordField
          {...register('password')}
          label="Password"
          autoComplete="current-password"
          error={getFieldErrorMessage(formState.errors.password, 'Enter your password.')}
        />
        {signInMutation.isError && <Notice tone="danger" title={getSignInErrorMessage(signInMutation.error)} />}
        <Button type="submit" size="lg" mt="sm" loading={signInMutation.isPending}>
          Sign in
        </Button>
      </Stack>
    </form>
  );
}

function getSignInErrorMessage(error: Error): string {
  if (hasErrorCode(error, 'invalidCredentials')) return 'Wrong username or password.';
  if (hasErrorCode(error, 'forbidden'))
    return 'This console is for city officials. Use the phone app with this account.';
  if (hasErrorCode(error, 'rateLimited')) return getErrorMessage(error);
  return "Can't reach sign-in, try again";
}
