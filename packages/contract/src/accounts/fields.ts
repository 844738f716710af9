import * as z from 'zod';
import { buildErrorParams } from '../validation/fieldErrors';
import { convertTeluguDigits, countCharacters, createTextSchema } from '../validation/text';

export const RESET_CODE_LENGTH = 8;
export const RESET_CODE_TTL_MINUTES = 15;
export const MAX_RESET_ATTEMPT_COUNT = 5;
const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 256;
export const MAX_NAME_LENGTH = 100;
const MAX_IDENTIFIER_LENGTH = 254;

/** A username or an email address, without the format rules of either. */
export const identifierSchema = createTextSchema(1, MAX_IDENTIFIER_LENGTH).overwrite(convertTeluguDigits);

export const usernameSchema = identifierSchema.regex(/^\w{4,20}$/, buildErrorParams('invalidUsername'));

export const emailSchema = identifierSchema.toLowerCase().regex(z.regexes.email, buildErrorParams('invalidEmail'));

export const nameSchema = createTextSchema(1, MAX_NAME_LENGTH)
  .overwrite((name) => name.replace(/\s+/g, ' '))
  .regex(/^\p{L}(?:[\p{L}\p{M} .,'’()/-]|\u200c|\u200d)*$/u, buildErrorParams('invalidName'));

export const mobileSchema = createTextSchema(1, MAX_IDENTIFIER_LENGTH)
  .overwrite(normalizeMobile)
  .regex(/^[6-9]\d{9}$/, buildErrorParams('invalidMobile'));

/** Not trimmed. NFC makes the same text from two keyboards hash alike. */
export const existingPasswordSchema = z
  .string()
  .normalize('NFC')
  .min(1, buildErrorParams('required'))
  .max(MAX_PASSWORD_LENGTH, buildErrorParams('tooLong'));

export const newPasswordSchema = existingPasswordSchema.refine(isStrongPassword, buildErrorParams('weakPassword'));

/** The second entry of a new password. Only forms have it. */
export const repeatedPasswordSchema = z.string().normalize('NFC').min(1, buildErrorParams('required'));

/** The parameters of the refinement that compares `repeatedPassword` with the new password. */
export const PASSWORD_MISMATCH_ISSUE = { ...buildErrorParams('passwordMismatch'), path: ['repeatedPassword'] };

export const resetCodeSchema = createTextSchema(1, MAX_IDENTIFIER_LENGTH)
  .overwrite((code) => convertTeluguDigits(code).replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${RESET_CODE_LENGTH}}$`), buildErrorParams('invalidResetCode'));

function isStrongPassword(password: string): boolean {
  return countCharacters(password) >= MIN_PASSWORD_LENGTH && /\p{L}/u.test(password) && /\p{Nd}/u.test(password);
}

/** Removes separators, and a country prefix (+91, 0091, 91) or trunk prefix (0) that precedes ten digits. */
function normalizeMobile(text: string): string {
  return convertTeluguDigits(text)
    .replace(/[\s().\u2010-\u2015-]/g, '')
    .replace(/^(?:\+91|0{0,2}91)?0?(?=\d{10}$)/, '');
}

/** Example: "90000 00017". */
export function formatMobile(mobile: string): string {
  return `${mobile.slice(0, 5)} ${mobile.slice(5)}`;
}
