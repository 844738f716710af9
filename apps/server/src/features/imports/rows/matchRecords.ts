import { mapInSlices } from '../mapInSlices';
import type { Importer } from './importer';

/** Returns the stored record that each key of `rowsByKey` refers to. A row that describes a new record has no entry. */
export async function matchRecords<Row, Stored extends Row>(
  importer: Importer<Row, Stored>,
  rowsByKey: Map<string, { value: Row }>,
): Promise<Map<string, Stored>> {
  const { storedRecords, getKey, getPartialKey, isCorrection = () => true } = importer;
  const matches = new Map<string, Stored>();
  // In both maps, null marks a partial key that occurs more than once.
  const unmatchedRecords = new Map<string, Stored | null>();
  const unmatchedRows = new Map<string, Row | null>();

  function addUnmatched<Item extends Row>(itemsByPartialKey: Map<string, Item | null>, item: Item): void {
    const partialKey = getPartialKey?.(item);
    if (partialKey !== undefined) itemsByPartialKey.set(partialKey, itemsByPartialKey.has(partialKey) ? null : item);
  }

  await mapInSlices(storedRecords, (record) => {
    const key = getKey(record);
    if (rowsByKey.has(key)) matches.set(key, record);
    else addUnmatched(unmatchedRecords, record);
  });
  await mapInSlices(rowsByKey, ([key, { value }]) => {
    if (!matches.has(key)) addUnmatched(unmatchedRows, value);
  });
  await mapInSlices(unmatchedRows, ([partialKey, row]) => {
    const record = unmatchedRecords.get(partialKey);
    if (row && record && isCorrection(row, record)) matches.set(getKey(row), record);
  });
  return matches;
}
