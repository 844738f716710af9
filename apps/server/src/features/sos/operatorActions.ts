import { canResendAlert, type CloseSosRequest, type SosStatus, type User } from '@civic/contract';
import { sql } from 'kysely';
import type { Dependencies } from '../../dependencies';
import { RequestError } from '../../http/RequestError';
import { auditRetry } from '../systemStatus/auditRetry';
import { getStaffAlert, type StaffAlertRow } from './queries';
import { requeueAlerts } from './requeueAlerts';

/** The first acknowledgement counts, and a later one by any operator returns it. A cancelled alert is refused. */
export async function acknowledgeAlert(
  { database, clock }: Dependencies,
  operator: User,
  id: string,
): Promise<StaffAlertRow> {
  await database
    .updateTable('sosAlerts')
    .set({ status: 'Acknowledged', acknowledgedAt: clock.now(), acknowledgedBy: operator.uid })
    .where((eb) => eb.and({ id, status: 'Sent' }))
    .execute();

  const alert = await getStaffAlert(database, id);
  if (alert.acknowledgedAt === null) throw createTransitionError(alert.status, 'Acknowledged');
  return alert;
}

/** Closes an acknowledged alert. An identical repeat by `operator` returns the first result. */
export async function closeAlert(
  { database, clock }: Dependencies,
  operator: User,
  id: string,
  { outcome, remark = '' }: CloseSosRequest,
): Promise<StaffAlertRow> {
  // An alert that reaches the command centre after it was closed must not look like a new emergency there.
  const revision = sql<number>`case when forward_state = 'pending' then revision + 1 else revision end`;
  await database
    .updateTable('sosAlerts')
    .set({ status: 'Closed', closedAt: clock.now(), closedBy: operator.uid, outcome, remark, revision })
    .where((eb) => eb.and({ id, status: 'Acknowledged' }))
    .execute();

  const alert = await getStaffAlert(database, id);
  const isSaved = alert.closedBy === operator.uid && alert.outcome === outcome && alert.remark === remark;
  if (!isSaved) throw createTransitionError(alert.status, 'Closed');
  return alert;
}

/** Queues an undelivered alert for the command centre again. Throws for a refused one unless `canResendAlert`. */
export async function resendAlert(dependencies: Dependencies, operator: User, id: string): Promise<StaffAlertRow> {
  await auditRetry(dependencies, { actor: operator, system: 'commandCentre' }, (transactionDependencies) =>
    requeueAlerts(transactionDependencies, [id]),
  );
  const alert = await getStaffAlert(dependencies.database, id);
  if (alert.forwardState === 'refused' && !canResendAlert(alert)) {
    throw new RequestError(
      'invalidTransition',
      `Alert has ended and cannot be resent: id=${id}, status=${alert.status}`,
    );
  }
  return alert;
}

function createTransitionError(fromStatus: SosStatus, toStatus: SosStatus): RequestError {
  return new RequestError('invalidTransition', `Invalid alert status transition: from=${fromStatus}, to=${toStatus}`);
}
