import { rngChacha8 } from '@noble/ciphers/chacha.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';
import type { RandomBytes } from '@smart-lock/protocol';

/** Repeatable randomness for simulations. Its keys are only as secret as its seed. */
export class SeededRandom {
  readonly bytes: RandomBytes;

  constructor(private readonly seed: string | number) {
    const stream = rngChacha8(sha256(utf8ToBytes(String(seed))));
    this.bytes = (length) => stream.randomBytes(length);
  }

  /** A stream of its own, so that one part's draws do not shift another's. */
  fork(name: string): SeededRandom {
    return new SeededRandom(`${this.seed}/${name}`);
  }

  /** From 0 up to, but not including, 1. */
  fraction(): number {
    return this.bytes(6).reduce((sum, byte) => (sum + byte) / 256, 0);
  }

  /** Both ends included. */
  int(min: number, max: number): number {
    return min + Math.floor(this.fraction() * (max - min + 1));
  }

  chance(probability: number): boolean {
    return probability > 0 && this.fraction() < probability;
  }

  pick<T>(items: readonly T[]): T {
    const item = items[this.int(0, items.length - 1)];
    if (item === undefined) throw new RangeError('There is nothing to pick from');
    return item;
  }
}
