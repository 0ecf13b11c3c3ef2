import {
  fromBase64,
  RadioError,
  toBase64,
  type Cancel,
  type Link,
  type LinkListener,
  type Radio,
  type RadioService,
  type RadioStatus,
  type Sighting,
} from '@smart-lock/protocol';
import type { RadioCalls, RadioEvents } from './messages';

const lostSocket = { failure: 'closed' } as const;

/** The end that uses a radio which `shareRadio` holds elsewhere. */
export class RemoteRadio implements Radio {
  private lastId = 0;
  private readonly watchers = new Set<(status: RadioStatus) => void>();
  private readonly scans = new Map<number, { service: RadioService; onSighting(sighting: Sighting): void }>();
  private readonly links = new Map<number, LinkListener>();

  readonly events: RadioEvents = {
    statusChanged: (status) => this.watchers.forEach((watcher) => watcher(status)),
    sighted: (scanId, sighting) => this.scans.get(scanId)?.onSighting(sighting),
    received: (linkId, text) => {
      const packet = fromBase64(text);
      if (packet) this.links.get(linkId)?.onPacket(packet);
    },
    linkEnded: (linkId) => {
      const listener = this.links.get(linkId);
      this.links.delete(linkId);
      listener?.onClose();
    },
  };

  constructor(private readonly remote: () => RadioCalls) {}

  /** The other end has gone, and its links with it. */
  lost(): void {
    for (const linkId of this.links.keys()) this.events.linkEnded(linkId);
  }

  /** A new other end knows nothing of the scans that are running. */
  resume(): void {
    for (const [scanId, { service }] of this.scans) this.remote().startScan(scanId, service);
    void this.status().then(this.events.statusChanged);
  }

  status(): Promise<RadioStatus> {
    return this.remote()
      .radioStatus()
      .catch(() => 'off');
  }

  requestPermission(): Promise<RadioStatus> {
    return this.remote()
      .requestRadioPermission()
      .catch(() => 'off');
  }

  onStatus(listener: (status: RadioStatus) => void): Cancel {
    this.watchers.add(listener);
    return () => void this.watchers.delete(listener);
  }

  scan(service: RadioService, onSighting: (sighting: Sighting) => void): Cancel {
    const scanId = ++this.lastId;
    this.scans.set(scanId, { service, onSighting });
    this.remote().startScan(scanId, service);
    return () => {
      if (this.scans.delete(scanId)) this.remote().end(scanId);
    };
  }

  async connect(
    deviceId: string,
    service: RadioService,
    listener: LinkListener,
    signal: AbortSignal,
  ): Promise<Link> {
    if (signal.aborted) throw new RadioError('aborted');
    const linkId = ++this.lastId;
    const end = (): void => this.remote().end(linkId);
    this.links.set(linkId, listener);
    signal.addEventListener('abort', end);
    const answer = await this.remote()
      .connect(linkId, deviceId, service)
      .catch(() => lostSocket);
    signal.removeEventListener('abort', end);

    if (signal.aborted || 'failure' in answer) {
      this.links.delete(linkId);
      throw new RadioError(!signal.aborted && 'failure' in answer ? answer.failure : 'aborted');
    }
    return {
      mtu: answer.mtu,
      send: async (packet) => {
        const { failure } = await this.remote()
          .send(linkId, toBase64(packet))
          .catch(() => lostSocket);
        if (failure) throw new RadioError(failure);
      },
      close: end,
    };
  }
}
