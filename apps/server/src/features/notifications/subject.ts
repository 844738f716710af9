import type { Language, ResolutionCode } from '@civic/contract';
import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import { type Placeholders, prepareQuery } from '../../database/prepareQuery';
import type { ComplaintRow } from '../complaints/tables';

/** The facts of a complaint that notifications quote. A push message passes through third parties, so none is a user's text. */
export interface NotificationSubject extends Pick<
  ComplaintRow,
  'id' | 'complaintId' | 'status' | 'reopenCount' | 'wardNo' | 'dueAt' | 'resolvedAt'
> {
  resolutionCode: ResolutionCode | null;
  categoryNames: Record<Language, string>;
  localityNames: Record<Language, string | null>;
  ownerUids: string[];
  followerUids: string[];
  assigneeUids: string[];
}

const selectSubjectRows = prepareQuery((database, { complaintUuid }: Placeholders<{ complaintUuid: string }>) =>
  database
    .selectFrom('complaints')
    .innerJoin('categories', 'categories.code', 'complaints.category')
    .leftJoin('areas', 'areas.id', 'complaints.areaId')
    .select(['complaints.id', 'complaints.wardNo', 'complaintId', 'status', 'reopenCount'])
    .select(['dueAt', 'resolvedAt', 'resolutionCode'])
    .select([
      sql<Record<Language, string>>`json_build_object('en', categories.name, 'te', categories.name_telugu)`.as(
        'categoryNames',
      ),
      sql<Record<Language, string | null>>`json_build_object('en', areas.locality, 'te', locality_telugu)`.as(
        'localityNames',
      ),
      sql<string[]>`array(select uid from users where uid = complaints.uid and active)`.as('ownerUids'),
      // With the lock, a citizen who stops following meanwhile also deletes the new notification.
      sql<string[]>`array(select uid from complaint_followers where complaint_uuid = complaints.id for key share)`.as(
        'followerUids',
      ),
      sql<string[]>`array_remove(array[assigned_to], null)`.as('assigneeUids'),
    ])
    .where('complaints.id', '=', complaintUuid),
);

export async function selectSubject(database: Database, complaintUuid: string): Promise<NotificationSubject> {
  const [subject] = await selectSubjectRows(database, { complaintUuid });
  if (!subject) throw new Error(`Complaint does not exist: id=${complaintUuid}`);
  return subject;
}
