import type { Dependencies } from '../../dependencies';
import { RequestError } from '../../http/RequestError';
import { eraseComplaintUserData } from '../complaints/userData';
import { eraseFollowingUserData } from '../following/userData';
import { eraseHealthUserData } from '../health/userData';
import { eraseNotificationUserData } from '../notifications/userData';
import { deleteUnattachedUploads } from '../photos/attachments';
import { deletePhotoFiles } from '../photos/photoFiles';
import { eraseSosUserData } from '../sos/userData';
import { eraseTaxUserData } from '../tax/userData';
import { eraseToiletUserData } from '../toilets/userData';
import { lockVerifiedUser } from './credentials';
import { deletePasswordReset } from './passwordReset';
import { deleteUserSessions } from './sessions';
import type { UserRow } from './tables';

/** Removes a citizen's personal data. The users row stays as a tombstone, because the city's records refer to it. */
export async function eraseAccount(
  { database, photoDirectory, logger }: Dependencies,
  verifiedUser: UserRow,
): Promise<void> {
  const { uid, role } = verifiedUser;
  if (role !== 'citizen') throw new RequestError('forbidden', 'Account deletion requires role=citizen');

  const deletedUploads = await database.transaction().execute(async (transaction) => {
    await lockVerifiedUser(transaction, verifiedUser);
    await transaction.updateTable('users').set(buildTombstone(uid)).where('uid', '=', uid).execute();
    await deletePasswordReset(transaction, uid);
    // In the lock order of a status change: the complaint, its followers, then the sessions' push tokens.
    await eraseComplaintUserData(transaction, uid);
    await eraseFollowingUserData(transaction, uid);
    await deleteUserSessions(transaction, uid);
    await eraseNotificationUserData(transaction, uid);
    await eraseSosUserData(transaction, uid);
    await eraseTaxUserData(transaction, uid);
    await eraseHealthUserData(transaction, uid);
    await eraseToiletUserData(transaction, uid);
    return deleteUnattachedUploads(transaction, uid);
  });

  // The deletion has committed, so a file error must not report it as failed.
  for (const photo of deletedUploads) {
    await deletePhotoFiles(photoDirectory, photo).catch((error: unknown) =>
      logger.error({ err: error, photoId: photo.id }, 'Deleting the files of an upload failed'),
    );
  }
}

function buildTombstone(uid: string): Partial<UserRow> {
  // Unique, and valid neither as a username nor as an email, so no registration can conflict with it.
  const placeholder = `deleted-${uid}`;
  return {
    username: placeholder,
    email: placeholder,
    // Officials see this name in the timelines of the user's complaints.
    name: 'Deleted account',
    mobile: null,
    areaId: null,
    language: 'en',
    passwordHash: null,
    portalUserId: null,
    active: false,
  };
}
