import { fillPlaceholders, type Query, type SQL } from 'drizzle-orm';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { PgDialect } from 'drizzle-orm/pg-core';
import type { Pool, QueryResultRow } from 'pg';
import type { Connection, Engine } from './engine';

/** Drizzle over the pool, or over one transaction. A function that works in both takes this. */
export type Db = Omit<NodePgDatabase, 'transaction'> & { $client: Connection };

export type Tx = Db & {
  /** Runs `task` once the transaction has committed, and never if it rolls back. */
  afterCommit(task: () => void): void;
};

export type Transaction = <Result>(work: (tx: Tx) => Promise<Result>) => Promise<Result>;

const casing = 'snake_case';
const dialect = new PgDialect({ casing });

export function createDb(connection: Connection): Db {
  // Drizzle asks for a pg client, and outside its own transactions calls nothing but `query`.
  return drizzle({ client: connection as Pool, casing });
}

export function transactionsOn(engine: Engine): Transaction {
  const dbs = new WeakMap<Connection, Db>();
  return async (work) => {
    const tasks: (() => void)[] = [];
    const result = await engine.withConnection(async (connection) => {
      const db = dbs.get(connection) ?? createDb(connection);
      dbs.set(connection, db);
      const afterCommit = (task: () => void): void => void tasks.push(task);
      await connection.query('begin');
      const outcome = await work(Object.assign(Object.create(db) as Db, { afterCommit }));
      // Postgres answers a commit with a rollback when the work swallowed a failed statement.
      const { command } = await connection.query('commit');
      if (command !== 'COMMIT') throw new Error('The transaction was rolled back by an earlier error');
      return outcome;
    });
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
