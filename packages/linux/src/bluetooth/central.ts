import type { Noble, Peripheral as Device } from '@stoprocent/noble';
import {
  RadioError,
  SECOND_MS,
  sleep,
  type Cancel,
  type Clock,
  type Link,
  type LinkListener,
  type Radio,
  type RadioService,
  type RadioStatus,
  type Sighting,
} from '@smart-lock/protocol';
import { openLink } from './central-link';
import { compact } from './controller';

const RSSI_UNAVAILABLE = 127;
/** A controller makes one attempt at a time, for ever, and does not scan meanwhile. */
const ATTEMPT_LIMIT_MS = 4 * SECOND_MS;

interface Scan {
  uuid: string;
  onSighting(sighting: Sighting): void;
}

/** The central role. Its scans wait while it has no adapter. */
export class NobleRadio implements Radio {
  readonly #scans = new Set<Scan>();
  readonly #statusListeners = new Set<(status: RadioStatus) => void>();
  readonly #links = new Set<AbortController>();
  /** Resolves when the device is free for a new connection. */
  readonly #disconnected = new Map<string, Promise<unknown>>();
  #noble: Noble | undefined;
  #attempts: Promise<unknown> = Promise.resolve();
  #isAttempting = false;

  constructor(private readonly clock: Clock) {}

  attach(noble: Noble): void {
    this.#noble = noble;
    noble.on('discover', ({ id: deviceId, advertisement: { localName: name, serviceUuids }, rssi }) => {
      if (!name) return;
      for (const { uuid, onSighting } of this.#scans) {
        if (serviceUuids.includes(uuid))
          onSighting({ deviceId, name, rssi: rssi === RSSI_UNAVAILABLE ? null : rssi });
      }
    });
    this.#restartScan();
    for (const listener of this.#statusListeners) listener('ready');
  }

  detach(): void {
    for (const link of this.#links) link.abort();
    this.#noble = undefined;
    this.#disconnected.clear();
    for (const listener of this.#statusListeners) listener('off');
  }

  async status(): Promise<RadioStatus> {
    return this.#noble ? 'ready' : 'off';
  }

  requestPermission(): Promise<RadioStatus> {
    return this.status();
  }

  onStatus(listener: (status: RadioStatus) => void): Cancel {
    this.#statusListeners.add(listener);
    return () => this.#statusListeners.delete(listener);
  }

  scan(service: RadioService, onSighting: (sighting: Sighting) => void): Cancel {
    const scan = { uuid: compact(service.uuid), onSighting };
    this.#scans.add(scan);
    this.#restartScan();
    return () => {
      if (this.#scans.delete(scan) && this.#scans.size === 0) this.#restartScan();
    };
  }

  async connect(
    deviceId: string,
    service: RadioService,
    listener: LinkListener,
    signal: AbortSignal,
  ): Promise<Link> {
    const noble = this.#noble;
    if (signal.aborted) throw new RadioError('aborted');
    if (!noble) throw new RadioError('not_ready');
    const ending = new AbortController();
    const abort = (): void => ending.abort();
    const ended = new Promise<never>((_, reject) => ending.signal.addEventListener('abort', reject));
    ended.catch(() => this.#links.delete(ending));
    this.#links.add(ending);
    signal.addEventListener('abort', abort);

    const attempt = this.#attempts.then(() => this.#attempt(noble, deviceId, ending));
    this.#attempts = attempt.catch(() => undefined);
    try {
      return await Promise.race([
        ended,
        attempt.then((device) => openLink(device, service, listener, ending)),
      ]);
    } catch (cause) {
      ending.abort();
      throw new RadioError(signal.aborted ? 'aborted' : 'unreachable', { cause });
    } finally {
      signal.removeEventListener('abort', abort);
    }
  }

  /** Runs to its end even if the caller has gone, because a controller that is cancelled early may still connect. */
  async #attempt(noble: Noble, deviceId: string, ending: AbortController): Promise<Device> {
    const finished = new AbortController();
    const limit = sleep(this.clock, ATTEMPT_LIMIT_MS, finished.signal);
    try {
      await Promise.race([limit, this.#disconnected.get(deviceId)]);
      ending.signal.throwIfAborted();
      this.#isAttempting = true;
      const device = await Promise.race([limit, noble.connectAsync(deviceId)]);
      if (device) return this.#own(noble, device, ending);
      if (this.#noble === noble) noble.cancelConnect(deviceId);
      throw new Error('The device did not answer');
    } finally {
      finished.abort();
      this.#isAttempting = false;
      this.#restartScan();
    }
  }

  #own(noble: Noble, device: Device, ending: AbortController): Device {
    let isConnected = true;
    const hangUp = (): void => (isConnected && this.#noble === noble ? device.disconnect() : undefined);
    const disconnected = new Promise((resolve) => device.once('disconnect', resolve)).then(() => {
      isConnected = false;
      ending.abort();
      this.#restartScan();
    });
    this.#disconnected.set(device.id, disconnected);
    if (ending.signal.aborted) hangUp();
    ending.signal.throwIfAborted();
    ending.signal.addEventListener('abort', hangUp);
    return device;
  }

  /** noble ends a scan to connect, and does not resume it. */
  #restartScan(): void {
    if (this.#isAttempting) return;
    if (this.#scans.size === 0) this.#noble?.stopScanning();
    else
      this.#noble?.startScanning(
        [...new Set([...this.#scans].map(({ uuid }) => uuid))],
        true,
        () => undefined,
      );
  }
}
