import { randomBytes } from 'node:crypto';
import type { ActivityEvent, Fetch } from '@smart-lock/api';
import { startBridge } from '@smart-lock/bridge/core';
import { realClock as clock } from '@smart-lock/demo/real-clock';
import { createLockClient } from '@smart-lock/lock-client';
import { COMMAND_DEADLINE_MS, randomId, type Credential } from '@smart-lock/protocol';
import { SeededRandom, VirtualAir, VirtualDoor } from '@smart-lock/simulator';
import { expect, onTestFinished } from 'vitest';
import { eventually, type Person } from './server-process';

export type Door = Awaited<ReturnType<typeof claimDoor>>;

/** The shipped firmware on the real clock, with an instant radio and motor, claimed through a server process. */
export async function claimDoor(owner: Person) {
  const air = new VirtualAir({ clock, random: new SeededRandom(owner.email), connectionIntervalMs: 0 });
  const body = await VirtualDoor.create({ air, clock, randomBytes, type: 'bolt', motorMs: 0 });
  const phone = createLockClient({ clock, randomBytes, radio: air.radio() });
  const { hardwareId } = body;
  const { id, offer } = await owner.api.startClaim();
  const reply = await phone.claim(hardwareId, offer);
  if (reply.status !== 'answered') throw new Error(`The lock refused the claim: ${reply.status}`);
  const lock = await owner.api.finishClaim({
    params: { id },
    body: { answer: reply.answer, name: 'Front', timezone: 'UTC' },
  });
  const params = { id: lock.id };
  const sync = ({ api }: Person) =>
    phone.sync(hardwareId, { exchange: (report) => api.syncLock({ body: { hardwareId, report } }) });
  await sync(owner);

  return {
    body,
    params,
    sync,
    nextAction: () => (body.bolt === 'locked' ? ('unlock' as const) : ('lock' as const)),

    /** Whether this key moves the bolt. */
    async obeys(credential: Credential) {
      const runs = body.motorRuns;
      const tap = { action: this.nextAction(), source: 'app', nonce: randomId(randomBytes) } as const;
      await phone.operate(hardwareId, {
        ...tap,
        credential,
        deadline: clock.monotonic() + COMMAND_DEADLINE_MS,
      });
      return body.motorRuns > runs;
    },

    async feed({ api }: Person) {
      const events: ActivityEvent[] = [];
      for (let cursor: string | null | undefined; cursor !== null;) {
        const page = await api.listActivity({ params, query: { cursor } });
        events.push(...page.items);
        cursor = page.nextCursor;
      }
      return events;
    },

    /** Pairs the shipped bridge, which reaches the server through `fetch`. */
    async addBridge(fetch: Fetch) {
      const bridge = await startBridge({
        clock,
        randomBytes,
        fetch,
        radio: air.radio(),
        log: { info: () => {}, warn: () => {} },
        storage: { read: async () => undefined, write: async () => {} },
      });
      onTestFinished(() => bridge.stop());
      const { code } = await owner.api.createBridgeCode({ body: { lockId: lock.id } });
      expect(await bridge.pair({ serverUrl: 'http://balancer.test', code })).toMatchObject({ ok: true });
      await eventually(async () =>
        expect((await owner.api.listBridges()).items).toMatchObject([{ online: true }]),
      );
      return bridge;
    },
  };
}
