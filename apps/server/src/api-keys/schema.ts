import type { ApiScope } from '@smart-lock/api';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/schema';
import { bytes, instant } from '../platform/columns';
import { sites } from '../sites/schema';

export const apiKeys = pgTable(
  'api_keys',
  {
    id: uuid().primaryKey(),
    siteId: uuid()
      .notNull()
      .references(() => sites.id, { onDelete: 'cascade' }),
    /** The admin who made the key, and as whom it acts. */
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    name: text().notNull(),
    scopes: text().array().$type<ApiScope[]>().notNull(),
    keyHash: bytes().notNull().unique('api_keys_key_hash_unique'),
    hint: text().notNull(),
    createdAt: instant().notNull(),
    lastUsedAt: instant(),
  },
  (table) => [index('api_keys_site').on(table.siteId), index('api_keys_user').on(table.userId)],
);
