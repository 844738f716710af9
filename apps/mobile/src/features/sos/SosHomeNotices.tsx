import type { ReactElement } from 'react';
import { AlertBanners } from './AlertBanners';
import { LocationOffer } from './LocationOffer';
import { useHasActiveAlert } from './useSos';

export function SosHomeNotices(): ReactElement {
  return useHasActiveAlert() ? <AlertBanners /> : <LocationOffer />;
}
