import { MINUTE_MS, type Clock } from '@smart-lock/protocol';
import type { Db } from './database';
import { addHits, counterKey, TooManyRequestsError } from './rate-limits';

/** A process reports a caller's requests each time they add up to this share of the limit. */
const REPORTS_PER_LIMIT = 20;

interface Counter {
  /** The best known total over all processes. */
  total: number;
  unreported: number;
}

/**
 * The general limit on requests per caller and minute. It is checked in memory, so that it costs a request no
 * query. Processes add up their counts in the background, and each may overshoot by a twentieth of the limit.
 */
export class RequestLimiter {
  private readonly max: number;
  private readonly clock: Clock;
  private readonly shared: Db | undefined;
  private readonly counters = new Map<string, Counter>();
  private resetsAt = 0;

  /** `shared` is the database, where other processes may be serving the same callers. */
  constructor(max: number, clock: Clock, shared?: Db) {
    this.max = max;
    this.clock = clock;
    this.shared = shared;
  }

  /** Throws a 429 once the caller has used up this minute's requests. */
  count(caller: string): void {
    if (this.max === Infinity) return;
    this.refuseIfSpent(caller);
    let counter = this.counters.get(caller);
    if (!counter) this.counters.set(caller, (counter = { total: 0, unreported: 0 }));
    counter.total++;
    if (++counter.unreported >= this.max / REPORTS_PER_LIMIT && this.shared) {
      // With the database away, each process still enforces the limit by itself.
      this.report(this.shared, caller, counter).catch(() => undefined);
    }
  }

  refuseIfSpent(caller: string): void {
    const now = this.clock.now();
    const resetsAt = now - (now % MINUTE_MS) + MINUTE_MS;
    if (resetsAt !== this.resetsAt) {
      this.resetsAt = resetsAt;
      this.counters.clear();
    }
    if ((this.counters.get(caller)?.total ?? 0) >= this.max) throw new TooManyRequestsError(resetsAt - now);
  }

  knows(caller: string): boolean {
    return this.counters.has(caller);
  }

  forget(caller: string): void {
    this.counters.delete(caller);
  }

  private async report(db: Db, caller: string, counter: Counter): Promise<void> {
    const hits = [counter.unreported];
    counter.unreported = 0;
    const times = { now: new Date(this.clock.now()), resetsAt: new Date(this.resetsAt) };
    const [shared] = await addHits(db, { keys: [counterKey('requests', caller)], hits, ...times });
    counter.total = Math.max(counter.total, (shared?.hits ?? 0) + counter.unreported);
  }
}
