import type { SettingsOf } from '../config';
import { STATE_AFTER, type Action, type HubEvents, type HubState, type Operation } from './hub';
import type { Broker, MqttDialect } from './mqtt';

/** The Opener, an intercom, gives the same state numbers other meanings. */
const OPENER = '2';
const COMMAND = { unlock: '1', lock: '2', unlatch: '3' } as const;
const SUCCESS = '0';

const STATES = new Map<string, HubState | 'moving'>([
  ['0', 'unavailable'], // not calibrated
  ['1', 'locked'],
  ['2', 'moving'],
  ['3', 'unlocked'],
  ['4', 'moving'],
  ['5', 'unlocked'], // unlatched
  ['6', 'unlocked'], // during Lock 'n' Go
  ['7', 'moving'],
  ['253', 'moving'], // boot run
  ['254', 'jammed'],
  ['255', 'unavailable'],
]);

/** Lock 'n' Go (4 and 5) unlocks first. Its later locking is not announced again. */
const ACTIONS = new Map<number, Action>([
  [1, 'unlock'],
  [2, 'lock'],
  [3, 'unlock'],
  [4, 'unlock'],
  [5, 'unlock'],
  [6, 'lock'],
]);
/** By hand, the lock's button, a timer and auto-lock. The rest are apps, fobs and hubs. */
const LOCAL_TRIGGERS = new Set([1, 2, 3, 6]);

interface Device {
  name?: string;
  isLock?: boolean;
  connected?: boolean;
  state?: HubState | 'moving';
  batteryPct?: number;
  /** Announced before the motor runs, so it counts only once the state agrees. */
  announced?: Operation;
  answer?: (code: string) => void;
}

function announcementOf(payload: string): Operation | undefined {
  const [lockAction = 0, trigger = 0, , keypadCodeId = 0] = payload.split(',').map(Number);
  const action = ACTIONS.get(lockAction);
  if (!action) return undefined;
  if (keypadCodeId !== 0) return { action, method: 'keypad' };
  return { action, method: LOCAL_TRIGGERS.has(trigger) ? 'manual' : 'remote' };
}

/** Nuki's MQTT API: a topic for each value, under `nuki/<id in hex>/`. */
export function nukiDialect(
  { topic: base, unlatch }: Pick<SettingsOf<'nuki'>, 'topic' | 'unlatch'>,
  events: HubEvents,
  broker: Broker,
): MqttDialect {
  const devices = new Map<string, Device>();

  function tell(id: string, { isLock, connected, state, batteryPct }: Device): void {
    if (!isLock) return;
    if (!connected) return events.state(id, 'unavailable');
    if (state && state !== 'moving') events.state(id, state);
    if (batteryPct !== undefined) events.battery(id, batteryPct);
  }

  function settle(id: string, device: Device, state: HubState): void {
    const { announced, state: before } = device;
    device.announced = undefined;
    if (state === 'jammed' && before !== 'jammed') {
      events.operation(id, { action: 'jam', method: announced?.method ?? 'manual' });
    } else if (announced && STATE_AFTER[announced.action] === state) {
      events.operation(id, announced);
    }
  }

  /** Returns false for a payload that the API does not allow. */
  function apply(id: string, device: Device, field: string, payload: string, retained: boolean): boolean {
    switch (field) {
      case 'name':
      case 'deviceType':
        if (field === 'name') device.name = payload;
        else device.isLock = /^\d+$/.test(payload) && payload !== OPENER;
        events.locks(
          [...devices].flatMap(([key, { isLock, name }]) => (isLock ? { id: key, name: name ?? key } : [])),
        );
        break;
      case 'connected':
        if (payload !== 'true' && payload !== 'false') return false;
        device.connected = payload === 'true';
        device.announced = undefined;
        break;
      case 'state': {
        const state = STATES.get(payload);
        if (!state) return false;
        const isNews = !retained && device.connected && device.state !== undefined;
        if (isNews && state !== 'moving') settle(id, device, state);
        device.state = state;
        break;
      }
      case 'batteryChargeState':
        if (!/^(100|\d\d?)$/.test(payload)) return false;
        device.batteryPct = Number(payload);
        break;
      case 'lockActionEvent':
        if (!/^\d+(,\d+){4,}$/.test(payload)) return false;
        if (!retained) device.announced = announcementOf(payload);
        return true;
      case 'commandResponse':
        if (!/^\d+$/.test(payload)) return false;
        if (retained) return true;
        device.answer?.(payload);
        break;
      default:
        return true;
    }
    tell(id, device);
    return true;
  }

  return {
    topics: [`${base}/+/+`],
    receive(topic, payload, retained) {
      const [id = '', field = ''] = topic.slice(base.length + 1).split('/');
      if (!/^[\da-f]{1,16}$/i.test(id)) return;
      const device = devices.get(id) ?? {};
      devices.set(id, device);
      if (!apply(id, device, field, payload, retained)) events.malformed(topic);
    },
    // A response carries no request id. The bridge runs one command at a time on a lock, so the next one is ours.
    send: (id, action) =>
      new Promise<void>((resolve, reject) => {
        const device = devices.get(id);
        if (!device?.connected) return reject(new Error('The lock is not connected to the broker'));
        device.answer = (code) =>
          code === SUCCESS ? resolve() : reject(new Error(`The lock answered with error ${code}`));
        const command = action === 'unlock' && unlatch ? COMMAND.unlatch : COMMAND[action];
        broker.publish(`${base}/${id}/lockAction`, command).catch(reject);
      }),
  };
}
