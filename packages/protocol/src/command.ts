import { concatBytes, equalBytes } from '@noble/ciphers/utils.js';
import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { ascii } from '@scure/base';
import { ByteWriter, fromBase64, readRecord, toBase64 } from './bytes';
import type { CommandReply, CommandRequest } from './messages';
import type { RandomBytes } from './ports';
import { COMMAND_RESULTS, type CommandResult } from './report';
import { type LockKey, ticketSecret } from './seal';
import { type Credential, openTicket, type Ticket } from './ticket';
import {
  DOOR_POSITIONS,
  LOCK_ACTIONS,
  LOCK_STATES,
  type LockReading,
  TAP_SOURCES,
  type TapSource,
} from './vocabulary';

const CHALLENGE_BYTES = 16;
const MAC_BYTES = 16;
const TIME_LEFT_BYTES = 3;
const MAX_TIME_LEFT_MS = 256 ** TIME_LEFT_BYTES - 1;
const COMMANDS = [...LOCK_ACTIONS, 'status'] as const;
const PURPOSE = { proof: 1, reply: 2 };
const NOT_RECENTLY = 0xffff;

export interface Command {
  cmd: CommandRequest['cmd'];
  nonce: string;
  source: TapSource;
  /** Until the tap's deadline, counted from the challenge. */
  timeLeftMs: number;
}

/** A reading that the lock has vouched for with its MAC. */
export interface VerifiedReading extends LockReading {
  /** The lock's newest log number: of two readings, the one with the higher is the later. */
  seq: number;
  /** Since anyone last unlocked it, by any means. Null if that was over an hour ago. */
  unlockedAgoSec: number | null;
}

export interface Answer {
  result: CommandResult;
  reading: VerifiedReading | undefined;
}

/** Binds a reply to the one request that it answers. */
export interface ReplyKey {
  secret: Uint8Array;
  proof: Uint8Array;
}

export function newChallenge(randomBytes: RandomBytes): string {
  return toBase64(randomBytes(CHALLENGE_BYTES));
}

function mac(secret: Uint8Array, writer: ByteWriter): Uint8Array {
  return hmac(sha256, secret, writer.finish()).subarray(0, MAC_BYTES);
}

function writeTerms(writer: ByteWriter, { source, timeLeftMs }: Command): ByteWriter {
  return writer.code(TAP_SOURCES, source).uint(TIME_LEFT_BYTES, timeLeftMs);
}

function prove(secret: Uint8Array, challenge: string, command: Command): Uint8Array {
  const writer = new ByteWriter().uint(1, PURPOSE.proof).bytes(ascii.decode(challenge));
  return mac(secret, writeTerms(writer.id(command.nonce).code(COMMANDS, command.cmd), command));
}

/** The phone's half. A credential that is damaged gives a request that the lock will not recognise. */
export function signCommand(
  credential: Credential,
  challenge: string,
  asked: Command,
): { request: CommandRequest; replyKey: ReplyKey } {
  const command = {
    ...asked,
    timeLeftMs: Math.max(0, Math.min(MAX_TIME_LEFT_MS, Math.floor(asked.timeLeftMs))),
  };
  const secret = fromBase64(credential.secret) ?? new Uint8Array();
  const ticket = fromBase64(credential.token) ?? new Uint8Array();
  const proof = prove(secret, challenge, command);
  const token = toBase64(concatBytes(ticket, writeTerms(new ByteWriter(), command).finish(), proof));
  return { request: { cmd: command.cmd, nonce: command.nonce, token }, replyKey: { secret, proof } };
}

/** The lock's half. Undefined unless a holder of one of its tickets made this request for this challenge. */
export function verifyCommand(
  lockKey: LockKey,
  challenge: string,
  { cmd, nonce, token }: CommandRequest,
): { command: Command; ticket: Ticket; replyKey: ReplyKey } | undefined {
  const parts = readRecord(fromBase64(token), (reader) => ({
    sealed: reader.bytes(reader.remaining - 1 - TIME_LEFT_BYTES - MAC_BYTES),
    command: { cmd, nonce, source: reader.code(TAP_SOURCES), timeLeftMs: reader.uint(TIME_LEFT_BYTES) },
    proof: reader.bytes(MAC_BYTES),
  }));
  if (!parts) return undefined;
  const { sealed, command, proof } = parts;
  const secret = ticketSecret(lockKey, sealed);
  if (!equalBytes(proof, prove(secret, challenge, command))) return undefined;
  const ticket = openTicket(lockKey, sealed);
  return ticket && { command, ticket, replyKey: { secret, proof } };
}

function replyMac({ secret, proof }: ReplyKey, { result, reading }: Answer, next: string): Uint8Array {
  const writer = new ByteWriter().uint(1, PURPOSE.reply).bytes(proof).bytes(ascii.decode(next));
  writer.code(COMMAND_RESULTS, result);
  if (reading) {
    writer
      .code(LOCK_STATES, reading.state)
      .uint(1, reading.batteryPct)
      .code(DOOR_POSITIONS, reading.door)
      .flag(reading.pulsing)
      .uint(4, reading.seq)
      .uint(2, reading.unlockedAgoSec ?? NOT_RECENTLY);
  }
  return mac(secret, writer);
}

function verdict(result: CommandResult): Pick<CommandReply, 'ok' | 'err' | 'why'> {
  if (result === 'done') return { ok: true };
  if (result === 'jammed' || result === 'interrupted') return { ok: false, err: result };
  return { ok: false, err: 'unauthorized', why: result };
}

export function signReply(replyKey: ReplyKey, answer: Answer, next: string): CommandReply {
  const { reading } = answer;
  return {
    ...verdict(answer.result),
    ...(reading && {
      state: reading.state,
      battery: reading.batteryPct,
      door: reading.door === 'no_sensor' ? undefined : reading.door,
      pulse: reading.pulsing || undefined,
      seq: reading.seq,
      ago: reading.unlockedAgoSec ?? undefined,
    }),
    next,
    mac: toBase64(replyMac(replyKey, answer, next)),
  };
}

/** Undefined unless the lock gave exactly this answer to exactly that request. */
export function verifyReply(replyKey: ReplyKey, reply: CommandReply): Answer | undefined {
  const { err, state, battery = 0, door = 'no_sensor', pulse = false, seq = 0, ago = null } = reply;
  const failure = err === 'jammed' || err === 'interrupted' ? err : reply.why;
  const result = reply.ok ? 'done' : failure;
  const claimedMac = fromBase64(reply.mac ?? '');
  if (!result || !claimedMac) return undefined;
  const reading = state && { state, batteryPct: battery, door, pulsing: pulse, seq, unlockedAgoSec: ago };
  const answer: Answer = { result, reading };
  return equalBytes(claimedMac, replyMac(replyKey, answer, reply.next)) ? answer : undefined;
}
