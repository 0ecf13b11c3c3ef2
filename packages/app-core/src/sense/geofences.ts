import type { Geofence } from '../ports';
import type { SenseTarget } from './view';

/**
 * A driver is parked by the time the entry is reported, and looks just like someone whose entry came half an hour
 * late. A second region this much further out wakes the app while they are still on the way.
 */
const OUTER_RING_M = 400;
const OUTER_SUFFIX = '.outer';

/** A region for each lock, and an outer one for auto-unlock while the OS has regions to spare. */
export function geofencesOf(targets: SenseTarget[], limit: number): Geofence[] {
  const inner = targets.map(({ lockId, home, radiusM }) => ({ id: lockId, ...home, radiusM }));
  const outer = targets
    .filter(({ auto }) => auto)
    .map(({ lockId, home, radiusM }) => ({
      id: lockId + OUTER_SUFFIX,
      ...home,
      radiusM: radiusM + OUTER_RING_M,
    }));
  return [...inner, ...outer].slice(0, limit).sort((a, b) => a.id.localeCompare(b.id));
}

export function parseGeofenceId(id: string): { lockId: string; outer: boolean } {
  const outer = id.endsWith(OUTER_SUFFIX);
  return { lockId: outer ? id.slice(0, -OUTER_SUFFIX.length) : id, outer };
}
