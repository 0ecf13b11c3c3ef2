import { z } from 'zod';
import { id, route, timestamp } from '../route';
import { activityEvent } from './activity';
import { LONG_POLL_SEC } from './fields';
import { lock } from './locks';

export const liveChanges = z.object({
  /** Locks that are new to the caller, or have changed. */
  locks: z.array(lock),
  /** Their events since the cursor, in feed order. */
  events: z.array(activityEvent),
  /** Locks with more new events than `events` holds: read their activity afresh. */
  overflowedLockIds: z.array(id),
  /** Locks among the cursors that the caller has lost. */
  removedLockIds: z.array(id),
  serverTime: timestamp,
});
export type LiveChanges = z.infer<typeof liveChanges>;

export const liveRoutes = {
  watchLocks: route({
    method: 'POST',
    path: '/live',
    summary:
      "Wait for a change to any of the caller's locks. It may answer early with nothing, as when an invite arrives.",
    caller: 'user',
    scope: 'activity:read',
    body: z.object({
      /** The `feedNumber` of each lock as the caller last saw it, by lock id. */
      cursors: z.record(id, z.int().min(0)).default({}),
      wait: z.number().min(0).max(LONG_POLL_SEC).default(LONG_POLL_SEC),
    }),
    response: liveChanges,
  }),
};
