import type { Category, Coordinates } from '@civic/contract';
import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import { buildSquaredDistance } from '../../database/distance';
import { type Placeholders, prepareQuery } from '../../database/prepareQuery';
import { buildContainingWardQuery } from '../wardBoundaries/queries';
import type { AreaRow } from './tables';

/** `findNearestArea` chooses among this many areas, so that the server and the app agree at boundaries. */
const NEARBY_AREA_COUNT = 4;
const AREA_COLUMNS = [
  'id',
  'name',
  'nameTelugu',
  'locality',
  'localityTelugu',
  'wardNo',
  'postcode',
  'lat',
  'lng',
] as const;

export function selectAreas(database: Database): Promise<AreaRow[]> {
  return database.selectFrom('areas').selectAll().orderBy('name').execute();
}

/**
 * Returns the areas of the ward that contains `position` first, and then the others. Each group is ordered by distance
 * on a flat map, which can swap areas whose true distances differ by a few metres. `containingWardNo` is null if no
 * ward boundary contains `position`.
 */
export const selectNearbyAreas = prepareQuery((database, position: Placeholders<Coordinates>) =>
  database
    .with(
      (cte) => cte('ward').materialized(),
      (query) => query.selectNoFrom(buildContainingWardQuery(position).as('containingWardNo')),
    )
    .selectFrom(['ward', 'areas'])
    .select([...AREA_COLUMNS, 'containingWardNo'])
    .orderBy(sql`ward_no = containing_ward_no`, 'desc')
    .orderBy(buildSquaredDistance(position))
    .limit(sql.lit(NEARBY_AREA_COUNT)),
);

/** Falls back to the areas of other wards if `wardNo` has none. */
export const selectNearestWardArea = prepareQuery(
  (database, { wardNo, ...position }: Placeholders<Coordinates & { wardNo: number }>) =>
    database
      .selectFrom('areas')
      .select(AREA_COLUMNS)
      .orderBy((eb) => eb('wardNo', '=', wardNo), 'desc')
      .orderBy(buildSquaredDistance(position))
      .limit(sql.lit(1)),
);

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

const selectCategory = prepareQuery((database, { code }: Placeholders<{ code: string }>) =>
  database
    .selectFrom('categories')
    .select(['code', 'kind', 'name', 'nameTelugu', 'department', 'dueHours'])
    .where('code', '=', code),
);

export async function findCategory(database: Database, code: string): Promise<Category | undefined> {
  const [category] = await selectCategory(database, { code });
  return category;
}
