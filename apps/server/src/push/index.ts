import { accountRoutes } from '@smart-lock/api';
import { eq, or, sql } from 'drizzle-orm';
import { hashSecret, invalid, onlyRow, type Feature } from '../platform';
import { checkPushReceipts, retryPush } from './deliver';
import { readPreferences, withDefaults } from './preferences';
import { sendLockPushes, sendUserPushes } from './queue';
import { notificationPreferences, pushTokens } from './schema';

export const pushFeature: Feature = {
  jobs: [sendLockPushes, sendUserPushes, retryPush, checkPushReceipts],

  routes(router, services) {
    const { db } = services;

    router.handle(accountRoutes.registerPushToken, async ({ caller: { userId, sessionId }, body }) => {
      if (body.platform === 'web') {
        if (!body.token.startsWith('https://'))
          throw invalid('token', 'A Web Push endpoint starts with https://.');
        await services.outbound.check(body.token, 'token');
      }
      const tokenHash = hashSecret(body.token);
      await services.transaction(async (tx) => {
        // A phone that signed out while offline may still be registered to its last user.
        await tx
          .delete(pushTokens)
          .where(or(eq(pushTokens.sessionId, sessionId), eq(pushTokens.tokenHash, tokenHash)));
        await tx
          .insert(pushTokens)
          .values({ ...body, tokenHash, userId, sessionId })
          .onConflictDoNothing();
      });
    });

    router.handle(accountRoutes.removePushToken, async ({ caller }) => {
      await db.delete(pushTokens).where(eq(pushTokens.sessionId, caller.sessionId));
    });

    router.handle(accountRoutes.getNotificationPreferences, ({ caller }) =>
      readPreferences(db, caller.userId),
    );

    router.handle(accountRoutes.updateNotificationPreferences, async ({ caller, body }) => {
      const saved = await db
        .insert(notificationPreferences)
        .values({ userId: caller.userId, choices: body })
        .onConflictDoUpdate({
          target: notificationPreferences.userId,
          set: { choices: sql`${notificationPreferences.choices} || excluded.choices` },
        })
        .returning();
      return withDefaults(onlyRow(saved).choices);
    });
  },

  exportAccount: async ({ db }, userId) => ({ notificationPreferences: await readPreferences(db, userId) }),
};
