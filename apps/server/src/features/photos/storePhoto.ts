import type { Database } from '../../database/connection';
import type { Dependencies } from '../../dependencies';
import { enforceRateLimit, type RateLimit } from '../../http/rateLimit';
import { createIdConflictError, RequestError } from '../../http/RequestError';
import { preventAccountDeletion } from '../accounts/lockActiveUser';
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
    await preventAccountDeletion(transaction, photo.uid);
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
