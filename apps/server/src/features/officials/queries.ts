import type { officialSchema, OfficialState } from '@civic/contract';
import { type SelectQueryBuilder, sql } from 'kysely';
import type * as z from 'zod';
import type { Database } from '../../database/connection';
import type { Tables } from '../../database/tables';

type OfficialRecord = z.input<typeof officialSchema>;

/** An invited official has not set a password yet, and so cannot sign in. */
export const IS_INVITED = sql<boolean>`(active and password_hash is null)`;

const STATE = sql<OfficialState>`
  case when not active then 'deactivated' when ${IS_INVITED} then 'invited' else 'active' end
`;
export const OPEN_TASK_COUNT = sql<number>`(
  select count(*)::integer from complaints where assigned_to = users.uid and resolved_at is null
)`;
const BIN_COUNT = sql<number>`(select count(*)::integer from bins where officer_uid = users.uid)`;

export function selectOfficials(database: Database): Promise<OfficialRecord[]> {
  return buildOfficialQuery(database).orderBy('active', 'desc').orderBy('name').execute();
}

export function getOfficial(database: Database, uid: string): Promise<OfficialRecord> {
  return buildOfficialQuery(database).where('uid', '=', uid).executeTakeFirstOrThrow();
}

function buildOfficialQuery(database: Database): SelectQueryBuilder<Tables, 'users', OfficialRecord> {
  return database
    .selectFrom('users')
    .selectAll()
    .select([STATE.as('state'), OPEN_TASK_COUNT.as('openTaskCount'), BIN_COUNT.as('binCount')])
    .where('role', '=', 'official');
}
