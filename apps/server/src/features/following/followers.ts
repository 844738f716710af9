import type { Database } from '../../database/connection';
import type { Dependencies } from '../../dependencies';
import { enforceRateLimit } from '../../http/rateLimit';
import { createNotFoundError, RequestError } from '../../http/RequestError';
import { lockActiveUser } from '../accounts/lockActiveUser';

const FOLLOW_LIMIT = { name: 'followComplaint', maxRequestCount: 30, windowMinutes: 60 };

/** A repeat changes nothing and succeeds, even if the complaint has been resolved since. */
export async function addFollower(dependencies: Dependencies, uid: string, complaintUuid: string): Promise<void> {
  const { database } = dependencies;
  const follower = { complaintUuid, uid };
  if (await isFollower(database, follower)) return;
  await enforceRateLimit(dependencies, FOLLOW_LIMIT, uid);

  await database.transaction().execute(async (transaction) => {
    await lockActiveUser(transaction, uid);
    // The lock orders this against a resolution: the follower is either notified of it or refused.
    const complaint = await transaction
      .selectFrom('complaints')
      .select(['uid', 'resolvedAt'])
      .where('id', '=', complaintUuid)
      .forShare()
      .executeTakeFirstOrThrow(() => createNotFoundError('Complaint', complaintUuid));
    if (complaint.uid === uid) throw new RequestError('ownComplaint', `The owner cannot follow: id=${complaintUuid}`);
    if (complaint.resolvedAt) throw new RequestError('complaintNotOpen', `Complaint is not open: id=${complaintUuid}`);
    await transaction
      .insertInto('complaintFollowers')
      .values(follower)
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  });
}

async function isFollower(database: Database, follower: { complaintUuid: string; uid: string }): Promise<boolean> {
  const row = await database
    .selectFrom('complaintFollowers')
    .select('uid')
    .where((eb) => eb.and(follower))
    .executeTakeFirst();
  return row !== undefined;
}

/** Also deletes the follower's notifications of the complaint, which could no longer open it. */
export async function removeFollower(database: Database, uid: string, complaintUuid: string): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    await transaction
      .deleteFrom('complaintFollowers')
      .where((eb) => eb.and({ complaintUuid, uid }))
      .execute();
    await transaction
      .deleteFrom('notifications')
      .where((eb) => eb.and({ complaintUuid, uid, audience: 'follower' }))
      .execute();
  });
}
