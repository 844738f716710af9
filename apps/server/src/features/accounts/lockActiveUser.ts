import type { Database } from '../../database/connection';
import { type Placeholders, prepareQuery } from '../../database/prepareQuery';
import { RequestError } from '../../http/RequestError';

const lockUserRow = prepareQuery((transaction, { uid }: Placeholders<{ uid: string }>) =>
  transaction.selectFrom('users').select('uid').where('uid', '=', uid).where('active', '=', true).forNoKeyUpdate(),
);

/** Serialises the transactions of `uid`, and throws if the account was deleted after the request was authenticated. */
export async function lockActiveUser(transaction: Database, uid: string): Promise<void> {
  const [user] = await lockUserRow(transaction, { uid });
  if (!user) throw new RequestError('invalidSession', `Account is not active: uid=${uid}`);
}
