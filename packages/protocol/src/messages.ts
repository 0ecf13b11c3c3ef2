import { z } from 'zod';
import { SECOND_MS } from './ports';
import { DOOR_POSITIONS, LOCK_ACTIONS, LOCK_STATES, REFUSALS } from './vocabulary';

/** A lock that is still at work says so this often, so that a client can tell a slow motor from a lost reply. */
export const KEEP_ALIVE_MS = SECOND_MS;
/** About six packets at the usual MTU. */
export const MAX_ENTRIES_PER_REPORT = 24;

const uint32 = z.int().min(0).max(0xffffffff);
const challenge = z.string().regex(/^[\w-]{22}$/);

const commandRequest = z.object({
  cmd: z.enum([...LOCK_ACTIONS, 'status']),
  nonce: z.string().regex(/^[0-9a-f]{16}$/),
  token: z.string(),
});

/** What a client writes. All but commands carry an `id`, which their reply repeats. */
export const lockRequest = z.discriminatedUnion('cmd', [
  commandRequest,
  z.object({ cmd: z.literal('report'), id: uint32, after: uint32.optional(), limit: uint32.optional() }),
  z.object({ cmd: z.literal('update'), id: uint32, update: z.string() }),
  z.object({ cmd: z.literal('policy'), id: uint32, part: z.string() }),
  z.object({ cmd: z.literal('claim'), id: uint32, offer: z.string() }),
]);

const greeting = z.object({ hello: uint32, lock: z.string(), clock: z.boolean(), challenge });

const commandReply = z.object({
  ok: z.boolean(),
  err: z.enum(['unauthorized', 'jammed', 'interrupted', 'malformed']).optional(),
  why: z.enum(REFUSALS).optional(),
  state: z.enum(LOCK_STATES).optional(),
  battery: z.int().min(0).max(100).optional(),
  door: z.enum(DOOR_POSITIONS).optional(),
  pulse: z.boolean().optional(),
  seq: uint32.optional(),
  ago: z.int().min(0).max(0xfffe).optional(),
  next: challenge,
  mac: z.string().optional(),
});

/** Beside the sealed report stand hints for the courier. Altering them can only make a sync stop or repeat. */
const reportReply = z.object({
  id: uint32,
  report: z.string(),
  /** How many entries it holds, the number of the last, and whether the lock has newer ones. */
  entries: uint32,
  upTo: uint32,
  more: z.boolean(),
  /** The newest complete policy's version and time of issue. */
  policy: z.tuple([uint32, z.int()]),
  news: uint32,
  /** `command`: it tells what became of a remote command. `release`: it is the lock's last. */
  confirms: z.enum(['command', 'release']).optional(),
});

const courierReply = z.union([
  reportReply,
  z.object({ id: uint32, want: uint32 }),
  z.object({ id: uint32, answer: z.string() }),
  z.object({ id: uint32, err: z.enum(['rejected', 'unclaimed', 'claimed', 'window_closed', 'failed']) }),
]);

/** What a lock notifies. */
export const lockMessage = z.union([
  commandReply,
  greeting,
  courierReply,
  z.strictObject({ news: uint32 }),
  z.strictObject({ wait: z.literal(true) }),
]);

type WithoutId<T> = T extends unknown ? Omit<T, 'id'> : never;

export type LockRequest = z.infer<typeof lockRequest>;
export type LockMessage = z.infer<typeof lockMessage>;
export type Greeting = z.infer<typeof greeting>;
export type CommandRequest = z.infer<typeof commandRequest>;
export type CommandReply = z.infer<typeof commandReply>;
export type CourierRequest = WithoutId<Exclude<LockRequest, CommandRequest>>;
export type CourierReply = WithoutId<z.infer<typeof courierReply>>;
export type ReportReply = WithoutId<z.infer<typeof reportReply>>;
