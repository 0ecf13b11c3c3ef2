import { expect, it } from 'vitest';
import { createMemoryEngine } from '../testing/test-engine';
import { vacuumChangedTables } from './upkeep';

it('gives the embedded database back the space of deleted rows', async () => {
  const engine = await createMemoryEngine();
  const size = async () =>
    (await engine.query(`select pg_relation_size('churn')::int as bytes`)).rows[0]!.bytes;
  await engine.query('create table churn as select generate_series(1, 5000) as id');
  await engine.query('delete from churn');
  // Postgres publishes its counts once a second unless told otherwise.
  await engine.query('select pg_stat_force_next_flush()');
  expect(await size()).toBeGreaterThan(0);
  await vacuumChangedTables(engine);
  expect(await size()).toBe(0);
  await engine.close();
});
