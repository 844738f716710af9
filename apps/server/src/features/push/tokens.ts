import type { Database } from '../../database/connection';
import { hashToken } from '../accounts/sessions';

/** A session has one token and a token has one session, so a shared phone gets only its current user's messages. */
export async function savePushToken(database: Database, sessionToken: string, pushToken: string): Promise<void> {
  const sessionTokenHash = hashToken(sessionToken);
  await database
    .deleteFrom('pushTokens')
    .where((eb) => eb.or({ pushToken, sessionTokenHash }))
    .where((eb) => eb.not(eb.and({ pushToken, sessionTokenHash })))
    .execute();
  await database
    .insertInto('pushTokens')
    .columns(['pushToken', 'sessionTokenHash'])
    // The lock skips a session that a concurrent sign-out deletes.
    .expression((eb) =>
      eb
        .selectFrom('sessions')
        .select([eb.val(pushToken).as('pushToken'), 'tokenHash'])
        .where('tokenHash', '=', sessionTokenHash)
        .forKeyShare(),
    )
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
