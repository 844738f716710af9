import type { ImportDataset } from '@civic/contract';

const MAX_LISTED_COUNT = 4;

export const DATASET_LABELS: Record<ImportDataset, string> = {
  bins: 'bins',
  wifi: 'Wi-Fi hotspots',
  callbox: 'call boxes',
  toilet: 'toilets',
  keyLocation: 'key locations',
  contacts: 'contacts',
  areas: 'areas',
  metrics: 'city figures',
};

/** Examples: "1 row", "1,200 rows". */
export function formatQuantity(count: number, noun: string): string {
  return `${count.toLocaleString('en-IN')} ${noun}${count === 1 ? '' : 's'}`;
}

/** Example: "A, B, C, D and 3 more". */
export function formatShortList(items: string[]): string {
  const remainingCount = items.length - MAX_LISTED_COUNT;
  const listedItems = remainingCount > 0 ? [...items.slice(0, MAX_LISTED_COUNT), `${remainingCount} more`] : items;
  return new Intl.ListFormat('en-IN').format(listedItems);
}
