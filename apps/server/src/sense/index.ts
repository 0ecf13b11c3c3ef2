import { doorRoutes } from '@smart-lock/api';
import { eq, sql } from 'drizzle-orm';
import { requireAccess } from '../access/require-access';
import { holdLock, touchLocks } from '../locks/rows';
import { locks } from '../locks/schema';
import { updateLock } from '../locks/update';
import { forbidden, invalid, onlyRow, type Feature } from '../platform';
import { senseConfigs } from './schema';

export const senseFeature: Feature = {
  routes(router, services) {
    router.handle(doorRoutes.updateSense, ({ params, body, caller }) =>
      services.transaction(async (tx) => {
        const lock = await holdLock(tx, params.id);
        const { proximityAllowed } = await requireAccess(services, tx, caller, lock.id, 'use');
        if (body.mode && body.mode !== 'off' && !proximityAllowed) {
          throw forbidden("The lock's owner hasn't allowed you to use Sense.", 'proximity_not_allowed');
        }
        if (body.mode === 'auto' && lock.driver) {
          throw invalid(
            'mode',
            'This lock works through its bridge, so it cannot unlock by itself. Choose Notify.',
          );
        }
        const saved = await tx
          .insert(senseConfigs)
          .values({ ...body, userId: caller.userId, lockId: lock.id })
          .onConflictDoUpdate({
            target: [senseConfigs.userId, senseConfigs.lockId],
            set: { lockId: sql`excluded.lock_id`, ...body },
          })
          .returning();
        await touchLocks(services, tx, eq(locks.id, lock.id));
        const { mode, radiusM } = onlyRow(saved);
        return { mode: proximityAllowed ? mode : 'off', radiusM: radiusM ?? lock.senseRadiusM };
      }),
    );

    router.handle(doorRoutes.calibrateLock, async ({ params, body, caller }) => {
      const home = { homeLat: body.lat, homeLng: body.lng };
      await services.transaction((tx) => updateLock(services, tx, caller, params.id, home));
      return home;
    });
  },
};
