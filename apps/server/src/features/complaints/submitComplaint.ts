import { type CreateComplaintRequest, getCategoryCode, getDueAt, type User } from '@civic/contract';
import type { Database } from '../../database/connection';
import { type Placeholders, prepareQuery } from '../../database/prepareQuery';
import type { Dependencies } from '../../dependencies';
import { enforceRateLimit } from '../../http/rateLimit';
import { createIdConflictError, createInputError } from '../../http/RequestError';
import { lockActiveUser } from '../accounts/lockActiveUser';
import { enforceBinReportInterval, findActiveBinOfficer } from '../bins/reporting';
import { findCategory } from '../city/queries';
import { attachPhotos } from '../photos/service';
import { buildKindColumns } from './complaintColumns';
import { forwardComplaint, getLeaseExpiry, REQUEST_FORWARD_TIMEOUT_MS } from './forwarding';
import type { ComplaintRow } from './tables';
import { transitionComplaint } from './transitionComplaint';

const SUBMISSION_LIMIT = { name: 'complaintSubmission', maxRequestCount: 60, windowMinutes: 60 };

/** Commits the complaint, then asks the grievance system for its ID. A repeat by `citizen` changes nothing. */
export async function submitComplaint(
  dependencies: Dependencies,
  citizen: User,
  request: CreateComplaintRequest,
): Promise<void> {
  if (await isRepeatedSubmission(dependencies.database, citizen, request.id)) return;
  await enforceRateLimit(dependencies, SUBMISSION_LIMIT, citizen.uid);
  const complaint = await insertComplaint(dependencies, citizen, request);
  // A concurrent request has committed this id since the check above, so the repeated check finds it.
  if (!complaint) return submitComplaint(dependencies, citizen, request);
  await forwardComplaint(dependencies, complaint);
}

const selectOwner = prepareQuery((database, { id }: Placeholders<{ id: string }>) =>
  database.selectFrom('complaints').select('uid').where('id', '=', id),
);

/** Throws if `id` is another user's complaint. */
async function isRepeatedSubmission(database: Database, citizen: User, id: string): Promise<boolean> {
  const [row] = await selectOwner(database, { id });
  if (row && row.uid !== citizen.uid) throw createIdConflictError(id);
  return row !== undefined;
}

/** Returns the new row, whose forwarding lease the caller holds, or undefined if `request.id` exists. */
async function insertComplaint(
  dependencies: Dependencies,
  { uid, name, mobile }: User,
  request: CreateComplaintRequest,
): Promise<ComplaintRow | undefined> {
  const { database, clock } = dependencies;
  const { id: complaintUuid, kind, description, photoIds } = request;
  const category = await findCategory(database, getCategoryCode(request));
  if (category?.kind !== kind) throw createInputError({ category: 'unknownCategory' });
  const kindColumns = await buildKindColumns(database, request);
  const { binId } = kindColumns;

  return database.transaction().execute(async (transaction) => {
    await lockActiveUser(transaction, uid);
    const now = clock.now();
    if (binId) await enforceBinReportInterval(transaction, { complaintUuid, binId, uid, now });
    const complaint = await transaction
      .insertInto('complaints')
      .values({
        id: complaintUuid,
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
      })
      .onConflict((conflict) => conflict.column('id').doNothing())
      .returningAll()
      .executeTakeFirst();
    if (!complaint) return undefined;

    await attachPhotos(transaction, { photoIds, uploaderUid: uid, complaintUuid, fieldName: 'photoIds' });
    await transaction
      .insertInto('complaintEvents')
      .values({ complaintUuid, at: now, byUid: uid, toStatus: 'Registered' })
      .execute();
    const officerUid = binId && (await findActiveBinOfficer(transaction, binId));
    if (officerUid) {
      const change = { toStatus: 'Assigned', assignedTo: officerUid } as const;
      await transitionComplaint({ ...dependencies, database: transaction }, complaintUuid, { actor: 'system', change });
    }
    return complaint;
  });
}
