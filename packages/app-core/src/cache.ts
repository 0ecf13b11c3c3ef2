import type { z } from 'zod';
import type { StoragePort } from './ports';

const NAMESPACE = 'smart-lock.';
/** The format's version is part of each key, so an older release neither reads nor overwrites a newer one's data. */
const PREFIX = `${NAMESPACE}v1.`;

export function parseJson<Value>(schema: z.ZodType<Value>, text: string | null): Value | undefined {
  if (text === null) return undefined;
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

/** One durable value. Each is checked and stored by itself, so damage to one costs no other. */
export interface Slot<Value> {
  /** The fallback when the value is missing or damaged. */
  get(): Value;
  /** False if it could not be stored. It then lasts until the app ends. */
  set(value: Value): boolean;
  remove(): void;
}

export class Cache {
  private readonly values = new Map<string, unknown>();

  constructor(
    private readonly storage: StoragePort,
    private readonly onError: (error: unknown) => void,
  ) {}

  slot<Value>(name: string, schema: z.ZodType<Value>, fallback: NoInfer<Value>): Slot<Value> {
    const key = PREFIX + name;
    return {
      get: () => {
        if (!this.values.has(key)) {
          const stored = parseJson(schema, this.attempt(() => this.storage.get(key)) ?? null);
          this.values.set(key, stored === undefined ? fallback : stored);
        }
        return this.values.get(key) as Value;
      },
      set: (value) => {
        this.values.set(key, value);
        const write = (): boolean => {
          this.storage.set(key, JSON.stringify(value));
          return true;
        };
        return this.attempt(write) ?? false;
      },
      remove: () => this.removeKey(key),
    };
  }

  /** Whether anything is stored under the name, readable or not. */
  has(name: string): boolean {
    return this.attempt(() => this.storage.get(PREFIX + name)) !== null;
  }

  /** The rest of each stored name that starts with `prefix`. */
  namesAfter(prefix: string): string[] {
    const start = PREFIX + prefix;
    return this.keys().flatMap((key) => (key.startsWith(start) ? key.slice(start.length) : []));
  }

  /** Erases what any release has stored, but for the names given. */
  clear(except: string[]): void {
    const kept = except.map((name) => PREFIX + name);
    for (const key of new Set([...this.keys(), ...this.values.keys()])) {
      if (key.startsWith(NAMESPACE) && !kept.includes(key)) this.removeKey(key);
    }
  }

  private keys(): string[] {
    return this.attempt(() => this.storage.keys()) ?? [];
  }

  private removeKey(key: string): void {
    this.values.delete(key);
    this.attempt(() => this.storage.remove(key));
  }

  /** A full or broken disk must not keep anyone from their door. */
  private attempt<Result>(action: () => Result): Result | undefined {
    try {
      return action();
    } catch (error) {
      this.onError(error);
      return undefined;
    }
  }
}
