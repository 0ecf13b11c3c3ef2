import { randomUUID } from 'node:crypto';
import { createClient, type ApiClient, type User } from '@smart-lock/api';
import type { BridgeChange, DoorChange, NewDoor, PhoneChange, PhoneGesture } from '../changes';
import type { Outbox } from '../world/post-office';
import type { BridgeView, DoorView, HouseView, PhoneView } from '../view';

export interface Account {
  email: string;
  password: string;
  token: string;
  user: User;
  api: ApiClient;
}

export interface Handle<View, Change> {
  id: string;
  get(): Promise<View>;
  set(change: Change): Promise<View>;
}

export interface DoorHandle extends Handle<DoorView, DoorChange> {
  hardwareId: string;
  /** Empty for a door that was not claimed. */
  lockId: string;
}

export interface PhoneHandle extends Handle<PhoneView, PhoneChange> {
  /** Resolves when the app has done all that the gesture asks for. */
  touch(gesture: PhoneGesture): Promise<PhoneView>;
}

/** Works a running demo over HTTP, as its house page does. */
export interface Remote {
  url: string;
  signUp(details?: { email?: string; displayName?: string }): Promise<Account>;
  /** With an owner, the door comes claimed by them. */
  addDoor(door?: Partial<NewDoor> & { owner?: Account }): Promise<DoorHandle>;
  /** Plugged in, and ready to be paired. */
  addBridge(): Promise<Handle<BridgeView, BridgeChange> & { hardwareId: string }>;
  addPhone(settings?: PhoneChange): Promise<PhoneHandle>;
  world(): Promise<HouseView>;
  outbox(): Promise<Outbox>;
  now(): Promise<number>;
  setClock(now: string | number): Promise<void>;
  wait(ms: number): Promise<void>;
}

export function remoteFor(url: string): Remote {
  async function call<Answer>(path: string, body?: object, token?: string): Promise<Answer> {
    const headers = {
      'content-type': 'application/json',
      ...(token && { authorization: `Bearer ${token}` }),
    };
    const response = await fetch(
      `${url}/sim/${path}`,
      body && { method: 'POST', headers, body: JSON.stringify(body) },
    );
    if (!response.ok) throw new Error(`/sim/${path} answered ${response.status}: ${await response.text()}`);
    return (await response.json()) as Answer;
  }

  function handle<View, Change extends object>(kind: string, id: string): Handle<View, Change> {
    return { id, get: () => call(`${kind}/${id}`), set: (change) => call(`${kind}/${id}`, change) };
  }

  const remote: Remote = {
    url,
    async signUp({ email = `${randomUUID().slice(0, 8)}@example.com`, displayName = 'Owner' } = {}) {
      const password = randomUUID();
      const { token, user } = await createClient({ baseUrl: url, fetch }).signUp({
        body: { email, password, displayName },
      });
      return { email, password, token, user, api: createClient({ baseUrl: url, fetch, token: () => token }) };
    },
    async addDoor({ owner, ...door } = {}) {
      const body = { type: 'bolt', claim: owner !== undefined, ...door };
      const {
        id,
        hardwareId,
        lockId = '',
      } = await call<DoorView & { lockId?: string }>('doors', body, owner?.token);
      return { ...handle('doors', id), hardwareId, lockId };
    },
    async addBridge() {
      const { id, hardwareId } = await call<BridgeView>('bridges', {});
      return { ...handle('bridges', id), hardwareId };
    },
    async addPhone(settings = {}) {
      const { id } = await call<PhoneView>('phones', settings);
      return { ...handle('phones', id), touch: (gesture) => call(`phones/${id}/gestures`, gesture) };
    },
    world: () => call('world'),
    outbox: () => call('outbox'),
    now: async () => Date.parse((await call<{ now: string }>('clock')).now),
    setClock: (now) => call('clock', { now: new Date(now).toISOString() }),
    wait: async (ms) => remote.setClock((await remote.now()) + ms),
  };
  return remote;
}
