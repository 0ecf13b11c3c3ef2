import type { Peripheral as Device } from '@stoprocent/noble';
import {
  ATT_HEADER_BYTES,
  MIN_MTU,
  RadioError,
  type Link,
  type LinkListener,
  type RadioService,
} from '@smart-lock/protocol';
import { compact } from './controller';

/** Finds the service on a connected device and subscribes. Aborting `ending` closes the link, and closing aborts it. */
export async function openLink(
  device: Device,
  service: RadioService,
  listener: LinkListener,
  ending: AbortController,
): Promise<Link> {
  const { signal } = ending;
  const [writeUuid, notifyUuid] = [compact(service.writeUuid), compact(service.notifyUuid)];
  const { characteristics } = await device.discoverSomeServicesAndCharacteristicsAsync(
    [compact(service.uuid)],
    [writeUuid, notifyUuid],
  );
  const write = characteristics.find(({ uuid }) => uuid === writeUuid);
  const notify = characteristics.find(({ uuid }) => uuid === notifyUuid);
  if (!write || !notify) throw new Error('The device does not offer the service');

  notify.on('data', (packet) => (signal.aborted ? undefined : listener.onPacket(packet)));
  await notify.subscribeAsync();
  signal.throwIfAborted();
  signal.addEventListener('abort', () => queueMicrotask(() => listener.onClose()));

  const mtu = device.mtu ?? MIN_MTU;
  return {
    mtu,
    async send(packet) {
      if (signal.aborted) throw new RadioError('closed');
      if (packet.length > mtu - ATT_HEADER_BYTES) throw new RadioError('too_long');
      await write.writeAsync(Buffer.from(packet), false).catch((cause: unknown) => {
        throw new RadioError('closed', { cause });
      });
    },
    close: () => ending.abort(),
  };
}
