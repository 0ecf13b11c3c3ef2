import { MINUTE_MS } from '@smart-lock/protocol';
import type { Connection, Engine } from './engine';
import type { JobStore } from './job-store';
import { purgeRateLimits } from './rate-limits';
import type { PeriodicTask } from './services';

/** What autovacuum would do: reclaim dead rows, and keep the planner's statistics current. */
export async function vacuumChangedTables(connection: Connection): Promise<void> {
  const changed = await connection.query<{ name: string }>(
    `select relid::regclass::text as name from pg_stat_user_tables
     where greatest(n_dead_tup, n_mod_since_analyze) > 200 + n_live_tup / 10`,
  );
  for (const { name } of changed.rows) await connection.query(`vacuum (analyze) ${name}`);
}

/** Bounds both the log's size and the time that recovery takes. */
async function checkpoint(connection: Connection): Promise<void> {
  await connection.query('checkpoint');
}

/** The server's own periodic work. The embedded Postgres has no background processes, so theirs is done here too. */
export function upkeep(engine: Engine, jobs: JobStore): PeriodicTask[] {
  const tasks = [
    purgeRateLimits,
    { name: 'supervise-jobs', everyMs: 2 * MINUTE_MS, run: () => jobs.supervise() },
  ];
  if (engine.kind === 'server') return tasks;
  return [
    ...tasks,
    { name: 'vacuum', everyMs: MINUTE_MS, run: () => vacuumChangedTables(engine) },
    { name: 'checkpoint', everyMs: 15 * MINUTE_MS, run: () => checkpoint(engine) },
  ];
}
