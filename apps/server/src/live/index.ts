import { doorRoutes } from '@smart-lock/api';
import { SECOND_MS } from '@smart-lock/protocol';
import { RawJson, type Feature } from '../platform';
import { readChanges } from './changes';
import { lockTopic, userTopic } from './topics';

export const liveFeature: Feature = {
  routes(router, services) {
    router.handle(doorRoutes.watchLocks, async ({ body: { cursors, wait }, caller, signal }) => {
      const topics = [userTopic(caller.userId), ...Object.keys(cursors).map(lockTopic)];
      let userWoken = false;
      const stopListening = services.wakeups.subscribe(userTopic(caller.userId), () => (userWoken = true));
      try {
        const found = await services.wakeups.waitFor(
          topics,
          { timeoutMs: wait * SECOND_MS, signal },
          async () => {
            const { changed, json } = await readChanges(services, caller, cursors);
            return changed || userWoken ? new RawJson(json) : undefined;
          },
        );
        return (
          found ?? {
            locks: [],
            events: [],
            overflowedLockIds: [],
            removedLockIds: [],
            serverTime: services.now(),
          }
        );
      } finally {
        stopListening();
      }
    });
  },
};
