import type { PhonePorts } from '@smart-lock/app-core';
import type { Cancel } from '@smart-lock/protocol';

const NEVER = new Promise<never>(() => undefined);

/** Ports for one run of the app. After `kill`, nothing that the app had begun goes on or leaves a trace. */
export function mortalPorts(ports: PhonePorts): { ports: PhonePorts; kill: Cancel } {
  let dead = false;

  function mortal<Port extends object>(port: Port): Port {
    return new Proxy(port, {
      get(target, name) {
        const member: unknown = Reflect.get(target, name);
        if (typeof member !== 'function') return member;
        return (...args: unknown[]) => (dead ? NEVER : unlessKilled(member.apply(target, args)));
      },
    });
  }

  function unlessKilled<Result>(result: Result): Result {
    if (!(result instanceof Promise)) return result;
    return result.finally(() => (dead ? NEVER : undefined)) as Result;
  }

  const { clock, storage, radio } = ports;
  return {
    kill: () => void (dead = true),
    ports: {
      ...ports,
      clock: {
        now: () => clock.now(),
        monotonic: () => clock.monotonic(),
        after: (delayMs, task) => clock.after(delayMs, () => dead || task()),
      },
      storage: {
        ...storage,
        set: (key, value) => (dead ? undefined : storage.set(key, value)),
        remove: (key) => (dead ? undefined : storage.remove(key)),
      },
      radio: {
        status: () => radio.status(),
        requestPermission: () => radio.requestPermission(),
        onStatus: (listener) => radio.onStatus(listener),
        scan: (service, onSighting) => (dead ? () => undefined : radio.scan(service, onSighting)),
        connect: (...args) => (dead ? NEVER : radio.connect(...args)),
      },
      fetch: (url, init) => (dead ? NEVER : unlessKilled(ports.fetch(url, init))),
      device: mortal(ports.device),
      secrets: mortal(ports.secrets),
      location: mortal(ports.location),
      notifications: mortal(ports.notifications),
      widget: mortal(ports.widget),
    },
  };
}
