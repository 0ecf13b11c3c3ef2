import { execFileSync, spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { listenOnLoopback } from './loopback';

export interface TestPostgres {
  port: number;
  /** The address of its `postgres` database. */
  url: string;
  /** Makes an empty database and returns its address. */
  createDatabase(): Promise<string>;
  /** `crash` ends it with no checkpoint, so that it must recover from its log. */
  restart(options?: { crash?: boolean; whileDown?: () => Promise<void> }): Promise<void>;
  stop(): Promise<void>;
}

export interface PostgresOptions {
  /** Such as `{ fsync: 'on' }`, which is off by default to keep tests quick. */
  settings?: Record<string, string | number>;
}

const DEBIAN_VERSIONS = '/usr/lib/postgresql';

/** Debian keeps the server's programs off the PATH. */
export function postgresProgram(name: string): string {
  if (process.env.POSTGRES_BIN) return join(process.env.POSTGRES_BIN, name);
  const versions = existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS).map(Number) : [];
  return versions.length > 0 ? join(DEBIAN_VERSIONS, String(Math.max(...versions)), 'bin', name) : name;
}

/** A temporary folder, and the spawn options for a program that works in it and refuses to run as root. */
export function unprivilegedFolder(): { cwd: string; uid?: number; gid?: number } {
  const cwd = mkdtempSync(join(tmpdir(), 'smart-lock-postgres-'));
  if (process.getuid?.() !== 0) return { cwd };
  const idOfNobody = (flag: string): number =>
    Number(execFileSync('id', [flag, 'nobody'], { encoding: 'utf8' }));
  const [uid, gid] = [idOfNobody('-u'), idOfNobody('-g')];
  chownSync(cwd, uid, gid);
  return { cwd, uid, gid };
}

export async function freePort(): Promise<number> {
  const probe = createServer();
  const port = await listenOnLoopback(probe);
  await once(probe.close(), 'close');
  return port;
}

/** Resolves when the process prints a matching line, and rejects with its output if it ends first. */
export function untilPrinted(child: ChildProcess, pattern: RegExp): Promise<RegExpExecArray> {
  return new Promise((resolve, reject) => {
    let output: string | undefined = '';
    const read = (chunk: Buffer): void => {
      if (output === undefined) return;
      const match = pattern.exec((output += chunk.toString()));
      if (!match) return;
      output = undefined;
      resolve(match);
    };
    child.stdout?.on('data', read);
    child.stderr?.on('data', read);
    child.once('error', reject);
    child.once('close', (code) => reject(new Error(`${child.spawnfile} ended with ${code}:\n${output}`)));
  });
}

export async function endProcess(child: ChildProcess, signal: NodeJS.Signals): Promise<void> {
  if (child.exitCode !== null || child.signalCode !== null) return;
  child.kill(signal);
  await once(child, 'exit');
}

export async function queryOnce<Row extends pg.QueryResultRow>(url: string, text: string): Promise<Row[]> {
  const client = new pg.Client(url);
  await client.connect();
  return (await client.query<Row>(text).finally(() => client.end())).rows;
}

/** A throwaway Postgres server on loopback. */
export async function startPostgres({ settings }: PostgresOptions = {}): Promise<TestPostgres> {
  const place = unprivilegedFolder();
  const data = join(place.cwd, 'data');
  const initdb = [
    '-D',
    data,
    '-U',
    'postgres',
    '--auth=trust',
    '--encoding=UTF8',
    '--locale=C.UTF-8',
    '--no-sync',
  ];
  execFileSync(postgresProgram('initdb'), initdb, { ...place, stdio: 'pipe' });
  const port = await freePort();
  const all = {
    port,
    listen_addresses: '127.0.0.1',
    unix_socket_directories: '',
    lc_messages: 'C',
    fsync: 'off',
    ...settings,
  };
  const flags = Object.entries(all).flatMap(([name, value]) => ['-c', `${name}=${value}`]);

  async function start(): Promise<ChildProcess> {
    const child = spawn(postgresProgram('postgres'), ['-D', data, ...flags], place);
    await untilPrinted(child, /ready to accept connections/);
    return child;
  }

  let server = await start();
  const abandon = (): void => void server.kill('SIGQUIT');
  process.once('exit', abandon);
  const urlOf = (database: string): string => `postgres://postgres@127.0.0.1:${port}/${database}`;
  let databases = 0;
  return {
    port,
    url: urlOf('postgres'),
    async createDatabase() {
      const name = `test_${++databases}`;
      await queryOnce(urlOf('postgres'), `create database ${name}`);
      return urlOf(name);
    },
    async restart({ crash, whileDown } = {}) {
      await endProcess(server, crash ? 'SIGQUIT' : 'SIGINT');
      await whileDown?.();
      server = await start();
    },
    async stop() {
      process.off('exit', abandon);
      await endProcess(server, 'SIGQUIT');
      rmSync(place.cwd, { recursive: true, force: true });
    },
  };
}
