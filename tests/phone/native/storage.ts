import type { AppProcess } from '../app-process';
import type { Handset } from '../handset';

const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;

/** Understands the few statements of expo-sqlite's key-value store. */
export function fakeSqlite({ databases }: Handset, process: AppProcess) {
  class NativeStatement {
    sql = '';
    private rest: unknown[][] = [];

    runSync({ rows }: NativeDatabase, { 0: key = '', 1: value = '' }: Record<string, string>) {
      let found: unknown[][] = [];
      if (!process.alive) found = [];
      else if (this.sql.startsWith('SELECT value')) found = rows.has(key) ? [[rows.get(key)]] : [];
      else if (this.sql.startsWith('SELECT key')) found = [...rows.keys()].map((name) => [name]);
      else if (this.sql.startsWith('INSERT')) rows.set(key, value);
      else if (this.sql.startsWith('DELETE FROM storage WHERE')) rows.delete(key);
      else if (this.sql === 'PRAGMA user_version') found = [[1]];
      else throw new Error(`Unexpected SQL: ${this.sql}`);
      this.rest = found.slice(1);
      return { lastInsertRowId: 0, changes: 1, firstRowValues: found[0] ?? [] };
    }

    getColumnNamesSync = () => [/^\w+ (\w+)/.exec(this.sql)![1]];
    stepSync = () => this.rest.shift() ?? null;
    getAllSync = () => this.rest.splice(0);
    finalizeSync() {}
  }

  class NativeDatabase {
    readonly rows: Map<string, string>;

    constructor(path: string) {
      this.rows = databases.get(path) ?? new Map();
      databases.set(path, this.rows);
    }

    prepareSync(statement: NativeStatement, sql: string) {
      statement.sql = sql;
    }

    initSync() {}
    execSync() {}
  }

  return {
    defaultDatabaseDirectory: '/data',
    ensureDatabasePathExistsSync() {},
    NativeDatabase,
    NativeStatement,
  };
}

/** As on iOS, an entry keeps the accessibility of its first write, and by default can't be read while the phone is locked. */
export function fakeSecureStore(handset: Handset) {
  const { secrets } = handset.body.device.ports;
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    async getValueWithKeyAsync(key: string) {
      if (handset.screenLocked && handset.sealedWhileLocked.has(key))
        throw new Error('User interaction is not allowed.');
      return secrets.get(key);
    },
    async setValueWithKeyAsync(
      value: string,
      key: string,
      { keychainAccessible }: { keychainAccessible?: number },
    ) {
      const isNew = (await secrets.get(key)) === null;
      if (isNew && keychainAccessible !== AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY)
        handset.sealedWhileLocked.add(key);
      await secrets.set(key, value);
    },
    deleteValueWithKeyAsync: (key: string) => secrets.remove(key),
  };
}
