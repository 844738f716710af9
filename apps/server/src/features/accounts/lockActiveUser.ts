import type { Database } from '../../database/connection';
import { RequestError } from '../../http/RequestError';

/** Serialises the transactions of `uid`, and throws if the account was deleted after the request was authenticated. */
export async function lockActiveUser(transaction: Database, uid: string): Promise<void> {
  await transaction
    .selectFrom('users')
    .select('uid')
    .where('uid', '=', uid)
    .where('active', '=', true)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => new RequestError('invalidSession', `Account is not active: uid=${uid}`));
}
