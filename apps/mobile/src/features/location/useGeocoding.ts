import { type Coordinates, findNearestArea, formatCoordinates, geocodePosition } from '@civic/contract/phone';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useConnection } from '../../session/useSession';
import { useAddressLabel } from '../city/cityLabels';
import { useAreasQuery } from '../city/cityQueries';

interface AddressMatch {
  areaId: string | null;
  wardNo: number | null;
  address: string | null;
}

/** Returns the server's address for `position`. The nearest cached area is used until that arrives, and offline. */
export function useAddressMatch(position: Coordinates | null): AddressMatch {
  const connection = useConnection();
  const areas = useAreasQuery().data;
  const { data: result } = useQuery({
    queryKey: ['geocode', position?.lat, position?.lng],
    queryFn: position ? () => geocodePosition(connection, position) : skipToken,
    gcTime: 0,
  });
  if (result) return { ...result, address: result.address?.formatted ?? null };
  if (!position || !areas) return { areaId: null, wardNo: null, address: position && formatCoordinates(position) };
  const nearestArea = findNearestArea(areas, position);
  return { areaId: nearestArea?.id ?? null, wardNo: nearestArea?.wardNo ?? null, address: null };
}

export function usePositionLabel(position: Coordinates): string {
  return useAddressLabel(useAddressMatch(position));
}
