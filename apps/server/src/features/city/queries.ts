import type { Category } from '@civic/contract';
import type { Database } from '../../database/connection';
import type { AreaRow } from './tables';

export function selectAreas(database: Database): Promise<AreaRow[]> {
  return database.selectFrom('areas').selectAll().orderBy('name').execute();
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
