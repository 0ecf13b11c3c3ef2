import type { ByteReader, ByteWriter } from './bytes';
import {
  COMMAND_SOURCES,
  type CommandSource,
  LOCK_ACTIONS,
  type LockAction,
  type Refusal,
  REFUSALS,
  RUN_OUTCOMES,
  type RunOutcome,
} from './vocabulary';

const ENTRY_KINDS = ['command', 'moved', 'refused', 'alert', 'clock_set'] as const;
/** `unpowered`: the bolt was found elsewhere at power-up, so someone moved it by hand. */
export const MOVE_CAUSES = [
  'key',
  'thumb_turn',
  'keypad',
  'unpowered',
  'auto_relock',
  'opening_hours',
  'lockdown',
] as const;
export const LOCK_ALERTS = ['low_battery', 'held_open', 'forced_open', 'clock_lost'] as const;

export type MoveCause = (typeof MOVE_CAUSES)[number];
export type LockAlert = (typeof LOCK_ALERTS)[number];

interface Attempt {
  action: LockAction;
  source: CommandSource;
  keyId: string | null;
}

export type LockEvent =
  | ({ kind: 'command'; nonce: string; outcome: RunOutcome } & Attempt)
  | { kind: 'moved'; action: LockAction; cause: MoveCause; outcome: RunOutcome }
  /** `count` refusals, folded into one entry. With a null key id, they were several people's. */
  | ({ kind: 'refused'; reason: Refusal; count: number } & Attempt)
  | { kind: 'alert'; alert: LockAlert }
  /** The clock read `from` when it was set to the entry's time. */
  | { kind: 'clock_set'; from: number };

export type LogEntry = LockEvent & {
  /** Counts from 1 within a claim, without holes. An entry never changes once it has been reported. */
  seq: number;
  at: number;
  /** The clock was lost, and `at` is only the earliest that the event can have happened. */
  clockLost: boolean;
};

function writeAttempt(writer: ByteWriter, { action, source, keyId }: Attempt): ByteWriter {
  return writer.code(LOCK_ACTIONS, action).code(COMMAND_SOURCES, source).id(keyId);
}

function readAttempt(reader: ByteReader): Attempt {
  return {
    action: reader.code(LOCK_ACTIONS),
    source: reader.code(COMMAND_SOURCES),
    keyId: reader.optionalId(),
  };
}

export function writeLogEntry(writer: ByteWriter, entry: LogEntry): ByteWriter {
  writer.uint(4, entry.seq).uint(6, entry.at).flag(entry.clockLost).code(ENTRY_KINDS, entry.kind);
  switch (entry.kind) {
    case 'command':
      return writeAttempt(writer, entry).id(entry.nonce).code(RUN_OUTCOMES, entry.outcome);
    case 'moved':
      return writer
        .code(LOCK_ACTIONS, entry.action)
        .code(MOVE_CAUSES, entry.cause)
        .code(RUN_OUTCOMES, entry.outcome);
    case 'refused':
      return writeAttempt(writer, entry).code(REFUSALS, entry.reason).uint(4, entry.count);
    case 'alert':
      return writer.code(LOCK_ALERTS, entry.alert);
    case 'clock_set':
      return writer.uint(6, entry.from);
  }
}

function readEvent(reader: ByteReader): LockEvent {
  const kind = reader.code(ENTRY_KINDS);
  switch (kind) {
    case 'command':
      return { kind, ...readAttempt(reader), nonce: reader.id(), outcome: reader.code(RUN_OUTCOMES) };
    case 'moved':
      return {
        kind,
        action: reader.code(LOCK_ACTIONS),
        cause: reader.code(MOVE_CAUSES),
        outcome: reader.code(RUN_OUTCOMES),
      };
    case 'refused':
      return { kind, ...readAttempt(reader), reason: reader.code(REFUSALS), count: reader.uint(4) };
    case 'alert':
      return { kind, alert: reader.code(LOCK_ALERTS) };
    case 'clock_set':
      return { kind, from: reader.uint(6) };
  }
}

export function readLogEntry(reader: ByteReader): LogEntry {
  return { seq: reader.uint(4), at: reader.uint(6), clockLost: reader.flag(), ...readEvent(reader) };
}
