import { setTimeout } from 'node:timers/promises';
import { expect, onTestFinished } from 'vitest';
import { eventually, persistently, type Person } from './server-process';

const MAX_STEPS = 50_000;

/** Repeats a step until stopped. `stop` rethrows its failure, if it had one. */
export function repeat(step: () => Promise<unknown>, pauseMs = 5) {
  const state = { steps: 0, stopped: false };
  const running = (async () => {
    while (!state.stopped && state.steps < MAX_STEPS) {
      await step();
      state.steps++;
      await setTimeout(pauseMs);
    }
  })();
  const ended = running.catch(() => {});
  onTestFinished(() => void (state.stopped = true));
  return {
    async stop() {
      state.stopped = true;
      await running;
    },
    /** Waits for that many more steps. */
    async progress(steps: number) {
      const target = state.steps + steps;
      await Promise.race([
        eventually(() => expect(state.steps).toBeGreaterThanOrEqual(target)),
        ended.then(() => running),
      ]);
    },
  };
}

/**
 * Counts upwards in a person's name. Before each write it reads the count back, and fails if the server has lost
 * one that it acknowledged.
 */
export function keepWriting({ api }: Person) {
  let acknowledged = 0;
  async function write() {
    const stored = Number((await api.getProfile()).displayName) || 0;
    expect(stored).toBeGreaterThanOrEqual(acknowledged);
    await api.updateProfile({ body: { displayName: String(stored + 1) } });
    acknowledged = stored + 1;
  }
  return { ...repeat(() => persistently(write)), acknowledged: () => acknowledged };
}
