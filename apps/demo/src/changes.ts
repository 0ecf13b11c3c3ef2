// What the simulator's routes accept. The house page and the tests share the types.
import { timezoneSchema } from '@smart-lock/access';
import { z } from 'zod';

const turn = z.enum(['lock', 'unlock']);
const press = z.literal(true);
const metres = z.number().min(-100_000).max(100_000);

export const newDoor = z
  .strictObject({
    type: z.enum(['bolt', 'access']),
    name: z.string().trim().min(1).max(40).optional(),
    claim: z.boolean().optional(),
    bridge: z.boolean().optional(),
    /** The lock's zone, as the claiming phone would give it. */
    timezone: timezoneSchema.optional(),
  })
  .refine((door) => !door.bridge || door.claim !== false, {
    path: ['bridge'],
    message: 'A bridge pairs with a claimed lock.',
  });
export type NewDoor = z.infer<typeof newDoor>;

export const doorChange = z
  .strictObject({
    power: z.boolean(),
    bridgePower: z.boolean(),
    jammed: z.boolean(),
    battery: z.int().min(0).max(100),
    key: turn,
    thumbTurn: turn,
    keypad: turn,
    open: z.boolean(),
    insideButton: press,
    factoryReset: press,
  })
  .partial();
export type DoorChange = z.infer<typeof doorChange>;

export const bridgeChange = z.strictObject({ power: z.boolean(), button: press }).partial();
export type BridgeChange = z.infer<typeof bridgeChange>;

/** The switches of a virtual phone, and where it is. */
export const phoneSettings = z.strictObject({
  internet: z.boolean(),
  bluetooth: z.enum(['on', 'off', 'denied']),
  spot: z.strictObject({ x: metres, y: metres }),
  gps: z.enum(['good', 'weak', 'drifting']),
  location: z.enum(['undetermined', 'denied', 'foreground', 'always']),
  notifications: z.enum(['undetermined', 'denied', 'granted']),
});
export type PhoneSettings = z.infer<typeof phoneSettings>;

export const phoneChange = phoneSettings.extend({ place: z.enum(['door', 'street', 'away']) }).partial();
export type PhoneChange = z.infer<typeof phoneChange>;

/** What a person, or the phone's system, does outside the app's own screens. */
export const phoneGesture = z.discriminatedUnion('kind', [
  z.strictObject({ kind: z.literal('notification'), id: z.string(), action: z.enum(['open', 'unlock']) }),
  z.strictObject({ kind: z.literal('dismiss'), id: z.string() }),
  z.strictObject({ kind: z.literal('widget'), lockId: z.string(), action: turn }),
  z.strictObject({ kind: z.literal('backgroundRefresh') }),
]);
export type PhoneGesture = z.infer<typeof phoneGesture>;

export const clockChange = z.strictObject({ now: z.iso.datetime({ offset: true }) });
