import type { SignInRequest } from '@civic/contract';
import type { Database } from '../../database/connection';
import type { Dependencies } from '../../dependencies';
import { limitFailedAttempts } from '../../http/rateLimit';
import { createInputError, RequestError } from '../../http/RequestError';
import type { PortalUser } from '../../integrations/portal';
import { verifyPassword } from './passwords';
import { findPortalUser, migratePortalUser } from './portalAccounts';
import { findUserByIdentifier, findUserByPortalId } from './queries';
import { ACCOUNT_LIMITS, ADDRESS_LIMITS } from './rateLimits';
import type { UserRow } from './tables';

export interface SignInAttempt extends SignInRequest {
  clientAddress: string;
}

/** Asks the portal only if no local account has the identifier, and migrates a portal user at the first sign-in. */
export async function verifyAppCredentials(dependencies: Dependencies, attempt: SignInAttempt): Promise<UserRow> {
  const { identifier, password } = attempt;
  const localUser = await findUserByIdentifier(dependencies.database, identifier);
  if (localUser) return runSignInCheck(dependencies, attempt, localUser, () => matchPassword(localUser, password));

  const { portalUser, linkedUser } = await runSignInCheck(dependencies, attempt, undefined, () =>
    matchPortalCredentials(dependencies, attempt),
  );
  return linkedUser ?? migratePortalUser(dependencies, portalUser, password);
}

/** Never asks the portal, so it cannot create an account. */
export async function verifyLocalCredentials(dependencies: Dependencies, attempt: SignInAttempt): Promise<UserRow> {
  const user = await findUserByIdentifier(dependencies.database, attempt.identifier);
  return runSignInCheck(dependencies, attempt, user, () => matchPassword(user, attempt.password));
}

/** Checks a signed-in user's password. A mismatch is a 400 that names `fieldName`, and leaves the session valid. */
export async function confirmPassword(
  dependencies: Dependencies,
  { uid, password, fieldName }: { uid: string; password: string; fieldName: string },
): Promise<UserRow> {
  const user = await dependencies.database.selectFrom('users').selectAll().where('uid', '=', uid).executeTakeFirst();
  const counters = [{ limit: ACCOUNT_LIMITS.failedPasswordCheck, subject: uid }];
  const verifiedUser = await limitFailedAttempts(dependencies, counters, () => matchPassword(user, password));
  if (!verifiedUser) throw createInputError({ [fieldName]: 'wrongPassword' });
  return verifiedUser;
}

/** Locks the row of `verifiedUser`, and throws if it has been deactivated or got another password since. */
export async function lockVerifiedUser(transaction: Database, verifiedUser: UserRow): Promise<void> {
  const { passwordHash, active } = await transaction
    .selectFrom('users')
    .select(['passwordHash', 'active'])
    .where('uid', '=', verifiedUser.uid)
    .forUpdate()
    .executeTakeFirstOrThrow();
  if (!active || passwordHash !== verifiedUser.passwordHash) throw createCredentialsError();
}

/** Applies the sign-in limits. An unknown identifier, a wrong password and a deactivated account get the same error. */
async function runSignInCheck<Result>(
  dependencies: Dependencies,
  { identifier, clientAddress }: SignInAttempt,
  localUser: UserRow | undefined,
  check: () => Promise<Result | undefined>,
): Promise<Result> {
  const counters = [
    { limit: ACCOUNT_LIMITS.failedSignIn, subject: localUser?.uid ?? `identifier:${identifier.toLowerCase()}` },
    { limit: ADDRESS_LIMITS.failedSignIn, subject: clientAddress },
  ];
  const result = await limitFailedAttempts(dependencies, counters, check);
  if (result === undefined) throw createCredentialsError();
  return result;
}

/** Returns `user` if it is active and has `password`. */
async function matchPassword(user: UserRow | undefined, password: string): Promise<UserRow | undefined> {
  const isPasswordValid = await verifyPassword(user?.passwordHash, password);
  return isPasswordValid && user?.active ? user : undefined;
}

/** After migration only the local password counts, so `linkedUser` must have `password` too. */
async function matchPortalCredentials(
  dependencies: Dependencies,
  { identifier, password }: SignInRequest,
): Promise<{ portalUser: PortalUser; linkedUser: UserRow | undefined } | undefined> {
  const portalUser = await findPortalUser(dependencies, { identifier, password });
  const linkedUser = portalUser && (await findUserByPortalId(dependencies.database, portalUser.id));
  // Also called without `linkedUser`, so that every failed sign-in costs one hash.
  const matchingUser = await matchPassword(linkedUser, password);
  if (!portalUser || (linkedUser && !matchingUser)) return undefined;
  return { portalUser, linkedUser };
}

function createCredentialsError(): RequestError {
  return new RequestError('invalidCredentials', 'Invalid identifier or password');
}
