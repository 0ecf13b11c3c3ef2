import { DAY_MS, HOUR_MS, LOW_BATTERY_PCT, MINUTE_MS } from '@smart-lock/protocol';
import { sql } from 'drizzle-orm';
import { isOnline } from '../bridges/presence';
import type { PeriodicTask } from '../platform';
import { queueLockPush } from '../push/queue';
import { heldLockIds } from './rows';

/** Long enough to carry the shopping in. */
const LEFT_UNLOCKED_MS = 10 * MINUTE_MS;
/** An older reading says more about the lock being out of use than about its battery. */
const BATTERY_READING_LASTS_MS = 30 * DAY_MS;

/** Without a bridge online, the server cannot know that nobody has since turned the key. */
export const remindLeftUnlocked: PeriodicTask = {
  name: 'remind-left-unlocked',
  everyMs: MINUTE_MS,
  run: (services) =>
    services.transaction(async (tx) => {
      const due = sql`unlocked_since <= ${new Date(services.clock.now() - LEFT_UNLOCKED_MS)} and removed_at is null
        and exists (select from bridges b where b.id = bridge_id and ${isOnline(services.now())})`;
      const { rows } = await tx.execute<{ id: string }>(
        sql`update locks set unlocked_since = null where id in ${heldLockIds(due)} returning id`,
      );
      await queueLockPush(
        services,
        tx,
        rows.map(({ id }) => ({ payload: { type: 'left_unlocked', lockId: id } })),
      );
    }),
};

/** The push queue lets one a day through for each lock. */
export const remindLowBattery: PeriodicTask = {
  name: 'remind-low-battery',
  everyMs: HOUR_MS,
  run: (services) =>
    services.transaction(async (tx) => {
      const { rows } = await tx.execute<{ lockId: string; batteryPct: number }>(sql`
        select id as "lockId", battery_pct as "batteryPct" from locks
        where battery_pct <= ${LOW_BATTERY_PCT} and removed_at is null
          and battery_at > ${new Date(services.clock.now() - BATTERY_READING_LASTS_MS)}
        order by id`);
      await queueLockPush(
        services,
        tx,
        rows.map((row) => ({ payload: { type: 'low_battery', ...row } })),
      );
    }),
};
