import {
  type Page,
  TOILET_RATING_WINDOW_DAYS,
  type ToiletComment,
  type ToiletCommentQuery,
  type ToiletRating,
} from '@civic/contract';
import { subHours } from 'date-fns/subHours';
import { type NotNull, type SelectQueryBuilder, sql } from 'kysely';
import type { Database } from '../../database/connection';
import type { Tables } from '../../database/tables';
import type { Dependencies } from '../../dependencies';
import { createPage, PAGE_QUERY_LIMIT } from '../../http/pagination';

export const AVERAGE_RATING = sql<number | null>`round(avg(rating), 1)::float`.as('averageRating');
export const RATING_COUNT = sql<number>`count(*)::integer`.as('ratingCount');

export function buildRecentFeedbackQuery({
  database,
  clock,
}: Dependencies): SelectQueryBuilder<Tables, 'toiletFeedback', object> {
  return database.selectFrom('toiletFeedback').where('at', '>', subHours(clock.now(), TOILET_RATING_WINDOW_DAYS * 24));
}

/** The feedback that counts towards ratings: recent, and about an active toilet. */
export function buildCountedFeedbackQuery(
  dependencies: Dependencies,
): SelectQueryBuilder<Tables, 'toiletFeedback' | 'pois', object> {
  return buildRecentFeedbackQuery(dependencies)
    .innerJoin('pois', 'pois.id', 'toiletFeedback.toiletId')
    .where('pois.kind', '=', 'toilet')
    .where('pois.active', '=', true);
}

/** Omits toilets without counted feedback. */
export function selectToiletRatings(dependencies: Dependencies, toiletId?: string): Promise<ToiletRating[]> {
  let query = buildCountedFeedbackQuery(dependencies)
    .select(['toiletId', AVERAGE_RATING, RATING_COUNT])
    .groupBy('toiletId');
  if (toiletId) query = query.where('toiletId', '=', toiletId);
  return query.execute();
}

/** Newest first. */
export async function selectToiletComments(
  database: Database,
  { toiletId, cursor }: ToiletCommentQuery,
): Promise<Page<Omit<ToiletComment, 'at'> & { at: Date }>> {
  let query = database
    .selectFrom('toiletFeedback')
    .innerJoin('pois', 'pois.id', 'toiletFeedback.toiletId')
    .select(['toiletFeedback.id', 'toiletId', 'pois.name as toiletName', 'rating', 'comment', 'at'])
    .where('comment', 'is not', null)
    .$narrowType<{ comment: NotNull }>()
    .orderBy('sequenceNo', 'desc')
    .limit(PAGE_QUERY_LIMIT);
  if (toiletId) query = query.where('toiletId', '=', toiletId);
  if (cursor) {
    const cursorSequenceNo = database.selectFrom('toiletFeedback').select('sequenceNo').where('id', '=', cursor);
    query = query.where('sequenceNo', '<', cursorSequenceNo);
  }
  return createPage(await query.execute());
}
