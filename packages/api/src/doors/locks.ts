import { grantSchema, MAX_OFFLINE_DAYS, roleSchema, timezoneSchema } from '@smart-lock/access';
import { z } from 'zod';
import { id, idParams, page, route, timestamp } from '../route';
import { activityEvent } from './activity';
import { AUTO_RELOCK_MAX_SEC, homeFields, lockName, senseRadius, wholeHome } from './fields';
import { senseConfig } from './sense';

export const lockType = z.enum(['bolt', 'access']);
export const lockState = z.enum(['locked', 'unlocked', 'jammed', 'unknown']);

export const lock = z.object({
  id,
  hardwareId: z.string(),
  name: z.string(),
  type: lockType,
  /** Null for a lock that speaks our protocol; otherwise the bridge driver of a third-party lock. */
  driver: z.string().nullable(),
  ownerId: id,
  siteId: id.nullable(),
  timezone: z.string(),
  state: lockState,
  /** When the lock last vouched for `state`. */
  stateAt: timestamp.nullable(),
  /** Null without a door sensor. */
  doorOpen: z.boolean().nullable(),
  batteryPct: z.int().nullable(),
  batteryAt: timestamp.nullable(),
  lastSeenAt: timestamp.nullable(),
  /** Null until set, and for a guest who may not use proximity. */
  homeLat: z.number().nullable(),
  homeLng: z.number().nullable(),
  senseRadiusM: z.int(),
  autoRelockSec: z.int(),
  /** How long the tokens of owners and admins without weekly windows last. */
  offlineAccessDays: z.int(),
  bridgeId: id.nullable(),
  bridge: z.object({ online: z.boolean(), lastSeenAt: timestamp.nullable() }).nullable(),
  policyVersion: z.int(),
  /** Below `policyVersion` while a change has not yet reached the door. */
  confirmedPolicyVersion: z.int(),
  lockdown: z.boolean(),
  /** Rises with every event and change. It is the lock's cursor in `POST /live`. */
  feedNumber: z.int(),
  /** The newest event that the caller may see. */
  lastEvent: activityEvent.nullable(),

  /** The rest is the caller's own. */
  role: roleSchema,
  /** Null when access comes through a site alone. */
  membershipId: id.nullable(),
  /** With `timezone`, all that an access check needs. */
  grants: z.array(grantSchema),
  proximityAllowed: z.boolean(),
  widgetAllowed: z.boolean(),
  remoteAllowed: z.boolean(),
  sense: senseConfig,
});
export type Lock = z.infer<typeof lock>;

const relockMessage = `Choose between 0 (off) and ${AUTO_RELOCK_MAX_SEC} seconds.`;
const offlineMessage = `Choose between 1 and ${MAX_OFFLINE_DAYS} days.`;

export const lockChanges = z
  .object({
    name: lockName.optional(),
    timezone: timezoneSchema.optional(),
    ...homeFields,
    senseRadiusM: senseRadius.optional(),
    autoRelockSec: z
      .int(relockMessage)
      .min(0, relockMessage)
      .max(AUTO_RELOCK_MAX_SEC, relockMessage)
      .optional(),
    offlineAccessDays: z
      .int(offlineMessage)
      .min(1, offlineMessage)
      .max(MAX_OFFLINE_DAYS, offlineMessage)
      .optional(),
  })
  .check(wholeHome);
export type LockChanges = z.infer<typeof lockChanges>;

export const removedLock = z.object({
  id,
  hardwareId: z.string(),
  name: z.string(),
  timezone: z.string(),
  removedAt: timestamp,
  /** When its activity is deleted. */
  purgeAt: timestamp,
  /** False until the lock confirms that it can be claimed again. Any sync at the door does that. */
  released: z.boolean(),
});
export type RemovedLock = z.infer<typeof removedLock>;

export const lockRoutes = {
  listLocks: route({
    method: 'GET',
    path: '/locks',
    summary: 'Every lock that the caller has access to, by name',
    caller: 'user',
    scope: 'locks:read',
    response: page(lock),
  }),
  getLock: route({
    method: 'GET',
    path: '/locks/:id',
    summary: 'One lock',
    caller: 'user',
    scope: 'locks:read',
    params: idParams,
    response: lock,
  }),
  updateLock: route({
    method: 'PATCH',
    path: '/locks/:id',
    summary: 'Change the fields given. Offline access and the time zone are for the owner alone.',
    caller: 'user',
    params: idParams,
    body: lockChanges,
    response: lock,
  }),
  removeLock: route({
    method: 'DELETE',
    path: '/locks/:id',
    summary: "End everyone's access and release the lock. Its activity stays for 90 days.",
    caller: 'user',
    params: idParams,
  }),
  listRemovedLocks: route({
    method: 'GET',
    path: '/removed-locks',
    summary: "The caller's removed locks whose activity can still be read",
    caller: 'user',
    response: page(removedLock),
  }),
};
