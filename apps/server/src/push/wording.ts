import type { PushPayload } from '@smart-lock/api';

export type LockPayload = Exclude<Extract<PushPayload, { lockId: string }>, { type: 'notice' }>;

export interface LockPush {
  payload: LockPayload;
  actorUserId?: string | null;
  /** The event's method, as in the activity feed. */
  method?: string;
}

const ALERTS = {
  jammed: 'The bolt is jammed, so the door may not be locked.',
  bridge_offline: 'The bridge is offline. Remote control and alerts are paused.',
  left_unlocked: 'Still unlocked.',
  door_held_open: 'The door is being held open.',
  door_forced_open: 'The door was forced open.',
};

const MANNER: Record<string, string> = {
  key: ' with a key',
  keypad: ' at the keypad',
  manual: ' at the door',
  remote: ' remotely',
  auto: ' on arrival',
};

/** The text under the lock's name. */
export function wordLockPush({ payload, method = '' }: LockPush, ownAction: boolean): string {
  if (payload.type === 'low_battery') return `The battery is at ${payload.batteryPct}%. Replace it soon.`;
  if (payload.type !== 'lock_event') return ALERTS[payload.type];
  const actor = ownAction ? 'you' : payload.actor;
  return `${payload.action === 'lock' ? 'Locked' : 'Unlocked'}${MANNER[method] ?? ''}${actor ? ` by ${actor}` : ''}.`;
}
