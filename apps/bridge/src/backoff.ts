import { SECOND_MS, sleep, type Clock, type RandomBytes } from '@smart-lock/protocol';

const FIRST_WAIT_MS = SECOND_MS;
/** With jitter, waits settle between 20 and 40 seconds: at most three tries a minute. */
const LONGEST_WAIT_MS = 40 * SECOND_MS;

export interface Backoff {
  wait(signal: AbortSignal): Promise<void>;
  reset(): void;
}

/** Waits that double, with jitter so that bridges do not all return at once after an outage. */
export function createBackoff({ clock, randomBytes }: { clock: Clock; randomBytes: RandomBytes }): Backoff {
  let ceilingMs = FIRST_WAIT_MS;
  return {
    wait(signal) {
      const [jitter = 0] = randomBytes(1);
      const delayMs = ceilingMs * (0.5 + jitter / 512);
      ceilingMs = Math.min(ceilingMs * 2, LONGEST_WAIT_MS);
      return sleep(clock, delayMs, signal);
    },
    reset() {
      ceilingMs = FIRST_WAIT_MS;
    },
  };
}
