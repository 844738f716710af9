import type { Database } from '../../database/connection';

/** Runs in the transaction that deletes the account `uid`. The star ratings stay in the averages. */
export async function eraseToiletUserData(transaction: Database, uid: string): Promise<void> {
  await transaction.updateTable('toiletFeedback').set({ comment: null }).where('uid', '=', uid).execute();
}
