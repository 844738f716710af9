import { GpsSlashIcon } from 'phosphor-react-native/src/icons/GpsSlash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../ui/Notice';
import { useLocationRemedy } from '../useLocationRemedy';

/** Only for an alert that is no longer being sent, because a permission dialog stops the retry timer. */
export function MissingLocationNotice({ hasEarlierFix }: { hasEarlierFix: boolean }): ReactElement {
  const { t } = useTranslation();
  const remedy = useLocationRemedy();
  const message = t(hasEarlierFix ? 'sos.earlierLocationAdvice' : 'sos.noLocationAdvice');
  return <Notice tone="warning" icon={GpsSlashIcon} message={message} action={remedy} />;
}
