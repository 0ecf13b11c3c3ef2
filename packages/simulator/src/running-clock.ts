import type { Cancel, Clock } from '@smart-lock/protocol';
import { nextTurn } from './next-turn';
import { type Timer, TimerQueue } from './timer-queue';

/** Enough for a relock and its motor run, while a repeating timer cannot make a jump of months take for ever. */
const MAX_CHAIN_IN_JUMP = 8;

interface ChainedTimer extends Timer {
  /** How many timers led to this one during the current jump. */
  chain: number;
  jump: number;
}

/** Runs with the clock beneath it, and can jump forward. Wall and monotonic time jump together. */
export class RunningClock implements Clock {
  private skipped = 0;
  private readonly timers = new TimerQueue<ChainedTimer>();
  private cancelWake: Cancel | undefined;
  private jumps: Promise<void> = Promise.resolve();
  private jumpCount = 0;
  private chain = 0;
  private jumping = false;

  /** `aheadMs` resumes from the `offsetMs` of an earlier run. */
  constructor(
    private readonly base: Clock,
    private readonly aheadMs = 0,
  ) {}

  get offsetMs(): number {
    return this.aheadMs + this.skipped;
  }

  now(): number {
    return Math.floor(this.base.now() + this.offsetMs);
  }

  monotonic(): number {
    return this.base.monotonic() + this.skipped;
  }

  after(delayMs: number, task: () => void): Cancel {
    const due = this.monotonic() + Math.max(0, delayMs);
    const timer = { due, task, chain: this.chain, jump: this.jumpCount };
    this.timers.add(timer);
    if (this.timers.next === timer) this.arm();
    return () => {
      this.timers.remove(timer);
      if (!this.timers.next) this.arm();
    };
  }

  /** Timers on the way fire in order, each at its own time. A time in the past changes nothing. */
  jumpTo(time: number): Promise<void> {
    const jump = this.jumps.then(() => this.jump(time));
    this.jumps = jump.catch(() => undefined);
    return jump;
  }

  private async jump(time: number): Promise<void> {
    const end = this.monotonic() + time - this.now();
    const jump = ++this.jumpCount;
    const chainOf = (timer: ChainedTimer): number => (timer.jump === jump ? timer.chain : 0);
    this.jumping = true;
    try {
      for (;;) {
        const timer = this.timers.earliest((candidate) => chainOf(candidate) < MAX_CHAIN_IN_JUMP);
        if (!timer || timer.due > end) break;
        this.timers.remove(timer);
        this.skipTo(timer.due);
        this.chain = chainOf(timer) + 1;
        timer.task();
        await nextTurn();
      }
      this.skipTo(end);
    } finally {
      this.jumping = false;
      this.chain = 0;
      this.arm();
    }
  }

  private skipTo(monotonic: number): void {
    this.skipped += Math.max(0, monotonic - this.monotonic());
  }

  private arm(): void {
    this.cancelWake?.();
    const { next } = this.timers;
    this.cancelWake = next && this.base.after(Math.max(0, next.due - this.monotonic()), () => this.wake());
  }

  private wake(): void {
    if (this.jumping) return;
    const now = this.monotonic();
    try {
      for (let timer = this.timers.next; timer && timer.due <= now; timer = this.timers.next) {
        this.timers.remove(timer);
        timer.task();
      }
    } finally {
      this.arm();
    }
  }
}
