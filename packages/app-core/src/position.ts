import { CALIBRATION_ACCURACY_M } from '@smart-lock/api';
import { SECOND_MS } from '@smart-lock/protocol';
import type { Core } from './core';
import { MESSAGES } from './messages';
import { PhoneError } from './outcome';
import type { Fix } from './ports';
import { within } from './waiting';

/** A receiver that has been off needs this long to find the satellites. */
const COLD_FIX_MS = 20 * SECOND_MS;

export function isAccurate(fix: Fix | undefined): fix is Fix {
  return fix !== undefined && fix.accuracyM <= CALIBRATION_ACCURACY_M;
}

/** Undefined when the phone cannot say where it is in time, for whatever reason. */
export function fixWithin({ ports }: Core, limitMs: number): Promise<Fix | undefined> {
  return within(
    ports.clock,
    limitMs,
    ports.location.currentFix().catch(() => undefined),
  );
}

/** A fix that is good enough to be a lock's home. Asks for permission if need be. */
export async function homeFix(core: Core): Promise<Fix> {
  const { location } = core.ports;
  let permission = await location.permission();
  if (permission === 'undetermined' || permission === 'denied')
    permission = await location.request('foreground');
  core.set({ locationPermission: permission });
  if (permission === 'undetermined' || permission === 'denied') {
    throw new PhoneError(
      'location_denied',
      'Allow location in Settings, so that the app can tell where the lock is.',
    );
  }
  const fix = await fixWithin(core, COLD_FIX_MS);
  if (!isAccurate(fix)) throw new PhoneError('vague_position', MESSAGES.moveOutdoors);
  return fix;
}
