import { concatBytes, equalBytes } from '@noble/ciphers/utils.js';
import { utf8 } from '@scure/base';
import type { z } from 'zod';
import { ATT_HEADER_BYTES, type Link } from './radio';

export const MAX_MESSAGE_BYTES = 2048;
/** The longest value that a GATT attribute may have, whatever the MTU. */
const MAX_PACKET_BYTES = 512;
const FIRST = 0x80;
const LAST = 0x40;
const COUNTER = 0x3f;

interface Outgoing {
  bytes: Uint8Array;
  resolve(): void;
  reject(error: unknown): void;
}

/** Sends JSON messages over a link, each packet behind one byte: first, last, and a six-bit packet counter. */
export class MessageSender {
  private counter = 0;
  private readonly urgent: Outgoing[] = [];
  private readonly ordinary: Outgoing[] = [];
  private sending = false;

  constructor(private readonly link: Link) {}

  send(message: object): Promise<void> {
    return this.enqueue(this.ordinary, message);
  }

  /** Goes out after the current packet. An ordinary message that it cuts into starts again afterwards. */
  sendUrgently(message: object): Promise<void> {
    return this.enqueue(this.urgent, message);
  }

  private enqueue(queue: Outgoing[], message: object): Promise<void> {
    return new Promise((resolve, reject) => {
      const bytes = utf8.decode(JSON.stringify(message));
      if (bytes.length > MAX_MESSAGE_BYTES)
        throw new RangeError(`A message of ${bytes.length} bytes is too long`);
      queue.push({ bytes, resolve, reject });
      if (!this.sending) void this.drain();
    });
  }

  private async drain(): Promise<void> {
    this.sending = true;
    for (;;) {
      const queue = this.urgent.length > 0 ? this.urgent : this.ordinary;
      const [message] = queue;
      if (!message) break;
      try {
        const sent = await this.sendPackets(
          message.bytes,
          () => queue === this.ordinary && this.urgent.length > 0,
        );
        if (sent) queue.shift()?.resolve();
      } catch (error) {
        queue.shift()?.reject(error);
      }
    }
    this.sending = false;
  }

  private async sendPackets(bytes: Uint8Array, mustYield: () => boolean): Promise<boolean> {
    const room = Math.min(this.link.mtu - ATT_HEADER_BYTES, MAX_PACKET_BYTES) - 1;
    for (let from = 0; from < bytes.length; from += room) {
      if (mustYield()) return false;
      const header = (from === 0 ? FIRST : 0) | (from + room >= bytes.length ? LAST : 0) | this.counter;
      this.counter = (this.counter + 1) & COUNTER;
      await this.link.send(concatBytes(Uint8Array.of(header), bytes.subarray(from, from + room)));
    }
    return true;
  }
}

export type Received<T> = { message: T } | 'malformed' | 'incomplete';

/** Joins packets into validated messages. Whatever came before, a first packet starts afresh. */
export class MessageReceiver<T> {
  private previous: Uint8Array = new Uint8Array();
  private pieces: Uint8Array[] | undefined;
  private size = 0;

  constructor(private readonly schema: z.ZodType<T>) {}

  /** A broken message is called malformed once, at its last packet. */
  receive(packet: Uint8Array): Received<T> {
    const header = packet[0];
    if (header === undefined || equalBytes(packet, this.previous)) return 'incomplete';
    const follows = (header & COUNTER) === (((this.previous[0] ?? 0) + 1) & COUNTER);
    // Radio libraries may reuse their buffer, and a Node Buffer's `slice` would not copy it.
    this.previous = Uint8Array.from(packet);

    if (header & FIRST) {
      this.pieces = [];
      this.size = 0;
    } else if (!follows) this.pieces = undefined;
    this.size += packet.length - 1;
    if (this.size > MAX_MESSAGE_BYTES || packet.length === 1) this.pieces = undefined;
    this.pieces?.push(this.previous.subarray(1));
    if (!(header & LAST)) return 'incomplete';

    const { pieces } = this;
    this.pieces = undefined;
    return pieces ? this.parse(concatBytes(...pieces)) : 'malformed';
  }

  private parse(bytes: Uint8Array): Received<T> {
    try {
      return { message: this.schema.parse(JSON.parse(utf8.encode(bytes))) };
    } catch {
      return 'malformed';
    }
  }
}
