import { type Session, type User, userSchema } from '@civic/contract/phone';
import type { DeviceServices } from '../device/deviceServices';
import { parseStoredJson } from './storedJson';

const TOKEN_KEY = 'session.token';
const USER_KEY = 'session.user';

/** A token without a profile is not a session: secure storage survives an iOS reinstall, and the profile does not. */
export async function loadSession({ secureStorage, storage }: DeviceServices): Promise<Session | null> {
  // Android throws if its keystore can no longer decrypt the token. Signing in again replaces it.
  const token = await secureStorage.getItem(TOKEN_KEY).catch(() => null);
  const user = parseStoredJson(userSchema, await storage.getItem(USER_KEY));
  return token && user ? { token, user } : null;
}

/** The order of the writes ensures that an interruption never pairs one user's token with another's profile. */
export async function saveSession(deviceServices: DeviceServices, { token, user }: Session): Promise<void> {
  await deviceServices.storage.removeItem(USER_KEY);
  await deviceServices.secureStorage.setItem(TOKEN_KEY, token);
  await saveUser(deviceServices, user);
}

export function saveUser({ storage }: DeviceServices, user: User): Promise<void> {
  return storage.setItem(USER_KEY, JSON.stringify(user));
}

export async function deleteSession({ secureStorage, storage }: DeviceServices): Promise<void> {
  await Promise.all([storage.removeItem(USER_KEY), secureStorage.removeItem(TOKEN_KEY)]);
}
