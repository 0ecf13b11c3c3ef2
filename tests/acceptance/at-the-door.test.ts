import { describeAge, describeEvent, feedView, MESSAGES } from '@smart-lock/app-core';
import { createLockClient } from '@smart-lock/lock-client';
import { COMMAND_DEADLINE_MS, DAY_MS, HOUR_MS, MINUTE_MS, randomId, SECOND_MS } from '@smart-lock/protocol';
import type { VirtualDoor } from '@smart-lock/simulator';
import { describe, expect, test } from 'vitest';
import { WEEKDAYS_9_TO_5, type World, type WorldPhone } from '../world';
import { worldForEachTest } from '../world/for-each-test';

let world: World;
worldForEachTest((fresh) => (world = fresh));

describe('a tap', () => {
  test('three quick taps run the motor once', async () => {
    const { owner, door, lockId } = await world.addHome();

    const outcomes = await world.run(
      Promise.all([1, 2, 3].map(() => owner.app.locks.operate(lockId, 'unlock'))),
    );

    expect(outcomes.map(({ kind }) => kind)).toEqual(['done', 'done', 'done']);
    expect(door.motorRuns).toBe(1);
  });

  test('a bolt that stalls is jammed, never locked', async () => {
    const { owner, door, lockId } = await world.addHome();
    await owner.tap(lockId, 'unlock');
    door.setJammed(true);

    expect(await owner.tap(lockId, 'lock')).toEqual({ kind: 'refused', message: MESSAGES.jammed });
    expect(owner.view(lockId)).toMatchObject({ state: 'jammed', actions: ['lock', 'unlock'] });
    expect((await owner.activity(lockId))[0]).toMatchObject({ action: 'jam' });
  });

  test('a lost reply gives unknown at ten seconds, and the true state at the next read', async () => {
    const { owner, door, lockId } = await world.addHome();
    door.onMotorStart(
      () => (world.air.intercept = ({ from }) => (from === 'peripheral' ? { packets: [] } : undefined)),
    );
    const tappedAt = world.clock.now();

    expect(await owner.tap(lockId, 'unlock')).toMatchObject({ kind: 'unknown' });
    expect([world.clock.now() - tappedAt, owner.view(lockId).state]).toEqual([10 * SECOND_MS, 'unknown']);
    world.air.intercept = undefined;
    await world.advance(20 * SECOND_MS);

    expect([owner.view(lockId).state, door.motorRuns]).toEqual(['unlocked', 1]);
  });

  test('with Lock Detail open it is one write on the link that is already held', async () => {
    const { owner, door, lockId } = await world.addHome();
    const close = owner.app.locks.open(lockId);
    await world.advance(5 * SECOND_MS);
    const packets: string[] = [];
    const stop = world.air.onPacket(({ from }) => packets.push(from));
    door.onMotorStart(stop);

    await owner.tap(lockId, 'unlock');
    expect(packets).toEqual(['central']);
    close();
    await world.advance(5 * SECOND_MS);
    expect(owner.radio.openLinks).toBe(0);
  });

  test('Lock Detail can open while a sync has the link', async () => {
    const { owner, lockId } = await world.addHome();
    await owner.tap(lockId, 'unlock');
    await world.advance(100);
    expect(owner.radio.openLinks).toBe(1);

    owner.app.locks.open(lockId);
    expect(await owner.tap(lockId, 'lock')).toMatchObject({ kind: 'done' });
  });

  test('the control stays enabled while searching and for ten minutes after the lock was heard', async () => {
    const { owner, door, lockId } = await world.addHome();
    owner.standAt(60, -93);
    await world.advance(9 * MINUTE_MS);
    expect(owner.view(lockId)).toMatchObject({ path: 'none', disabledReason: null });
    await world.advance(2 * MINUTE_MS);
    expect(owner.view(lockId).disabledReason).toBe('Out of range and no bridge.');
    expect(await owner.tap(lockId, 'unlock')).toEqual({
      kind: 'not_sent',
      message: 'Out of range and no bridge.',
    });

    owner.app.locks.search();
    expect(owner.view(lockId)).toMatchObject({ path: 'searching', disabledReason: null });
    owner.standAt(20, -89);
    await world.advance(SECOND_MS);
    expect([owner.view(lockId).path, door.motorRuns]).toEqual(['bluetooth', 0]);
  });

  test("an access unit shows unlocked for its strike's pulse, then locked", async () => {
    const { owner, lockId } = await world.addHome({ door: { type: 'access' } });
    await owner.tap(lockId, 'unlock');
    await world.advance(SECOND_MS);
    expect(owner.view(lockId).state).toBe('unlocked');
    await world.advance(10 * SECOND_MS);
    expect(owner.view(lockId).state).toBe('locked');
  });

  test('auto-relock reaches the lock, and the feed tells it from the thumb-turn', async () => {
    const { owner, door, lockId } = await world.addHome();
    await world.run(owner.app.locks.update(lockId, { autoRelockSec: 30 }));
    await world.advance(3 * SECOND_MS);
    door.turnThumb('unlock');
    await world.advance(35 * SECOND_MS);

    const titles = (await owner.activity(lockId)).map((event) => describeEvent(event).title);
    expect(titles).toEqual(['Locked by auto-relock', 'Unlocked with the thumb-turn']);
    expect(owner.view(lockId).state).toBe('locked');
  });

  test('a failed command leaves a breadcrumb without the lock id, and broken monitoring changes nothing', async () => {
    const { owner, door, lockId } = await world.addHome();
    door.setJammed(true);
    await owner.tap(lockId, 'unlock');
    expect(owner.device.telemetry.breadcrumbs).toMatchObject([
      { data: { lock: expect.stringMatching(/^[0-9a-f]{12}$/) } },
    ]);

    const fail = () => {
      throw new Error('SDK failure');
    };
    owner.kill();
    owner.overrides = { telemetry: { breadcrumb: fail, error: fail } };
    expect(await owner.tap(lockId, 'unlock')).toMatchObject({ kind: 'refused' });
  });
});

describe('adding and removing', () => {
  test('a scan that finds nothing says so after 20 seconds', async () => {
    const { owner } = await world.addHome();
    owner.app.setup.discover('lock');
    await world.advance(20 * SECOND_MS - 1);
    expect(owner.state.discovery.status).toBe('scanning');
    await world.advance(1);
    expect(owner.state.discovery).toEqual({ status: 'finished', found: [], problem: 'No lock found' });
  });

  test('a scan waits for Bluetooth to be allowed, then runs', async () => {
    const ada = await world.addPerson();
    await world.addDoor();
    ada.radio.setStatus('denied');
    ada.app.setup.discover('lock');
    await world.advance(MINUTE_MS);
    expect(ada.state).toMatchObject({ bluetooth: 'denied', discovery: { status: 'blocked' } });

    ada.radio.setStatus('ready');
    await world.advance(SECOND_MS);
    expect(ada.state.discovery.found).toHaveLength(1);
  });

  test("a claim whose answer from the server was lost goes on after the app's restart", async () => {
    const ada = await world.addPerson();
    await ada.pocket();
    const door = await world.addDoor();
    ada.intercept = async (url, init, server) => {
      const response = await server(url, init);
      return url.endsWith('/finish') ? Promise.reject(new TypeError('lost')) : response;
    };
    await expect(ada.claim(door)).rejects.toThrow("Can't reach the server");
    ada.kill();
    ada.intercept = undefined;

    const { id } = await ada.claim(door);
    await ada.refresh();
    expect(ada.state.locks.map((lock) => lock.id)).toEqual([id]);
    expect(await ada.tap(id, 'unlock')).toMatchObject({ kind: 'done' });
  });

  test('removing the open lock clears the selection, and the lock can be added again once it has been in range', async () => {
    const { owner, door, lockId } = await world.addHome();
    owner.app.locks.open(lockId);
    owner.goAway();
    await world.advance(MINUTE_MS);
    await world.run(owner.app.locks.remove(lockId));
    expect(owner.state).toMatchObject({ locks: [], selectedLockId: null });
    expect([...owner.stored.keys(), ...owner.keychain.keys()].join()).not.toContain(lockId);

    owner.standAtDoor();
    owner.app.setup.discover('lock');
    await world.advance(5 * SECOND_MS);
    expect(owner.state.discovery.found).toMatchObject([{ hardwareId: door.hardwareId }]);
    expect((await owner.claim(door, 'Again')).id).not.toBe(lockId);
  });
});

describe('with no internet', () => {
  test('the app starts, unlocks, and hands in the event and the command once it is back', async () => {
    const { owner, door, lockId } = await world.addHome();
    owner.device.setOnline(false);
    owner.kill();
    await owner.open();

    expect(await owner.tap(lockId, 'unlock')).toMatchObject({ kind: 'done' });
    await world.advance(3 * SECOND_MS);
    owner.goAway();
    owner.kill();
    await owner.open();
    expect([door.bolt, owner.view(lockId).state]).toEqual(['unlocked', 'unlocked']);
    owner.device.setOnline(true);

    expect(await owner.activity(lockId)).toMatchObject([{ method: 'app', action: 'unlock' }]);
    const commands = await world.run(owner.app.api.listCommands({ params: { id: lockId } }));
    expect(commands.items).toMatchObject([{ path: 'ble', status: 'done', source: 'app' }]);
  });

  test('a phone with no key keeps one report for each piece of news, not one for each advertisement', async () => {
    const { owner, door, lockId } = await world.addHome();
    await door.setPower(false);
    await owner.tap(lockId, 'unlock');
    owner.kill();
    owner.keychain.delete(`key.${lockId}`);
    owner.device.setOnline(false);
    await door.setPower(true);
    await owner.open();
    await world.advance(5 * MINUTE_MS);

    expect(JSON.parse(owner.stored.get('smart-lock.v1.reports')!).items).toHaveLength(1);
    expect(await owner.tap(lockId, 'unlock')).toEqual({ kind: 'not_sent', message: MESSAGES.noKey });
  });

  test('a network that swallows every request does not slow an unlock', async () => {
    const { owner, lockId } = await world.addHome();
    owner.intercept = () => new Promise(() => undefined);
    owner.kill();
    void owner.app.os.foreground();
    const tappedAt = world.clock.now();

    expect(await owner.tap(lockId, 'unlock')).toMatchObject({ kind: 'done' });
    expect(world.clock.now() - tappedAt).toBeLessThan(2 * SECOND_MS);
  });

  test('activity pages by 50, filters, and stays readable with the Offline tag', async () => {
    const { owner, door, lockId } = await world.addHome();
    await owner.tap(lockId, 'unlock');
    owner.goAway();
    for (let turn = 0; turn < 60; turn++) {
      door.turnKey(turn % 2 ? 'unlock' : 'lock');
      await world.advance(SECOND_MS);
    }
    owner.standAtDoor();
    await world.advance(15 * SECOND_MS);
    const feed = () => feedView(owner.state, lockId);

    expect(await owner.activity(lockId)).toHaveLength(50);
    await world.run(owner.app.activity.loadMore(lockId));
    expect([feed().events.length, feed().nextCursor, feed().offline]).toEqual([61, null, false]);
    await world.run(owner.app.activity.load(lockId, { actorUserId: owner.state.user!.id }));
    expect(feed().events).toMatchObject([{ method: 'app' }]);

    world.serverUp = false;
    owner.kill();
    await world.run(owner.app.activity.load(lockId, { method: 'key' }));
    expect([feed().events.length, feed().offline, feed().problem]).toEqual([60, true, null]);
  });

  test('a battery reading that is a month old shows its age', async () => {
    const { owner, lockId } = await world.addHome({ door: { saved: { battery: 15 } } });
    owner.kill();
    owner.goAway();
    await world.advance(30 * DAY_MS + HOUR_MS);

    const { battery } = owner.view(lockId);
    expect([battery!.low, describeAge(battery!.at!, owner.app.clock.now())]).toEqual([true, '30 days ago']);
  });

  test('a guest who fetched a token at 08:00 gets in at 09:00, and can lock up for 15 minutes after 17:00', async () => {
    await world.advanceTo(1, 8);
    const { owner, lockId } = await world.addHome({ timezone: 'UTC' });
    const { guest } = await world.addGuest(
      owner,
      lockId,
      { windows: WEEKDAYS_9_TO_5 },
      { timezone: 'Asia/Tokyo' },
    );
    for (const phone of world.phones) phone.kill();
    guest.device.setOnline(false);

    expect(await guest.tap(lockId, 'unlock')).toMatchObject({ kind: 'refused' });
    await world.advanceTo(1, 9);
    expect(await guest.tap(lockId, 'unlock')).toMatchObject({ kind: 'done' });
    await world.advanceTo(1, 17.2);
    expect(await guest.tap(lockId, 'unlock')).toMatchObject({ kind: 'refused' });
    expect(await guest.tap(lockId, 'lock')).toMatchObject({ kind: 'done' });
  });

  test("after the lock's clock is lost the owner gets in, and an expired guest key stays dead", async () => {
    const { owner, door, lockId } = await world.addHome();
    const { guest } = await world.addGuest(owner, lockId);
    for (const phone of world.phones) phone.kill();
    await world.advance(2 * DAY_MS);
    world.serverUp = false;
    await door.setPower(false);
    door.loseClock();
    await door.setPower(true);

    expect(await guest.tap(lockId, 'unlock')).toMatchObject({ kind: 'refused' });
    expect(await owner.tap(lockId, 'unlock')).toMatchObject({ kind: 'done' });
    expect(door.motorRuns).toBe(1);
  });
});

describe("a client that skips the app's checks, with a cached token and its clock set to Monday noon", () => {
  async function guestOnMonday() {
    await world.advanceTo(1, 12);
    const home = await world.addHome({ timezone: 'UTC' });
    const invited = await world.addGuest(home.owner, home.lockId, { windows: WEEKDAYS_9_TO_5 });
    const credential = JSON.parse(invited.guest.keychain.get(`key.${home.lockId}`)!);
    const monday = world.clock.now();
    for (const phone of world.phones) phone.kill();

    function forceUnlock({ radio, clock }: WorldPhone = invited.guest, door: VirtualDoor = home.door) {
      clock.skewMs = monday - world.clock.now();
      const randomBytes = world.random.bytes;
      const tap = { action: 'unlock', source: 'app', nonce: randomId(randomBytes), credential } as const;
      const deadline = clock.monotonic() + COMMAND_DEADLINE_MS;
      return world.run(
        createLockClient({ radio, clock, randomBytes }).operate(door.hardwareId, { ...tap, deadline }),
      );
    }
    return { ...home, ...invited, forceUnlock };
  }

  test('gets in inside its window, and is refused outside it and after expiry', async () => {
    const { door, forceUnlock } = await guestOnMonday();
    expect(await forceUnlock()).toMatchObject({ status: 'done' });
    door.turnThumb('lock');

    await world.advanceTo(1, 20);
    expect(await forceUnlock()).toMatchObject({ status: 'refused', reason: 'outside_schedule' });
    await world.advanceTo(2, 13);
    expect(await forceUnlock()).toMatchObject({ status: 'refused', reason: 'expired' });
    expect([door.bolt, door.motorRuns]).toEqual(['locked', 1]);
  });

  test('is refused once a phone that is offline at the door has delivered the revocation', async () => {
    const { owner, door, membershipId, forceUnlock } = await guestOnMonday();
    owner.goAway();
    await world.run(owner.app.api.revokeMembership({ params: { id: membershipId } }));
    await owner.open();
    owner.device.setOnline(false);
    owner.standAtDoor();
    await world.advance(5 * SECOND_MS);

    expect(await forceUnlock()).toMatchObject({ status: 'refused', reason: 'revoked' });
    expect(door.motorRuns).toBe(0);
  });
});
