import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DiscardGuard } from '../../ui/DiscardGuard';
import { Text } from '../../ui/Text';
import { ContactFields, NameField } from '../accounts/accountFields';
import { AccountFormScreen } from '../accounts/AccountFormScreen';
import { useProfileForm } from './useProfileForm';

export function EditProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const accountForm = useProfileForm();

  return (
    <AccountFormScreen accountForm={accountForm} title={t('profile.edit')} submitLabel={t('common.save')}>
      <Text color="textMuted">{t('profile.editIntro')}</Text>
      <NameField />
      <ContactFields />
      {accountForm.isUnsent && <DiscardGuard />}
    </AccountFormScreen>
  );
}
