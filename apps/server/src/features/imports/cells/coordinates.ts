import { convertTeluguDigits, type Coordinates, findNearestArea, getPositionError } from '@civic/contract';
import * as z from 'zod';
import { CellProblem, createCellSchema } from './cellSchema';

const MAX_POSITION_LENGTH = 80;
const DECIMAL = String.raw`\d+(?:\.\d+)?`;
const DECIMAL_DEGREES = new RegExp(String.raw`^([+-]?${DECIMAL}(?:e[+-]?\d+)?) ?°?$`, 'i');
/** Examples: 17°44'28.3" and 17° 44.472'. */
const SEXAGESIMAL_DEGREES = new RegExp(String.raw`^(\d+) ?° ?(${DECIMAL}) ?'(?: ?(${DECIMAL}) ?(?:"|'')?)?$`);

/** Returns NaN unless `text` is one angle. No coordinate reaches 1,000, so a comma is a decimal separator. */
function parseDegrees(text: string): number {
  const sign = /^[SW]|[SW]$/i.test(text) ? -1 : 1;
  const angle = text
    .replace(/^[NSEW] ?| ?[NSEW]$/i, '')
    .replace(',', '.')
    .replace(/[º˚]/, '°')
    .replace(/[′’]/g, "'")
    .replace(/[″”]/, '"');
  const [, degrees, minutes = 0, seconds = 0] = DECIMAL_DEGREES.exec(angle) ?? SEXAGESIMAL_DEGREES.exec(angle) ?? [];
  if (Number(minutes) >= 60 || Number(seconds) >= 60) return NaN;
  return sign * (Number(degrees) + Number(minutes) / 60 + Number(seconds) / 3600);
}

/** Splits "17.74, 83.33", "17,74; 83,33" and the like at the separator that leaves an angle on each side. */
export function splitPosition(text: string): { lat: string; lng: string } | null {
  if (text.length > MAX_POSITION_LENGTH) return null;
  const pair = convertTeluguDigits(text).replace(/^[([]|[)\]]$/g, '');
  // "17,74" is one angle.
  if (Number.isFinite(parseDegrees(pair))) return null;
  for (const { 0: separator, index } of pair.matchAll(/[\s,;/|]+/g)) {
    const lat = pair.slice(0, index);
    const lng = pair.slice(index + separator.length);
    if (Number.isFinite(parseDegrees(lat)) && Number.isFinite(parseDegrees(lng))) return { lat, lng };
  }
  return null;
}

const degreesCellSchema = createCellSchema((text) => {
  const degrees = parseDegrees(text);
  return Math.abs(degrees) <= 180
    ? degrees
    : new CellProblem('is not a coordinate in degrees, like 17.7412 or 83.3385.');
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
