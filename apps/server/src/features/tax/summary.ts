import { buildTaxSummary, type TaxAccount, type TaxSummary } from '@civic/contract';
import { subSeconds } from 'date-fns/subSeconds';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Dependencies } from '../../dependencies';
import { createBillSnapshot, fetchAssessment, saveBillSnapshot } from './bills';

/** A newer snapshot counts as current: a payment takes longer than this. */
const SNAPSHOT_TTL_SECONDS = 10;
/** Bounds the concurrent tax system requests of one summary. */
export const MAX_REFRESH_COUNT = 25;

/** Refreshes the expired snapshots of `uid`, oldest first. A bill that cannot be fetched keeps its last snapshot. */
export async function loadTaxSummary(dependencies: Dependencies, uid: string): Promise<TaxSummary> {
  const accounts = await selectAccounts(dependencies, uid);
  const expiredAccounts = accounts
    .filter(({ billStatus }) => billStatus !== 'current')
    .sort((first, second) => getFetchTimeMs(first) - getFetchTimeMs(second))
    .slice(0, MAX_REFRESH_COUNT);
  const refreshedAccounts = await Promise.all(expiredAccounts.map((account) => refreshAccount(dependencies, account)));
  return buildTaxSummary(accounts.map((account) => refreshedAccounts.find(({ id }) => id === account.id) ?? account));
}

function getFetchTimeMs({ bill }: Pick<TaxAccount, 'bill'>): number {
  return bill ? Date.parse(bill.fetchedAt) : 0;
}

/** An account whose snapshot has expired is `unavailable` until `refreshAccount` gets an answer for it. */
async function selectAccounts({ database, clock }: Dependencies, uid: string): Promise<TaxAccount[]> {
  const rows = await database
    .selectFrom('taxAccounts')
    .select(['id', 'type', 'assessmentNo', 'ownerName', 'addedAt'])
    .select((eb) =>
      jsonObjectFrom(
        eb
          .selectFrom('billSnapshots')
          .select(['outstanding', 'dueDate', 'lines', 'fetchedAt'])
          .whereRef('accountId', '=', 'taxAccounts.id'),
      ).as('bill'),
    )
    .where('uid', '=', uid)
    .where('deletedAt', 'is', null)
    .orderBy('sequenceNo')
    .execute();

  const minFetchTimeMs = subSeconds(clock.now(), SNAPSHOT_TTL_SECONDS).getTime();
  return rows.map((row) => ({
    ...row,
    addedAt: row.addedAt.toISOString(),
    billStatus: getFetchTimeMs(row) > minFetchTimeMs ? 'current' : 'unavailable',
  }));
}

async function refreshAccount(dependencies: Dependencies, account: TaxAccount): Promise<TaxAccount> {
  const { database, clock } = dependencies;
  const result = await fetchAssessment(dependencies, account);
  if (result === 'unavailable') return account;
  if (result === 'notFound') {
    await database.deleteFrom('billSnapshots').where('accountId', '=', account.id).execute();
    return { ...account, bill: null, billStatus: 'notFound' };
  }

  const { ownerName } = result;
  const bill = createBillSnapshot(result, clock.now());
  await database.transaction().execute(async (transaction) => {
    const { numUpdatedRows } = await transaction
      .updateTable('taxAccounts')
      .set({ ownerName })
      .where('id', '=', account.id)
      .executeTakeFirst();
    // The account may have been erased during the tax system request.
    if (numUpdatedRows > 0) await saveBillSnapshot(transaction, account.id, bill);
  });
  return { ...account, ownerName, bill, billStatus: 'current' };
}
