import type { Observation } from '@smart-lock/api';

export type Action = 'lock' | 'unlock';
export type Operation = NonNullable<Observation['event']>;

/** `partway` is a bolt between its ends: moving, or stuck if it stays so. */
export type HubState = 'locked' | 'unlocked' | 'jammed' | 'partway' | 'unavailable';

export interface HubLock {
  /** Stable within the hub, and unchanged by a rename. */
  id: string;
  name: string;
}

/** What a hub tells the bridge. Only what the lock itself said belongs here, never an optimistic value. */
export interface HubEvents {
  /** The whole list, whenever it changes. */
  locks(found: HubLock[]): void;
  state(id: string, state: HubState): void;
  /** The lock has just finished this, before or after it reports the state. Never a stored or replayed one. */
  operation(id: string, operation: Operation): void;
  battery(id: string, percent: number): void;
  /** Something that the user must put right, or `undefined` once it is. */
  problem(message: string | undefined): void;
  malformed(source: string): void;
  /** The connection is over. The bridge closes it and makes a new one. */
  lost(error: unknown): void;
}

export interface HubConnection {
  ready: Promise<void>;
  /** One round trip, to show that a command sent now would not wait in a dead connection. */
  ping(): Promise<unknown>;
  /**
   * Sends the command once and never queues it. The lock's state follows as an event, also when it has not
   * changed. Rejects if the hub or the lock refuses.
   */
  send(id: string, action: Action, signal: AbortSignal): Promise<void>;
  close(): Promise<void>;
}

/** Opens one connection to something that knows third-party locks. */
export type Hub = (events: HubEvents) => HubConnection;

export const STATE_AFTER = { lock: 'locked', unlock: 'unlocked', jam: 'jammed' } as const;
