import type { Database } from '../../database/connection';

/** Runs in the transaction that deletes the account `uid`. */
export async function eraseHealthUserData(transaction: Database, uid: string): Promise<void> {
  await transaction.deleteFrom('healthUpdates').where('uid', '=', uid).execute();
}
