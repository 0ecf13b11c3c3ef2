import type { Lock } from '@smart-lock/api';
import { LOW_BATTERY_PCT, type LockAction, type LockState } from '@smart-lock/protocol';
import { MESSAGES } from '../messages';
import type { Door, PhoneState } from '../state';
import type { LockView } from './types';

export const STATE_LABELS: Record<LockState, string> = {
  locked: 'Locked',
  unlocked: 'Unlocked',
  jammed: 'Jammed',
  unknown: 'Unknown',
};

const ACTIONS: Record<LockState, LockAction[]> = {
  locked: ['unlock'],
  unlocked: ['lock'],
  jammed: ['lock', 'unlock'],
  unknown: ['lock', 'unlock'],
};

const timeOf = (timestamp: string | null): number | null => (timestamp ? Date.parse(timestamp) : null);

/** Why the lock cannot be worked through a bridge, if it cannot. */
export function remoteObstacle({ online }: Pick<PhoneState, 'online'>, lock: Lock): string | null {
  if (!lock.bridge?.online) return lock.driver === null ? MESSAGES.outOfRange : MESSAGES.bridgeOffline;
  if (!lock.remoteAllowed) return MESSAGES.remoteForbidden;
  return online ? null : MESSAGES.remoteOffline;
}

function pathOf(state: PhoneState, lock: Lock): LockView['path'] {
  const bluetooth = lock.driver === null && state.bluetooth === 'ready';
  if (bluetooth && state.doors[lock.id]?.range === 'near') return 'bluetooth';
  if (remoteObstacle(state, lock) === null) return 'bridge';
  return bluetooth && state.searching ? 'searching' : 'none';
}

/** Why a tap could not reach the lock. One that was heard lately is worth trying, though it is silent now. */
export function unreachableReason(state: PhoneState, lock: Lock): string | null {
  const heardLately = state.bluetooth === 'ready' && state.doors[lock.id]?.range !== undefined;
  return pathOf(state, lock) === 'none' && !heardLately ? remoteObstacle(state, lock) : null;
}

function stateOf(lock: Lock, { reading }: Door): Pick<LockView, 'state' | 'stateAt'> {
  const reportedAt = timeOf(lock.stateAt);
  return reading && (reading.pulsing || reading.at >= (reportedAt ?? -Infinity))
    ? { state: reading.state, stateAt: reading.at }
    : { state: lock.state, stateAt: reportedAt };
}

function batteryOf(lock: Lock, door: Door): LockView['battery'] {
  const reported =
    lock.batteryPct === null ? undefined : { pct: lock.batteryPct, at: timeOf(lock.batteryAt) };
  const battery = door.battery && door.battery.at >= (reported?.at ?? -Infinity) ? door.battery : reported;
  return battery ? { ...battery, low: battery.pct <= LOW_BATTERY_PCT } : null;
}

export function viewOf(state: PhoneState, lock: Lock): LockView {
  const door = state.doors[lock.id] ?? {};
  const known = stateOf(lock, door);
  return {
    lock,
    ...known,
    battery: batteryOf(lock, door),
    path: pathOf(state, lock),
    actions: ACTIONS[known.state],
    pending: door.pending ?? null,
    disabledReason: door.pending ? null : unreachableReason(state, lock),
    problem: door.problem ?? null,
    confirmRemote: !state.unconfirmedRemote.includes(lock.id),
  };
}

export function lockView(state: PhoneState, lockId: string): LockView | undefined {
  const lock = state.locks.find(({ id }) => id === lockId);
  return lock && viewOf(state, lock);
}

export function lockViews(state: PhoneState): LockView[] {
  return state.locks.map((lock) => viewOf(state, lock));
}
