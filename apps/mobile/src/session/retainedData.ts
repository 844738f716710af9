import type { DeviceServices } from '../device/deviceServices';
import { deleteAccountData } from './account';
import { listUserKeys, openUserStorage } from './userStorage';

// A revoked session leaves its user's data for the next sign-in. The server answers a deleted account like a revoked
// session, so the app cannot tell them apart and leaves the deletion to the user.

/** The other keys are flags, such as a dismissed offer. */
const PERSONAL_KEY_PATTERN = /^(draft\.|form\.|sos\.alert$)/;

/** Call this only while nobody is signed in. */
export async function hasRetainedData({ storage }: DeviceServices): Promise<boolean> {
  return (await listUserKeys(storage)).some(({ key }) => PERSONAL_KEY_PATTERN.test(key));
}

/** Call this only while nobody is signed in. */
export async function deleteRetainedData({ storage, photos }: DeviceServices): Promise<void> {
  for (const uid of new Set((await listUserKeys(storage)).map((userKey) => userKey.uid))) {
    const userStorage = await openUserStorage(storage, uid);
    await deleteAccountData({ userStorage, photoDirectory: photos.openDirectory(uid) });
  }
}
