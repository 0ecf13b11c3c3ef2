import { doorRoutes } from '@smart-lock/api';
import { and, eq, sql } from 'drizzle-orm';
import { notFound, type Feature, type Services } from '../platform';
import { activityPeopleQuery, activityQuery, placeOf } from './pages';
import { showPulseEnd } from './record';
import { activityEvents } from './schema';

const EXPORT_BATCH = 1000;

async function* eventsOf({ db }: Services, userId: string): AsyncIterable<object> {
  const { lockId, occurredAt, feedNumber, method, action, actorUserId } = activityEvents;
  let rest = sql`true`;
  for (;;) {
    const batch = await db
      .select({ lockId, occurredAt, feedNumber, method, action })
      .from(activityEvents)
      .where(and(eq(actorUserId, userId), rest))
      .orderBy(lockId, occurredAt, feedNumber)
      .limit(EXPORT_BATCH);
    yield* batch;
    const last = batch[EXPORT_BATCH - 1];
    if (!last) return;
    rest = sql`(${lockId}, ${occurredAt}, ${feedNumber}) > (${last.lockId}, ${last.occurredAt}, ${last.feedNumber})`;
  }
}

export const activityFeature: Feature = {
  routes(router, services) {
    router.handleHot(doorRoutes.listActivity, async ({ params, query, read }) => {
      const values = { ...query, ...placeOf(query.cursor), lockId: params.id, now: services.now() };
      const page = await read(activityQuery(query), values);
      if (!page) throw notFound('lock');
      return page;
    });

    router.handleHot(doorRoutes.listActivityPeople, async ({ params, read }) => {
      const page = await read(activityPeopleQuery, { lockId: params.id, now: services.now() });
      if (!page) throw notFound('lock');
      return page;
    });
  },

  jobs: [showPulseEnd],

  exportAccount: async (services, userId) => ({ activity: eventsOf(services, userId) }),
};
