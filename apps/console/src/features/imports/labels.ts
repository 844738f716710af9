import type { ImportDataset } from '@civic/contract';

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
