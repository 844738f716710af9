import { type Coordinates, findNearestArea, getDistanceM, getPositionError, positionTextSchema } from '@civic/contract';
import * as z from 'zod';
import { CellProblem, createCellSchema } from './cellSchema';
import { normalizeNumber } from './numbers';

/** Covers a second GPS reading, and coordinates that a spreadsheet has rounded to four decimals. */
const POSITION_TOLERANCE_M = 20;

export function isSamePosition(first: Coordinates, second: Coordinates): boolean {
  return getDistanceM(first, second) <= POSITION_TOLERANCE_M;
}

/** Reads a cell with both coordinates as the forms do. Many GPS devices also write N and E before the numbers. */
export function parsePositionCell(text: string): Coordinates | undefined {
  return positionTextSchema.safeParse(text.replace(/^N ?(\d.*?)[\s,;]+E ?(\d.*)$/i, '$1; $2')).data;
}

const degreesCellSchema = createCellSchema((text) => {
  const angle = normalizeNumber(text.replace(/^[NE+] ?/i, ''));
  // The forms read coordinates only in pairs.
  const degrees = parsePositionCell(`${angle}; ${angle}`)?.lat;
  return degrees ?? new CellProblem('is not a coordinate in degrees, like 17.7412 or 83.3385.');
});

/** Builds the schema of a row's `lat` and `lng`, which must lie in the city that `areas` cover. */
export function createPositionSchema(areas: Coordinates[]): z.ZodType<Coordinates> {
  return z.object({ lat: degreesCellSchema, lng: degreesCellSchema }).superRefine((position, context) => {
    // Any area in range proves that the position is in the city, which saves measuring the distance to all of them.
    if (areas.some((area) => findNearestArea([area], position))) return;
    const errorCode = getPositionError(areas, position);
    if (errorCode) context.addIssue({ code: 'custom', path: ['position'], message: errorCode });
  });
}
