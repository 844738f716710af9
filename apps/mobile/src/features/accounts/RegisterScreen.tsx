import {
  PASSWORD_MISMATCH_ISSUE,
  registerCitizen,
  registerRequestSchema,
  repeatedPasswordSchema,
} from '@civic/contract/phone';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../session/useSession';
import { Button } from '../../ui/Button';
import { DiscardGuard } from '../../ui/DiscardGuard';
import { TextField } from '../../ui/fields/TextField';
import { FullScreenModal } from '../../ui/FullScreenModal';
import { Text } from '../../ui/Text';
import { PrivacyScreen } from '../profile/PrivacyScreen';
import { ContactFields, EmailField, NameField, NewPasswordFields } from './accountFields';
import { AccountFormScreen } from './AccountFormScreen';
import { useAccountForm } from './useAccountForm';

const formSchema = registerRequestSchema
  .extend({ repeatedPassword: repeatedPasswordSchema })
  .refine((values) => values.password === values.repeatedPassword, PASSWORD_MISMATCH_ISSUE);

export function RegisterScreen(): ReactElement {
  const { t } = useTranslation();
  const { connection, startSession } = useSession();
  const accountForm = useAccountForm({
    schema: formSchema,
    defaultValues: { name: '', mobile: '', areaId: '', email: '', username: '', password: '', repeatedPassword: '' },
    sendRequest: async ({ repeatedPassword, ...request }) => startSession(await registerCitizen(connection, request)),
  });

  return (
    <AccountFormScreen
      accountForm={accountForm}
      title={t('accounts.register')}
      submitLabel={t('accounts.createAccount')}
    >
      <Text color="textMuted">{t('accounts.registerIntro')}</Text>
      <NameField />
      <ContactFields />
      <EmailField nextFieldName="username" />
      <TextField
        name="username"
        nextFieldName="password"
        label={t('accounts.username')}
        hint={t('accounts.usernameHint')}
        autoComplete="username"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <NewPasswordFields name="password" onSubmit={accountForm.submitForm} />
      <PrivacyNoticeButton />
      {accountForm.isUnsent && <DiscardGuard />}
    </AccountFormScreen>
  );
}

function PrivacyNoticeButton(): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Button isCompact variant="text" label={t('privacy.title')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <FullScreenModal title={t('privacy.title')} onClose={() => setIsOpen(false)}>
          <PrivacyScreen onBack={() => setIsOpen(false)} />
        </FullScreenModal>
      )}
    </>
  );
}
