import { sql } from 'kysely';
import type { Database } from '../../database/connection';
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

export function findUserByPortalId(database: Database, portalUserId: string): Promise<UserRow | undefined> {
  return database.selectFrom('users').selectAll().where('portalUserId', '=', portalUserId).executeTakeFirst();
}
