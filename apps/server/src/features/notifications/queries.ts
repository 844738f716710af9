import type { Language, MarkReadRequest, notificationPageSchema } from '@civic/contract';
import { sql } from 'kysely';
import type * as z from 'zod';
import type { Database } from '../../database/connection';
import { type Placeholders, prepareQuery } from '../../database/prepareQuery';
import { createPage, PAGE_QUERY_LIMIT } from '../../http/pagination';

interface ListParameters {
  uid: string;
  language: Language;
  cursor?: string;
}

const selectNotificationRows = prepareQuery((database, { uid, language, cursor }: Placeholders<ListParameters>) => {
  let query = database
    .selectFrom('notifications')
    .where('uid', '=', uid)
    .select(['id', 'sequenceNo as cursor', 'type', 'audience', 'complaintUuid', 'isRead', 'createdAt'])
    .select(sql<string>`texts -> ${language} ->> 'title'`.as('title'))
    .select(sql<string>`texts -> ${language} ->> 'body'`.as('body'))
    .orderBy('sequenceNo', 'desc')
    .limit(PAGE_QUERY_LIMIT);
  if (cursor) query = query.where('sequenceNo', '<', cursor);
  return query;
});

export async function selectNotifications(
  database: Database,
  parameters: ListParameters,
): Promise<z.input<typeof notificationPageSchema>> {
  return createPage(await selectNotificationRows(database, parameters));
}

/** Does nothing if `id` is not a notification of `uid`. */
export async function markNotificationsRead(
  database: Database,
  uid: string,
  id: string,
  { includesOlder }: MarkReadRequest,
): Promise<void> {
  const sequenceNo = database
    .selectFrom('notifications')
    .select('sequenceNo')
    .where('id', '=', id)
    .where('uid', '=', uid);
  await database
    .updateTable('notifications')
    .set({ isRead: true })
    .where('uid', '=', uid)
    .where('sequenceNo', includesOlder ? '<=' : '=', sequenceNo)
    .where('isRead', '=', false)
    .execute();
}
