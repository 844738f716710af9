import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionBar } from '../../ui/ActionBar';
import { Button } from '../../ui/Button';
import { MobileField } from '../../ui/fields/MobileField';
import { PasswordField } from '../../ui/fields/PasswordField';
import { TextField } from '../../ui/fields/TextField';
import { FormScreen } from '../../ui/FormScreen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { Text } from '../../ui/Text';
import { AreaField } from '../city/AreaField';
import { useRegistrationForm } from './useRegistrationForm';

export function RegisterScreen(): ReactElement {
  const { t } = useTranslation();
  const { form, submitForm, isSubmitting, errorMessage } = useRegistrationForm();
  const footer = (
    <ActionBar errorMessage={errorMessage}>
      <Button label={t('accounts.createAccount')} isBusy={isSubmitting} onPress={submitForm} />
    </ActionBar>
  );
  return (
    <FormProvider {...form}>
      <FormScreen header={<ScreenHeader title={t('accounts.register')} />} footer={footer}>
        <Text color="textMuted">{t('accounts.registerIntro')}</Text>
        <TextField
          name="name"
          nextFieldName="mobile"
          label={t('accounts.name')}
          autoComplete="name"
          autoCapitalize="words"
          autoCorrect={false}
        />
        <MobileField name="mobile" label={t('accounts.mobile')} hint={t('accounts.mobileHint')} returnKeyType="done" />
        <AreaField />
        <TextField
          name="email"
          nextFieldName="username"
          label={t('accounts.email')}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
        />
        <TextField
          name="username"
          nextFieldName="password"
          label={t('accounts.username')}
          hint={t('accounts.usernameHint')}
          autoComplete="username"
          autoCapitalize="none"
          autoCorrect={false}
        />
        <PasswordField
          name="password"
          nextFieldName="repeatedPassword"
          label={t('accounts.password')}
          hint={t('accounts.passwordHint')}
          autoComplete="new-password"
        />
        <PasswordField
          name="repeatedPassword"
          label={t('accounts.repeatPassword')}
          autoComplete="new-password"
          returnKeyType="go"
          onSubmitEditing={submitForm}
        />
      </FormScreen>
    </FormProvider>
  );
}
