import type { SenseConfig } from '@smart-lock/api';
import { index, pgTable, primaryKey, smallint, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/schema';
import { locks } from '../locks/schema';

/** Whether Sense is armed belongs to each phone, so it is not here. */
export const senseConfigs = pgTable(
  'sense_configs',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    lockId: uuid()
      .notNull()
      .references(() => locks.id, { onDelete: 'cascade' }),
    mode: text().$type<SenseConfig['mode']>().notNull().default('off'),
    /** Null follows the lock's radius. */
    radiusM: smallint(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.lockId] }),
    index('sense_configs_lock').on(table.lockId),
  ],
);
