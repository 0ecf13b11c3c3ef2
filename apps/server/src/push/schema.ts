import type { DevicePlatform, NotificationPreferences } from '@smart-lock/api';
import { index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { sessions, users } from '../accounts/schema';
import { locks } from '../locks/schema';
import { bytes, instant } from '../platform/columns';

/** One per signed-in device, so that signing out ends its pushes. */
export const pushTokens = pgTable(
  'push_tokens',
  {
    sessionId: uuid()
      .primaryKey()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    platform: text().$type<DevicePlatform>().notNull(),
    token: text().notNull(),
    /** A Web Push endpoint can be too long to index. */
    tokenHash: bytes().notNull().unique('push_tokens_token_hash_unique'),
    /** A Web Push subscription's keys. */
    keys: jsonb().$type<{ p256dh: string; auth: string }>(),
  },
  (table) => [index('push_tokens_user').on(table.userId)],
);

export const notificationPreferences = pgTable('notification_preferences', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  /** Only what the user has set; the rest follows the defaults. */
  choices: jsonb().$type<Partial<NotificationPreferences>>().notNull(),
});

export const lowBatteryPushes = pgTable('low_battery_pushes', {
  lockId: uuid()
    .primaryKey()
    .references(() => locks.id, { onDelete: 'cascade' }),
  queuedAt: instant().notNull(),
});
