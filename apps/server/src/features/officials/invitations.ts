import { INVITATION_TTL_DAYS } from '@civic/contract';
import { minutesInDay } from 'date-fns/constants';
import type { Dependencies } from '../../dependencies';
import { enforceRateLimit } from '../../http/rateLimit';
import { RequestError } from '../../http/RequestError';
import { enqueueJob } from '../../jobs/job';
import { generateResetCode, saveResetCode } from '../accounts/passwordReset';
import type { UserRow } from '../accounts/tables';
import { changeOfficial, recordStaffAction, type StaffAction } from './changeOfficial';
import { buildInvitationMail } from './mails';

export const INVITATION_JOB_NAME = 'sendInvitation';
const INVITATION_LIMIT = { name: 'invitation', maxRequestCount: 5, windowMinutes: 15 };

export function queueInvitation({ database, clock }: Dependencies, uid: string): Promise<void> {
  return enqueueJob(database, { name: INVITATION_JOB_NAME, id: uid, runAt: clock.now() });
}

export function repeatInvitation(poolDependencies: Dependencies, action: StaffAction): Promise<void> {
  const { uid } = action;
  return changeOfficial(poolDependencies, uid, async (dependencies, official) => {
    if (!isInvited(official)) throw new RequestError('invalidTransition', `Official is not invited: uid=${uid}`);
    await enforceRateLimit(dependencies, INVITATION_LIMIT, uid);
    await queueInvitation(dependencies, uid);
    await recordStaffAction(dependencies, action, { action: 'resendInvitation', details: {} });
  });
}

/** Mails a code that replaces any earlier one. Does nothing if the official has set a password or been deactivated. */
export async function sendInvitation(
  { database, clock, cityConfig, mailer }: Dependencies,
  uid: string,
  signal: AbortSignal,
): Promise<void> {
  const { code, codeHash } = await generateResetCode();
  // As in sendResetCode, a late run must not replace the code that another run has mailed.
  signal.throwIfAborted();
  const recipient = await database.transaction().execute(async (transaction) => {
    // With the lock, a concurrent email change either comes first or deletes this code.
    const user = await transaction.selectFrom('users').selectAll().where('uid', '=', uid).forShare().executeTakeFirst();
    if (!user || !isInvited(user)) return undefined;
    const ttlMinutes = INVITATION_TTL_DAYS * minutesInDay;
    await saveResetCode({ database: transaction, clock }, { uid, codeHash, ttlMinutes });
    return user;
  });
  if (recipient) await mailer.sendMail(buildInvitationMail(cityConfig, recipient, code), signal);
}

function isInvited({ active, passwordHash }: UserRow): boolean {
  return active && passwordHash === null;
}
