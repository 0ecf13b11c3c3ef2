import { hash, verify } from '@node-rs/argon2';
import type { RandomBytes } from '@smart-lock/protocol';
import type { HoldTime } from '../platform/engine';

export interface PasswordCost {
  /** In KiB. */
  memoryCost: number;
  timeCost: number;
}

const STANDARD_COST: PasswordCost = { memoryCost: 19 * 1024, timeCost: 2 };

export interface Passwords {
  hash(password: string): Promise<string>;
  /** Takes as long for an account that has no password, or does not exist, as for one that does. */
  matches(passwordHash: string | null | undefined, password: string): Promise<boolean>;
}

/** Argon2id, which is the library's default algorithm. */
export function createPasswords(
  randomBytes: RandomBytes,
  holdTime: HoldTime,
  cost = STANDARD_COST,
): Passwords {
  // Keyboards spell the same accented letter in different ways.
  const normalize = (password: string): string => password.normalize('NFKC');
  const passwords: Passwords = {
    hash: (password) =>
      holdTime(hash(normalize(password), { ...cost, parallelism: 1, salt: randomBytes(16) })),
    async matches(passwordHash, password) {
      if (passwordHash) return holdTime(verify(passwordHash, normalize(password)));
      await passwords.hash(password);
      return false;
    },
  };
  return passwords;
}
