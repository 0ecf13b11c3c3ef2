import type { DevicePort, NetworkPort } from '@smart-lock/app-core';
import { osName } from 'expo-device';
import { currentTimezone } from '../common-ports';
import { ignore } from '../ignore';

export const device: DevicePort = {
  platform: 'web',
  name: osName ? `Browser on ${osName}` : 'Browser',
  defaultServerUrl: process.env.EXPO_PUBLIC_SERVER_URL ?? window.location.origin,
  timezone: currentTimezone,
  isUnlocked: () => Promise.resolve(true),
  // A page cannot open the browser's settings; the advice beside the button says where they are.
  openSettings: () => Promise.resolve(),
  stayAwake: () => Promise.resolve(ignore),
};

export const network: NetworkPort = {
  isConnected: () => navigator.onLine,
  watch(listener) {
    const stop = new AbortController();
    for (const event of ['online', 'offline']) {
      window.addEventListener(event, () => listener(navigator.onLine), { signal: stop.signal });
    }
    return () => stop.abort();
  },
};
