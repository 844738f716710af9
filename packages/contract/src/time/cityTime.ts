import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

export const LANGUAGES = ['en', 'te'] as const;
export type Language = (typeof LANGUAGES)[number];

/** A Date or an ISO 8601 timestamp. */
export type Instant = Date | string;

export const CITY_TIME_ZONE = 'Asia/Kolkata';
// India has no daylight saving time, so the offset is constant.
const CITY_UTC_OFFSET_MS = 330 * millisecondsInMinute;

const FORMAT_OPTIONS = {
  time: { hour: 'numeric', minute: '2-digit', hour12: true },
  date: { day: 'numeric', month: 'short' },
  dateWithYear: { day: 'numeric', month: 'short', year: 'numeric' },
  hour: { hour: 'numeric', hour12: true },
  shortMonth: { month: 'short' },
  month: { month: 'long' },
  monthWithYear: { month: 'long', year: 'numeric' },
} as const;

// Constructing an Intl.DateTimeFormat crosses into Java on Android and is too slow to repeat for each list row.
const formatters = new Map<string, Intl.DateTimeFormat>();

export function formatInstant(instant: Instant, style: keyof typeof FORMAT_OPTIONS, language: Language): string {
  const key = `${language} ${style}`;
  const formatter =
    formatters.get(key) ?? new Intl.DateTimeFormat(`${language}-IN`, { ...FORMAT_OPTIONS[style], timeZone: 'UTC' });
  formatters.set(key, formatter);
  // Some Hermes releases for iOS reject the name "Asia/Kolkata".
  return formatter.format(shiftToCityTime(instant));
}

/** Returns a Date whose UTC fields equal the city's wall-clock fields at `instant`. */
function shiftToCityTime(instant: Instant): Date {
  return new Date(new Date(instant).getTime() + CITY_UTC_OFFSET_MS);
}

function getCityDayNumber(instant: Instant): number {
  return Math.floor(shiftToCityTime(instant).getTime() / millisecondsInDay);
}

/** Returns the start of the city's clock hour that contains `instant`. */
export function getCityHourStart(instant: Instant): Date {
  return new Date(new Date(instant).getTime() - (shiftToCityTime(instant).getTime() % millisecondsInHour));
}

/** Returns the instant at which the city's calendar day `isoDate` (YYYY-MM-DD) starts. */
export function parseCityIsoDate(isoDate: string): Date {
  return new Date(Date.parse(isoDate) - CITY_UTC_OFFSET_MS);
}

/** Unlike date-fns, this ignores daylight saving time in the device's zone. */
export function addCityDays(instant: Date, dayCount: number): Date {
  return new Date(instant.getTime() + dayCount * millisecondsInDay);
}

/** Example: "2027-01-05". */
export function formatCityIsoDate(instant: Instant): string {
  return shiftToCityTime(instant).toISOString().slice(0, 'YYYY-MM-DD'.length);
}

/** Counts the city's calendar days from `now` to `instant`: 0 is today, 1 tomorrow and -1 yesterday. */
export function getCityDayOffset(instant: Instant, now: Date): number {
  return getCityDayNumber(instant) - getCityDayNumber(now);
}

/** Example: "2:10 pm", with a no-break space. */
export function formatCityTime(instant: Instant, language: Language): string {
  return formatInstant(instant, 'time', language).replace(/\s/, '\u00a0');
}

/** Examples: "5 Jan" in the year of `now`, otherwise "21 Dec 2026". */
export function formatCityDate(instant: Instant, now: Date, language: Language): string {
  const isCurrentYear = shiftToCityTime(instant).getUTCFullYear() === shiftToCityTime(now).getUTCFullYear();
  // The Telugu pattern with a year has a comma, after the day in some ICU versions.
  return formatInstant(instant, isCurrentYear ? 'date' : 'dateWithYear', language).replace(',', '');
}

/** Example: "5 Jan, 2:10 pm". */
export function formatCityDateTime(instant: Instant, now: Date, language: Language): string {
  return `${formatCityDate(instant, now, language)}, ${formatCityTime(instant, language)}`;
}
