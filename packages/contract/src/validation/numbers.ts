import * as z from 'zod';
import { type FieldErrorCode, reportAs } from './fieldErrors';
import { convertTeluguDigits, normalizeText } from './text';

/** Digits without grouping, or grouped as 12,34,567 or 1,234,567, with an optional decimal fraction. */
const GROUPED_NUMBER = /^(?:\d+|[1-9]\d{0,2}(?:[,\s]\d{2,3})*[,\s]\d{3})(?:\.\d+)?$/;

interface NumberRule {
  /** Returns NaN if `text` is not a number. */
  parseText: (text: string) => number;
  isValid: (value: number) => boolean;
  errorCode: FieldErrorCode;
}

/** Returns NaN for any other text, such as "4,5", whose comma could be a decimal separator or a typing error. */
export function parseGroupedNumber(text: string): number {
  return GROUPED_NUMBER.test(text) ? Number(text.replace(/[,\s]/g, '')) : NaN;
}

/** Builds the schema of a required number that arrives as a number or as typed text. */
export function createNumberSchema({ parseText, isValid, errorCode }: NumberRule): z.ZodType<number, number | string> {
  return z
    .union([z.number(), z.string().overwrite(normalizeText)], reportAs(errorCode))
    .refine((input) => input !== '', reportAs('required'))
    .transform((input) => (typeof input === 'number' ? input : parseText(convertTeluguDigits(input))))
    .refine(isValid, reportAs(errorCode));
}

export function createIntegerSchema(
  { min, max }: { min: number; max: number },
  errorCode: FieldErrorCode,
  parseText = parseGroupedNumber,
): z.ZodType<number, number | string> {
  const isValid = (value: number): boolean => Number.isInteger(value) && value >= min && value <= max;
  return createNumberSchema({ parseText, isValid, errorCode });
}
