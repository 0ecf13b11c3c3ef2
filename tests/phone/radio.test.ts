import type { Radio } from '@smart-lock/protocol';
import { radioContract } from '@smart-lock/simulator/testing';
import { fakeWebBluetooth } from './native/web-bluetooth';

const PLATFORM = '../../apps/mobile/src/platform';
const DEVICE_ID = 'AA:BB:CC:00:11:22';
const CASES = radioContract.map(({ name }) => name);

/** The contract and the air are loaded with the adapter, so that all mean the same class by RadioError. */
function caseNamed(wanted: string) {
  const loaded: typeof radioContract = require('@smart-lock/simulator/testing').radioContract;
  return loaded.find(({ name }) => name === wanted)!;
}

function rigFor(create: (clock: unknown) => Radio) {
  handset.launch({ app: false }).inForeground = true;
  const { clock } = require(`${PLATFORM}/common-ports`).commonPorts;
  const air = new (require('@smart-lock/simulator').VirtualAir)({ clock: world.clock, random: world.random });
  Object.assign(handset.body, { radio: air.radio() });
  const peripheral = air.peripheral(DEVICE_ID);
  return { radio: create(clock), peripheral, clock, run: (work: Promise<void>) => world.run(work) };
}

describe('the radio on react-native-ble-manager', () => {
  test.each(CASES)('%s', async (name) => {
    const rig = rigFor((clock) => require(`${PLATFORM}/radio/ble-radio`).createBleRadio(clock));
    await expect(caseNamed(name).run(rig)).resolves.toBeUndefined();
  });
});

describe('the radio on Web Bluetooth', () => {
  test.each(CASES)('%s', async (name) => {
    const rig = rigFor((clock) => {
      Object.assign(globalThis, {
        navigator: { bluetooth: fakeWebBluetooth(handset.body.radio, DEVICE_ID) },
      });
      return require(`${PLATFORM}/radio/web-radio`).createWebRadio(clock);
    });
    expect(await rig.radio.status()).toBe('undetermined');
    await rig.radio.requestPermission();
    await expect(caseNamed(name).run(rig)).resolves.toBeUndefined();
  });
});
