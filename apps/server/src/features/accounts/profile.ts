import type { ChangeEmailRequest, ChangePasswordRequest, LanguageRequest, ProfileRequest } from '@civic/contract';
import type { Database } from '../../database/connection';
import { isUniqueViolation } from '../../database/errors';
import type { Dependencies } from '../../dependencies';
import { createInputError, RequestError } from '../../http/RequestError';
import { findArea } from '../city/queries';
import { confirmPassword, lockVerifiedUser } from './credentials';
import { deletePasswordReset } from './passwordReset';
import { hashPassword } from './passwords';
import { deleteUserSessions } from './sessions';
import type { UserRow } from './tables';

export async function saveProfile({ database }: Dependencies, uid: string, profile: ProfileRequest): Promise<UserRow> {
  if (!(await findArea(database, profile.areaId))) throw createInputError({ areaId: 'unknownArea' });
  return updateActiveUser(database, uid, profile);
}

export function saveLanguage({ database }: Dependencies, uid: string, { language }: LanguageRequest): Promise<UserRow> {
  return updateActiveUser(database, uid, { language });
}

/** Also invalidates a reset code that went to the previous address. */
export async function replaceEmail(
  dependencies: Dependencies,
  uid: string,
  { email, password }: ChangeEmailRequest,
): Promise<UserRow> {
  const verifiedUser = await confirmPassword(dependencies, { uid, password, fieldName: 'password' });
  try {
    return await dependencies.database.transaction().execute(async (transaction) => {
      await lockVerifiedUser(transaction, verifiedUser);
      await deletePasswordReset(transaction, uid);
      return updateActiveUser(transaction, uid, { email });
    });
  } catch (error) {
    if (!isUniqueViolation(error, 'users_email_key')) throw error;
    throw new RequestError('emailTaken', 'Another account has the same email', { email: 'emailTaken' });
  }
}

/** Also invalidates any reset code, and every session except that of `token`. */
export async function replacePassword(
  dependencies: Dependencies,
  { uid, token }: { uid: string; token: string },
  { currentPassword, newPassword }: ChangePasswordRequest,
): Promise<void> {
  const verifiedUser = await confirmPassword(dependencies, {
    uid,
    password: currentPassword,
    fieldName: 'currentPassword',
  });
  const passwordHash = await hashPassword(newPassword);
  await dependencies.database.transaction().execute(async (transaction) => {
    await lockVerifiedUser(transaction, verifiedUser);
    await updateActiveUser(transaction, uid, { passwordHash });
    await deletePasswordReset(transaction, uid);
    await deleteUserSessions(transaction, uid, token);
  });
}

/** The condition on `active` keeps a request that races with deletion from writing personal data to the tombstone. */
function updateActiveUser(database: Database, uid: string, changes: Partial<UserRow>): Promise<UserRow> {
  return database
    .updateTable('users')
    .set(changes)
    .where('uid', '=', uid)
    .where('active', '=', true)
    .returningAll()
    .executeTakeFirstOrThrow(() => new RequestError('invalidSession', `Account is not active: uid=${uid}`));
}
