import {
  LOCK_SERVICE,
  MIN_MTU,
  RadioError,
  SECOND_MS,
  sleep,
  type Clock,
  type Radio,
  type RadioService,
  type RadioStatus,
  type Sighting,
} from '@smart-lock/protocol';
import { PAIRING_SERVICE } from '@smart-lock/protocol/pairing';
import { ignore } from '../ignore';
import { openLink, type Connection } from './open-link';

const CHOOSER_FILTERS = [LOCK_SERVICE, PAIRING_SERVICE].map(({ uuid }) => ({ services: [uuid] }));

function connection(device: BluetoothDevice, { uuid, writeUuid, notifyUuid }: RadioService): Connection {
  const ended = new AbortController();
  const untilEnded = { signal: ended.signal };
  let writer: BluetoothRemoteGATTCharacteristic | undefined;
  return {
    async open(events, check) {
      if (!device.gatt) throw new Error('The device offers no services');
      device.addEventListener('gattserverdisconnected', () => events.onClose(), untilEnded);
      const server = await device.gatt.connect();
      check();
      const service = await server.getPrimaryService(uuid);
      writer = await service.getCharacteristic(writeUuid);
      const notifier = await service.getCharacteristic(notifyUuid);
      const received = (): void => {
        const view = notifier.value;
        if (view) events.onPacket(new Uint8Array(view.buffer, view.byteOffset, view.byteLength).slice());
      };
      notifier.addEventListener('characteristicvaluechanged', received, untilEnded);
      await notifier.startNotifications();
      // A browser does not say what was negotiated.
      return MIN_MTU;
    },
    write: async (packet) => writer?.writeValueWithResponse(packet.slice()),
    disconnect() {
      ended.abort();
      device.gatt?.disconnect();
    },
  };
}

/** Web Bluetooth. A page sees only the devices that the user has picked in the browser's chooser. */
export function createWebRadio(clock: Clock): Radio {
  const bluetooth: Bluetooth | undefined = navigator.bluetooth;
  const devices = new Map<string, BluetoothDevice>();
  const listeners = new Set<(status: RadioStatus) => void>();
  // Only some browsers remember earlier choices.
  const remembered = bluetooth
    ?.getDevices?.()
    .then((all) => all.forEach((one) => devices.set(one.id, one)), ignore);

  async function status(): Promise<RadioStatus> {
    if (!bluetooth) return 'unsupported';
    await remembered;
    if (!(await bluetooth.getAvailability())) return 'off';
    return devices.size > 0 ? 'ready' : 'undetermined';
  }

  async function announce(): Promise<RadioStatus> {
    const current = await status();
    listeners.forEach((listener) => listener(current));
    return current;
  }

  function listen(
    device: BluetoothDevice,
    uuid: string,
    report: (s: Sighting) => void,
    signal: AbortSignal,
  ): void {
    const heard = (event: Event): void => {
      const { name, rssi, uuids } = event as BluetoothAdvertisingEvent;
      if (name && uuids.includes(uuid)) report({ deviceId: device.id, name, rssi: rssi ?? null });
    };
    device.addEventListener('advertisementreceived', heard, { signal });
  }

  async function scan(
    uuid: string,
    report: (sighting: Sighting) => void,
    signal: AbortSignal,
  ): Promise<void> {
    const listening = new Set<string>();
    await remembered;
    while (!signal.aborted) {
      for (const device of devices.values()) {
        if (device.watchAdvertisements === undefined) {
          // With no advertisements to hear, a chosen device counts as near, and connecting finds out.
          if (device.name) report({ deviceId: device.id, name: device.name, rssi: null });
          continue;
        }
        if (!listening.has(device.id)) listen(device, uuid, report, signal);
        listening.add(device.id);
        // The browser stops watching whenever the page is hidden.
        if (!device.watchingAdvertisements) device.watchAdvertisements().catch(ignore);
      }
      await sleep(clock, SECOND_MS, signal);
    }
  }

  bluetooth?.addEventListener('availabilitychanged', () => void announce());

  return {
    status,
    async requestPermission() {
      const device = await bluetooth?.requestDevice({ filters: CHOOSER_FILTERS }).catch(ignore);
      if (device) devices.set(device.id, device);
      return announce();
    },
    onStatus(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    scan({ uuid }, onSighting) {
      const stop = new AbortController();
      void scan(uuid, onSighting, stop.signal);
      return () => stop.abort();
    },
    async connect(deviceId, service, listener, signal) {
      if ((await status()) !== 'ready') throw new RadioError('not_ready');
      const device = devices.get(deviceId);
      if (!device) throw new RadioError('unreachable');
      return openLink(connection(device, service), listener, signal);
    },
  };
}
