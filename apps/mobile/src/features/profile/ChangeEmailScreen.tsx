import { changeEmail, changeEmailRequestSchema } from '@civic/contract/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount, useConnection } from '../../session/useSession';
import { Card } from '../../ui/Card';
import { CurrentPasswordField, EmailField } from '../accounts/accountFields';
import { AccountFormScreen } from '../accounts/AccountFormScreen';
import { useAccountForm } from '../accounts/useAccountForm';
import { closeWithToast } from './closeWithToast';
import { EmailRow } from './EmailRow';
import { useStoreUser } from './useStoreUser';

export function ChangeEmailScreen(): ReactElement {
  const { t } = useTranslation();
  const { user } = useAccount();
  const connection = useConnection();
  const storeUser = useStoreUser();
  const accountForm = useAccountForm({
    schema: changeEmailRequestSchema,
    defaultValues: { email: '', password: '' },
    sendRequest: async (request) => storeUser(await changeEmail(connection, request)),
    onSuccess: () => closeWithToast(t('profile.emailChanged')),
  });

  return (
    <AccountFormScreen accountForm={accountForm} title={t('profile.changeEmail')} submitLabel={t('common.save')}>
      <Card>
        <EmailRow label={t('profile.currentEmail')} email={user.email} />
      </Card>
      <EmailField label={t('profile.newEmail')} hint={t('profile.newEmailHint')} nextFieldName="password" />
      <CurrentPasswordField hint={t('profile.passwordCheckHint')} onSubmit={accountForm.submitForm} />
    </AccountFormScreen>
  );
}
