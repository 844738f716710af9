import {
  type CityFilters,
  type CityListQuery,
  type CityRecord,
  type CityRecordPage,
  DEFAULT_CITY_PAGE_SIZE,
} from '@civic/contract';
import { type Expression, type RawBuilder, sql } from 'kysely';
import type { Dependencies } from '../../dependencies';
import { createNotFoundError } from '../../http/RequestError';
import type { RecordStore } from './recordStore';

export const MAX_SEARCH_ID_COUNT = 2_000;

/** The cursor is the `id` of the page's first record. */
export async function selectRecordPage<Row extends CityRecord, Input>(
  dependencies: Dependencies,
  store: RecordStore<Row, Input>,
  { cursor, pageSize = DEFAULT_CITY_PAGE_SIZE, ...filters }: CityListQuery,
): Promise<CityRecordPage<Row>> {
  const matches = await buildMatchesQuery(dependencies, store, filters);
  const { sortKey } = store;
  const isOnOrAfterCursor = cursor
    ? sql`(${sortKey}) >= (select ${sortKey} from (${buildRecordQuery(dependencies, store, cursor)}) as first_record)`
    : sql`true`;

  const { rows } = await sql<Row>`
    select * from ${matches} as records where ${isOnOrAfterCursor} order by ${sortKey} limit ${pageSize + 1}
  `.execute(dependencies.database);
  // Counting would repeat a search that has already read every row.
  if (!cursor && rows.length <= pageSize) return { items: rows, nextCursor: null, totalCount: rows.length };

  const { totalCount } = await dependencies.database
    .selectNoFrom(sql<number>`(select count(*)::integer from ${matches} as records)`.as('totalCount'))
    .executeTakeFirstOrThrow();
  return { items: rows.slice(0, pageSize), nextCursor: rows[pageSize]?.id ?? null, totalCount };
}

export async function getRecord<Row extends CityRecord, Input>(
  dependencies: Dependencies,
  store: RecordStore<Row, Input>,
  id: string,
): Promise<Row> {
  const [record] = (await buildRecordQuery(dependencies, store, id).execute(dependencies.database)).rows;
  if (!record) throw createNotFoundError('Record', id);
  return record;
}

/** A search reads every row. Unless it has many matches it runs once, and the page and the count look up its ids. */
async function buildMatchesQuery<Row extends CityRecord, Input>(
  dependencies: Dependencies,
  store: RecordStore<Row, Input>,
  filters: CityFilters,
): Promise<Expression<Row>> {
  const matches = store.buildQuery(dependencies, filters);
  if (!filters.search) return matches;

  const { rows } = await sql<{ id: string }>`
    select id from ${matches} as records limit ${MAX_SEARCH_ID_COUNT + 1}
  `.execute(dependencies.database);
  if (rows.length > MAX_SEARCH_ID_COUNT) return matches;
  return sql`(select * from ${matches} as records where id = any(${rows.map(({ id }) => id)}))`;
}

function buildRecordQuery<Row extends CityRecord, Input>(
  dependencies: Dependencies,
  store: RecordStore<Row, Input>,
  id: string,
): RawBuilder<Row> {
  return sql`select * from ${store.buildQuery(dependencies, {})} as records where id = ${id}`;
}
