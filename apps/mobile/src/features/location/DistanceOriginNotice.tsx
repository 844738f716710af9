import { GpsFixIcon } from 'phosphor-react-native/src/icons/GpsFix';
import { GpsSlashIcon } from 'phosphor-react-native/src/icons/GpsSlash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/i18n';
import { Notice } from '../../ui/Notice';
import { getLocalName } from '../city/cityLabels';
import type { DistanceOrigin } from './useDistanceOrigin';

/** While `origin.fix` is undefined, names the fallback position and offers `requestFix`. */
export function DistanceOriginNotice({ origin }: { origin: DistanceOrigin }): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const { fix, failure, lastKnownFix, homeArea, requestFix } = origin;
  if (fix) return null;

  const areaText = homeArea
    ? t('distanceOrigin.homeArea', { area: getLocalName(homeArea, language) })
    : t('distanceOrigin.cityCenter');
  const originText = lastKnownFix ? t('distanceOrigin.lastKnownFix') : areaText;
  if (!failure)
    return <Notice tone="info" icon={GpsFixIcon} message={`${t('distanceOrigin.locating')} ${originText}`} />;
  const action = { label: t(`location.failures.${failure}.action`), onPress: () => void requestFix() };
  const icon = failure === 'notAsked' ? GpsFixIcon : GpsSlashIcon;
  return <Notice tone="info" icon={icon} message={originText} action={action} />;
}
