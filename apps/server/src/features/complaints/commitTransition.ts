import type { Database } from '../../database/connection';
import type { Dependencies } from '../../dependencies';
import { runIdempotentWrite } from '../../http/idempotency';
import { createIdConflictError } from '../../http/RequestError';
import { type Transition, transitionComplaint } from './transitionComplaint';

/** Runs `transitionComplaint` in a transaction of its own. A repeat of `change.requestId` changes nothing. */
export function commitTransition(dependencies: Dependencies, id: string, transition: Transition): Promise<void> {
  const { database } = dependencies;
  return runIdempotentWrite({
    write: () =>
      database
        .transaction()
        .execute((transaction) => transitionComplaint({ ...dependencies, database: transaction }, id, transition)),
    isRepeat: () => isRepeatedRequest(database, id, transition),
  });
}

/** Throws if `change.requestId` was used by another user or on another complaint. */
async function isRepeatedRequest(database: Database, id: string, { actor, change }: Transition): Promise<boolean> {
  if (change.requestId === undefined || actor === 'system') return false;
  const event = await database
    .selectFrom('complaintEvents')
    .select(['complaintUuid', 'byUid'])
    .where('requestId', '=', change.requestId)
    .executeTakeFirst();
  if (event && (event.byUid !== actor.uid || event.complaintUuid !== id)) throw createIdConflictError(change.requestId);
  return event !== undefined;
}
