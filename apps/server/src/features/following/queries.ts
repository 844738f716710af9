import type { followedComplaintPageSchema, followedComplaintSchema } from '@civic/contract';
import { type Expression, type SelectQueryBuilder, sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type * as z from 'zod';
import type { Database } from '../../database/connection';
import { type Placeholders, prepareQuery } from '../../database/prepareQuery';
import type { Tables } from '../../database/tables';
import { createPage, PAGE_QUERY_LIMIT } from '../../http/pagination';
import { createNotFoundError } from '../../http/RequestError';

type FollowedRecord = z.input<typeof followedComplaintSchema>;

export const ANONYMOUS_COLUMNS = ['id', 'category', 'locality', 'status', 'createdAt', 'dueAt', 'resolvedAt'] as const;

/** A column for queries on `complaints`. */
export const FOLLOWER_COUNT = sql<number>`(
  select count(*)::integer from complaint_followers where complaint_uuid = complaints.id
)`.as('followerCount');

const selectFollowedRows = prepareQuery((database, { uid, cursor }: Placeholders<{ uid: string; cursor?: string }>) => {
  let query = buildFollowedQuery(database, uid).orderBy('complaints.sequenceNo', 'desc').limit(PAGE_QUERY_LIMIT);
  if (cursor) {
    const cursorSequenceNo = database.selectFrom('complaints').select('sequenceNo').where('id', '=', cursor);
    query = query.where('complaints.sequenceNo', '<', cursorSequenceNo);
  }
  return query;
});

export async function selectFollowedComplaints(
  database: Database,
  uid: string,
  cursor: string | undefined,
): Promise<z.input<typeof followedComplaintPageSchema>> {
  return createPage(await selectFollowedRows(database, { uid, cursor }));
}

/** Throws `notFound` unless `uid` follows the complaint. */
export function getFollowedRecord(database: Database, uid: string, id: string): Promise<FollowedRecord> {
  return buildFollowedQuery(database, uid)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => createNotFoundError('Followed complaint', id));
}

function buildFollowedQuery(
  database: Database,
  uid: string | Expression<string>,
): SelectQueryBuilder<Tables, 'complaintFollowers' | 'complaints', FollowedRecord> {
  return database
    .selectFrom('complaintFollowers')
    .innerJoin('complaints', 'complaints.id', 'complaintUuid')
    .select(ANONYMOUS_COLUMNS)
    .select((eb) =>
      jsonArrayFrom(
        eb
          .selectFrom('complaintEvents as event')
          .select(['at', 'toStatus'])
          .whereRef('event.complaintUuid', '=', 'complaints.id')
          .orderBy('event.sequenceNo'),
      ).as('events'),
    )
    .where('complaintFollowers.uid', '=', uid);
}
