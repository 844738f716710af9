import type { AccountTables } from '../features/accounts/tables';
import type { CityTables } from '../features/city/tables';
import type { ComplaintTables } from '../features/complaints/tables';
import type { PhotoTables } from '../features/photos/tables';

/** The schema after the latest migration. CamelCasePlugin maps these names to snake_case. */
export interface Tables extends AccountTables, CityTables, ComplaintTables, PhotoTables {}
