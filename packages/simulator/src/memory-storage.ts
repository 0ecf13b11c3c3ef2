import type { LockStorage, RecordName } from '@smart-lock/firmware';

export class MemoryStorage implements LockStorage {
  constructor(readonly records: Partial<Record<RecordName, string>> = {}) {}

  read(name: RecordName): Promise<string | undefined> {
    return Promise.resolve(this.records[name]);
  }

  write(name: RecordName, text: string): Promise<void> {
    this.records[name] = text;
    return Promise.resolve();
  }
}
