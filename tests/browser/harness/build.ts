import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

export const WEB_APP_DIR = fileURLToPath(new URL('../../../apps/mobile/dist', import.meta.url));
const script = fileURLToPath(new URL('../../../scripts/build.js', import.meta.url));

/** Rebuilds what is stale. `REUSE_APP=1` keeps the last build of the web app, which is the slow one. */
export async function build(...steps: ('app' | 'house' | 'command')[]): Promise<void> {
  const wanted = steps.filter((step) => step !== 'app' || !process.env.REUSE_APP);
  if (wanted.length > 0) await promisify(execFile)(process.execPath, [script, ...wanted]);
}
