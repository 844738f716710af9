import { isTransientError, signIn, type SignInRequest, signInRequestSchema } from '@civic/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { LighthouseIcon } from 'phosphor-react-native/src/icons/Lighthouse';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { translateError } from '../../i18n/errorMessages';
import { useSession } from '../../session/useSession';
import { ActionBar } from '../../ui/ActionBar';
import { Button } from '../../ui/Button';
import { PasswordField } from '../../ui/fields/PasswordField';
import { TextField } from '../../ui/fields/TextField';
import { FormScreen } from '../../ui/FormScreen';
import { IconTile } from '../../ui/IconTile';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { StateMessage } from '../../ui/StateMessage';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const { connection, startSession } = useSession();
  const form = useForm({ resolver: zodResolver(signInRequestSchema), defaultValues: { identifier: '', password: '' } });
  const { mutate, isPending, error } = useMutation({
    mutationFn: async (request: SignInRequest) => startSession(await signIn(connection, request)),
  });
  const submitForm = form.handleSubmit((request) => {
    if (!isPending) mutate(request);
  });
  const errorMessage = isTransientError(error) ? t('accounts.signInUnreachable') : translateError(t, error);

  const footer = (
    <ActionBar errorMessage={error ? errorMessage : undefined}>
      <Button label={t('accounts.signIn')} isBusy={isPending} onPress={submitForm} />
    </ActionBar>
  );
  return (
    <FormProvider {...form}>
      <FormScreen header={<ScreenHeader title={t('accounts.signIn')} />} footer={footer}>
        <StateMessage
          illustration={<IconTile icon={LighthouseIcon} tone="primary" size={72} />}
          title={t('accounts.signInTitle')}
          message={t('accounts.signInIntro')}
        />
        <TextField
          name="identifier"
          nextFieldName="password"
          label={t('accounts.identifier')}
          inputMode="email"
          autoComplete="username"
          autoCapitalize="none"
          autoCorrect={false}
        />
        <PasswordField
          name="password"
          label={t('accounts.password')}
          autoComplete="current-password"
          returnKeyType="go"
          onSubmitEditing={() => submitForm()}
        />
        <Button
          isCompact
          variant="text"
          label={t('accounts.registerInstead')}
          onPress={() => router.replace('/register')}
        />
      </FormScreen>
    </FormProvider>
  );
}
