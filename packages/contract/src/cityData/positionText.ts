import { type Coordinates, coordinatesSchema } from '../geo/coordinates';
import { buildErrorParams } from '../validation/fieldErrors';
import { convertTeluguDigits, createTextSchema } from '../validation/text';

const MAX_MAP_LINK_LENGTH = 2_000;

/**
 * In a Google Maps link, the last `!3d…!4d…` is the selected place. An earlier one is the search that led to it, and `@…`
 * is only the centre of the view.
 */
const MAP_LINK_PATTERNS = [
  /^.*!3d(-?[\d.]+)!4d(-?[\d.]+)/,
  /[?&](?:q|query|ll)=(-?[\d.]+)(?:,|%2C)(?:\+|%20)?(-?[\d.]+)/i,
  /[?&]mlat=(-?[\d.]+)&mlon=(-?[\d.]+)/,
  /(?:@|^geo:)(-?[\d.]+),(-?[\d.]+)/,
];

const NUMBER = String.raw`\d+(?:[.,]\d+)?`;
const ANGLE = String.raw`-?${NUMBER}(?: ?[°º](?: ?${NUMBER}['′’](?: ?${NUMBER}(?:["″”]|''))?)?)?(?: ?[NSEW])?`;
const ANGLE_PAIR = new RegExp(String.raw`^[(\[]?(${ANGLE})(?: ?[,;] ?| )(${ANGLE})[)\]]?$`, 'i');

/** Reads a latitude and a longitude, in decimal degrees or with minutes and seconds, or a map link that holds them. */
export const positionTextSchema = createTextSchema(1, MAX_MAP_LINK_LENGTH)
  .transform(parsePosition)
  .refine((position) => coordinatesSchema.safeParse(position).success, buildErrorParams('invalidCoordinates'));

/** The result holds NaN if `text` has no coordinates. */
function parsePosition(text: string): Coordinates {
  const line = convertTeluguDigits(text).replace(/\s+/g, ' ');
  const [, first = '', second = ''] =
    [ANGLE_PAIR, ...MAP_LINK_PATTERNS].map((pattern) => pattern.exec(line)).find(Boolean) ?? [];
  const isLongitudeFirst = /[EW]$/i.test(first);
  return { lat: parseAngle(isLongitudeFirst ? second : first), lng: parseAngle(isLongitudeFirst ? first : second) };
}

function parseAngle(text: string): number {
  const [degrees = NaN, minutes = 0, seconds = 0] =
    text
      .replaceAll(',', '.')
      .match(/[\d.]+/g)
      ?.map(Number) ?? [];
  if (minutes >= 60 || seconds >= 60) return NaN;
  const sign = /^-|[SW]$/i.test(text) ? -1 : 1;
  return sign * (degrees + minutes / 60 + seconds / 3600);
}
