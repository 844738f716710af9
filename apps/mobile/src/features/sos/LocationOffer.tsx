import { GpsSlashIcon } from 'phosphor-react-native/src/icons/GpsSlash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OfferCard } from '../offers/OfferCard';
import { useLocationPrompt } from './useLocationPrompt';

/** Offers the location permission before an emergency, because no alert stops to ask for it. */
export function LocationOffer(): ReactElement | null {
  const { t } = useTranslation();
  const prompt = useLocationPrompt();
  if (!prompt) return null;

  const dismissalKey = prompt.isApproximate ? 'sos.isPrecisionOfferDismissed' : 'sos.isLocationOfferDismissed';
  return (
    <OfferCard
      key={dismissalKey}
      dismissalKey={dismissalKey}
      icon={GpsSlashIcon}
      tone="warning"
      title={t('sos.locationOffer.title')}
      description={t(prompt.isApproximate ? 'sos.locationOffer.approximateMessage' : 'sos.locationOffer.message')}
      action={prompt.action}
    />
  );
}
