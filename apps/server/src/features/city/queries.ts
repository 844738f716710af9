import type { Category, Coordinates } from '@civic/contract';
import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import type { AreaRow } from './tables';

export function selectAreas(database: Database): Promise<AreaRow[]> {
  return database.selectFrom('areas').selectAll().orderBy('name').execute();
}

/** Orders by distance on a flat map, which can swap areas whose true distances differ by a few metres. */
export function selectNearbyAreas(database: Database, { lat, lng }: Coordinates, limit: number): Promise<AreaRow[]> {
  const squaredDistance = sql`(lat - ${lat}) ^ 2 + ((lng - ${lng}) * cosd(lat)) ^ 2`;
  return database.selectFrom('areas').selectAll().orderBy(squaredDistance).limit(limit).execute();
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
