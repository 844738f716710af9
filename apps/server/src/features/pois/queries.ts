import {
  type BoundingBox,
  type CatalogPoi,
  type Coordinates,
  getBoundingBox,
  isWithinNearbyRadius,
  NEARBY_RADIUS_M,
  type Page,
  type Poi,
  type PoiKind,
  sortByDistance,
  type WithDistance,
} from '@civic/contract';
import type { Expression, SqlBool } from 'kysely';
import { type SelectQueryBuilder, sql } from 'kysely';
import type { Database } from '../../database/connection';
import { buildBoxCondition, buildSquaredDistance } from '../../database/distance';
import { type Placeholders, prepareJsonQuery, prepareQuery } from '../../database/prepareQuery';
import type { Tables } from '../../database/tables';
import { createPage, PAGE_QUERY_LIMIT } from '../../http/pagination';

const POI_COLUMNS = ['id', 'kind', 'name', 'lat', 'lng', 'details'] as const;

function buildActivePoiQuery(
  database: Database,
  kind: Expression<PoiKind>,
): SelectQueryBuilder<Tables, 'pois', object> {
  return database.selectFrom('pois').where('kind', '=', kind).where('active', '=', true);
}

const selectCatalogRows = prepareQuery((database, { kind }: Placeholders<{ kind: PoiKind }>) =>
  buildActivePoiQuery(database, kind)
    .select([...POI_COLUMNS, 'nameTelugu', 'detailsTelugu'])
    .orderBy('id'),
);

export function selectActivePois(database: Database, kind: PoiKind): Promise<CatalogPoi[]> {
  return selectCatalogRows(database, { kind });
}

type NearbyQuery = Coordinates & { kind: PoiKind; cursor?: string };

const selectNearestRows = prepareJsonQuery(
  (database, { kind, cursor, lat, lng, ...box }: Placeholders<NearbyQuery & BoundingBox>) => {
    const distance = buildSquaredDistance({ lat, lng });
    const query = buildActivePoiQuery(database, kind)
      .select(POI_COLUMNS)
      .where(buildBoxCondition(box))
      .orderBy(distance)
      .orderBy('id')
      .limit(PAGE_QUERY_LIMIT);
    return cursor
      ? query.where(sql<SqlBool>`(${distance}, id) > (select ${distance}, id from pois where id = ${cursor})`)
      : query;
  },
);

export async function selectNearbyPois(database: Database, query: NearbyQuery): Promise<Page<WithDistance<Poi>>> {
  const rows = await selectNearestRows(database, { ...query, ...getBoundingBox(query, NEARBY_RADIUS_M) });
  const { items, nextCursor } = createPage(rows);
  const nearbyItems = sortByDistance(items, query).filter(isWithinNearbyRadius);
  return { items: nearbyItems, nextCursor: nearbyItems.length === items.length ? nextCursor : null };
}

// PostgreSQL gives a row a higher `xmin` at each change, so code that edits `pois` has no version to maintain.
const selectVersion = prepareQuery((database, { kind }: Placeholders<{ kind: PoiKind }>) =>
  buildActivePoiQuery(database, kind).select(sql<string>`concat(count(*), '-', sum(xmin::text::bigint))`.as('version')),
);

export async function getCatalogVersion(database: Database, kind: PoiKind): Promise<string> {
  const [row] = await selectVersion(database, { kind });
  return row?.version ?? '';
}
