import type { Database } from '../../database/connection';

/** Runs in the transaction that deletes the account `uid`. The city keeps the alerts, without name and mobile. */
export async function eraseSosUserData(transaction: Database, uid: string): Promise<void> {
  await transaction.updateTable('sosAlerts').set({ name: '', mobile: null }).where('uid', '=', uid).execute();
}
