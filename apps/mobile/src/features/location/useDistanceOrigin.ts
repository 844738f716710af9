import { type Area, CITY_CENTER, type Coordinates } from '@civic/contract';
import { useAccount } from '../../session/useSession';
import { useArea } from '../city/cityQueries';
import { type CurrentLocation, type RecentLocationOptions, useRecentLocation } from './useCurrentLocation';

export interface DistanceOrigin extends CurrentLocation {
  /** The fix, else the centre of `homeArea`, else the city's centre. */
  position: Coordinates;
  homeArea: Area | undefined;
}

/** Returns a position to measure distances from, without waiting for the GPS. */
export function useDistanceOrigin(options: RecentLocationOptions): DistanceOrigin {
  const recentLocation = useRecentLocation(options);
  const homeArea = useArea(useAccount().user.areaId);
  return { ...recentLocation, homeArea, position: recentLocation.fix ?? homeArea ?? CITY_CENTER };
}
