import { type Cancel, LOCK_SERVICE, parseLockName, type Radio } from '@smart-lock/protocol';
import { unlessAborted } from './time-limit';
import type { LockSighting } from './types';

/** Far more locks than are ever in range at once. Forged advertisements cannot grow the list beyond it. */
const MAX_REMEMBERED = 256;

/** Knows which device last advertised each hardware id, so that most connections need no scan. */
export class Finder {
  private readonly deviceIds = new Map<string, string>();

  constructor(private readonly radio: Radio) {}

  watch(onSighting: (sighting: LockSighting, deviceId: string) => void): Cancel {
    return this.radio.scan(LOCK_SERVICE, ({ deviceId, name, rssi }) => {
      const advertisement = parseLockName(name);
      if (!advertisement) return;
      if (this.deviceIds.size >= MAX_REMEMBERED) this.deviceIds.clear();
      this.deviceIds.set(advertisement.hardwareId, deviceId);
      onSighting({ ...advertisement, rssi }, deviceId);
    });
  }

  async find(hardwareId: string, signal: AbortSignal): Promise<string | undefined> {
    const known = this.deviceIds.get(hardwareId);
    if (known) return known;
    let stopScan: Cancel | undefined;
    const sighted = new Promise<string>((resolve) => {
      stopScan = this.watch((sighting, deviceId) => {
        if (sighting.hardwareId === hardwareId) resolve(deviceId);
      });
    });
    return unlessAborted(sighted, signal).finally(() => stopScan?.());
  }

  forget(hardwareId: string): void {
    this.deviceIds.delete(hardwareId);
  }
}
