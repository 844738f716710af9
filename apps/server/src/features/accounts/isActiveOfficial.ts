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

const lockActiveOfficial = prepareQuery((transaction, { uid }: Placeholders<{ uid: string }>) =>
  buildActiveOfficialQuery(transaction, uid),
);

export async function isActiveOfficial(transaction: Database, uid: string): Promise<boolean> {
  const [official] = await lockActiveOfficial(transaction, { uid });
  return official !== undefined;
}
