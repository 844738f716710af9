import type { Connection, User } from '@civic/contract/phone';
import type { QueryClient } from '@tanstack/react-query';
import type { DeviceServices } from '../device/deviceServices';
import type { PhotoDirectory } from '../device/photos';
import { DraftQueue } from '../drafts/DraftQueue';
import { SosSender } from '../features/sos/delivery/SosSender';
import { openUserStorage, type UserStorage } from './userStorage';

/** A signed-in user and that user's data on this phone. */
export interface Account {
  user: User;
  userStorage: UserStorage;
  photoDirectory: PhotoDirectory;
  draftQueue: DraftQueue;
  sosSender: SosSender;
}

export async function openAccount(
  { storage, photos, clock, location, system, eventReporter }: DeviceServices,
  user: User,
  server: { connection: Connection; queryClient: QueryClient },
): Promise<Account> {
  const userStorage = await openUserStorage(storage, user.uid);
  const photoDirectory = photos.openDirectory(user.uid);
  const draftQueue = new DraftQueue({ ...server, userStorage, photoDirectory, clock, eventReporter });
  const sosSender = new SosSender({ connection: server.connection, userStorage, clock, location, system });
  const account = { user, userStorage, photoDirectory, draftQueue, sosSender };
  deleteUnreferencedPhotos(account);
  return account;
}

type AccountData = Pick<Account, 'userStorage' | 'photoDirectory'>;

export async function deleteAccountData(account: AccountData): Promise<void> {
  await account.userStorage.removeAllValues();
  deleteUnreferencedPhotos(account);
}

/** Safe only while no form is open: an open form may hold a photo that no stored value refers to yet. */
function deleteUnreferencedPhotos({ userStorage, photoDirectory }: AccountData): void {
  for (const photoId of photoDirectory.listPhotoIds()) {
    if (!userStorage.containsText(photoId)) photoDirectory.deletePhoto(photoId);
  }
}
