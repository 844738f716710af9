import type { Database } from '../../database/connection';

export async function eraseFollowingUserData(transaction: Database, uid: string): Promise<void> {
  await transaction.deleteFrom('complaintFollowers').where('uid', '=', uid).execute();
}
