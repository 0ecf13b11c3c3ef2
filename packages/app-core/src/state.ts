import type { ActivityEvent, Invite, Lock, User } from '@smart-lock/api';
import type { LockAction, LockState, RadioStatus } from '@smart-lock/protocol';
import type { LocationPermission, NotificationPermission } from './ports';

export type { LockAction, LockState };
export type BluetoothStatus = RadioStatus;
export type SenseMode = Lock['sense']['mode'];

/** What this phone has learnt about one lock by itself, beside the server's row. */
export interface Door {
  /** The lock's last reply, or `unknown` after a command that got none. */
  reading?: { state: LockState; at: number; pulsing?: boolean };
  battery?: { pct: number; at: number };
  /** When the lock was last heard at a usable strength. */
  heardAt?: number;
  /** `near`: connected, or heard in the last few seconds. `recent`: heard in the last ten minutes. */
  range?: 'near' | 'recent';
  pending?: LockAction;
  /** Why the last command did not succeed. */
  problem?: string;
}

export interface ActivityFilter {
  actorUserId?: string;
  method?: ActivityEvent['method'];
}

export interface Feed {
  filter: ActivityFilter;
  /** Newest first. */
  events: ActivityEvent[];
  nextCursor: string | null;
  loading: 'first' | 'more' | null;
  /** These are cached events: show the "Offline" tag. */
  offline: boolean;
  problem: string | null;
}

export interface NearbyDevice {
  hardwareId: string;
  type: 'bolt' | 'access' | 'bridge';
  rssi: number | null;
}

/** The scan behind Add Lock and bridge pairing. */
export interface Discovery {
  /** `blocked` means that `PhoneState.bluetooth` is not `ready`. */
  status: 'idle' | 'scanning' | 'finished' | 'blocked';
  /** In the order found, so that a row does not move under the finger. */
  found: NearbyDevice[];
  /** "No lock found" after an empty scan. */
  problem: string | null;
}

export interface SenseEntry {
  at: number;
  lockId: string;
  kind: 'left' | 'unlocked' | 'prompted' | 'skipped';
  /** Such as "You were away only 3 minutes." */
  text: string;
}

/** A place in the app that something outside it asked for, such as a tapped push. */
export interface Destination {
  path: string;
}

export interface PhoneState {
  serverUrl: string;
  user: User | null;
  /** Why the user was signed out, when they did not ask for it. */
  signOutNotice: string | null;
  /** False with no connection, and after a request that did not reach the server. */
  online: boolean;
  bluetooth: BluetoothStatus;
  locationPermission: LocationPermission;
  notificationPermission: NotificationPermission;
  /** How many locks can have Sense on this device. */
  geofenceLimit: number;
  widgetAvailable: boolean;

  locks: Lock[];
  /** False until the first list has come, from the cache or the server. */
  locksLoaded: boolean;
  invites: Invite[];
  /** Invites are not listed until the address is confirmed. */
  confirmationNeeded: boolean;
  /** The lock whose screens are open. It becomes null when that lock is removed or access to it ends. */
  selectedLockId: string | null;
  doors: Record<string, Door>;
  /** Whether a scan for the user's own locks has yet to give up. */
  searching: boolean;
  /** Locks that the user unlocks from afar without being asked. */
  unconfirmedRemote: string[];

  feeds: Record<string, Feed>;
  discovery: Discovery;

  /** Locks whose Sense is waiting for the user to come home, with the time of leaving. */
  awaySince: Record<string, number>;
  /** Newest first. */
  senseHistory: SenseEntry[];
  widgetLockIds: string[];

  /** Go there, then call `phone.arrived()`. */
  destination: Destination | null;
}
