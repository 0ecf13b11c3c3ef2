import type { DevicePlatform, ProviderId } from '@smart-lock/api';
import { index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { bytes, instant } from '../platform/columns';

export const users = pgTable('users', {
  id: uuid().primaryKey(),
  /** Trimmed and in lower case. */
  email: text().notNull().unique(),
  displayName: text().notNull(),
  passwordHash: text(),
  emailConfirmedAt: instant(),
  /** Set for owners after a restore: the time of the backup. */
  reviewAccessSince: instant(),
  createdAt: instant().notNull(),
});

/** One row per signed-in device. Signing out deletes it. */
export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    tokenHash: bytes().notNull().unique('sessions_token_hash_unique'),
    deviceName: text().notNull(),
    platform: text().$type<DevicePlatform>(),
    createdAt: instant().notNull(),
    lastSeenAt: instant().notNull(),
  },
  (table) => [index('sessions_user').on(table.userId)],
);

/** The single-use codes in confirmation and reset links. */
export const accountCodes = pgTable(
  'account_codes',
  {
    codeHash: bytes().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    purpose: text().$type<'confirm' | 'reset'>().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [index('account_codes_user').on(table.userId)],
);

/** An account at a sign-in provider. */
export const identities = pgTable(
  'identities',
  {
    issuer: text().notNull(),
    subject: text().notNull(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
  },
  (table) => [
    primaryKey({ columns: [table.issuer, table.subject] }),
    index('identities_user').on(table.userId),
  ],
);

/** A sign-in that is under way at a provider. Finishing deletes it, so an ID token works once. */
export const providerSignIns = pgTable('provider_sign_ins', {
  ticketHash: bytes().primaryKey(),
  provider: text().$type<ProviderId>().notNull(),
  expiresAt: instant().notNull(),
});
