import { type Coordinates, getDistanceM } from '../geo/coordinates';

export const MAX_BIN_DISTANCE_M = 100;

/** A bin complaint from farther away was typed in elsewhere, or has a poor fix, so it takes the bin's position. */
export function isNearBin(position: Coordinates, bin: Coordinates): boolean {
  return getDistanceM(position, bin) <= MAX_BIN_DISTANCE_M;
}
