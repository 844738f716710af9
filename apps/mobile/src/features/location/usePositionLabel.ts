import { type Coordinates, findNearestArea, formatCoordinates, geocodePosition } from '@civic/contract';
import { useQuery } from '@tanstack/react-query';
import { useConnection } from '../../session/useSession';
import { useAddressLabel } from '../city/cityLabels';
import { useAreasQuery } from '../city/cityQueries';

/** Returns the server's address for `position`. The nearest cached area serves until that arrives, and offline. */
export function usePositionLabel(position: Coordinates): string {
  const connection = useConnection();
  const areas = useAreasQuery().data;
  const { data: geocodeResult } = useQuery({
    queryKey: ['geocode', position.lat, position.lng],
    queryFn: () => geocodePosition(connection, position),
    gcTime: 0,
  });
  const nearestArea = findNearestArea(areas ?? [], position);
  const estimate = {
    areaId: nearestArea?.id ?? null,
    wardNo: nearestArea?.wardNo ?? null,
    address: areas ? null : formatCoordinates(position),
  };
  return useAddressLabel(
    geocodeResult ? { ...geocodeResult, address: geocodeResult.address?.formatted ?? null } : estimate,
  );
}
