import {
  addCityDays,
  hasPermission,
  isOpenStatus,
  isOrderedDateRange,
  parseCityIsoDate,
  type QueueBounds,
  type QueueFilters,
  type User,
} from '@civic/contract';
import { type SelectQueryBuilder, sql } from 'kysely';
import type { Tables } from '../../database/tables';
import type { Dependencies } from '../../dependencies';
import { createInputError } from '../../http/RequestError';
import { buildSearchCondition } from './search';

export type ComplaintsQuery = SelectQueryBuilder<Tables, 'complaints', object>;

/** An official without `assignComplaints` sees only their own complaints, in every view. */
export function buildFilteredQuery(
  { database, clock }: Dependencies,
  official: User,
  filters: QueueFilters & Partial<QueueBounds>,
): ComplaintsQuery {
  if (!isOrderedDateRange(filters)) throw createInputError({ to: 'invalidDate' });
  const { view, wardNo, category, status, officerUid, from, to, search, south, west, north, east } = filters;
  const isOwnOnly = view === 'mine' || !hasPermission(official, 'assignComplaints');
  let query = database.selectFrom('complaints');
  // PostgreSQL would read every open complaint to find that none has this status.
  if (view !== 'all' && status && !isOpenStatus(status)) return query.where(sql.lit(false));

  if (isOwnOnly) query = query.where('assignedTo', '=', official.uid);
  if (view !== 'all') query = query.where('resolvedAt', 'is', null);
  if (view === 'unassigned') query = query.where('assignedTo', 'is', null);
  if (view === 'overdue') query = query.where('dueOrder', '<', clock.now());

  if (wardNo) query = query.where('wardNo', '=', wardNo);
  if (category) query = query.where('category', '=', category);
  if (status) query = query.where('status', '=', status);
  if (officerUid) query = query.where('assignedTo', '=', officerUid);
  if (from) query = query.where('createdAt', '>=', parseCityIsoDate(from));
  if (to) query = query.where('createdAt', '<', addCityDays(parseCityIsoDate(to), 1));
  if (search) query = query.where(buildSearchCondition(search));

  if (south !== undefined) query = query.where('lat', '>=', south);
  if (north !== undefined) query = query.where('lat', '<=', north);
  if (west !== undefined) query = query.where('lng', '>=', west);
  if (east !== undefined) query = query.where('lng', '<=', east);
  return query;
}
