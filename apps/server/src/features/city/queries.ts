import type { Category, Coordinates } from '@civic/contract';
import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import { buildSquaredDistance } from '../../database/distance';
import { buildContainingWardQuery } from '../wardBoundaries/queries';
import type { AreaRow } from './tables';

/** `containingWardNo` is null if no ward boundary contains the position. */
type NearbyArea = AreaRow & { containingWardNo: number | null };

export function selectAreas(database: Database): Promise<AreaRow[]> {
  return database.selectFrom('areas').selectAll().orderBy('name').execute();
}

/**
 * Returns the areas of the ward that contains `position` first, and then the others. Each group is ordered by distance
 * on a flat map, which can swap areas whose true distances differ by a few metres.
 */
export async function selectNearbyAreas(
  database: Database,
  position: Coordinates,
  limit: number,
): Promise<NearbyArea[]> {
  const { rows } = await sql<NearbyArea>`
    with ward as materialized (select ${buildContainingWardQuery(position)} as containing_ward_no)
    select * from ward, areas
    order by ward_no = containing_ward_no desc, ${buildSquaredDistance(position)}
    limit ${limit}
  `.execute(database);
  return rows;
}

/** Returns the wards that have an area or a boundary. */
export async function selectWardNos(database: Database): Promise<number[]> {
  const query = database
    .selectFrom('areas')
    .select('wardNo')
    .union(database.selectFrom('wardPolygons').select('wardNo'));
  return (await query.execute()).map(({ wardNo }) => wardNo);
}

export function findArea(database: Database, id: string): Promise<AreaRow | undefined> {
  return database.selectFrom('areas').selectAll().where('id', '=', id).executeTakeFirst();
}

export function selectCategories(database: Database): Promise<Category[]> {
  return database.selectFrom('categories').selectAll().orderBy('sortOrder').execute();
}

export function findCategory(database: Database, code: string): Promise<Category | undefined> {
  return database.selectFrom('categories').selectAll().where('code', '=', code).executeTakeFirst();
}
