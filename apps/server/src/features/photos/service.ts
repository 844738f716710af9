import { getActorRoles, type User } from '@civic/contract';
import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import { type Placeholders, prepareQuery } from '../../database/prepareQuery';
import type { Dependencies } from '../../dependencies';
import { enforceRateLimit, type RateLimit } from '../../http/rateLimit';
import { createIdConflictError, createInputError, createNotFoundError, RequestError } from '../../http/RequestError';
import { isFeedPhoto } from '../feed/queries';
import { createPhotoImages } from './imageProcessing';
import { type PhotoKey, writePhotoFiles } from './photoFiles';

const UPLOAD_LIMIT: RateLimit = { name: 'photoUpload', maxRequestCount: 200, windowMinutes: 60 };

/** Stores `upload` as `photo`. A repeat by the same user changes nothing, and is exempt from UPLOAD_LIMIT. */
export async function storePhoto(dependencies: Dependencies, photo: PhotoKey, upload: Buffer): Promise<void> {
  const { database, clock, photoDirectory, logger } = dependencies;
  if (await isRepeatedUpload(database, photo)) return;

  await enforceRateLimit(dependencies, UPLOAD_LIMIT, photo.uid);
  const images = await createPhotoImages(upload);
  // The row commits after its files are on disk, and a concurrent repeat waits for that commit.
  await database.transaction().execute(async (transaction) => {
    const insertedRow = await transaction
      .insertInto('photos')
      .values({ ...photo, uploadedAt: clock.now() })
      .onConflict((conflict) => conflict.column('id').doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!insertedRow && (await isRepeatedUpload(transaction, photo))) return;
    await writePhotoFiles(photoDirectory, photo, images).catch((error: unknown) => {
      logger.error({ err: error, photoId: photo.id }, 'Writing the files of an upload failed');
      throw new RequestError('serviceUnavailable', 'Photo storage unavailable');
    });
  });
}

/** Throws if another user has uploaded a photo with this `id`. */
async function isRepeatedUpload(database: Database, { id, uid }: PhotoKey): Promise<boolean> {
  const row = await database.selectFrom('photos').select('uid').where('id', '=', id).executeTakeFirst();
  if (row && row.uid !== uid) throw createIdConflictError(id);
  return row !== undefined;
}

/** A photo is readable by its uploader, by the readers of its complaint, and by the citizens whose feed shows it. */
export async function getReadablePhoto(database: Database, user: User, id: string): Promise<PhotoKey> {
  const row = await database
    .selectFrom('photos')
    .leftJoin('complaints', 'complaints.id', 'photos.complaintUuid')
    .select(['photos.uid', 'complaints.uid as ownerUid', 'complaints.assignedTo'])
    .where('photos.id', '=', id)
    .executeTakeFirst();
  if (!row) throw createNotFoundError('Photo', id);

  const { uid, ownerUid, assignedTo } = row;
  const canReadComplaint = ownerUid !== null && getActorRoles(user, { uid: ownerUid, assignedTo }).length > 0;
  if (uid === user.uid || canReadComplaint || (await isFeedPhoto(database, user, id))) return { id, uid };
  throw createNotFoundError('Photo', id);
}

interface Attachment {
  photoIds: string[];
  uploaderUid: string;
  complaintUuid: string;
  /** The request field that an error names. */
  fieldName: string;
}

const updateUnattachedPhotos = prepareQuery(
  (transaction, { photoIds, uploaderUid, complaintUuid }: Placeholders<Omit<Attachment, 'fieldName'>>) =>
    transaction
      .updateTable('photos')
      .set({ complaintUuid })
      .where((eb) => eb('id', '=', eb.fn.any(photoIds)))
      .where('uid', '=', uploaderUid)
      // Given `is null`, the planner can scan the whole index of unattached photos, which it expects to be nearly empty.
      .where(sql`num_nulls(complaint_uuid)`, '=', 1)
      .returning('id'),
);

/** Throws unless every photo is an unattached upload of `uploaderUid`. */
export async function attachPhotos(transaction: Database, { fieldName, ...attachment }: Attachment): Promise<void> {
  if (attachment.photoIds.length === 0) return;
  const attachedPhotos = await updateUnattachedPhotos(transaction, attachment);
  if (attachedPhotos.length !== attachment.photoIds.length) throw createInputError({ [fieldName]: 'unknownPhoto' });
}

/** Deletes the rows of the unattached uploads of `uid`. The caller deletes the returned photos' files after commit. */
export function deleteUnattachedUploads(transaction: Database, uid: string): Promise<PhotoKey[]> {
  return transaction
    .deleteFrom('photos')
    .where('uid', '=', uid)
    .where('complaintUuid', 'is', null)
    .returning(['id', 'uid'])
    .execute();
}
