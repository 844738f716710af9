import { setImmediate } from 'node:timers/promises';

const SLICE_DURATION_MS = 5;

/** Like `Array.map`, but yields to the event loop every SLICE_DURATION_MS, because this process also serves SOS. */
export async function mapInSlices<Item, Result>(
  items: Iterable<Item>,
  mapItem: (item: Item, index: number) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  // The first item yields too, so that many short calls in a row do not add up to one long slice.
  let sliceEndMs = 0;
  for (const item of items) {
    if (performance.now() >= sliceEndMs) {
      await setImmediate();
      sliceEndMs = performance.now() + SLICE_DURATION_MS;
    }
    results.push(mapItem(item, results.length));
  }
  return results;
}
