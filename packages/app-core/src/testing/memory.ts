import type { SecretsPort, StoragePort } from '../ports';

export function memoryStorage(entries = new Map<string, string>()): StoragePort {
  return {
    get: (key) => entries.get(key) ?? null,
    set: (key, value) => void entries.set(key, value),
    remove: (key) => void entries.delete(key),
    keys: () => [...entries.keys()],
  };
}

/** A keychain kept in `storage`, with a real one's limits on keys and sizes. */
export function virtualSecrets(storage = memoryStorage()): SecretsPort {
  return {
    get: async (key) => storage.get(key),
    async set(key, value) {
      if (!/^[\w.-]+$/.test(key)) throw new Error(`The keychain does not take the key "${key}"`);
      if (value.length > 2048) throw new Error(`The keychain does not take ${value.length} bytes`);
      storage.set(key, value);
    },
    remove: async (key) => storage.remove(key),
  };
}
