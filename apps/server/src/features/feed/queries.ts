import type { ComplaintStatus } from '@civic/contract';
import { type feedPageSchema, type FeedQuery, type User } from '@civic/contract';
import { type Expression, type SelectQueryBuilder, sql, type SqlBool } from 'kysely';
import type * as z from 'zod';
import type { Database } from '../../database/connection';
import { type Placeholders, prepareJsonQuery } from '../../database/prepareQuery';
import type { Tables } from '../../database/tables';
import { createPage, PAGE_QUERY_LIMIT } from '../../http/pagination';
import { addPhotoUrls, IS_FEED_COMPLAINT } from '../complaints/queries';

const VISIBLE_PHOTO_IDS = sql<string[]>`array(
  select photo_id from unnest(photo_ids) as photo_id where photo_id <> all(hidden_photo_ids)
)`;

const selectFeedRows = prepareJsonQuery(
  (
    database,
    { areaId, cursor }: Placeholders<{ areaId: string | null; cursor?: string }>,
    status?: ComplaintStatus,
  ) => {
    let query = buildFeedQuery(database, areaId)
      .select([
        sql<string>`(${VISIBLE_PHOTO_IDS})[1]`.as('id'),
        VISIBLE_PHOTO_IDS.as('photoIds'),
        'status',
        'createdAt',
      ])
      .where(sql<SqlBool>`not photo_ids <@ hidden_photo_ids`)
      .orderBy('sequenceNo', 'desc')
      .limit(PAGE_QUERY_LIMIT);
    // A literal, so that the prepared plan can use the partial index of this status.
    if (status) query = query.where('status', '=', sql.lit(status));
    if (cursor) {
      // The cursor's complaint may have left the feed since the previous page.
      const cursorComplaint = database.selectFrom('complaints').where(buildAttachedPhotoCondition(cursor));
      query = query.where('sequenceNo', '<', cursorComplaint.select('sequenceNo'));
    }
    return query;
  },
);

/** The cursor is a photo's id, which the page shows anyway, so that no complaint's `id` reaches a neighbour. */
export async function selectFeedPage(
  database: Database,
  { areaId }: User,
  { status, cursor }: FeedQuery,
): Promise<z.input<typeof feedPageSchema>> {
  return createPage((await selectFeedRows(database, { areaId, cursor }, status)).map(addPhotoUrls));
}

/** Whether the feed of `user` shows the photo `photoId`. It shows citizens' photos, not those that officials add. */
export async function isFeedPhoto(database: Database, user: User, photoId: string): Promise<boolean> {
  if (user.role !== 'citizen') return false;
  const complaint = await buildFeedQuery(database, sql.val(user.areaId))
    .select('id')
    .where(buildAttachedPhotoCondition(photoId))
    .where(sql<SqlBool>`${photoId} = any(${VISIBLE_PHOTO_IDS})`)
    .executeTakeFirst();
  return complaint !== undefined;
}

/** Selects the sanitation complaints in the locality of the citizen's area. */
function buildFeedQuery(
  database: Database,
  areaId: Expression<string | null>,
): SelectQueryBuilder<Tables, 'complaints', object> {
  const locality = database.selectFrom('areas').select('areas.locality').where('areas.id', '=', areaId);
  return database.selectFrom('complaints').where(IS_FEED_COMPLAINT).where('locality', '=', locality);
}

function buildAttachedPhotoCondition(photoId: string | Expression<string>): Expression<SqlBool> {
  return sql`id = (select complaint_uuid from photos where photos.id = ${photoId})`;
}
