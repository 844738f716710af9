import {
  OPEN_SOS_STATUSES,
  type RaiseSosRequest,
  SOS_CANCEL_WINDOW_MS,
  type SosPosition,
  type SosStatus,
  type User,
} from '@civic/contract';
import { subMilliseconds } from 'date-fns/subMilliseconds';
import { type Insertable, sql } from 'kysely';
import type { Database } from '../../database/connection';
import { type Placeholders, prepareQuery } from '../../database/prepareQuery';
import type { Dependencies } from '../../dependencies';
import { runIdempotentWrite } from '../../http/idempotency';
import { enforceRateLimit } from '../../http/rateLimit';
import { createIdConflictError, RequestError } from '../../http/RequestError';
import { preventAccountDeletion } from '../accounts/lockActiveUser';
import { findAddress } from '../city/geocoding';
import {
  enqueueForwarding,
  FORWARD_COLUMNS,
  forwardAlert,
  getLeaseExpiry,
  type LeasedAlert,
  REQUEST_FORWARD_TIMEOUT_MS,
} from './forwarding';
import { getOwnAlert, type OwnAlert } from './queries';
import type { SosAlertRow, SosTables } from './tables';

/** Counts one user's new alerts, not retries. */
export const SOS_FLOOD_LIMIT = { name: 'sosFlood', maxRequestCount: 120, windowMinutes: 5 };

/** The columns that mark a change for forwarding. */
const NEXT_REVISION = { revision: sql<number>`revision + 1`, forwardState: 'pending' } as const;

type PositionColumns = Pick<SosAlertRow, 'lat' | 'lng' | 'accuracyM' | 'locatedAt' | 'address'>;

/** Commits the alert, which publishes it to the consoles, then forwards it. A repeat by `citizen` changes nothing. */
export async function raiseAlert(dependencies: Dependencies, citizen: User, request: RaiseSosRequest): Promise<void> {
  const alert = await runIdempotentWrite({
    write: () => storeAlert(dependencies, citizen, request),
    isRepeat: () => isRepeatedAlert(dependencies.database, citizen, request.id),
  });
  if (!alert) return;

  // The alert is committed and its job is queued, so no failure here may tell the citizen that it was not sent.
  await forwardAlert(dependencies, alert, REQUEST_FORWARD_TIMEOUT_MS).catch((error: unknown) => {
    dependencies.logger.error({ err: error, alertUuid: alert.id }, 'First forwarding attempt was interrupted');
  });
}

/** Replaces the position of an open alert. */
export async function updatePosition(
  dependencies: Dependencies,
  citizen: User,
  id: string,
  position: SosPosition,
): Promise<void> {
  const positionColumns = await buildPositionColumns(dependencies, position);
  await dependencies.database.transaction().execute(async (transaction) => {
    const { numUpdatedRows } = await transaction
      .updateTable('sosAlerts')
      .set({ ...positionColumns, ...NEXT_REVISION })
      .where((eb) => eb.and({ id, uid: citizen.uid }))
      .where('status', 'in', OPEN_SOS_STATUSES)
      .executeTakeFirstOrThrow();
    if (numUpdatedRows > 0) await enqueueForwarding(transaction, id, dependencies.clock.now());
  });
}

/** Records the false alarm in any case. Throws `cancelTooLate` if that has not cancelled the alert. */
export async function cancelAlert(dependencies: Dependencies, citizen: User, id: string): Promise<OwnAlert> {
  const now = dependencies.clock.now();
  const canCancel = sql`status = 'Sent' and created_at >= ${subMilliseconds(now, SOS_CANCEL_WINDOW_MS)}`;
  await dependencies.database.transaction().execute(async (transaction) => {
    const { numUpdatedRows } = await transaction
      .updateTable('sosAlerts')
      .set({
        status: sql<SosStatus>`case when ${canCancel} then 'Cancelled' else status end`,
        falseAlarmReportedAt: now,
        ...NEXT_REVISION,
      })
      .where((eb) => eb.and({ id, uid: citizen.uid }))
      .where('falseAlarmReportedAt', 'is', null)
      .executeTakeFirstOrThrow();
    if (numUpdatedRows > 0) await enqueueForwarding(transaction, id, now);
  });

  const alert = await getOwnAlert(dependencies, citizen, id);
  if (alert.status === 'Cancelled') return alert;
  throw new RequestError('cancelTooLate', `Alert can no longer be cancelled: id=${id}, status=${alert.status}`);
}

/** Throws if `id` is another user's alert. */
async function isRepeatedAlert(database: Database, citizen: User, id: string): Promise<boolean> {
  const alert = await database.selectFrom('sosAlerts').select('uid').where('id', '=', id).executeTakeFirst();
  if (alert && alert.uid !== citizen.uid) throw createIdConflictError(id);
  return alert !== undefined;
}

const insertAlert = prepareQuery((transaction, row: Placeholders<Insertable<SosTables['sosAlerts']>>) =>
  transaction
    .insertInto('sosAlerts')
    .values(row)
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returning(FORWARD_COLUMNS),
);

/** Returns the new alert, whose forwarding lease the caller holds. */
async function storeAlert(
  dependencies: Dependencies,
  { uid, name, mobile }: User,
  { id, type, position, ageMs = 0 }: RaiseSosRequest,
): Promise<LeasedAlert> {
  const createdAt = dependencies.clock.now();
  const raisedAt = subMilliseconds(createdAt, ageMs);
  const forwardLeaseExpiresAt = getLeaseExpiry(createdAt, REQUEST_FORWARD_TIMEOUT_MS);
  const positionColumns = position && (await buildPositionColumns(dependencies, position));
  const columns = { id, uid, name, mobile, type, raisedAt, createdAt, forwardLeaseExpiresAt, ...positionColumns };

  return dependencies.database.transaction().execute(async (transaction) => {
    await preventAccountDeletion(transaction, uid);
    await enforceRateLimit({ ...dependencies, database: transaction }, SOS_FLOOD_LIMIT, uid);
    const [alert] = await insertAlert(transaction, { status: 'Sent', ...columns });
    if (!alert) throw createIdConflictError(id);
    await enqueueForwarding(transaction, id, forwardLeaseExpiresAt);
    return alert;
  });
}

async function buildPositionColumns(
  { database, clock }: Dependencies,
  { lat, lng, accuracyM, ageMs }: SosPosition,
): Promise<PositionColumns> {
  const locatedAt = subMilliseconds(clock.now(), ageMs);
  const match = await findAddress(database, { lat, lng });
  return { lat, lng, accuracyM, locatedAt, address: match?.address ?? null };
}
