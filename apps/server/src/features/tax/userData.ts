import type { Database } from '../../database/connection';

/** Runs in the transaction that deletes the account `uid`. The deletion cascades to the bill snapshots. */
export async function eraseTaxUserData(transaction: Database, uid: string): Promise<void> {
  await transaction.deleteFrom('taxAccounts').where('uid', '=', uid).execute();
}
