import {
  LOCK_SERVICE,
  Turns,
  type Cancel,
  type Clock,
  type LockType,
  type RandomBytes,
} from '@smart-lock/protocol';
import type { Fetch } from '@smart-lock/api';
import { HttpError, type Mail, type PushMessage, type Server } from '@smart-lock/server';
import { SeededRandom, VirtualAir } from '@smart-lock/simulator';
import { pushTokenOf, type Boot } from '../phone-line';
import type { HouseView } from '../view';
import { BridgeBox, HOUSE_WIFI } from './bridge';
import { Door } from './door';
import { NEW_PHONE, Phone } from './phone';
import { PostOffice, type Outbox } from './post-office';
import { newHouse, type SavedHouse } from './save';
import type { Shelf } from './shelf';
import type { Surroundings } from './surroundings';
import { WorldTime } from './time';

const MOST_OF_EACH = 500;
const MAIL_SHOWN = 30;
/** Changes within this time are saved and drawn together. */
const GATHER_MS = 10;

function nextId(things: Map<string, unknown>, name: string): string {
  if (things.size < MOST_OF_EACH) return String(things.size + 1);
  throw new HttpError(409, 'house_full', `The house has room for ${MOST_OF_EACH} ${name}.`);
}

/** The doors, bridges and phones of the virtual house, with the air and the time that they share. */
export class World implements Surroundings {
  readonly doors = new Map<string, Door>();
  readonly bridges = new Map<string, BridgeBox>();
  readonly phones = new Map<string, Phone>();
  readonly time: WorldTime;
  readonly air: VirtualAir;
  readonly post: PostOffice;
  private readonly saved: SavedHouse;
  private readonly watchers = new Set<() => void>();
  private readonly hangings = new Turns();
  private serverUrl = '';
  private isRunning = false;
  private postChanged = false;
  private cancelSave: Cancel | undefined;

  /** Writes nothing until `start`, since the folder may turn out to be in use by another demo. */
  constructor(
    readonly shelf: Shelf,
    clock: Clock,
    readonly randomBytes: RandomBytes,
    readonly server: () => Server,
  ) {
    this.saved = shelf.load<SavedHouse>('house') ?? newHouse(randomBytes);
    this.post = new PostOffice(shelf.load<Outbox>('outbox'));
    this.time = new WorldTime(clock, this.saved.clockOffsetMs);
    this.air = new VirtualAir({
      clock: this.time.steady,
      random: new SeededRandom(1),
      connectionIntervalMs: 15,
    });
  }

  async start(): Promise<void> {
    const { doors, bridges, phones } = this.saved;
    for (const [id, settings] of Object.entries(phones)) this.phones.set(id, new Phone(id, settings, this));
    for (const door of doors) this.doors.set(door.id, await Door.hang(door, this));
    for (const bridge of bridges) this.bridges.set(bridge.id, new BridgeBox(bridge, this));
    // A lock takes a claim for ten minutes after its button is pressed, and a newcomer may take longer to get there.
    this.air.onScanStart(({ uuid }) => {
      for (const { lock } of this.doors.values())
        if (uuid === LOCK_SERVICE.uuid && !lock.claimed) lock.pressButton();
    });
    this.isRunning = true;
    this.save();
  }

  async connectBridges(serverUrl: string): Promise<void> {
    this.serverUrl = serverUrl;
    await Promise.all([...this.bridges.values()].map((bridge) => bridge.restart()));
  }

  // Over a real socket, so that the server notices at once when a bridge is unplugged.
  readonly fetch: Fetch = (url, init) => {
    const { pathname, search } = new URL(url);
    return fetch(this.serverUrl + pathname + search, init);
  };

  async stop(): Promise<void> {
    await Promise.all([...this.bridges.values()].map((bridge) => bridge.stop()));
    for (const { lock } of this.doors.values()) lock.stop();
    if (this.isRunning) this.save();
  }

  addDoor(type: LockType, name?: string): Promise<Door> {
    return this.hangings.take(async () => {
      const id = nextId(this.doors, 'doors');
      const door = await Door.hang({ id, type, name: name ?? `Door ${id}` }, this);
      this.doors.set(id, door);
      this.changed();
      return door;
    });
  }

  /** It comes plugged in, with its button pressed. */
  async addBridge(): Promise<BridgeBox> {
    const id = nextId(this.bridges, 'bridges');
    const bridge = new BridgeBox({ id, hardwareId: '', power: true }, this);
    this.bridges.set(id, bridge);
    await bridge.setPower(true);
    bridge.pressButton();
    return bridge;
  }

  addPhone(): Phone {
    const phone = new Phone(nextId(this.phones, 'phones'), NEW_PHONE, this);
    this.phones.set(phone.id, phone);
    this.changed();
    return phone;
  }

  takeMail(mail: Mail): void {
    this.post.takeMail(mail, this.time.steady.now());
    this.postChanged = true;
    this.changed();
  }

  takePush(message: PushMessage): void {
    this.post.takePush(message);
    for (const phone of this.phones.values()) {
      if (message.devices.some(({ token }) => token === pushTokenOf(phone.id))) phone.push(message);
    }
    this.postChanged = true;
    this.changed();
  }

  changed(): void {
    if (this.isRunning) this.cancelSave ??= this.time.steady.after(GATHER_MS, () => this.save());
  }

  save(): void {
    this.cancelSave?.();
    this.cancelSave = undefined;
    const doors = [...this.doors.values()].map((door) => door.saved());
    const bridges = [...this.bridges.values()].map((bridge) => bridge.saved);
    this.shelf.save('house', { ...this.boot(), doors, bridges } satisfies SavedHouse);
    if (this.postChanged) this.shelf.save('outbox', this.post.outbox);
    this.postChanged = false;
    for (const watcher of this.watchers) watcher();
  }

  watch(watcher: () => void): Cancel {
    this.watchers.add(watcher);
    return () => void this.watchers.delete(watcher);
  }

  boot(): Boot {
    const phones = Object.fromEntries([...this.phones].map(([id, phone]) => [id, phone.settings]));
    return { worldId: this.saved.worldId, clockOffsetMs: this.time.physical.offsetMs, phones };
  }

  view(): HouseView {
    return {
      clockOffsetMs: this.time.physical.offsetMs,
      doors: [...this.doors.values()].map((door) => door.view()),
      bridges: [...this.bridges.values()].map((bridge) => bridge.view()),
      phones: [...this.phones.values()].map((phone) => phone.view()),
      mail: this.post.outbox.mail.slice(-MAIL_SHOWN).reverse(),
      wifi: HOUSE_WIFI,
    };
  }
}
