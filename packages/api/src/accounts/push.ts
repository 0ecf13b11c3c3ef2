import { z } from 'zod';
import { id, route } from '../route';

/** The data that travels with a push, so that the app can open the right lock or invite. */
export const pushPayloadSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('lock_event'),
    lockId: id,
    action: z.enum(['lock', 'unlock']),
    /** The person's name, or null for a key, thumb-turn or auto-relock. */
    actor: z.string().nullable(),
  }),
  z.object({ type: z.literal('low_battery'), lockId: id, batteryPct: z.number() }),
  z.object({
    type: z.enum(['jammed', 'bridge_offline', 'left_unlocked', 'door_held_open', 'door_forced_open']),
    lockId: id,
  }),
  /** `membershipId` is the invite's id: a membership's, or with `site` a site invite's. */
  z.object({ type: z.literal('invite_received'), membershipId: id, site: z.boolean().optional() }),
  /** Something that must be told whatever the preferences, such as a lock being factory reset. */
  z.object({ type: z.literal('notice'), lockId: id.optional() }),
]);
export type PushPayload = z.infer<typeof pushPayloadSchema>;

const whoseEvents = z.enum(['all', 'others', 'none']);

export const notificationPreferencesSchema = z.object({
  /** Locking and unlocking of home locks. */
  boltEvents: whoseEvents,
  /** The same for access units, which may open hundreds of times a day. */
  accessEvents: whoseEvents,
  lowBattery: z.boolean(),
  jammed: z.boolean(),
  bridgeOffline: z.boolean(),
  leftUnlocked: z.boolean(),
  /** A door held open or forced open. */
  doorAlerts: z.boolean(),
  invites: z.boolean(),
});
export type NotificationPreferences = z.infer<typeof notificationPreferencesSchema>;

export const pushRegistrationSchema = z.discriminatedUnion('platform', [
  z.object({ platform: z.enum(['ios', 'android']), token: z.string().min(1).max(512) }),
  z.object({
    platform: z.literal('web'),
    /** The subscription's endpoint. */
    token: z.url().max(2048),
    keys: z.object({
      p256dh: z.string().regex(/^[\w-]{87}=?$/, 'Expected a P-256 public key in base64url.'),
      auth: z.string().regex(/^[\w-]{22}(==)?$/, 'Expected 16 bytes in base64url.'),
    }),
  }),
]);
export type PushRegistration = z.infer<typeof pushRegistrationSchema>;

export const pushRoutes = {
  registerPushToken: route({
    method: 'PUT',
    path: '/me/push-token',
    summary: 'Send pushes to this device until it signs out',
    caller: 'user',
    body: pushRegistrationSchema,
  }),
  removePushToken: route({
    method: 'DELETE',
    path: '/me/push-token',
    summary: 'Stop pushes to this device',
    caller: 'user',
  }),
  getNotificationPreferences: route({
    method: 'GET',
    path: '/me/notifications',
    summary: 'Read your notification preferences',
    caller: 'user',
    response: notificationPreferencesSchema,
  }),
  updateNotificationPreferences: route({
    method: 'PATCH',
    path: '/me/notifications',
    summary: 'Change the preferences given',
    caller: 'user',
    body: notificationPreferencesSchema.partial(),
    response: notificationPreferencesSchema,
  }),
};
