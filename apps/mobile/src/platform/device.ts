import type { DevicePort } from '@smart-lock/app-core';
import type { Cancel } from '@smart-lock/protocol';
import { modelName } from 'expo-device';
import { Linking, Platform } from 'react-native';
import { currentTimezone } from './common-ports';
import { glue } from './glue';
import { ignore } from './ignore';

/** A position fix, the two-minute scan and one command. Native code lets go then, even if JavaScript hangs. */
const AWAKE_LIMIT_SECONDS = 170;

let awakeHolders = 0;

async function stayAwake(): Promise<Cancel> {
  awakeHolders += 1;
  // Android can refuse a foreground service. The work then gets whatever time the OS leaves it.
  await glue.startStayingAwake(AWAKE_LIMIT_SECONDS).catch(ignore);
  let held = true;
  return () => {
    if (!held) return;
    held = false;
    awakeHolders -= 1;
    if (awakeHolders === 0) glue.stopStayingAwake().catch(ignore);
  };
}

export const device: DevicePort = {
  platform: Platform.OS === 'ios' ? 'ios' : 'android',
  name: modelName ?? 'Phone',
  defaultServerUrl: process.env.EXPO_PUBLIC_SERVER_URL ?? '',
  timezone: currentTimezone,
  isUnlocked: async () => !(await glue.isScreenLocked()),
  openSettings: () => Linking.openSettings(),
  stayAwake,
};
