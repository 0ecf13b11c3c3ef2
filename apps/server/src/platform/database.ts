import { fillPlaceholders, type Query, type SQL } from 'drizzle-orm';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { PgDialect } from 'drizzle-orm/pg-core';
import type { Pool, PoolClient, QueryResultRow } from 'pg';

/** Drizzle over the pool, or over one transaction. A function that works in both takes this. */
export type Db = Omit<NodePgDatabase, 'transaction'> & { $client: Pool | PoolClient };

export type Tx = Db & {
  /** Runs `task` once the transaction has committed, and never if it rolls back. */
  afterCommit(task: () => void): void;
};

export type Transaction = <Result>(work: (tx: Tx) => Promise<Result>) => Promise<Result>;

const casing = 'snake_case';
const dialect = new PgDialect({ casing });

export function createDb(client: Pool | PoolClient): Db {
  return drizzle({ client, casing });
}

export function transactionsOn(pool: Pool): Transaction {
  const dbs = new WeakMap<PoolClient, Db>();
  return async (work) => {
    const client = await pool.connect();
    const db = dbs.get(client) ?? createDb(client);
    dbs.set(client, db);
    const tasks: (() => void)[] = [];
    const tx: Tx = Object.assign(Object.create(db) as Db, {
      afterCommit: (task: () => void) => void tasks.push(task),
    });
    let result;
    try {
      await client.query('begin');
      result = await work(tx);
      // Postgres answers a commit with a rollback when the work swallowed a failed statement.
      const { command } = await client.query('commit');
      if (command !== 'COMMIT') throw new Error('The transaction was rolled back by an earlier error');
    } catch (error) {
      await client.query('rollback').then(
        () => client.release(),
        (broken: Error) => client.release(broken),
      );
      throw error;
    }
    client.release();
    for (const task of tasks) task();
    return result;
  };
}

export type Statement<Values, Row> = (db: Db, values: Values) => Promise<Row[]>;

/**
 * SQL that is rendered once and prepared once per connection, for paths where building and planning the query
 * would cost more than running it. Values go in as `sql.placeholder(name)`. Rows come straight from the driver:
 * keys as the SQL names them, `Date` for timestamps, strings for bigints.
 */
export function statement<Values extends object, Row extends QueryResultRow = never>(
  name: string,
  query: SQL,
): Statement<Values, Row> {
  let rendered: Query | undefined;
  return async (db, values) => {
    rendered ??= dialect.sqlToQuery(query);
    const filled = fillPlaceholders(rendered.params, values as Record<string, unknown>);
    return (await db.$client.query<Row>({ name, text: rendered.sql, values: filled })).rows;
  };
}

/** The row of a query that cannot come back empty, such as an insert with `returning`. */
export function onlyRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined) throw new Error('Expected the query to return a row');
  return row;
}
