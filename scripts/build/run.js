import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

export const root = fileURLToPath(new URL('../..', import.meta.url));

/** Progress goes to standard error, so that a command's own output stays clean. */
export function progress(message) {
  process.stderr.write(`${message}\n`);
}

/** Runs a program to its end, with its output shown as progress. */
export async function run(name, command, args, options = {}) {
  const child = spawn(command, args, { cwd: root, stdio: ['ignore', 2, 2], ...options });
  const [code] = await once(child, 'exit');
  if (code !== 0) throw new Error(`${name} failed; its output is above.`);
}
