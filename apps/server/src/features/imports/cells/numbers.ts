import { CellProblem } from './cellSchema';

/** 1234,5 or 1.234,50 or 1 234,5. Three digits after the comma would be a group of thousands. */
const DECIMAL_COMMA = /^(?:\d+|\d{1,3}(?:[. ]\d{3})+),\d{1,2}$/;
/** 1.234.567. A single point would be a decimal separator. */
const POINT_GROUPING = /^\d{1,3}(?:\.\d{3}){2,}$/;
const EXPONENT_NOTATION = /^\d(?:[.,]\d+)?e[+-]?\d+$/i;
const NUMBER_IN_TEXT = /\d(?:[\d., ]*\d)?(?:e[+-]?\d+)?/i;

/** A spreadsheet keeps this many significant digits of a number. */
const SPREADSHEET_PRECISION = 15;

export const RETYPE_ADVICE = 'Format the column as Text and type it again.';
export const AMBIGUOUS_NUMBER = new CellProblem(
  'could have decimals or thousands. Write it without a thousands separator, and with a point before any decimals.',
);

/** Rewrites the number in `text` from a spreadsheet's notation to the one that the forms' schemas accept. */
export function normalizeNumber(text: string): string {
  return text.replace(NUMBER_IN_TEXT, (number) => {
    if (EXPONENT_NOTATION.test(number)) return String(Number(number.replace(',', '.')));
    if (DECIMAL_COMMA.test(number) || POINT_GROUPING.test(number)) return number.replace(/[. ]/g, '').replace(',', '.');
    return number;
  });
}

/** Like `normalizeNumber`, for rupees and counts. Neither has three decimals, so 12.500 may mean 12,500. */
export function normalizeQuantity(text: string): string | CellProblem {
  return /^\D*\d{1,3}\.\d{3}\D*$/.test(text) ? AMBIGUOUS_NUMBER : normalizeNumber(text);
}

/** Undoes what storing an identifier as a number does to it: 530017.0 and 5.30017E+05 become 530017. */
export function restoreDigits(text: string): string | CellProblem {
  if (!EXPONENT_NOTATION.test(text) || !text.includes('+')) return text.replace(/^(\d+)\.0$/, '$1');
  const digits = normalizeNumber(text);
  const significantDigitCount = text.replace(/[.,]|e.*/gi, '').length;
  if (significantDigitCount >= digits.length) return digits;
  return new CellProblem(`has lost digits, because the spreadsheet shortened it. ${RETYPE_ADVICE}`);
}

/** Returns what a spreadsheet makes of `text` if it reads as a number: 0032 becomes 32, and 18.10 becomes 18.1. */
export function convertLikeNumberCell(text: string): string {
  return /^\d+(?:\.\d+)?(?:e\d\d?)?$/i.test(text)
    ? String(Number(Number(text).toPrecision(SPREADSHEET_PRECISION)))
    : text;
}
