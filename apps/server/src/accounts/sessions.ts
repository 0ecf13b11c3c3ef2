import type { Device, DeviceDescription, SignedIn } from '@smart-lock/api';
import { DAY_MS } from '@smart-lock/protocol';
import { and, desc, eq, inArray, lt, type SQL } from 'drizzle-orm';
import { hashSecret, newSecret, type Db, type Tx, type WithDates } from '../platform';
import type { Accounts } from './accounts';
import { sessions } from './schema';
import { describeUser, type UserRow } from './users';

/** Long enough for a holiday home that is visited once a year. */
const UNUSED_SESSION_LIFE_MS = 400 * DAY_MS;
const MAX_DEVICES = 100;

/** Signs out those of the user's devices that match, or all of them. Returns how many there were. */
export async function endSessions(
  { services, features }: Accounts,
  tx: Tx,
  userId: string,
  which?: SQL,
): Promise<number> {
  const ended = await tx
    .delete(sessions)
    .where(and(eq(sessions.userId, userId), which))
    .returning({ id: sessions.id });
  const sessionIds = ended.map(({ id }) => id);
  if (sessionIds.length === 0) return 0;
  for (const feature of features) await feature.sessionsEnded?.(services, tx, { userId, sessionIds });
  return sessionIds.length;
}

export async function startSession(
  accounts: Accounts,
  tx: Tx,
  user: UserRow,
  device: DeviceDescription | undefined,
): Promise<WithDates<SignedIn>> {
  const { services } = accounts;
  const leastUsed = tx
    .select({ id: sessions.id })
    .from(sessions)
    .where(eq(sessions.userId, user.id))
    .orderBy(desc(sessions.lastSeenAt))
    .offset(MAX_DEVICES - 1);
  await endSessions(accounts, tx, user.id, inArray(sessions.id, leastUsed));

  const token = newSecret(services.randomBytes, 'sls_');
  const now = services.now();
  await tx.insert(sessions).values({
    id: services.newId(),
    userId: user.id,
    tokenHash: hashSecret(token),
    deviceName: device?.name ?? 'Unnamed device',
    platform: device?.platform,
    createdAt: now,
    lastSeenAt: now,
  });
  return { token, user: describeUser(user) };
}

export async function endUnusedSessions(accounts: Accounts): Promise<void> {
  const { services } = accounts;
  const unused = lt(sessions.lastSeenAt, new Date(services.clock.now() - UNUSED_SESSION_LIFE_MS));
  const owners = await services.db.selectDistinct({ userId: sessions.userId }).from(sessions).where(unused);
  for (const { userId } of owners)
    await services.transaction((tx) => endSessions(accounts, tx, userId, unused));
}

export function listDevices(db: Db, userId: string): Promise<WithDates<Omit<Device, 'current'>>[]> {
  const { id, deviceName, platform, createdAt, lastSeenAt } = sessions;
  return db
    .select({ id, name: deviceName, platform, createdAt, lastSeenAt })
    .from(sessions)
    .where(eq(sessions.userId, userId))
    .orderBy(desc(lastSeenAt), desc(createdAt));
}
