import { type Coordinates, getDistanceM } from '../geo/coordinates';

/** No point of the city is farther than 7.1 km from an area centre. */
const MAX_AREA_DISTANCE_M = 8_000;

/** Returns the area whose centre is nearest to `position`, or null if none is within MAX_AREA_DISTANCE_M. */
export function findNearestArea<AreaType extends Coordinates>(
  areas: readonly AreaType[],
  position: Coordinates,
): AreaType | null {
  let nearestArea: AreaType | null = null;
  let nearestDistanceM = MAX_AREA_DISTANCE_M;
  for (const area of areas) {
    const distanceM = getDistanceM(position, area);
    if (distanceM <= nearestDistanceM) {
      nearestArea = area;
      nearestDistanceM = distanceM;
    }
  }
  return nearestArea;
}
