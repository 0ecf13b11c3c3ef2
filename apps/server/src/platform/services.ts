import type { Cancel, Clock, RandomBytes } from '@smart-lock/protocol';
import type { Logger } from 'pino';
import type { Db, Transaction, Tx } from './database';
import type { MasterKey } from './master-key';
import type { Outbound } from './outbound';
import type { RateLimiter } from './rate-limits';
import type { MailSender, PushSender } from './senders';
import type { Settings } from './settings';

/** Everything that a feature may use. It holds no state that another process would need. */
export interface Services {
  clock: Clock;
  now(): Date;
  randomBytes: RandomBytes;
  /** A random UUID. */
  newId(): string;
  settings: Settings;
  log: Logger;
  /** Never use this inside `transaction`: the embedded database has one connection, and it would wait for itself. */
  db: Db;
  transaction: Transaction;
  wakeups: Wakeups;
  jobs: JobQueue;
  limits: RateLimiter;
  masterKey: MasterKey;
  outbound: Outbound;
  /** Undefined on a server without mail. Features queue mail with `queueMail`. */
  mailSender: MailSender | undefined;
  /** Features queue pushes with `queuePush` and `queueLockPush`. */
  pushSender: PushSender;
  /** The address at which users reach this server, with no slash at the end. */
  publicUrl(): string;
}

/** Tells waiters in every process that something changed. A wake-up carries no data: the waiter reads again. */
export interface Wakeups {
  /** Wakes the topic now. Inside a transaction, use `wakeAfter`. */
  wake(topic: string): void;
  wakeAfter(tx: Tx, topic: string): void;
  subscribe(topic: string, listener: () => void): Cancel;
  /**
   * A long poll: calls `read` now and after each wake-up of a topic, until it returns something. Gives undefined
   * at the time-out, when the signal aborts and when the server shuts down.
   */
  waitFor<Result>(
    topics: readonly string[],
    limit: { timeoutMs: number; signal?: AbortSignal },
    read: () => Promise<Result | undefined>,
  ): Promise<Result | undefined>;
}

export interface JobAttempt {
  /** From 1. */
  number: number;
  last: boolean;
}

/** Background work. It runs at least once, and is retried with growing delays when it throws. */
export interface Job<Data> {
  name: string;
  /** The default is 10 retries, starting after about 30 seconds and doubling up to six hours. */
  retry?: { limit: number; firstDelayMs: number };
  /** `Data` makes a round trip through JSON, and is stored encrypted. */
  run(services: Services, data: Data, attempt: JobAttempt): Promise<void>;
}

/** Runs about every `everyMs` of the injected clock, in one process at a time. */
export interface PeriodicTask {
  name: string;
  everyMs: number;
  run(services: Services): Promise<void>;
}

export interface JobQueue {
  /** Queues the job as part of the transaction, so that it happens exactly when its cause does. */
  add<Data>(tx: Tx, job: Job<Data>, data: Data, options?: { runAt?: Date }): Promise<void>;
  addMany<Data>(tx: Tx, job: Job<Data>, data: readonly Data[]): Promise<void>;
}
