import * as z from 'zod';
import { buildErrorParams } from './fieldErrors';

const TELUGU_ZERO_CODE_POINT = 0x0c66;
// Zero-width space, direction marks and byte-order mark, which pasting from contacts and chat apps inserts.
// The joiners U+200C and U+200D are absent: Telugu spelling uses them.
const INVISIBLE_CHARACTERS = /[\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g;
// Half of a surrogate pair, which a length limit leaves of an emoji. PostgreSQL refuses it in JSON.
const LONE_SURROGATE = /[\ud800-\udfff]/gu;
// Control characters other than tab and line feed. PostgreSQL cannot store U+0000.
const CONTROL_CHARACTER = /[^\t\n\u0020-\u007e\u00a0-\uffff]/;

export function normalizeText(text: string): string {
  return text
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(LONE_SURROGATE, '\ufffd')
    .replace(/\r\n?/g, '\n')
    .normalize('NFC')
    .trim();
}

export function convertTeluguDigits(text: string): string {
  return text.replace(/[\u0c66-\u0c6f]/g, (digit) => String(digit.charCodeAt(0) - TELUGU_ZERO_CODE_POINT));
}

/** The joiners are invisible, and keyboards differ in inserting them, so a search must ignore them. */
export function removeJoiners(text: string): string {
  return text.replace(/\u200c|\u200d/g, '');
}

/** Counts Unicode code points, the unit of every text length limit. */
export function countCharacters(text: string): number {
  return [...text].length;
}

/** Builds the schema of a free-text field. The length limits apply after `normalizeText`. */
export function createTextSchema(minLength: number, maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite(normalizeText)
    .refine((text) => minLength === 0 || text !== '', buildErrorParams('required'))
    .refine((text) => countCharacters(text) >= minLength, buildErrorParams('tooShort'))
    .refine((text) => countCharacters(text) <= maxLength, { ...buildErrorParams('tooLong'), abort: true })
    .refine((text) => !CONTROL_CHARACTER.test(text), buildErrorParams('invalidCharacters'));
}

/** Optional Telugu text in a response. Empty text is omitted, which keeps the lists that phones store small. */
export const teluguTextSchema = z
  .string()
  .transform((text) => text || undefined)
  .optional();
