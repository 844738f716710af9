import type { ForwardState } from '@civic/contract';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { addMinutes } from 'date-fns/addMinutes';
import { type Expression, sql } from 'kysely';
import type { Database } from '../../database/connection';
import { type Placeholders, prepareQuery } from '../../database/prepareQuery';
import type { Dependencies } from '../../dependencies';
import { CitySystemError } from '../../integrations/citySystem';
import { enqueueJob } from '../../jobs/job';
import type { SosAlertRow } from './tables';

// Only the holder of an alert's lease calls the command centre: first the request that raised it, then jobs.
// The holder also queues a job for its expiry, so a terminated process delays an alert only by seconds.

export const FORWARD_JOB_NAME = 'forwardSosAlert';
/** The longest that the citizen's confirmation waits for the command centre's ID. */
export const REQUEST_FORWARD_TIMEOUT_MS = 2_000;
const JOB_FORWARD_TIMEOUT_MS = 10_000;
/** The time that a lease allows for the database writes before and after the call. */
const LEASE_MARGIN_MS = 3_000;
const FIRST_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 5_000;
/** How long after its cancellation or closing an alert can still be raised at the command centre. */
const ENDED_ALERT_TTL_MINUTES = 15;
/** Attempts are seconds apart. A gap this long means that the database was restored, or that no server was running. */
const MAX_ATTEMPT_GAP_MINUTES = 15;

export const FORWARD_COLUMNS = [
  'id',
  'alertId',
  'type',
  'status',
  'name',
  'mobile',
  'raisedAt',
  'lat',
  'lng',
  'accuracyM',
  'locatedAt',
  'address',
  'falseAlarmReportedAt',
  'revision',
  'forwardFailureCount',
] as const;
export type LeasedAlert = Pick<SosAlertRow, (typeof FORWARD_COLUMNS)[number]>;

/** What the command centre is known to have. */
interface Delivery {
  alertId: string;
  revision: number;
}

export function getLeaseExpiry(now: Date, timeoutMs: number): Date {
  return addMilliseconds(now, timeoutMs + LEASE_MARGIN_MS);
}

export function enqueueForwarding(database: Database, id: string, runAt: Date): Promise<void> {
  return enqueueJob(database, { name: FORWARD_JOB_NAME, id, runAt });
}

/** Makes no attempt if the alert is no longer pending or another process holds its lease. */
export async function forwardPendingAlert(dependencies: Dependencies, id: string): Promise<void> {
  const alert = await acquireLease(dependencies, id);
  if (alert) await forwardAlert(dependencies, alert, JOB_FORWARD_TIMEOUT_MS);
}

/** Makes one attempt, stores its result and releases the lease, which the caller must hold. */
export async function forwardAlert(dependencies: Dependencies, alert: LeasedAlert, timeoutMs: number): Promise<void> {
  try {
    await recordDelivery(dependencies, alert.id, await callCommandCentre(dependencies, alert, timeoutMs));
  } catch (error) {
    if (!(error instanceof CitySystemError)) throw error;
    await recordFailure(dependencies, alert, error);
  }
}

function acquireLease({ database, clock }: Dependencies, id: string): Promise<LeasedAlert | undefined> {
  return database.transaction().execute(async (transaction) => {
    const alert = await transaction
      .selectFrom('sosAlerts')
      .selectAll()
      .where('id', '=', id)
      .forUpdate()
      .executeTakeFirst();
    if (alert?.forwardState !== 'pending') return undefined;

    const now = clock.now();
    if (alert.forwardLeaseExpiresAt && alert.forwardLeaseExpiresAt > now) {
      // This job has replaced the one that the holder queued.
      await enqueueForwarding(transaction, id, alert.forwardLeaseExpiresAt);
      return undefined;
    }
    const forwardState = getStateBeforeAttempt(alert, now);
    if (forwardState !== 'pending') {
      await transaction.updateTable('sosAlerts').set({ forwardState }).where('id', '=', id).execute();
      return undefined;
    }
    const forwardLeaseExpiresAt = getLeaseExpiry(now, JOB_FORWARD_TIMEOUT_MS);
    await transaction
      .updateTable('sosAlerts')
      .set({ forwardLeaseExpiresAt, forwardAttemptedAt: now })
      .where('id', '=', id)
      .execute();
    await enqueueForwarding(transaction, id, forwardLeaseExpiresAt);
    return alert;
  });
}

/** The first call carries no status, so the command centre would take an old alert for a new emergency. */
function getStateBeforeAttempt(alert: SosAlertRow, now: Date): SosAlertRow['forwardState'] {
  if (alert.alertId !== null) return 'pending';
  const endedAt = alert.status === 'Cancelled' ? alert.falseAlarmReportedAt : alert.closedAt;
  if (endedAt && now >= addMinutes(endedAt, ENDED_ALERT_TTL_MINUTES)) return 'expired';
  // `refused` leaves the decision to an operator.
  return now >= addMinutes(alert.forwardAttemptedAt ?? alert.createdAt, MAX_ATTEMPT_GAP_MINUTES)
    ? 'refused'
    : 'pending';
}

async function callCommandCentre(
  { commandCentre }: Dependencies,
  alert: LeasedAlert,
  timeoutMs: number,
): Promise<Delivery> {
  const { lat, lng, accuracyM, locatedAt, address } = alert;
  const position = { lat, lng, accuracyM, locatedAt, address };
  if (alert.alertId === null) {
    const { id, type, name, mobile, raisedAt } = alert;
    const { alertId } = await commandCentre.raiseAlert({ id, type, name, mobile, raisedAt, ...position }, timeoutMs);
    // If an earlier attempt arrived, this one was ignored as a repeat, so later revisions still need an update.
    return { alertId, revision: 0 };
  }
  const { alertId, revision, status, falseAlarmReportedAt } = alert;
  await commandCentre.updateAlert(alertId, { revision, status, falseAlarmReportedAt, ...position }, timeoutMs);
  return { alertId, revision };
}

const storeDelivery = prepareQuery((database, { id, alertId, revision }: Placeholders<Delivery & { id: string }>) =>
  database
    .updateTable('sosAlerts')
    .set({
      alertId,
      forwardState: buildForwardState('delivered', revision),
      forwardLeaseExpiresAt: null,
      forwardFailureCount: 0,
      forwardRefusalStatus: null,
    })
    .where('id', '=', id)
    .returning('forwardState'),
);

async function recordDelivery({ database, clock }: Dependencies, id: string, delivery: Delivery): Promise<void> {
  const [alert] = await storeDelivery(database, { id, ...delivery });
  if (alert?.forwardState === 'pending') await enqueueForwarding(database, id, clock.now());
}

async function recordFailure(
  { database, clock, logger }: Dependencies,
  { id, revision, forwardFailureCount }: LeasedAlert,
  error: CitySystemError,
): Promise<void> {
  logger.warn({ err: error, alertUuid: id }, 'Forwarding to the command centre failed');
  const refusal = { forwardState: buildForwardState('refused', revision), forwardRefusalStatus: error.status };
  const { forwardState } = await database
    .updateTable('sosAlerts')
    .set({
      ...(error.reason === 'refused' && refusal),
      forwardLeaseExpiresAt: null,
      forwardFailureCount: forwardFailureCount + 1,
    })
    .where('id', '=', id)
    .returning('forwardState')
    .executeTakeFirstOrThrow();
  const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** forwardFailureCount, MAX_RETRY_DELAY_MS);
  if (forwardState === 'pending') await enqueueForwarding(database, id, addMilliseconds(clock.now(), delayMs));
}

/** The result of forwarding `revision` is `state`. An alert that has a later revision stays pending. */
function buildForwardState(state: ForwardState, revision: number | Expression<number>): Expression<ForwardState> {
  return sql`case when revision = ${revision} then ${state} else 'pending' end`;
}
