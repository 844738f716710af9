import * as z from 'zod';
import { type FieldErrorCode, buildErrorParams } from './fieldErrors';
import { convertTeluguDigits, normalizeText } from './text';

const MAX_NUMBER_TEXT_LENGTH = 60;

/** Digits without grouping, or grouped as 12,34,567 or 1,234,567, with an optional decimal fraction. */
const GROUPED_NUMBER = /^(?:\d+|[1-9]\d{0,2}(?:[,\s]\d{2,3})*[,\s]\d{3})(?:\.\d+)?$/;

/** No count or rupee amount has three decimal places, so 12.500 may mean 12,500. */
const POINT_BEFORE_THREE_DIGITS = /^\d{1,3}\.\d{3}$/;

interface NumberRule {
  /** Returns NaN if `text` is not a number. */
  parseText: (text: string) => number;
  isValid: (value: number) => boolean;
  errorCode: FieldErrorCode;
}

/** Returns the number in `text` times 10 to the power of `exponent`, or NaN if `text` is ambiguous, like "4,5". */
export function parseGroupedNumber(text: string, exponent = 0): number {
  if (!GROUPED_NUMBER.test(text) || (exponent === 0 && POINT_BEFORE_THREE_DIGITS.test(text))) return NaN;
  // Multiplication would be inexact: 1.1 * 1e5 is 110000.00000000001.
  return Number(`${text.replace(/[,\s]/g, '')}e${exponent}`);
}

/** Builds the schema of a required number that arrives as a number or as typed text. */
export function createNumberSchema({ parseText, isValid, errorCode }: NumberRule): z.ZodType<number, number | string> {
  return z
    .union([z.number(), z.string().overwrite(normalizeText)], buildErrorParams(errorCode))
    .refine((input) => input !== '', buildErrorParams('required'))
    .refine((input) => String(input).length <= MAX_NUMBER_TEXT_LENGTH, buildErrorParams('tooLong'))
    .transform((input) => (typeof input === 'number' ? input : parseText(convertTeluguDigits(input))))
    .refine(isValid, buildErrorParams(errorCode));
}

export function createIntegerSchema(
  { min, max }: { min: number; max: number },
  errorCode: FieldErrorCode,
  parseText = parseGroupedNumber,
): z.ZodType<number, number | string> {
  const isValid = (value: number): boolean => Number.isInteger(value) && value >= min && value <= max;
  return createNumberSchema({ parseText, isValid, errorCode });
}
