const STILL_WORKING_MS = 5000;

/** Says on standard error what is under way, and says so again while it lasts. */
export async function withProgress<Result>(doing: string, work: () => Promise<Result>): Promise<Result> {
  const startedAt = performance.now();
  const say = (): void =>
    console.error(`${doing} (${Math.round((performance.now() - startedAt) / 1000)} s)…`);
  // Quick work, and a quick refusal, need no line.
  let timer = setTimeout(function remind() {
    say();
    timer = setTimeout(remind, STILL_WORKING_MS);
  }, 2000);
  return work().finally(() => clearTimeout(timer));
}

/** Resolves at Ctrl-C or a service manager's request. Repeats are ignored, since npm passes on a second copy. */
export function stopRequested(): Promise<void> {
  return new Promise((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => resolve());
  });
}
