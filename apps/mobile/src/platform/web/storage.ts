import type { SecretsPort, StoragePort } from '@smart-lock/app-core';

function section(prefix: string): StoragePort {
  return {
    get: (key) => localStorage.getItem(prefix + key),
    set: (key, value) => localStorage.setItem(prefix + key, value),
    remove: (key) => localStorage.removeItem(prefix + key),
    keys: () =>
      Object.keys(localStorage)
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
  };
}

export const storage: StoragePort = section('smart-lock/cache/');

// A browser has no keychain. The server's content security policy keeps other scripts off this origin.
const keys = section('smart-lock/secret/');

export const secrets: SecretsPort = {
  get: async (key) => keys.get(key),
  set: async (key, value) => keys.set(key, value),
  remove: async (key) => keys.remove(key),
};
