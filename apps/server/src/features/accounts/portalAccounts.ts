import type { SignInRequest } from '@civic/contract';
import { randomInt } from 'node:crypto';
import type { Dependencies } from '../../dependencies';
import { RequestError } from '../../http/RequestError';
import { CitySystemError } from '../../integrations/citySystem';
import type { PortalUser } from '../../integrations/portal';
import { findArea } from '../city/queries';
import { hashPassword } from './passwords';
import { findUserByIdentifier, findUserByPortalId } from './queries';
import type { UserRow } from './tables';

const VERIFICATION_TIMEOUT_MS = 8_000;
const USERNAME_CHECK_TIMEOUT_MS = 3_000;
/** With an underscore and four digits this gives 20 characters, the longest username. */
const MAX_USERNAME_STEM_LENGTH = 15;

/** False if the portal is unavailable, because registration must not depend on it. */
export async function isPortalUsername({ portal, logger }: Dependencies, username: string): Promise<boolean> {
  try {
    return await portal.isUsernameTaken(username, USERNAME_CHECK_TIMEOUT_MS);
  } catch (error) {
    if (!(error instanceof CitySystemError)) throw error;
    logger.warn({ err: error }, 'Portal username check failed');
    return false;
  }
}

/** Returns undefined if the portal rejects `credentials`, and throws a 503 if it is unavailable. */
export async function findPortalUser(
  { portal, logger }: Dependencies,
  credentials: SignInRequest,
): Promise<PortalUser | undefined> {
  try {
    return await portal.verifyCredentials(credentials, VERIFICATION_TIMEOUT_MS);
  } catch (error) {
    if (!(error instanceof CitySystemError)) throw error;
    logger.warn({ err: error }, 'Portal credential check failed');
    throw new RequestError('serviceUnavailable', 'Citizen portal unavailable');
  }
}

/** Creates the local account of `portalUser`. It never merges with an account that only shares the email. */
export async function migratePortalUser(
  { database, clock }: Dependencies,
  portalUser: PortalUser,
  password: string,
): Promise<UserRow> {
  const { id: portalUserId, name, email, mobile } = portalUser;
  const area = portalUser.areaId === null ? undefined : await findArea(database, portalUser.areaId);
  const profile = { portalUserId, name, email, mobile, areaId: area?.id, passwordHash: await hashPassword(password) };
  // Sign-in takes an identifier with "@" for an email address.
  const preferredUsername = portalUser.username.replaceAll('@', '_');

  for (let username = preferredUsername; ; username = addRandomSuffix(preferredUsername)) {
    const insertedUser = await database
      .insertInto('users')
      .values({ ...profile, username, role: 'citizen', createdAt: clock.now() })
      .onConflict((conflict) => conflict.doNothing())
      .returningAll()
      .executeTakeFirst();
    // The conflict is with a concurrent sign-in of the same portal user, with the email, or else with the username.
    const user = insertedUser ?? (await findUserByPortalId(database, portalUserId));
    if (user) return user;
    if (await findUserByIdentifier(database, email)) {
      throw new RequestError('portalEmailTaken', "Another account has the portal user's email");
    }
  }
}

function addRandomSuffix(username: string): string {
  return `${username.slice(0, MAX_USERNAME_STEM_LENGTH)}_${randomInt(1_000, 10_000)}`;
}
