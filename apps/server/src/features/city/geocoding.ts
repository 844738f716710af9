import { type Coordinates, findNearestArea } from '@civic/contract';
import type { Database } from '../../database/connection';
import { selectNearbyAreas, selectNearestWardArea } from './queries';
import type { AreaRow } from './tables';

interface AddressFields {
  address: string;
  postcode: string;
  areaId: string;
  area: string;
  locality: string;
  wardNo: number;
}

/**
 * Inside a ward boundary, returns that ward with its nearest area, or with the nearest of all if it has none.
 * Elsewhere returns the nearest area with its ward, or null outside the city.
 */
export async function findAddress(database: Database, position: Coordinates): Promise<AddressFields | null> {
  const candidates = await selectNearbyAreas(database, { lat: position.lat, lng: position.lng });
  const area = candidates[0]?.containingWardNo ? candidates[0] : findNearestArea(candidates, position);
  return area && buildAddress({ ...area, wardNo: area.containingWardNo ?? area.wardNo });
}

/** Returns `wardNo` with its nearest area, or with the nearest of all if the ward has only a boundary. */
export async function findAddressInWard(
  database: Database,
  position: Coordinates,
  wardNo: number,
): Promise<AddressFields | undefined> {
  const [area] = await selectNearestWardArea(database, { lat: position.lat, lng: position.lng, wardNo });
  return area && buildAddress({ ...area, wardNo });
}

export function buildAddress({ id, name, locality, wardNo, postcode }: AreaRow): AddressFields {
  return { address: `${locality}, Ward ${wardNo}`, postcode, areaId: id, area: name, locality, wardNo };
}
