import { hash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, stat, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { dirname } from 'node:path';
import { fileURLToPath } from 'node:url';
import { PGlite } from '@electric-sql/pglite';
import pino from 'pino';
import { engineOnPGlite } from '../platform/embedded-engine';
import type { Engine, HoldTime } from '../platform/engine';
import { openServerEngine } from '../platform/server-engine';
import { startPostgres } from './postgres';

/** A new cluster takes seconds to make and a moment to load, so one is kept for each release of PGlite. */
async function emptyCluster(): Promise<Blob> {
  const library = await stat(createRequire(import.meta.url).resolve('@electric-sql/pglite'));
  const name = `pglite-${hash('sha256', `${library.size} ${library.mtimeMs}`).slice(0, 16)}.tar`;
  const path = fileURLToPath(new URL(`../../../../node_modules/.cache/smart-lock/${name}`, import.meta.url));
  if (!existsSync(path)) {
    const pglite = await PGlite.create();
    await pglite.exec('checkpoint');
    const dump = await pglite.dumpDataDir('none');
    await pglite.close();
    await mkdir(dirname(path), { recursive: true });
    await writeFile(`${path}.${process.pid}`, new Uint8Array(await dump.arrayBuffer()));
    await rename(`${path}.${process.pid}`, path);
  }
  return new Blob([await readFile(path)]);
}

export async function createMemoryEngine(holdTime?: HoldTime): Promise<Engine> {
  return engineOnPGlite(await PGlite.create({ loadDataDir: await emptyCluster() }), holdTime);
}

/** An empty database: PGlite in memory or, with `TEST_DATABASE=postgres`, a Postgres server of its own. */
export async function createTestEngine(holdTime?: HoldTime): Promise<Engine> {
  if (process.env.TEST_DATABASE !== 'postgres') return createMemoryEngine(holdTime);
  const postgres = await startPostgres();
  const database = { url: postgres.url, directUrl: undefined, poolSize: 10 };
  const engine = await openServerEngine(database, pino({ enabled: false }), holdTime);
  return { ...engine, close: () => engine.close().finally(() => postgres.stop()) };
}
