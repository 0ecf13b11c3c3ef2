/**
 * Runs `task` for every caller, but never twice at once: all who call during one run share the next.
 * Each promise settles with a run that started after the call.
 */
export function singleFlight(task: () => Promise<void>): () => Promise<void> {
  let previous: Promise<unknown> = Promise.resolve();
  let next: Promise<void> | undefined;
  return () => {
    if (!next) {
      next = previous.then(() => {
        next = undefined;
        return task();
      });
      previous = next.catch(() => undefined);
    }
    return next;
  };
}
