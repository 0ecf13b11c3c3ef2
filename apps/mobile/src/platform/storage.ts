import type { SecretsPort, StoragePort } from '@smart-lock/app-core';
import * as SecureStore from 'expo-secure-store';
import { SQLiteStorage } from 'expo-sqlite/kv-store';

const cache = new SQLiteStorage('cache');

export const storage: StoragePort = {
  get: (key) => cache.getItemSync(key),
  set: (key, value) => cache.setItemSync(key, value),
  remove: (key) => void cache.removeItemSync(key),
  keys: () => cache.getAllKeysSync(),
};

// Sense needs its key while the phone is locked in a pocket, and no backup may carry a key to another phone.
const keychain = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secrets: SecretsPort = {
  get: (key) => SecureStore.getItemAsync(key, keychain),
  set: (key, value) => SecureStore.setItemAsync(key, value, keychain),
  remove: (key) => SecureStore.deleteItemAsync(key, keychain),
};
