import type { CityRecord } from '@civic/contract';

/** Returns the error code if `equalRows` holds any row but the edited `record` itself. */
export function checkUniqueness(equalRows: { id: string }[], record: CityRecord | null): 'duplicateRecord' | null {
  return equalRows.some(({ id }) => id !== record?.id) ? 'duplicateRecord' : null;
}
