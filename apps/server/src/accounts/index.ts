import { DAY_MS } from '@smart-lock/protocol';
import { lt } from 'drizzle-orm';
import type { Feature, Services } from '../platform';
import type { Accounts } from './accounts';
import { mailResetLink } from './codes';
import type { Passwords } from './passwords';
import { profileRoutes } from './profile';
import { providerRoutes } from './provider-sign-in';
import { recoveryRoutes } from './recovery';
import { accountCodes, providerSignIns } from './schema';
import { endUnusedSessions } from './sessions';
import { signInRoutes } from './sign-in';

/** An expired link is kept a while, so that it can still be told apart from a wrong one. */
const KEEP_EXPIRED_MS = 30 * DAY_MS;

/** `features` are the others, whose hooks hear of sign-outs, recoveries and deletions. */
export function createAccountsFeature(features: readonly Feature[], passwords: Passwords): Feature {
  const accountsOn = (services: Services): Accounts => ({ services, features, passwords });
  return {
    routes(router, services) {
      for (const add of [signInRoutes, providerRoutes, recoveryRoutes, profileRoutes])
        add(router, accountsOn(services));
    },
    jobs: [mailResetLink],
    periodic: [
      {
        name: 'purge-accounts',
        everyMs: DAY_MS,
        async run(services) {
          const { db, clock } = services;
          await db
            .delete(accountCodes)
            .where(lt(accountCodes.expiresAt, new Date(clock.now() - KEEP_EXPIRED_MS)));
          await db.delete(providerSignIns).where(lt(providerSignIns.expiresAt, services.now()));
          await endUnusedSessions(accountsOn(services));
        },
      },
    ],
  };
}
