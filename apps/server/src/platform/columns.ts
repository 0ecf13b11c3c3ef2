import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { customType, timestamp, type PgTimestampBuilderInitial } from 'drizzle-orm/pg-core';

/** A moment, as a `Date`. It has no default: the time always comes from the injected clock. */
export function instant(): PgTimestampBuilderInitial<''> {
  return timestamp({ withTimezone: true, precision: 3, mode: 'date' });
}

export const bytes = customType<{ data: Uint8Array; driverData: Uint8Array }>({ dataType: () => 'bytea' });

/** Spells a moment as `Date.toISOString` does, for JSON that is built in Postgres. */
export function isoTime(moment: SQLWrapper): SQL<string> {
  return sql`to_char(${moment} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}
