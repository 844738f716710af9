import { MAX_OPEN_TASK_COUNT, type TaskListQuery, type taskPageSchema } from '@civic/contract';
import { sql, type SqlBool } from 'kysely';
import type * as z from 'zod';
import type { Database } from '../../database/connection';
import { createPage, PAGE_QUERY_LIMIT } from '../../http/pagination';
import { addPhotoUrls, SUMMARY_COLUMNS } from '../complaints/queries';
import { FOLLOWER_COUNT } from '../following/queries';

const REOPEN_REASON = sql<string | null>`(
  select remark from complaint_events
  where complaints.reopen_count > 0 and complaint_uuid = complaints.id and to_status = 'Reopened'
  order by sequence_no desc limit 1
)`;

export async function selectTasks(
  database: Database,
  officerUid: string,
  { state, cursor }: TaskListQuery,
): Promise<z.input<typeof taskPageSchema>> {
  const query = database
    .selectFrom('complaints')
    .select([...SUMMARY_COLUMNS, 'name', 'mobile', FOLLOWER_COUNT, REOPEN_REASON.as('reopenReason')])
    .where('assignedTo', '=', officerUid);

  if (state === 'open') {
    const rows = await query
      .where('resolvedAt', 'is', null)
      .orderBy('dueOrder')
      .orderBy('sequenceNo')
      .limit(MAX_OPEN_TASK_COUNT)
      .execute();
    return { items: rows.map(addPhotoUrls), nextCursor: null };
  }

  const doneQuery = query
    .where('resolvedAt', 'is not', null)
    .orderBy('resolvedAt', 'desc')
    .orderBy('sequenceNo', 'desc')
    .limit(PAGE_QUERY_LIMIT);
  // The cursor's complaint has no resolved_at if it was reopened after the previous page was read.
  const isAfterCursor = sql<SqlBool>`(resolved_at, sequence_no) < (
    select
      coalesce(resolved_at, (select max(at) from complaint_events where complaint_uuid = id and to_status = 'Resolved')),
      sequence_no
    from complaints where id = ${cursor}
  )`;
  const rows = await (cursor ? doneQuery.where(isAfterCursor) : doneQuery).execute();
  return createPage(rows.map(addPhotoUrls));
}
