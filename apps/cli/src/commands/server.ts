import { resolve } from 'node:path';
import {
  backup,
  createPasswordResetLink,
  createServer,
  readSettings,
  restore,
  type Settings,
} from '@smart-lock/server';
import { environmentWith, realPorts, type Flags } from '../environment';
import { stopRequested, withProgress } from '../terminal';
import { WEB_APP_DIR } from '../web-app';

function optionsFor(flags: Flags): typeof realPorts & { settings: Settings } {
  return { ...realPorts, settings: readSettings(environmentWith(flags)) };
}

export async function serve(flags: Flags): Promise<void> {
  const options = { ...optionsFor(flags), webApp: { dir: WEB_APP_DIR } };
  const stop = stopRequested();
  const server = await withProgress('Preparing the database', () => createServer(options));
  try {
    // Standard output is the log, a JSON object a line.
    console.error(`The server is running at ${await server.listen()}`);
    await stop;
  } finally {
    await server.close();
  }
}

export async function backUp(file: string, flags: Flags): Promise<void> {
  const options = { ...optionsFor(flags), file: resolve(file) };
  await withProgress('Backing up', () => backup(options));
  console.log(`Wrote ${options.file}. It holds the master key, so keep it as you would a key to your doors.`);
}

export async function restoreFrom(file: string, flags: Flags): Promise<void> {
  const options = { ...optionsFor(flags), file: resolve(file), replace: flags.replace };
  await withProgress('Restoring', () => restore(options));
  console.log('Restored. Everyone must sign in again, and owners should review who has access.');
}

export async function resetPassword(email: string, flags: Flags): Promise<void> {
  console.log(await createPasswordResetLink({ ...optionsFor(flags), email }));
}
