import type { Geofence, LocationPermission, LocationPort, OsEvents } from '@smart-lock/app-core';
import * as Location from 'expo-location';
import { defineTask, isTaskRegisteredAsync, unregisterTaskAsync } from 'expo-task-manager';
import { Platform } from 'react-native';

const GEOFENCE_TASK = 'geofence';

async function permission(): Promise<LocationPermission> {
  const foreground = await Location.getForegroundPermissionsAsync();
  if (!foreground.granted) {
    return foreground.status === Location.PermissionStatus.UNDETERMINED ? 'undetermined' : 'denied';
  }
  return (await Location.getBackgroundPermissionsAsync()).granted ? 'always' : 'foreground';
}

async function setGeofences(geofences: Geofence[]): Promise<void> {
  if (geofences.length > 0) {
    const regions = geofences.map(({ id, lat, lng, radiusM }) => ({
      identifier: id,
      latitude: lat,
      longitude: lng,
      radius: radiusM,
    }));
    await Location.startGeofencingAsync(GEOFENCE_TASK, regions);
  } else if (await isTaskRegisteredAsync(GEOFENCE_TASK)) {
    // Not `stopGeofencingAsync`, which refuses once the permission has been withdrawn.
    await unregisterTaskAsync(GEOFENCE_TASK);
  }
}

export const location: LocationPort = {
  maxGeofences: Platform.OS === 'ios' ? 20 : 100,
  permission,
  async request(level) {
    const foreground = await Location.requestForegroundPermissionsAsync();
    if (foreground.granted && level === 'always') await Location.requestBackgroundPermissionsAsync();
    return permission();
  },
  async currentFix() {
    const { coords } = await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High });
    return { lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy ?? Infinity };
  },
  setGeofences,
};

interface Crossing {
  eventType: Location.GeofencingEventType;
  region: Location.LocationRegion;
}

export function watchGeofences(os: OsEvents): void {
  defineTask<Crossing | null>(GEOFENCE_TASK, async ({ data, error }) => {
    if (error || !data?.region.identifier) return;
    const kind = data.eventType === Location.GeofencingEventType.Enter ? 'enter' : 'exit';
    await os.geofence({ geofenceId: data.region.identifier, kind });
  });
}
