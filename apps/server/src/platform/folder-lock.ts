// oxlint-disable-next-line typescript/triple-slash-reference -- workspaces that import this file need the types too
/// <reference path="./fs-native-extensions.d.ts" />
import { closeSync, openSync } from 'node:fs';
import { join } from 'node:path';
import { tryLock } from 'fs-native-extensions';
import { errorCode, OperatorError } from './errors';

export class FolderLockedError extends OperatorError {
  constructor(folder: string) {
    super(
      `The data folder ${folder} is in use by another smart-lock process. Stop it, or set SMART_LOCK_DATA.`,
    );
  }
}

/** Takes the kernel's lock, which ends with the process however that dies. Returns the way to release it. */
export function lockFolder(folder: string): () => void {
  let descriptor: number;
  try {
    descriptor = openSync(join(folder, 'database.lock'), 'a', 0o600);
  } catch (error) {
    throw new OperatorError(
      `Cannot write to the data folder ${folder} (${errorCode(error)}). Check SMART_LOCK_DATA.`,
    );
  }
  if (tryLock(descriptor)) return () => closeSync(descriptor);
  closeSync(descriptor);
  throw new FolderLockedError(folder);
}
