import { addCityDays, formatCityIsoDate, type User } from '@civic/contract';
import { sql, type SqlBool } from 'kysely';
import type { Dependencies } from '../../dependencies';
import { buildFilteredQuery, buildSearchIndexQuery, type ComplaintFilters, type ComplaintsQuery } from './filters';
import { isIdentifierSearch } from './search';

/** The lengths of the periods that a search for words tries in turn, before it reads the whole history. */
export const SEARCH_PERIOD_DAY_COUNTS = [3, 60];

interface NewestRequest extends ComplaintFilters {
  cursor?: string;
  rowCount: number;
}

/**
 * Returns the newest `rowCount` matches after `cursor`, with the columns that `selectRows` adds. The search indexes
 * have no order and all their matches are read, so a search is limited to the shortest period that has enough.
 */
export async function selectNewestMatches<Row>(
  dependencies: Dependencies,
  official: User,
  { cursor, rowCount, ...filters }: NewestRequest,
  selectRows: (query: ComplaintsQuery) => Promise<Row[]>,
): Promise<Row[]> {
  function selectFirstRows(query: ComplaintsQuery): Promise<Row[]> {
    return selectRows(orderByNewest(query, cursor).limit(rowCount));
  }

  if (!isHistoryWordSearch(filters)) return selectFirstRows(buildFilteredQuery(dependencies, official, filters));

  const { view, from, to } = filters;
  const newestComplaint = await orderByNewest(buildFilteredQuery(dependencies, official, { view, from, to }), cursor)
    .select('createdAt')
    .limit(1)
    .executeTakeFirst();
  if (!newestComplaint) return [];

  for (const dayCount of SEARCH_PERIOD_DAY_COUNTS) {
    const days = listCityDays(newestComplaint.createdAt, dayCount).filter((day) => !from || day >= from);
    const rows = await selectFirstRows(buildSearchIndexQuery(dependencies, official, filters, days));
    if (rows.length === rowCount || days.at(-1) === from) return rows;
  }
  return selectFirstRows(buildSearchIndexQuery(dependencies, official, filters));
}

/** The open complaints and those within a map marker's bounds are few, and have indexes of their own. */
function isHistoryWordSearch({ view, south, search }: ComplaintFilters): boolean {
  if (!search || isIdentifierSearch(search)) return false;
  return view === 'all' && south === undefined;
}

/** Returns the day of `lastInstant` and the days before it as YYYY-MM-DD, latest first. */
function listCityDays(lastInstant: Date, dayCount: number): string[] {
  return Array.from({ length: dayCount }, (_, dayIndex) => formatCityIsoDate(addCityDays(lastInstant, -dayIndex)));
}

/** Orders the complaints after `cursor` by keys that never change. */
function orderByNewest(query: ComplaintsQuery, cursor: string | undefined): ComplaintsQuery {
  const orderedQuery = query.orderBy('createdAt', 'desc').orderBy('sequenceNo', 'desc');
  if (!cursor) return orderedQuery;
  return orderedQuery.where(
    sql<SqlBool>`(created_at, sequence_no) < (select created_at, sequence_no from complaints where id = ${cursor})`,
  );
}
