import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import { RequestError } from '../../http/RequestError';
import type { UserRow } from './tables';

/** `identifier` is a username or an email address, in any letter case. */
export function findUserByIdentifier(database: Database, identifier: string): Promise<UserRow | undefined> {
  const column = identifier.includes('@') ? 'email' : 'username';
  return database
    .selectFrom('users')
    .selectAll()
    .where(sql`lower(${sql.ref(column)})`, '=', sql`lower(${identifier})`)
    .executeTakeFirst();
}

/** Call this before storing personal data. A concurrent account deletion then runs wholly before or wholly after. */
export async function lockActiveUser(transaction: Database, uid: string): Promise<void> {
  const query = transaction
    .selectFrom('users')
    .select('uid')
    .where('uid', '=', uid)
    .where('active', '=', true)
    .forShare();
  await query.executeTakeFirstOrThrow(() => new RequestError('invalidSession', `Account is not active: uid=${uid}`));
}

export function findUserByPortalId(database: Database, portalUserId: string): Promise<UserRow | undefined> {
  return database.selectFrom('users').selectAll().where('portalUserId', '=', portalUserId).executeTakeFirst();
}
