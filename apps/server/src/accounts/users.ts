import type { User } from '@smart-lock/api';
import { eq, sql } from 'drizzle-orm';
import { forbidden, unauthorized, type Db, type Tx, type WithDates } from '../platform';
import type { Accounts } from './accounts';
import { users } from './schema';

export type UserRow = typeof users.$inferSelect;

export function describeUser(user: UserRow): WithDates<User> {
  return {
    id: user.id,
    email: user.email,
    displayName: user.displayName,
    emailConfirmed: user.emailConfirmedAt !== null,
    hasPassword: user.passwordHash !== null,
    reviewAccessSince: user.reviewAccessSince ?? undefined,
    createdAt: user.createdAt,
  };
}

export async function findUserByEmail(db: Db, email: string): Promise<UserRow | undefined> {
  const [user] = await db.select().from(users).where(eq(users.email, email));
  return user;
}

export async function readUser(db: Db, userId: string): Promise<UserRow> {
  const [user] = await db.select().from(users).where(eq(users.id, userId));
  if (!user) throw unauthorized();
  return user;
}

/** Every change to an account's credentials takes this lock first, so that none slips past another. */
export async function lockUser(tx: Tx, userId: string): Promise<UserRow> {
  const [user] = await tx.select().from(users).where(eq(users.id, userId)).for('no key update');
  if (!user) throw unauthorized();
  return user;
}

async function requireRightToSignUp({ services, features }: Accounts, tx: Tx, email: string): Promise<void> {
  if (services.settings.signup === 'open') return;
  for (const feature of features) if (await feature.isInvited?.(services, tx, email)) return;
  // Two people must not both be the first.
  await tx.execute(sql`select pg_advisory_xact_lock(hashtext('first account'))`);
  const [anyone] = await tx.select({ id: users.id }).from(users).limit(1);
  if (anyone)
    throw forbidden('This server is by invitation. Use the address that was invited.', 'invite_only');
}

/** Undefined if the address already has an account. */
export async function createUser(
  accounts: Accounts,
  tx: Tx,
  user: Pick<UserRow, 'email' | 'displayName' | 'passwordHash' | 'emailConfirmedAt'>,
): Promise<UserRow | undefined> {
  const { services } = accounts;
  await requireRightToSignUp(accounts, tx, user.email);
  const [created] = await tx
    .insert(users)
    .values({ ...user, id: services.newId(), createdAt: services.now() })
    .onConflictDoNothing({ target: users.email })
    .returning();
  return created;
}
