import { emailSchema, hasErrorCode, isTransientError, signIn, signInRequestSchema } from '@civic/contract/phone';
import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import { LighthouseIcon } from 'phosphor-react-native/src/icons/Lighthouse';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { translateError } from '../../i18n/errorMessages';
import { useSession } from '../../session/useSession';
import { Button } from '../../ui/Button';
import { TextField } from '../../ui/fields/TextField';
import { IconTile } from '../../ui/IconTile';
import { Column } from '../../ui/layout';
import { StateMessage } from '../../ui/StateMessage';
import { useIsShortWindow } from '../../ui/windowSize';
import { CurrentPasswordField } from './accountFields';
import { AccountFormScreen } from './AccountFormScreen';
import { useAccountForm } from './useAccountForm';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const { connection, startSession } = useSession();
  const isShortWindow = useIsShortWindow();
  const accountForm = useAccountForm({
    schema: signInRequestSchema,
    defaultValues: { identifier: '', password: '' },
    sendRequest: async (request) => startSession(await signIn(connection, request)),
    translateFailure: translateSignInFailure,
  });

  function openForgotPassword(): void {
    const email = emailSchema.safeParse(accountForm.form.getValues('identifier')).data;
    router.navigate({ pathname: '/forgot-password', params: { email } });
  }

  return (
    <AccountFormScreen accountForm={accountForm} title={t('accounts.signIn')} submitLabel={t('accounts.signIn')}>
      <StateMessage
        illustration={!isShortWindow && <IconTile icon={LighthouseIcon} tone="primary" size={72} />}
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
      <CurrentPasswordField onSubmit={accountForm.submitForm} />
      <Column>
        <Button isCompact variant="text" label={t('accounts.forgotPassword')} onPress={openForgotPassword} />
        <Button
          isCompact
          variant="text"
          label={t('accounts.registerInstead')}
          onPress={() => router.replace('/register')}
        />
      </Column>
    </AccountFormScreen>
  );
}

function translateSignInFailure(t: TFunction, error: unknown): string {
  const isUnreachable = isTransientError(error) && !hasErrorCode(error, 'rateLimited');
  return isUnreachable ? t('accounts.signInUnreachable') : translateError(t, error);
}
