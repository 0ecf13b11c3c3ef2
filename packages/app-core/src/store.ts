import { invite, lock, lockState, userSchema } from '@smart-lock/api';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Cache, Slot } from './cache';
import type { PhonePorts } from './ports';
import type { Discovery, PhoneState } from './state';

export const IDLE_DISCOVERY: Discovery = { status: 'idle', found: [], problem: null };

/** The part of the state that belongs to an account, as it is with nobody signed in. */
export const SIGNED_OUT = {
  user: null,
  locks: [],
  locksLoaded: false,
  invites: [],
  confirmationNeeded: false,
  selectedLockId: null,
  doors: {},
  searching: false,
  unconfirmedRemote: [],
  feeds: {},
  discovery: IDLE_DISCOVERY,
  awaySince: {},
  senseHistory: [],
  widgetLockIds: [],
  destination: null,
} satisfies Partial<PhoneState>;

/** Parsing drops what is true only of a running app, such as a pending command. */
const door = z.object({
  reading: z
    .object({ state: lockState, at: z.number(), pulsing: z.boolean().optional() })
    .optional()
    .transform((reading) => (reading?.pulsing ? undefined : reading)),
  battery: z.object({ pct: z.number(), at: z.number() }).optional(),
  heardAt: z.number().optional(),
});

const senseEntry = z.object({
  at: z.number(),
  lockId: z.string(),
  kind: z.enum(['left', 'unlocked', 'prompted', 'skipped']),
  text: z.string(),
});

const CACHED: { [Key in keyof PhoneState]?: z.ZodType<PhoneState[Key]> } = {
  serverUrl: z.string(),
  bluetooth: z.enum(['ready', 'off', 'undetermined', 'denied', 'unsupported']),
  locationPermission: z.enum(['undetermined', 'denied', 'foreground', 'always']),
  notificationPermission: z.enum(['undetermined', 'denied', 'granted']),
  user: userSchema.nullable(),
  locks: z.array(lock),
  locksLoaded: z.boolean(),
  invites: z.array(invite),
  confirmationNeeded: z.boolean(),
  doors: z.record(z.string(), door),
  unconfirmedRemote: z.array(z.string()),
  senseHistory: z.array(senseEntry),
  widgetLockIds: z.array(z.string()),
};

/** What is cached about the device, and so outlives a sign-out. */
export const DEVICE_SLOTS = Object.keys(CACHED).filter((key) => !(key in SIGNED_OUT));

/** A store that opens on what was cached, and writes each change to the cached parts straight back. */
export function createCachedStore(ports: PhonePorts, cache: Cache): StoreApi<PhoneState> {
  const blank: PhoneState = {
    ...SIGNED_OUT,
    serverUrl: ports.device.defaultServerUrl,
    signOutNotice: null,
    online: ports.network.isConnected(),
    bluetooth: 'undetermined',
    locationPermission: 'undetermined',
    notificationPermission: 'undetermined',
    geofenceLimit: ports.location.maxGeofences,
    widgetAvailable: ports.widget.available,
  };
  const slots = (Object.entries(CACHED) as [keyof PhoneState, z.ZodType][]).map(
    ([key, schema]): [keyof PhoneState, Slot<unknown>] => [key, cache.slot(key, schema, blank[key])],
  );
  const cached = Object.fromEntries(slots.map(([key, slot]) => [key, slot.get()]));
  const store = createStore<PhoneState>(() => ({ ...blank, ...cached }));
  store.subscribe(() => {
    const state = store.getState();
    for (const [key, slot] of slots) if (state[key] !== slot.get()) slot.set(state[key]);
  });
  return store;
}
