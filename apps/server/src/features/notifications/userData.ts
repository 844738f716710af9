import type { Database } from '../../database/connection';

export async function eraseNotificationUserData(transaction: Database, uid: string): Promise<void> {
  await transaction.deleteFrom('notifications').where('uid', '=', uid).execute();
}
