import { sleep, type Clock } from '@smart-lock/protocol';
import { RunningClock } from '@smart-lock/simulator';

const POLL_MS = 15;

export class WorldTime {
  /** For the doors, which live through a jump: a relock that falls in it happens at its own time. */
  readonly physical: RunningClock;
  /**
   * For the bridges and the air, to whom a jump is someone setting the clock. Were their timers to jump too, every
   * request under way would time out.
   */
  readonly steady: Clock;
  /** Like `steady`, but its timers wait while they are held. */
  readonly server: Clock;
  private holds = 0;
  private readonly held = new Set<() => void>();

  constructor(
    private readonly real: Clock,
    offsetMs: number,
  ) {
    this.physical = new RunningClock(real, offsetMs);
    this.steady = {
      now: () => this.physical.now(),
      monotonic: () => real.monotonic(),
      after: (delayMs, task) => real.after(delayMs, task),
    };
    this.server = {
      ...this.steady,
      after: (delayMs, task) => {
        const run = (): void => task();
        const cancel = real.after(delayMs, () => (this.holds > 0 ? this.held.add(run) : run()));
        return () => {
          cancel();
          this.held.delete(run);
        };
      },
    };
  }

  /** Keeps the server's timers from firing until the result is called. Holds may overlap. */
  holdServer(): () => void {
    this.holds++;
    return () => {
      if (--this.holds > 0) return;
      for (const run of this.held) run();
      this.held.clear();
    };
  }

  /** Says whether the condition came true within the limit, in real time. */
  async until(condition: () => boolean | Promise<boolean>, limitMs: number): Promise<boolean> {
    const deadline = this.real.monotonic() + limitMs;
    while (!(await condition())) {
      if (this.real.monotonic() > deadline) return false;
      await sleep(this.real, POLL_MS);
    }
    return true;
  }
}
