import {
  MessageReceiver,
  MessageSender,
  SECOND_MS,
  type Cancel,
  type Link,
  type Radio,
} from '@smart-lock/protocol';
import {
  PAIRING_SERVICE,
  PAIRING_VERSION,
  pairingGreeting,
  pairingRequest,
  parseBridgeName,
  sealedReply,
  sealForBridge,
  type PairingGreeting,
  type PairingReply,
  type PairingRequest,
} from '@smart-lock/protocol/pairing';
import type { LockClientPorts } from '../types';

const GREETING_WAIT_MS = 10 * SECOND_MS;
/** A Wi-Fi scan, a slow access point, DHCP and the server's answer, end to end. */
const REPLY_WAIT_MS = 120 * SECOND_MS;

const MESSAGES = {
  'wrong-password': 'That Wi-Fi password is wrong. Check it and try again.',
  'not-found': "The bridge can't find that network. Check the name, or move the bridge closer to the router.",
  failed: "The bridge couldn't join that network. Try again, or try another network.",
  'server-unreachable': "The bridge can't reach the server. Check that its network is online.",
  'code-refused': "The server didn't accept this pairing. Start again.",
  'storage-failed': "The bridge couldn't save its settings. Check its storage and try again.",
  busy: 'The bridge is still working on an earlier attempt. Wait a moment and try again.',
  unreachable: "The bridge didn't answer. Press its button, move closer and try again.",
  incompatible: "That bridge doesn't work with this version of the app. Update both and try again.",
  interrupted: 'The connection to the bridge was lost. If it is not online in a minute, try again.',
} as const;

export type PairingFailure = keyof typeof MESSAGES;
export type PairingResult =
  { ok: true; bridgeId: string } | { ok: false; reason: PairingFailure; message: string };

export interface FoundBridge {
  deviceId: string;
  hardwareId: string;
  rssi: number | null;
}

/** Reports bridges that are in pairing mode, repeats included, until cancelled. */
export function scanForBridges(radio: Radio, onFound: (bridge: FoundBridge) => void): Cancel {
  return radio.scan(PAIRING_SERVICE, ({ deviceId, name, rssi }) => {
    const hardwareId = parseBridgeName(name);
    if (hardwareId) onFound({ deviceId, hardwareId, rssi });
  });
}

function resultOf(outcome: PairingReply | PairingFailure): PairingResult {
  if (typeof outcome === 'string') return { ok: false, reason: outcome, message: MESSAGES[outcome] };
  return outcome.ok ? outcome : resultOf(outcome.reason);
}

/**
 * Gives a bridge its Wi-Fi network and a code from the server. After any failure but `code-refused`, it can be
 * called again with the same code. It rejects only if the request does not fit `pairingRequest`.
 */
export async function pairBridge(
  { radio, clock, randomBytes }: LockClientPorts,
  bridge: Pick<FoundBridge, 'deviceId' | 'hardwareId'>,
  input: PairingRequest,
): Promise<PairingResult> {
  const request = pairingRequest.parse(input);
  const receiver = new MessageReceiver(pairingGreeting.or(sealedReply));
  const ending = new AbortController();
  let sent: ReturnType<typeof sealForBridge>;
  let finish: (outcome: PairingReply | PairingFailure) => void;
  const outcome = new Promise<PairingReply | PairingFailure>((resolve) => (finish = resolve));
  const giveUp = (): void => finish(sent ? 'interrupted' : 'unreachable');
  let cancelTimer = clock.after(GREETING_WAIT_MS, giveUp);

  function greeted(greeting: PairingGreeting): void {
    if (greeting.v !== PAIRING_VERSION) return finish('incompatible');
    sent = sealForBridge(bridge.hardwareId, greeting, request, randomBytes);
    if (!sent) return giveUp();
    const { message } = sent;
    cancelTimer();
    cancelTimer = clock.after(REPLY_WAIT_MS, giveUp);
    // The greeting can arrive before `connect` has returned.
    Promise.resolve()
      .then(() => connecting)
      .then((link) => new MessageSender(link).send(message))
      .catch(giveUp);
  }

  function onPacket(packet: Uint8Array): void {
    const received = receiver.receive(packet);
    if (received === 'incomplete' || ending.signal.aborted) return;
    if (received === 'malformed') giveUp();
    else if ('sealed' in received.message) finish(sent?.openReply(received.message) ?? 'interrupted');
    else if (!sent) greeted(received.message);
  }

  const listener = { onPacket, onClose: giveUp };
  const connecting: Promise<Link> = radio.connect(bridge.deviceId, PAIRING_SERVICE, listener, ending.signal);
  connecting.catch(giveUp);

  const result = resultOf(await outcome);
  cancelTimer();
  ending.abort();
  (await connecting.catch(() => undefined))?.close();
  return result;
}
