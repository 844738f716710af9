import type * as z from 'zod';
import type { Storage } from '../device/storage';
import { parseStoredJson } from './storedJson';

/**
 * One user's unsent data as JSON values. It survives a revoked session and is cleared at sign-out.
 * Reads are synchronous and reflect completed writes. An unreadable value is skipped and stays in storage.
 */
export interface UserStorage {
  getValue: <Value>(key: string, schema: z.ZodType<Value>) => Value | undefined;
  hasValue: (key: string) => boolean;
  listValues: <Value>(keyPrefix: string, schema: z.ZodType<Value>) => Value[];
  /** Whether any value, readable or not, contains `text`. */
  containsText: (text: string) => boolean;
  setValue: (key: string, value: unknown) => Promise<void>;
  removeValue: (key: string) => Promise<void>;
  removeAllValues: () => Promise<void>;
}

/** Lists the keys of every user who has data on this phone. */
export async function listUserKeys(storage: Storage): Promise<{ uid: string; key: string }[]> {
  return (await storage.getAllKeys()).flatMap((storageKey) => {
    const [, uid, key] = /^user\.(.+?)\.(.+)$/.exec(storageKey) ?? [];
    return uid && key ? { uid, key } : [];
  });
}

export async function openUserStorage(storage: Storage, uid: string): Promise<UserStorage> {
  const userPrefix = `user.${uid}.`;
  const textsByKey = new Map<string, string>();
  for (const storageKey of await storage.getAllKeys()) {
    if (!storageKey.startsWith(userPrefix)) continue;
    textsByKey.set(storageKey.slice(userPrefix.length), (await storage.getItem(storageKey)) ?? '');
  }

  async function removeValue(key: string): Promise<void> {
    await storage.removeItem(userPrefix + key);
    textsByKey.delete(key);
  }

  return {
    getValue: (key, schema) => parseStoredJson(schema, textsByKey.get(key)),
    hasValue: (key) => textsByKey.has(key),
    listValues: (keyPrefix, schema) =>
      [...textsByKey]
        .filter(([key]) => key.startsWith(keyPrefix))
        .map(([, text]) => parseStoredJson(schema, text))
        .filter((value) => value !== undefined),
    containsText: (text) => [...textsByKey.values()].some((storedText) => storedText.includes(text)),
    async setValue(key, value) {
      const text = JSON.stringify(value);
      await storage.setItem(userPrefix + key, text);
      textsByKey.set(key, text);
    },
    removeValue,
    async removeAllValues() {
      await Promise.all([...textsByKey.keys()].map(removeValue));
    },
  };
}
