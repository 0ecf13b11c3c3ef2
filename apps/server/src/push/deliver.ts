import type { PushRegistration } from '@smart-lock/api';
import { MINUTE_MS, SECOND_MS } from '@smart-lock/protocol';
import { inArray } from 'drizzle-orm';
import { hashSecret, type Db, type Job, type Services } from '../platform';
import type { PushMessage, PushOutcome } from '../platform/senders';
import { notificationPreferences, pushTokens } from './schema';
import { wants, withDefaults, type Relation } from './preferences';

/** Expo asks for this long before its receipts are read. */
const RECEIPT_DELAY_MS = 15 * MINUTE_MS;
/** News of a door goes stale, so the retries end after about ten minutes. */
export const PUSH_RETRY = { limit: 6, firstDelayMs: 10 * SECOND_MS };

export type UserPush = Omit<PushMessage, 'devices'>;

async function devicesOf(db: Db, userIds: string[]): Promise<Map<string, PushRegistration[]>> {
  const devices = new Map(userIds.map((userId): [string, PushRegistration[]] => [userId, []]));
  for (const { userId, platform, token, keys } of await db
    .select()
    .from(pushTokens)
    .where(inArray(pushTokens.userId, userIds))) {
    if (platform !== 'web') devices.get(userId)?.push({ platform, token });
    else if (keys) devices.get(userId)?.push({ platform, token, keys });
  }
  return devices;
}

async function forget(db: Db, tokens: string[]): Promise<void> {
  if (tokens.length > 0)
    await db.delete(pushTokens).where(inArray(pushTokens.tokenHash, tokens.map(hashSecret)));
}

export const checkPushReceipts: Job<PushOutcome['receipts']> = {
  name: 'push-receipts',
  async run(services, receipts) {
    await forget(services.db, (await services.pushSender.checkReceipts?.(receipts)) ?? []);
  },
};

/** Sends again to the devices that failed alone, so that the others do not get it twice. */
export const retryPush: Job<{ messages: PushMessage[]; retries: number }> = {
  name: 'push-retry',
  retry: PUSH_RETRY,
  async run(services, { messages, retries }) {
    const registered = await devicesOf(
      services.db,
      messages.map(({ userId }) => userId),
    );
    const remaining = messages.flatMap((message) => {
      const stillTheirs = registered.get(message.userId) ?? [];
      const devices = stillTheirs.filter(({ token }) =>
        message.devices.some((failed) => failed.token === token),
      );
      return devices.length > 0 ? { ...message, devices } : [];
    });
    await send(services, remaining, retries);
  },
};

async function send(services: Services, messages: PushMessage[], retries: number): Promise<void> {
  if (messages.length === 0) return;
  const { dead = [], retry = [], receipts = {} } = (await services.pushSender.send(messages)) ?? {};
  await forget(services.db, dead);
  const inMs = (delayMs: number): { runAt: Date } => ({ runAt: new Date(services.clock.now() + delayMs) });
  if (Object.keys(receipts).length > 0) {
    await services.transaction((tx) =>
      services.jobs.add(tx, checkPushReceipts, receipts, inMs(RECEIPT_DELAY_MS)),
    );
  }
  if (retry.length > 0 && retries < PUSH_RETRY.limit) {
    const again = { messages: retry, retries: retries + 1 };
    await services.transaction((tx) =>
      services.jobs.add(tx, retryPush, again, inMs(PUSH_RETRY.firstDelayMs * 2 ** retries)),
    );
  }
}

/** Sends each push that its recipient wants to all their devices. */
export async function deliver(
  services: Services,
  pushes: (UserPush & { relation?: Relation })[],
): Promise<void> {
  if (pushes.length === 0) return;
  const { db } = services;
  const userIds = [...new Set(pushes.map(({ userId }) => userId))];
  const rows = await db
    .select()
    .from(notificationPreferences)
    .where(inArray(notificationPreferences.userId, userIds));
  const choices = new Map(rows.map((row) => [row.userId, row.choices]));
  const wanted = pushes.filter(({ userId, payload, relation }) =>
    wants(withDefaults(choices.get(userId)), payload, relation),
  );
  if (wanted.length === 0) return;
  const devices = await devicesOf(db, userIds);
  const messages = wanted.map(({ userId, title, body, payload }) => ({
    userId,
    title,
    body,
    payload,
    devices: devices.get(userId) ?? [],
  }));
  await send(services, messages, 0);
}
