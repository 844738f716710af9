import type { ImportDataset } from '@civic/contract';

export { formatQuantity } from '../../ui/formatQuantity';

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

/** Example: "A, B, C, D and 3 more". */
export function formatShortList(items: string[]): string {
  const remainingCount = items.length - MAX_LISTED_COUNT;
  const listedItems = remainingCount > 0 ? [...items.slice(0, MAX_LISTED_COUNT), `${remainingCount} more`] : items;
  return new Intl.ListFormat('en-IN').format(listedItems);
}
