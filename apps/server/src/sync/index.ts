import { doorRoutes } from '@smart-lock/api';
import type { Feature } from '../platform';
import { answer, badReport, findDeliveries, store } from './exchange';
import { renewOpeningHours, voidTicketsAfterRestore } from './policy';

export const syncFeature: Feature = {
  routes(router, services) {
    router.handle(doorRoutes.syncLock, async ({ body }) => {
      const [delivery] = await findDeliveries(services, body.hardwareId, [body.report]);
      const report = delivery?.reports[0];
      if (!delivery || !report) throw badReport();
      return answer(services, await store(services, delivery), delivery.lockKey, report);
    });

    router.handle(doorRoutes.uploadReports, async ({ body }) => {
      for (const delivery of await findDeliveries(services, body.hardwareId, body.reports))
        await store(services, delivery);
    });
  },

  periodic: [renewOpeningHours],

  // The restored acknowledgements are older than the locks', so each lock sends the rest of its log again.
  async afterRestore(services, tx) {
    await voidTicketsAfterRestore(services, tx);
  },
};
