import type { Cancel } from '@smart-lock/protocol';
import type { Core } from '../core';
import type { Nearby } from './nearby';
import type { Visits } from './visits';

/** Keeps a link to the selected lock whenever it is in range, until cancelled. */
export function holdSelectedLock(core: Core, nearby: Nearby, visits: Visits): Cancel {
  let held: { lockId: string; release?: Cancel } | undefined;

  function hold(lockId: string, hardwareId: string): Cancel {
    return core.lockClient.hold(hardwareId, {
      onOpen: () => nearby.setLinked(lockId, true),
      onClose: () => nearby.setLinked(lockId, false),
      onNews() {
        // A command ends with a visit of its own.
        if (!core.door(lockId).pending) void visits.visit(hardwareId);
      },
    });
  }

  function holdOnly(lockId: string | null): void {
    if (lockId === (held?.lockId ?? null)) return;
    const previous = held;
    const lock = lockId ? core.findLock(lockId) : undefined;
    // Noted first: a link that is open already reports so at once, which changes the store and leads back here.
    const next: typeof held = (held = lock && { lockId: lock.id });
    if (lock && next) next.release = hold(lock.id, lock.hardwareId);
    if (!previous) return;
    previous.release?.();
    nearby.setLinked(previous.lockId, false);
  }

  function follow(): void {
    const { selectedLockId } = core.state;
    holdOnly(selectedLockId && core.door(selectedLockId).range === 'near' ? selectedLockId : null);
  }

  const stop = core.watch(['selectedLockId', 'doors'], follow);
  follow();
  return () => {
    stop();
    holdOnly(null);
  };
}
