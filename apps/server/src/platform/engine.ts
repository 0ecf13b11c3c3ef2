import type { Pool, PoolClient, QueryConfig, QueryResult, QueryResultRow } from 'pg';
import { errorCode } from './errors';

export interface Connection {
  query<Row extends QueryResultRow>(
    query: string | QueryConfig,
    values?: unknown[],
  ): Promise<QueryResult<Row>>;
}

/** Carries wake-ups between the processes that share a database. */
export interface Channel {
  send(payload: string): Promise<void>;
  close(): Promise<void>;
}

export interface ChannelListener {
  received(payload: string): void;
  /** The connection is back, and whatever was sent meanwhile is lost. */
  reconnected(): void;
}

/** A database, embedded or on a server. `query` takes any free connection. */
export interface Engine extends Connection {
  kind: 'embedded' | 'server';
  /** Lends one connection. If `work` throws, any transaction that it left open is rolled back. */
  withConnection<Result>(work: (connection: Connection) => Promise<Result>): Promise<Result>;
  /** Absent where no other process can share the database. */
  openChannel?(listener: ChannelListener): Promise<Channel>;
  usage(): { open: number; idle: number; waiting: number };
  close(): Promise<void>;
}

/** Is told of real I/O, so that a virtual clock can stand still until it has finished. */
export type HoldTime = <Result>(work: Promise<Result>) => Promise<Result>;

export const holdNothing: HoldTime = (work) => work;

export class DatabaseUnavailableError extends Error {
  override readonly name = 'DatabaseUnavailableError';

  constructor(cause: unknown) {
    super('The database is unavailable', { cause });
  }
}

export function isDatabaseUnavailable(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  return error instanceof DatabaseUnavailableError || isDatabaseUnavailable(error.cause);
}

interface PoolOptions {
  /** False behind a transaction pooler, where the next query may reach another backend. */
  namedStatements: boolean;
  holdTime: HoldTime;
}

/** Postgres is shutting down, or was told to end this connection. */
const TERMINATED = /^57P0/;

export function pooled(
  pool: Pool,
  { namedStatements, holdTime }: PoolOptions,
): Pick<Engine, 'query' | 'withConnection' | 'usage'> {
  const connections = new WeakMap<PoolClient, Connection>();

  function adopt(client: PoolClient): Connection {
    let lost = false;
    client.on('error', () => (lost = true));
    const explain = (error: unknown): never => {
      throw lost || TERMINATED.test(errorCode(error) ?? '') ? new DatabaseUnavailableError(error) : error;
    };
    const connection: Connection = {
      query(query, values) {
        const sent = namedStatements || typeof query === 'string' ? query : { ...query, name: undefined };
        return holdTime(client.query(sent, values).catch(explain));
      },
    };
    connections.set(client, connection);
    return connection;
  }

  async function withConnection<Result>(work: (connection: Connection) => Promise<Result>): Promise<Result> {
    const client = await holdTime(pool.connect()).catch((cause: unknown) => {
      throw new DatabaseUnavailableError(cause);
    });
    const connection = connections.get(client) ?? adopt(client);
    let broken = false;
    try {
      return await work(connection);
    } catch (error) {
      await connection.query('rollback').catch(() => (broken = true));
      throw error;
    } finally {
      client.release(broken);
    }
  }

  return {
    withConnection,
    query: (query, values) => withConnection((connection) => connection.query(query, values)),
    usage: () => ({ open: pool.totalCount, idle: pool.idleCount, waiting: pool.waitingCount }),
  };
}
