import type { ActivityEvent } from '@smart-lock/api';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@smart-lock/protocol';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { startTestServer, type TestServer } from '../testing';
import { claimDoor, shareDoor, type TestDoor } from '../testing/doors';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

const upload = (door: TestDoor, reports: string[]) =>
  server.client().uploadReports({ body: { hardwareId: door.body.hardwareId, reports } });

async function turnKey(door: TestDoor, times: number) {
  for (let turn = 0; turn < times; turn++) {
    door.body.turnKey(door.body.bolt === 'locked' ? 'unlock' : 'lock');
    await server.clock.settle();
  }
}

async function wholeFeed(door: TestDoor, viewer: Awaited<ReturnType<TestServer['signUp']>>, query = {}) {
  const pages: ActivityEvent[][] = [];
  for (let cursor: string | undefined; pages.length === 0 || cursor;) {
    const page = await viewer.api.listActivity({ params: door.params, query: { ...query, cursor } });
    pages.push(page.items);
    cursor = page.nextCursor ?? undefined;
  }
  return pages;
}

describe('reports', () => {
  it('put each kind of use in the feed under the right name, whoever carries them', async () => {
    const owner = await server.signUp({ displayName: 'Owner' });
    const [guest, stranger] = [await server.signUp({ displayName: 'Guest' }), await server.signUp()];
    const door = await claimDoor(server, owner);
    await shareDoor(door, owner, guest, { proximityAllowed: true });
    await door.operate(owner, 'unlock');
    await door.operate(guest, 'lock', 'widget');
    await door.operate(guest, 'unlock', 'auto');
    door.body.turnThumb('lock');
    await door.operate(guest, 'unlock', 'notify');
    door.body.useKeypad('lock');
    door.body.turnKey('unlock');

    await door.sync(stranger);

    expect(
      (await door.feed())
        .map((event) => [event.actorName, event.method, event.action, event.cause])
        .reverse(),
    ).toEqual([
      ['Owner', 'app', 'unlock', null],
      ['Guest', 'widget', 'lock', null],
      ['Guest', 'auto', 'unlock', null],
      [null, 'manual', 'lock', 'thumb_turn'],
      ['Guest', 'app', 'unlock', null],
      [null, 'keypad', 'lock', null],
      [null, 'key', 'unlock', null],
    ]);
    expect(await door.read()).toMatchObject({ state: 'unlocked', lastEvent: { method: 'key' } });
  });

  it('add no rows when uploaded twice or out of order, and the newest state holds', async () => {
    const door = await claimDoor(server, await server.signUp());
    await turnKey(door, 1);
    const older = await door.syncOffline();
    await turnKey(door, 1);
    const newer = await door.syncOffline();

    await upload(door, newer);
    const settled = await door.read();
    await Promise.all([upload(door, older), upload(door, [...newer, ...older])]);

    expect(settled.state).toBe('locked');
    expect(await door.read()).toEqual(settled);
    await door.sync();
    expect((await door.feed()).map(({ action }) => action)).toEqual(['lock', 'unlock']);
  });

  it('are acknowledged only up to a missing page, which the lock then sends again', async () => {
    const owner = await server.signUp();
    const door = await claimDoor(server, owner);
    await turnKey(door, 70);
    const [, ...allButTheFirst] = await door.syncOffline();
    await upload(door, allButTheFirst);
    expect((await wholeFeed(door, owner)).flat().length).toBeLessThan(70);

    await door.sync();

    expect((await wholeFeed(door, owner)).flat()).toHaveLength(70);
  });

  it('show a gap, once, where the log overflowed', async () => {
    const door = await claimDoor(server, await server.signUp(), { logCapacity: 8 });
    await turnKey(door, 20);
    const reports = await door.syncOffline();

    await upload(door, [...reports, ...reports]);
    await door.sync();

    const feed = await door.feed();
    expect(feed).toHaveLength(9);
    expect(feed.at(-1)).toMatchObject({ action: 'gap', count: 12 });
  });

  it("change nothing when altered, or when passed off as another lock's", async () => {
    const owner = await server.signUp();
    const [door, other] = [await claimDoor(server, owner), await claimDoor(server, owner)];
    await turnKey(door, 1);
    const [report = ''] = await door.syncOffline();
    const altered = report.slice(0, 30) + (report[30] === 'A' ? 'B' : 'A') + report.slice(31);
    const before = await owner.api.listLocks();

    await upload(door, [altered, report.slice(0, 20)]);
    await upload(other, [report]);
    for (const body of [
      { hardwareId: door.body.hardwareId, report: altered },
      { hardwareId: other.body.hardwareId, report },
      { hardwareId: 'unknown', report },
    ]) {
      await expect(owner.api.syncLock({ body })).rejects.toMatchObject({ status: 422, code: 'bad_report' });
    }

    expect(await owner.api.listLocks()).toEqual(before);
  });

  it('keep their age when uploaded a month late, and push nothing', async () => {
    const door = await claimDoor(server, await server.signUp());
    await door.body.setBattery(40);
    await turnKey(door, 1);
    const readAt = server.services.now().toISOString();
    const reports = await door.syncOffline();
    await server.clock.advance(30 * DAY_MS);

    await upload(door, reports);
    await server.runDueJobs();

    expect(await door.read()).toMatchObject({ batteryPct: 40, batteryAt: readAt, stateAt: readAt });
    expect(pushesAbout(door)).toEqual([]);
  });

  it('never date an event in the future, and a sync corrects the clock', async () => {
    const door = await claimDoor(server, await server.signUp());
    door.body.driftClock(HOUR_MS);
    await turnKey(door, 1);

    await door.sync();

    const feed = await door.feed();
    expect(feed.map(({ action }) => action)).toEqual(['clock_corrected', 'unlock']);
    expect(Date.parse(feed[1]!.occurredAt)).toBeLessThanOrEqual(server.clock.now());
  });

  it('show a strike as secured again once its pulse is over', async () => {
    const owner = await server.signUp();
    const door = await claimDoor(server, owner, { type: 'access' });
    await door.operate(owner, 'unlock');
    await door.sync();
    const pulsing = await door.read();
    expect(pulsing.state).toBe('unlocked');

    await server.clock.advance(5 * SECOND_MS);
    await server.runDueJobs();

    expect(door.body.bolt).toBe('locked');
    const live = await owner.api.watchLocks({
      body: { cursors: { [door.lockId]: pulsing.feedNumber }, wait: 0 },
    });
    expect(live.locks).toMatchObject([{ state: 'locked' }]);
  });
});

describe('activity', () => {
  it('comes in pages of 50 with nothing skipped or repeated, even within one millisecond', async () => {
    const owner = await server.signUp();
    const door = await claimDoor(server, owner);
    await turnKey(door, 100);
    await door.sync();
    expect((await wholeFeed(door, owner)).map((page) => page.length)).toEqual([50, 50]);
    await door.operate(owner, 'unlock');
    await door.sync();

    const pages = await wholeFeed(door, owner);

    expect(pages.map((page) => page.length)).toEqual([50, 50, 1]);
    expect(new Set(pages.flat().map(({ id }) => id)).size).toBe(101);
    const numbers = pages.flat().map(({ feedNumber }) => feedNumber);
    expect(numbers).toEqual(numbers.toSorted((a, b) => b - a));
    expect((await wholeFeed(door, owner, { method: 'key' })).flat()).toHaveLength(100);
    const badCursor = owner.api.listActivity({ params: door.params, query: { cursor: 'next' } });
    await expect(badCursor).rejects.toMatchObject({ status: 400, field: 'cursor' });
  });

  it('filters by person and method, and shows a guest only their own', async () => {
    const [owner, guest] = [
      await server.signUp({ displayName: 'Owner' }),
      await server.signUp({ displayName: 'guest' }),
    ];
    const door = await claimDoor(server, owner);
    await shareDoor(door, owner, guest);
    await door.operate(guest, 'unlock');
    await door.operate(guest, 'lock', 'widget');
    await door.operate(owner, 'unlock', 'widget');
    await door.sync();
    const count = async (viewer: typeof owner, query: object) =>
      (await wholeFeed(door, viewer, query)).flat().length;
    const people = async (viewer: typeof owner) =>
      (await viewer.api.listActivityPeople({ params: door.params })).items.map(
        ({ displayName }) => displayName,
      );

    expect(await count(owner, { actorUserId: guest.user.id })).toBe(2);
    expect(await count(owner, { method: 'widget' })).toBe(2);
    expect(await count(owner, { actorUserId: guest.user.id, method: 'widget' })).toBe(1);
    expect(await count(guest, {})).toBe(2);
    expect(await count(guest, { actorUserId: owner.user.id })).toBe(0);
    expect(await people(owner)).toEqual(['guest', 'Owner']);
    expect(await people(guest)).toEqual(['guest']);
    expect((await door.read(guest)).lastEvent).toMatchObject({ actorUserId: guest.user.id, action: 'lock' });
  });

  it("is part of its actor's data export, with their locks and commands", async () => {
    const owner = await server.signUp();
    const door = await claimDoor(server, owner);
    await door.operate(owner, 'unlock');
    await door.sync();

    expect(await (await owner.api.exportAccount()).json()).toMatchObject({
      locks: [{ name: 'Front' }],
      activity: [{ lockId: door.lockId, action: 'unlock' }],
      commands: [{ path: 'ble', status: 'done' }],
    });
  });
});

describe('the live feed', () => {
  async function watching() {
    const owner = await server.signUp();
    const door = await claimDoor(server, owner);
    return { owner, door, cursors: { [door.lockId]: (await door.read()).feedNumber } };
  }

  it('answers an open app as soon as a key turn is reported', async () => {
    const { owner, door, cursors } = await watching();
    const live = owner.api.watchLocks({ body: { cursors } });
    await server.clock.advance(SECOND_MS);

    await turnKey(door, 1);
    await door.sync();

    expect(await live).toMatchObject({
      locks: [{ state: 'unlocked' }],
      events: [{ method: 'key' }],
      removedLockIds: [],
    });
  });

  it('answers with nothing when the wait is over', async () => {
    const { owner, cursors } = await watching();
    expect(await owner.api.watchLocks({ body: { cursors, wait: 0 } })).toMatchObject({
      locks: [],
      events: [],
    });
  });

  it('catches up after time offline, or says to read the feed afresh', async () => {
    const { owner, door, cursors } = await watching();
    await turnKey(door, 3);
    await door.sync();
    const { events } = await owner.api.watchLocks({ body: { cursors } });
    expect(events.map(({ action }) => action)).toEqual(['unlock', 'lock', 'unlock']);

    await turnKey(door, 110);
    await door.sync();

    expect(await owner.api.watchLocks({ body: { cursors } })).toMatchObject({
      events: [],
      overflowedLockIds: [door.lockId],
    });
  });

  it("gives a guest the lock when it is shared, its state but not others' events, and its loss", async () => {
    const { owner, door } = await watching();
    const guest = await server.signUp();
    const id = await shareDoor(door, owner, guest);
    const [shared] = (await guest.api.watchLocks()).locks;
    await door.operate(owner, 'unlock');
    await door.sync();

    const used = await guest.api.watchLocks({ body: { cursors: { [door.lockId]: shared!.feedNumber } } });
    expect(used).toMatchObject({ locks: [{ state: 'unlocked', lastEvent: null }], events: [] });
    const live = guest.api.watchLocks({ body: { cursors: { [door.lockId]: used.locks[0]!.feedNumber } } });
    await server.clock.advance(SECOND_MS);
    await owner.api.revokeMembership({ params: { id } });

    expect(await live).toMatchObject({ locks: [], removedLockIds: [door.lockId] });
  });

  it('ends with a 401 when its device is signed out', async () => {
    const { owner, cursors } = await watching();
    const live = owner.api.watchLocks({ body: { cursors } }).catch((error: unknown) => error);
    await server.clock.advance(SECOND_MS);

    await owner.api.signOut();

    expect(await live).toMatchObject({ status: 401 });
  });
});

function pushesAbout({ lockId }: TestDoor, userId?: string) {
  return server.push
    .filter(
      (push) =>
        'lockId' in push.payload && push.payload.lockId === lockId && (!userId || push.userId === userId),
    )
    .map(({ payload }) => payload);
}

describe('pushes', () => {
  it('name the right person when one locks and another unlocks straight after', async () => {
    const owner = await server.signUp();
    const [first, second] = [
      await server.signUp({ displayName: 'First' }),
      await server.signUp({ displayName: 'Second' }),
    ];
    const door = await claimDoor(server, owner);
    await shareDoor(door, owner, first);
    await shareDoor(door, owner, second);
    await door.operate(first, 'unlock');
    await door.operate(second, 'lock');

    await door.sync();
    await server.runDueJobs();

    expect(pushesAbout(door, owner.user.id)).toHaveLength(2);
    expect(pushesAbout(door, owner.user.id)).toEqual(
      expect.arrayContaining([
        { type: 'lock_event', lockId: door.lockId, action: 'unlock', actor: 'First' },
        { type: 'lock_event', lockId: door.lockId, action: 'lock', actor: 'Second' },
      ]),
    );
  });

  it('tell of a stalled bolt, which is jammed and never locked', async () => {
    const owner = await server.signUp();
    const door = await claimDoor(server, owner);
    door.body.setJammed(true);
    await door.operate(owner, 'unlock');

    await door.sync();
    await server.runDueJobs();

    expect(await door.read()).toMatchObject({
      state: 'jammed',
      lastEvent: { action: 'jam', actorUserId: owner.user.id },
    });
    expect(pushesAbout(door)).toMatchObject([{ type: 'jammed' }]);
  });

  it('tell of a low battery once a day', async () => {
    const door = await claimDoor(server, await server.signUp());
    const pushesAfter = async (waitMs: number, battery: number) => {
      await server.clock.advance(waitMs);
      await door.body.setBattery(battery);
      await door.sync();
      await server.runDueJobs();
      return pushesAbout(door).length;
    };

    expect(await pushesAfter(0, 16)).toBe(0);
    expect(await pushesAfter(MINUTE_MS, 15)).toBe(1);
    expect(await pushesAfter(22 * HOUR_MS, 14)).toBe(1);
    expect(await pushesAfter(3 * HOUR_MS, 14)).toBe(2);
    expect(pushesAbout(door)[0]).toMatchObject({ type: 'low_battery', batteryPct: 15 });
  });

  it('tell of an access door that is forced, and held, open', async () => {
    const door = await claimDoor(server, await server.signUp(), { type: 'access' });
    door.body.openDoor('force');
    await server.clock.advance(2 * MINUTE_MS);

    await door.sync();
    await server.runDueJobs();

    expect((await door.read()).doorOpen).toBe(true);
    expect((await door.feed()).map(({ action }) => action)).toEqual(['held_open', 'forced_open']);
    expect(
      pushesAbout(door)
        .map(({ type }) => type)
        .sort(),
    ).toEqual(['door_forced_open', 'door_held_open']);
  });
});
