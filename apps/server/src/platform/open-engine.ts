import { existsSync } from 'node:fs';
import { join } from 'node:path';
import pino, { type Logger } from 'pino';
import type { Engine, HoldTime } from './engine';
import { OperatorError } from './errors';
import { openServerEngine } from './server-engine';
import type { Settings } from './settings';

function clusterFolder({ dataDir }: Settings): string {
  return join(dataDir, 'postgres');
}

export async function openEngine(
  settings: Settings,
  log: Logger = pino({ enabled: false }),
  holdTime?: HoldTime,
): Promise<Engine> {
  if (settings.database) return openServerEngine(settings.database, log, holdTime);
  const { openEmbeddedEngine } = await import('./embedded-engine');
  return openEmbeddedEngine(clusterFolder(settings), holdTime);
}

/** For commands that would mislead if they made an empty database and went on. */
export async function openExistingEngine(settings: Settings): Promise<Engine> {
  if (!settings.database && !existsSync(clusterFolder(settings))) {
    throw new OperatorError(
      `There is no database in ${settings.dataDir}. Check SMART_LOCK_DATA or DATABASE_URL.`,
    );
  }
  return openEngine(settings);
}
