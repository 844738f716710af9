import { type Coordinates, findNearestArea } from '@civic/contract';
import type { Database } from '../../database/connection';
import { selectNearbyAreas } from './queries';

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

/** Returns the address of the area nearest to `position`, or null outside the city. */
export async function findAddress(database: Database, position: Coordinates): Promise<AddressFields | null> {
  const nearestArea = findNearestArea(await selectNearbyAreas(database, position, CANDIDATE_AREA_COUNT), position);
  if (!nearestArea) return null;
  const { id, name, locality, wardNo, postcode } = nearestArea;
  return { address: `${locality}, Ward ${wardNo}`, postcode, areaId: id, area: name, locality, wardNo };
}
