import { type AuditContent, hasPermission, type User } from '@civic/contract';
import { sql, type SqlBool } from 'kysely';
import type { Database } from '../../database/connection';
import type { Dependencies } from '../../dependencies';
import { createNotFoundError, RequestError } from '../../http/RequestError';
import type { UserRow } from '../accounts/tables';
import { recordAuditEvent } from '../audit/recordAuditEvent';
import { lockCityData } from '../cityData/lockCityData';

/** An administrator's action on the account of the official `uid`. */
export interface StaffAction {
  actor: User;
  uid: string;
}

/**
 * Runs `applyChange` in a transaction that has locked the official. These transactions and the changes of city data
 * run one at a time, so two administrators cannot remove each other, and no import gives bins to a departing officer.
 */
export function changeOfficial(
  dependencies: Dependencies,
  uid: string,
  applyChange: (transactionDependencies: Dependencies, official: UserRow) => Promise<void>,
): Promise<void> {
  return dependencies.database.transaction().execute(async (transaction) => {
    await lockCityData(transaction);
    const official = await transaction
      .selectFrom('users')
      .selectAll()
      .where('uid', '=', uid)
      .where('role', '=', 'official')
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(() => createNotFoundError('Official', uid));
    await applyChange({ ...dependencies, database: transaction }, official);
  });
}

/** Throws if `official` is an administrator and no other one can sign in. Call it inside `changeOfficial`. */
export async function rejectLastAdministrator(transaction: Database, official: UserRow): Promise<void> {
  if (!hasPermission(official, 'manageStaff')) return;
  await transaction
    .selectFrom('users')
    .select('uid')
    .where('role', '=', 'official')
    .where('active', '=', true)
    .where('passwordHash', 'is not', null)
    .where(sql<SqlBool>`'manageStaff' = any(permissions)`)
    .where('uid', '!=', official.uid)
    .executeTakeFirstOrThrow(
      () =>
        new RequestError('lastAdministrator', `No other official with manageStaff can sign in: uid=${official.uid}`),
    );
}

export function recordStaffAction(
  dependencies: Dependencies,
  { actor, uid }: StaffAction,
  content: AuditContent,
): Promise<void> {
  return recordAuditEvent(dependencies, { ...content, actorUid: actor.uid, subjectUids: [uid] });
}
