import type { Storage } from '../../src/device/storage';

/** The fake phone's persistent storage: the browser's localStorage in the preview, a plain object in tests. */
export type FakeDisk = Record<string, string>;

export function listDiskKeys(disk: FakeDisk, prefix: string): string[] {
  return Object.keys(disk).flatMap((key) => (key.startsWith(prefix) ? key.slice(prefix.length) : []));
}

export function createFakeStorage(disk: FakeDisk, prefix: string): Storage {
  return {
    getAllKeys: () => Promise.resolve(listDiskKeys(disk, prefix)),
    getItem: (key) => Promise.resolve(disk[prefix + key] ?? null),
    setItem(key, value) {
      disk[prefix + key] = value;
      return Promise.resolve();
    },
    removeItem(key) {
      Reflect.deleteProperty(disk, prefix + key);
      return Promise.resolve();
    },
  };
}
