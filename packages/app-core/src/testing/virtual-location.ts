import { distanceM, offsetBy } from '../geo';
import type { Fix, Geofence, GeofenceEvent, LocationPermission, LocationPort, Position } from '../ports';

export interface Gps {
  /** What each fix claims. */
  accuracyM: number;
  /** How far east of the truth each fix lies. */
  offsetM: number;
}

export interface VirtualLocation {
  port: LocationPort;
  position(): Position;
  moveTo(position: Position): void;
  gps(): Gps;
  setGps(gps: Partial<Gps>): void;
  permission(): LocationPermission;
  setPermission(permission: LocationPermission): void;
  geofences(): Geofence[];
}

interface Options {
  position: Position;
  maxGeofences: number;
  report(event: GeofenceEvent): void;
  changed(): void;
}

/** Like the real service, it watches where it believes the phone to be, and reports each region when it is set. */
export function createVirtualLocation(options: Options): VirtualLocation {
  let { position } = options;
  let gps: Gps = { accuracyM: 10, offsetM: 0 };
  let permission: LocationPermission = 'undetermined';
  let regions: { geofence: Geofence; inside?: boolean }[] = [];

  const fix = (): Fix => ({ ...offsetBy(position, gps.offsetM), accuracyM: gps.accuracyM });

  function watch(): void {
    for (const region of permission === 'always' ? regions : []) {
      const inside = distanceM(fix(), region.geofence) <= region.geofence.radiusM;
      if (inside === region.inside) continue;
      region.inside = inside;
      options.report({ geofenceId: region.geofence.id, kind: inside ? 'enter' : 'exit' });
    }
    options.changed();
  }

  function setPermission(next: LocationPermission): void {
    permission = next;
    watch();
  }

  return {
    port: {
      maxGeofences: options.maxGeofences,
      permission: async () => permission,
      async request(level) {
        // The virtual user says yes when asked, unless a level has been chosen for them.
        if (permission === 'undetermined' && level === 'always') setPermission('always');
        return permission === 'undetermined' ? 'foreground' : permission;
      },
      async currentFix() {
        if (permission === 'denied') throw new Error('Location permission is denied');
        return fix();
      },
      async setGeofences(geofences) {
        if (geofences.length > options.maxGeofences) throw new Error('Too many regions');
        if (geofences.length > 0 && permission !== 'always') throw new Error('Regions need "Always"');
        regions = geofences.map((geofence) => ({ geofence }));
        watch();
      },
    },
    position: () => position,
    moveTo(next) {
      position = next;
      watch();
    },
    gps: () => gps,
    setGps(next) {
      gps = { ...gps, ...next };
      watch();
    },
    permission: () => permission,
    setPermission,
    geofences: () => regions.map(({ geofence }) => geofence),
  };
}
