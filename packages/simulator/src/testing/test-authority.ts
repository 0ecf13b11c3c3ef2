import type { Courier } from '@smart-lock/lock-client';
import {
  advanceLog,
  type Clock,
  type Credential,
  DAY_MS,
  issueTicket,
  type LockKey,
  type LockSettings,
  type LogEntry,
  type LogProgress,
  openReport,
  type Policy,
  randomId,
  type RandomBytes,
  type RemoteCommand,
  type Report,
  sealPolicy,
  sealUpdate,
  type Ticket,
} from '@smart-lock/protocol';

/** The server's side of the protocol for one lock, in memory, for testing a lock without a database. */
export class TestAuthority {
  readonly reports: Report[] = [];
  readonly gaps: NonNullable<LogProgress['gap']>[] = [];
  ackedSeq = 0;
  release = false;
  /** Goes out with the next update. */
  command: RemoteCommand | undefined;
  policy: Omit<Policy, 'issuedAt'> = {
    version: 1,
    autoRelockSec: 0,
    heldOpenSec: 0,
    lockdown: false,
    openIntervals: [],
    revocations: [],
  };
  private readonly stored = new Map<number, LogEntry>();

  constructor(
    readonly lockKey: LockKey,
    private readonly clock: Clock,
    private readonly randomBytes: RandomBytes,
  ) {}

  get entries(): LogEntry[] {
    return [...this.stored.values()].sort((a, b) => a.seq - b.seq);
  }

  get courier(): Courier {
    return { exchange: (report) => Promise.resolve(this.answer(report)) };
  }

  /** By default an owner's, good for a day. */
  issue(terms: Partial<Ticket> = {}): Credential & { keyId: string } {
    const now = this.clock.now();
    const { keyId = randomId(this.randomBytes), expiresAt = now + DAY_MS } = terms;
    const credential = issueTicket(this.lockKey, {
      role: 'owner',
      proximityAllowed: true,
      widgetAllowed: true,
      policyVersion: this.policy.version,
      issuedAt: now,
      intervals: [{ start: now, end: expiresAt }],
      ...terms,
      keyId,
      expiresAt,
    });
    return { ...credential, keyId };
  }

  change(settings: Partial<LockSettings>): void {
    this.policy = { ...this.policy, ...settings, version: this.policy.version + 1 };
  }

  revoke(...keyIds: string[]): void {
    this.change({});
    const terms = { version: this.policy.version, until: this.clock.now() + DAY_MS };
    this.policy.revocations = [...this.policy.revocations, ...keyIds.map((keyId) => ({ keyId, ...terms }))];
  }

  sealedPolicy(): string {
    return sealPolicy(this.lockKey, { ...this.policy, issuedAt: this.clock.now() });
  }

  /** It throws if the lock ever tells two stories about one log number. */
  answer(sealed: string): { update: string; policy: string } | undefined {
    const report = openReport(this.lockKey, sealed);
    if (!report) return undefined;
    this.reports.push(report);
    for (const entry of report.entries) {
      const known = this.stored.get(entry.seq) ?? entry;
      if (JSON.stringify(known) !== JSON.stringify(entry))
        throw new Error(`Log entry ${entry.seq} has changed`);
      this.stored.set(entry.seq, entry);
    }
    const { ackedSeq, gap } = advanceLog(this.ackedSeq, report);
    this.ackedSeq = ackedSeq;
    if (gap) this.gaps.push(gap);
    const { command, release } = this;
    this.command = undefined;
    const update = sealUpdate(this.lockKey, {
      challenge: report.challenge,
      now: this.clock.now(),
      ackedSeq,
      release,
      command,
    });
    return { update, policy: this.sealedPolicy() };
  }
}
