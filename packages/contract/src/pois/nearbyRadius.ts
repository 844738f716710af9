export const NEARBY_RADIUS_M = 5_000;

export function isWithinNearbyRadius({ distanceM }: { distanceM: number }): boolean {
  return distanceM <= NEARBY_RADIUS_M;
}
