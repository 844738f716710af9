import type { QueueCounts, QueueFilters, QueueQuery, staffComplaintPageSchema, User } from '@civic/contract';
import { type Expression, sql, type SqlBool } from 'kysely';
import type * as z from 'zod';
import type { Dependencies } from '../../dependencies';
import { createPage } from '../../http/pagination';
import { addPhotoUrls, ASSIGNEE_NAME, SUMMARY_COLUMNS } from '../complaints/queries';
import { FOLLOWER_COUNT } from '../following/queries';
import { buildFilteredQuery, type ComplaintsQuery } from './filters';

/** How many complaints a search reads in order before it turns to the full-text index. */
export const SEARCH_SCAN_ROW_COUNT = 20_000;

type QueuePage = z.input<typeof staffComplaintPageSchema>;

export function selectQueuePage(dependencies: Dependencies, official: User, request: QueueQuery): Promise<QueuePage> {
  const { view, search, cursor, limit } = request;
  const query = buildFilteredQuery(dependencies, official, request);
  if (view !== 'all') return selectPage(orderByDueTime(query, cursor), limit);
  if (search) return selectNewestMatches(query, request);
  return selectPage(orderByNewest(query, request, cursor), limit);
}

export function countQueueViews(
  dependencies: Dependencies,
  official: User,
  filters: QueueFilters,
): Promise<QueueCounts> {
  return buildFilteredQuery(dependencies, official, { ...filters, view: 'open' })
    .select([
      sql<number>`count(*)::integer`.as('open'),
      sql<number>`count(*) filter (where assigned_to is null)::integer`.as('unassigned'),
      sql<number>`count(*) filter (where due_order < ${dependencies.clock.now()})::integer`.as('overdue'),
      sql<number>`count(*) filter (where assigned_to = ${official.uid})::integer`.as('mine'),
    ])
    .executeTakeFirstOrThrow();
}

/**
 * Reading in order finds frequent words soonest, and the full-text index finds rare ones. PostgreSQL cannot tell that
 * frequent words are rare together, and would read the whole table in order, so that attempt is bounded here.
 */
async function selectNewestMatches(matches: ComplaintsQuery, { cursor, limit }: QueueQuery): Promise<QueuePage> {
  const query = skipToCursor(matches, cursor);
  const isInScanRange = sql<SqlBool>`sequence_no > ${buildStartSequenceNo(cursor)} - ${SEARCH_SCAN_ROW_COUNT}`;
  const page = await selectPage(query.where(isInScanRange).orderBy('sequenceNo', 'desc'), limit);
  if (page.nextCursor !== null) return page;
  // No index has this order, so PostgreSQL finds every match first and then sorts.
  return selectPage(query.orderBy(sql`sequence_no + 0`, 'desc'), limit);
}

/** Orders the complaints after `cursor` by keys that never change. */
export function orderByNewest(
  query: ComplaintsQuery,
  { from, to }: QueueFilters,
  cursor: string | undefined,
): ComplaintsQuery {
  if (!from && !to) return skipToCursor(query, cursor).orderBy('sequenceNo', 'desc');
  // In the order of sequence_no alone, PostgreSQL would also read the complaints outside the date range.
  const orderedQuery = query.orderBy('createdAt', 'desc').orderBy('sequenceNo', 'desc');
  if (!cursor) return orderedQuery;
  return orderedQuery.where(
    sql<SqlBool>`(created_at, sequence_no) < (select created_at, sequence_no from complaints where id = ${cursor})`,
  );
}

function skipToCursor(query: ComplaintsQuery, cursor: string | undefined): ComplaintsQuery {
  return cursor ? query.where('sequenceNo', '<', buildStartSequenceNo(cursor)) : query;
}

function buildStartSequenceNo(cursor: string | undefined): Expression<string> {
  if (!cursor) return sql`(select max(sequence_no) from complaints)`;
  return sql`(select sequence_no from complaints where id = ${cursor})`;
}

function orderByDueTime(query: ComplaintsQuery, cursor: string | undefined): ComplaintsQuery {
  const orderedQuery = query.orderBy('dueOrder').orderBy('sequenceNo');
  if (!cursor) return orderedQuery;
  return orderedQuery.where(
    sql<SqlBool>`(due_order, sequence_no) > (select due_order, sequence_no from complaints where id = ${cursor})`,
  );
}

async function selectPage(orderedQuery: ComplaintsQuery, pageSize: number): Promise<QueuePage> {
  const rows = await orderedQuery
    .select([...SUMMARY_COLUMNS, 'uid', 'assignedTo', ASSIGNEE_NAME, FOLLOWER_COUNT])
    .limit(pageSize + 1)
    .execute();
  return createPage(rows.map(addPhotoUrls), pageSize);
}
