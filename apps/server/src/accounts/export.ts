import { eq } from 'drizzle-orm';
import type { Accounts } from './accounts';
import { identities } from './schema';
import { listDevices } from './sessions';
import { describeUser, readUser } from './users';

function isAsyncIterable(value: unknown): value is AsyncIterable<unknown> {
  return typeof value === 'object' && value !== null && Symbol.asyncIterator in value;
}

async function* jsonList(items: AsyncIterable<unknown>): AsyncGenerator<string> {
  let separator = '';
  yield '[';
  for await (const item of items) {
    yield `${separator}\n${JSON.stringify(item)}`;
    separator = ',';
  }
  yield '\n]';
}

async function* jsonObject(sections: Record<string, unknown>): AsyncGenerator<string> {
  let separator = '{';
  for (const [name, value] of Object.entries(sections)) {
    yield `${separator}\n${JSON.stringify(name)}: `;
    if (isAsyncIterable(value)) yield* jsonList(value);
    else yield JSON.stringify(value ?? null, null, 2);
    separator = ',';
  }
  yield '\n}\n';
}

/** One JSON object, streamed, with a section or more from each feature. */
export async function exportAccount(
  { services, features }: Accounts,
  userId: string,
): Promise<AsyncIterable<string>> {
  const { db } = services;
  const { issuer, subject } = identities;
  const sections = {
    version: 1,
    exportedAt: services.now(),
    account: describeUser(await readUser(db, userId)),
    devices: await listDevices(db, userId),
    identities: await db.select({ issuer, subject }).from(identities).where(eq(identities.userId, userId)),
  };
  for (const feature of features) Object.assign(sections, await feature.exportAccount?.(services, userId));
  return jsonObject(sections);
}
