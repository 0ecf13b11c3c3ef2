import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

export const ROOT = fileURLToPath(new URL('../../', import.meta.url));
export const APP = `${ROOT}apps/mobile/`;

const cli = createRequire(import.meta.url).resolve('expo/bin/cli');

export async function expo(cwd: string, ...args: string[]) {
  const env = { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' };
  const { stdout } = await promisify(execFile)(process.execPath, [cli, ...args], { cwd, env });
  return stdout;
}
