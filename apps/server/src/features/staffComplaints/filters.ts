import {
  addCityDays,
  CITY_TIME_ZONE,
  hasPermission,
  isOpenStatus,
  isOrderedDateRange,
  parseCityIsoDate,
  type QueueBounds,
  type QueueFilters,
  type User,
} from '@civic/contract';
import { type Expression, type SelectQueryBuilder, sql, type SqlBool } from 'kysely';
import type { Tables } from '../../database/tables';
import type { Dependencies } from '../../dependencies';
import { createInputError } from '../../http/RequestError';
import { buildIndexedSearchCondition, buildSearchCondition, isIdentifierSearch } from './search';

export type ComplaintsQuery = SelectQueryBuilder<Tables, 'complaints', object>;
export type ComplaintFilters = QueueFilters & Partial<QueueBounds>;

interface EqualityFilter {
  column: 'assignedTo' | 'wardNo' | 'category' | 'status';
  value: string | number;
}

const REGISTRATION_DAY = sql`(created_at at time zone ${sql.lit(CITY_TIME_ZONE)})::date`;

export function buildFilteredQuery(
  dependencies: Dependencies,
  official: User,
  filters: ComplaintFilters,
): ComplaintsQuery {
  if (filters.search && isIdentifierSearch(filters.search))
    return buildSearchIndexQuery(dependencies, official, filters);
  return applyFilters(dependencies.database.selectFrom('complaints'), official, filters, dependencies.clock.now());
}

/**
 * Finds the matches of a search through indexes, limited to those registered on `days` if given. PostgreSQL can expect
 * many matches where there are none, as with frequent words that are rare together, and would then read the whole
 * table in order. `offset 0` keeps the outer order and conditions out of the subquery's plan.
 */
export function buildSearchIndexQuery(
  { database, clock }: Dependencies,
  official: User,
  filters: ComplaintFilters,
  days?: string[],
): ComplaintsQuery {
  let candidates = database.selectFrom('complaints').selectAll().offset(sql.lit(0));
  for (const { column, value } of listEqualityFilters(official, filters)) {
    candidates = candidates.where(buildMembershipCondition(sql.ref(column), [value]));
  }
  if (days) candidates = candidates.where(buildMembershipCondition(REGISTRATION_DAY, days));
  if (filters.search) candidates = candidates.where(buildIndexedSearchCondition(filters.search));
  return applyFilters(database.selectFrom(candidates.as('complaints')), official, filters, clock.now());
}

export function checkDateRange(filters: QueueFilters): void {
  if (!isOrderedDateRange(filters)) throw createInputError({ to: 'invalidDate' });
}

/** An official without `assignComplaints` sees only their own complaints, in every view. */
function listEqualityFilters(official: User, filters: QueueFilters): EqualityFilter[] {
  const { view, officerUid, wardNo, category, status } = filters;
  const isOwnOnly = view === 'mine' || !hasPermission(official, 'assignComplaints');
  const equalityFilters: EqualityFilter[] = [];
  if (isOwnOnly) equalityFilters.push({ column: 'assignedTo', value: official.uid });
  if (officerUid) equalityFilters.push({ column: 'assignedTo', value: officerUid });
  if (wardNo) equalityFilters.push({ column: 'wardNo', value: wardNo });
  if (category) equalityFilters.push({ column: 'category', value: category });
  if (status) equalityFilters.push({ column: 'status', value: status });
  return equalityFilters;
}

/** `expression in (values)`, in the form that the search indexes serve. */
function buildMembershipCondition(expression: Expression<unknown>, values: unknown[]): Expression<SqlBool> {
  return sql`array[${expression}] && ${values}`;
}

function applyFilters(source: ComplaintsQuery, official: User, filters: ComplaintFilters, now: Date): ComplaintsQuery {
  checkDateRange(filters);
  const { view, status, from, to, search, south, west, north, east } = filters;
  // PostgreSQL would read every open complaint to find that none has this status.
  if (view !== 'all' && status && !isOpenStatus(status)) return source.where(sql.lit(false));

  let query = source;
  if (view !== 'all') query = query.where('resolvedAt', 'is', null);
  if (view === 'unassigned') query = query.where('assignedTo', 'is', null);
  if (view === 'overdue') query = query.where('dueOrder', '<', now);

  for (const { column, value } of listEqualityFilters(official, filters)) query = query.where(column, '=', value);
  if (from) query = query.where('createdAt', '>=', parseCityIsoDate(from));
  if (to) query = query.where('createdAt', '<', addCityDays(parseCityIsoDate(to), 1));
  if (search) query = query.where(buildSearchCondition(search));

  if (south !== undefined) query = query.where('lat', '>=', south);
  if (north !== undefined) query = query.where('lat', '<=', north);
  if (west !== undefined) query = query.where('lng', '>=', west);
  if (east !== undefined) query = query.where('lng', '<=', east);
  return query;
}
