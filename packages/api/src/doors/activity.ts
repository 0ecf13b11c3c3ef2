import { z } from 'zod';
import { id, idParams, page, route, timestamp } from '../route';

export const ACTIVITY_PAGE_SIZE = 50;

export const activityMethod = z.enum(['app', 'key', 'auto', 'widget', 'remote', 'keypad', 'manual']);
export type ActivityMethod = z.infer<typeof activityMethod>;

export const activityAction = z.enum([
  'lock',
  'unlock',
  'jam',
  'low_battery',
  /** The lock turned a key away. */
  'refused',
  /** The power failed while the motor ran, so the outcome is unknown. */
  'interrupted',
  /** The lock's log overflowed before anyone collected it: up to `count` entries are missing here. */
  'gap',
  'clock_lost',
  'clock_corrected',
  'held_open',
  'forced_open',
]);
export type ActivityAction = z.infer<typeof activityAction>;

export const activityEvent = z.object({
  id,
  lockId: id,
  actorUserId: id.nullable(),
  actorName: z.string().nullable(),
  /** What the lock did by itself is `manual`, told apart by `cause`. */
  method: activityMethod,
  action: activityAction,
  /** `thumb_turn`, `unpowered`, `auto_relock`, `opening_hours` or `lockdown` for a manual event; for a refusal, its reason. */
  cause: z.string().nullable(),
  /** How many refusals or missing entries this row stands for; otherwise 1. */
  count: z.int(),
  occurredAt: timestamp,
  /** Rises in the order in which the server learned of the lock's events. */
  feedNumber: z.int(),
});
export type ActivityEvent = z.infer<typeof activityEvent>;

export const activityPerson = z.object({ id, displayName: z.string() });
export type ActivityPerson = z.infer<typeof activityPerson>;

export const activityRoutes = {
  listActivity: route({
    method: 'GET',
    path: '/locks/:id/activity',
    summary: "A page of the lock's events, newest first. A guest sees only their own.",
    caller: 'user',
    scope: 'activity:read',
    params: idParams,
    query: z.object({
      cursor: z
        .string()
        .regex(/^\d{1,15}_\d{1,15}$/, 'Use the nextCursor of an earlier page.')
        .optional(),
      actorUserId: id.optional(),
      method: activityMethod.optional(),
    }),
    response: page(activityEvent),
  }),
  listActivityPeople: route({
    method: 'GET',
    path: '/locks/:id/activity/people',
    summary: "The people who appear in the lock's activity, by name",
    caller: 'user',
    scope: 'activity:read',
    params: idParams,
    response: page(activityPerson),
  }),
};
