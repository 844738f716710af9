import type { Coordinates } from '../geo/coordinates';
import { type Connection, sendRequest } from '../http/connection';
import type { Page } from '../http/pagination';
import {
  type Area,
  areaListSchema,
  type Category,
  categoryListSchema,
  type CityConfig,
  cityConfigSchema,
  type GeocodeResult,
  geocodeResultSchema,
} from './schemas';

export function getCityConfig(connection: Connection): Promise<CityConfig> {
  return sendRequest(connection, { method: 'GET', path: '/config' }, cityConfigSchema);
}

export function listAreas(connection: Connection): Promise<Page<Area>> {
  return sendRequest(connection, { method: 'GET', path: '/areas' }, areaListSchema);
}

export function listCategories(connection: Connection): Promise<Page<Category>> {
  return sendRequest(connection, { method: 'GET', path: '/categories' }, categoryListSchema);
}

export function geocodePosition(connection: Connection, { lat, lng }: Coordinates): Promise<GeocodeResult> {
  return sendRequest(connection, { method: 'GET', path: '/geocode', query: { lat, lng } }, geocodeResultSchema);
}
