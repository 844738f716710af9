import type { Database } from '../../database/connection';

/** The share lock makes a concurrent deactivation wait for this transaction. */
export async function isActiveOfficial(transaction: Database, uid: string): Promise<boolean> {
  const query = transaction.selectFrom('users').select(['role', 'active']).where('uid', '=', uid).forShare();
  const user = await query.executeTakeFirst();
  return user?.role === 'official' && user.active;
}
