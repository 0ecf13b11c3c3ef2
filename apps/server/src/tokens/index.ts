import { doorRoutes } from '@smart-lock/api';
import type { Feature } from '../platform';
import { issueToken } from './issue';
import { accessChanged, revokeAllKeysOf } from './revoke';

export const tokensFeature: Feature = {
  routes(router, services) {
    router.handle(doorRoutes.issueToken, ({ params, caller }) => issueToken(services, caller, params.id));
  },
  sessionsEnded: (services, tx, { userId }) => accessChanged(services, tx, { userIds: [userId] }),
  deletingAccount: (services, tx, { userId }) => revokeAllKeysOf(services, tx, userId),
};
