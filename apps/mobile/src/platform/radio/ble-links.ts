import {
  ATT_HEADER_BYTES,
  MIN_MTU,
  sleep,
  type Clock,
  type LinkListener,
  type Radio,
  type RadioService,
} from '@smart-lock/protocol';
import { Platform } from 'react-native';
import BleManager, { ConnectionPriority } from 'react-native-ble-manager';
import { ignore } from '../ignore';
import type { BleStatus } from './ble-status';
import { openLink, type Connection } from './open-link';

/** A command fits one write at this size, which is also what iOS settles on by itself. */
const WANTED_MTU = 185;
/** Cancelling a connection that never came up may bring no event. */
const DISCONNECT_WAIT_MS = 500;

async function negotiateMtu(deviceId: string): Promise<number> {
  // `requestMTU` rejects on iOS. The limit for writes with response would be 512 there, whatever the MTU.
  if (Platform.OS === 'ios') {
    return (await BleManager.getMaximumWriteValueLengthForWithoutResponse(deviceId)) + ATT_HEADER_BYTES;
  }
  BleManager.requestConnectionPriority(deviceId, ConnectionPriority.high).catch(ignore);
  return BleManager.requestMTU(deviceId, WANTED_MTU).catch(() => MIN_MTU);
}

export function createBleLinks(clock: Clock, access: BleStatus): Radio['connect'] {
  // The library keeps one connection per device, and its events name only the device.
  const links = new Map<string, LinkListener>();
  const closing = new Map<string, { done: Promise<void>; heard: AbortController }>();
  let restored: string[] = [];

  function disconnect(deviceId: string): void {
    links.delete(deviceId);
    const heard = new AbortController();
    const done = sleep(clock, DISCONNECT_WAIT_MS, heard.signal).then(() => void closing.delete(deviceId));
    closing.set(deviceId, { done, heard });
    BleManager.disconnect(deviceId).catch(() => heard.abort());
  }

  BleManager.onDidUpdateValueForCharacteristic(({ peripheral, value }) => {
    links.get(peripheral)?.onPacket(Uint8Array.from(value));
  });
  BleManager.onDisconnectPeripheral(({ peripheral }) => {
    links.get(peripheral)?.onClose();
    closing.get(peripheral)?.heard.abort();
  });
  // iOS kept these links while the app was dead. Their challenges are gone, and each holds one of a lock's slots.
  BleManager.onCentralManagerWillRestoreState(({ peripherals }) => {
    restored = peripherals.map(({ id }) => id);
  });
  access.onStatus((status) => {
    if (status === 'ready') restored.splice(0).forEach(disconnect);
    else links.forEach((link) => link.onClose());
  });

  function connection(deviceId: string, { uuid, writeUuid, notifyUuid }: RadioService): Connection {
    let owned = false;
    return {
      async open(events, check) {
        await closing.get(deviceId)?.done;
        check();
        if (links.has(deviceId)) throw new Error('Already connected to this device');
        links.set(deviceId, events);
        owned = true;
        await BleManager.connect(deviceId);
        check();
        await BleManager.retrieveServices(deviceId, [uuid]);
        check();
        const mtu = await negotiateMtu(deviceId);
        check();
        await BleManager.startNotification(deviceId, uuid, notifyUuid);
        return mtu;
      },
      // Without the size, the library cuts a packet into unframed 20-byte writes.
      write: (packet) => BleManager.write(deviceId, uuid, writeUuid, Array.from(packet), packet.length),
      disconnect() {
        if (owned) disconnect(deviceId);
      },
    };
  }

  return (deviceId, service, listener, signal) => openLink(connection(deviceId, service), listener, signal);
}
