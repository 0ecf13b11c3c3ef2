import {
  ATT_HEADER_BYTES,
  type Cancel,
  type Clock,
  encodeLockName,
  type Link,
  LOCK_SERVICE,
  MIN_MTU,
  type Peripheral,
  type Radio,
  RadioError,
  type RadioService,
  SECOND_MS,
  type Sighting,
  sleep,
} from '@smart-lock/protocol';

/** A radio that is ready, and a peripheral in its range that serves nothing yet. Cases can share one, in turn. */
export interface RadioRig {
  radio: Radio;
  peripheral: Peripheral;
  clock: Clock;
  /** Under virtual time: `(work) => clock.run(work)`. */
  run?: (work: Promise<void>) => Promise<void>;
}

/** It throws if the radio breaks the contract, so it needs no test framework. */
export interface RadioContractCase {
  name: string;
  run(rig: RadioRig): Promise<void>;
}

const PATIENCE_MS = 30 * SECOND_MS;
const POLL_MS = 20;
/** Longer than an advertising interval: what has not happened by then is not going to. */
const QUIET_MS = 1500;
const GREETING = Uint8Array.of(0xc0, 1, 2, 3);
const OTHER_SERVICE: RadioService = { ...LOCK_SERVICE, uuid: '7c1effff-52b4-4f0d-9a63-d3e8a41b6c95' };
const nameWith = (news: number): string =>
  encodeLockName({ hardwareId: '0123456789abcdef0123', type: 'bolt', claimed: true, news });

function check(holds: boolean, expectation: string): asserts holds {
  if (!holds) throw new Error(`Radio contract: expected ${expectation}`);
}

const failsAsRadioError = (work: Promise<unknown>): Promise<boolean> =>
  work.then(
    () => false,
    (error: unknown) => error instanceof RadioError,
  );

class Recorder {
  readonly packets: string[] = [];
  closes = 0;
  readonly onPacket = (packet: Uint8Array): void => void this.packets.push(Array.from(packet).join());
  readonly onClose = (): void => {
    this.closes += 1;
  };
}

type End = { link: Link; heard: Recorder };

class Scene {
  readonly accepted: End[] = [];
  readonly cleanUps: Cancel[] = [];

  constructor(readonly rig: RadioRig) {
    const stopServing = rig.peripheral.serve(LOCK_SERVICE, (link) => {
      const heard = new Recorder();
      this.accepted.push({ link, heard });
      link.send(GREETING).catch(() => undefined);
      return heard;
    });
    this.cleanUps.push(stopServing);
    rig.peripheral.advertise(nameWith(0));
  }

  async until<T>(expectation: string, look: () => T | undefined | false): Promise<T> {
    const { clock } = this.rig;
    for (const end = clock.monotonic() + PATIENCE_MS; ; await sleep(clock, POLL_MS)) {
      const found = look();
      if (found) return found;
      check(clock.monotonic() < end, expectation);
    }
  }

  quiet(): Promise<void> {
    return sleep(this.rig.clock, QUIET_MS);
  }

  scan(service = LOCK_SERVICE): { sightings: Sighting[]; stop: Cancel } {
    const sightings: Sighting[] = [];
    const stop = this.rig.radio.scan(service, (sighting) => sightings.push(sighting));
    this.cleanUps.push(stop);
    return { sightings, stop };
  }

  async find(news = 0): Promise<Sighting> {
    const { sightings, stop } = this.scan();
    return this.until('a sighting', () => sightings.find(({ name }) => name === nameWith(news))).finally(
      stop,
    );
  }

  async connect(): Promise<{ central: End; peripheral: End }> {
    const { deviceId } = await this.find();
    const heard = new Recorder();
    const count = this.accepted.length;
    const controller = new AbortController();
    const cancelLimit = this.rig.clock.after(PATIENCE_MS, () => controller.abort());
    const link = await this.rig.radio
      .connect(deviceId, LOCK_SERVICE, heard, controller.signal)
      .finally(cancelLimit);
    this.cleanUps.push(() => link.close());
    return {
      central: { link, heard },
      peripheral: await this.until('a subscription', () => this.accepted[count]),
    };
  }

  async expectCarried(from: End, to: End, packets: Uint8Array[]): Promise<void> {
    const before = to.heard.packets.length;
    for (const packet of packets) await from.link.send(packet);
    await this.until('every packet to arrive', () => to.heard.packets.length >= before + packets.length);
    const isIntact =
      to.heard.packets.slice(before).join('|') === packets.map((packet) => packet.join()).join('|');
    check(isIntact, 'packets to arrive whole, once and in order');
  }

  async expectClosed(...ends: End[]): Promise<void> {
    await this.until('both ends to hear of the close', () => ends.every(({ heard }) => heard.closes > 0));
    for (const { link } of ends) link.close();
    await this.quiet();
    for (const { link, heard } of ends) {
      check(heard.closes === 1, 'onClose to be called once');
      check(
        await failsAsRadioError(link.send(GREETING)),
        'a send on a closed link to reject with a RadioError',
      );
    }
  }
}

const fullPackets = ({ mtu }: Link): Uint8Array[] =>
  Array.from({ length: 12 }, (_, index) =>
    Uint8Array.from({ length: Math.min(mtu - ATT_HEADER_BYTES, 512) }, (__, at) => (index * 37 + at) % 256),
  );

const cases: Record<string, (scene: Scene) => Promise<void>> = {
  'says that it is ready': async ({ rig }) => {
    check((await rig.radio.status()) === 'ready', 'the status to be ready');
    check((await rig.radio.requestPermission()) === 'ready', 'permission to stay granted');
  },
  'hears the advertised name, with a real signal strength or none': async (scene) => {
    const { rssi } = await scene.find();
    check(rssi === null || (rssi > -128 && rssi <= 20), `a signal strength in dBm, not ${rssi}`);
  },
  'hears a changed name in a scan that is already running': async (scene) => {
    const { sightings } = scene.scan();
    await scene.until('a sighting', () => sightings.length > 0);
    scene.rig.peripheral.advertise(nameWith(1));
    await scene.until('the new name', () => sightings.some(({ name }) => name === nameWith(1)));
  },
  'keeps scans apart: by service, and when one of them stops': async (scene) => {
    const [stopped, running, other] = [scene.scan(), scene.scan(), scene.scan(OTHER_SERVICE)];
    await scene.until(
      'both scans to hear it',
      () => stopped.sightings.length > 0 && running.sightings.length > 0,
    );
    stopped.stop();
    const heardBefore = stopped.sightings.length;
    scene.rig.peripheral.advertise(nameWith(2));
    await scene.until('the other scan to go on', () =>
      running.sightings.some(({ name }) => name === nameWith(2)),
    );
    check(stopped.sightings.length === heardBefore, 'a stopped scan to be silent');
    check(other.sightings.length === 0, 'a scan for another service to be silent');
  },
  'delivers a packet that is sent on subscription': async (scene) => {
    const { central } = await scene.connect();
    await scene.until('the greeting', () => central.heard.packets[0] === GREETING.join());
  },
  'carries packets of the full size both ways, whole and in order': async (scene) => {
    const { central, peripheral } = await scene.connect();
    check(central.link.mtu >= MIN_MTU && peripheral.link.mtu >= MIN_MTU, `an MTU of at least ${MIN_MTU}`);
    await scene.until('the greeting', () => central.heard.packets.length > 0);
    await scene.expectCarried(central, peripheral, fullPackets(central.link));
    await scene.expectCarried(peripheral, central, fullPackets(peripheral.link));
  },
  'tells both ends once when the central closes, and connects again': async (scene) => {
    const { central, peripheral } = await scene.connect();
    central.link.close();
    await scene.expectClosed(central, peripheral);
    const again = await scene.connect();
    await scene.expectCarried(again.central, again.peripheral, [GREETING]);
    check(peripheral.heard.packets.length === 0, 'the old link to hear nothing of the new one');
  },
  'tells both ends once when the peripheral closes': async (scene) => {
    const { central, peripheral } = await scene.connect();
    await scene.until('the greeting', () => central.heard.packets.length > 0);
    peripheral.link.close();
    await scene.expectClosed(central, peripheral);
  },
  'rejects an aborted connect, leaves no link, and can connect afterwards': async (scene) => {
    const { deviceId } = await scene.find();
    const controller = new AbortController();
    const connecting = scene.rig.radio.connect(deviceId, LOCK_SERVICE, new Recorder(), controller.signal);
    controller.abort();
    check(await failsAsRadioError(connecting), 'an aborted connect to reject with a RadioError');
    await scene.quiet();
    await scene.until('no link to be left', () => scene.accepted.every(({ heard }) => heard.closes > 0));
    await scene.connect();
  },
};

export const radioContract: RadioContractCase[] = Object.entries(cases).map(([name, play]) => ({
  name,
  run(rig) {
    const scene = new Scene(rig);
    const work = play(scene).finally(() => {
      for (const cleanUp of scene.cleanUps.reverse()) cleanUp();
      return scene.quiet();
    });
    return rig.run ? rig.run(work) : work;
  },
}));
