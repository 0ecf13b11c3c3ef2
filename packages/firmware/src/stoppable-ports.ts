import type { Cancel } from '@smart-lock/protocol';
import type { FirmwarePorts } from './ports';

/** After `stop`, work that was under way finds timers, storage and motor dead, exactly as in a power cut. */
export function stoppablePorts(ports: FirmwarePorts): { ports: FirmwarePorts; stop: Cancel } {
  const { clock, storage, hardware } = ports;
  const timers = new Set<Cancel>();
  let isStopped = false;
  const never = (): Promise<never> => new Promise(() => undefined);

  const after = (delayMs: number, task: () => void): Cancel => {
    if (isStopped) return () => undefined;
    const cancelTimer = clock.after(delayMs, () => {
      timers.delete(cancel);
      task();
    });
    const cancel = (): void => {
      timers.delete(cancel);
      cancelTimer();
    };
    timers.add(cancel);
    return cancel;
  };

  return {
    ports: {
      ...ports,
      clock: { monotonic: () => clock.monotonic(), after },
      storage: {
        read: (name) => storage.read(name),
        write: (name, text) => (isStopped ? never() : storage.write(name, text)),
      },
      hardware: {
        drive: (action) => (isStopped ? never() : hardware.drive(action)),
        position: () => hardware.position(),
        door: () => hardware.door(),
        batteryPct: () => hardware.batteryPct(),
        onInput: (listener) => hardware.onInput(listener),
      },
    },
    stop() {
      isStopped = true;
      for (const cancel of timers) cancel();
    },
  };
}
