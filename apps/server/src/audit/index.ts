import { peopleRoutes } from '@smart-lock/api';
import { and, desc, eq, sql } from 'drizzle-orm';
import { requireAccess } from '../access/require-access';
import type { Feature } from '../platform';
import { cursorId } from '../sharing/members';
import { auditEntries as entries } from './schema';

export const auditFeature: Feature = {
  routes(router, services) {
    router.handle(peopleRoutes.listLockAudit, async ({ caller, params, query: { cursor, limit } }) => {
      const { lockId, lockName } = await requireAccess(
        services,
        services.db,
        caller,
        params.id,
        'viewAllActivity',
      );
      const order = [entries.occurredAt, entries.transactionId, entries.id];
      const before = cursor
        ? sql`(${sql.join(order, sql`, `)}) < (select occurred_at, transaction_id, id from audit_entries seen where seen.id = ${cursorId(cursor)})`
        : undefined;
      const rows = await services.db
        .select()
        .from(entries)
        .where(and(eq(entries.lockId, lockId), before))
        .orderBy(...order.map(desc))
        .limit(limit + 1);
      const items = rows
        .slice(0, limit)
        .map(({ id, occurredAt, kind, actorUserId, actorName, subject, summary }) => ({
          id,
          occurredAt,
          kind,
          actorUserId,
          actorName,
          subject,
          summary,
          lockId,
          lockName,
        }));
      return { items, nextCursor: rows.length > limit ? (items.at(-1)?.id ?? null) : null };
    });
  },

  async deletingAccount(_services, tx, { userId, email }) {
    await tx
      .update(entries)
      .set({ actorUserId: null, actorName: null })
      .where(eq(entries.actorUserId, userId));
    await tx.update(entries).set({ subject: null }).where(eq(entries.subject, email));
  },
};
