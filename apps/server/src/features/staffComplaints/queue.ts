import type { QueueCounts, QueueFilters, QueueQuery, staffComplaintPageSchema, User } from '@civic/contract';
import { sql, type SqlBool } from 'kysely';
import type * as z from 'zod';
import type { Dependencies } from '../../dependencies';
import { createPage } from '../../http/pagination';
import { addPhotoUrls, ASSIGNEE_NAME, SUMMARY_COLUMNS } from '../complaints/queries';
import { FOLLOWER_COUNT } from '../following/queries';
import { buildFilteredQuery, type ComplaintsQuery } from './filters';
import { selectNewestMatches } from './newest';

type QueuePage = z.input<typeof staffComplaintPageSchema>;

export async function selectQueuePage(
  dependencies: Dependencies,
  official: User,
  { cursor, limit, ...filters }: QueueQuery,
): Promise<QueuePage> {
  const rowCount = limit + 1;
  const rows =
    filters.view === 'all'
      ? await selectNewestMatches(dependencies, official, { ...filters, cursor, rowCount }, selectQueueRows)
      : await selectQueueRows(
          orderByDueTime(buildFilteredQuery(dependencies, official, filters), cursor).limit(rowCount),
        );
  return createPage(rows, limit);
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

function orderByDueTime(query: ComplaintsQuery, cursor: string | undefined): ComplaintsQuery {
  const orderedQuery = query.orderBy('dueOrder').orderBy('sequenceNo');
  if (!cursor) return orderedQuery;
  return orderedQuery.where(
    sql<SqlBool>`(due_order, sequence_no) > (select due_order, sequence_no from complaints where id = ${cursor})`,
  );
}

async function selectQueueRows(query: ComplaintsQuery): Promise<QueuePage['items']> {
  const rows = await query.select([...SUMMARY_COLUMNS, 'uid', 'assignedTo', ASSIGNEE_NAME, FOLLOWER_COUNT]).execute();
  return rows.map(addPhotoUrls);
}
