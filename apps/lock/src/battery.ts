import { MINUTE_MS, sleep, type Clock } from '@smart-lock/protocol';
import { readFile } from 'node:fs/promises';

const READ_EVERY_MS = 5 * MINUTE_MS;

export interface Battery {
  percent(): number;
  onChange(listener: () => void): void;
  close(): void;
}

async function readPercent(path: string): Promise<number> {
  const text = (await readFile(path, 'utf8')).trim();
  if (!/^\d{1,3}$/.test(text)) throw new Error(`battery: ${path} does not hold a percentage.`);
  return Math.min(Number(text), 100);
}

/** A fuel gauge that the kernel shows as a file. Without one the lock is on mains power, and always full. */
export async function watchBattery(
  path: string | undefined,
  clock: Clock,
  onError: (error: unknown) => void,
): Promise<Battery> {
  const closing = new AbortController();
  const listeners: (() => void)[] = [];
  let percent = path ? await readPercent(path) : 100;

  async function keepReading(gauge: string): Promise<void> {
    for (;;) {
      await sleep(clock, READ_EVERY_MS, closing.signal);
      if (closing.signal.aborted) return;
      const before = percent;
      await readPercent(gauge).then((value) => (percent = value), onError);
      if (percent !== before) for (const listener of listeners) listener();
    }
  }

  if (path) void keepReading(path);
  return {
    percent: () => percent,
    onChange: (listener) => listeners.push(listener),
    close: () => closing.abort(),
  };
}
