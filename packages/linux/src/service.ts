/** A program that runs until it is stopped or meets a fault that it cannot carry on after. */
export interface Service {
  stop(): Promise<void>;
  /** Settles once everything is released. It rejects with the fault, if there was one. */
  done: Promise<void>;
}

export interface ServiceScope {
  /** Registers something to undo. The last registered is undone first. */
  defer(release: () => unknown): void;
  fail(error: unknown): void;
}

/** Runs `start`, and releases whatever it had acquired when it throws, fails later or is stopped. */
export async function createService(start: (scope: ServiceScope) => Promise<void>): Promise<Service> {
  const releases: (() => unknown)[] = [];
  let stop: () => void = () => undefined;
  let fail: (error: unknown) => void = () => undefined;
  const ended = new Promise<void>((resolve, reject) => ([stop, fail] = [resolve, reject]));
  ended.catch(() => undefined);

  async function releaseAll(): Promise<void> {
    const release = releases.pop();
    if (!release) return;
    try {
      await release();
    } finally {
      await releaseAll();
    }
  }

  try {
    await start({ defer: (release) => releases.push(release), fail });
  } catch (error) {
    await releaseAll();
    throw error;
  }
  const done = ended.finally(releaseAll);
  const settled = done.catch(() => undefined);
  return {
    done,
    stop() {
      stop();
      return settled;
    },
  };
}
