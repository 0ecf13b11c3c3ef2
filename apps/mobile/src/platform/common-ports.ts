import type { PhonePorts } from '@smart-lock/app-core';
import type { Clock } from '@smart-lock/protocol';

/**
 * `performance.now()` stands still while a phone sleeps, which would let a tap outlive its deadline. So time
 * also passes when the wall clock moves forward; setting that clock can only end a deadline early.
 */
function createClock(): Clock {
  let sleptMs = 0;
  let lastLead = Date.now() - performance.now();
  return {
    now: () => Date.now(),
    monotonic() {
      const running = performance.now();
      const lead = Date.now() - running;
      // The two clocks differ in resolution, so a small step is noise.
      if (lead - lastLead > 100) sleptMs += lead - lastLead;
      lastLead = lead;
      return running + sleptMs;
    },
    after(delayMs, task) {
      const timer = setTimeout(task, delayMs);
      return () => clearTimeout(timer);
    },
  };
}

export const commonPorts: Pick<PhonePorts, 'clock' | 'randomBytes' | 'fetch'> = {
  clock: createClock(),
  randomBytes: (length) => crypto.getRandomValues(new Uint8Array(length)),
  fetch: (url, init) => fetch(url, init),
};

export function currentTimezone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}
