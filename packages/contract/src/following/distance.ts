import { convertToRadians, type Coordinates, getDistanceM, METRES_PER_LATITUDE_DEGREE } from '../geo/coordinates';

export const SIMILAR_RADIUS_M = 100;
export const POSITION_GRID_M = 50;
export const DISTANCE_STEP_M = 10;

/**
 * Returns the distance from `origin` to the grid point nearest to `position`, rounded to DISTANCE_STEP_M. Every
 * position in one grid cell gives the same result, so repeated queries cannot locate a house.
 */
export function getGridDistanceM(origin: Coordinates, position: Coordinates): number {
  return roundToMultiple(getDistanceM(origin, roundToGrid(position)), DISTANCE_STEP_M);
}

export function roundToGrid(position: Coordinates): Coordinates {
  const latStep = POSITION_GRID_M / METRES_PER_LATITUDE_DEGREE;
  const lat = roundToMultiple(position.lat, latStep);
  // The step depends on the rounded latitude. The exact one would be recoverable from the result.
  const lngStep = latStep / Math.cos(convertToRadians(lat));
  return { lat, lng: roundToMultiple(position.lng, lngStep) };
}

function roundToMultiple(value: number, step: number): number {
  return Math.round(value / step) * step;
}
