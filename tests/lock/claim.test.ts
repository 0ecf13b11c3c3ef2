import type { LockSighting } from '@smart-lock/lock-client';
import { beginClaim, CLAIM_WINDOW_MS, finishClaim, openReport, toBase64 } from '@smart-lock/protocol';
import { MemoryStorage } from '@smart-lock/simulator';
import { LockRig, TestAuthority, UnclaimedRig } from '@smart-lock/simulator/testing';
import { describe, expect, it } from 'vitest';

function offerTo(rig: UnclaimedRig, { offer, secret } = beginClaim(rig.random.bytes)) {
  return rig.clock.run(rig.phone.client.claim(rig.door.hardwareId, offer)).then((reply) => ({
    status: reply.status,
    answer: reply.status === 'answered' ? reply.answer : '',
    claim: reply.status === 'answered' ? finishClaim(secret, reply.answer) : undefined,
  }));
}

describe('a claim', () => {
  it('proves the hardware id, brings the first report, and shows in the advertisement', async () => {
    const rig = await UnclaimedRig.start({ door: { type: 'access' } });
    const sightings: LockSighting[] = [];
    rig.phone.client.watch((sighting) => sightings.push(sighting));
    const { hardwareId } = rig.door;
    expect((await offerTo(rig)).claim).toMatchObject({
      hardwareId,
      report: { type: 'access', state: 'locked', batteryPct: 82 },
    });
    expect(sightings[0]).toMatchObject({ hardwareId, type: 'access', claimed: false, rssi: -55 });
    await rig.claim();
    expect(sightings.at(-1)).toMatchObject({ claimed: true });
  });

  it('is taken for ten minutes after power-up or a press of the inside button', async () => {
    const rig = await UnclaimedRig.start();
    await rig.clock.advance(CLAIM_WINDOW_MS);
    expect(await offerTo(rig)).toMatchObject({ status: 'window_closed' });
    rig.door.pressButton();
    expect(await offerTo(rig)).toMatchObject({ status: 'answered' });
  });

  it('is refused by a lock that has an owner, whatever its button says', async () => {
    const rig = await LockRig.start();
    rig.door.pressButton();
    expect(await offerTo(rig)).toMatchObject({ status: 'claimed' });
  });

  it('gives no key for an answer to another offer, or for a key of small order', async () => {
    const rig = await UnclaimedRig.start();
    expect(finishClaim(beginClaim(rig.random.bytes).secret, (await offerTo(rig)).answer)).toBeUndefined();
    const weak = { offer: toBase64(new Uint8Array(32)), secret: new Uint8Array(32) };
    expect((await offerTo(rig, weak)).status).not.toBe('answered');
  });

  it('is resumed after a power cut with the same key, and completed by the first command', async () => {
    const unclaimed = await UnclaimedRig.start();
    const begun = beginClaim(unclaimed.random.bytes);
    const first = (await offerTo(unclaimed, begun)).claim!;
    const rig = new LockRig(
      unclaimed,
      new TestAuthority(first.lockKey, unclaimed.clock, unclaimed.random.bytes),
    );
    await rig.restart();
    await rig.clock.advance(CLAIM_WINDOW_MS);
    expect((await offerTo(rig, begun)).claim).toMatchObject({
      lockKey: first.lockKey,
      claimNumber: first.claimNumber,
    });
    expect(rig.door.claimed).toBe(false);
    expect(await rig.tap('unlock')).toMatchObject({ status: 'done' });
    expect(rig.door.claimed).toBe(true);
  });

  it.each([0, 1, 2].flatMap((afterWrites) => [true, false].map((lands) => ({ afterWrites, lands }))))(
    'survives a power cut at write $afterWrites (lands: $lands)',
    async (cut) => {
      const unclaimed = await UnclaimedRig.start();
      unclaimed.door.powerCut = cut;
      unclaimed.clock.after(2000, () => void unclaimed.door.setPower(true));
      const rig = await unclaimed.claim();
      expect(rig.door.powerCut).toBeUndefined();
      expect(await rig.tap('unlock')).toMatchObject({ status: 'done' });
    },
  );

  it('that was abandoned gives way to another, with a higher number', async () => {
    const rig = await UnclaimedRig.start();
    const numbers = [(await offerTo(rig)).claim?.claimNumber, (await offerTo(rig)).claim?.claimNumber];
    expect(numbers).toEqual([1, 2]);
  });
});

describe('a factory reset', () => {
  it('ends the old keys, and the new owner gets the same hardware with none of its history', async () => {
    const old = await LockRig.start();
    const { hardwareId } = old.door;
    old.server.change({ lockdown: true });
    await old.sync();
    await old.tap('unlock');
    old.door.factoryReset();
    expect(await old.tap('lock')).toMatchObject({ reason: 'unrecognised' });
    expect(await old.sync()).toMatchObject({ status: 'unclaimed' });

    const rig = await old.claim();
    await rig.restart();
    expect([rig.door.hardwareId, rig.server.entries]).toEqual([hardwareId, []]);
    expect(await rig.tap('unlock', rig.server.issue({ role: 'guest' }))).toMatchObject({ status: 'done' });
  });
});

describe('a release', () => {
  it('waits until the server has the log, then leaves the lock unclaimed and in need of its button', async () => {
    const rig = await LockRig.start();
    for (let turn = 0; turn < 60; turn++) rig.door.turnKey(turn % 2 ? 'lock' : 'unlock');
    rig.server.release = true;
    expect(await rig.sync()).toMatchObject({ status: 'synced' });
    expect(rig.server.entries).toHaveLength(60);
    expect(rig.server.reports.at(-1)?.released).toBe(true);
    expect(await rig.tap('unlock')).toMatchObject({ reason: 'unrecognised' });
    expect(await offerTo(rig)).toMatchObject({ status: 'window_closed' });
  });

  it('is confirmed again to a server that did not hear it', async () => {
    const rig = await LockRig.start();
    rig.server.release = true;
    const isFarewell = (report: string) => openReport(rig.server.lockKey, report)?.released;
    await rig.sync({
      exchange: async (report) => (isFarewell(report) ? undefined : rig.server.answer(report)),
    });
    await rig.restart();
    await rig.sync();
    expect(rig.server.reports.filter(({ released }) => released)).toHaveLength(1);
  });
});

describe('stored state', () => {
  it.each([
    ['{"format":2}', /newer release/],
    ['{"format":1,"boots":3}', /damaged/],
    ['{"form', /damaged/],
    ['null', /damaged/],
  ])('of %s is refused and left alone', async (state, message) => {
    const storage = new MemoryStorage({ state });
    await expect(UnclaimedRig.start({ door: { storage } })).rejects.toThrow(message);
    expect(storage.records).toEqual({ state });
  });
});
