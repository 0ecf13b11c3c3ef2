import { ByteWriter, fromBase64, readRecord, toBase64 } from './bytes';
import { type LogEntry, readLogEntry, writeLogEntry } from './log-entry';
import { type LockKey, seal, unseal } from './seal';
import {
  DOOR_POSITIONS,
  LOCK_STATES,
  LOCK_TYPES,
  type LockReading,
  type LockType,
  REFUSALS,
} from './vocabulary';

export const COMMAND_RESULTS = ['done', 'jammed', 'interrupted', ...REFUSALS] as const;
export type CommandResult = (typeof COMMAND_RESULTS)[number];

/** From the lock to the server. */
export interface Report extends LockReading {
  type: LockType;
  /** Higher in every later report of a claim, whatever the clock does. It needs 53 bits. */
  order: number;
  /** The lock's time when it made the report, or null while its clock is lost. */
  at: number | null;
  /** For `sealUpdate`. The lock takes one answer, on the same connection, for ten seconds. */
  challenge: string;
  /** The newest policy that the lock holds in full. */
  policyVersion: number;
  /** The lock has obeyed a release and forgotten the key. This is its last report. */
  released: boolean;
  /** What became of the remote command that came over this connection, even if its nonce had run before. */
  command: { nonce: string; result: CommandResult } | null;
  /** Entries below this number have been overwritten. */
  oldestSeq: number;
  /** The newest entry that the lock holds. Later reports bring any that are not in this one. */
  newestSeq: number;
  /** Consecutive entries. */
  entries: LogEntry[];
}

export function sealReport(lockKey: LockKey, report: Report): string {
  const writer = new ByteWriter()
    .code(LOCK_TYPES, report.type)
    .uint(7, report.order)
    .uint(6, report.at ?? 0)
    .id(report.challenge)
    .code(LOCK_STATES, report.state)
    .uint(1, report.batteryPct)
    .code(DOOR_POSITIONS, report.door)
    .flag(report.pulsing)
    .uint(4, report.policyVersion)
    .flag(report.released)
    .flag(report.command !== null);
  if (report.command) writer.id(report.command.nonce).code(COMMAND_RESULTS, report.command.result);
  writer.uint(4, report.oldestSeq).uint(4, report.newestSeq);
  writer.list(report.entries, (entry) => writeLogEntry(writer, entry));
  return toBase64(seal(lockKey, 'report', writer.finish()));
}

/** Undefined for anything that this lock did not seal, under this claim, exactly so. */
export function openReport(lockKey: LockKey, sealed: string): Report | undefined {
  return readRecord(unseal(lockKey, 'report', fromBase64(sealed)), (reader) => ({
    type: reader.code(LOCK_TYPES),
    order: reader.uint(7),
    at: reader.uint(6) || null,
    challenge: reader.id(),
    state: reader.code(LOCK_STATES),
    batteryPct: reader.uint(1, 100),
    door: reader.code(DOOR_POSITIONS),
    pulsing: reader.flag(),
    policyVersion: reader.uint(4),
    released: reader.flag(),
    command: reader.flag() ? { nonce: reader.id(), result: reader.code(COMMAND_RESULTS) } : null,
    oldestSeq: reader.uint(4),
    newestSeq: reader.uint(4),
    entries: reader.list(() => readLogEntry(reader)),
  }));
}

export interface LogProgress {
  ackedSeq: number;
  /** Entries that the lock overwrote before the server had acknowledged them. Each gap is given once. */
  gap: { fromSeq: number; toSeq: number } | null;
}

/** How far the server may acknowledge the log, once it has stored this report's entries. */
export function advanceLog(ackedSeq: number, report: Report): LogProgress {
  const lostUpTo = report.oldestSeq - 1;
  const gap = lostUpTo > ackedSeq ? { fromSeq: ackedSeq + 1, toSeq: lostUpTo } : null;
  let contiguous = Math.max(ackedSeq, lostUpTo);
  for (const { seq } of report.entries) if (seq === contiguous + 1) contiguous = seq;
  return { ackedSeq: contiguous, gap };
}
