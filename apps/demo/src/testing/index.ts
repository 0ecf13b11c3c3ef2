import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { readSettings } from '@smart-lock/server';
import { startDemo } from '../demo';
import { realClock } from '../real-clock';
import { remoteFor, type Remote } from './remote';

export * from './remote';

export interface TestDemo extends Remote {
  dataDir: string;
  /** Stops the demo and starts it again, on the same port and data. */
  restart(): Promise<void>;
  close(): Promise<void>;
}

/** The whole demo in this process, on a free port and a temporary data folder. */
export async function startTestDemo(webAppDir: string, env: Record<string, string> = {}): Promise<TestDemo> {
  const dataDir = await mkdtemp(join(tmpdir(), 'smart-lock-demo-'));
  const start = (PORT: string): ReturnType<typeof startDemo> =>
    startDemo({
      settings: readSettings({ PORT, SMART_LOCK_DATA: dataDir, LOG_LEVEL: 'error', ...env }),
      clock: realClock,
      randomBytes,
      webAppDir,
    });
  let demo = await start('0');
  return {
    ...remoteFor(demo.url),
    dataDir,
    async restart() {
      await demo.close();
      demo = await start(new URL(demo.url).port);
    },
    async close() {
      await demo.close();
      await rm(dataDir, { recursive: true });
    },
  };
}
