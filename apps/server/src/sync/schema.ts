import { bigint, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { locks } from '../locks/schema';
import { instant } from '../platform/columns';

/** The newest sealed policy. It is kept so that every courier gets the same bytes, and can resume another's delivery. */
export const lockPolicies = pgTable(
  'lock_policies',
  {
    lockId: uuid()
      .primaryKey()
      .references(() => locks.id, { onDelete: 'cascade' }),
    version: integer().notNull(),
    sealed: text().notNull(),
    /** When its opening hours run short, or its revocations can be dropped. */
    renewAt: instant(),
  },
  (table) => [index('lock_policies_renewal').on(table.renewAt)],
);

/** Log entries that reached the feed ahead of an earlier one. They are forgotten once acknowledged. */
export const earlyLogEntries = pgTable(
  'early_log_entries',
  {
    lockId: uuid()
      .notNull()
      .references(() => locks.id, { onDelete: 'cascade' }),
    logNumber: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.lockId, table.logNumber] })],
);
