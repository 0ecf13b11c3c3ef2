import { base64urlnopad, hex } from '@scure/base';
import type { RandomBytes } from './ports';
import { ID_BYTES } from './vocabulary';

export const toBase64 = base64urlnopad.encode;

export function fromBase64(text: string): Uint8Array | undefined {
  try {
    return base64urlnopad.decode(text);
  } catch {
    return undefined;
  }
}

/** A fresh nonce or key id. */
export function randomId(randomBytes: RandomBytes): string {
  return hex.encode(randomBytes(ID_BYTES));
}

/** Builds a big-endian record. A value that does not fit its field is a RangeError, never cut short. */
export class ByteWriter {
  private readonly written: number[] = [];

  uint(size: number, value: number): this {
    if (!Number.isSafeInteger(value) || value < 0 || value >= 256 ** size) {
      throw new RangeError(`${value} does not fit in ${size} bytes`);
    }
    for (let place = size - 1; place >= 0; place--) this.written.push(Math.floor(value / 256 ** place) % 256);
    return this;
  }

  flag(value: boolean): this {
    return this.uint(1, Number(value));
  }

  code<T>(values: readonly T[], value: T): this {
    return this.uint(1, values.indexOf(value));
  }

  /** A nonce or key id. Null is written as zeros. */
  id(value: string | null): this {
    const bytes = value === null ? new Uint8Array(ID_BYTES) : hex.decode(value);
    if (bytes.length !== ID_BYTES) throw new RangeError(`An id has ${ID_BYTES * 2} hex digits`);
    return this.bytes(bytes);
  }

  bytes(value: Uint8Array): this {
    for (const byte of value) this.written.push(byte);
    return this;
  }

  list<T>(items: readonly T[], write: (item: T) => void): this {
    this.uint(1, items.length);
    for (const item of items) write(item);
    return this;
  }

  finish(): Uint8Array {
    return Uint8Array.from(this.written);
  }
}

class MalformedRecord extends Error {}

export class ByteReader {
  private offset = 0;

  constructor(private readonly source: Uint8Array) {}

  get remaining(): number {
    return this.source.length - this.offset;
  }

  bytes(size: number): Uint8Array {
    if (size < 0 || size > this.remaining) throw new MalformedRecord();
    this.offset += size;
    return this.source.subarray(this.offset - size, this.offset);
  }

  uint(size: number, max = Number.MAX_SAFE_INTEGER): number {
    const value = this.bytes(size).reduce((sum, byte) => sum * 256 + byte, 0);
    if (value > max) throw new MalformedRecord();
    return value;
  }

  flag(): boolean {
    return this.uint(1, 1) === 1;
  }

  code<T>(values: readonly T[]): T {
    const value = values[this.uint(1)];
    if (value === undefined) throw new MalformedRecord();
    return value;
  }

  id(): string {
    return hex.encode(this.bytes(ID_BYTES));
  }

  optionalId(): string | null {
    const id = this.id();
    return /^0+$/.test(id) ? null : id;
  }

  list<T>(read: () => T): T[] {
    return Array.from({ length: this.uint(1) }, read);
  }
}

/** Reads a whole record. One that is absent, cut short, too long or holds an unknown code gives undefined. */
export function readRecord<T>(bytes: Uint8Array | undefined, read: (reader: ByteReader) => T): T | undefined {
  if (!bytes) return undefined;
  const reader = new ByteReader(bytes);
  try {
    const record = read(reader);
    return reader.remaining === 0 ? record : undefined;
  } catch (error) {
    if (error instanceof MalformedRecord) return undefined;
    throw error;
  }
}
