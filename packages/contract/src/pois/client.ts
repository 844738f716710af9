import type { Coordinates } from '../geo/coordinates';
import type { WithDistance } from '../geo/sortByDistance';
import { type Connection, sendRequest } from '../http/connection';
import type { Page } from '../http/pagination';
import { nearbyPoiListSchema, type Poi, type PoiCatalog, poiCatalogResponseSchema, type PoiKind } from './schemas';

/** A catalog can be several hundred kilobytes. */
const CATALOG_TIMEOUT_MS = 60_000;

export function listNearbyPois(
  connection: Connection,
  kind: PoiKind,
  { lat, lng }: Coordinates,
  cursor?: string,
): Promise<Page<WithDistance<Poi>>> {
  return sendRequest(
    connection,
    { method: 'GET', path: '/pois', query: { kind, lat, lng, cursor } },
    nearbyPoiListSchema,
  );
}

/** Downloads the items only if they differ from those of `cachedCatalog`. */
export async function getPoiCatalog(
  connection: Connection,
  kind: PoiKind,
  cachedCatalog?: PoiCatalog,
): Promise<PoiCatalog> {
  const query = { kind, knownVersion: cachedCatalog?.includesTelugu && cachedCatalog.version };
  const { version, items } = await sendRequest(
    connection,
    { method: 'GET', path: '/pois/catalog', query, timeoutMs: CATALOG_TIMEOUT_MS },
    poiCatalogResponseSchema,
  );
  return { version, items: items ?? cachedCatalog?.items ?? [], includesTelugu: true };
}
