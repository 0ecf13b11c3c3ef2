import type { ActivityAction, ActivityMethod } from '@smart-lock/api';
import { sql } from 'drizzle-orm';
import { bigint, index, integer, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/schema';
import { locks } from '../locks/schema';
import { instant } from '../platform/columns';

/** Each filter of the feed has an index that ends in its order, so a page costs the same however long the history. */
export const activityEvents = pgTable(
  'activity_events',
  {
    id: uuid().notNull(),
    lockId: uuid()
      .notNull()
      .references(() => locks.id, { onDelete: 'cascade' }),
    feedNumber: bigint({ mode: 'number' }).notNull(),
    /** The entry's number in the lock's own log, by which duplicates are found. */
    logNumber: bigint({ mode: 'number' }),
    occurredAt: instant().notNull(),
    actorUserId: uuid().references(() => users.id, { onDelete: 'set null' }),
    count: integer().notNull().default(1),
    method: text().$type<ActivityMethod>().notNull(),
    action: text().$type<ActivityAction>().notNull(),
    cause: text(),
  },
  ({ lockId, feedNumber, logNumber, occurredAt, actorUserId, method }) => [
    primaryKey({ columns: [lockId, feedNumber] }),
    uniqueIndex('activity_once').on(lockId, logNumber),
    index('activity_by_time').on(lockId, occurredAt, feedNumber),
    index('activity_by_method').on(lockId, method, occurredAt, feedNumber),
    index('activity_by_actor')
      .on(actorUserId, lockId, occurredAt, feedNumber)
      .where(sql`actor_user_id is not null`),
    index('activity_by_actor_method')
      .on(lockId, actorUserId, method, occurredAt, feedNumber)
      .where(sql`actor_user_id is not null`),
  ],
);
