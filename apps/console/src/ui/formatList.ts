const MAX_SHORT_LIST_LENGTH = 4;

const listFormat = new Intl.ListFormat('en-IN');

/** Example: "name, wards and department". */
export function formatList(items: string[]): string {
  return listFormat.format(items);
}

/** Example: "A, B, C, D and 3 more". */
export function formatShortList(items: string[]): string {
  const remainingCount = items.length - MAX_SHORT_LIST_LENGTH;
  return formatList(remainingCount > 0 ? [...items.slice(0, MAX_SHORT_LIST_LENGTH), `${remainingCount} more`] : items);
}
