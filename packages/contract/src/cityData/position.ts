import { findNearestArea } from '../city/nearestArea';
import type { Coordinates } from '../geo/coordinates';

/** Returns null if `position` is in the city, which is wherever a complaint would get an address from `areas`. */
export function getPositionError(
  areas: readonly Coordinates[],
  position: Coordinates,
): 'swappedCoordinates' | 'outsideCity' | null {
  if (findNearestArea(areas, position)) return null;
  return findNearestArea(areas, { lat: position.lng, lng: position.lat }) ? 'swappedCoordinates' : 'outsideCity';
}
