import { doorRoutes } from '@smart-lock/api';
import { and, eq, sql } from 'drizzle-orm';
import type { Feature, Services } from '../platform';
import { createCommand, recordBluetoothCommands } from './create';
import { closeOverdueCommands, timeOutCommands } from './outcomes';
import { awaitCommand, listCommands } from './reads';
import { commands } from './schema';

const EXPORT_BATCH = 1000;

async function* commandsOf({ db }: Services, userId: string): AsyncIterable<object> {
  const { id, lockId, createdAt, action, path, source, status } = commands;
  let rest = sql`true`;
  for (;;) {
    const batch = await db
      .select({ id, lockId, createdAt, action, path, source, status })
      .from(commands)
      .where(and(eq(commands.userId, userId), rest))
      .orderBy(lockId, createdAt, id)
      .limit(EXPORT_BATCH);
    yield* batch;
    const last = batch[EXPORT_BATCH - 1];
    if (!last) return;
    rest = sql`(${lockId}, ${createdAt}, ${id}) > (${last.lockId}, ${last.createdAt}, ${last.id})`;
  }
}

export const commandsFeature: Feature = {
  routes(router, services) {
    router.handle(doorRoutes.createCommand, (request) => createCommand(services, request));

    router.handle(doorRoutes.getCommand, ({ params, query, caller, signal }) =>
      awaitCommand(services, caller, params.id.toLowerCase(), query.wait, signal),
    );

    router.handle(doorRoutes.listCommands, async ({ params, caller }) => ({
      items: await listCommands(services, caller, params.id),
      nextCursor: null,
    }));

    router.handle(doorRoutes.recordBluetoothCommands, ({ body, caller }) =>
      recordBluetoothCommands(services, caller.userId, body.items),
    );
  },

  periodic: [closeOverdueCommands],
  afterRestore: (_services, tx) => timeOutCommands(tx),
  exportAccount: async (services, userId) => ({ commands: commandsOf(services, userId) }),
};
