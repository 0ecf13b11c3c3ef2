import { ATT_HEADER_BYTES, type Clock, type Link, type LinkListener, RadioError } from '@smart-lock/protocol';

/** What phones commonly fit into one connection event. */
const NOTIFICATIONS_PER_EVENT = 4;

export type Side = 'central' | 'peripheral';

/** What arrives in place of a packet: nothing if it is lost, more if it is repeated. Later packets wait behind it. */
export interface Delivery {
  packets: Uint8Array[];
  delayMs?: number;
}

export interface LinkPhysics {
  clock: Clock;
  mtu: number;
  intervalMs: number;
  carry(from: Side, packet: Uint8Array): Delivery;
  /** The peripheral's slot is free again. */
  onEnd(): void;
}

/** One direction of a link. Things arrive in order, at connection events. */
class Lane {
  private readonly arrivals: (() => void)[] = [];
  private lastEvent = 0;
  /** How many packets share the last event. */
  load = 0;

  constructor(
    private readonly physics: LinkPhysics,
    private readonly anchor: number,
  ) {}

  push(arrive: () => void, delayMs = 0): void {
    const { clock, intervalMs } = this.physics;
    const sinceAnchor = clock.monotonic() - this.anchor;
    const earliest = sinceAnchor + delayMs;
    const nextEvent = intervalMs > 0 ? (Math.floor(earliest / intervalMs + 1e-6) + 1) * intervalMs : earliest;
    this.load = nextEvent <= this.lastEvent ? this.load + 1 : 1;
    this.lastEvent = Math.max(this.lastEvent, nextEvent);
    this.arrivals.push(arrive);
    const next = (): void => this.arrivals.shift()?.();
    // An instant radio uses no timers, which a real clock would round up to a millisecond.
    if (this.lastEvent <= sinceAnchor) void Promise.resolve().then(next);
    else clock.after(this.lastEvent - sinceAnchor, next);
  }
}

class End implements Link {
  listener: LinkListener | undefined;
  isOpen = true;
  readonly outbound: Lane;

  constructor(
    private readonly side: Side,
    private readonly physics: LinkPhysics,
    private readonly peer: () => End,
    anchor: number,
  ) {
    this.outbound = new Lane(physics, anchor);
  }

  get mtu(): number {
    return this.physics.mtu;
  }

  /** A write takes a second event for its response. Notifications need none, and share events. */
  send(packet: Uint8Array): Promise<void> {
    return new Promise((resolve, reject) => {
      if (!this.isOpen) throw new RadioError('closed');
      if (packet.length > this.mtu - ATT_HEADER_BYTES) throw new RadioError('too_long');
      const { packets, delayMs } = this.physics.carry(this.side, packet.slice());
      const peer = this.peer();
      const acknowledge = (): void => (this.isOpen ? resolve() : reject(new RadioError('closed')));
      this.outbound.push(() => {
        if (this.side === 'central') peer.outbound.push(acknowledge);
        else resolve();
        for (const arrived of packets) if (peer.isOpen) peer.listener?.onPacket(arrived);
      }, delayMs);
      if (this.side === 'peripheral' && this.outbound.load < NOTIFICATIONS_PER_EVENT) resolve();
    });
  }

  /** The other end learns of it after all that was sent before. */
  close(): void {
    if (!this.isOpen) return;
    this.end();
    this.outbound.push(() => this.peer().end());
  }

  end(): void {
    if (!this.isOpen) return;
    this.isOpen = false;
    void Promise.resolve().then(() => {
      this.listener?.onClose();
      if (this.side === 'peripheral') this.physics.onEnd();
    });
  }
}

export class AirLink {
  readonly central: End;
  readonly peripheral: End;

  constructor(physics: LinkPhysics) {
    const anchor = physics.clock.monotonic();
    this.central = new End('central', physics, () => this.peripheral, anchor);
    this.peripheral = new End('peripheral', physics, () => this.central, anchor);
  }

  /** Power or range is gone: both ends close, and whatever was in the air is lost. */
  sever(): void {
    this.central.end();
    this.peripheral.end();
  }
}
