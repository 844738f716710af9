import { type Officer, type OfficerWorkload, rankOfficers } from '@civic/contract';
import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import { createNotFoundError } from '../../http/RequestError';

export function selectOfficerWorkloads(database: Database): Promise<OfficerWorkload[]> {
  return database
    .selectFrom('users')
    .select(['uid', 'name', 'department', 'designation', 'wardNos', 'active'])
    .select(
      sql<number>`(
        select count(*)::integer from complaints where assigned_to = users.uid and resolved_at is null
      )`.as('openComplaintCount'),
    )
    .where('role', '=', 'official')
    .orderBy('name')
    .execute();
}

/** Returns the active officials, with the best candidate for the complaint first. */
export async function selectOfficers(database: Database, complaintUuid: string): Promise<Officer[]> {
  const complaint = await database
    .selectFrom('complaints')
    .innerJoin('categories', 'categories.code', 'complaints.category')
    .select(['wardNo', 'department'])
    .where('id', '=', complaintUuid)
    .executeTakeFirstOrThrow(() => createNotFoundError('Complaint', complaintUuid));
  return rankOfficers(await selectOfficerWorkloads(database), complaint);
}
