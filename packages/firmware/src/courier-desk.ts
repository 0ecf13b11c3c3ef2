import {
  acceptOffer,
  COMMAND_DEADLINE_MS,
  type CourierReply,
  type CourierRequest,
  MAX_ENTRIES_PER_REPORT,
  openPolicyPart,
  openUpdate,
  randomId,
  type Report,
  type ReportReply,
  sealReport,
  type Update,
} from '@smart-lock/protocol';
import { type Challenge, execute } from './commands';
import type { Lock } from './lock';
import type { ClaimRecord } from './lock-state';
import { CLOCK_STEP_MS } from './lock-time';

/** An older update could set the clock back by as long as its courier sat on it. */
const UPDATE_WINDOW_MS = COMMAND_DEADLINE_MS;
/** A tap may start a sync of its own while another is waiting for the server. */
const MAX_OPEN_CHALLENGES = 4;
const REPORTS_PER_BOOT = 2 ** 32;

/** Numbers reports across connections and power cuts without a write for each. */
export function reportNumbers(boots: number): () => number {
  let last = boots * REPORTS_PER_BOOT;
  return () => ++last;
}

/** One connection's share of claims and syncs. Its client needs no key: all that passes is sealed. */
export class CourierDesk {
  private challenges: Challenge[] = [];
  private lastCommand: Report['command'] = null;

  constructor(
    private readonly lock: Lock,
    private readonly nextOrder: () => number,
  ) {}

  async answer(request: CourierRequest): Promise<CourierReply> {
    const { motor, memory } = this.lock;
    const reply = await motor.turns.take(() => this.dispatch(request));
    // Outside the turn, so that no tap waits for it: nothing is reported that a power cut could still undo.
    await Promise.all([memory.record.flush(), memory.policy.record.flush()]);
    return reply;
  }

  private dispatch(request: CourierRequest): CourierReply | Promise<CourierReply> {
    if (request.cmd === 'claim') return this.claim(request.offer);
    const { claim, farewell } = this.lock.memory.state;
    if (!claim)
      return farewell && request.cmd === 'report' ? this.lastReport(farewell) : { err: 'unclaimed' };
    if (request.cmd === 'report') return this.report(claim, request);
    if (request.cmd === 'policy') return this.policy(claim, request.part);
    return this.update(claim, request.update);
  }

  private async claim(offer: string): Promise<CourierReply> {
    const { lock } = this;
    const { state } = lock.memory;
    let { claim } = state;
    if (claim?.offer !== offer) {
      if (lock.isClaimed) return { err: 'claimed' };
      if (!lock.isClaimWindowOpen) return { err: 'window_closed' };
      const accepted = acceptOffer(lock.identity, state.claimNumber + 1, offer, lock.ports.randomBytes);
      if (!accepted) return { err: 'rejected' };
      claim = { key: accepted.lockKey, head: accepted.head, offer, confirmed: false, ackedSeq: 0, log: [] };
      await lock.replaceClaim(claim);
    }
    return { answer: `${claim.head}.${this.report(claim, { limit: 0 }).report}` };
  }

  private report(
    claim: ClaimRecord,
    { after = 0, limit = MAX_ENTRIES_PER_REPORT, released = false } = {},
  ): ReportReply {
    const { ports, memory } = this.lock;
    const { log, policy } = memory;
    const now = memory.time.now();
    const challenge = { value: randomId(ports.randomBytes), issuedAt: ports.clock.monotonic() };
    this.challenges = [challenge, ...this.challenges].slice(0, MAX_OPEN_CHALLENGES);

    const from = after > log.newestSeq ? claim.ackedSeq : Math.max(after, claim.ackedSeq);
    const entries = log.after(from).slice(0, Math.min(limit, MAX_ENTRIES_PER_REPORT));
    const upTo = entries.at(-1)?.seq ?? from;
    const report = sealReport(claim.key, {
      ...this.lock.reading(),
      type: ports.type,
      order: this.nextOrder(),
      at: now.lost ? null : now.time,
      challenge: challenge.value,
      policyVersion: policy.current.version,
      released,
      command: this.lastCommand,
      oldestSeq: log.oldestSeq,
      newestSeq: log.newestSeq,
      entries,
    });
    return {
      report,
      entries: entries.length,
      upTo,
      more: upTo < log.newestSeq,
      policy: [policy.current.version, policy.current.settingsIssuedAt],
      news: memory.state.news,
    };
  }

  private lastReport(report: string): ReportReply {
    const { news } = this.lock.memory.state;
    return { report, entries: 0, upTo: 0, more: false, policy: [0, 0], news, confirms: 'release' };
  }

  private policy(claim: ClaimRecord, sealed: string): CourierReply {
    const { memory, ports } = this.lock;
    const part = openPolicyPart(claim.key, sealed);
    if (!part) return { err: 'rejected' };
    const { want, changed } = memory.policy.apply(part);
    if (changed) {
      memory.policy.record.save().catch(ports.onError);
      if (want === part.count) memory.announce();
      this.lock.review();
    }
    return { want };
  }

  private async update(claim: ClaimRecord, sealed: string): Promise<CourierReply> {
    const { lock } = this;
    const update = openUpdate(claim.key, sealed);
    const challenge = this.challenges.find(({ value }) => value === update?.challenge);
    if (!update || !challenge) return { err: 'rejected' };
    this.challenges = this.challenges.filter((other) => other !== challenge);
    const ageMs = lock.ports.clock.monotonic() - challenge.issuedAt;
    if (ageMs > UPDATE_WINDOW_MS) return { err: 'rejected' };

    this.setClock(update, ageMs);
    this.acknowledge(claim, update);
    await lock.confirm(claim);
    // A release waits until the server has the whole log, which the lock is about to forget.
    if (update.release && claim.ackedSeq === lock.memory.log.newestSeq) {
      const { report } = this.report(claim, { released: true });
      await lock.replaceClaim(null, report);
      return this.lastReport(report);
    }
    const { command } = update;
    if (!command) return this.report(claim);
    const deadline = challenge.issuedAt + command.timeLeftMs;
    this.lastCommand = {
      nonce: command.nonce,
      result: await execute(lock, { ...command, source: 'remote', deadline }),
    };
    return { ...this.report(claim), confirms: 'command' };
  }

  private setClock(update: Update, ageMs: number): void {
    const { memory } = this.lock;
    const before = memory.time.now();
    memory.time.correct(update.now, ageMs);
    memory.policy.forgetStampAfter(update.now + CLOCK_STEP_MS);
    if (!before.lost && Math.abs(memory.time.now().time - before.time) <= CLOCK_STEP_MS) return;
    memory.note({ kind: 'clock_set', from: before.time });
    this.lock.review();
  }

  private acknowledge(claim: ClaimRecord, update: Update): void {
    const { memory, ports, refusals } = this.lock;
    const ackedSeq = Math.min(update.ackedSeq, memory.log.newestSeq);
    if (ackedSeq === claim.ackedSeq) return;
    const hadRoom = memory.log.hasRoomForRefusal;
    claim.ackedSeq = ackedSeq;
    memory.record.save().catch(ports.onError);
    if (!hadRoom) refusals.flush();
  }
}
