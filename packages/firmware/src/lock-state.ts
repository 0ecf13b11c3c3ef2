import {
  ByteWriter,
  fromBase64,
  LOCK_KEY_BYTES,
  LOCK_STATES,
  type LogEntry,
  type RandomBytes,
  readLogEntry,
  readRecord,
  toBase64,
  writeLogEntry,
  X25519_BYTES,
} from '@smart-lock/protocol';
import { z } from 'zod';

const decoded = <T>(decode: (bytes: Uint8Array | undefined) => T | undefined): z.ZodType<T> =>
  z.string().transform((text, context) => {
    const value = decode(fromBase64(text));
    if (value === undefined) context.addIssue('Cannot be decoded');
    return value ?? z.NEVER;
  });

const key = (length: number): z.ZodType<Uint8Array> =>
  decoded((bytes) => (bytes?.length === length ? bytes : undefined));

const claimSchema = z.object({
  key: key(LOCK_KEY_BYTES),
  /** Kept so that the same offer gets the same answer. */
  offer: z.string(),
  head: z.string(),
  /** The server has shown that it holds the key. Until then another claim can take this one's place. */
  confirmed: z.boolean(),
  ackedSeq: z.int(),
  log: z.array(decoded((bytes) => readRecord(bytes, readLogEntry))),
});

export const lockStateSchema = z.object({
  secretKey: key(X25519_BYTES),
  boots: z.int(),
  claimNumber: z.int(),
  claim: claimSchema.nullable(),
  /** The report that confirms a release, kept for a server that has not heard it yet. */
  farewell: z.string().nullable(),
  news: z.int(),
  lastKnownTime: z.int(),
  clockLost: z.boolean(),
  /** `unknown` while the motor runs. */
  lastState: z.enum(LOCK_STATES),
  batteryLow: z.boolean(),
  /** Someone locked up early: opening hours do not release the door before this time. */
  securedUntil: z.int(),
});

export type LockStateRecord = z.output<typeof lockStateSchema>;
export type ClaimRecord = z.output<typeof claimSchema>;

export function factoryState(randomBytes: RandomBytes): LockStateRecord {
  return {
    secretKey: randomBytes(X25519_BYTES),
    boots: 0,
    claimNumber: 0,
    claim: null,
    farewell: null,
    news: 0,
    lastKnownTime: 0,
    clockLost: false,
    lastState: 'unknown',
    batteryLow: false,
    securedUntil: 0,
  };
}

/** The whole log is written before each motor run, so each entry is encoded only once. */
const encodedEntries = new WeakMap<LogEntry, string>();

function encodeEntry(entry: LogEntry): string {
  const text = encodedEntries.get(entry) ?? toBase64(writeLogEntry(new ByteWriter(), entry).finish());
  encodedEntries.set(entry, text);
  return text;
}

export function encodeLockState(state: LockStateRecord): object {
  const { secretKey, claim } = state;
  return {
    ...state,
    secretKey: toBase64(secretKey),
    claim: claim && { ...claim, key: toBase64(claim.key), log: claim.log.map(encodeEntry) },
  };
}
