import { setImmediate } from 'node:timers/promises';

const SLICE_DURATION_MS = 5;

/** Like `Array.map`, but yields to the event loop every SLICE_DURATION_MS, because this process also serves SOS. */
export async function mapInSlices<Item, Result>(
  items: Iterable<Item>,
  mapItem: (item: Item, index: number) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  let sliceStartMs = performance.now();
  for (const item of items) {
    results.push(mapItem(item, results.length));
    if (performance.now() - sliceStartMs < SLICE_DURATION_MS) continue;
    await setImmediate();
    sliceStartMs = performance.now();
  }
  return results;
}
