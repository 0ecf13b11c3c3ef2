/** Stops a timer, a scan or a subscription. Calling it twice is harmless. */
export type Cancel = () => void;

/** Time as a port, so that the same code runs on a phone, on a board and under virtual time. */
export interface Clock {
  /** Milliseconds since 1970 UTC. It can jump when someone sets the clock. */
  now(): number;
  /** Milliseconds from an arbitrary start. It never jumps, so deadlines are measured with it. */
  monotonic(): number;
  /** Runs `task` once, after `delayMs` of monotonic time. */
  after(delayMs: number, task: () => void): Cancel;
}

/** Cryptographically secure in production, seeded in tests. */
export type RandomBytes = (length: number) => Uint8Array;

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Resolves after the delay, or as soon as the signal aborts. */
export function sleep(clock: Clock, delayMs: number, signal?: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    if (signal?.aborted) return resolve();
    const wake = (): void => {
      cancel();
      signal?.removeEventListener('abort', wake);
      resolve();
    };
    const cancel = clock.after(delayMs, wake);
    signal?.addEventListener('abort', wake);
  });
}
