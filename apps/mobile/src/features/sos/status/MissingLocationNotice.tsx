import { GpsSlashIcon } from 'phosphor-react-native/src/icons/GpsSlash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../ui/Notice';
import { useLocationRemedy } from '../useLocationRemedy';

/** Only for an alert that is no longer being sent, because a permission dialog stops the retry timer. */
export function MissingLocationNotice(): ReactElement {
  const { t } = useTranslation();
  const remedy = useLocationRemedy();
  return <Notice tone="warning" icon={GpsSlashIcon} message={t('sos.noLocationAdvice')} action={remedy} />;
}
