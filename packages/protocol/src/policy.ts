import { sha256 } from '@noble/hashes/sha2.js';
import { hex } from '@scure/base';
import { type ByteReader, ByteWriter, fromBase64, readRecord, toBase64 } from './bytes';
import { SECOND_MS } from './ports';
import { mergeRevocations, NO_FLOOR, type Revocation, type RevocationFloor } from './revocations';
import { type LockKey, seal, unseal } from './seal';
import { ID_BYTES, type TimeSpan } from './vocabulary';

export const MAX_OPEN_INTERVALS = 128;
/** About three packets at the usual MTU, so that little is sent twice after an interruption. */
const REVOCATIONS_PER_PART = 20;

export interface LockSettings {
  /** A bolt relocks after this long, or never if 0. A strike's pulse lasts this long, or five seconds if 0. */
  autoRelockSec: number;
  /** A door that stands open this long raises an alert. 0 is off. */
  heldOpenSec: number;
  /** Secures the door, suspends opening hours, and lets only owners and admins unlock. */
  lockdown: boolean;
  /** When an access door stays released: opening hours less holidays. The earliest MAX_OPEN_INTERVALS are sent. */
  openIntervals: TimeSpan[];
}

/** From the server to the lock. Anyone may cache and deliver it. */
export interface Policy extends LockSettings {
  /** Starts at 1, and rises with every revocation and change of settings. */
  version: number;
  /** Of two policies with one version the later wins, so opening hours roll forward without a new version. */
  issuedAt: number;
  /** The lock adds these to those that it has, so each may be left out once its `until` has passed. */
  revocations: Revocation[];
  /** Revokes keys that the server cannot name, such as those issued after the backup that it was restored from. */
  floor?: RevocationFloor;
}

export interface PolicyStamp {
  version: number;
  issuedAt: number;
}

export interface PolicyPart extends PolicyStamp {
  /** Equal for policies of one version with the same revocations, so that any courier can resume another's. */
  digest: string;
  index: number;
  count: number;
  /** In the first part alone. */
  settings: LockSettings | null;
  floor: RevocationFloor;
  revocations: Revocation[];
}

const secondsUp = (time: number): number => Math.ceil(time / SECOND_MS);
const secondsDown = (time: number): number => Math.floor(time / SECOND_MS);
const readTime = (reader: ByteReader): number => reader.uint(4) * SECOND_MS;

function writeFloor(writer: ByteWriter, { version, until }: RevocationFloor): ByteWriter {
  return writer.uint(4, version).uint(4, secondsUp(until));
}

function readFloor(reader: ByteReader): RevocationFloor {
  return { version: reader.uint(4), until: readTime(reader) };
}

function encodeSettings(policy: Policy, floor: RevocationFloor): Uint8Array {
  const open = [...policy.openIntervals].sort((a, b) => a.start - b.start).slice(0, MAX_OPEN_INTERVALS);
  const writer = new ByteWriter()
    .uint(2, policy.autoRelockSec)
    .uint(2, policy.heldOpenSec)
    .flag(policy.lockdown);
  writer.list(open, ({ start, end }) => writer.uint(4, secondsUp(start)).uint(4, secondsDown(end)));
  return writeFloor(writer, floor).finish();
}

function encodeRevocations(revocations: Revocation[]): Uint8Array {
  const writer = new ByteWriter();
  return writer
    .list(revocations, (revocation) => writeFloor(writer.id(revocation.keyId), revocation))
    .finish();
}

/** Gives `version.issuedAt.part.part…`: at most about 55 KB, and under 100 bytes for a home. */
export function sealPolicy(lockKey: LockKey, policy: Policy): string {
  const { revocations, floor } = mergeRevocations({ ...policy, floor: policy.floor ?? NO_FLOOR });
  const bodies = [encodeSettings(policy, floor)];
  const hash = sha256.create().update(new ByteWriter().uint(4, policy.version).finish());
  for (let from = 0; from < revocations.length; from += REVOCATIONS_PER_PART) {
    const body = encodeRevocations(revocations.slice(from, from + REVOCATIONS_PER_PART));
    hash.update(body);
    bodies.push(body);
  }
  const digest = hex.encode(hash.digest().subarray(0, ID_BYTES));
  const issuedAt = Math.floor(policy.issuedAt);
  const parts = bodies.map((body, index) => {
    const head = new ByteWriter().uint(4, policy.version).uint(6, issuedAt).id(digest);
    return toBase64(seal(lockKey, 'policy', head.uint(1, index).uint(1, bodies.length).bytes(body).finish()));
  });
  return [policy.version, issuedAt, ...parts].join('.');
}

/** What a courier can see of a sealed policy. */
export function splitPolicy(sealed: string): PolicyStamp & { parts: string[] } {
  const [version, issuedAt, ...parts] = sealed.split('.');
  return { version: Number(version), issuedAt: Number(issuedAt), parts };
}

export function openPolicyPart(lockKey: LockKey, sealed: string): PolicyPart | undefined {
  return readRecord(unseal(lockKey, 'policy', fromBase64(sealed)), (reader) => {
    const head = {
      version: reader.uint(4),
      issuedAt: reader.uint(6),
      digest: reader.id(),
      index: reader.uint(1),
      count: reader.uint(1),
    };
    if (head.index > 0) {
      const revocations = reader.list(() => ({ keyId: reader.id(), ...readFloor(reader) }));
      return { ...head, settings: null, floor: NO_FLOOR, revocations };
    }
    const settings = {
      autoRelockSec: reader.uint(2),
      heldOpenSec: reader.uint(2),
      lockdown: reader.flag(),
      openIntervals: reader.list(() => ({ start: readTime(reader), end: readTime(reader) })),
    };
    return { ...head, settings, floor: readFloor(reader), revocations: [] };
  });
}

const RESTORE_EPOCH = Date.UTC(2025, 0, 1);

/**
 * A version above any that was handed out after the backup, found without asking the lock: versions rise
 * by far less than one a second. It fits a signed 32-bit column until 2093.
 */
export function versionAfterRestore(version: number, now: number): number {
  return Math.max(version + 1, secondsDown(now - RESTORE_EPOCH));
}
