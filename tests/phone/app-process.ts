import type { Cancel, Clock } from '@smart-lock/protocol';

/** What an OS gives a background task before it suspends the app. */
export const TASK_MS = 15_000;
/** Slow frames, since nothing is drawn and an animation must not keep virtual time busy. */
const FRAME_MS = 250;

type Callback = (...args: unknown[]) => void;

/** One run of the app, on virtual time. In the background its timers stand still unless something keeps it awake. */
export class AppProcess {
  alive = true;
  inForeground = false;
  private readonly leases = new Set<{ until: number }>();
  private readonly timers = new Map<number, Cancel>();
  private readonly overdue: (() => void)[] = [];
  private nextTimer = 1;

  constructor(readonly clock: Clock) {
    const clear = (id: number): void => {
      this.timers.get(id)?.();
      this.timers.delete(id);
    };
    Object.assign(globalThis, {
      setTimeout: (task: Callback, delayMs = 0, ...args: unknown[]) =>
        this.schedule(() => task(...args), delayMs),
      setInterval: (task: Callback, delayMs: number) => this.schedule(task, delayMs, true),
      requestAnimationFrame: (task: Callback) => this.schedule(() => task(clock.monotonic()), FRAME_MS),
      clearTimeout: clear,
      clearInterval: clear,
      cancelAnimationFrame: clear,
    });
    Date.now = () => clock.now();
    performance.now = () => clock.monotonic();
  }

  get isAwake(): boolean {
    return (
      this.alive && (this.inForeground || [...this.leases].some(({ until }) => until > this.clock.now()))
    );
  }

  /** Lets the app run in the background until the result is called, or the limit is up. */
  keepAwake(limitMs: number): Cancel {
    const lease = { until: this.clock.now() + limitMs };
    this.leases.add(lease);
    for (const task of this.overdue.splice(0)) this.clock.after(0, task);
    return () => void this.leases.delete(lease);
  }

  kill(): void {
    this.alive = false;
    for (const cancel of this.timers.values()) cancel();
  }

  private schedule(task: () => void, delayMs: number, repeats = false, id = this.nextTimer++): number {
    const fire = (): void => {
      if (!this.timers.has(id) || !this.alive) return;
      if (!this.isAwake) return void this.overdue.push(fire);
      if (repeats) this.schedule(task, delayMs, true, id);
      else this.timers.delete(id);
      task();
    };
    if (this.alive) this.timers.set(id, this.clock.after(delayMs, fire));
    return id;
  }
}
