import { type Session, type User, userSchema } from '@civic/contract/phone';
import type { DeviceServices } from '../device/deviceServices';
import { parseStoredJson } from './storedJson';

const TOKEN_KEY = 'session.token';
const USER_KEY = 'session.user';
const MAX_TOKEN_READ_COUNT = 3;
const TOKEN_RETRY_DELAY_MS = 200;

/** A token without a profile is not a session: secure storage survives an iOS reinstall, and the profile does not. */
export async function loadSession({ secureStorage, storage }: DeviceServices): Promise<Session | null> {
  const token = await readToken(secureStorage);
  const user = parseStoredJson(userSchema, await storage.getItem(USER_KEY));
  return token && user ? { token, user } : null;
}

/** Android's keystore can fail briefly, or lose its key for good. After the latter, signing in replaces the token. */
async function readToken(secureStorage: DeviceServices['secureStorage']): Promise<string | null> {
  for (let readCount = 1; ; readCount++) {
    try {
      return await secureStorage.getItem(TOKEN_KEY);
    } catch {
      if (readCount === MAX_TOKEN_READ_COUNT) return null;
      await new Promise((resolve) => setTimeout(resolve, TOKEN_RETRY_DELAY_MS));
    }
  }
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
