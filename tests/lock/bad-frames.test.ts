import { LockRig, type RawClient } from '@smart-lock/simulator/testing';
import { describe, expect, it } from 'vitest';

const whole = (text: string, counter = 0) => Uint8Array.of(0xc0 | counter, ...Buffer.from(text));
const quickDoor = { door: { motorMs: 0 }, air: { connectionIntervalMs: 0 } };

async function write(rig: LockRig, client: RawClient, ...packets: Uint8Array[]) {
  for (const packet of packets) await rig.clock.run(client.link.send(packet));
  await rig.clock.settle();
}

const unlockFrame = (rig: LockRig, client: RawClient) =>
  whole(JSON.stringify(client.sign(rig.owner, { cmd: 'unlock', nonce: rig.newNonce() })));

describe('a bad frame', () => {
  const filler = (header: number) => Uint8Array.of(header, ...Buffer.alloc(181, ' '));
  it.each<[string, (good: Uint8Array) => Uint8Array[], string | undefined]>([
    ['empty', () => [new Uint8Array()], undefined],
    ['not JSON', () => [whole('open sesame')], 'malformed'],
    ['not UTF-8', () => [Uint8Array.of(0xc0, 0xff, 0xfe)], 'malformed'],
    [
      'an unknown command',
      () => [whole('{"cmd":"toggle","nonce":"0123456789abcdef","token":""}')],
      'malformed',
    ],
    [
      'without a proof',
      () => [whole('{"cmd":"unlock","nonce":"0123456789abcdef","token":"AAAA"}')],
      'unauthorized',
    ],
    ['cut off', (good) => [good.slice(0, 90)], 'malformed'],
    ['never finished', (good) => [Uint8Array.of(0x80, ...good.slice(1, 90))], undefined],
    [
      'missing its middle',
      (good) => [Uint8Array.of(0x80, ...good.slice(1, 90)), Uint8Array.of(0x42, ...good.slice(90))],
      'malformed',
    ],
    [
      'oversized',
      (good) => [
        filler(0x80),
        ...Array.from({ length: 12 }, (_, at) => filler(at + 1)),
        Uint8Array.of(0x40 | 13, ...good.slice(1)),
      ],
      'malformed',
    ],
  ])('that is %s moves nothing and leaves the lock ready', async (_, spoil, err) => {
    const rig = await LockRig.start(quickDoor);
    const client = await rig.rawClient();
    await write(rig, client, ...spoil(unlockFrame(rig, client)));
    const refusal = expect.objectContaining({ ok: false, err });
    expect(client.reply).toEqual(err && refusal);
    expect(rig.door.motorRuns).toBe(0);
    await write(rig, client, unlockFrame(rig, client));
    expect(client.reply).toMatchObject({ ok: true, state: 'unlocked' });
  });

  it('that has any one byte altered moves nothing', async () => {
    const rig = await LockRig.start(quickDoor);
    const client = await rig.rawClient();
    for (let at = 1; at < unlockFrame(rig, client).length; at++) {
      const frame = unlockFrame(rig, client);
      frame[at]! ^= 1 << (at % 7);
      await write(rig, client, frame);
      expect(client.reply).toMatchObject({ ok: false });
    }
    expect(rig.door.motorRuns).toBe(0);
  });

  it('that was heard on the air is refused, on the same link and on another', async () => {
    const rig = await LockRig.start(quickDoor);
    const client = await rig.rawClient();
    const frame = unlockFrame(rig, client);
    await write(rig, client, frame, frame);
    rig.door.turnKey('lock');
    for (const replayer of [client, await rig.rawClient()]) {
      await write(rig, replayer, Uint8Array.of(0xc5, ...frame.slice(1)));
      expect(replayer.reply).toEqual({ ok: false, err: 'unauthorized', next: expect.any(String) });
    }
    expect([rig.door.bolt, rig.door.motorRuns]).toEqual(['locked', 1]);
  });
});

describe('a reply that the lock did not give', () => {
  it('is not believed when its state is changed', async () => {
    const rig = await LockRig.start(quickDoor);
    rig.door.turnKey('unlock');
    rig.air.intercept = ({ bytes }) => ({
      packets: [
        Buffer.from(Buffer.from(bytes).toString('latin1').replace('"unlocked"', '"locked"'), 'latin1'),
      ],
    });
    expect(await rig.status()).toEqual({ status: 'unknown', reason: 'no_reply' });
  });

  it('is not believed when it is an old one', async () => {
    const rig = await LockRig.start(quickDoor);
    let recorded: Uint8Array | undefined;
    rig.air.intercept = ({ bytes }) =>
      Buffer.from(bytes).includes('"ok"') ? { packets: [(recorded ??= bytes)] } : undefined;
    expect(await rig.status()).toMatchObject({ reading: { state: 'locked' } });
    rig.door.turnKey('unlock');
    expect(await rig.status()).toMatchObject({ status: 'unknown' });
  });
});

it('on a bad radio, every outcome is true and no command runs twice', async () => {
  const rig = await LockRig.start({ air: { mtu: 64 } });
  rig.air.conditions = { loss: 0.06, repetition: 0.1, alteration: 0.06, delay: 0.02 };
  const statuses = new Set<string>();
  for (let round = 0; round < 150; round++) {
    const before = rig.door.motorRuns;
    const { status } = await rig.tap(round % 2 ? 'lock' : 'unlock');
    await rig.clock.advance(20_000);
    expect({ done: [1], unknown: [0, 1], refused: [0], not_sent: [0] }[status]).toContain(
      rig.door.motorRuns - before,
    );
    statuses.add(status);
  }
  expect([...statuses]).toEqual(expect.arrayContaining(['done', 'unknown']));
});
