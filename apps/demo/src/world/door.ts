import type { LockType } from '@smart-lock/protocol';
import { HttpError } from '@smart-lock/server';
import { VirtualDoor, type DoorSnapshot } from '@smart-lock/simulator';
import type { DoorChange } from '../changes';
import type { DoorView } from '../view';
import type { Surroundings } from './surroundings';

export interface SavedDoor {
  id: string;
  name: string;
  type: LockType;
  body?: DoorSnapshot;
  handTurns?: number;
  stuck?: boolean;
}

export class Door {
  private handTurns: number;
  private stuck: boolean;

  private constructor(
    private readonly plan: SavedDoor,
    readonly lock: VirtualDoor,
    around: Surroundings,
  ) {
    this.handTurns = plan.handTurns ?? 0;
    this.stuck = plan.stuck ?? false;
    let before = lock.snapshot();
    lock.onChange((now) => {
      const stalled = before.moving !== null && now.moving === null;
      this.stuck = now.jammed && now.bolt === before.bolt && (this.stuck || stalled);
      before = now;
      around.changed();
    });
  }

  static async hang(plan: SavedDoor, around: Surroundings): Promise<Door> {
    const { air, time, randomBytes, shelf } = around;
    const { log } = around.server().services;
    const id = `door-${plan.id}`;
    const lock = await VirtualDoor.create({
      air,
      clock: time.physical,
      randomBytes,
      id,
      type: plan.type,
      saved: plan.body,
      storage: {
        read: async (record) => shelf.read(`${id}.${record}`),
        write: async (record, text) => shelf.write(`${id}.${record}`, text),
      },
      onError: (err) => log.error({ err, door: plan.id }, 'A virtual lock met an error'),
    });
    return new Door(plan, lock, around);
  }

  get id(): string {
    return this.plan.id;
  }

  /** Conditions come before actions, so that `{power: true, key: 'unlock'}` is a turn that the lock sees. */
  async change(change: Omit<DoorChange, 'bridgePower'>): Promise<void> {
    const { lock } = this;
    if (change.power !== undefined) await lock.setPower(change.power);
    if (change.battery !== undefined) await lock.setBattery(change.battery);
    if (change.jammed !== undefined) lock.setJammed(change.jammed);
    if (change.key ?? change.thumbTurn) this.handTurns++;
    if (change.key) lock.turnKey(change.key);
    if (change.thumbTurn) lock.turnThumb(change.thumbTurn);
    if (change.keypad) lock.useKeypad(change.keypad);
    if (change.insideButton) lock.pressButton();
    if (change.factoryReset) lock.factoryReset();
    if (change.open === false) lock.closeDoor();
    if (change.open && !lock.openDoor('inside')) {
      throw new HttpError(409, 'locked', `${this.plan.name} is locked. Unlock it first.`);
    }
  }

  view(): DoorView {
    const { id, name, type } = this.plan;
    const { hardwareId, claimed } = this.lock;
    const { clockErrorMs: _, ...body } = this.lock.snapshot();
    return { id, name, type, hardwareId, claimed, ...body, stuck: this.stuck, handTurns: this.handTurns };
  }

  saved(): SavedDoor {
    return { ...this.plan, body: this.lock.snapshot(), handTurns: this.handTurns, stuck: this.stuck };
  }
}
