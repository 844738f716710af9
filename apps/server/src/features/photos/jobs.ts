import { UNATTACHED_PHOTO_TTL_HOURS } from '@civic/contract';
import { subHours } from 'date-fns/subHours';
import type { Dependencies } from '../../dependencies';
import type { Job } from '../../jobs/job';
import { deletePhotoFiles } from './photoFiles';

export const photoJobs: Job[] = [
  { name: 'deleteUnattachedPhotos', schedule: '40 * * * *', run: deleteUnattachedPhotos },
];

async function deleteUnattachedPhotos({ database, clock, photoDirectory }: Dependencies): Promise<void> {
  const expiredPhotos = await database
    .selectFrom('photos')
    .select('id')
    .where('complaintUuid', 'is', null)
    .where('uploadedAt', '<=', subHours(clock.now(), UNATTACHED_PHOTO_TTL_HOURS))
    .execute();

  for (const { id } of expiredPhotos) {
    // The row stays locked until its files are deleted, so a new upload with this id cannot lose its files.
    await database.transaction().execute(async (transaction) => {
      const photo = await transaction
        .deleteFrom('photos')
        .where('id', '=', id)
        .where('complaintUuid', 'is', null)
        .returning(['id', 'uid'])
        .executeTakeFirst();
      if (photo) await deletePhotoFiles(photoDirectory, photo);
    });
  }
}
