import { ByteWriter, fromBase64, readRecord, toBase64 } from './bytes';
import { type LockKey, seal, unseal } from './seal';
import { COMMAND_DEADLINE_MS, KEY_ROLES, type KeyRole, LOCK_ACTIONS, type LockAction } from './vocabulary';

export interface RemoteCommand {
  nonce: string;
  action: LockAction;
  /** Written to the log, so that the event keeps its name even if the server loses the command. */
  keyId: string | null;
  /** The lock applies lockdown and opening hours by it. */
  role: KeyRole;
  /** The tap's deadline less the server's time now. The lock counts it from its challenge, which is earlier. */
  timeLeftMs: number;
}

/** From the server to the lock, in answer to one report. */
export interface Update {
  /** The report's. */
  challenge: string;
  now: number;
  /** The lock reports from here on, even if that is further back than before, as after a restore. */
  ackedSeq: number;
  /** Makes the lock forget its key and its log. */
  release?: boolean;
  command?: RemoteCommand | null;
}

export function sealUpdate(lockKey: LockKey, update: Update): string {
  const { command } = update;
  const writer = new ByteWriter()
    .id(update.challenge)
    .uint(6, Math.floor(update.now))
    .uint(4, update.ackedSeq)
    .flag(update.release ?? false)
    .flag(Boolean(command));
  if (command) {
    writer
      .id(command.nonce)
      .code(LOCK_ACTIONS, command.action)
      .id(command.keyId)
      .code(KEY_ROLES, command.role)
      .uint(2, Math.max(0, Math.min(COMMAND_DEADLINE_MS, Math.floor(command.timeLeftMs))));
  }
  return toBase64(seal(lockKey, 'update', writer.finish()));
}

export function openUpdate(lockKey: LockKey, sealed: string): Required<Update> | undefined {
  return readRecord(unseal(lockKey, 'update', fromBase64(sealed)), (reader) => ({
    challenge: reader.id(),
    now: reader.uint(6),
    ackedSeq: reader.uint(4),
    release: reader.flag(),
    command: reader.flag()
      ? {
          nonce: reader.id(),
          action: reader.code(LOCK_ACTIONS),
          keyId: reader.optionalId(),
          role: reader.code(KEY_ROLES),
          timeLeftMs: reader.uint(2),
        }
      : null,
  }));
}
