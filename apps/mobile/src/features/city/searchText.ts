import { convertTeluguDigits, normalizeText, removeJoiners } from '@civic/contract/phone';

/** Apply this to both the search and the searched text. It removes the differences that depend on the keyboard. */
export function normalizeSearchText(text: string): string {
  return removeJoiners(convertTeluguDigits(normalizeText(text))).toLowerCase();
}
