import type { Area, Category } from '@civic/contract';
import type { Generated } from 'kysely';

export type AreaRow = Area & { postcode: string };

export interface CityTables {
  areas: AreaRow;
  categories: Category & { sortOrder: Generated<number> };
}
