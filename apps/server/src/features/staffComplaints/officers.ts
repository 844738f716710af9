import type { Officer } from '@civic/contract';
import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import { createNotFoundError } from '../../http/RequestError';

/** Orders the active officials by the complaint's department, then its ward, then the fewest open complaints. */
export async function selectOfficers(database: Database, complaintUuid: string): Promise<Officer[]> {
  const { wardNo, department } = await database
    .selectFrom('complaints')
    .innerJoin('categories', 'categories.code', 'complaints.category')
    .select(['wardNo', 'department'])
    .where('id', '=', complaintUuid)
    .executeTakeFirstOrThrow(() => createNotFoundError('Complaint', complaintUuid));

  return database
    .selectFrom('users')
    .select([
      'uid',
      'name',
      'department',
      'designation',
      sql<boolean>`(department = ${department}) is true`.as('isInDepartment'),
      sql<boolean>`(${wardNo} = any(ward_nos)) is true`.as('isInWard'),
      sql<number>`(
        select count(*)::integer from complaints where assigned_to = users.uid and resolved_at is null
      )`.as('openComplaintCount'),
    ])
    .where('role', '=', 'official')
    .where('active', '=', true)
    .orderBy('isInDepartment', 'desc')
    .orderBy('isInWard', 'desc')
    .orderBy('openComplaintCount')
    .orderBy('name')
    .execute();
}
