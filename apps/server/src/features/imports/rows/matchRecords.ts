import { mapInSlices } from '../mapInSlices';
import type { Importer, PartialMatcher } from './importer';

/** `ambiguity` is the message for a row that could be either a new record or a change to a stored one. */
type Match<Stored> = { record: Stored } | { ambiguity: string };

/** Returns the stored record that each key of `rowsByKey` refers to. A row that describes a new record has no entry. */
export async function matchRecords<Row, Stored extends Row>(
  { storedRecords, getKey, partialMatcher }: Importer<Row, Stored>,
  rowsByKey: Map<string, { value: Row }>,
): Promise<Map<string, Match<Stored>>> {
  const matches = new Map<string, Match<Stored>>();
  const unmatchedRecords = new Set<Stored>();
  await mapInSlices(storedRecords, (record) => {
    const key = getKey(record);
    if (rowsByKey.has(key)) matches.set(key, { record });
    else unmatchedRecords.add(record);
  });
  if (!partialMatcher || unmatchedRecords.size === 0) return matches;

  const { getKeys, isSameRecord, isAmbiguous, describeAmbiguity } = partialMatcher;
  const recordsByPartialKey = await groupByPartialKey(unmatchedRecords, partialMatcher);
  function findCandidates(row: Row): Stored[] {
    const records = new Set(getKeys(row).flatMap((partialKey) => recordsByPartialKey.get(partialKey) ?? []));
    return [...records].filter((record) => unmatchedRecords.has(record));
  }

  await mapInSlices(rowsByKey, ([key, { value: row }]) => {
    if (matches.has(key)) return;
    const [record, otherRecord] = findCandidates(row).filter((candidate) => isSameRecord(row, candidate));
    if (!record || otherRecord) return;
    matches.set(key, { record });
    unmatchedRecords.delete(record);
  });
  // A separate pass, because a record that any row has matched is no longer a candidate.
  await mapInSlices(rowsByKey, ([key, { value: row }]) => {
    if (matches.has(key)) return;
    const record = findCandidates(row).find((candidate) => isSameRecord(row, candidate) || isAmbiguous(row, candidate));
    if (record) matches.set(key, { ambiguity: describeAmbiguity(record) });
  });
  return matches;
}

async function groupByPartialKey<Row, Stored extends Row>(
  records: Iterable<Stored>,
  { getKeys }: PartialMatcher<Row, Stored>,
): Promise<Map<string, Stored[]>> {
  const groups = new Map<string, Stored[]>();
  await mapInSlices(records, (record) => {
    for (const partialKey of new Set(getKeys(record))) {
      const group = groups.get(partialKey) ?? [];
      group.push(record);
      groups.set(partialKey, group);
    }
  });
  return groups;
}
