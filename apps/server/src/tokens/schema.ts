import type { Interval, Role } from '@smart-lock/access';
import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from '../accounts/schema';
import { locks } from '../locks/schema';
import { instant } from '../platform/columns';

/** One per lock and device. It outlives revocation, because the lock's log names people by key id. */
export const lockKeys = pgTable(
  'lock_keys',
  {
    lockId: uuid()
      .notNull()
      .references(() => locks.id, { onDelete: 'cascade' }),
    keyId: text().notNull(),
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    sessionId: uuid().notNull(),

    /** The most that any unrevoked ticket of this key allows. `expiresAt` is null when there is none. */
    role: text().$type<Role>().notNull(),
    proximityAllowed: boolean().notNull(),
    widgetAllowed: boolean().notNull(),
    intervals: jsonb().$type<Interval[]>().notNull(),
    expiresAt: instant(),

    /** Tickets issued under an earlier policy version are revoked. */
    revokedBelow: integer(),
    /** When the last of those expires. */
    revokedUntil: instant(),
    /** The last moment at which one of those could unlock a door that has not heard of the revocation. */
    revokedAccessEndsAt: instant(),
    /** It has been revoked over a change to access, and not only because its device signed out. */
    narrowed: boolean().notNull().default(false),
  },
  (table) => [
    primaryKey({ columns: [table.lockId, table.keyId] }),
    uniqueIndex('lock_keys_device').on(table.sessionId, table.lockId),
    index('lock_keys_user').on(table.userId, table.lockId),
    index('lock_keys_revoked')
      .on(table.lockId, table.revokedBelow)
      .where(sql`revoked_below is not null`),
  ],
);
