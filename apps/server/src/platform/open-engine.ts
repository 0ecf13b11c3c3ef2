import type { Logger } from 'pino';
import type { Engine, HoldTime } from './engine';
import { openServerEngine } from './server-engine';
import type { Settings } from './settings';

export async function openEngine(settings: Settings, log: Logger, holdTime?: HoldTime): Promise<Engine> {
  if (settings.database) return openServerEngine(settings.database, log, holdTime);
  const { openEmbeddedEngine } = await import('./embedded-engine');
  return openEmbeddedEngine(settings.dataDir, holdTime);
}
