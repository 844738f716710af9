import type { CityRecord } from '@civic/contract';

/** Refuses only a new duplicate: a `record` that is among `equalRows` already has these values. */
export function checkUniqueness(equalRows: { id: string }[], record: CityRecord | null): 'duplicateRecord' | null {
  return equalRows.length > 0 && !equalRows.some(({ id }) => id === record?.id) ? 'duplicateRecord' : null;
}
