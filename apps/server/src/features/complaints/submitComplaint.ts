import { type CreateComplaintRequest, getDueAt, type User } from '@civic/contract';
import type { Database } from '../../database/connection';
import type { Dependencies } from '../../dependencies';
import { createIdConflictError, createInputError } from '../../http/RequestError';
import { findAddress } from '../city/geocoding';
import { findCategory } from '../city/queries';
import { attachPhotos } from '../photos/service';
import { forwardComplaint, getLeaseExpiry, REQUEST_FORWARD_TIMEOUT_MS } from './forwarding';
import type { ComplaintRow } from './tables';

/** Commits the complaint, then asks the grievance system for its ID. A repeat by `citizen` changes nothing. */
export async function submitComplaint(
  dependencies: Dependencies,
  citizen: User,
  request: CreateComplaintRequest,
): Promise<void> {
  if (await isRepeatedSubmission(dependencies.database, citizen, request.id)) return;
  const complaint = await insertComplaint(dependencies, citizen, request);
  // A concurrent request has committed this id since the check above, which now gives the answer.
  if (!complaint) return submitComplaint(dependencies, citizen, request);
  await forwardComplaint(dependencies, complaint, REQUEST_FORWARD_TIMEOUT_MS);
}

/** Throws if `id` is another user's complaint. */
async function isRepeatedSubmission(database: Database, citizen: User, id: string): Promise<boolean> {
  const row = await database.selectFrom('complaints').select('uid').where('id', '=', id).executeTakeFirst();
  if (row && row.uid !== citizen.uid) throw createIdConflictError(id);
  return row !== undefined;
}

/** Returns the new row, whose forwarding lease the caller holds, or undefined if `request.id` exists. */
async function insertComplaint(
  { database, clock }: Dependencies,
  { uid, name, mobile }: User,
  request: CreateComplaintRequest,
): Promise<ComplaintRow | undefined> {
  const category = await findCategory(database, request.category);
  if (category?.kind !== request.kind) throw createInputError({ category: 'unknownCategory' });
  const addressFields = await findAddress(database, request);

  return database.transaction().execute(async (transaction) => {
    const now = clock.now();
    const complaint = await transaction
      .insertInto('complaints')
      .values({
        ...request,
        ...addressFields,
        uid,
        name,
        mobile,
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

    const { id: complaintUuid, photoIds } = complaint;
    await attachPhotos(transaction, { photoIds, uploaderUid: uid, complaintUuid, fieldName: 'photoIds' });
    await transaction
      .insertInto('complaintEvents')
      .values({ complaintUuid, at: now, byUid: uid, toStatus: 'Registered' })
      .execute();
    return complaint;
  });
}
