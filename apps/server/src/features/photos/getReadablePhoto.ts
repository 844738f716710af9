import { getActorRoles, type User } from '@civic/contract';
import type { Database } from '../../database/connection';
import { createNotFoundError } from '../../http/RequestError';
import { isFeedPhoto } from '../feed/queries';
import { type PhotoKey } from './photoFiles';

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
