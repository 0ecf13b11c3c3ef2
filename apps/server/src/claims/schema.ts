import { index, pgTable, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/schema';
import { locks } from '../locks/schema';
import { bytes, instant } from '../platform/columns';

/** A key agreement under way. It is kept until it expires, so that a lost answer can be asked for again. */
export const claims = pgTable(
  'claims',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** Encrypted under the master key, and erased when the claim is finished. */
    secret: bytes(),
    lockId: uuid().references(() => locks.id, { onDelete: 'cascade' }),
    expiresAt: instant().notNull(),
  },
  (table) => [index('claims_user').on(table.userId)],
);
