import type { LockEvent } from '@smart-lock/protocol';
import { DurableRecord, loadRecord } from './durable-record';
import { DEFAULT_LOG_CAPACITY, EventLog } from './event-log';
import {
  type ClaimRecord,
  encodeLockState,
  factoryState,
  type LockStateRecord,
  lockStateSchema,
} from './lock-state';
import { LockTime } from './lock-time';
import { type PolicyRecord, policyRecordSchema, PolicyStore } from './policy-store';
import type { FirmwarePorts } from './ports';

const NEWS_VALUES = 256;
/** The counter is saved only along with other things, so power-up moves it well past any unsaved value. */
const NEWS_STEP_AT_BOOT = 101;

/** All that the lock remembers across a power cut. */
export class Memory {
  readonly time: LockTime;
  readonly log: EventLog;
  readonly policy: PolicyStore;
  readonly record: DurableRecord;
  onNews: () => void = () => undefined;

  private constructor(
    private readonly ports: FirmwarePorts,
    readonly state: LockStateRecord,
    policy: PolicyRecord | undefined,
  ) {
    this.time = new LockTime(ports, state, () => this.note({ kind: 'alert', alert: 'clock_lost' }));
    this.log = new EventLog(state, this.time, ports.logCapacity ?? DEFAULT_LOG_CAPACITY);
    this.policy = new PolicyStore(ports.storage, state.claim ? policy : undefined, state.claimNumber);
    this.record = new DurableRecord(ports.storage, 'state', () => encodeLockState(state));
  }

  static async load(ports: FirmwarePorts): Promise<Memory> {
    const state =
      (await loadRecord(ports.storage, 'state', lockStateSchema)) ?? factoryState(ports.randomBytes);
    const policy = await loadRecord(ports.storage, 'policy', policyRecordSchema);
    state.boots += 1;
    state.news = (state.news + NEWS_STEP_AT_BOOT) % NEWS_VALUES;
    return new Memory(ports, state, policy);
  }

  /** Logs something that has happened already, so there is nothing to hold back if the write fails. */
  note(event: LockEvent): void {
    this.log.append(event);
    this.announce();
    this.record.save().catch(this.ports.onError);
  }

  announce(): void {
    this.state.news = (this.state.news + 1) % NEWS_VALUES;
    this.onNews();
  }

  /** Forgets the last owner's key, log and policy. The lock's identity and claim count stay. */
  replaceClaim(claim: ClaimRecord | null, farewell: string | null = null): Promise<void> {
    const claimNumber = this.state.claimNumber + (claim ? 1 : 0);
    Object.assign(this.state, { claim, claimNumber, farewell, securedUntil: 0, batteryLow: false });
    this.policy.reset(claimNumber);
    this.announce();
    return this.record.save();
  }
}
