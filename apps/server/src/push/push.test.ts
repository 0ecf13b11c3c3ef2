import { DAY_MS, HOUR_MS, MINUTE_MS } from '@smart-lock/protocol';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import type { PushMessage, PushSender } from '../platform/senders';
import { claimDoor, startTestServer, type TestDoor, type TestServer, type TestUser } from '../testing';
import { queueLockPush, queuePush } from './queue';

let server: TestServer;
let sent: PushMessage[];
let outcome: PushSender['send'];

beforeAll(async () => {
  server = await startTestServer({
    pushSender: {
      async send(messages) {
        const result = await outcome(messages);
        sent.push(...messages);
        return result;
      },
      checkReceipts: async (receipts) => Object.values(receipts),
    },
  });
});
beforeEach(async () => {
  outcome = async () => {};
  sent = [];
  await server.runDueJobs();
});
afterAll(() => server.close());

async function pushes(afterMs = 0) {
  await server.clock.advance(afterMs);
  await server.runDueJobs();
  return sent.splice(0);
}

const to = (messages: PushMessage[], { user }: TestUser) =>
  messages.filter(({ userId }) => userId === user.id);
const bodies = (messages: PushMessage[], person: TestUser) => to(messages, person).map(({ body }) => body);

async function member(owner: TestUser, door: TestDoor, role: 'admin' | 'guest', displayName: string) {
  const person = await server.signUp({ displayName });
  const body = { inviteEmail: person.email, role };
  const { id, inviteCode } = await owner.api.createMembership({ params: door.params, body });
  await person.api.acceptInvite({ params: { membershipId: id }, body: { code: inviteCode } });
  await pushes();
  return { ...person, membershipId: id };
}

async function use(door: TestDoor, person: TestUser, action: 'lock' | 'unlock') {
  await door.operate(person, action);
  await door.sync();
}

describe('who hears', () => {
  it('tells owners and admins of everything and guests of their own, each under the right name', async () => {
    const owner = await server.signUp({ displayName: 'Owner' });
    const door = await claimDoor(server, owner);
    const admin = await member(owner, door, 'admin', 'Admin');
    const guest = await member(owner, door, 'guest', 'Guest');
    const bystander = await member(owner, door, 'guest', 'Bystander');

    await door.operate(guest, 'unlock');
    await use(door, admin, 'lock');

    const messages = await pushes();
    expect(to(messages, owner)).toMatchObject([
      {
        title: 'Front',
        payload: { type: 'lock_event', lockId: door.lockId, action: 'unlock', actor: 'Guest' },
      },
      {
        title: 'Front',
        payload: { type: 'lock_event', lockId: door.lockId, action: 'lock', actor: 'Admin' },
      },
    ]);
    expect(bodies(messages, admin)).toEqual(['Unlocked by Guest.', 'Locked by you.']);
    expect(bodies(messages, guest)).toEqual(['Unlocked by you.']);
    expect(bodies(messages, bystander)).toEqual([]);
  });

  it('tells nothing to an admin who was revoked before the push went out', async () => {
    const owner = await server.signUp();
    const door = await claimDoor(server, owner);
    const admin = await member(owner, door, 'admin', 'Admin');
    await use(door, admin, 'unlock');
    await owner.api.revokeMembership({ params: { id: admin.membershipId } });
    const events = (await pushes()).filter(({ payload }) => payload.type === 'lock_event');
    expect(events.map(({ userId }) => userId)).toEqual([owner.user.id]);
  });

  it('is quiet about access units until asked, and changes only the preferences given', async () => {
    const owner = await server.signUp();
    const door = await claimDoor(server, owner, { type: 'access' });
    const guest = await member(owner, door, 'guest', 'Guest');
    await use(door, guest, 'unlock');
    expect(await pushes(MINUTE_MS)).toEqual([]);

    await owner.api.updateNotificationPreferences({ body: { jammed: false } });
    await owner.api.updateNotificationPreferences({ body: { accessEvents: 'others' } });
    const preferences = await owner.api.getNotificationPreferences();
    expect(preferences).toMatchObject({ accessEvents: 'others', jammed: false, lowBattery: true });
    await use(door, owner, 'unlock');
    await server.clock.advance(MINUTE_MS);
    await use(door, guest, 'unlock');
    expect(bodies(await pushes(), owner)).toEqual(['Unlocked by Guest.']);
  });

  it('tells of a low battery once a day', async () => {
    const { services } = server;
    const owner = await server.signUp();
    const { lockId } = await claimDoor(server, owner);
    const counts = [];
    for (const waitMs of [0, DAY_MS - HOUR_MS, HOUR_MS]) {
      await server.clock.advance(waitMs);
      await services.transaction((tx) =>
        queueLockPush(services, tx, [{ payload: { type: 'low_battery', lockId, batteryPct: 12 } }]),
      );
      counts.push(to(await pushes(), owner).length);
    }
    expect(counts).toEqual([1, 0, 1]);
  });
});

describe('devices', () => {
  const notify = ({ user }: TestUser) =>
    server.services.transaction((tx) =>
      queuePush(server.services, tx, [
        { userId: user.id, title: 'Title', body: 'Body', payload: { type: 'notice' } },
      ]),
    );
  const tokensOf = (messages: PushMessage[], person: TestUser) =>
    to(messages, person).flatMap(({ devices }) => devices.map(({ token }) => token).toSorted());

  async function reached(person: TestUser) {
    await notify(person);
    return tokensOf(await pushes(), person);
  }

  async function phoneOf({ email, password }: TestUser, token: string) {
    const api = server.client((await server.client().signIn({ body: { email, password } })).token);
    await api.registerPushToken({ body: { platform: 'android', token } });
    return api;
  }

  it('follows a phone to its next user, and ends at sign-out', async () => {
    const [first, second] = [await server.signUp(), await server.signUp()];
    await phoneOf(first, 'shared');
    expect(await reached(first)).toEqual(['shared']);
    const phone = await phoneOf(second, 'shared');
    expect([await reached(first), await reached(second)]).toEqual([[], ['shared']]);
    await phone.signOut();
    expect(await reached(second)).toEqual([]);
  });

  it('refuses a Web Push endpoint on loopback', async () => {
    const { api } = await server.signUp();
    const keys = { p256dh: 'B'.repeat(87), auth: 'A'.repeat(22) };
    const registering = api.registerPushToken({
      body: { platform: 'web', token: 'https://127.0.0.1/push', keys },
    });
    await expect(registering).rejects.toMatchObject({ status: 400, field: 'token' });
  });

  it('forgets dead tokens, and retries only the devices that failed', async () => {
    const person = await server.signUp();
    for (const token of ['dead', 'dead later', 'failing', 'fine']) await phoneOf(person, token);
    outcome = async ([message]) => ({
      dead: ['dead'],
      receipts: { receipt: 'dead later' },
      retry: [{ ...message!, devices: [{ platform: 'android', token: 'failing' }] }],
    });
    await reached(person);
    outcome = async () => {};
    expect(tokensOf(await pushes(15 * MINUTE_MS), person)).toEqual(['failing']);
    expect(await reached(person)).toEqual(['failing', 'fine']);
  });

  it('keeps the feed current through a push outage, and pushes afterwards', async () => {
    const owner = await server.signUp();
    const door = await claimDoor(server, owner);
    outcome = () => Promise.reject(new Error('The push service is down'));
    await use(door, owner, 'unlock');
    expect(await pushes()).toEqual([]);
    expect(await door.feed()).toMatchObject([{ action: 'unlock' }]);
    outcome = async () => {};
    expect(bodies(await pushes(MINUTE_MS), owner)).toEqual(['Unlocked by you.']);
  });
});
