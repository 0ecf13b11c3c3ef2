import type { Outcome as LockOutcome } from '@smart-lock/lock-client';
import type { Credential } from '@smart-lock/protocol';
import type { Core } from '../core';
import { MESSAGES, REFUSAL_MESSAGES } from '../messages';
import { unlessAborted } from '../waiting';
import type { Keys } from './keys';
import type { Nearby } from './nearby';
import type { Attempt, Tap } from './tap';
import type { Visits } from './visits';

export interface BluetoothParts {
  core: Core;
  keys: Keys;
  nearby: Nearby;
  visits: Visits;
}

/** Refusals that may be of this key alone, and not of its holder. */
const STALE_KEY: string[] = ['expired', 'revoked', 'outside_schedule', 'not_permitted'];

const UNKNOWN_MESSAGES = {
  no_reply: MESSAGES.noAnswer,
  interrupted: MESSAGES.interrupted,
  unrecognised: MESSAGES.unrecognised,
};

function attemptOf(outcome: LockOutcome): Attempt {
  switch (outcome.status) {
    case 'done':
      return { kind: 'done', state: outcome.reading.state, path: 'ble' };
    case 'refused':
      return { kind: 'refused', message: REFUSAL_MESSAGES[outcome.reason] };
    case 'not_sent':
      return outcome.reason === 'incompatible'
        ? { kind: 'not_sent', message: MESSAGES.incompatible }
        : { kind: 'silent' };
    case 'unknown':
      return { kind: 'unknown', message: UNKNOWN_MESSAGES[outcome.reason] };
  }
}

/** Tries until the signal aborts. Whether the key is still good is for the lock to say, not the phone's clock. */
export async function byBluetooth(parts: BluetoothParts, tap: Tap, signal: AbortSignal): Promise<Attempt> {
  const { core, keys, nearby, visits } = parts;
  const { lock, ...command } = tap;

  function send(credential: Credential): Promise<LockOutcome> {
    const courier = visits.courier(lock.hardwareId, lock.id);
    return core.lockClient.operate(lock.hardwareId, { ...command, credential, courier, signal });
  }

  if (!(await keys.get(lock.id)) && (await unlessAborted(keys.renew(lock), signal)) === 'refused') {
    return { kind: 'refused', message: MESSAGES.accessDenied };
  }
  const key = await keys.get(lock.id);
  if (!key) return { kind: 'not_sent', message: MESSAGES.noKey };
  if (!(await nearby.reach(lock.id, signal))) return { kind: 'silent' };

  let outcome = await send(key);
  if (outcome.status === 'refused' && STALE_KEY.includes(outcome.reason)) {
    await unlessAborted(keys.renew(lock), signal);
    const fresh = await keys.get(lock.id);
    if (fresh && fresh.token !== key.token && !signal.aborted) outcome = await send(fresh);
  }
  if ('reading' in outcome && outcome.reading) visits.record(lock.id, outcome.reading);
  return attemptOf(outcome);
}
