import type { ToiletFeedbackRequest } from '@civic/contract';
import type { Database } from '../../database/connection';
import type { Dependencies } from '../../dependencies';
import { runIdempotentWrite } from '../../http/idempotency';
import { enforceRateLimit } from '../../http/rateLimit';
import { createIdConflictError, createNotFoundError, RequestError } from '../../http/RequestError';
import { lockActiveUser } from '../accounts/lockActiveUser';

/** Limits the effect that one account can have on the city's average. */
const FEEDBACK_RATE_LIMIT = { name: 'toiletFeedback', maxRequestCount: 10, windowMinutes: 15 };

type Feedback = ToiletFeedbackRequest & { toiletId: string; uid: string };

/** Stores one rating for each user, toilet and city day. A repeat of `feedback.id` changes nothing. */
export function submitFeedback(dependencies: Dependencies, feedback: Feedback): Promise<void> {
  return runIdempotentWrite({
    write: () => storeFeedback(dependencies, feedback),
    isRepeat: () => isRepeatedRequest(dependencies.database, feedback),
  });
}

async function storeFeedback(dependencies: Dependencies, feedback: Feedback): Promise<void> {
  const { database, clock } = dependencies;
  const { toiletId, uid, comment } = feedback;
  await requireActiveToilet(database, toiletId);
  await database.transaction().execute(async (transaction) => {
    await lockActiveUser(transaction, uid);
    await enforceRateLimit({ ...dependencies, database: transaction }, FEEDBACK_RATE_LIMIT, uid);
    const insertedRow = await transaction
      .insertInto('toiletFeedback')
      .values({ ...feedback, comment: comment || null, at: clock.now() })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (insertedRow) return;
    throw new RequestError('toiletAlreadyRated', `Toilet already rated by this user today: toiletId=${toiletId}`);
  });
}

/** Throws if `id` was used by another user or for another toilet. */
async function isRepeatedRequest(database: Database, { id, uid, toiletId }: Feedback): Promise<boolean> {
  const query = database.selectFrom('toiletFeedback').select(['uid', 'toiletId']).where('id', '=', id);
  const row = await query.executeTakeFirst();
  if (row && (row.uid !== uid || row.toiletId !== toiletId)) throw createIdConflictError(id);
  return row !== undefined;
}

async function requireActiveToilet(database: Database, id: string): Promise<void> {
  const poi = await database.selectFrom('pois').select(['kind', 'active']).where('id', '=', id).executeTakeFirst();
  if (poi?.kind !== 'toilet' || !poi.active) throw createNotFoundError('Toilet', id);
}
