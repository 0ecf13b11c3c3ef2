import { DAY_MS, MINUTE_MS, SECOND_MS } from '@smart-lock/protocol';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { startTestServer, type TestServer } from '../testing';
import { claimDoor, shareDoor } from '../testing/doors';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

const NONCE = '0123456789abcdef';

async function bridgedDoor() {
  const owner = await server.signUp();
  const door = await claimDoor(server, owner, { bridge: true });
  const bridge = door.bridge!.api;
  return {
    owner,
    door,
    bridge,
    unlock: { lockId: door.lockId, action: 'unlock' } as const,
    queued: async () => (await bridge.pollBridge({ query: { wait: 0 } })).commands,
    now: ({ id }: { id: string }) => owner.api.getCommand({ params: { id } }),
  };
}

describe('a remote command', () => {
  it('wakes the waiting bridge, moves the bolt, and ends as done with a remote event', async () => {
    const { owner, door, bridge, unlock } = await bridgedDoor();
    const { version } = await bridge.pollBridge({ query: { wait: 0 } });
    const poll = bridge.pollBridge({ query: { version } });
    await server.clock.advance(SECOND_MS);

    const command = await owner.api.createCommand({ body: unlock });
    const outcome = owner.api.getCommand({ params: command, query: { wait: 10 } });
    expect(command).toMatchObject({ status: 'queued', path: 'bridge', source: 'app', finishedAt: null });
    expect((await poll).commands).toEqual([{ ...unlock, id: command.id, timeLeftMs: 10_000 }]);
    await door.relay(command);

    expect(await outcome).toMatchObject({ id: command.id, status: 'done', finishedAt: expect.any(String) });
    expect(door.body.bolt).toBe('unlocked');
    expect(await door.read()).toMatchObject({ state: 'unlocked' });
    expect(await door.feed()).toMatchObject([
      { method: 'remote', action: 'unlock', actorUserId: owner.user.id },
    ]);
  });

  it('is not offered again to a bridge that says it has it', async () => {
    const { owner, bridge, unlock } = await bridgedDoor();
    const { id } = await owner.api.createCommand({ body: unlock });
    expect((await bridge.pollBridge({ query: { wait: 0, known: id } })).commands).toEqual([]);
  });

  it('times out after ten seconds, and never runs when the bridge comes back a minute later', async () => {
    const { owner, door, unlock, queued, now } = await bridgedDoor();
    const command = await owner.api.createCommand({ body: unlock });
    const outcome = owner.api.getCommand({ params: command, query: { wait: 25 } });

    await server.clock.advance(9 * SECOND_MS);
    expect((await now(command)).status).toBe('queued');
    await server.clock.advance(2 * SECOND_MS);
    expect((await outcome).status).toBe('timeout');
    await server.clock.advance(MINUTE_MS);

    expect(await queued()).toEqual([]);
    await expect(door.relay(command)).rejects.toMatchObject({ status: 409, code: 'command_over' });
    expect(door.body.motorRuns).toBe(0);
    await server.runDueJobs();
    expect(await now(command)).toEqual(await outcome);
  });

  it('gets only the time that is left since the tap', async () => {
    const { owner, unlock, queued } = await bridgedDoor();
    const inMs = (ms: number) => new Date(server.clock.now() + ms).toISOString();

    await owner.api.createCommand({ body: { ...unlock, timeLeftMs: 7000 } });
    await owner.api.createCommand({ body: { ...unlock, timeLeftMs: 7000, deadline: inMs(2000) } });
    await owner.api.createCommand({ body: { ...unlock, deadline: inMs(DAY_MS) } });
    const heldUp = await owner.api.createCommand({ body: { ...unlock, deadline: inMs(-1) } });

    expect((await queued()).map(({ timeLeftMs }) => timeLeftMs)).toEqual([7000, 2000, 10_000]);
    expect(heldUp.status).toBe('timeout');
  });

  it('is one command however often its nonce is posted', async () => {
    const { owner, unlock, queued } = await bridgedDoor();
    const post = () => owner.api.createCommand({ body: { ...unlock, nonce: NONCE } });

    const posts = await Promise.all([post(), post(), post()]);

    expect(new Set(posts.map(({ id }) => id)).size).toBe(1);
    expect(await queued()).toHaveLength(1);
    const other = owner.api.createCommand({ body: { ...unlock, action: 'lock', nonce: NONCE } });
    await expect(other).rejects.toMatchObject({ status: 409, code: 'nonce_reused' });
  });

  it('does not run the motor again when Bluetooth already did under the same nonce', async () => {
    const { owner, door, unlock, now } = await bridgedDoor();
    await door.operate(owner, 'unlock', 'app', NONCE);
    door.body.turnThumb('lock');

    const command = await owner.api.createCommand({ body: { ...unlock, nonce: NONCE } });
    await door.relay(command);

    expect(door.body).toMatchObject({ bolt: 'locked', motorRuns: 1 });
    expect(await now(command)).toMatchObject({ status: 'done', path: 'ble' });
    expect((await door.feed()).map(({ method }) => method)).toEqual(['manual', 'app']);
  });

  it('takes its turn when two overlap, and too many are refused', async () => {
    const { owner, door, unlock, queued } = await bridgedDoor();
    const first = await owner.api.createCommand({ body: unlock });
    const second = await owner.api.createCommand({ body: { ...unlock, action: 'lock' } });

    const commands = await queued();
    expect(commands.map(({ id }) => id)).toEqual([first.id, second.id]);
    for (const command of commands) await door.relay(command);
    expect((await door.feed()).map(({ action }) => action)).toEqual(['lock', 'unlock']);

    for (let count = 0; count < 20; count++) await owner.api.createCommand({ body: unlock });
    await expect(owner.api.createCommand({ body: unlock })).rejects.toMatchObject({
      status: 429,
      code: 'lock_busy',
    });
  });

  it('fails as jammed when the bolt stalls', async () => {
    const { owner, door, unlock, now } = await bridgedDoor();
    door.body.setJammed(true);
    const command = await owner.api.createCommand({ body: unlock });

    await door.relay(command);

    expect(await now(command)).toMatchObject({ status: 'failed', failure: 'jammed' });
  });

  it('times out when the bridge dies after the motor ran, and is put right by the next report', async () => {
    const { owner, door, bridge, unlock, now } = await bridgedDoor();
    const command = await owner.api.createCommand({ body: unlock });
    const unsent = [command.id];
    const exchange = async (report: string) => {
      const commandId = unsent.pop();
      return commandId
        ? server.clock.hold(bridge.syncBridgeLock({ params: door.params, body: { report, commandId } }))
        : undefined;
    };
    await server.clock.run(door.client.sync(door.body.hardwareId, { exchange }, { urgent: true }));
    await bridge.failBridgeCommand({ params: command, body: { reason: 'unreachable' } });
    expect((await now(command)).status).toBe('sent');

    await server.clock.advance(2 * MINUTE_MS);
    await server.runDueJobs();
    expect((await now(command)).status).toBe('timeout');
    await door.sync();

    expect((await now(command)).status).toBe('done');
    expect(door.body.motorRuns).toBe(1);
    expect(await door.feed()).toMatchObject([{ method: 'remote', actorUserId: owner.user.id }]);
  });

  it('fails at once when the bridge cannot reach the lock', async () => {
    const { owner, bridge, unlock, now } = await bridgedDoor();
    const command = await owner.api.createCommand({ body: unlock });

    await bridge.failBridgeCommand({ params: command, body: { reason: 'unreachable' } });

    expect(await now(command)).toMatchObject({ status: 'failed', failure: 'unreachable' });
  });

  it('is refused without a bridge, without the permission, and outside the schedule', async () => {
    const { owner, door, unlock } = await bridgedDoor();
    const guest = await server.signUp();
    const id = await shareDoor(door, owner, guest, { remoteAllowed: false });
    const post = (source?: 'widget') => guest.api.createCommand({ body: { ...unlock, source } });
    const change = (body: object) => owner.api.updateMembership({ params: { id }, body });

    await expect(post()).rejects.toMatchObject({ status: 403, code: 'remote_not_allowed' });
    await change({ remoteAllowed: true, widgetAllowed: false });
    await expect(post('widget')).rejects.toMatchObject({ status: 403, code: 'widget_not_allowed' });
    await change({ startsAt: new Date(server.clock.now() + MINUTE_MS).toISOString() });
    await expect(post()).rejects.toMatchObject({ status: 403, message: 'Access not allowed right now.' });
    await change({ startsAt: null });
    await owner.api.unpairBridge({ params: door.params });
    await expect(post()).rejects.toMatchObject({ status: 409, message: 'Out of range and no bridge.' });

    const audit = await owner.api.listLockAudit({ params: door.params });
    expect(audit.items.filter(({ kind }) => kind === 'refused')).toHaveLength(3);
  });

  it.each(['revoked', 'signed out'])('never runs if its sender is %s while it waits', async (how) => {
    const { owner, door, unlock, now } = await bridgedDoor();
    const guest = await server.signUp();
    const id = await shareDoor(door, owner, guest);
    const command = await guest.api.createCommand({ body: unlock });

    await (how === 'revoked' ? owner.api.revokeMembership({ params: { id } }) : guest.api.signOut());

    await expect(door.relay(command)).rejects.toMatchObject({ status: 403 });
    expect(await now(command)).toMatchObject({ status: 'failed', failure: 'refused' });
    expect(door.body.motorRuns).toBe(0);
  });

  it("is hidden from other guests, and cannot be turned on another of the bridge's locks", async () => {
    const { owner, door, unlock } = await bridgedDoor();
    const guest = await server.signUp();
    await shareDoor(door, owner, guest);
    const back = await claimDoor(server, owner);
    await owner.api.attachBridge({ params: back.params, body: { bridgeId: door.bridge!.id } });
    back.bridge = door.bridge;

    const command = await owner.api.createCommand({ body: unlock });

    await expect(guest.api.getCommand({ params: command })).rejects.toMatchObject({ status: 404 });
    expect((await guest.api.listCommands({ params: door.params })).items).toEqual([]);
    await expect(back.relay(command)).rejects.toMatchObject({ status: 404 });
    expect(back.body.motorRuns).toBe(0);
  });
});

describe('a Bluetooth command', () => {
  const account = (lockId: string, nonce: string) => {
    const at = server.services.now().toISOString();
    return {
      lockId,
      nonce,
      action: 'unlock',
      source: 'widget',
      status: 'timeout',
      createdAt: at,
      finishedAt: at,
    } as const;
  };

  it("becomes one row, in which the lock's word outranks the phone's", async () => {
    const { owner, door } = await bridgedDoor();
    await door.operate(owner, 'unlock', 'widget', NONCE);
    const items = [account(door.lockId, NONCE)];
    const rows = async () => (await owner.api.listCommands({ params: door.params })).items;

    await owner.api.recordBluetoothCommands({ body: { items: [...items, ...items] } });
    expect(await rows()).toMatchObject([{ status: 'timeout' }]);
    expect((await door.read()).state).toBe('locked');
    await door.sync();
    await owner.api.recordBluetoothCommands({ body: { items } });

    expect(await rows()).toMatchObject([
      { path: 'ble', source: 'widget', status: 'done', userId: owner.user.id },
    ]);
  });

  it("is skipped for a lock that is not the caller's", async () => {
    const { owner, door } = await bridgedDoor();
    const stranger = await server.signUp();

    await stranger.api.recordBluetoothCommands({ body: { items: [account(door.lockId, NONCE)] } });

    expect((await owner.api.listCommands({ params: door.params })).items).toEqual([]);
  });
});
