import type { Database } from '../../database/connection';
import { type Placeholders, prepareQuery } from '../../database/prepareQuery';
import { RequestError } from '../../http/RequestError';

// An account deletion locks the user and then the user's records, so take one of these locks before any other.
// Both throw if the account was deleted after the request was authenticated.

type LockMode = 'forNoKeyUpdate' | 'forKeyShare';

const selectUserRow = prepareQuery((transaction, { uid }: Placeholders<{ uid: string }>, lockMode?: LockMode) => {
  const query = transaction.selectFrom('users').select('uid').where('uid', '=', uid).where('active', '=', true);
  return lockMode === 'forKeyShare' ? query.forKeyShare() : query.forNoKeyUpdate();
});

async function lockUserRow(transaction: Database, uid: string, lockMode: LockMode): Promise<void> {
  const [user] = await selectUserRow(transaction, { uid }, lockMode);
  if (!user) throw new RequestError('invalidSession', `Account is not active: uid=${uid}`);
}

/** Serialises the transactions of `uid`. */
export function lockActiveUser(transaction: Database, uid: string): Promise<void> {
  return lockUserRow(transaction, uid, 'forNoKeyUpdate');
}

/** Makes a deletion of `uid` wait for `transaction`, which does not wait for a holder of `lockActiveUser`. */
export function preventAccountDeletion(transaction: Database, uid: string): Promise<void> {
  return lockUserRow(transaction, uid, 'forKeyShare');
}
