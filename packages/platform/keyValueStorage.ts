/** A subset of AsyncStorage. The write of one key is atomic; a write of several keys is not. */
export type KeyValueStorage = {
  /** Also succeeds when the database file is corrupt, by deleting it. */
  clear(): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(entries: [string, string][]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
};
