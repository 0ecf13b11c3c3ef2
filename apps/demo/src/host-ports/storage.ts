import type { StoragePort } from '@smart-lock/app-core';

/** All the phones share one origin, so each keeps to its own part of `localStorage`. */
export function storageUnder(prefix: string): StoragePort {
  return {
    get: (key) => localStorage.getItem(prefix + key),
    set: (key, value) => localStorage.setItem(prefix + key, value),
    remove: (key) => localStorage.removeItem(prefix + key),
    keys: () =>
      Object.keys(localStorage).flatMap((key) => (key.startsWith(prefix) ? key.slice(prefix.length) : [])),
  };
}
