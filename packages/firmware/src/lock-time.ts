import { MINUTE_MS } from '@smart-lock/protocol';
import type { LockStateRecord } from './lock-state';
import type { FirmwarePorts } from './ports';

/** More than any crystal drifts between syncs: a larger step is a fault, or worth a line in the log. */
export const CLOCK_STEP_MS = MINUTE_MS;

export interface Moment {
  /** While the clock is lost, the earliest that it can be. */
  time: number;
  lost: boolean;
}

/** The date as far as the lock can know it. Once lost, it stays lost until the server sets it. */
export class LockTime {
  private readAt: number;

  constructor(
    private readonly ports: Pick<FirmwarePorts, 'rtc' | 'clock'>,
    private readonly state: Pick<LockStateRecord, 'lastKnownTime' | 'clockLost'>,
    private readonly onLost: () => void,
  ) {
    this.readAt = ports.clock.monotonic();
  }

  now(): Moment {
    const { state } = this;
    const elapsed = Math.floor(this.ports.clock.monotonic() - this.readAt);
    this.readAt += elapsed;
    const reading = state.clockLost ? undefined : this.ports.rtc.read();
    if (reading !== undefined && reading >= state.lastKnownTime - CLOCK_STEP_MS) {
      state.lastKnownTime = Math.floor(reading);
    } else {
      state.lastKnownTime += elapsed;
      if (!state.clockLost) {
        state.clockLost = true;
        this.onLost();
      }
    }
    return { time: state.lastKnownTime, lost: state.clockLost };
  }

  /** The server read its clock at some point in the last `uncertaintyMs`. A clock that fits that is left alone. */
  correct(serverTime: number, uncertaintyMs: number): void {
    const { time, lost } = this.now();
    const latest = serverTime + Math.floor(uncertaintyMs);
    const corrected = lost ? serverTime : Math.min(Math.max(time, serverTime), latest);
    if (!lost && corrected === time) return;
    this.ports.rtc.set(corrected);
    this.state.lastKnownTime = corrected;
    this.state.clockLost = false;
  }
}
