import {
  CLAIM_WINDOW_MS,
  generateKeyPair,
  hardwareIdOf,
  HOUR_MS,
  type KeyPair,
  SECOND_MS,
  type VerifiedReading,
} from '@smart-lock/protocol';
import { Automation } from './automation';
import type { ClaimRecord } from './lock-state';
import type { Memory } from './memory';
import { Motor } from './motor';
import type { FirmwarePorts, HardwareInput } from './ports';
import { RefusalTally } from './refusal-tally';
import { Sensors } from './sensors';

/** Nobody holds a button this long by accident. */
export const FACTORY_RESET_HOLD_MS = 10 * SECOND_MS;

/** The lock apart from its radio: its parts, and what it does about the world around it. */
export class Lock {
  readonly identity: KeyPair;
  readonly hardwareId: string;
  readonly motor: Motor;
  readonly automation: Automation;
  readonly refusals: RefusalTally;
  private readonly sensors: Sensors;
  private claimableUntil: number;

  constructor(
    readonly ports: FirmwarePorts,
    readonly memory: Memory,
  ) {
    this.identity = generateKeyPair(() => memory.state.secretKey);
    this.hardwareId = hardwareIdOf(this.identity.publicKey);
    this.motor = new Motor(ports, memory);
    this.automation = new Automation(ports, memory, this.motor);
    this.refusals = new RefusalTally(ports.clock, memory);
    this.sensors = new Sensors(ports, memory, this.automation);
    this.claimableUntil = ports.clock.monotonic() + CLAIM_WINDOW_MS;
  }

  get isClaimed(): boolean {
    return this.memory.state.claim?.confirmed ?? false;
  }

  get isClaimWindowOpen(): boolean {
    return this.ports.clock.monotonic() < this.claimableUntil;
  }

  reading(): VerifiedReading {
    const { log, time } = this.memory;
    const unlockedAgoMs = Math.max(0, time.now().time - (log.lastUnlock()?.at ?? -Infinity));
    return {
      state: this.motor.state,
      batteryPct: this.sensors.batteryPct,
      door: this.ports.hardware.door(),
      pulsing: this.automation.isPulsing,
      seq: log.newestSeq,
      unlockedAgoSec: unlockedAgoMs <= HOUR_MS ? Math.floor(unlockedAgoMs / SECOND_MS) : null,
    };
  }

  review(): void {
    this.sensors.review();
    void this.automation.review();
  }

  /** A ticket or an update under the new key shows that the server has it. */
  async confirm(claim: ClaimRecord): Promise<void> {
    if (claim.confirmed) return;
    claim.confirmed = true;
    this.claimableUntil = -Infinity;
    this.memory.announce();
    await this.memory.record.save();
  }

  async replaceClaim(claim: ClaimRecord | null, farewell?: string): Promise<void> {
    this.refusals.clear();
    await this.memory.replaceClaim(claim, farewell);
    this.review();
  }

  handle(input: HardwareInput): void {
    if (input.kind === 'exit_request') this.sensors.noticeExitRequest();
    if (input.kind === 'moved') {
      this.motor.noticeMove(input.action, input.by);
      if (input.action === 'lock') this.automation.closeEarly();
    }
    if (input.kind === 'button') {
      this.claimableUntil = this.ports.clock.monotonic() + CLAIM_WINDOW_MS;
      if (input.heldMs >= FACTORY_RESET_HOLD_MS) {
        this.motor.turns.take(() => this.replaceClaim(null)).catch(this.ports.onError);
      }
    }
    this.review();
  }
}
