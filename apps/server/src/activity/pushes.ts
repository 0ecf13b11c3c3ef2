import type { ActivityEvent } from '@smart-lock/api';
import { MINUTE_MS } from '@smart-lock/protocol';
import type { LockPush } from '../push/queue';

/** A phone that comes home after a week uploads the week's events. They belong in the feed, not in the tray. */
const NEWSWORTHY_FOR_MS = 10 * MINUTE_MS;

const ALERTS = { jam: 'jammed', held_open: 'door_held_open', forced_open: 'door_forced_open' } as const;

export function pushesFor(event: ActivityEvent, now: number): LockPush[] {
  const { lockId, action, actorUserId, actorName, method } = event;
  const stale = now - Date.parse(event.occurredAt) > NEWSWORTHY_FOR_MS;
  // A break-in is worth hearing of however late.
  if (stale && action !== 'forced_open') return [];
  switch (action) {
    case 'lock':
    case 'unlock':
      return [{ payload: { type: 'lock_event', lockId, action, actor: actorName }, actorUserId, method }];
    case 'jam':
    case 'held_open':
    case 'forced_open':
      return [{ payload: { type: ALERTS[action], lockId }, actorUserId, method }];
    default:
      return [];
  }
}
