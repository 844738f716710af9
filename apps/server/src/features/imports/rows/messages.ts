import type { FieldErrorCode } from '@civic/contract';
import { getExcerpt } from '../files/sheet';

/** Each completes a sentence that starts with the cell's text. */
const PROBLEM_PHRASES: Partial<Record<string, string>> = {
  tooLong: 'is too long. Shorten it.',
  invalidCharacters: 'has hidden characters that cannot be saved. Type it again.',
  invalidBinId: 'is not a bin number. Use English letters, digits and dashes, like 18-032.',
  invalidWardNo: 'is not a ward number, like 18.',
  swappedCoordinates: 'has latitude and longitude swapped. The latitude is the smaller number.',
  outsideCity: 'is outside the city. Check the latitude and longitude.',
  invalidPhone: 'is not one phone number. Give a single number, without an extension.',
  invalidEmail: 'is not one email address, like name@example.org.',
  invalidPostcode: 'is not a PIN code of 6 digits.',
  invalidMonth: 'is not a month, like Mar 2026. For street lights, write Working or Faulty.',
  futureMonth: 'is a month that has not begun.',
  invalidAmount: 'is not an amount in rupees with at most 2 decimals, like 4,12,500.50.',
  invalidCount: 'is not a whole number of lights.',
} satisfies Partial<Record<FieldErrorCode, string>>;

/** Formats the `message` of a FieldProblem. `cellText` is undefined for an empty cell. */
export function describeProblem(message: string, fieldLabel: string, cellText: string | undefined): string {
  if (message === 'phoneOrEmailRequired') return 'Give a phone number or an email address.';
  if (cellText === undefined) return `${fieldLabel} has no value.`;
  return `“${getExcerpt(cellText)}” ${PROBLEM_PHRASES[message] ?? message}`;
}

export function describePossibleChange(recordDescription: string): string {
  return `could be new, or a change to the saved ${recordDescription}. If it is new, list both in the file. If not, edit the saved one first.`;
}
