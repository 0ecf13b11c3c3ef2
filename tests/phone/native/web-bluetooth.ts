import { LOCK_SERVICE, type Link, type Radio } from '@smart-lock/protocol';

const eventOf = (type: string, fields = {}): Event => Object.assign(new Event(type), fields);

function fakeDevice(radio: Radio, id: string) {
  const notifier = new EventTarget();
  let link: Link | undefined;
  let ended = new AbortController();
  /** The virtual air subscribes on connecting, so what the peripheral sends waits for `startNotifications`. */
  let unsent: Uint8Array[] | undefined;

  function onPacket(packet: Uint8Array): void {
    if (unsent) return void unsent.push(packet);
    // A browser's view may cover only a part of its buffer.
    Object.assign(notifier, { value: new DataView(Uint8Array.of(0, ...packet).buffer, 1) });
    notifier.dispatchEvent(eventOf('characteristicvaluechanged'));
  }

  const characteristics: Record<string, object> = {
    [LOCK_SERVICE.writeUuid]: {
      writeValueWithResponse: (packet: Uint8Array) =>
        link?.send(packet) ?? Promise.reject(new Error('Disconnected')),
    },
    [LOCK_SERVICE.notifyUuid]: Object.assign(notifier, {
      async startNotifications() {
        const waiting = unsent ?? [];
        unsent = undefined;
        waiting.forEach(onPacket);
      },
    }),
  };

  const gatt = {
    async connect() {
      [ended, unsent] = [new AbortController(), []];
      const onClose = () => device.dispatchEvent(eventOf('gattserverdisconnected'));
      link = await radio.connect(id, LOCK_SERVICE, { onPacket, onClose }, ended.signal);
      return {
        getPrimaryService: async () => ({ getCharacteristic: async (uuid: string) => characteristics[uuid] }),
      };
    },
    disconnect() {
      ended.abort();
      link?.close();
      link = undefined;
    },
  };

  const device: EventTarget & { watchingAdvertisements: boolean } = Object.assign(new EventTarget(), {
    id,
    gatt,
    watchingAdvertisements: false,
    async watchAdvertisements() {
      device.watchingAdvertisements = true;
      radio.scan(LOCK_SERVICE, ({ name, rssi }) =>
        device.dispatchEvent(eventOf('advertisementreceived', { name, rssi, uuids: [LOCK_SERVICE.uuid] })),
      );
    },
  });
  return device;
}

/** `navigator.bluetooth` over the virtual air, with a user who picks this device in the chooser. */
export function fakeWebBluetooth(radio: Radio, deviceId: string) {
  const device = fakeDevice(radio, deviceId);
  return Object.assign(new EventTarget(), {
    getAvailability: async () => true,
    requestDevice: async () => device,
  });
}
