import { hash } from 'node:crypto';
import type { RandomBytes } from '@smart-lock/protocol';
import { v4 } from 'uuid';

/** Tells an API key from a sign-in token, so that each is looked up in one place only. */
export const API_KEY_PREFIX = 'slk_';

/** A bearer secret of 256 bits. Store only its `hashSecret`. */
export function newSecret(randomBytes: RandomBytes, prefix = ''): string {
  return prefix + Buffer.from(randomBytes(32)).toString('base64url');
}

/** Random secrets cannot be guessed, so a fast hash is enough to make a stolen table useless. */
export function hashSecret(secret: string): Buffer {
  return hash('sha256', secret, 'buffer');
}

/** The same hash as a `bytea` literal, which costs a hot read less to make than a Buffer does. */
export function hashSecretForSql(secret: string): string {
  return `\\x${hash('sha256', secret)}`;
}

/** A version 4 UUID. */
export function newUuid(randomBytes: RandomBytes): string {
  return v4({ random: randomBytes(16) });
}
