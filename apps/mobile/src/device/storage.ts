/** Encrypted. A value holds about 2 kB, and on iOS it survives a reinstall. */
export interface SecureStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

/** On Android a value holds about 2 MB, and all values together 6 MB. */
export interface Storage extends SecureStorage {
  getAllKeys: () => Promise<readonly string[]>;
}
