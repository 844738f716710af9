import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import { type Placeholders, prepareQuery } from '../../database/prepareQuery';
import { createInputError } from '../../http/RequestError';
import { type PhotoKey } from './photoFiles';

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
