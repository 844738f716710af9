import type { Expression, SelectQueryBuilder } from 'kysely';
import type { Database } from '../../database/connection';
import { type Placeholders, prepareQuery } from '../../database/prepareQuery';
import type { Tables } from '../../database/tables';

/** The share lock makes a concurrent deactivation wait for this transaction. */
export function buildActiveOfficialQuery(
  transaction: Database,
  uid: Expression<string | null>,
): SelectQueryBuilder<Tables, 'users', { uid: string }> {
  return transaction
    .selectFrom('users')
    .select('uid')
    .where('uid', '=', uid)
    .where('role', '=', 'official')
    .where('active', '=', true)
    .forShare();
}

const lockOfficialRow = prepareQuery((transaction, { uid }: Placeholders<{ uid: string }>) =>
  buildActiveOfficialQuery(transaction, uid),
);

/** Returns false if `uid` is not an active official. */
export async function lockActiveOfficial(transaction: Database, uid: string): Promise<boolean> {
  const [official] = await lockOfficialRow(transaction, { uid });
  return official !== undefined;
}
