import { roleSchema } from '@smart-lock/access';
import { z } from 'zod';
import { idParams, route, timestamp } from '../route';

export const lockToken = z.object({
  /** The ticket, sealed for the lock. */
  token: z.string(),
  /** Proves the ticket to the lock, and never goes on the air. */
  secret: z.string(),
  expiresAt: timestamp,
  /** When unlocking is allowed. */
  intervals: z.array(z.object({ start: timestamp, end: timestamp })),
  role: roleSchema,
  proximityAllowed: z.boolean(),
  widgetAllowed: z.boolean(),
  /** Sealed for the lock. Deliver it at the door, even when offline. */
  policy: z.string(),
  serverTime: timestamp,
});
export type LockToken = z.infer<typeof lockToken>;

export const tokenRoutes = {
  issueToken: route({
    method: 'POST',
    path: '/locks/:id/token',
    summary: "A key for this device that works offline, with the lock's current policy",
    caller: 'user',
    params: idParams,
    response: lockToken,
  }),
};
