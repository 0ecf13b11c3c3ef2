import type { Peripheral, Radio } from '@smart-lock/protocol';
import { NobleRadio } from './central';
import { holdController, type AdapterOptions } from './controller';
import { BlenoPeripheral } from './peripheral';

export type { AdapterOptions };

type Release = () => void;

// The libraries hold native code, so they are loaded only by a program that uses Bluetooth.
async function actAsPeripheral(options: AdapterOptions, role: BlenoPeripheral): Promise<Release> {
  const { default: library } = (await import('@stoprocent/bleno')) as unknown as {
    default: typeof import('@stoprocent/bleno');
  };
  const { stack, release } = await holdController(options, (hci) => library.withBindings('hci', hci));
  role.attach(stack);
  return () => {
    role.detach();
    release();
  };
}

async function actAsCentral(options: AdapterOptions, role: NobleRadio): Promise<Release> {
  const { default: library } = (await import('@stoprocent/noble')) as unknown as {
    default: typeof import('@stoprocent/noble');
  };
  const { stack, release } = await holdController(options, (hci) => library.withBindings('hci', hci));
  role.attach(stack);
  return () => {
    role.detach();
    release();
  };
}

/** An adapter as a lock uses it. */
export async function openPeripheral(
  options: AdapterOptions,
  slots: number,
): Promise<{ peripheral: Peripheral; close(): void }> {
  const peripheral = new BlenoPeripheral(slots, options.clock);
  return { peripheral, close: await actAsPeripheral(options, peripheral) };
}

/** An adapter as a bridge uses it: a central, except while the peripheral is serving. */
export async function shareAdapter(
  options: AdapterOptions,
): Promise<{ radio: Radio; peripheral: Peripheral; close(): Promise<void> }> {
  const radio = new NobleRadio(options.clock);
  const peripheral = new BlenoPeripheral(1, options.clock);
  let release: Release | undefined = await actAsCentral(options, radio);
  let changes: Promise<unknown> = Promise.resolve();
  let latest: object | undefined;

  /** Of several changes that are waiting, only the last is made. */
  function changeRole(start?: () => Promise<Release>): Promise<unknown> {
    const change = (latest = {});
    changes = changes
      .then(async () => {
        if (change !== latest) return;
        release?.();
        release = undefined;
        release = await start?.();
      })
      .catch(options.onFault);
    return changes;
  }

  return {
    radio,
    peripheral: {
      slots: peripheral.slots,
      advertise: (name) => peripheral.advertise(name),
      serve(service, accept) {
        const stopServing = peripheral.serve(service, accept);
        let isServing = true;
        void changeRole(() => actAsPeripheral(options, peripheral));
        return () => {
          stopServing();
          if (isServing) void changeRole(() => actAsCentral(options, radio));
          isServing = false;
        };
      },
    },
    async close() {
      await changeRole();
    },
  };
}
