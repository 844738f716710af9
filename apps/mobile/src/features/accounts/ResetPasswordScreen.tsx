import {
  forgotPasswordRequestSchema,
  requestPasswordReset,
  RESET_CODE_TTL_MINUTES,
  resetPassword,
  resetPasswordFormSchema,
  signIn,
} from '@civic/contract/phone';
import { useMutation } from '@tanstack/react-query';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { EnvelopeSimpleOpenIcon } from 'phosphor-react-native/src/icons/EnvelopeSimpleOpen';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { translateError } from '../../i18n/errorMessages';
import { useConnection, useSession } from '../../session/useSession';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { TextField } from '../../ui/fields/TextField';
import { TileRow } from '../../ui/TileRow';
import { showToast } from '../../ui/toast';
import { useRunWhenFocused } from '../../ui/useRunWhenFocused';
import { NewPasswordFields } from './accountFields';
import { AccountFormScreen } from './AccountFormScreen';
import { allowWrapBeforeDomain } from './emailWrapping';
import { useAccountForm } from './useAccountForm';

export function ResetPasswordScreen(): ReactElement {
  const email = forgotPasswordRequestSchema.safeParse(useLocalSearchParams()).data?.email;
  return email === undefined ? <Redirect href="/forgot-password" /> : <ResetPasswordForm email={email} />;
}

function ResetPasswordForm({ email }: { email: string }): ReactElement {
  const { t } = useTranslation();
  const { connection, startSession } = useSession();
  const runWhenFocused = useRunWhenFocused();
  const accountForm = useAccountForm({
    schema: resetPasswordFormSchema,
    defaultValues: { code: '', newPassword: '', repeatedPassword: '' },
    async sendRequest({ code, newPassword }) {
      await resetPassword(connection, { email, code, newPassword });
      // The code is single-use, so if this sign-in fails the user retries on Sign in, not with this form.
      const session = await signIn(connection, { identifier: email, password: newPassword }).catch(() => undefined);
      if (session) await startSession(session);
      else runWhenFocused(() => router.dismissTo('/sign-in'));
      showToast('success', t('accounts.passwordChanged'));
    },
  });

  return (
    <AccountFormScreen
      accountForm={accountForm}
      title={t('passwordReset.resetTitle')}
      submitLabel={t('passwordReset.saveAndSignIn')}
    >
      <Card>
        <TileRow
          icon={EnvelopeSimpleOpenIcon}
          tone="primary"
          title={t('passwordReset.checkEmail')}
          description={t('passwordReset.confirmation', { email: allowWrapBeforeDomain(email) })}
        />
      </Card>
      <TextField
        name="code"
        nextFieldName="newPassword"
        label={t('passwordReset.code')}
        hint={t('passwordReset.codeHint', { minutes: RESET_CODE_TTL_MINUTES })}
        inputMode="numeric"
        autoComplete="one-time-code"
      />
      <NewPasswordFields name="newPassword" onSubmit={accountForm.submitForm} />
      <ResendCodeButton email={email} />
    </AccountFormScreen>
  );
}

function ResendCodeButton({ email }: { email: string }): ReactElement {
  const { t } = useTranslation();
  const connection = useConnection();
  const { mutate, isPending } = useMutation({
    mutationFn: () => requestPasswordReset(connection, { email }),
    onSuccess: () => showToast('success', t('passwordReset.resendConfirmation')),
    onError: (error) => showToast('error', translateError(t, error)),
  });

  return <Button isCompact variant="text" label={t('passwordReset.resend')} isBusy={isPending} onPress={mutate} />;
}
