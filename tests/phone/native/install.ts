import type { AppProcess } from '../app-process';
import type { Handset } from '../handset';
import { fakeBackgroundTask, fakeLocation, fakePhoneGlue, fakeTaskManager } from './background';
import { fakeBleManager } from './ble-manager';
import { Emitter } from './emitter';
import { fakeSecureStore, fakeSqlite } from './storage';

const expoModulesCore = jest.requireMock('expo-modules-core');

function fakePermissionsAndroid({ body, androidVersion }: Handset) {
  const needed = androidVersion >= 31 ? /BLUETOOTH_(SCAN|CONNECT)$/ : /ACCESS_FINE_LOCATION$/;
  const holds = async (name: string) =>
    needed.test(name) && ['ready', 'off'].includes(await body.radio.status());
  return {
    checkPermission: holds,
    async requestMultiplePermissions(names: string[]) {
      if (names.some((name) => needed.test(name))) await body.radio.requestPermission();
      return Object.fromEntries(
        await Promise.all(names.map(async (name) => [name, (await holds(name)) ? 'granted' : 'denied'])),
      );
    },
  };
}

/** Puts fake native modules under the libraries' real JavaScript, for one run of the app. */
export function installNativeModules(handset: Handset, process: AppProcess) {
  const { device } = handset.body;
  const random = handset.world.random.fork(handset.world.unique('process'));
  const expo = {
    ...handset.notifications.modules(),
    ExpoBackgroundTask: fakeBackgroundTask(handset),
    ExpoCrypto: { getRandomValues: (bytes: Uint8Array) => bytes.set(random.bytes(bytes.length)) },
    ExpoDevice: { modelName: 'Test phone' },
    ExpoGo: null,
    ExpoLocation: fakeLocation(handset),
    ExpoNetwork: new Emitter(),
    ExpoSecureStore: fakeSecureStore(handset),
    ExpoSQLite: fakeSqlite(handset, process),
    ExpoTaskManager: fakeTaskManager(handset, process),
    PhoneGlue: fakePhoneGlue(handset, process),
  };
  const orElse = (fallback: (name: string) => unknown) => (name: string) =>
    name in expo ? Reflect.get(expo, name) : fallback(name);
  jest.doMock('expo-modules-core', () => ({
    ...expoModulesCore,
    requireNativeModule: orElse(expoModulesCore.requireNativeModule),
    requireOptionalNativeModule: orElse(expoModulesCore.requireOptionalNativeModule),
  }));

  jest.resetModules();
  Object.assign(globalThis, { __DEV__: false });
  // Expo sets its own globals as it loads, `fetch` among them.
  require('expo');
  const { NativeModules, AppState, Platform } = require('react-native');
  const BleManager = fakeBleManager(handset, process);
  Object.assign(NativeModules, {
    BleManager,
    RNCDatePicker: {},
    RNCTimePicker: {},
    RNCMaterialDatePicker: {},
    RNCMaterialTimePicker: {},
    AndroidWidget: handset.widget.androidModule(),
    PermissionsAndroid: fakePermissionsAndroid(handset),
  });
  if (handset.platform === 'android')
    Object.defineProperty(Platform, 'Version', { value: handset.androidVersion });

  const appState = new Emitter();
  AppState.addEventListener = appState.addListener.bind(appState);
  Object.defineProperty(AppState, 'currentState', {
    get: () => (process.inForeground ? 'active' : 'background'),
  });
  device.ports.network.watch(
    (isConnected) => process.alive && expo.ExpoNetwork.emit('onNetworkStateChanged', { isConnected }),
  );
  Object.defineProperty(globalThis, 'fetch', {
    configurable: true,
    writable: true,
    value: device.ports.fetch,
  });

  return { ...expo, BleManager, appState };
}
