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
