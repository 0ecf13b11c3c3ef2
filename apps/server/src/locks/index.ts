import { doorRoutes } from '@smart-lock/api';
import { and, eq, isNull } from 'drizzle-orm';
import { recordChanges } from '../audit/record';
import { HttpError, notFound, onlyRow, type Feature } from '../platform';
import { getLockQuery, listLocksQuery, readLock } from './json';
import { remindLeftUnlocked, remindLowBattery } from './reminders';
import { listRemovedLocks, purgeRemovedLocks, removeLock } from './remove';
import { locks } from './schema';
import { holdLockAs, updateLock } from './update';

export const locksFeature: Feature = {
  routes(router, services) {
    router.handleHot(doorRoutes.listLocks, async ({ read }) => {
      const page = await read(listLocksQuery, { now: services.now() });
      if (!page) throw new Error('The list of locks came back without a row');
      return page;
    });

    router.handleHot(doorRoutes.getLock, async ({ params, read }) => {
      const lock = await read(getLockQuery, { lockId: params.id, now: services.now() });
      if (!lock) throw notFound('lock');
      return lock;
    });

    router.handle(doorRoutes.updateLock, ({ params, body, caller }) =>
      services.transaction(async (tx) => {
        await updateLock(services, tx, caller, params.id, body);
        return readLock(services, tx, caller.userId, params.id);
      }),
    );

    router.handle(doorRoutes.removeLock, ({ params, caller }) =>
      services.transaction(async (tx) => {
        const lock = await holdLockAs(services, tx, caller, params.id, 'remove');
        await recordChanges(services, tx, caller, { siteId: lock.siteId, lockId: lock.id }, [
          { kind: 'door', summary: `Removed the lock “${lock.name}”, and everyone's access to it` },
        ]);
        await removeLock(services, tx, lock);
      }),
    );

    router.handle(doorRoutes.listRemovedLocks, async ({ caller }) => ({
      items: await listRemovedLocks(services, caller.userId),
      nextCursor: null,
    }));
  },

  periodic: [purgeRemovedLocks, remindLeftUnlocked, remindLowBattery],

  async deletingAccount(_services, tx, { userId }) {
    const [owned] = await tx
      .select({ name: locks.name })
      .from(locks)
      .where(and(eq(locks.ownerId, userId), isNull(locks.removedAt)))
      .limit(1);
    if (owned)
      throw new HttpError(
        409,
        'owns_locks',
        `You still own “${owned.name}”. Transfer or remove your locks first.`,
      );
  },

  async exportAccount(services, userId) {
    const values = { callerUserId: userId, callerSiteId: null, now: services.now() };
    const { json } = onlyRow(await listLocksQuery.byUser(services.db, values));
    return { locks: (JSON.parse(json ?? '{}') as { items: unknown }).items };
  },
};
