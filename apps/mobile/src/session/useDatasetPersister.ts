import { experimental_createQueryPersister as createQueryPersister } from '@tanstack/react-query-persist-client';
import { useMemo } from 'react';
import { useDeviceServices } from '../device/deviceServices';
import type { Storage } from '../device/storage';
import { CACHE_VERSION } from './queryCache';

/**
 * About 7,000 points of interest, or half as many with Telugu text. A larger dataset is not stored, because it would
 * take the space that drafts need.
 */
const MAX_DATASET_BYTES = 1_200_000;

type DatasetPersister = ReturnType<typeof createQueryPersister>['persisterFn'];

/**
 * Returns the `persister` option for a large public dataset. Such a query has a storage entry of its own, which is read
 * at first use and outlives the session. It neither evicts nor is evicted by the queries of the bounded cache.
 */
export function useDatasetPersister(): DatasetPersister {
  const { storage } = useDeviceServices();
  return useMemo(() => createDatasetPersister(storage), [storage]);
}

function createDatasetPersister(storage: Storage): DatasetPersister {
  async function writeDataset(key: string, text: string): Promise<void> {
    if (!isWithinSizeLimit(text)) return;
    // On a full phone the dataset stays in memory, and the previous stored copy remains.
    await storage.setItem(key, text).catch(() => undefined);
  }

  return createQueryPersister({
    storage: { getItem: storage.getItem, removeItem: storage.removeItem, setItem: writeDataset },
    serialize: serializeDataset,
    prefix: 'dataset',
    buster: CACHE_VERSION,
    maxAge: Infinity,
  }).persisterFn;
}

/** A dataset that is too large loses every field whose name ends in "Telugu", so that it still opens offline. */
function serializeDataset(dataset: object): string {
  const text = JSON.stringify(dataset);
  if (isWithinSizeLimit(text)) return text;
  return JSON.stringify(dataset, (fieldName, value: unknown) => (fieldName.endsWith('Telugu') ? undefined : value));
}

function isWithinSizeLimit(text: string): boolean {
  return new TextEncoder().encode(text).length <= MAX_DATASET_BYTES;
}
