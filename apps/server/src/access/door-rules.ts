import { allowedIntervals, type Interval, type WeeklyWindow } from '@smart-lock/access';
import type { Holiday } from '@smart-lock/api';
import { DAY_MS } from '@smart-lock/protocol';
import { sql } from 'drizzle-orm';
import { statement, type Db } from '../platform';

/** How far ahead a lock is told its opening hours. Past them it stays secured. */
export const OPENING_HOURS_HORIZON_MS = 14 * DAY_MS;

/** What a site puts in a lock's policy. */
export interface DoorRules {
  lockdown: boolean;
  /** When the door stays released, holidays taken out. Lockdown overrides them at the lock. */
  openIntervals: Interval[];
  /** The end of the hours given: renew the policy well before it. Null for a door without opening hours. */
  until: number | null;
}

const selectRules = statement<
  { lockId: string },
  { lockdown: boolean; windows: WeeklyWindow[]; timezone: string; holidays: Holiday[] }
>(
  'find_door_rules',
  sql`
    select rules.lockdown, rules.opening_hours as windows, locks.timezone, sites.holidays
    from door_rules rules
    join locks on locks.id = rules.lock_id
    join sites on sites.id = locks.site_id
    where rules.lock_id = ${sql.placeholder('lockId')}`,
);

export async function findDoorRules(db: Db, lockId: string, now: number): Promise<DoorRules> {
  const [rules] = await selectRules(db, { lockId });
  const lockdown = rules?.lockdown ?? false;
  if (!rules?.windows.length) return { lockdown, openIntervals: [], until: null };
  const { windows, holidays, timezone } = rules;
  const hours = { startsAt: null, endsAt: null, windows, closedDates: holidays.map(({ date }) => date) };
  // Whole days, so that every policy made on one day gives the same hours.
  const start = Math.floor(now / DAY_MS) * DAY_MS;
  const end = start + OPENING_HOURS_HORIZON_MS;
  return { lockdown, openIntervals: allowedIntervals([hours], timezone, { start, end }), until: end };
}
