import { SECOND_MS } from '@smart-lock/protocol';
import { MemoryStorage } from '@smart-lock/simulator';
import { LockRig } from '@smart-lock/simulator/testing';
import { describe, expect, it } from 'vitest';

const times = <T>(count: number, make: () => T) => Array.from({ length: count }, make);
const storedBytes = ({ records }: MemoryStorage) => Object.values(records).join('').length;

describe('twenty phones at one door', () => {
  it.each([
    { slots: 3, mtu: 185, holds: false },
    { slots: 3, mtu: 185, holds: true },
    { slots: 3, mtu: 23, holds: false },
    { slots: 1, mtu: 185, holds: false },
  ])(
    'all get in, with $slots slots at MTU $mtu (keeping their links: $holds)',
    async ({ slots, mtu, holds }) => {
      const rig = await LockRig.start({ door: { type: 'access', slots }, air: { mtu } });
      const taps = times(20, async () => {
        const phone = rig.newPhone();
        if (holds) phone.client.hold(rig.door.hardwareId);
        return (await rig.startTap('unlock', rig.server.issue({ role: 'guest' }), {}, phone)).status;
      });
      expect(await rig.clock.run(Promise.all(taps))).toEqual(times(20, () => 'done'));
      expect(rig.door.motorRuns).toBe(20);
    },
  );

  it.each([1, 3])('cannot be kept out by clients that sit in all %i slots', async (slots) => {
    const rig = await LockRig.start({ door: { slots } });
    for (let slot = 0; slot < slots; slot++) await rig.rawClient();
    expect(await rig.tap('unlock')).toMatchObject({ status: 'done' });
  });
});

describe('a door with 10,000 members', () => {
  it('stores nothing for a member, and no more for 10,000 leavers than for 3,000', async () => {
    const storage = new MemoryStorage();
    const rig = await LockRig.start({ door: { type: 'access', storage }, air: { connectionIntervalMs: 0 } });
    const keyIds = times(10_000, () => rig.newNonce());
    const members = [0, 2999, 5000, 9999].map((index) =>
      rig.server.issue({ role: 'guest', keyId: keyIds[index] }),
    );
    for (const member of members) expect(await rig.tap('unlock', member)).toMatchObject({ status: 'done' });
    expect(storedBytes(storage)).toBeLessThan(1200);

    rig.server.revoke(...keyIds.slice(0, 3000));
    await rig.sync();
    const afterSome = storedBytes(storage);
    rig.server.policy.revocations = [];
    rig.server.revoke(...keyIds.slice(3000));
    await rig.sync();
    expect(storedBytes(storage)).toBeLessThan(afterSome + 20);
    for (const member of members)
      expect(await rig.tap('unlock', member)).toMatchObject({ reason: 'revoked' });
    expect(await rig.tap('unlock', rig.server.issue({ role: 'guest' }))).toMatchObject({ status: 'done' });
  });
});

describe('200 leavers', () => {
  async function withLeavers(mtu: number) {
    const rig = await LockRig.start({ door: { type: 'access' }, air: { mtu } });
    const leavers = times(200, () => rig.server.issue({ role: 'guest' }));
    rig.server.revoke(...leavers.map(({ keyId }) => keyId));
    return { rig, leavers };
  }

  it('are resumed by another phone after a power cut, and confirmed only when all have arrived', async () => {
    const { rig, leavers } = await withLeavers(185);
    let parts = 0;
    rig.air.onPacket(({ bytes }) => {
      if (Buffer.from(bytes).includes('"cmd":"policy"') && ++parts === 7) void rig.door.setPower(false);
    });
    expect(await rig.sync()).toMatchObject({ status: 'interrupted' });
    await rig.restart();
    await rig.clock.run(rig.newPhone().client.sync(rig.door.hardwareId, rig.server.courier));
    // Eleven parts, the one that was cut off, and the first again to learn where to go on.
    expect(parts).toBe(13);
    expect(rig.server.reports.slice(-2).map(({ policyVersion }) => policyVersion)).toEqual([1, 2]);
    for (const leaver of leavers) expect(await rig.status(leaver)).toMatchObject({ reason: 'revoked' });
  });

  it.each([23, 185])(
    'and a long log delay an unlock by one packet each way at most, at MTU %i',
    async (mtu) => {
      const { rig } = await withLeavers(mtu);
      for (let turn = 0; turn < 100; turn++) rig.door.turnKey(turn % 2 ? 'lock' : 'unlock');
      rig.phone.client.hold(rig.door.hardwareId);
      await rig.clock.advance(SECOND_MS);
      const timeTap = async () => {
        const start = rig.clock.now();
        expect(await rig.tap('unlock')).toMatchObject({ status: 'done' });
        return rig.clock.now() - start;
      };
      const aloneMs = await timeTap();
      const sync = rig.phone.client.sync(rig.door.hardwareId, rig.server.courier);
      for (let tap = 0; tap < 8; tap++) {
        await rig.clock.advance(mtu === 23 ? 2100 : 270);
        expect(await timeTap()).toBeLessThanOrEqual(aloneMs + 3 * rig.air.connectionIntervalMs);
      }
      expect(rig.server.reports.at(-1)?.entries).not.toEqual([]);
      expect(await rig.clock.run(sync)).toMatchObject({ status: 'synced' });
      expect(rig.server.reports.at(-1)?.policyVersion).toBe(2);
    },
  );
});
