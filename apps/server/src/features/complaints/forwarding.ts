import { addMilliseconds } from 'date-fns/addMilliseconds';
import type { Database } from '../../database/connection';
import { type Placeholders, prepareQuery } from '../../database/prepareQuery';
import type { Dependencies } from '../../dependencies';
import { CitySystemError } from '../../integrations/citySystem';
import type { Grievance } from '../../integrations/grievanceSystem';
import { enqueueJobs } from '../../jobs/job';
import { notifyOwner } from '../notifications/complaintNotifications';
import type { ComplaintRow } from './tables';

// Only the holder of a complaint's lease calls the grievance system: first the submitting request, then each retry.

export const FORWARD_JOB_NAME = 'forwardComplaint';
export const REQUEST_FORWARD_TIMEOUT_MS = 3_000;
const JOB_FORWARD_TIMEOUT_MS = 20_000;
/** The time that a lease allows for the database writes before and after the call. */
const LEASE_MARGIN_MS = 15_000;
const FIRST_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 300_000;

export const FORWARD_COLUMNS = [
  'id',
  'kind',
  'category',
  'description',
  'name',
  'mobile',
  'createdAt',
  'lat',
  'lng',
  'address',
  'landmark',
  'wardNo',
  'binId',
  'forwardFailureCount',
] as const;
export type LeasedComplaint = Pick<ComplaintRow, (typeof FORWARD_COLUMNS)[number]>;

export function getLeaseExpiry(now: Date, timeoutMs: number): Date {
  return addMilliseconds(now, timeoutMs + LEASE_MARGIN_MS);
}

export function enqueueForwarding(database: Database, ids: string[], runAt: Date): Promise<void> {
  return enqueueJobs(database, { name: FORWARD_JOB_NAME, ids, runAt, isLowPriority: true });
}

/** Makes the submitting request's attempt, stores its result and releases the lease, which the caller must hold. */
export async function forwardComplaint(dependencies: Dependencies, complaint: LeasedComplaint): Promise<void> {
  const complaintId = await requestComplaintId(dependencies, complaint, REQUEST_FORWARD_TIMEOUT_MS);
  if (complaintId !== null) await storeComplaintId(dependencies.database, { id: complaint.id, complaintId });
}

/** Returns null after it has recorded a failure of the grievance system. */
async function requestComplaintId(
  dependencies: Dependencies,
  complaint: LeasedComplaint,
  timeoutMs: number,
): Promise<string | null> {
  try {
    const { complaintId } = await dependencies.grievanceSystem.registerGrievance(buildGrievance(complaint), timeoutMs);
    return complaintId;
  } catch (error) {
    if (!(error instanceof CitySystemError)) throw error;
    await recordFailure(dependencies, complaint, error);
    return null;
  }
}

/** Returns no row if the complaint already has its ID, from a process that took over an expired lease. */
const storeComplaintId = prepareQuery(
  (database, { id, complaintId }: Placeholders<{ id: string; complaintId: string }>) =>
    database
      .updateTable('complaints')
      .set({ complaintId, forwardState: 'delivered', forwardLeaseExpiresAt: null })
      .where('id', '=', id)
      .where('complaintId', 'is', null)
      .returning('id'),
);

function buildGrievance(complaint: LeasedComplaint): Grievance {
  const { id, kind, category, description, name, mobile, createdAt } = complaint;
  const { lat, lng, address, landmark, wardNo, binId } = complaint;
  return { id, kind, category, description, name, mobile, createdAt, lat, lng, address, landmark, wardNo, binId };
}

async function recordFailure(
  { database, clock, logger }: Dependencies,
  { id, forwardFailureCount }: LeasedComplaint,
  error: CitySystemError,
): Promise<void> {
  logger.warn({ err: error, complaintUuid: id }, 'Forwarding to the grievance system failed');
  const isRefused = error.reason === 'refused';
  await database.transaction().execute(async (transaction) => {
    await transaction
      .updateTable('complaints')
      .set({
        forwardState: isRefused ? 'refused' : 'pending',
        forwardLeaseExpiresAt: null,
        forwardFailureCount: forwardFailureCount + 1,
        forwardRefusalStatus: isRefused ? error.status : null,
      })
      .where('id', '=', id)
      .where('forwardState', '=', 'pending')
      .execute();
    if (isRefused) return;
    const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** forwardFailureCount, MAX_RETRY_DELAY_MS);
    await enqueueForwarding(transaction, [id], addMilliseconds(clock.now(), delayMs));
  });
}

/** Does nothing if the complaint is no longer pending or another process holds its lease. */
export async function retryForwarding(
  dependencies: Dependencies,
  id: string,
  timeoutMs = JOB_FORWARD_TIMEOUT_MS,
): Promise<void> {
  const now = dependencies.clock.now();
  const complaint = await dependencies.database
    .updateTable('complaints')
    .set({ forwardLeaseExpiresAt: getLeaseExpiry(now, timeoutMs) })
    .where('id', '=', id)
    .where('forwardState', '=', 'pending')
    .where((eb) => eb('forwardLeaseExpiresAt', 'is', null).or('forwardLeaseExpiresAt', '<=', now))
    .returning(FORWARD_COLUMNS)
    .executeTakeFirst();
  const complaintId = complaint && (await requestComplaintId(dependencies, complaint, timeoutMs));
  if (!complaintId) return;
  await dependencies.database.transaction().execute(async (transaction) => {
    const [updatedRow] = await storeComplaintId(transaction, { id, complaintId });
    if (updatedRow) await notifyOwner({ ...dependencies, database: transaction }, id, 'complaintIdIssued');
  });
}

/** Makes the refused complaints among `ids` pending, and returns their number. The caller starts their next attempt. */
export async function clearRefusals({ database, clock }: Dependencies, ids: string[]): Promise<number> {
  const { numUpdatedRows } = await database
    .updateTable('complaints')
    // The lease has already expired, so recoverExpiredLeases takes over if the caller terminates.
    .set({ forwardState: 'pending', forwardRefusalStatus: null, forwardLeaseExpiresAt: clock.now() })
    .where((eb) => eb('id', '=', eb.fn.any(eb.val(ids))))
    .where('forwardState', '=', 'refused')
    .executeTakeFirst();
  return Number(numUpdatedRows);
}

/** Queues a retry for each complaint whose lease holder terminated before it stored a result. */
export async function recoverExpiredLeases({ database, clock }: Dependencies): Promise<void> {
  const now = clock.now();
  const complaints = await database
    .selectFrom('complaints')
    .select('id')
    .where('forwardState', '=', 'pending')
    .where('forwardLeaseExpiresAt', '<=', now)
    .execute();
  for (const { id } of complaints) await enqueueForwarding(database, [id], now);
}
