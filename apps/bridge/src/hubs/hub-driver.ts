import type { CommandFailure } from '@smart-lock/api';
import { sleep } from '@smart-lock/protocol';
import type { DriverFactory, RemoteCommand, ServedLock } from '../driver';
import { reasonOf } from '../log';
import { isRefusal } from '../server-call';
import type { Hub, HubLock } from './hub';
import { superviseHub, type HubWatcher, type LiveHub } from './supervisor';
import { CAUSE_WAIT_MS, LockTracker } from './tracker';

const MAX_TEXT_LENGTH = 200;

/** Hubs allow names that the server does not. */
function oneLine(text: string): string {
  return text
    .slice(0, MAX_TEXT_LENGTH)
    .replace(/[\p{Cc}\p{Cs}]+/gu, ' ')
    .trim();
}

/** Third-party locks: everything that is the same whichever hub they are behind. */
export function hubDriver(name: string, hub: Hub): DriverFactory {
  return (context) => {
    const { clock, log, call, outbox } = context;
    const prefix = `${name}:`;
    const stopping = new AbortController();
    const trackers = new Map<string, LockTracker>();
    let found: HubLock[] = [];
    /** The server's lock id, by the hub's. */
    let served = new Map<string, string>();
    let live: LiveHub | undefined;
    let outage: string | undefined = 'Connecting.';
    let problem: string | undefined;

    const idOf = ({ deviceId }: ServedLock): string => (deviceId ?? '').slice(prefix.length);

    function announce(): void {
      const message = outage ?? problem;
      const devices = found.map((lock) => ({
        deviceId: prefix + lock.id,
        driver: name,
        name: oneLine(lock.name),
        available: trackerOf(lock.id).available,
      }));
      context.announce({ name, ok: message === undefined, message: message && oneLine(message) }, devices);
    }

    function trackerOf(id: string): LockTracker {
      let wasAvailable = false;
      const tracker: LockTracker =
        trackers.get(id) ??
        new LockTracker(clock, (reading) => {
          const lockId = served.get(id);
          if (lockId) outbox.observe(lockId, reading);
          if (tracker.available === wasAvailable) return;
          wasAvailable = tracker.available;
          log.info(
            { driver: name, device: id },
            wasAvailable ? 'A lock is available' : 'A lock is unavailable',
          );
          announce();
        });
      trackers.set(id, tracker);
      return tracker;
    }

    const watcher: HubWatcher = {
      locks(locks) {
        const gone = found.filter(({ id }) => !locks.some((lock) => lock.id === id));
        found = locks.filter(({ id }) => oneLine(prefix + id) === prefix + id);
        for (const { id } of gone) trackerOf(id).state('unavailable');
        announce();
      },
      state: (id, state) => trackerOf(id).state(state),
      operation: (id, operation) => trackerOf(id).operation(operation),
      battery: (id, percent) => trackerOf(id).battery(percent),
      problem(message) {
        if (message && message !== problem) log.warn({ driver: name }, message);
        problem = message;
        announce();
      },
      malformed: (source) => log.warn({ driver: name, source }, 'Ignored a malformed message'),
      connected(connection) {
        [live, outage] = [connection, undefined];
        log.info({ driver: name }, 'Connected to the hub');
        announce();
      },
      disconnected(reason) {
        const message = `Not connected (${reason}). Check the address and credentials. The bridge keeps trying.`;
        if (message !== outage && !stopping.signal.aborted) log.warn({ driver: name }, message);
        [live, outage, problem] = [undefined, message, undefined];
        for (const tracker of trackers.values()) tracker.state('unavailable');
        announce();
      },
    };

    /** Resolves when the lock has answered, the connection has ended or the deadline has passed. */
    async function perform(
      connection: LiveHub,
      id: string,
      command: RemoteCommand,
    ): Promise<CommandFailure | undefined> {
      const over = new AbortController();
      const end = (): void => over.abort();
      const cancelTimer = clock.after(command.deadline - clock.monotonic(), end);
      const forget = trackerOf(id).expect(command.id, command.action, end);
      let failure: CommandFailure | undefined;
      connection.lost.addEventListener('abort', end);
      connection.send(id, command.action, over.signal).catch(async (error: unknown) => {
        // A lock whose bolt has stalled can refuse first, and report the jam a moment later.
        await sleep(clock, CAUSE_WAIT_MS, over.signal);
        if (over.signal.aborted) return;
        log.warn({ driver: name, device: id, reason: reasonOf(error) }, 'The hub refused a command');
        failure = 'refused';
        forget();
        end();
      });
      await new Promise((resolve) => over.signal.addEventListener('abort', resolve));
      cancelTimer();
      connection.lost.removeEventListener('abort', end);
      return failure;
    }

    announce();
    const supervising = superviseHub(hub, watcher, context, stopping.signal);

    return {
      handles: ({ deviceId }) => deviceId?.startsWith(prefix) ?? false,
      serve(locks) {
        const before = served;
        served = new Map(locks.map((lock) => [idOf(lock), lock.id]));
        for (const [id, lockId] of served) {
          if (before.get(id) !== lockId) outbox.observe(lockId, trackerOf(id).snapshot);
        }
      },
      async run(lock, command) {
        const [connection, id] = [live, idOf(lock)];
        if (!connection || !trackerOf(id).available || !(await connection.isAlive())) return 'unavailable';
        // Counted from before the question, so that a slow answer gains the command no time.
        const askedAt = clock.monotonic();
        const leave = await call((api, signal) =>
          api.startBridgeCommand({ params: { id: command.id }, signal }),
        ).catch((error: unknown) => (isRefusal(error) ? undefined : Promise.reject(error)));
        if (!leave) return undefined;
        const deadline = askedAt + leave.timeLeftMs;
        if (connection.lost.aborted || clock.monotonic() >= deadline) return 'unreachable';
        return perform(connection, id, { ...command, deadline });
      },
      async stop() {
        stopping.abort();
        await supervising;
      },
    };
  };
}
