import type { Command } from '@smart-lock/api';
import { sql } from 'drizzle-orm';
import { index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/schema';
import { locks } from '../locks/schema';
import { instant } from '../platform/columns';

export const commands = pgTable(
  'commands',
  {
    id: uuid().primaryKey(),
    lockId: uuid()
      .notNull()
      .references(() => locks.id, { onDelete: 'cascade' }),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** The device that asked, so that signing it out stops a command that has not started. */
    sessionId: uuid(),
    nonce: text().notNull(),
    action: text().$type<Command['action']>().notNull(),
    path: text().$type<Command['path']>().notNull(),
    source: text().$type<Command['source']>().notNull(),
    status: text().$type<Command['status']>().notNull(),
    failure: text().$type<Command['failure']>(),
    /** Its place among the lock's unfinished commands: two can share a millisecond. */
    turn: integer().notNull().default(0),
    createdAt: instant().notNull(),
    /** The motor never starts after this. */
    deadline: instant().notNull(),
    sentAt: instant(),
    finishedAt: instant(),
  },
  (table) => [
    uniqueIndex('commands_nonce').on(table.lockId, table.nonce),
    index('commands_by_time').on(table.lockId, table.createdAt),
    index('commands_user').on(table.userId, table.lockId, table.createdAt),
    index('commands_open')
      .on(table.lockId)
      .where(sql`finished_at is null`),
  ],
);
