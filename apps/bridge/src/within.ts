import { SECOND_MS, type Clock } from '@smart-lock/protocol';

/** Runs `task` with a signal that aborts after the limit or with `outer`, and rejects then even if the task hangs. */
export async function within<Result>(
  clock: Clock,
  limitMs: number,
  outer: AbortSignal,
  task: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  outer.throwIfAborted();
  const inner = new AbortController();
  const stop = (): void => inner.abort(outer.reason);
  outer.addEventListener('abort', stop);
  const cancel = clock.after(limitMs, () =>
    inner.abort(new Error(`No answer within ${Math.ceil(limitMs / SECOND_MS)} seconds`)),
  );
  try {
    return await new Promise<Result>((resolve, reject) => {
      inner.signal.addEventListener('abort', () => reject(inner.signal.reason));
      task(inner.signal).then(resolve, reject);
    });
  } finally {
    cancel();
    outer.removeEventListener('abort', stop);
  }
}
