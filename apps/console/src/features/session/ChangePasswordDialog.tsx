import { changePassword, changePasswordFormSchema, type ChangePasswordRequest } from '@civic/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useServices } from '../../services';
import { getFieldErrorMessage } from '../../ui/errorMessages';
import { FormDialog } from '../../ui/FormDialog';
import { hasServerFieldErrors, showServerFieldErrors } from '../../ui/serverFieldErrors';
import { showConfirmation } from '../../ui/showConfirmation';
import { NewPasswordFields } from './NewPasswordFields';
import { PasswordField } from './PasswordField';

export function ChangePasswordDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { connection } = useServices();
  const form = useForm({
    resolver: zodResolver(changePasswordFormSchema),
    defaultValues: { currentPassword: '', newPassword: '', repeatedPassword: '' },
  });
  const { mutate, isPending, error } = useMutation({
    mutationFn: (request: ChangePasswordRequest) => changePassword(connection, request),
    onSuccess() {
      showConfirmation('Password changed.');
      onClose();
    },
    onError: (requestError) => showServerFieldErrors(form, requestError),
  });

  return (
    <FormDialog
      title="Change password"
      subtitle="This signs you out on every other computer and phone."
      size={480}
      submitLabel="Save password"
      mutation={{ isPending, error: hasServerFieldErrors(form, error) ? null : error }}
      hasUnsavedInput={form.formState.isDirty}
      onSubmit={form.handleSubmit(({ repeatedPassword, ...request }) => mutate(request))}
      onClose={onClose}
    >
      <PasswordField
        {...form.register('currentPassword')}
        data-autofocus
        size="md"
        label="Current password"
        autoComplete="current-password"
        error={getFieldErrorMessage(form.formState.errors.currentPassword, 'Enter your current password.')}
      />
      <FormProvider {...form}>
        <NewPasswordFields size="md" />
      </FormProvider>
    </FormDialog>
  );
}
