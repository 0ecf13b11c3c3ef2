import {
  hardwareIdOf,
  MessageReceiver,
  MessageSender,
  SECOND_MS,
  type Cancel,
  type KeyPair,
  type Link,
  type LinkListener,
  type Peripheral,
} from '@smart-lock/protocol';
import {
  encodeBridgeName,
  greetPhone,
  PAIRING_SERVICE,
  PAIRING_WINDOW_MS,
  sealedRequest,
  type OpenedRequest,
  type PairingReply,
  type PairingRequest,
} from '@smart-lock/protocol/pairing';
import type { BridgePorts } from './ports';

/** A phone sends its request as soon as it is greeted, and hangs up as soon as it has the reply. */
const IDLE_LINK_MS = 10 * SECOND_MS;

export interface PairingService {
  readonly isOpen: boolean;
  /** Opens the window, or starts its time afresh. */
  open(): void;
  close(): void;
}

/** The Bluetooth service by which a phone sets the bridge up. It exists only while the window is open. */
export function createPairingService(
  { clock, randomBytes }: Pick<BridgePorts, 'clock' | 'randomBytes'>,
  peripheral: Peripheral,
  identity: KeyPair,
  pair: (request: PairingRequest) => Promise<PairingReply>,
): PairingService {
  let stopServing: Cancel | undefined;
  let cancelWindow: Cancel | undefined;
  let phase: 'waiting' | 'working' | 'paired' = 'waiting';

  function close(): void {
    const stop = stopServing;
    stopServing = undefined;
    cancelWindow?.();
    stop?.();
  }

  function closeAfter(delayMs: number): void {
    cancelWindow?.();
    if (stopServing) cancelWindow = clock.after(delayMs, close);
  }

  async function answer(request: PairingRequest): Promise<PairingReply> {
    if (phase !== 'waiting') return { ok: false, reason: 'busy' };
    phase = 'working';
    const reply = await pair(request);
    phase = reply.ok ? 'paired' : 'waiting';
    if (reply.ok) closeAfter(IDLE_LINK_MS);
    return reply;
  }

  function accept(link: Link): LinkListener {
    const { greeting, open } = greetPhone(identity, randomBytes);
    const sender = new MessageSender(link);
    const receiver = new MessageReceiver(sealedRequest);
    const hangUp = (): void => link.close();
    let cancelIdle = clock.after(IDLE_LINK_MS, hangUp);
    let asked = false;
    let closed = false;

    async function respond({ request, sealReply }: OpenedRequest): Promise<void> {
      cancelIdle();
      const reply = await answer(request);
      if (!closed) cancelIdle = clock.after(IDLE_LINK_MS, hangUp);
      await sender.send(sealReply(reply));
    }

    sender.send(greeting).catch(hangUp);
    return {
      onPacket(packet) {
        const received = receiver.receive(packet);
        if (received === 'incomplete' || asked) return;
        asked = true;
        const opened = received !== 'malformed' && open(received.message);
        if (opened) respond(opened).catch(hangUp);
        else hangUp();
      },
      onClose() {
        closed = true;
        cancelIdle();
        if (phase === 'paired') closeAfter(0);
      },
    };
  }

  return {
    get isOpen() {
      return stopServing !== undefined && phase !== 'paired';
    },
    open() {
      if (phase === 'paired') phase = 'waiting';
      stopServing ??= peripheral.serve(PAIRING_SERVICE, accept);
      peripheral.advertise(encodeBridgeName(hardwareIdOf(identity.publicKey)));
      closeAfter(PAIRING_WINDOW_MS);
    },
    close,
  };
}
