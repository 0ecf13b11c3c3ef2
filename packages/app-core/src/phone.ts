import type { ApiClient, Lock, LockChanges, User } from '@smart-lock/api';
import type { Cancel, Clock } from '@smart-lock/protocol';
import type { StoreApi } from 'zustand/vanilla';
import type { Outcome } from './outcome';
import type { OsEvents, Position } from './ports';
import type { ActivityFilter, LockAction, PhoneState, SenseMode } from './state';

export type PhoneStore = Pick<StoreApi<PhoneState>, 'getState' | 'getInitialState' | 'subscribe'>;

/**
 * The whole app without React. Unless it says otherwise, an action rejects with an `ApiError`, an `UnreachableError`
 * or a `PhoneError`, whose message is ready to show.
 */
export interface Phone {
  /** Filled from the cache before `createPhone` returns. */
  store: PhoneStore;
  /** For data that is only used online. It follows the chosen server and the session, and a 401 signs out. */
  api: ApiClient;
  /** The time for ages and schedules on screen. */
  clock: Clock;
  session: SessionActions;
  locks: LockActions;
  setup: SetupActions;
  activity: ActivityActions;
  sense: SenseActions;
  widget: WidgetActions;
  permissions: PermissionActions;
  os: OsEvents;
  /** Clears `destination`. */
  arrived(): void;
  /** Ends all scans, links, requests and timers, as the death of the process would. */
  dispose(): void;
}

export interface SessionActions {
  signUp(details: { email: string; password: string; displayName: string }): Promise<void>;
  signIn(details: { email: string; password: string }): Promise<void>;
  /** Takes a session got another way, such as platform sign-in or a password reset. */
  adopt(session: { token: string; user: User }): Promise<void>;
  /** Shows the result of a change to the profile. */
  setUser(user: User): void;
  /** Works offline too, and never rejects. */
  signOut(): Promise<void>;
  /** Takes an address as typed or scanned, checks that our server answers there, and signs out of the old one. */
  changeServer(address: string): Promise<void>;
}

export interface LockActions {
  /** Fetches locks, invites and keys, and delivers what is waiting. Resolves false when offline; never rejects. */
  refresh(): Promise<boolean>;
  /** Selects the lock and holds a link to it, so that a tap costs one round trip. For as long as Lock Detail shows. */
  open(lockId: string): Cancel;
  /** The retry beside "Out of range and no bridge." */
  search(): void;
  /** Never rejects. A second tap while one is under way joins the first. */
  operate(lockId: string, action: LockAction, options?: { confirmed?: boolean }): Promise<Outcome>;
  dismissProblem(lockId: string): void;
  setConfirmRemote(lockId: string, confirm: boolean): void;
  update(lockId: string, changes: LockChanges): Promise<void>;
  remove(lockId: string): Promise<void>;
  leave(lockId: string): Promise<void>;
  /** Resolves once the lock is in the list. */
  acceptInvite(membershipId: string, code?: string): Promise<void>;
  declineInvite(membershipId: string, code?: string): Promise<void>;
}

export interface BridgePairing {
  lockId: string;
  hardwareId: string;
  /** Left out for a bridge that has a cable. */
  wifi?: { ssid: string; password: string };
}

export interface SetupActions {
  /** Asks for Bluetooth if need be, then fills `discovery` for 20 seconds. Call it again to retry. */
  discover(kind: 'lock' | 'bridge'): Cancel;
  /** The phone's position for a new lock's home. Rejects with "Move outdoors and retry." when it is too vague. */
  locateHome(): Promise<Position>;
  /** After an interruption, calling it again resumes the claim. */
  claimLock(details: { hardwareId: string; name: string; home?: Position }): Promise<Lock>;
  /** A wrong Wi-Fi password rejects with the code `wrong-password`, and can be retried. */
  pairBridge(pairing: BridgePairing): Promise<void>;
}

/** None of these rejects: see the feed's `offline` and `problem`. */
export interface ActivityActions {
  /** Shows cached events at once, then the newest 50. Also pull to refresh. New events then arrive by themselves. */
  load(lockId: string, filter?: ActivityFilter): Promise<void>;
  loadMore(lockId: string): Promise<void>;
}

export interface SenseActions {
  /** Asks for the permissions that the mode needs. Without "Always" the mode stays off, and the view has a banner. */
  setMode(lockId: string, mode: SenseMode): Promise<void>;
  setRadius(lockId: string, radiusM: number): Promise<void>;
  /** Stores the current position as the lock's home. */
  calibrate(lockId: string): Promise<void>;
}

export interface WidgetActions {
  /** Up to four, in order. Throws a `PhoneError` for more, or for a lock that the user may not put there. */
  setLocks(lockIds: string[]): void;
}

/** Each puts the answer in the store. */
export interface PermissionActions {
  requestBluetooth(): Promise<void>;
  requestLocation(): Promise<void>;
  /** Also registers for pushes. */
  requestNotifications(): Promise<void>;
  openSettings(): Promise<void>;
}
