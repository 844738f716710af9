import { type AuditContent, hasPermission, type Permission } from '@civic/contract';
import type { Dependencies } from '../../dependencies';
import { StartupError } from '../../StartupError';
import { generateResetCode, saveResetCode } from '../accounts/passwordReset';
import { findUserByIdentifier } from '../accounts/queries';
import type { UserRow } from '../accounts/tables';
import { recordAuditEvent } from '../audit/recordAuditEvent';

export const ADMINISTRATOR_CODE_TTL_MINUTES = 60;

type CommandDependencies = Pick<Dependencies, 'database' | 'clock'>;

export interface AdministratorOptions {
  username: string;
  // Required unless an official has `username`.
  name?: string;
  email?: string;
}

/** Creates or restores the administrator `options.username`, and returns a code with which they set a password. */
export async function issueAdministratorCode(
  { database, clock }: CommandDependencies,
  options: AdministratorOptions,
): Promise<{ email: string; code: string }> {
  const { code, codeHash } = await generateResetCode();
  return database.transaction().execute(async (transaction) => {
    const dependencies = { database: transaction, clock };
    const existingUser = await findUserByIdentifier(transaction, options.username);
    if (existingUser) await restoreAdministrator(dependencies, existingUser, options);
    const { uid, email } = existingUser ?? (await insertAdministrator(dependencies, options));
    await saveResetCode(dependencies, { uid, codeHash, ttlMinutes: ADMINISTRATOR_CODE_TTL_MINUTES });
    await recordCommandAction(dependencies, uid, { action: 'issueAdministratorCode', details: {} });
    return { email, code };
  });
}

async function insertAdministrator(
  dependencies: CommandDependencies,
  { username, name, email }: AdministratorOptions,
): Promise<UserRow> {
  if (!name || !email)
    throw new StartupError(`No account has username=${username}. To create it, add --name and --email.`);
  const permissions: Permission[] = ['manageStaff'];
  const profile = { username, name, email, permissions, designation: 'Administrator' };
  const user = await dependencies.database
    .insertInto('users')
    .values({ ...profile, role: 'official', createdAt: dependencies.clock.now() })
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .executeTakeFirstOrThrow(() => new StartupError(`An account with another username has email=${email}.`));
  await recordCommandAction(dependencies, user.uid, { action: 'addOfficial', details: { permissions } });
  return user;
}

async function restoreAdministrator(
  dependencies: CommandDependencies,
  user: UserRow,
  { username, email = user.email }: AdministratorOptions,
): Promise<void> {
  if (user.role !== 'official') throw new StartupError(`A resident has username=${username}. Choose another.`);
  if (email !== user.email) {
    throw new StartupError(`An official with another email has username=${username}. To restore them, omit --email.`);
  }
  const updateQuery = dependencies.database.updateTable('users').where('uid', '=', user.uid);
  if (!user.active) {
    await updateQuery.set({ active: true }).execute();
    await recordCommandAction(dependencies, user.uid, { action: 'reactivateOfficial', details: {} });
  }
  if (!hasPermission(user, 'manageStaff')) {
    const permissions: Permission[] = [...user.permissions, 'manageStaff'];
    await updateQuery.set({ permissions }).execute();
    const details = { before: user.permissions, after: permissions };
    await recordCommandAction(dependencies, user.uid, { action: 'changePermissions', details });
  }
}

function recordCommandAction(dependencies: CommandDependencies, uid: string, content: AuditContent): Promise<void> {
  return recordAuditEvent(dependencies, { ...content, actorUid: null, subjectUids: [uid] });
}
