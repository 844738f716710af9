import type { Database } from '../../database/connection';

/** Runs in the transaction that deletes the account `uid`. The city keeps the complaints, without name and mobile. */
export async function eraseComplaintUserData(transaction: Database, uid: string): Promise<void> {
  // A handover locks an officer's complaints in this order too.
  const ids = transaction.selectFrom('complaints').select('id').where('uid', '=', uid).orderBy('sequenceNo');
  await transaction
    .updateTable('complaints')
    .set({ name: '', mobile: null })
    .where('id', 'in', ids.forNoKeyUpdate())
    .execute();
}
