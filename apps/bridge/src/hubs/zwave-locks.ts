import { MINUTE_MS, SECOND_MS, sleep, type Clock } from '@smart-lock/protocol';
import { z } from 'zod';
import type { Action, HubEvents, Operation } from './hub';

const COMMAND_CLASS = { doorLock: 98, notification: 113, battery: 128 } as const;
const MODE = { unlock: 0, lock: 255, unknown: 254 } as const;
const ACCESS_CONTROL = 6;
const LOCK_JAMMED = 11;
const NODE_DEAD = 3;
/** Each question costs the lock's battery, and most locks report unasked before the first is due. */
const ASK_AGAIN_MS = 1.5 * SECOND_MS;
/** Calling a lock that is gone holds up the whole mesh, so it is done seldom. */
const RECHECK_MS = 2 * MINUTE_MS;

/** Access Control notifications. "Manual" is the key and the thumb-turn alike. */
const OPERATIONS = new Map<number, Operation>([
  [1, { action: 'lock', method: 'manual' }],
  [2, { action: 'unlock', method: 'manual' }],
  [3, { action: 'lock', method: 'remote' }],
  [4, { action: 'unlock', method: 'remote' }],
  [5, { action: 'lock', method: 'keypad' }],
  [6, { action: 'unlock', method: 'keypad' }],
  [7, { action: 'jam', method: 'manual' }],
  [8, { action: 'jam', method: 'remote' }],
  [9, { action: 'lock', method: 'manual' }],
  [10, { action: 'jam', method: 'manual' }],
  [33, { action: 'lock', method: 'keypad' }],
  [34, { action: 'unlock', method: 'keypad' }],
]);

const valueId = z.object({
  commandClass: z.number(),
  endpoint: z.number().default(0),
  property: z.unknown(),
  propertyKey: z.unknown().optional(),
});
type ValueId = z.infer<typeof valueId>;

export const zwaveNode = z.object({
  nodeId: z.number(),
  status: z.number(),
  name: z.string().nullish(),
  deviceConfig: z.object({ manufacturer: z.string(), label: z.string() }).optional().catch(undefined),
  values: z.array(valueId.extend({ value: z.unknown().optional() })),
});
type ZwaveNode = z.infer<typeof zwaveNode>;

const nodeId = z.number();
const knownEvent = z.discriminatedUnion('event', [
  z.object({ event: z.literal('ready'), nodeState: zwaveNode }),
  z.object({ event: z.literal('node removed'), node: z.object({ nodeId }) }),
  z.object({ event: z.literal(['dead', 'alive']), nodeId }),
  z.object({
    event: z.literal(['value added', 'value updated']),
    nodeId,
    args: valueId.extend({ newValue: z.unknown().optional() }),
  }),
  z.object({
    event: z.literal('notification'),
    nodeId,
    ccId: z.literal(COMMAND_CLASS.notification),
    args: z.object({ type: z.literal(ACCESS_CONTROL), event: z.number() }),
  }),
]);
const modeReport = z.object({ response: z.object({ currentMode: z.number() }) });

const isMode = (id: ValueId): boolean =>
  id.commandClass === COMMAND_CLASS.doorLock && id.property === 'currentMode';
const isBattery = (id: ValueId): boolean =>
  id.commandClass === COMMAND_CLASS.battery && id.property === 'level';
const isJam = (id: ValueId): boolean =>
  id.commandClass === COMMAND_CLASS.notification && id.propertyKey === 'Lock state';

interface Lock {
  id: string;
  name: string;
  nodeId: number;
  endpoint: number;
  jammed: boolean;
  /** What the lock last said. zwave-js's own `currentMode` can run ahead of the bolt. */
  mode?: number;
  /** zwave-js's newest value, while a question to the lock is open. */
  hint?: unknown;
  asking?: Promise<void>;
  commanding?: boolean;
  silentSince?: number;
}

export type ZwaveRequest = (command: string, fields?: object) => Promise<unknown>;

export interface ZwaveLocks {
  add(nodes: ZwaveNode[]): void;
  receive(event: unknown): void;
  /** Asks locks that have been silent for a while whether they are back. */
  recheck(): void;
  send(id: string, action: Action, signal: AbortSignal): Promise<void>;
}

/** The door locks of one Z-Wave network. */
export function zwaveLocks(
  homeId: number,
  request: ZwaveRequest,
  events: HubEvents,
  clock: Clock,
): ZwaveLocks {
  const locks = new Map<number, Lock>();

  // Unlike `node.set_value`, the command class's own API sets no optimistic value.
  const invoke = (lock: Lock, methodName: string, ...args: unknown[]): Promise<unknown> =>
    request('endpoint.invoke_cc_api', {
      nodeId: lock.nodeId,
      endpoint: lock.endpoint,
      commandClass: COMMAND_CLASS.doorLock,
      methodName,
      args,
    });

  function fellSilent(lock: Lock): void {
    lock.silentSince = clock.monotonic();
    events.state(lock.id, 'unavailable');
  }

  async function readMode(lock: Lock): Promise<void> {
    lock.hint = undefined;
    const answer = await invoke(lock, 'get').catch(() => undefined);
    const mode = modeReport.safeParse(answer).data?.response.currentMode;
    lock.asking = undefined;
    // Many locks do not answer while their motor runs.
    if (mode === undefined) return lock.commanding ? undefined : fellSilent(lock);
    lock.silentSince = undefined;
    // A stuck bolt reads as unsecured, so only one that has since gone home ends the jam.
    if (mode === MODE.lock && lock.mode !== undefined && lock.mode !== mode) lock.jammed = false;
    lock.mode = mode;
    if (lock.jammed) events.state(lock.id, 'jammed');
    else if (mode === MODE.unknown) events.state(lock.id, 'partway');
    else events.state(lock.id, mode === MODE.lock ? 'locked' : 'unlocked');
    if (lock.hint !== undefined && lock.hint !== mode) await ask(lock);
  }

  function ask(lock: Lock): Promise<void> {
    return (lock.asking ??= readMode(lock));
  }

  function operated(lock: Lock, operation: Operation): void {
    lock.jammed = operation.action === 'jam';
    if (operation.action !== 'jam') lock.mode = MODE[operation.action];
    events.operation(lock.id, operation);
  }

  function valueChanged(lock: Lock, id: ValueId, value: unknown): void {
    if (isBattery(id) && typeof value === 'number') events.battery(lock.id, value);
    else if (isJam(id) && value === LOCK_JAMMED) operated(lock, { action: 'jam', method: 'manual' });
    else if (isJam(id) && lock.jammed) void ask(Object.assign(lock, { jammed: false }));
    else if (isMode(id)) {
      lock.hint = value;
      if (value !== lock.mode) void ask(lock);
    }
  }

  const list = (): void => events.locks([...locks.values()].map(({ id, name }) => ({ id, name })));

  function add(nodes: ZwaveNode[]): void {
    const added = nodes.flatMap((node) => {
      const endpoint = node.values.find(isMode)?.endpoint;
      if (endpoint === undefined) return [];
      const { deviceConfig: model } = node;
      const lock: Lock = {
        id: `${homeId.toString(16)}/${node.nodeId}`,
        name: node.name || (model ? `${model.manufacturer} ${model.label}` : `Z-Wave lock ${node.nodeId}`),
        nodeId: node.nodeId,
        endpoint,
        jammed: node.values.find(isJam)?.value === LOCK_JAMMED,
      };
      locks.set(node.nodeId, lock);
      return { lock, node };
    });
    list();
    for (const { lock, node } of added) {
      const battery = node.values.find(isBattery);
      if (battery) valueChanged(lock, battery, battery.value);
      if (node.status === NODE_DEAD) fellSilent(lock);
      else void ask(lock);
    }
  }

  return {
    add,
    receive(anyEvent) {
      const { data: event } = knownEvent.safeParse(anyEvent);
      if (!event) return;
      if (event.event === 'ready') return add([event.nodeState]);
      if (event.event === 'node removed') {
        locks.delete(event.node.nodeId);
        return list();
      }
      const lock = locks.get(event.nodeId);
      if (!lock) return;
      switch (event.event) {
        case 'dead':
          return fellSilent(lock);
        case 'alive':
          return void ask(lock);
        case 'notification': {
          const operation = OPERATIONS.get(event.args.event);
          return operation && operated(lock, operation);
        }
        default:
          return valueChanged(lock, event.args, event.args.newValue);
      }
    },
    recheck() {
      for (const lock of locks.values()) {
        if (clock.monotonic() - (lock.silentSince ?? Infinity) >= RECHECK_MS) void ask(lock);
      }
    },
    async send(id, action, signal) {
      const lock = [...locks.values()].find((each) => each.id === id);
      if (!lock) throw new Error('The lock has left the Z-Wave network');
      await invoke(lock, 'set', MODE[action]);
      lock.commanding = true;
      if (lock.mode === MODE[action]) await ask(lock);
      while (!signal.aborted && lock.mode !== MODE[action]) {
        await sleep(clock, ASK_AGAIN_MS, signal);
        if (!signal.aborted) await ask(lock);
      }
      lock.commanding = false;
    },
  };
}
