import type { feedPageSchema, FeedQuery, User } from '@civic/contract';
import { type SelectQueryBuilder, sql, type SqlBool } from 'kysely';
import type * as z from 'zod';
import type { Database } from '../../database/connection';
import type { Tables } from '../../database/tables';
import { createPage, PAGE_QUERY_LIMIT } from '../../http/pagination';
import { addPhotoUrls } from '../complaints/queries';

/** The cursor is a photo's id, which the page shows anyway, so that no complaint's `id` reaches a neighbour. */
export async function selectFeedPage(
  database: Database,
  citizen: User,
  { status, cursor }: FeedQuery,
): Promise<z.input<typeof feedPageSchema>> {
  let query = buildFeedQuery(database, citizen)
    .select([sql<string>`photo_ids[1]`.as('id'), 'photoIds', 'status', 'createdAt'])
    .orderBy('sequenceNo', 'desc')
    .limit(PAGE_QUERY_LIMIT);
  if (status) query = query.where('status', '=', status);
  if (cursor) query = query.where('sequenceNo', '<', buildPhotoQuery(database, citizen, cursor).select('sequenceNo'));
  return createPage((await query.execute()).map(addPhotoUrls));
}

/** Whether the feed of `user` shows the photo `photoId`. It shows citizens' photos, not those that officials add. */
export async function isFeedPhoto(database: Database, user: User, photoId: string): Promise<boolean> {
  if (user.role !== 'citizen') return false;
  return (await buildPhotoQuery(database, user, photoId).select('id').executeTakeFirst()) !== undefined;
}

/** Selects the sanitation complaints in the locality of the citizen's area. */
function buildFeedQuery(database: Database, { areaId }: User): SelectQueryBuilder<Tables, 'complaints', object> {
  const locality = database.selectFrom('areas').select('areas.locality').where('areas.id', '=', areaId);
  return database.selectFrom('complaints').where('kind', '=', 'sanitation').where('locality', '=', locality);
}

function buildPhotoQuery(
  database: Database,
  citizen: User,
  photoId: string,
): SelectQueryBuilder<Tables, 'complaints', object> {
  return buildFeedQuery(database, citizen)
    .where('id', '=', database.selectFrom('photos').select('complaintUuid').where('photos.id', '=', photoId))
    .where(sql<SqlBool>`${photoId} = any(photo_ids)`);
}
