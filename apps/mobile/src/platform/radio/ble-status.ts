import { sleep, type Clock, type Radio, type RadioStatus } from '@smart-lock/protocol';
import { AppState, PermissionsAndroid, Platform, type Permission } from 'react-native';
import BleManager from 'react-native-ble-manager';
import { glue } from '../glue';
import { ignore } from '../ignore';

export type BleStatus = Pick<Radio, 'status' | 'requestPermission' | 'onStatus'>;

const STATUS_OF_STATE: Record<string, RadioStatus> = {
  on: 'ready',
  unauthorized: 'denied',
  unsupported: 'unsupported',
};

/** iOS says `unknown` for a moment after launch, and for as long as its prompt is on screen. */
const LAUNCH_WAIT_MS = 2000;
const PROMPT_WAIT_MS = 120_000;

/** Before Android 12 (API 31) a scan counted as using location. */
function androidPermissions(): Permission[] {
  const { BLUETOOTH_SCAN, BLUETOOTH_CONNECT, ACCESS_FINE_LOCATION } = PermissionsAndroid.PERMISSIONS;
  return Number(Platform.Version) >= 31 ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT] : [ACCESS_FINE_LOCATION];
}

async function mayStart(): Promise<boolean> {
  if (Platform.OS === 'ios') return glue.wasBluetoothAsked();
  const granted = await Promise.all(androidPermissions().map((name) => PermissionsAndroid.check(name)));
  return granted.every(Boolean);
}

export function createBleStatus(clock: Clock): BleStatus {
  const listeners = new Set<(status: RadioStatus) => void>();
  const known = new AbortController();
  let current: RadioStatus = 'undetermined';
  let started: Promise<void> | undefined;

  function set(status: RadioStatus): void {
    if (status === current) return;
    current = status;
    listeners.forEach((listener) => listener(status));
  }

  function heard(state: string): void {
    if (state === 'unknown') return;
    set(STATUS_OF_STATE[state] ?? 'off');
    known.abort();
  }

  // `checkState` never answers before `start`, and itself fires the event, so it is called once.
  async function start(): Promise<void> {
    BleManager.onDidUpdateState(({ state }) => heard(state));
    try {
      await BleManager.start({ showAlert: false, restoreIdentifierKey: 'smart-lock' });
      heard(await BleManager.checkState());
    } catch {
      heard('unsupported');
    }
  }

  async function settled(waitMs: number): Promise<RadioStatus> {
    await (started ??= start());
    await sleep(clock, waitMs, known.signal);
    return current;
  }

  // Both systems end the process when the permission is withdrawn, so a started manager stays allowed.
  async function status(): Promise<RadioStatus> {
    return started || (await mayStart()) ? settled(LAUNCH_WAIT_MS) : current;
  }

  // The user may be coming back from the system settings.
  AppState.addEventListener('change', (state) => {
    if (state === 'active') status().catch(ignore);
  });

  return {
    status,
    async requestPermission() {
      if (Platform.OS === 'ios') return settled(PROMPT_WAIT_MS);
      if (!(await mayStart())) await PermissionsAndroid.requestMultiple(androidPermissions());
      if (!(await mayStart())) set('denied');
      return status();
    },
    onStatus(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
