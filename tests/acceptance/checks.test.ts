import { describeEvent, lockViews, MESSAGES } from '@smart-lock/app-core';
import { MINUTE_MS, SECOND_MS } from '@smart-lock/protocol';
import { expect, test } from 'vitest';
import { WEEKDAYS_9_TO_5, type World } from '../world';
import { worldForEachTest } from '../world/for-each-test';

let world: World;
worldForEachTest((fresh) => (world = fresh));

test('1. a new account has no locks', async () => {
  const ada = await world.addPerson();

  expect(ada.state).toMatchObject({ user: { displayName: 'Ada' }, locksLoaded: true, locks: [] });
  expect(MESSAGES.noLocks).toBe('No locks yet — add one or accept an invite.');
});

test('2. a lock that is scanned, picked and named appears as locked, with its battery', async () => {
  const ada = await world.addPerson();
  const door = await world.addDoor({ saved: { battery: 82 } });

  ada.app.setup.discover('lock');
  await world.advance(SECOND_MS);
  expect(ada.state.discovery.found).toMatchObject([{ hardwareId: door.hardwareId, type: 'bolt' }]);
  await world.run(ada.app.setup.claimLock({ hardwareId: door.hardwareId, name: 'Front' }));

  expect(lockViews(ada.state)).toMatchObject([
    { lock: { name: 'Front', role: 'owner' }, state: 'locked', battery: { pct: 82 }, path: 'bluetooth' },
  ]);
  expect(door.claimed).toBe(true);
});

test("3. the owner's unlock moves the bolt within ten seconds and reaches the feed under their name", async () => {
  const { owner, door, lockId } = await world.addHome();
  const tappedAt = world.clock.now();

  expect(await owner.tap(lockId, 'unlock')).toEqual({ kind: 'done', state: 'unlocked', path: 'ble' });

  expect(world.clock.now() - tappedAt).toBeLessThan(10 * SECOND_MS);
  expect([door.bolt, owner.view(lockId).state]).toEqual(['unlocked', 'unlocked']);
  expect(await owner.activity(lockId)).toMatchObject([
    { method: 'app', action: 'unlock', actorUserId: owner.state.user!.id },
  ]);
});

test('4. a lock with no power gives an error and the state unknown after ten seconds', async () => {
  const { owner, door, lockId } = await world.addHome();
  await door.setPower(false);
  await world.advance(MINUTE_MS);
  expect(owner.view(lockId).disabledReason).toBeNull();

  void owner.app.locks.operate(lockId, 'unlock');
  await world.advance(10 * SECOND_MS - 1);
  expect(owner.view(lockId)).toMatchObject({ pending: 'unlock', state: 'locked', problem: null });
  await world.advance(1);

  expect(owner.view(lockId)).toMatchObject({
    pending: null,
    state: 'unknown',
    problem: MESSAGES.noAnswer,
    actions: ['lock', 'unlock'],
  });
});

test('5. a guest with weekday hours is refused on Saturday', async () => {
  await world.advanceTo(6, 11);
  const { owner, door, lockId } = await world.addHome();
  const { guest } = await world.addGuest(owner, lockId, { windows: WEEKDAYS_9_TO_5 });
  expect(guest.view(lockId).disabledReason).toBeNull();

  expect(await guest.tap(lockId, 'unlock')).toEqual({
    kind: 'refused',
    message: 'Access not allowed right now.',
  });
  expect(door.motorRuns).toBe(0);
});

test("6. a revoked guest's lock is gone when they refresh", async () => {
  const { owner, lockId } = await world.addHome();
  const { guest, membershipId } = await world.addGuest(owner, lockId);
  await guest.pocket();

  await world.run(owner.app.api.revokeMembership({ params: { id: membershipId } }));
  expect(guest.state.locks).toHaveLength(1);
  await guest.refresh();

  expect(guest.state.locks).toEqual([]);
  expect([...guest.keychain.keys()]).toEqual(['session']);
});

test('7. auto-unlock opens the door once on coming home', async () => {
  const { owner, door, lockId } = await world.addHome();
  await world.run(owner.app.sense.calibrate(lockId));
  await world.run(owner.app.sense.setMode(lockId, 'auto'));
  await owner.pocket();

  owner.goAway();
  await world.advance(6 * MINUTE_MS);
  expect(owner.sense(lockId).armed).toBe(true);
  owner.standAtDoor();
  await world.advance(3 * MINUTE_MS);

  expect([door.bolt, door.motorRuns]).toEqual(['unlocked', 1]);
  expect(owner.sense(lockId).armed).toBe(false);
  expect(await owner.activity(lockId)).toMatchObject([{ method: 'auto', action: 'unlock' }]);
});

test('8. notify mode shows a notification on coming home, whose Unlock opens the door', async () => {
  const { owner, door, lockId } = await world.addHome();
  await world.run(owner.app.sense.setMode(lockId, 'notify'));
  await owner.pocket();
  owner.goAway();
  await world.advance(6 * MINUTE_MS);

  owner.standAtDoor();
  await world.advance(SECOND_MS);
  expect(owner.device.tray()).toMatchObject([{ title: 'Unlock Front?', offersUnlock: true }]);
  expect(door.bolt).toBe('locked');
  await world.run(owner.device.tapNotification(owner.device.tray()[0]!.id, 'unlock'));

  expect(door.bolt).toBe('unlocked');
  expect(await owner.activity(lockId)).toMatchObject([{ method: 'app', action: 'unlock' }]);
});

test('9. with location only in the foreground, Sense is off and says why', async () => {
  const { owner, lockId } = await world.addHome();
  await world.run(owner.app.sense.setMode(lockId, 'auto'));
  expect(owner.device.geofences()).not.toEqual([]);

  owner.device.setLocationPermission('foreground');
  await world.advance(SECOND_MS);

  expect(owner.sense(lockId)).toMatchObject({
    mode: 'off',
    banner: { text: expect.stringContaining('Always') },
  });
  expect(owner.device.geofences()).toEqual([]);
});

test("10. a tap on the widget's third lock moves that one alone, and the widget shows it", async () => {
  const owner = await world.addPerson();
  const lockIds: string[] = [];
  for (const name of ['Front', 'Back', 'Shed'])
    lockIds.push((await owner.claim(await world.addDoor(), name)).id);
  owner.app.widget.setLocks(lockIds);
  await owner.pocket();
  owner.kill();

  await world.run(owner.device.tapWidget(lockIds[2]!, 'unlock'));

  expect(world.doors.map(({ bolt }) => bolt)).toEqual(['locked', 'locked', 'unlocked']);
  expect(owner.device.widget()!.slots.map(({ name, state }) => `${name} ${state}`)).toEqual([
    'Front locked',
    'Back locked',
    'Shed unlocked',
  ]);
  expect(await owner.activity(lockIds[2]!)).toMatchObject([{ method: 'widget', action: 'unlock' }]);
});

test('11. away from home, a lock command goes through the bridge', async () => {
  const { owner, door, lockId } = await world.addHome();
  await world.addBridge(owner, lockId);
  door.turnThumb('unlock');
  owner.goAway();
  await world.advance(MINUTE_MS);
  expect(owner.view(lockId)).toMatchObject({ state: 'unlocked', path: 'bridge' });

  expect(await owner.tap(lockId, 'lock')).toEqual({ kind: 'done', state: 'locked', path: 'bridge' });

  expect([door.bolt, owner.view(lockId).state]).toEqual(['locked', 'locked']);
  expect((await owner.activity(lockId))[0]).toMatchObject({ method: 'remote', action: 'lock' });
});

test('12. a key turned while the phone is away reaches the feed when it is back', async () => {
  const { owner, door, lockId } = await world.addHome();
  owner.goAway();
  door.turnKey('unlock');
  expect(await owner.activity(lockId)).toEqual([]);

  owner.standAtDoor();
  const events = await owner.activity(lockId);

  expect(events).toMatchObject([{ method: 'key', action: 'unlock', actorUserId: null }]);
  expect(describeEvent(events[0]!).title).toBe('Unlocked with a key');
  expect(owner.view(lockId).state).toBe('unlocked');
});
