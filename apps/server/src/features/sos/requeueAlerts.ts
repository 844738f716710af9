import { canResendAlert } from '@civic/contract';
import type { Dependencies } from '../../dependencies';
import { enqueueJobs } from '../../jobs/job';
import { FORWARD_JOB_NAME } from './forwarding';

/**
 * Queues an attempt now for each of `ids` that is pending, or refused and resendable. Returns their number.
 * `database` is a transaction.
 */
export async function requeueAlerts({ database, clock }: Dependencies, ids: string[]): Promise<number> {
  const alerts = await database
    .selectFrom('sosAlerts')
    .select(['id', 'status', 'alertId', 'forwardState'])
    .where((eb) => eb('id', '=', eb.fn.any(eb.val(ids))))
    .forNoKeyUpdate()
    .execute();
  const dueIds = alerts
    .filter((alert) => alert.forwardState === 'pending' || (alert.forwardState === 'refused' && canResendAlert(alert)))
    .map(({ id }) => id);
  await database
    .updateTable('sosAlerts')
    .set({ forwardState: 'pending', forwardRefusalStatus: null, forwardAttemptedAt: clock.now() })
    .where((eb) => eb('id', '=', eb.fn.any(eb.val(dueIds))))
    .execute();
  await enqueueJobs(database, { name: FORWARD_JOB_NAME, ids: dueIds, runAt: clock.now() });
  return dueIds.length;
}
