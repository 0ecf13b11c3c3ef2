import { LONG_POLL_SEC, type BridgeWork } from '@smart-lock/api';
import { SECOND_MS } from '@smart-lock/protocol';
import { createBackoff } from './backoff';
import { bluetoothDriver } from './bluetooth-driver';
import { createCommandQueue } from './command-queue';
import type { ServedLock } from './driver';
import { createInventory } from './inventory';
import { reasonOf } from './log';
import { createOutbox } from './outbox';
import type { BridgePorts } from './ports';
import { createServerCall, REQUEST_LIMIT_MS } from './server-call';
import type { StateStore } from './state';

/** What fits in a poll's address. The newest are the ones that the server may still have queued. */
const KNOWN_LIMIT = 200;

export interface Relay {
  readonly online: boolean;
  stop(): Promise<void>;
}

export interface RelayLink {
  serverUrl: string;
  token: string;
  onRevoked(): void;
}

/** The work of a linked bridge: one long poll for commands, and the drivers that carry them out. */
export function startRelay(ports: BridgePorts, store: StateStore, link: RelayLink): Relay {
  const { clock, randomBytes, log, radio } = ports;
  const { state } = store;
  const stopping = new AbortController();
  const call = createServerCall(
    clock,
    {
      baseUrl: link.serverUrl,
      fetch: ports.fetch,
      token: () => link.token,
      onUnauthorized: () => (stopping.signal.aborted ? undefined : link.onRevoked()),
    },
    stopping.signal,
  );
  const outbox = createOutbox(store, call, clock, log);
  const inventory = createInventory(call, log);
  const context = { clock, randomBytes, log, call, outbox, announce: inventory.announce };
  const drivers = [...(radio ? [bluetoothDriver(radio)] : []), ...(ports.drivers ?? [])].map((start) =>
    start(context),
  );
  let online: boolean | undefined;
  let version: string | undefined;

  const commands = createCommandQueue(
    async (lockId, command) => {
      const lock = state.locks.find(({ id }) => id === lockId);
      const driver = lock && drivers.find((each) => each.handles(lock));
      return driver ? driver.run(lock, command) : 'unavailable';
    },
    context,
    stopping.signal,
  );

  function serve(locks: ServedLock[]): void {
    for (const driver of drivers) driver.serve(locks.filter((lock) => driver.handles(lock)));
    for (const lock of locks.filter((each) => !drivers.some((driver) => driver.handles(each)))) {
      log.warn({ lockId: lock.id }, 'No driver in the configuration serves this lock');
      if (lock.deviceId !== null) outbox.observe(lock.id, { state: 'unknown' });
    }
  }

  function take(work: BridgeWork): void {
    if (!online) {
      log.info({ server: link.serverUrl }, 'The bridge is online');
      for (const driver of drivers) driver.reconnected?.();
    }
    online = true;
    version = work.version;
    if (JSON.stringify(work.locks) !== JSON.stringify(state.locks)) {
      state.locks = work.locks;
      serve(work.locks);
      store
        .save()
        .catch((error: unknown) => log.warn({ reason: reasonOf(error) }, 'Could not save the list of locks'));
    }
    for (const command of work.commands) commands.add(command);
    void outbox.flush();
    void inventory.flush();
  }

  /** Says whether the next poll may follow at once. */
  async function poll(): Promise<boolean> {
    const known = commands.known().slice(-KNOWN_LIMIT).join(',') || undefined;
    // With no version the server answers at once, which shows that an outage is over.
    const query = { wait: LONG_POLL_SEC, version: online ? version : undefined, known };
    const startedAt = clock.monotonic();
    const work = await call(
      (api, signal) => api.pollBridge({ query, signal }),
      LONG_POLL_SEC * SECOND_MS + REQUEST_LIMIT_MS,
    );
    if (stopping.signal.aborted) return false;
    take(work);
    return (
      work.commands.length > 0 || work.version !== query.version || clock.monotonic() - startedAt > SECOND_MS
    );
  }

  async function keepPolling(): Promise<void> {
    const backoff = createBackoff(ports);
    while (!stopping.signal.aborted) {
      const healthy = await poll().catch((error: unknown) => {
        if (online !== false && !stopping.signal.aborted) {
          const reason = reasonOf(error);
          log.warn(
            { server: link.serverUrl, reason },
            'The server is out of reach. Reports are kept until it is back.',
          );
        }
        return (online = false);
      });
      if (healthy) backoff.reset();
      else await backoff.wait(stopping.signal);
    }
  }

  serve(state.locks);
  const polling = keepPolling();

  return {
    get online() {
      return online === true;
    },
    async stop() {
      stopping.abort();
      await Promise.all([polling, ...drivers.map((driver) => driver.stop())]);
    },
  };
}
