import { doorRoutes } from '@smart-lock/api';
import { beginClaim, DAY_MS, HOUR_MS, MINUTE_MS } from '@smart-lock/protocol';
import { lte } from 'drizzle-orm';
import { readLock } from '../locks/json';
import type { Feature, RateLimit } from '../platform';
import { finish } from './finish';
import { claims } from './schema';

/** A phone that lost its signal at the door can still finish once it is back indoors. */
const CLAIM_LASTS_MS = HOUR_MS;
/** Each costs a key agreement. An installer adds a door every few minutes. */
const CLAIM_STEPS: RateLimit = { name: 'claim', max: 60, windowMs: MINUTE_MS };

export const claimsFeature: Feature = {
  routes(router, services) {
    router.handle(doorRoutes.startClaim, async ({ caller: { userId } }) => {
      await services.limits.consume(CLAIM_STEPS, userId);
      const id = services.newId();
      const { offer, secret } = beginClaim(services.randomBytes);
      await services.db.insert(claims).values({
        id,
        userId,
        secret: services.masterKey.encrypt(secret, `claim:${id}`),
        expiresAt: new Date(services.clock.now() + CLAIM_LASTS_MS),
      });
      return { id, offer };
    });

    router.handle(doorRoutes.finishClaim, async (request) => {
      const { userId } = request.caller;
      await services.limits.consume(CLAIM_STEPS, userId);
      return services.transaction(async (tx) =>
        readLock(services, tx, userId, await finish(services, tx, request)),
      );
    });
  },

  periodic: [
    {
      name: 'forget-claims',
      everyMs: DAY_MS,
      async run(services) {
        await services.db.delete(claims).where(lte(claims.expiresAt, services.now()));
      },
    },
  ],
};
