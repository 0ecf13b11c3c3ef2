import { existsSync } from 'node:fs';
import { mkdir, open, rename, rm, type FileHandle } from 'node:fs/promises';
import { dirname } from 'node:path';
import { errorCode, OperatorError } from './errors';

export async function makePrivateFolder(path: string): Promise<void> {
  await mkdir(path, { recursive: true, mode: 0o700 }).catch((error: unknown) => {
    throw new OperatorError(`Cannot create the folder ${path} (${errorCode(error)}). Check SMART_LOCK_DATA.`);
  });
}

export async function syncFolder(path: string): Promise<void> {
  // Windows cannot open a folder, and its file system journals the entries itself.
  if (process.platform === 'win32') return;
  const folder = await open(path, 'r');
  await folder.sync().finally(() => folder.close());
}

/** Makes a file that only its owner can read. It appears whole or not at all, and never replaces another. */
export async function createPrivateFile(
  path: string,
  write: (file: FileHandle) => Promise<void>,
): Promise<void> {
  const draft = `${path}.${process.pid}.partial`;
  const file = await open(draft, 'w', 0o600).catch((error: unknown) => {
    throw new OperatorError(`Cannot write ${path} (${errorCode(error)}).`);
  });
  try {
    await write(file);
    await file.sync();
    if (existsSync(path)) throw new OperatorError(`${path} already exists.`);
    await rename(draft, path);
  } finally {
    await file.close();
    await rm(draft, { force: true });
  }
  await syncFolder(dirname(path));
}
