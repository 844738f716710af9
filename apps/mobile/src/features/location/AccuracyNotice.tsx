import { MAX_ACCURATE_RADIUS_M } from '@civic/contract/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../ui/Notice';
import type { ChosenLocation } from './chosenLocation';

/** Warns about a GPS position whose accuracy is unknown, or worse than MAX_ACCURATE_RADIUS_M. */
export function AccuracyNotice({ location }: { location: ChosenLocation | null }): ReactElement | null {
  const { t } = useTranslation();
  if (location?.source !== 'gps') return null;
  if (location.accuracyM === null) return <Notice tone="warning" message={t('location.unknownAccuracy')} />;
  if (location.accuracyM <= MAX_ACCURATE_RADIUS_M) return null;
  return <Notice tone="warning" message={t('location.inaccurate', { accuracyM: Math.ceil(location.accuracyM) })} />;
}
