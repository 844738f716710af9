import { type ForgotPasswordRequest, forgotPasswordRequestSchema, requestPasswordReset } from '@civic/contract/phone';
import { router, useLocalSearchParams } from 'expo-router';
import { KeyIcon } from 'phosphor-react-native/src/icons/Key';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useConnection } from '../../session/useSession';
import { Button } from '../../ui/Button';
import { IconTile } from '../../ui/IconTile';
import { StateMessage } from '../../ui/StateMessage';
import { useIsShortWindow } from '../../ui/windowSize';
import { EmailField } from './accountFields';
import { AccountFormScreen } from './AccountFormScreen';
import { useAccountForm } from './useAccountForm';

export function ForgotPasswordScreen(): ReactElement {
  const { t } = useTranslation();
  const connection = useConnection();
  const isShortWindow = useIsShortWindow();
  const accountForm = useAccountForm({
    schema: forgotPasswordRequestSchema,
    defaultValues: forgotPasswordRequestSchema.safeParse(useLocalSearchParams()).data ?? { email: '' },
    sendRequest: (request) => requestPasswordReset(connection, request),
    onSuccess: openResetScreen,
  });
  // A phone with little memory ends the app while its user reads the mail, and a new request would replace the code.
  const continueWithExistingCode = accountForm.form.handleSubmit(openResetScreen);

  return (
    <AccountFormScreen
      accountForm={accountForm}
      title={t('passwordReset.forgotTitle')}
      submitLabel={t('passwordReset.sendCode')}
    >
      <StateMessage
        illustration={!isShortWindow && <IconTile icon={KeyIcon} tone="warning" size={72} />}
        title={t('passwordReset.forgotHeading')}
        message={t('passwordReset.forgotIntro')}
      />
      <EmailField hint={t('passwordReset.portalHint')} returnKeyType="send" onSubmitEditing={accountForm.submitForm} />
      <Button
        isCompact
        variant="text"
        label={t('passwordReset.enterExistingCode')}
        onPress={continueWithExistingCode}
      />
    </AccountFormScreen>
  );
}

function openResetScreen({ email }: ForgotPasswordRequest): void {
  router.navigate({ pathname: '/reset-password', params: { email } });
}
