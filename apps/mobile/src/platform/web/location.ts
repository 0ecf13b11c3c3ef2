import type { Fix, LocationPermission, LocationPort } from '@smart-lock/app-core';
import { ignore } from '../ignore';

const PERMISSIONS: Record<PermissionState, LocationPermission> = {
  granted: 'foreground',
  denied: 'denied',
  prompt: 'undetermined',
};

async function permission(): Promise<LocationPermission> {
  return PERMISSIONS[(await navigator.permissions.query({ name: 'geolocation' })).state];
}

function currentFix(): Promise<Fix> {
  return new Promise((resolve, reject) => {
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy }),
      ({ message }) => reject(new Error(message)),
      { enableHighAccuracy: true, maximumAge: 0, timeout: 15_000 },
    );
  });
}

/** A browser can say where it is, but watches no regions, so it has no Sense. */
export const location: LocationPort = {
  maxGeofences: 0,
  permission,
  // Asking for a position is the only way to raise the prompt.
  request: () => currentFix().catch(ignore).then(permission),
  currentFix,
  setGeofences: () => Promise.resolve(),
};
