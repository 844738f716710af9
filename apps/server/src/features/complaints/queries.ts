import type { ComplaintFilter } from '@civic/contract';
import {
  type ComplaintListQuery,
  type complaintSummarySchema,
  getActorRoles,
  getPhotoUrl,
  type Page,
  type staffComplaintSchema,
  type User,
} from '@civic/contract';
import { expressionBuilder, sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type * as z from 'zod';
import type { Database } from '../../database/connection';
import { type Placeholders, prepareJsonQuery } from '../../database/prepareQuery';
import type { Tables } from '../../database/tables';
import { createPage, PAGE_QUERY_LIMIT } from '../../http/pagination';
import { createNotFoundError } from '../../http/RequestError';
import { FOLLOWER_COUNT } from '../following/queries';
import type { ComplaintRow } from './tables';

/** Every field that any audience sees. The route's response schema selects its audience's fields. */
export type ComplaintRecord = z.input<typeof staffComplaintSchema>;

export const SUMMARY_COLUMNS = [
  'id',
  'complaintId',
  'forwardState',
  'kind',
  'category',
  'description',
  'photoIds',
  'lat',
  'lng',
  'address',
  'areaId',
  'wardNo',
  'landmark',
  'binId',
  'status',
  'reopenCount',
  'dueAt',
  'resolvedAt',
  'createdAt',
  'updatedAt',
] as const;

export const ASSIGNEE_NAME = sql<string | null>`(
  select name from users where users.uid = complaints.assigned_to
)`.as('assigneeName');

/** Only the sanitation form tells a citizen that neighbours see the photos, so no correction adds others to a feed. */
export const IS_FEED_COMPLAINT = sql<boolean>`(
  kind = 'sanitation' and (submitted_kind is null or submitted_kind = 'sanitation')
)`;

const EVENTS_SUBQUERY = expressionBuilder<Tables, 'complaints'>()
  .selectFrom('complaintEvents as event')
  .leftJoin('users as actor', 'actor.uid', 'event.byUid')
  .leftJoin('users as assignee', 'assignee.uid', 'event.assignedTo')
  .select(['at', 'byUid', 'fromStatus', 'toStatus', 'remark', 'event.resolutionCode', 'photoId'])
  .select(['actor.name as byName', 'actor.designation as byDesignation', 'assignee.name as assigneeName'])
  .whereRef('complaintUuid', '=', 'complaints.id')
  .orderBy('event.sequenceNo');

const ESCALATIONS_SUBQUERY = expressionBuilder<Tables, 'complaints'>()
  .selectFrom('complaintEscalations')
  .select(['at', 'reason'])
  .whereRef('complaintUuid', '=', 'complaints.id')
  .orderBy('at');

const CORRECTIONS_SUBQUERY = expressionBuilder<Tables, 'complaints'>()
  .selectFrom('complaintCorrections as correction')
  .innerJoin('users as actor', 'actor.uid', 'correction.byUid')
  .select(['at', 'field', 'fromValue', 'toValue', 'actor.name as byName', 'actor.designation as byDesignation'])
  .whereRef('complaintUuid', '=', 'complaints.id')
  .orderBy('correction.sequenceNo');

export function addPhotoUrls<Row extends { photoIds: string[] }>(row: Row): Row & { photoUrls: string[] } {
  return { photoUrls: row.photoIds.map(getPhotoUrl), ...row };
}

const selectOwnRows = prepareJsonQuery(
  (database, { uid, cursor }: Placeholders<{ uid: string; cursor?: string }>, filter?: ComplaintFilter) => {
    const ownComplaints = database.selectFrom('complaints').where('uid', '=', uid);
    let query = ownComplaints.select(SUMMARY_COLUMNS).orderBy('sequenceNo', 'desc').limit(PAGE_QUERY_LIMIT);
    if (filter !== 'all') query = query.where('resolvedAt', filter === 'open' ? 'is' : 'is not', null);
    if (cursor) query = query.where('sequenceNo', '<', ownComplaints.select('sequenceNo').where('id', '=', cursor));
    return query;
  },
);

export async function selectOwnComplaints(
  database: Database,
  uid: string,
  { filter, cursor }: ComplaintListQuery,
): Promise<Page<z.input<typeof complaintSummarySchema>>> {
  return createPage((await selectOwnRows(database, { uid, cursor }, filter)).map(addPhotoUrls));
}

/** Throws `notFound` unless `user` is the complaint's owner, its assignee or a supervisor. */
export async function getReadableComplaint(database: Database, user: User, id: string): Promise<ComplaintRecord> {
  const complaint = await getComplaintRecord(database, id);
  if (getActorRoles(user, complaint).length === 0) throw createNotFoundError('Complaint', id);
  return complaint;
}

/** One statement reads the row and its events, so they always agree. */
const selectComplaintRows = prepareJsonQuery((database, { id }: Placeholders<{ id: string }>) =>
  database
    .selectFrom('complaints')
    .select(SUMMARY_COLUMNS)
    .select(['uid', 'name', 'mobile', 'area', 'locality', 'postcode', 'assignedTo', 'resolutionCode', 'rating'])
    .select([
      'hiddenPhotoIds',
      'forwardRefusalStatus',
      ASSIGNEE_NAME,
      FOLLOWER_COUNT,
      IS_FEED_COMPLAINT.as('isFeedComplaint'),
      jsonArrayFrom(EVENTS_SUBQUERY).as('events'),
      jsonArrayFrom(ESCALATIONS_SUBQUERY).as('escalations'),
      jsonArrayFrom(CORRECTIONS_SUBQUERY).as('corrections'),
    ])
    .where('id', '=', id),
);

/** Makes no access check. */
export async function getComplaintRecord(database: Database, id: string): Promise<ComplaintRecord> {
  const [row] = await selectComplaintRows(database, { id });
  if (!row) throw createNotFoundError('Complaint', id);
  const events = row.events.map((event) => ({ photoUrl: event.photoId && getPhotoUrl(event.photoId), ...event }));
  const feedPhotoIds = row.isFeedComplaint ? row.photoIds : [];
  const feedPhotos = feedPhotoIds.map((photoId) => ({ photoId, isHidden: row.hiddenPhotoIds.includes(photoId) }));
  return addPhotoUrls({ feedPhotos, ...row, events });
}

/** Makes no access check. Other changes of the complaint wait until `transaction` ends. */
export function lockComplaintRow(transaction: Database, id: string): Promise<ComplaintRow> {
  const query = transaction.selectFrom('complaints').selectAll().where('id', '=', id).forNoKeyUpdate();
  return query.executeTakeFirstOrThrow(() => createNotFoundError('Complaint', id));
}
