import { getAirLevel } from '@civic/contract/phone';
import type { TFunction } from 'i18next';

/** Example: "86 · Satisfactory". */
export function formatAqi(t: TFunction, aqi: number | null): string {
  if (aqi === null) return t('airQuality.noValue');
  return `${aqi} · ${t(`airQuality.bands.${getAirLevel('aqi', aqi).band}`)}`;
}
