import { type Coordinates, findNearestArea } from '@civic/contract';
import type { Database } from '../../database/connection';
import { selectAreas } from './queries';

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
  const nearestArea = findNearestArea(await selectAreas(database), position);
  if (!nearestArea) return null;
  const { id, name, locality, wardNo, postcode } = nearestArea;
  return { address: `${locality}, Ward ${wardNo}`, postcode, areaId: id, area: name, locality, wardNo };
}
