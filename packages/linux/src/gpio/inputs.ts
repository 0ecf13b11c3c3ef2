import type { Cancel, Clock } from '@smart-lock/protocol';
import { requestLines, type GpioLine } from './lines';

/** Sampling works on every chip, including expanders whose lines cannot interrupt. */
const SAMPLE_MS = 10;
/** Contacts bounce for up to about 20 ms. */
const STEADY_SAMPLES = 3;

export interface GpioInputs<Name extends string> {
  /** False for a line that is not fitted. */
  isActive(name: Name): boolean;
  onChange(listener: (name: Name, active: boolean) => void): Cancel;
  close(): void;
}

/** Debounced switches. Those given as undefined are not fitted. */
export async function watchInputs<Name extends string>(
  chip: string,
  wiring: Record<Name, GpioLine | undefined>,
  clock: Pick<Clock, 'after'>,
  onFault: (error: unknown) => void,
): Promise<GpioInputs<Name>> {
  const fitted = (Object.entries(wiring) as [Name, GpioLine | undefined][]).flatMap(([name, line]) =>
    line ? { name, line, active: false, differing: 0 } : [],
  );
  const request = await requestLines(
    chip,
    fitted.map(({ line }) => line),
    'input',
  );
  const listeners = new Set<(name: Name, active: boolean) => void>();
  let cancelSample: Cancel;

  function sample(steadySamples: number): void {
    cancelSample = clock.after(SAMPLE_MS, () => {
      try {
        sample(STEADY_SAMPLES);
      } catch (error) {
        cancelSample();
        onFault(error);
      }
    });
    const bits = request.read();
    const changed = fitted.filter((input, bit) => {
      input.differing = Boolean((bits >> bit) & 1) === input.active ? 0 : input.differing + 1;
      return input.differing >= steadySamples;
    });
    // Listeners see every line of this sample, not half of them.
    for (const input of changed) Object.assign(input, { active: !input.active, differing: 0 });
    for (const { name, active } of changed) for (const listener of listeners) listener(name, active);
  }

  sample(1);
  return {
    isActive: (name) => fitted.some((input) => input.name === name && input.active),
    onChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    close() {
      cancelSample();
      request.release();
    },
  };
}
