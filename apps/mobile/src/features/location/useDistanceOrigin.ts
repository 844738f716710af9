import { type Area, CITY_CENTER, type Coordinates } from '@civic/contract/phone';
import { useQuery } from '@tanstack/react-query';
import { millisecondsInHour } from 'date-fns/constants';
import { useDeviceServices } from '../../device/deviceServices';
import type { LocationFix } from '../../device/location';
import { useAccount } from '../../session/useSession';
import { useArea } from '../city/cityQueries';
import { type CurrentLocation, type RecentLocationOptions, useRecentLocation } from './useCurrentLocation';

const MAX_LAST_KNOWN_FIX_AGE_MS = millisecondsInHour;

export interface DistanceOrigin extends CurrentLocation {
  /** `fix`, else `lastKnownFix`, else the centre of `homeArea`, else the city's centre. */
  position: Coordinates;
  lastKnownFix: LocationFix | null;
  homeArea: Area | undefined;
}

/** Returns a position to measure distances from, without waiting for the GPS. */
export function useDistanceOrigin(options: RecentLocationOptions): DistanceOrigin {
  const recentLocation = useRecentLocation(options);
  const homeArea = useArea(useAccount().user.areaId);
  const lastKnownFix = useLastKnownFix(recentLocation.fix === undefined);
  const position = recentLocation.fix ?? lastKnownFix ?? homeArea ?? CITY_CENTER;
  return { ...recentLocation, lastKnownFix, homeArea, position };
}

function useLastKnownFix(isEnabled: boolean): LocationFix | null {
  const { location, clock } = useDeviceServices();
  const { data = null } = useQuery({
    queryKey: ['lastKnownLocation'],
    async queryFn() {
      const fix = await location.getLastKnownFix();
      return fix && clock.now().getTime() - fix.takenAtMs <= MAX_LAST_KNOWN_FIX_AGE_MS ? fix : null;
    },
    enabled: isEnabled,
    staleTime: 0,
    // A position is never persisted.
    gcTime: 0,
  });
  return data;
}
