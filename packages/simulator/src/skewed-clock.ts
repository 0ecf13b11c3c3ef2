import type { Cancel, Clock } from '@smart-lock/protocol';

/** One device's view of the world's time: its date can be wrong, while its timers run true. */
export class SkewedClock implements Clock {
  constructor(
    private readonly base: Clock,
    public skewMs = 0,
  ) {}

  now(): number {
    return this.base.now() + this.skewMs;
  }

  monotonic(): number {
    return this.base.monotonic();
  }

  after(delayMs: number, task: () => void): Cancel {
    return this.base.after(delayMs, task);
  }
}
