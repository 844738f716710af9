import { type feedPageSchema, type FeedQuery, type User } from '@civic/contract';
import { type Expression, type SelectQueryBuilder, sql, type SqlBool } from 'kysely';
import type * as z from 'zod';
import type { Database } from '../../database/connection';
import type { Tables } from '../../database/tables';
import { createPage, PAGE_QUERY_LIMIT } from '../../http/pagination';
import { addPhotoUrls, IS_FEED_COMPLAINT } from '../complaints/queries';

const VISIBLE_PHOTO_IDS = sql<string[]>`array(
  select photo_id from unnest(photo_ids) as photo_id where photo_id <> all(hidden_photo_ids)
)`;

/** The cursor is a photo's id, which the page shows anyway, so that no complaint's `id` reaches a neighbour. */
export async function selectFeedPage(
  database: Database,
  citizen: User,
  { status, cursor }: FeedQuery,
): Promise<z.input<typeof feedPageSchema>> {
  let query = buildFeedQuery(database, citizen)
    .select([sql<string>`(${VISIBLE_PHOTO_IDS})[1]`.as('id'), VISIBLE_PHOTO_IDS.as('photoIds'), 'status', 'createdAt'])
    .where(sql<SqlBool>`not photo_ids <@ hidden_photo_ids`)
    .orderBy('sequenceNo', 'desc')
    .limit(PAGE_QUERY_LIMIT);
  if (status) query = query.where('status', '=', status);
  if (cursor) {
    // The cursor's complaint may have left the feed since the previous page.
    const cursorComplaint = database.selectFrom('complaints').where(hasAttachedPhoto(cursor));
    query = query.where('sequenceNo', '<', cursorComplaint.select('sequenceNo'));
  }
  return createPage((await query.execute()).map(addPhotoUrls));
}

/** Whether the feed of `user` shows the photo `photoId`. It shows citizens' photos, not those that officials add. */
export async function isFeedPhoto(database: Database, user: User, photoId: string): Promise<boolean> {
  if (user.role !== 'citizen') return false;
  const complaint = await buildFeedQuery(database, user)
    .select('id')
    .where(hasAttachedPhoto(photoId))
    .where(sql<SqlBool>`${photoId} = any(${VISIBLE_PHOTO_IDS})`)
    .executeTakeFirst();
  return complaint !== undefined;
}

/** Selects the sanitation complaints in the locality of the citizen's area. */
function buildFeedQuery(database: Database, { areaId }: User): SelectQueryBuilder<Tables, 'complaints', object> {
  const locality = database.selectFrom('areas').select('areas.locality').where('areas.id', '=', areaId);
  return database.selectFrom('complaints').where(IS_FEED_COMPLAINT).where('locality', '=', locality);
}

function hasAttachedPhoto(photoId: string): Expression<SqlBool> {
  return sql`id = (select complaint_uuid from photos where photos.id = ${photoId})`;
}
