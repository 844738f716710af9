import {
  type Coordinates,
  isWithinNearbyRadius,
  NEARBY_RADIUS_M,
  type Poi,
  type PoiKind,
  sortByDistance,
  type WithDistance,
} from '@civic/contract';
import { type SelectQueryBuilder, sql } from 'kysely';
import type { Database } from '../../database/connection';
import type { Tables } from '../../database/tables';

/** Below the true 111,195 m, so that the bounding box contains the whole circle. */
const MIN_METRES_PER_DEGREE = 110_000;

function buildActivePoiQuery(database: Database, kind: PoiKind): SelectQueryBuilder<Tables, 'pois', object> {
  return database.selectFrom('pois').where('kind', '=', kind).where('active', '=', true);
}

export function selectActivePois(database: Database, kind: PoiKind): Promise<Poi[]> {
  return buildActivePoiQuery(database, kind).selectAll().orderBy('id').execute();
}

export async function selectNearbyPois(
  database: Database,
  kind: PoiKind,
  origin: Coordinates,
): Promise<WithDistance<Poi>[]> {
  const radiusDegrees = NEARBY_RADIUS_M / MIN_METRES_PER_DEGREE;
  const candidates = await buildActivePoiQuery(database, kind)
    .selectAll()
    .where(sql`abs(lat - ${origin.lat})`, '<=', radiusDegrees)
    .where(sql`abs(lng - ${origin.lng}) * cosd(lat)`, '<=', radiusDegrees)
    .execute();
  return sortByDistance(candidates, origin).filter(isWithinNearbyRadius);
}

/** A hash of the rows themselves, so code that edits `pois` has no version to maintain. */
export async function getCatalogVersion(database: Database, kind: PoiKind): Promise<string> {
  const { version } = await buildActivePoiQuery(database, kind)
    .select(sql<string>`md5(coalesce(string_agg(pois::text, '' order by id), ''))`.as('version'))
    .executeTakeFirstOrThrow();
  return version;
}
