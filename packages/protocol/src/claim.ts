import { x25519 } from '@noble/curves/ed25519.js';
import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes } from '@noble/hashes/utils.js';
import { ascii, hex } from '@scure/base';
import { ByteWriter, fromBase64, readRecord, toBase64 } from './bytes';
import type { RandomBytes } from './ports';
import { openReport, type Report } from './report';
import { LOCK_KEY_BYTES, type LockKey } from './seal';

export const X25519_BYTES = 32;
const HARDWARE_ID_BYTES = 10;

/** 20 hex digits. */
export function hardwareIdOf(publicKey: Uint8Array): string {
  return hex.encode(sha256(publicKey).subarray(0, HARDWARE_ID_BYTES));
}

export interface KeyPair {
  secretKey: Uint8Array;
  publicKey: Uint8Array;
}

export function generateKeyPair(randomBytes: RandomBytes): KeyPair {
  const secretKey = randomBytes(X25519_BYTES);
  return { secretKey, publicKey: x25519.getPublicKey(secretKey) };
}

/** Undefined for a key of the wrong length or of small order, which the library refuses. */
function deriveLockKey(
  agreements: [secretKey: Uint8Array, publicKey: Uint8Array][],
  offer: Uint8Array,
  head: Uint8Array,
): LockKey | undefined {
  try {
    const shared = agreements.map(([secretKey, publicKey]) => x25519.getSharedSecret(secretKey, publicKey));
    const salt = concatBytes(offer, head);
    return hkdf(sha256, concatBytes(...shared), salt, ascii.decode('smart-lock/1/claim'), LOCK_KEY_BYTES);
  } catch {
    return undefined;
  }
}

/** The server's first step. The offer goes to the lock; the secret stays, for `finishClaim`. */
export function beginClaim(randomBytes: RandomBytes): { offer: string; secret: Uint8Array } {
  const { secretKey, publicKey } = generateKeyPair(randomBytes);
  return { offer: toBase64(publicKey), secret: secretKey };
}

/** The lock's step. Its answer is `head`, a dot, and a report sealed under the new key. */
export function acceptOffer(
  identity: KeyPair,
  claimNumber: number,
  offer: string,
  randomBytes: RandomBytes,
): { lockKey: LockKey; head: string } | undefined {
  const offered = fromBase64(offer);
  if (!offered) return undefined;
  const fresh = generateKeyPair(randomBytes);
  const head = new ByteWriter()
    .bytes(identity.publicKey)
    .bytes(fresh.publicKey)
    .uint(4, claimNumber)
    .finish();
  const lockKey = deriveLockKey(
    [
      [identity.secretKey, offered],
      [fresh.secretKey, offered],
    ],
    offered,
    head,
  );
  return lockKey && { lockKey, head: toBase64(head) };
}

export interface Claim {
  hardwareId: string;
  /**
   * Rises with each claim of this hardware, across factory resets. The server must refuse a number below
   * the last that it saw, or an answer kept from an abandoned claim could close the real owner's record.
   * The same number again is the same claim, resumed.
   */
  claimNumber: number;
  lockKey: LockKey;
  report: Report;
}

/** The server's second step. Undefined unless the holder of the lock's private key answered this very offer. */
export function finishClaim(secret: Uint8Array, answer: string): Claim | undefined {
  const [headText = '', sealedReport = '', ...extra] = answer.split('.');
  const head = fromBase64(headText);
  const lock = readRecord(head, (reader) => ({
    publicKey: reader.bytes(X25519_BYTES),
    freshKey: reader.bytes(X25519_BYTES),
    claimNumber: reader.uint(4),
  }));
  if (!head || !lock || extra.length > 0) return undefined;
  const lockKey = deriveLockKey(
    [
      [secret, lock.publicKey],
      [secret, lock.freshKey],
    ],
    x25519.getPublicKey(secret),
    head,
  );
  const report = lockKey && openReport(lockKey, sealedReport);
  return (
    report && { hardwareId: hardwareIdOf(lock.publicKey), claimNumber: lock.claimNumber, lockKey, report }
  );
}
