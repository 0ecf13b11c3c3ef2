import type { BridgeWork, CommandFailure, DriverStatus, FoundDevice } from '@smart-lock/api';
import type { Clock, LockAction, RandomBytes } from '@smart-lock/protocol';
import type { Log } from './log';
import type { Outbox } from './outbox';
import type { ServerCall } from './server-call';

export type ServedLock = BridgeWork['locks'][number];

export interface RemoteCommand {
  id: string;
  action: LockAction;
  /** In monotonic time. It only says when to stop trying: the server decides whether the command may start. */
  deadline: number;
}

export interface DriverContext {
  clock: Clock;
  randomBytes: RandomBytes;
  log: Log;
  call: ServerCall;
  outbox: Outbox;
  /** Tells the owner's app how the driver is, and which locks it could serve. */
  announce(status: DriverStatus, devices: FoundDevice[]): void;
}

/** One way of reaching locks. */
export interface Driver {
  handles(lock: ServedLock): boolean;
  /** Gives the driver all of its locks, whenever they change. */
  serve(locks: ServedLock[]): void;
  /**
   * Never called twice at once for a lock. The lock's own report finishes a command, so this returns something
   * only if the command is known to have failed.
   */
  run(lock: ServedLock, command: RemoteCommand): Promise<CommandFailure | undefined>;
  /** The server answers again after an outage. */
  reconnected?(): void;
  stop(): Promise<void>;
}

export type DriverFactory = (context: DriverContext) => Driver;
