import { createNumberSchema, parseGroupedNumber } from '../validation/numbers';

/** One lakh crore. Paise stay exact in a double up to this amount. */
export const MAX_RUPEES = 1e12;
const LAKH_EXPONENT = 5;
const CRORE_EXPONENT = 7;
const AMOUNT = /^(?:₹|rs\.?|inr)?\s*([\d.,\s]*\d)\s*(?:(cr\.?|crores?)|(lakhs?|lacs?)|\/-)?$/i;

/** Accepts "₹48,20,00,000", "Rs. 4,210.50/-" and "48.2 crore". */
export const rupeeAmountSchema = createNumberSchema({
  parseText: parseRupees,
  isValid: (rupees) => rupees >= 0 && rupees <= MAX_RUPEES && Number(rupees.toFixed(2)) === rupees,
  errorCode: 'invalidAmount',
});

function parseRupees(text: string): number {
  const [, digits = '', crore, lakh] = AMOUNT.exec(text) ?? [];
  if (crore) return parseGroupedNumber(digits, CRORE_EXPONENT);
  return parseGroupedNumber(digits, lakh ? LAKH_EXPONENT : 0);
}
