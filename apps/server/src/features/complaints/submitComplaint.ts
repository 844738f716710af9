import { type CreateComplaintRequest, getCategoryCode, getDueAt, type User } from '@civic/contract';
import type { Insertable } from 'kysely';
import type { Database } from '../../database/connection';
import { type Placeholders, prepareQuery } from '../../database/prepareQuery';
import type { Dependencies } from '../../dependencies';
import { runIdempotentWrite } from '../../http/idempotency';
import { enforceRateLimit } from '../../http/rateLimit';
import { createIdConflictError, createInputError } from '../../http/RequestError';
import { lockActiveUser } from '../accounts/lockActiveUser';
import { enforceBinReportInterval, lockActiveBinOfficer } from '../bins/reporting';
import { findCategory } from '../city/queries';
import { attachPhotos } from '../photos/attachments';
import { buildKindColumns } from './complaintColumns';
import {
  FORWARD_COLUMNS,
  forwardComplaint,
  getLeaseExpiry,
  type LeasedComplaint,
  REQUEST_FORWARD_TIMEOUT_MS,
} from './forwarding';
import type { ComplaintTables } from './tables';
import { transitionComplaint } from './transitionComplaint';

export const SUBMISSION_LIMIT = { name: 'complaintSubmission', maxRequestCount: 60, windowMinutes: 60 };

/** Commits the complaint, then asks the grievance system for its ID. A repeat by `citizen` changes nothing. */
export async function submitComplaint(
  dependencies: Dependencies,
  citizen: User,
  request: CreateComplaintRequest,
): Promise<void> {
  const complaint = await runIdempotentWrite({
    write: () => storeComplaint(dependencies, citizen, request),
    isRepeat: () => isRepeatedSubmission(dependencies.database, citizen, request.id),
  });
  if (complaint) await forwardComplaint(dependencies, complaint);
}

/** Throws if `id` is another user's complaint. */
async function isRepeatedSubmission(database: Database, citizen: User, id: string): Promise<boolean> {
  const row = await database.selectFrom('complaints').select('uid').where('id', '=', id).executeTakeFirst();
  if (row && row.uid !== citizen.uid) throw createIdConflictError(id);
  return row !== undefined;
}

/** Also inserts the Registered event. Returns no row if `row.id` exists. */
const insertComplaint = prepareQuery((transaction, row: Placeholders<Insertable<ComplaintTables['complaints']>>) =>
  transaction
    .with('complaint', (query) =>
      query
        .insertInto('complaints')
        .values(row)
        .onConflict((conflict) => conflict.column('id').doNothing())
        .returningAll(),
    )
    .with('event', (query) =>
      query
        .insertInto('complaintEvents')
        .columns(['complaintUuid', 'at', 'byUid', 'toStatus'])
        .expression((eb) => eb.selectFrom('complaint').select(['id', 'createdAt', 'uid', 'status'])),
    )
    .selectFrom('complaint')
    .select(FORWARD_COLUMNS),
);

/** Returns the new complaint, whose forwarding lease the caller holds. */
async function storeComplaint(
  dependencies: Dependencies,
  { uid, name, mobile }: User,
  request: CreateComplaintRequest,
): Promise<LeasedComplaint> {
  const { database, clock } = dependencies;
  const { id, kind, description, photoIds } = request;
  const category = await findCategory(database, getCategoryCode(request));
  if (category?.kind !== kind) throw createInputError({ category: 'unknownCategory' });
  const kindColumns = await buildKindColumns(database, request);
  const { binId } = kindColumns;

  return database.transaction().execute(async (transaction) => {
    const transactionDependencies = { ...dependencies, database: transaction };
    await lockActiveUser(transaction, uid);
    // In the transaction, so that a repeat or a refused complaint is not counted.
    await enforceRateLimit(transactionDependencies, SUBMISSION_LIMIT, uid);
    const now = clock.now();
    if (binId) await enforceBinReportInterval(transaction, { binId, uid, now });
    const [complaint] = await insertComplaint(transaction, {
      id,
      uid,
      name,
      mobile,
      kind,
      category: category.code,
      description,
      photoIds,
      ...kindColumns,
      status: 'Registered',
      dueAt: getDueAt(category, now),
      createdAt: now,
      updatedAt: now,
      forwardLeaseExpiresAt: getLeaseExpiry(now, REQUEST_FORWARD_TIMEOUT_MS),
    });
    if (!complaint) throw createIdConflictError(id);

    await attachPhotos(transaction, { photoIds, uploaderUid: uid, complaintUuid: id, fieldName: 'photoIds' });
    const officerUid = binId && (await lockActiveBinOfficer(transaction, binId));
    if (officerUid) {
      const change = { toStatus: 'Assigned', assignedTo: officerUid } as const;
      await transitionComplaint(transactionDependencies, id, { actor: 'system', change });
    }
    return complaint;
  });
}
