import { aessiv } from '@noble/ciphers/aes.js';
import { x25519 } from '@noble/curves/ed25519.js';
import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes } from '@noble/hashes/utils.js';
import { ascii, base64urlnopad, utf8 } from '@scure/base';
import type { z } from 'zod';
import { generateKeyPair, hardwareIdOf, type KeyPair } from '../claim';
import type { RandomBytes } from '../ports';
import {
  PAIRING_VERSION,
  pairingReply,
  pairingRequest,
  type PairingGreeting,
  type PairingReply,
  type PairingRequest,
  type SealedReply,
  type SealedRequest,
} from './messages';

const KEY_BYTES = 32;
/** Padding keeps the length of the Wi-Fi password off the air. */
const PADDED_TO = 256;

type Direction = 'request' | 'reply';

interface Channel {
  seal(direction: Direction, message: object): string;
  open<Message>(direction: Direction, schema: z.ZodType<Message>, sealed: string): Message | undefined;
}

/** Keys and boxes come from the air, and the libraries throw at a bad one. */
function attempt<Result>(task: () => Result | undefined): Result | undefined {
  try {
    return task();
  } catch {
    return undefined;
  }
}

function channelOf(shared: Uint8Array[], greeting: PairingGreeting, phoneKey: string): Channel {
  const transcript = ascii.decode(greeting.key + greeting.fresh + phoneKey);
  const key = hkdf(
    sha256,
    concatBytes(...shared),
    transcript,
    ascii.decode('smart-lock/1/pairing'),
    KEY_BYTES,
  );
  return {
    seal(direction, message) {
      const json = utf8.decode(JSON.stringify(message));
      const padded = new Uint8Array(Math.ceil(json.length / PADDED_TO) * PADDED_TO).fill(0x20);
      padded.set(json);
      return base64urlnopad.encode(aessiv(key, ascii.decode(direction)).encrypt(padded));
    },
    open: (direction, schema, sealed) =>
      attempt(() => {
        const padded = aessiv(key, ascii.decode(direction)).decrypt(base64urlnopad.decode(sealed));
        return schema.parse(JSON.parse(utf8.encode(padded)));
      }),
  };
}

export interface OpenedRequest {
  request: PairingRequest;
  sealReply(reply: PairingReply): SealedReply;
}

/** The bridge's side of one connection. A request sealed for any other connection does not open. */
export function greetPhone(
  identity: KeyPair,
  randomBytes: RandomBytes,
): { greeting: PairingGreeting; open(message: SealedRequest): OpenedRequest | undefined } {
  const fresh = generateKeyPair(randomBytes);
  const greeting = {
    v: PAIRING_VERSION,
    key: base64urlnopad.encode(identity.publicKey),
    fresh: base64urlnopad.encode(fresh.publicKey),
  };
  return {
    greeting,
    open: ({ key, sealed }) =>
      attempt(() => {
        const phoneKey = base64urlnopad.decode(key);
        const shared = [identity, fresh].map(({ secretKey }) => x25519.getSharedSecret(secretKey, phoneKey));
        const channel = channelOf(shared, greeting, key);
        const request = channel.open('request', pairingRequest, sealed);
        return request && { request, sealReply: (reply) => ({ sealed: channel.seal('reply', reply) }) };
      }),
  };
}

/** The phone's side. Undefined unless the greeting holds the key of the bridge that the user chose. */
export function sealForBridge(
  hardwareId: string,
  greeting: PairingGreeting,
  request: PairingRequest,
  randomBytes: RandomBytes,
): { message: SealedRequest; openReply(reply: SealedReply): PairingReply | undefined } | undefined {
  return attempt(() => {
    const lasting = base64urlnopad.decode(greeting.key);
    if (hardwareIdOf(lasting) !== hardwareId) return undefined;
    const own = generateKeyPair(randomBytes);
    const key = base64urlnopad.encode(own.publicKey);
    const shared = [lasting, base64urlnopad.decode(greeting.fresh)].map((theirs) =>
      x25519.getSharedSecret(own.secretKey, theirs),
    );
    const channel = channelOf(shared, greeting, key);
    return {
      message: { key, sealed: channel.seal('request', request) },
      openReply: ({ sealed }) => channel.open('reply', pairingReply, sealed),
    };
  });
}
