import type { Coordinates } from '../geo/coordinates';
import type { Ring, WardOutline } from './schemas';

/** The latitudes that are tried for a label, as fractions of a polygon's height. */
const LABEL_HEIGHT_FRACTIONS = [0.5, 0.35, 0.65];

/** A west-to-east line inside a ward. */
export interface WardSpan {
  lat: number;
  west: number;
  east: number;
}

/** Returns the parts of the parallel at `lat` that lie inside `polygon`. */
function getInteriorSpans(polygon: Ring[], lat: number): WardSpan[] {
  const crossingLngs = polygon
    .flatMap((ring) =>
      ring.flatMap(([fromLat, fromLng], index) => {
        const [toLat, toLng] = ring[index + 1] ?? [fromLat, fromLng];
        const isCrossing = Math.min(fromLat, toLat) <= lat && lat < Math.max(fromLat, toLat);
        return isCrossing ? [fromLng + ((lat - fromLat) / (toLat - fromLat)) * (toLng - fromLng)] : [];
      }),
    )
    .sort((a, b) => a - b);
  return crossingLngs.flatMap((west, index) =>
    index % 2 === 0 ? [{ lat, west, east: crossingLngs[index + 1] ?? west }] : [],
  );
}

export function isInsideWard({ polygons }: WardOutline, { lat, lng }: Coordinates): boolean {
  return polygons.some((polygon) =>
    getInteriorSpans(polygon, lat).some(({ west, east }) => west <= lng && lng <= east),
  );
}

/** Returns a wide line across the ward. Unlike a centroid, its middle lies inside a concave ward too. */
export function findLabelSpan({ polygons }: WardOutline): WardSpan | undefined {
  const spans = polygons.flatMap((polygon) => {
    const lats = polygon.flat().map(([lat]) => lat);
    const south = lats.reduce((a, b) => Math.min(a, b));
    const north = lats.reduce((a, b) => Math.max(a, b));
    return LABEL_HEIGHT_FRACTIONS.flatMap((fraction) => getInteriorSpans(polygon, south + (north - south) * fraction));
  });
  return spans.sort((a, b) => b.east - b.west - (a.east - a.west))[0];
}
