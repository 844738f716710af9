import {
  MAX_RESET_ATTEMPT_COUNT,
  RESET_CODE_LENGTH,
  RESET_CODE_TTL_MINUTES,
  type ResetPasswordRequest,
} from '@civic/contract';
import { addMinutes } from 'date-fns/addMinutes';
import { subMinutes } from 'date-fns/subMinutes';
import { type SelectQueryBuilder, sql } from 'kysely';
import { randomInt, randomUUID } from 'node:crypto';
import type { Database } from '../../database/connection';
import type { Tables } from '../../database/tables';
import type { Dependencies } from '../../dependencies';
import { clearRateLimit } from '../../http/rateLimit';
import { createInputError } from '../../http/RequestError';
import { enqueueJob } from '../../jobs/job';
import { hashPassword, verifyPassword } from './passwords';
import { ACCOUNT_LIMITS } from './rateLimits';
import { buildResetMail } from './resetMail';
import { deleteUserSessions } from './sessions';

export const RESET_MAIL_JOB_NAME = 'sendResetCode';
/** The mail job stops retrying this long after the request. */
const DELIVERY_TIMEOUT_MINUTES = 60;

/** Runs the same statements whether or not an account has `email`, so that timing does not reveal which. */
export async function queueResetMail({ database, clock }: Dependencies, email: string): Promise<void> {
  const requestedAt = clock.now();
  await database.transaction().execute(async (transaction) => {
    const reset = await transaction
      .insertInto('passwordResets')
      .columns(['uid', 'requestedAt'])
      .expression(selectActiveUid(transaction, email).select(sql.val(requestedAt).as('requestedAt')))
      .onConflict((conflict) => conflict.column('uid').doUpdateSet({ requestedAt }))
      .returning('uid')
      .executeTakeFirst();
    await enqueueJob(transaction, { name: RESET_MAIL_JOB_NAME, id: reset?.uid ?? randomUUID(), runAt: requestedAt });
  });
}

/** Generates the code here, in the job, so that the queue never stores it. It replaces any earlier code of `uid`. */
export async function sendResetCode(
  { database, clock, cityConfig, mailer }: Dependencies,
  uid: string,
  signal: AbortSignal,
): Promise<void> {
  const pendingReset = await database
    .selectFrom('passwordResets')
    .select('uid')
    .where('uid', '=', uid)
    .where('requestedAt', '>', subMinutes(clock.now(), DELIVERY_TIMEOUT_MINUTES))
    .executeTakeFirst();
  if (!pendingReset) return;

  const { code, codeHash } = await generateResetCode();
  // Hashing can queue behind sign-ins for so long that another run has mailed a code, which must stay valid.
  signal.throwIfAborted();
  const recipient = await database
    .updateTable('passwordResets')
    .from('users')
    .set({ codeHash, expiresAt: addMinutes(clock.now(), RESET_CODE_TTL_MINUTES), attemptCount: 0 })
    .whereRef('users.uid', '=', 'passwordResets.uid')
    .where('users.uid', '=', uid)
    .returning(['users.email', 'users.username', 'users.language'])
    .executeTakeFirst();
  if (recipient) await mailer.sendMail(buildResetMail(cityConfig, recipient, code), signal);
}

export async function generateResetCode(): Promise<{ code: string; codeHash: string }> {
  const code = String(randomInt(10 ** RESET_CODE_LENGTH)).padStart(RESET_CODE_LENGTH, '0');
  // With a fast hash, a reader of the database could try every code within its lifetime.
  return { code, codeHash: await hashPassword(code) };
}

/** Stores a code that `uid` did not request. Cancels a queued reset mail, whose retry would replace this code. */
export async function saveResetCode(
  { database, clock }: Pick<Dependencies, 'database' | 'clock'>,
  { uid, codeHash, ttlMinutes }: { uid: string; codeHash: string; ttlMinutes: number },
): Promise<void> {
  const columns = { requestedAt: null, codeHash, expiresAt: addMinutes(clock.now(), ttlMinutes), attemptCount: 0 };
  await database
    .insertInto('passwordResets')
    .values({ ...columns, uid })
    .onConflict((conflict) => conflict.column('uid').doUpdateSet(columns))
    .execute();
}

/** An unknown email and a wrong, expired, exhausted or used code get the same error. */
export async function redeemResetCode(
  dependencies: Dependencies,
  { email, code, newPassword }: ResetPasswordRequest,
): Promise<void> {
  const { database, clock } = dependencies;
  // The attempt is counted before the comparison, so that concurrent guesses cannot exceed the limit.
  const reset = await database
    .updateTable('passwordResets')
    .set((eb) => ({ attemptCount: eb('attemptCount', '+', 1) }))
    .where('uid', 'in', selectActiveUid(database, email))
    .where('attemptCount', '<', MAX_RESET_ATTEMPT_COUNT)
    .where('expiresAt', '>', clock.now())
    .returning(['uid', 'codeHash'])
    .executeTakeFirst();
  const isCodeValid = await verifyPassword(reset?.codeHash, code);
  if (!reset || !isCodeValid) throw createInputError({ code: 'wrongResetCode' });

  const { uid, codeHash } = reset;
  const passwordHash = await hashPassword(newPassword);
  await database.transaction().execute(async (transaction) => {
    await transaction.updateTable('users').set({ passwordHash }).where('uid', '=', uid).execute();
    // A concurrent request may have used or replaced the code. The error rolls the new password back.
    const deletedReset = await deletePasswordReset(transaction, uid);
    if (deletedReset?.codeHash !== codeHash) throw createInputError({ code: 'wrongResetCode' });
    await deleteUserSessions(transaction, uid);
  });
  await clearRateLimit(dependencies, ACCOUNT_LIMITS.failedSignIn, uid);
}

/** Invalidates the code of `uid`, and cancels its mail if that is still queued. */
export function deletePasswordReset(database: Database, uid: string): Promise<{ codeHash: string | null } | undefined> {
  return database.deleteFrom('passwordResets').where('uid', '=', uid).returning('codeHash').executeTakeFirst();
}

export async function deleteExpiredPasswordResets({ database, clock }: Dependencies): Promise<void> {
  const cutoffTime = subMinutes(clock.now(), DELIVERY_TIMEOUT_MINUTES + RESET_CODE_TTL_MINUTES);
  await database
    .deleteFrom('passwordResets')
    .where((eb) => eb.fn.coalesce('requestedAt', 'expiresAt'), '<=', cutoffTime)
    .execute();
}

function selectActiveUid(database: Database, email: string): SelectQueryBuilder<Tables, 'users', { uid: string }> {
  return database
    .selectFrom('users')
    .select('uid')
    .where(sql`lower(email)`, '=', email)
    .where('active', '=', true);
}
