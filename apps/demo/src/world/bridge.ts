import { parseBridgeState, startBridge, type Bridge, type Wifi } from '@smart-lock/bridge/core';
import { Turns } from '@smart-lock/protocol';
import type { VirtualPeripheral, VirtualRadio } from '@smart-lock/simulator';
import type { BridgeView } from '../view';
import type { Surroundings } from './surroundings';

export const HOUSE_WIFI = { ssid: 'Virtual House', password: 'open-sesame' };

const wifi: Wifi = {
  async join({ ssid, password }) {
    if (ssid !== HOUSE_WIFI.ssid) return 'not-found';
    return password === HOUSE_WIFI.password ? 'joined' : 'wrong-password';
  },
};

export interface SavedBridge {
  id: string;
  hardwareId: string;
  power: boolean;
}

/** The shipped bridge program, in a box that can be unplugged. */
export class BridgeBox {
  readonly radio: VirtualRadio;
  readonly peripheral: VirtualPeripheral;
  private readonly file: string;
  private program: Bridge | undefined;
  private readonly turns = new Turns();

  constructor(
    readonly saved: SavedBridge,
    private readonly around: Surroundings,
  ) {
    this.radio = around.air.radio();
    this.peripheral = around.air.peripheral(`bridge-${saved.id}`);
    this.file = `bridge-${saved.id}.state`;
  }

  get status(): BridgeView['status'] {
    return this.program?.status() ?? 'unplugged';
  }

  pressButton(): void {
    this.program?.pressButton();
    this.around.changed();
  }

  /** Going by what the server last told it, whether or not it has power now. */
  serves(lockHardwareId: string): boolean {
    const state = this.around.shelf.read(this.file);
    return (
      state !== undefined && parseBridgeState(state).locks.some((lock) => lock.hardwareId === lockHardwareId)
    );
  }

  setPower(power: boolean): Promise<void> {
    return this.turns.take(async () => {
      this.saved.power = power;
      await (power ? this.start() : this.halt());
      this.around.changed();
    });
  }

  restart(): Promise<void> {
    return this.turns.take(async () => {
      await this.halt();
      if (this.saved.power) await this.start();
    });
  }

  /** Ends the program, and leaves the plug in for the next start of the demo. */
  stop(): Promise<void> {
    return this.turns.take(() => this.halt());
  }

  view(): BridgeView {
    return { id: this.saved.id, hardwareId: this.saved.hardwareId, status: this.status };
  }

  private async start(): Promise<void> {
    if (this.program) return;
    const { time, randomBytes, shelf, fetch } = this.around;
    const { log } = this.around.server().services;
    const { radio, peripheral, file } = this;
    const storage = {
      read: async () => shelf.read(file),
      write: async (text: string) => shelf.write(file, text),
    };
    this.program = await startBridge({
      clock: time.steady,
      randomBytes,
      fetch,
      log,
      storage,
      radio,
      peripheral,
      wifi,
    });
    this.saved.hardwareId = this.program.hardwareId;
    await time.until(() => this.status !== 'offline', 3000);
  }

  private async halt(): Promise<void> {
    const { program } = this;
    this.program = undefined;
    await program?.stop();
    this.radio.dropLinks();
  }
}
