import { formatCityIsoDate, getCityDayOffset } from '../time/cityTime';

/** A constant, so that a stored draft never becomes invalid as time passes. */
export const MIN_QUARANTINE_START = '2020-01-01';

/** Returns the city's calendar date at `now` as YYYY-MM-DD: a quarantine cannot start in the future. */
export function getMaxQuarantineStart(now: Date): string {
  return formatCityIsoDate(now);
}

/** Returns the day of the quarantine on which the server received `entry`. `quarantineStart` is day 1. */
export function getQuarantineDayNo(entry: { quarantineStart: string; updatedAt: string }): number {
  return getCityDayOffset(entry.updatedAt, new Date(entry.quarantineStart)) + 1;
}
