import type { Cancel, Clock } from '@smart-lock/protocol';

/** Calls the listener when the signal aborts, or now if it has. */
export function onAbort(signal: AbortSignal | undefined, listener: () => void): Cancel {
  if (signal?.aborted) listener();
  else signal?.addEventListener('abort', listener);
  return () => signal?.removeEventListener('abort', listener);
}

/** Runs `work` with a signal that aborts after the limit, or along with any of the others. */
export async function withTimeLimit<T>(
  clock: Clock,
  limitMs: number,
  others: (AbortSignal | undefined)[],
  work: (signal: AbortSignal) => Promise<T>,
): Promise<T> {
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  const cancels = others.map((other) => onAbort(other, abort));
  if (limitMs <= 0) abort();
  else if (limitMs < Infinity) cancels.push(clock.after(limitMs, abort));
  try {
    return await work(controller.signal);
  } finally {
    for (const cancel of cancels) cancel();
  }
}

/** Stops waiting when the signal aborts, and gives undefined. The work itself goes on. */
export function unlessAborted<T>(work: Promise<T>, signal: AbortSignal): Promise<T | undefined> {
  return new Promise((resolve, reject) => {
    const stopListening = onAbort(signal, () => resolve(undefined));
    work.then(resolve, reject).finally(stopListening);
  });
}
