import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { goBack } from '../../ui/goBack';
import { TileRow } from '../../ui/TileRow';
import { ContactFields, NameField } from '../accounts/accountFields';
import { AccountFormScreen } from '../accounts/AccountFormScreen';
import { useCityConfig } from '../city/cityQueries';
import { EmergencyCallButton } from '../city/EmergencyCallButton';
import { useProfileForm } from './useProfileForm';

/** Asks a migrated portal user for a mobile number and an area. The app works without them, SOS included. */
export function CompleteProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const { emergencyNumber } = useCityConfig();
  const accountForm = useProfileForm();

  return (
    <AccountFormScreen
      accountForm={accountForm}
      title={t('profile.completeTitle')}
      submitLabel={t('common.save')}
      headerAction={<Button isCompact variant="text" label={t('profile.skip')} onPress={goBack} />}
      footerAction={<EmergencyCallButton phoneNumber={emergencyNumber} />}
    >
      <Card>
        <TileRow
          icon={CheckCircleIcon}
          tone="success"
          title={t('profile.signedIn')}
          description={t('profile.completeIntro')}
        />
      </Card>
      <NameField />
      <ContactFields />
    </AccountFormScreen>
  );
}
