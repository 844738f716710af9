import type { TFunction } from 'i18next';

/** Examples: "240 m", "1.1 km". */
export function formatDistance(t: TFunction, distanceM: number): string {
  const roundedM = Math.max(10, Math.round(distanceM / 10) * 10);
  if (roundedM < 1_000) return t('common.metres', { distance: roundedM });
  return t('common.kilometres', { distance: Math.round(distanceM / 100) / 10 });
}
