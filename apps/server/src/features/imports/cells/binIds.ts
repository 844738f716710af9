import { parseSerialDate } from './months';
import { convertLikeNumberCell } from './numbers';

const DAY = String.raw`(?:[0-2]?\d|3[01])`;
const MONTH_NAME = '(?:Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sept?|Oct|Nov|Dec)';
const YEAR = String.raw`(?:19|20)\d\d`;
/** What a spreadsheet makes of an ID such as 7-12. In these patterns a dash stands for any separator. */
const DATE_PATTERNS = [
  `${YEAR}-[01]\\d-[0-3]\\d`, // A date cell
  `${DAY}-${DAY}-${YEAR}`, // 07-12-2026, 7/12/2026
  `${DAY}-${MONTH_NAME}(?:-\\d\\d|-${YEAR})?`, // 07-Dec, 7 Dec 2026
  `${MONTH_NAME}-\\d\\d?(?:-${YEAR})?`, // Jul-12
].map((pattern) => new RegExp(`^${pattern}$`));

export function isDate(id: string): boolean {
  const dashedId = id.replace(/[ ./]+/g, '-');
  return DATE_PATTERNS.some((pattern) => pattern.test(dashedId));
}

/** Drops the zeros that a spreadsheet drops: "0032" becomes "32", "18.10" "18-1", and "01/02/03" "1-2-3". */
export function normalizeId(id: string): string {
  const groups =
    convertLikeNumberCell(id)
      .toLowerCase()
      .match(/[a-z]+|\d+/g) ?? [];
  return groups.map((group) => group.replace(/^0+(?=\d)/, '')).join('-');
}

/** Returns the normalized IDs that a spreadsheet could have made `id` from: 07/12/26 and 46363 may be 7-12 or 12-7. */
export function getPossibleIds(id: string): string[] {
  const serialDate = parseSerialDate(id);
  const match = serialDate ? /^20[2-4]\d-(\d\d)-(\d\d)$/.exec(serialDate) : /^(\d\d?)\D(\d\d?)\D\d\d$/.exec(id);
  const dateIds = match ? [`${match[1]}-${match[2]}`, `${match[2]}-${match[1]}`] : [];
  return [id, ...dateIds].map(normalizeId);
}
