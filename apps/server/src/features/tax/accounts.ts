import type { AssessmentKey, taxAccountSchema } from '@civic/contract';
import { subHours } from 'date-fns/subHours';
import type * as z from 'zod';
import type { Database } from '../../database/connection';
import type { Dependencies } from '../../dependencies';
import { enforceRateLimit } from '../../http/rateLimit';
import { createNotFoundError, RequestError } from '../../http/RequestError';
import type { Assessment } from '../../integrations/taxSystem';
import { lockActiveUser } from '../accounts/lockActiveUser';
import { createBillSnapshot, fetchAssessment, saveBillSnapshot } from './bills';

export const OWNER_LOOKUP_LIMIT = { name: 'taxOwnerLookup', maxRequestCount: 30, windowMinutes: 60 };
const DELETED_ACCOUNT_RETENTION_HOURS = 1;

/** Fetches an assessment that `uid` has not saved. Every such read goes through this function and its rate limit. */
export async function lookUpAssessment(
  dependencies: Dependencies,
  uid: string,
  key: AssessmentKey,
): Promise<Assessment> {
  if (await isAssessmentSaved(dependencies.database, uid, key)) throw createDuplicateError();
  await enforceRateLimit(dependencies, OWNER_LOOKUP_LIMIT, uid);

  const result = await fetchAssessment(dependencies, key);
  if (result === 'unavailable') throw new RequestError('serviceUnavailable', 'Tax system unavailable');
  if (result === 'notFound') throw new RequestError('assessmentNotFound', `Unknown assessmentNo for type=${key.type}`);
  return result;
}

export async function addTaxAccount(
  dependencies: Dependencies,
  uid: string,
  key: AssessmentKey,
): Promise<z.input<typeof taxAccountSchema>> {
  const assessment = await lookUpAssessment(dependencies, uid, key);
  const now = dependencies.clock.now();
  const bill = createBillSnapshot(assessment, now);

  return dependencies.database.transaction().execute(async (transaction) => {
    await lockActiveUser(transaction, uid);
    await transaction
      .deleteFrom('taxAccounts')
      .where('uid', '=', uid)
      .where('assessmentNo', '=', key.assessmentNo)
      .where('deletedAt', 'is not', null)
      .execute();
    const account = await transaction
      .insertInto('taxAccounts')
      .values({ ...key, uid, ownerName: assessment.ownerName, addedAt: now })
      .onConflict((conflict) => conflict.columns(['uid', 'assessmentNo']).doNothing())
      .returningAll()
      .executeTakeFirstOrThrow(() => createDuplicateError());
    await saveBillSnapshot(transaction, account.id, bill);
    return { ...account, bill, billStatus: 'current' };
  });
}

/** Keeps the row, so that undo needs neither the tax system nor a look-up. */
export async function markTaxAccountDeleted({ database, clock }: Dependencies, uid: string, id: string): Promise<void> {
  await setDeletedAt(database, uid, id, clock.now());
}

export async function purgeDeletedTaxAccounts({ database, clock }: Dependencies): Promise<void> {
  await database
    .deleteFrom('taxAccounts')
    .where('deletedAt', '<=', subHours(clock.now(), DELETED_ACCOUNT_RETENTION_HOURS))
    .execute();
}

export function unmarkTaxAccountDeleted({ database }: Dependencies, uid: string, id: string): Promise<void> {
  return setDeletedAt(database, uid, id, null);
}

async function setDeletedAt(database: Database, uid: string, id: string, deletedAt: Date | null): Promise<void> {
  await database
    .updateTable('taxAccounts')
    .set({ deletedAt })
    .where('id', '=', id)
    .where('uid', '=', uid)
    .returning('id')
    .executeTakeFirstOrThrow(() => createNotFoundError('Tax account', id));
}

async function isAssessmentSaved(database: Database, uid: string, { assessmentNo }: AssessmentKey): Promise<boolean> {
  const row = await database
    .selectFrom('taxAccounts')
    .select('id')
    .where('uid', '=', uid)
    .where('assessmentNo', '=', assessmentNo)
    .where('deletedAt', 'is', null)
    .executeTakeFirst();
  return row !== undefined;
}

function createDuplicateError(): RequestError {
  return new RequestError('duplicateTaxAccount', 'The user already has a tax account with this assessmentNo');
}
