import { type Cancel, type Clock, HOUR_MS } from '@smart-lock/protocol';
import { nextTurn } from './next-turn';
import { TimerQueue } from './timer-queue';

/** A Monday, at noon UTC. */
export const DEFAULT_START = Date.UTC(2027, 2, 1, 12);

/** Time that moves only when told to, and never while promises or held I/O are still at work. */
export class VirtualClock implements Clock {
  private elapsed = 0;
  private readonly timers = new TimerQueue();
  private readonly held = new Set<Promise<unknown>>();

  constructor(private readonly start = DEFAULT_START) {}

  now(): number {
    return Math.floor(this.start + this.elapsed);
  }

  monotonic(): number {
    return this.elapsed;
  }

  after(delayMs: number, task: () => void): Cancel {
    return this.timers.add({ due: this.elapsed + Math.max(0, delayMs), task });
  }

  /** Keeps time still until this real I/O settles. It must not itself wait for this clock. */
  hold<T>(work: Promise<T>): Promise<T> {
    const forget = (): boolean => this.held.delete(settled);
    const settled: Promise<unknown> = work.then(forget, forget);
    this.held.add(settled);
    return work;
  }

  /** Lets everything happen that needs no time to pass. */
  settle(): Promise<void> {
    return this.advance(0);
  }

  async advance(durationMs: number): Promise<void> {
    const end = this.elapsed + durationMs;
    do await this.quiesce();
    while (this.fireNext(end));
    this.elapsed = Math.max(this.elapsed, end);
  }

  advanceTo(time: number): Promise<void> {
    return this.advance(Math.max(0, time - this.now()));
  }

  /** Advances just as far as `work` needs. Real I/O within it must be held. */
  async run<T>(work: Promise<T>, limitMs = HOUR_MS): Promise<T> {
    const end = this.elapsed + limitMs;
    let finished = false;
    const finish = (): boolean => (finished = true);
    work.then(finish, finish);
    for (;;) {
      await this.quiesce();
      if (finished) return work;
      if (this.fireNext(end)) continue;
      throw new Error(`Still waiting after ${limitMs} ms of virtual time. Is there real I/O to hold?`);
    }
  }

  private async quiesce(): Promise<void> {
    await nextTurn();
    while (this.held.size > 0) {
      await Promise.all(this.held);
      await nextTurn();
    }
  }

  private fireNext(end: number): boolean {
    const timer = this.timers.next;
    if (!timer || timer.due > end) return false;
    this.timers.remove(timer);
    this.elapsed = Math.max(this.elapsed, timer.due);
    timer.task();
    return true;
  }
}
