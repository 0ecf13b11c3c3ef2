import { SECOND_MS } from '@smart-lock/protocol';
import type { Core } from '../core';
import type { Nearby } from '../locks/nearby';
import type { Roster } from '../locks/roster';
import { bluetoothAdvice, MESSAGES } from '../messages';
import { PhoneError } from '../outcome';
import type { PermissionActions, SenseActions } from '../phone';
import { homeFix } from '../position';
import type { SenseMode } from '../state';
import { withTimeLimit } from '../waiting';
import { modesOf } from './view';

const FIND_LOCK_MS = 5 * SECOND_MS;

export function createSenseActions(parts: {
  core: Core;
  roster: Roster;
  nearby: Nearby;
  permissions: PermissionActions;
}): SenseActions {
  const { core, roster, nearby, permissions } = parts;

  async function save(lockId: string, body: { mode?: SenseMode; radiusM?: number }): Promise<void> {
    roster.patch(lockId, { sense: await core.api.updateSense({ params: { id: lockId }, body }) });
  }

  async function requireInRange(lockId: string): Promise<void> {
    await permissions.requestBluetooth();
    const advice = bluetoothAdvice(core.state.bluetooth);
    if (advice) throw new PhoneError('bluetooth', advice);
    if (
      await withTimeLimit(core.clock, FIND_LOCK_MS, [core.signal], (signal) => nearby.reach(lockId, signal))
    )
      return;
    throw new PhoneError(
      'out_of_range',
      'Stand at the door, within Bluetooth range of the lock, and try again.',
    );
  }

  return {
    async setMode(lockId, mode) {
      const lock = core.requireLock(lockId);
      if (!modesOf(core.state, lock).includes(mode)) {
        const message = lock.proximityAllowed
          ? "That mode isn't available for this lock here."
          : MESSAGES.senseForbidden;
        throw new PhoneError('mode_unavailable', message);
      }
      if (mode !== 'off') {
        await permissions.requestLocation();
        if (core.state.locationPermission !== 'always') return;
        if (lock.driver === null && core.state.bluetooth === 'undetermined')
          await permissions.requestBluetooth();
        await permissions.requestNotifications();
      }
      await save(lockId, { mode });
    },
    setRadius: (lockId, radiusM) => save(lockId, { radiusM: Math.round(radiusM) }),
    async calibrate(lockId) {
      if (core.requireLock(lockId).driver === null) await requireInRange(lockId);
      const body = await homeFix(core);
      roster.patch(lockId, await core.api.calibrateLock({ params: { id: lockId }, body }));
    },
  };
}
