import { changePassword, changePasswordFormSchema } from '@civic/contract/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useConnection } from '../../session/useSession';
import { PasswordField } from '../../ui/fields/PasswordField';
import { Text } from '../../ui/Text';
import { NewPasswordFields } from '../accounts/accountFields';
import { AccountFormScreen } from '../accounts/AccountFormScreen';
import { useAccountForm } from '../accounts/useAccountForm';
import { closeWithToast } from './closeWithToast';

export function ChangePasswordScreen(): ReactElement {
  const { t } = useTranslation();
  const connection = useConnection();
  const accountForm = useAccountForm({
    schema: changePasswordFormSchema,
    defaultValues: { currentPassword: '', newPassword: '', repeatedPassword: '' },
    sendRequest: ({ repeatedPassword, ...request }) => changePassword(connection, request),
    onSuccess: () => closeWithToast(t('accounts.passwordChanged')),
  });

  return (
    <AccountFormScreen accountForm={accountForm} title={t('profile.changePassword')} submitLabel={t('common.save')}>
      <Text color="textMuted">{t('profile.changePasswordIntro')}</Text>
      <PasswordField
        name="currentPassword"
        nextFieldName="newPassword"
        label={t('profile.currentPassword')}
        hint={t('profile.currentPasswordHint')}
        autoComplete="current-password"
      />
      <NewPasswordFields name="newPassword" onSubmit={accountForm.submitForm} />
    </AccountFormScreen>
  );
}
