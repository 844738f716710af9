import { formatInstant, LANGUAGES } from '@civic/contract';
import { millisecondsInDay } from 'date-fns/constants';
import { CellProblem } from './cellSchema';

/** Spreadsheets store a date as the number of days since this one. */
const SERIAL_DATE_EPOCH_MS = Date.UTC(1899, 11, 30);
const TIME_OF_DAY = /[t ]\d{1,2}:\d\d.*$/;
const MIN_ABBREVIATION_LENGTH = 3;
const MONTH_NAMES = Array.from({ length: 12 }, (_, index) =>
  LANGUAGES.map((language) => formatInstant(new Date(Date.UTC(2000, index)), 'month', language).toLowerCase()),
);

/** In these patterns a space stands for any separator. */
const MONTH_PATTERNS = [
  /^(?<year>\d{4}) (?<month>\S+)(?: \d\d?)?$/, // 2026-03, 2026/03/31, 2026 March
  /^(?<month>\S+) (?<year>\d{4})$/, // 03/2026, March 2026
  /^(?<month>\D+) (?<year>\d\d)$/, // Mar-26
  /^(?<month>\D+) \d\d? (?<year>\d{4})$/, // March 31, 2026
  /^\d\d? (?<month>\D+) (?<year>\d\d|\d{4})$/, // 31-Mar-26
];
const NUMERIC_DATE_PATTERNS = [
  /^(?<day>\d\d?) (?<month>\d\d?) (?<year>\d\d|\d{4})$/, // 31/03/2026
  /^(?<month>\d\d?) (?<day>\d\d?) (?<year>\d\d|\d{4})$/, // 3/31/2026
];

/** Returns a function that converts a date or a month among `columnTexts` to "2026-03". */
export function createMonthParser(columnTexts: string[]): (text: string) => string | CellProblem {
  const unambiguousPatterns = NUMERIC_DATE_PATTERNS.filter((pattern) => isUnambiguousOrder(pattern, columnTexts));
  const patterns = [
    ...MONTH_PATTERNS,
    ...(unambiguousPatterns.length === 1 ? unambiguousPatterns : NUMERIC_DATE_PATTERNS),
  ];
  return (text) => parseMonth(text, patterns);
}

/** Read in the other order, the column would have a month above 12, or every row in January. */
function isUnambiguousOrder(pattern: RegExp, columnTexts: string[]): boolean {
  const dates = columnTexts
    .map((text) => pattern.exec(normalizeDate(text))?.groups)
    .filter((date) => date !== undefined);
  const hasSeveralMonths = new Set(dates.map(({ month }) => Number(month))).size > 1;
  return dates.some(({ day }) => Number(day) > 12) || (hasSeveralMonths && dates.every(({ day }) => Number(day) === 1));
}

function normalizeDate(text: string): string {
  return text
    .toLowerCase()
    .replace(TIME_OF_DAY, '')
    .replace(/[\s,./'’-]+/g, ' ');
}

/** Converts a date cell that has lost its format, such as 46082, to "2026-03-01". */
export function parseSerialDate(text: string): string | undefined {
  if (!/^\d{5}$/.test(text)) return undefined;
  return new Date(SERIAL_DATE_EPOCH_MS + Number(text) * millisecondsInDay).toISOString().slice(0, 10);
}

function parseMonth(text: string, patterns: RegExp[]): string | CellProblem {
  const serialDate = parseSerialDate(text);
  if (serialDate) return serialDate.slice(0, 7);

  const [month, otherMonth] = new Set(patterns.flatMap((pattern) => matchMonth(pattern, normalizeDate(text)) ?? []));
  if (otherMonth)
    return new CellProblem('could have the day or the month first. Write the month’s name, like Mar 2026.');
  return month ?? new CellProblem('invalidMonth');
}

function matchMonth(pattern: RegExp, words: string): string | null {
  const { year, month } = pattern.exec(words)?.groups ?? {};
  if (!year || !month) return null;
  const matchesName = (name: string): boolean =>
    name === month || (month.length >= MIN_ABBREVIATION_LENGTH && name.startsWith(month));
  const monthNumber = /^\d\d?$/.test(month)
    ? Number(month)
    : MONTH_NAMES.findIndex((names) => names.some(matchesName)) + 1;
  return monthNumber >= 1 && monthNumber <= 12
    ? `${year.padStart(4, '20')}-${String(monthNumber).padStart(2, '0')}`
    : null;
}
