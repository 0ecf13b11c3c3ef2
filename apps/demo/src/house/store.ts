import { errorBody } from '@smart-lock/api';
import { WebSocket } from 'partysocket';
import { create } from 'zustand';
import type { BridgeChange, DoorChange, NewDoor, PhoneChange, PhoneGesture } from '../changes';
import { RECONNECT, socketAddress } from '../socket';
import type { BridgeView, DoorView, HouseView, PhoneView } from '../view';

interface HouseState {
  world: HouseView | null;
  connected: boolean;
  /** Why the last thing tried in the house did not happen. */
  problem: string | null;
  /** The phone in the frame, which the map and the switches also belong to. */
  phoneId: string;
  phoneFace: 'app' | 'outside';
  /** The link last followed on each phone. Its number makes the same link load afresh. */
  links: Record<string, { path: string; serial: number }>;
  /** A narrow window has room for one of the two. */
  pane: 'house' | 'phone';
}

export const useHouse = create<HouseState>(() => ({
  world: null,
  connected: true,
  problem: null,
  phoneId: '1',
  phoneFace: 'app',
  links: {},
  pane: 'house',
}));

export function watchWorld(): void {
  const socket = new WebSocket(socketAddress('/sim/watch'), [], RECONNECT);
  socket.onmessage = ({ data }) =>
    useHouse.setState({ world: JSON.parse(data) as HouseView, connected: true });
  socket.onclose = () => useHouse.setState({ connected: false });
}

export function worldNow(): number {
  return Date.now() + (useHouse.getState().world?.clockOffsetMs ?? 0);
}

async function post<Answer>(path: string, body: object): Promise<Answer | undefined> {
  try {
    const headers = { 'content-type': 'application/json' };
    const response = await fetch(`/sim/${path}`, { method: 'POST', headers, body: JSON.stringify(body) });
    const answer: unknown = await response.json();
    useHouse.setState({ problem: response.ok ? null : errorBody.parse(answer).message });
    return response.ok ? (answer as Answer) : undefined;
  } catch {
    useHouse.setState({ connected: false });
    return undefined;
  }
}

export const addDoor = (door: NewDoor): void => void post<DoorView>('doors', door);
export const changeDoor = (id: string, change: DoorChange): void => void post(`doors/${id}`, change);
export const addBridge = (): void => void post<BridgeView>('bridges', {});
export const changeBridge = (id: string, change: BridgeChange): void => void post(`bridges/${id}`, change);
export const changePhone = (id: string, change: PhoneChange): void => void post(`phones/${id}`, change);
export const touchPhone = (id: string, gesture: PhoneGesture): void =>
  void post(`phones/${id}/gestures`, gesture);
export const setClock = (now: number): void => void post('clock', { now: new Date(now).toISOString() });

export function showPhone(phoneId: string): void {
  useHouse.setState({ phoneId, phoneFace: 'app', pane: 'phone' });
}

export async function addPhone(): Promise<string | undefined> {
  const phone = await post<PhoneView>('phones', {});
  if (phone) showPhone(phone.id);
  return phone?.id;
}

/** Follows a link on a phone, as tapping it in that phone's mail would. */
export function openOnPhone(phoneId: string, path: string): void {
  useHouse.setState(({ links }) => ({
    links: { ...links, [phoneId]: { path, serial: (links[phoneId]?.serial ?? 0) + 1 } },
  }));
  showPhone(phoneId);
}
