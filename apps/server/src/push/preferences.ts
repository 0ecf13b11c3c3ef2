import type { NotificationPreferences, PushPayload } from '@smart-lock/api';
import { eq } from 'drizzle-orm';
import type { Db } from '../platform';
import { notificationPreferences } from './schema';

const DEFAULTS: NotificationPreferences = {
  boltEvents: 'all',
  accessEvents: 'none',
  lowBattery: true,
  jammed: true,
  bridgeOffline: true,
  leftUnlocked: true,
  doorAlerts: true,
  invites: true,
};

const SWITCHES = {
  low_battery: 'lowBattery',
  jammed: 'jammed',
  bridge_offline: 'bridgeOffline',
  left_unlocked: 'leftUnlocked',
  door_held_open: 'doorAlerts',
  door_forced_open: 'doorAlerts',
  invite_received: 'invites',
} as const;

export function withDefaults(
  choices: Partial<NotificationPreferences> | null | undefined,
): NotificationPreferences {
  return { ...DEFAULTS, ...choices };
}

export async function readPreferences(db: Db, userId: string): Promise<NotificationPreferences> {
  const [row] = await db
    .select()
    .from(notificationPreferences)
    .where(eq(notificationPreferences.userId, userId));
  return withDefaults(row?.choices);
}

/** How a push about a lock relates to one of its recipients. */
export interface Relation {
  lockType: 'bolt' | 'access';
  ownAction: boolean;
}

export function wants(
  preferences: NotificationPreferences,
  { type }: PushPayload,
  relation?: Relation,
): boolean {
  if (type === 'notice') return true;
  if (type !== 'lock_event') return preferences[SWITCHES[type]];
  const whose = relation?.lockType === 'access' ? preferences.accessEvents : preferences.boltEvents;
  return whose === 'all' || (whose === 'others' && !relation?.ownAction);
}
