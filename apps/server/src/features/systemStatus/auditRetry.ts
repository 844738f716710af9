import type { DeliverySystem, User } from '@civic/contract';
import type { Dependencies } from '../../dependencies';
import { recordAuditEvent } from '../audit/recordAuditEvent';

/** Commits `retry` together with its audit event. Returns the result of `retry`: the number of retried deliveries. */
export function auditRetry(
  dependencies: Dependencies,
  { actor, system }: { actor: User; system: DeliverySystem },
  retry: (transactionDependencies: Dependencies) => Promise<number>,
): Promise<number> {
  return dependencies.database.transaction().execute(async (transaction) => {
    const transactionDependencies = { ...dependencies, database: transaction };
    const deliveryCount = await retry(transactionDependencies);
    if (deliveryCount > 0) {
      await recordAuditEvent(transactionDependencies, {
        actorUid: actor.uid,
        action: 'retryDeliveries',
        subjectUids: [],
        details: { system, deliveryCount },
      });
    }
    return deliveryCount;
  });
}
