import { MINUTE_MS } from '@smart-lock/protocol';
import type { PeriodicTask } from './services';

/** The embedded Postgres runs no background processes, so this stands in for autovacuum and the checkpointer. */
export const embeddedUpkeep: PeriodicTask = {
  name: 'embedded-upkeep',
  everyMs: 10 * MINUTE_MS,
  async run({ db }) {
    const changed = await db.$client.query<{ name: string }>(
      `select relid::regclass::text as name from pg_stat_user_tables
       where greatest(n_dead_tup, n_mod_since_analyze) > 200 + n_live_tup / 10`,
    );
    for (const { name } of changed.rows) await db.$client.query(`vacuum (analyze) ${name}`);
    await db.$client.query('checkpoint');
  },
};
