import { LONG_POLL_SEC } from '@smart-lock/api';
import { MINUTE_MS, SECOND_MS } from '@smart-lock/protocol';
import { and, eq, isNull, lt, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { bridgeTopic } from '../live/topics';
import { amongIds, touchLocks } from '../locks/rows';
import { locks } from '../locks/schema';
import { statement, type PeriodicTask, type Services } from '../platform';
import { queueLockPush } from '../push/queue';
import { bridges } from './schema';

/** A busy bridge polls many times a second, and needs no write for each. */
const SEEN_EVERY_MS = 10 * SECOND_MS;
/** One whole poll, the interval above, and time to reconnect. */
const SILENCE_MS = LONG_POLL_SEC * SECOND_MS + SEEN_EVERY_MS + 10 * SECOND_MS;
/** Longer than a router takes to restart. It counts from when the server noticed, so its own downtime alarms nobody. */
const ANNOUNCE_AFTER_MS = 5 * MINUTE_MS;

/** Whether the row of bridges, aliased `b`, is online. */
export function isOnline(now: Date | SQLWrapper): SQL<boolean> {
  return sql`(b.online and b.last_seen_at > ${now}::timestamptz - ${sql.raw(`interval '${SILENCE_MS} milliseconds'`)})`;
}

function showChange(services: Services, bridgeIds: string[]): Promise<unknown> {
  return services.transaction((tx) => touchLocks(services, tx, sql`bridge_id = ${amongIds(bridgeIds)}`));
}

const updateSeen = statement<{ bridgeId: string; now: Date }>(
  'bridge_seen',
  sql`update bridges set online = true, offline_since = null, last_seen_at = ${sql.placeholder('now')}
    where id = ${sql.placeholder('bridgeId')}`,
);

export interface Presence {
  online: boolean;
  lastSeenAt: Date | null;
}

export async function markSeen(services: Services, bridgeId: string, before: Presence): Promise<void> {
  const now = services.now();
  if (before.online && Math.abs(now.getTime() - Number(before.lastSeenAt)) < SEEN_EVERY_MS) return;
  await updateSeen(services.db, { bridgeId, now });
  if (!before.online) await showChange(services, [bridgeId]);
}

async function markOffline(services: Services, condition: SQL): Promise<void> {
  const gone = await services.db
    .update(bridges)
    .set({ online: false, offlineSince: services.now() })
    .where(and(eq(bridges.online, true), condition))
    .returning({ id: bridges.id });
  if (gone.length === 0) return;
  // A bridge that is already waiting again, in any process, reads this and marks itself online.
  for (const { id } of gone) services.wakeups.wake(bridgeTopic(id));
  await showChange(
    services,
    gone.map(({ id }) => id),
  );
}

export function markHungUp(services: Services, bridgeId: string): Promise<void> {
  return markOffline(services, eq(bridges.id, bridgeId));
}

function announceAbsence(services: Services): Promise<void> {
  return services.transaction(async (tx) => {
    const absent = await tx
      .update(bridges)
      .set({ offlineSince: null })
      .where(lt(bridges.offlineSince, new Date(services.clock.now() - ANNOUNCE_AFTER_MS)))
      .returning({ id: bridges.id });
    if (absent.length === 0) return;
    const served = await tx
      .select({ lockId: locks.id })
      .from(locks)
      .where(and(sql`${locks.bridgeId} = ${amongIds(absent.map(({ id }) => id))}`, isNull(locks.removedAt)));
    await queueLockPush(
      services,
      tx,
      served.map(({ lockId }) => ({ payload: { type: 'bridge_offline', lockId } })),
    );
  });
}

export const watchBridges: PeriodicTask = {
  name: 'watch-bridges',
  everyMs: 15 * SECOND_MS,
  async run(services) {
    await markOffline(services, lt(bridges.lastSeenAt, new Date(services.clock.now() - SILENCE_MS)));
    await announceAbsence(services);
  },
};
