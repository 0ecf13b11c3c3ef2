import {
  fromBase64,
  RadioError,
  toBase64,
  type Cancel,
  type Link,
  type Radio,
  type RadioFailure,
} from '@smart-lock/protocol';
import type { RadioCalls, RadioEvents } from './messages';

function failed(error: unknown): { failure: RadioFailure } {
  if (error instanceof RadioError) return { failure: error.failure };
  throw error;
}

/** The end that has the radio. Closing it ends all that the other end left running. */
export function shareRadio(radio: Radio, user: RadioEvents): { calls: RadioCalls; close: Cancel } {
  const running = new Map<number, Cancel>();
  const links = new Map<number, Link>();
  const unwatch = radio.onStatus((status) => user.statusChanged(status));

  function forget(id: number): void {
    running.delete(id);
    links.delete(id);
  }

  function end(id: number): void {
    running.get(id)?.();
    links.get(id)?.close();
    forget(id);
  }

  const calls: RadioCalls = {
    radioStatus: () => radio.status(),
    requestRadioPermission: () => radio.requestPermission(),
    startScan(scanId, service) {
      running.get(scanId)?.();
      running.set(
        scanId,
        radio.scan(service, (sighting) => user.sighted(scanId, sighting)),
      );
    },
    async connect(linkId, deviceId, service) {
      const attempt = new AbortController();
      running.set(linkId, () => attempt.abort());
      const listener = {
        onPacket: (packet: Uint8Array) => user.received(linkId, toBase64(packet)),
        onClose() {
          forget(linkId);
          user.linkEnded(linkId);
        },
      };
      try {
        const link = await radio.connect(deviceId, service, listener, attempt.signal);
        if (running.has(linkId)) links.set(linkId, link);
        else link.close();
        return { mtu: link.mtu };
      } catch (error) {
        forget(linkId);
        return failed(error);
      }
    },
    async send(linkId, text) {
      const [link, packet] = [links.get(linkId), fromBase64(text)];
      return link && packet ? link.send(packet).then(() => ({}), failed) : { failure: 'closed' };
    },
    end,
  };

  return {
    calls,
    close() {
      unwatch();
      for (const id of running.keys()) end(id);
    },
  };
}
