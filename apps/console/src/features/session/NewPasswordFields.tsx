import type { MantineSize } from '@mantine/core';
import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { getFieldErrorMessage } from '../../ui/errorMessages';
import { PasswordField } from './PasswordField';

export function NewPasswordFields({ size }: { size: MantineSize }): ReactElement {
  const { register, formState } = useFormContext<{ newPassword: string; repeatedPassword: string }>();

  return (
    <>
      <PasswordField
        {...register('newPassword')}
        size={size}
        label="New password"
        description="At least 8 characters, with a letter and a digit."
        autoComplete="new-password"
        error={getFieldErrorMessage(formState.errors.newPassword, 'Enter a new password.')}
      />
      <PasswordField
        {...register('repeatedPassword')}
        size={size}
        label="Repeat password"
        autoComplete="new-password"
        error={getFieldErrorMessage(formState.errors.repeatedPassword, 'Enter the new password again.')}
      />
    </>
  );
}
