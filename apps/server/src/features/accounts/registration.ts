import type { FieldErrors, RegisterRequest } from '@civic/contract';
import type { Dependencies } from '../../dependencies';
import { createInputError, RequestError } from '../../http/RequestError';
import { findArea } from '../city/queries';
import { hashPassword } from './passwords';
import { isPortalUsername } from './portalAccounts';
import { findUserByIdentifier } from './queries';
import type { UserRow } from './tables';

export async function createCitizen(dependencies: Dependencies, request: RegisterRequest): Promise<UserRow> {
  const { database } = dependencies;
  if (!(await findArea(database, request.areaId))) throw createInputError({ areaId: 'unknownArea' });

  const isTakenOnPortal = await isPortalUsername(dependencies, request.username);
  const user = isTakenOnPortal ? undefined : await insertCitizen(dependencies, request);
  if (user) return user;

  const fields: FieldErrors = {};
  if (isTakenOnPortal || (await findUserByIdentifier(database, request.username))) fields.username = 'usernameTaken';
  if (await findUserByIdentifier(database, request.email)) fields.email = 'emailTaken';
  const message = `Another account has the same ${Object.keys(fields).join(' and ')}`;
  throw new RequestError(fields.username ? 'usernameTaken' : 'emailTaken', message, fields);
}

/** Returns undefined if another account has the username or the email. */
async function insertCitizen(
  { database, clock }: Dependencies,
  { password, ...profile }: RegisterRequest,
): Promise<UserRow | undefined> {
  const passwordHash = await hashPassword(password);
  return database
    .insertInto('users')
    .values({ ...profile, passwordHash, role: 'citizen', createdAt: clock.now() })
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .executeTakeFirst();
}
