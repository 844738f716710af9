import { changeEmail, changeEmailRequestSchema } from '@civic/contract/phone';
import { EnvelopeSimpleIcon } from 'phosphor-react-native/src/icons/EnvelopeSimple';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount, useConnection } from '../../session/useSession';
import { Card } from '../../ui/Card';
import { DetailRow } from '../../ui/DetailRow';
import { CurrentPasswordField, EmailField } from '../accounts/accountFields';
import { AccountFormScreen } from '../accounts/AccountFormScreen';
import { useAccountForm } from '../accounts/useAccountForm';
import { closeWithToast } from './closeWithToast';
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
        <DetailRow icon={EnvelopeSimpleIcon} label={t('profile.currentEmail')} text={user.email} />
      </Card>
      <EmailField label={t('profile.newEmail')} hint={t('profile.newEmailHint')} nextFieldName="password" />
      <CurrentPasswordField hint={t('profile.passwordCheckHint')} onSubmit={accountForm.submitForm} />
    </AccountFormScreen>
  );
}
