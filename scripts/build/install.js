// This file runs before anything is installed, so it imports Node's own modules alone.
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { progress, root, run } from './run.js';

const installedRecord = join(root, 'node_modules/.package-lock.json');

function packagesOf(lockfile) {
  return JSON.parse(readFileSync(lockfile, 'utf8')).packages;
}

function matchesLockfile() {
  const installed = packagesOf(installedRecord);
  return Object.entries(packagesOf(join(root, 'package-lock.json'))).every(
    ([path, wanted]) => path === '' || wanted.optional || installed[path]?.version === wanted.version,
  );
}

export async function installDependencies() {
  const fresh = !existsSync(installedRecord);
  if (!fresh && matchesLockfile()) return;
  progress('Installing dependencies. The first time takes a minute or two.');
  // The two last flags undo what an enclosing `npm install --global` leaves in the environment.
  const args = [
    fresh ? 'ci' : 'install',
    '--include=dev',
    '--loglevel=error',
    '--global=false',
    '--prefix=.',
  ];
  await run('Installing dependencies', 'npm', args, { shell: process.platform === 'win32' });
}
