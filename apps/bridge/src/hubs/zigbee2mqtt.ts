import { z } from 'zod';
import { parseJson } from '../json';
import { STATE_AFTER, type Action, type HubEvents, type HubState, type Operation } from './hub';
import type { Broker, MqttDialect } from './mqtt';

const feature = z.object({ name: z.string().optional(), property: z.string().optional() });
const deviceList = z.array(
  z.object({
    ieee_address: z.string(),
    friendly_name: z.string(),
    disabled: z.boolean().optional(),
    definition: z
      .object({ exposes: z.array(z.object({ type: z.string(), features: z.array(feature).optional() })) })
      .nullish(),
  }),
);
const presence = z.object({ state: z.enum(['online', 'offline']) });
const deviceMessage = z.object({
  lock_state: z.enum(['locked', 'unlocked', 'not_fully_locked']).nullish(),
  battery: z.number().min(0).max(100).nullish().catch(undefined),
  action: z.string().nullish(),
  action_source_name: z.string().nullish(),
});
type DeviceMessage = z.infer<typeof deviceMessage>;

const OPERATIONS = new Map<string, { action: Action; method?: Operation['method'] }>([
  ['lock', { action: 'lock' }],
  ['unlock', { action: 'unlock' }],
  ['one_touch_lock', { action: 'lock', method: 'keypad' }],
  ['key_lock', { action: 'lock', method: 'key' }],
  ['key_unlock', { action: 'unlock', method: 'key' }],
  ['auto_lock', { action: 'lock', method: 'manual' }],
  ['schedule_lock', { action: 'lock', method: 'manual' }],
  ['schedule_unlock', { action: 'unlock', method: 'manual' }],
  ['manual_lock', { action: 'lock', method: 'manual' }],
  ['manual_unlock', { action: 'unlock', method: 'manual' }],
]);
const SOURCES = new Map<string, Operation['method']>([
  ['keypad', 'keypad'],
  ['rfid', 'keypad'],
  ['fingerprint', 'keypad'],
  ['rf', 'remote'],
]);

interface Device {
  id: string;
  offline?: boolean;
  /** Zigbee2MQTT repeats its cached value in every message, also after an operation has outdated it. */
  cached?: HubState;
  state?: HubState;
}

/** Older releases publish the bare word. */
function isOnline(payload: string): boolean | undefined {
  const word = parseJson(presence, payload)?.state ?? payload;
  return word === 'online' || word === 'offline' ? word === 'online' : undefined;
}

/** Thermostats and plugs expose their child lock as a `lock` too, but with no `lock_state`. */
function isDoorLock({ definition, disabled }: z.infer<typeof deviceList>[number]): boolean {
  const features = definition?.exposes.flatMap((expose) => (expose.type === 'lock' && expose.features) || []);
  return !disabled && (features ?? []).some(({ property }) => property === 'lock_state');
}

function operationOf({ action, action_source_name: source }: DeviceMessage): Operation | undefined {
  const known = OPERATIONS.get(action ?? '');
  return known && { action: known.action, method: known.method ?? SOURCES.get(source ?? '') ?? 'manual' };
}

/** Reads `lock_state`, which only the lock sets, and never `state`, which Zigbee2MQTT may echo from a command. */
export function zigbeeDialect(
  { topic: base }: { topic: string },
  events: HubEvents,
  broker: Broker,
): MqttDialect {
  let byTopic = new Map<string, Device>();
  let running = true;

  const askState = (topic: string): Promise<unknown> => broker.publish(`${topic}/get`, '{"state":""}');

  function presenceChanged(topic: string, device: Device): void {
    if (running && !device.offline) return void askState(topic).catch(events.lost);
    device.cached = device.state = undefined;
    events.state(device.id, 'unavailable');
  }

  function listed(list: z.infer<typeof deviceList>): void {
    const locks = list.filter(isDoorLock).map(({ ieee_address: id, friendly_name: name }) => ({ id, name }));
    const before = byTopic;
    byTopic = new Map();
    events.locks(locks);
    for (const { id, name } of locks) {
      const topic = `${base}/${name}`;
      const known = before.get(topic);
      const device = known?.id === id ? known : { id };
      byTopic.set(topic, device);
      if (device === known) continue;
      broker
        .subscribe([topic, `${topic}/availability`])
        .then(() => presenceChanged(topic, device), events.lost);
    }
  }

  function reported(device: Device, message: DeviceMessage): void {
    const { id, cached } = device;
    const state = message.lock_state === 'not_fully_locked' ? 'partway' : (message.lock_state ?? undefined);
    const operation = operationOf(message);
    device.cached = state ?? cached;
    if (operation) {
      device.state = STATE_AFTER[operation.action];
      events.operation(id, operation);
    } else if (state && (state !== cached || state === device.state)) {
      device.state = state;
      events.state(id, state);
    }
    if (typeof message.battery === 'number') events.battery(id, message.battery);
  }

  /** Returns false for a payload that Zigbee2MQTT would not publish. */
  function apply(topic: string, payload: string, retained: boolean): boolean {
    if (topic === `${base}/bridge/devices`) {
      const list = parseJson(deviceList, payload);
      if (list) listed(list);
      return list !== undefined;
    }
    const device = byTopic.get(topic);
    if (device) {
      const message = parseJson(deviceMessage, payload);
      // A retained message can be of any age. The lock has been asked for a fresh one.
      if (message && !retained && running && !device.offline) reported(device, message);
      return message !== undefined;
    }
    const online = isOnline(payload);
    if (online === undefined) return false;
    if (topic === `${base}/bridge/state`) {
      running = online;
      events.problem(online ? undefined : 'Zigbee2MQTT is offline.');
      byTopic.forEach((each, eachTopic) => presenceChanged(eachTopic, each));
      return true;
    }
    const ownerTopic = topic.replace(/\/availability$/, '');
    const owner = byTopic.get(ownerTopic);
    if (owner) presenceChanged(ownerTopic, Object.assign(owner, { offline: !online }));
    return true;
  }

  return {
    topics: [`${base}/bridge/state`, `${base}/bridge/devices`],
    receive(topic, payload, retained) {
      if (!apply(topic, payload, retained)) events.malformed(topic);
    },
    async send(id, action) {
      const [topic] = [...byTopic].find(([, device]) => device.id === id) ?? [];
      if (!topic) throw new Error('Zigbee2MQTT no longer lists the lock');
      await broker.publish(`${topic}/set`, JSON.stringify({ state: action.toUpperCase() }));
      await askState(topic);
    },
  };
}
