import type { Connection } from '../platform/engine';
import { knownMigrations } from '../platform/migrations';

/** Our tables that exist in this database. Whatever else it holds is neither copied nor replaced. */
export async function ownTables(connection: Connection): Promise<string[]> {
  const names = knownMigrations().flatMap(({ sql }) => sql.match(/(?<=^CREATE TABLE ")\w+/gm) ?? []);
  const text =
    'select distinct name from unnest($1::text[]) name where to_regclass(name) is not null order by name';
  return (await connection.query<{ name: string }>(text, [names])).rows.map(({ name }) => name);
}
