import { type User, userSchema } from '@civic/contract';
import { addHours } from 'date-fns/addHours';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { createHash, randomBytes } from 'node:crypto';
import type { Database } from '../../database/connection';
import { type Placeholders, prepareJsonQuery } from '../../database/prepareQuery';
import type { Dependencies } from '../../dependencies';

const TOKEN_BYTES = 32;
const CONSOLE_IDLE_TIMEOUT_HOURS = 12;
/** Limits how often a console request writes to its session row. */
const EXPIRY_UPDATE_INTERVAL_MINUTES = 5;

/** Returns the new session's token. Only its hash is stored. */
export async function createSession(
  { database, clock }: Dependencies,
  uid: string,
  clientType: 'app' | 'console',
): Promise<string> {
  const token = randomBytes(TOKEN_BYTES).toString('base64url');
  const createdAt = clock.now();
  const expiresAt = clientType === 'console' ? addHours(createdAt, CONSOLE_IDLE_TIMEOUT_HOURS) : null;
  await database
    .insertInto('sessions')
    .values({ tokenHash: hashToken(token), uid, createdAt, expiresAt })
    .execute();
  return token;
}

const selectSessionUser = prepareJsonQuery((database, { tokenHash }: Placeholders<{ tokenHash: Buffer }>) =>
  database
    .selectFrom('sessions')
    .innerJoin('users', 'users.uid', 'sessions.uid')
    .select(userSchema.keyof().options.map((name) => `users.${name}` as const))
    .select(['active', 'expiresAt'])
    .where('tokenHash', '=', tokenHash),
);

/** Returns the active user of a valid session, and extends the session if it has an expiry. */
export async function findSessionUser({ database, clock }: Dependencies, token: string): Promise<User | undefined> {
  const tokenHash = hashToken(token);
  const now = clock.now();
  const [row] = await selectSessionUser(database, { tokenHash });
  if (!row?.active || (row.expiresAt && new Date(row.expiresAt) <= now)) return undefined;

  const expiresAt = addHours(now, CONSOLE_IDLE_TIMEOUT_HOURS);
  if (row.expiresAt && differenceInMinutes(expiresAt, row.expiresAt) >= EXPIRY_UPDATE_INTERVAL_MINUTES) {
    await database.updateTable('sessions').set({ expiresAt }).where('tokenHash', '=', tokenHash).execute();
  }
  return userSchema.parse(row);
}

export async function deleteSession({ database }: Dependencies, token: string): Promise<void> {
  await database.deleteFrom('sessions').where('tokenHash', '=', hashToken(token)).execute();
}

/** Deletes every session of `uid` except that of `retainedToken`. */
export async function deleteUserSessions(database: Database, uid: string, retainedToken?: string): Promise<void> {
  let query = database.deleteFrom('sessions').where('uid', '=', uid);
  if (retainedToken !== undefined) query = query.where('tokenHash', '!=', hashToken(retainedToken));
  await query.execute();
}

export async function deleteExpiredSessions({ database, clock }: Dependencies): Promise<void> {
  await database.deleteFrom('sessions').where('expiresAt', '<=', clock.now()).execute();
}

export function hashToken(token: string): Buffer {
  return createHash('sha256').update(token).digest();
}
