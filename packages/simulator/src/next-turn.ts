// Taken at import, before a test runner can fake them. Browsers have only the second.
const { setImmediate, setTimeout } = globalThis as Pick<typeof globalThis, 'setTimeout'> & {
  setImmediate?: (task: () => void) => unknown;
};

/** Resolves once every promise that can settle without I/O or a timer has done so. */
export function nextTurn(): Promise<void> {
  return new Promise((resolve) => (setImmediate ?? setTimeout)(() => resolve()));
}
