import type { ReactElement, ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { ActionBar } from '../../ui/ActionBar';
import { Button, type ButtonProps } from '../../ui/Button';
import { FormScreen } from '../../ui/FormScreen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import type { AccountForm } from './useAccountForm';

interface AccountFormScreenProps<Values> {
  accountForm: AccountForm<Values>;
  title: string;
  submitLabel: string;
  submitVariant?: ButtonProps['variant'];
  headerAction?: ReactNode;
  /** Shown under the submit button. */
  footerAction?: ReactNode;
  children: ReactNode;
}

export function AccountFormScreen<Values>(props: AccountFormScreenProps<Values>): ReactElement {
  const { accountForm, title, submitLabel, submitVariant, headerAction, footerAction, children } = props;
  const { form, submitForm, isSubmitting, errorMessage } = accountForm;
  const footer = (
    <ActionBar errorMessage={errorMessage}>
      <Button variant={submitVariant} label={submitLabel} isBusy={isSubmitting} onPress={submitForm} />
      {footerAction}
    </ActionBar>
  );

  return (
    <FormProvider {...form}>
      <FormScreen header={<ScreenHeader title={title} actions={headerAction} />} footer={footer}>
        {children}
      </FormScreen>
    </FormProvider>
  );
}
