import {
  type Courier,
  createLockClient,
  type LockClient,
  type Outcome,
  type SyncResult,
  type Tap,
} from '@smart-lock/lock-client';
import {
  beginClaim,
  COMMAND_DEADLINE_MS,
  type Credential,
  finishClaim,
  type LockAction,
  randomId,
} from '@smart-lock/protocol';
import { SeededRandom } from '../seeded-random';
import { type AirOptions, VirtualAir } from '../virtual-air';
import { VirtualClock } from '../virtual-clock';
import { type DoorOptions, VirtualDoor } from '../virtual-door';
import type { VirtualRadio } from '../virtual-radio';
import { RawClient } from './raw-client';
import { TestAuthority } from './test-authority';

export interface RigOptions {
  seed?: string | number;
  air?: Partial<AirOptions>;
  door?: Partial<DoorOptions>;
}

export interface RigPhone {
  radio: VirtualRadio;
  client: LockClient;
}

/** One door and one phone under virtual time, before any claim. */
export class UnclaimedRig {
  readonly phone: RigPhone;

  protected constructor(
    readonly clock: VirtualClock,
    readonly random: SeededRandom,
    readonly air: VirtualAir,
    readonly door: VirtualDoor,
  ) {
    this.phone = this.newPhone();
  }

  static async start({ seed = 1, ...options }: RigOptions = {}): Promise<UnclaimedRig> {
    const clock = new VirtualClock();
    const random = new SeededRandom(seed);
    const air = new VirtualAir({ clock, random: random.fork('air'), ...options.air });
    const randomBytes = random.fork('door').bytes;
    const door = await clock.run(
      VirtualDoor.create({ air, clock, randomBytes, type: 'bolt', ...options.door }),
    );
    return new UnclaimedRig(clock, random, air, door);
  }

  newPhone(): RigPhone {
    const radio = this.air.radio();
    return { radio, client: createLockClient({ radio, clock: this.clock, randomBytes: this.random.bytes }) };
  }

  /** Connected, and greeted. */
  async rawClient(): Promise<RawClient> {
    const client = await this.clock.run(RawClient.connect(this.air.radio(), this.door.id));
    await this.clock.advance(this.air.connectionIntervalMs * 2);
    return client;
  }

  async claim(): Promise<LockRig> {
    const { offer, secret } = beginClaim(this.random.bytes);
    const reply = await this.clock.run(this.phone.client.claim(this.door.hardwareId, offer));
    const claim = reply.status === 'answered' && finishClaim(secret, reply.answer);
    if (!claim) throw new Error(`The claim failed: ${reply.status}`);
    const rig = new LockRig(this, new TestAuthority(claim.lockKey, this.clock, this.random.bytes));
    await rig.sync();
    return rig;
  }
}

/** A claimed door, its owner's phone, and the server's side of the protocol. */
export class LockRig extends UnclaimedRig {
  readonly owner: ReturnType<TestAuthority['issue']>;

  constructor(
    { clock, random, air, door }: UnclaimedRig,
    readonly server: TestAuthority,
  ) {
    super(clock, random, air, door);
    this.owner = server.issue();
  }

  static override async start(options?: RigOptions): Promise<LockRig> {
    return (await UnclaimedRig.start(options)).claim();
  }

  newNonce(): string {
    return randomId(this.random.bytes);
  }

  /** Taps now, without moving the clock. */
  startTap(
    action: LockAction,
    credential: Credential = this.owner,
    tap: Partial<Tap> = {},
    phone = this.phone,
  ): Promise<Outcome> {
    const deadline = this.clock.monotonic() + COMMAND_DEADLINE_MS;
    return phone.client.operate(this.door.hardwareId, {
      action,
      credential,
      source: 'app',
      nonce: this.newNonce(),
      deadline,
      ...tap,
    });
  }

  tap(action: LockAction, credential?: Credential, tap?: Partial<Tap>): Promise<Outcome> {
    return this.clock.run(this.startTap(action, credential, tap));
  }

  status(credential: Credential = this.owner): Promise<Outcome> {
    return this.clock.run(this.phone.client.status(this.door.hardwareId, credential));
  }

  sync(courier: Courier = this.server.courier): Promise<SyncResult> {
    return this.clock.run(this.phone.client.sync(this.door.hardwareId, courier));
  }

  async restart(): Promise<void> {
    await this.door.setPower(false);
    await this.clock.run(this.door.setPower(true));
  }
}
