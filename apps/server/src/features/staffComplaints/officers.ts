import { type Officer, type OfficerWorkload, rankOfficers } from '@civic/contract';
import type { Database } from '../../database/connection';
import { createNotFoundError } from '../../http/RequestError';
import { IS_INVITED, OPEN_TASK_COUNT } from '../officials/queries';

export function selectOfficerWorkloads(database: Database): Promise<OfficerWorkload[]> {
  return database
    .selectFrom('users')
    .select(['uid', 'name', 'department', 'designation', 'wardNos', 'active'])
    .select([IS_INVITED.as('isInvited'), OPEN_TASK_COUNT.as('openComplaintCount')])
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
