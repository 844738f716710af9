import { type Coordinates, findNearestArea } from '@civic/contract';
import type { Database } from '../../database/connection';
import { selectNearbyAreas } from './queries';
import type { AreaRow } from './tables';

/** `findNearestArea` chooses among this many areas, so that the server and the app agree at boundaries. */
const CANDIDATE_AREA_COUNT = 4;

interface AddressFields {
  address: string;
  postcode: string;
  areaId: string;
  area: string;
  locality: string;
  wardNo: number;
}

/** Returns the address of the area nearest to `position`, or null outside the city. A known `wardNo` replaces the area's. */
export async function findAddress(
  database: Database,
  position: Coordinates,
  wardNo?: number,
): Promise<AddressFields | null> {
  const nearestArea = findNearestArea(await selectNearbyAreas(database, position, CANDIDATE_AREA_COUNT), position);
  return nearestArea && buildAddress({ ...nearestArea, wardNo: wardNo ?? nearestArea.wardNo });
}

export function buildAddress({ id, name, locality, wardNo, postcode }: AreaRow): AddressFields {
  return { address: `${locality}, Ward ${wardNo}`, postcode, areaId: id, area: name, locality, wardNo };
}
