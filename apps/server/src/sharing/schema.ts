import type { Role } from '@smart-lock/access';
import type { MembershipStatus } from '@smart-lock/api';
import { sql } from 'drizzle-orm';
import { index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { dateColumns, inviteColumns, ruleColumns } from '../access/columns';
import { users } from '../accounts/schema';
import { locks } from '../locks/schema';
import { instant } from '../platform/columns';

export const memberships = pgTable(
  'memberships',
  {
    id: uuid().primaryKey(),
    lockId: uuid()
      .notNull()
      .references(() => locks.id, { onDelete: 'cascade' }),
    userId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    inviteEmail: text().notNull(),
    role: text().$type<Role>().notNull(),
    /** Stays `active` past `endsAt`, so that the end can be moved. Readers compare the dates themselves. */
    status: text().$type<MembershipStatus>().notNull(),
    ...dateColumns,
    ...ruleColumns,
    ...inviteColumns,
    createdBy: uuid().references(() => users.id, { onDelete: 'set null' }),
    createdAt: instant().notNull(),
    /** When it was revoked, declined or left to expire. */
    closedAt: instant(),
  },
  (table) => [
    uniqueIndex('memberships_open')
      .on(table.lockId, table.inviteEmail)
      .where(sql`status in ('pending', 'active')`),
    uniqueIndex('memberships_owner')
      .on(table.lockId)
      .where(sql`role = 'owner'`),
    index('memberships_user').on(table.userId, table.lockId),
    index('memberships_lock').on(table.lockId, table.createdAt, table.id),
    index('memberships_invites')
      .on(table.inviteEmail)
      .where(sql`status = 'pending'`),
    index('memberships_creator').on(table.createdBy),
  ],
);

export type MembershipRow = typeof memberships.$inferSelect;
