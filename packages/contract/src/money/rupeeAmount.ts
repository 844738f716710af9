import { createNumberSchema, parseGroupedNumber } from '../validation/numbers';

/** One lakh crore. Paise stay exact in a double up to this amount. */
const MAX_RUPEES = 1e12;
const AMOUNT = /^(?:₹|rs\.?|inr)?\s*([\d.,\s]*\d)\s*(?:(cr\.?|crores?)|(lakhs?|lacs?)|\/-)?$/i;

/** Accepts "₹48,20,00,000", "Rs. 4,210.50/-" and "48.2 crore". */
export const rupeeAmountSchema = createNumberSchema({
  parseText: parseRupees,
  isValid: (rupees) => rupees >= 0 && rupees <= MAX_RUPEES && Number(rupees.toFixed(2)) === rupees,
  errorCode: 'invalidAmount',
});

function parseRupees(text: string): number {
  const [, digits = '', crore, lakh] = AMOUNT.exec(text) ?? [];
  const exponent = crore ? 7 : lakh ? 5 : 0;
  // Multiplication would be inexact: 1.1 * 1e5 is 110000.00000000001.
  return Number(`${parseGroupedNumber(digits)}e${exponent}`);
}
