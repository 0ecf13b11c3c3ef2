import { aessiv } from '@noble/ciphers/aes.js';
import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { ascii } from '@scure/base';

/** Shared by one lock and the server: an AES-SIV key, then an HMAC key. */
export type LockKey = Uint8Array;
export const LOCK_KEY_BYTES = 64;
const CIPHER_KEY_BYTES = 32;

export type SealedKind = 'ticket' | 'report' | 'update' | 'policy';

/** AES-SIV needs no nonce, which keeps a ticket short and leaves nothing to repeat after a power cut. */
function cipher(lockKey: LockKey, kind: SealedKind): ReturnType<typeof aessiv> {
  return aessiv(lockKey.slice(0, CIPHER_KEY_BYTES), ascii.decode(`smart-lock/1/${kind}`));
}

export function seal(lockKey: LockKey, kind: SealedKind, plain: Uint8Array): Uint8Array {
  return cipher(lockKey, kind).encrypt(plain);
}

export function unseal(
  lockKey: LockKey,
  kind: SealedKind,
  sealed: Uint8Array | undefined,
): Uint8Array | undefined {
  const opener = cipher(lockKey, kind);
  try {
    return sealed && opener.decrypt(sealed);
  } catch {
    return undefined;
  }
}

/** What a ticket's holder proves knowledge of. The lock derives it again from the ticket. */
export function ticketSecret(lockKey: LockKey, sealedTicket: Uint8Array): Uint8Array {
  return hmac(sha256, lockKey.subarray(CIPHER_KEY_BYTES), sealedTicket);
}
