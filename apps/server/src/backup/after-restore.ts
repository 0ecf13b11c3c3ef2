import { eq, inArray, isNull } from 'drizzle-orm';
import { accountCodes, sessions, users } from '../accounts/schema';
import { locks } from '../locks/schema';
import { appLink, queueMail } from '../mail/queue';
import type { Feature, Services, Tx } from '../platform';
import { serverState } from '../platform/schema';

async function tellOwners(services: Services, tx: Tx, backedUpAt: Date): Promise<void> {
  const ownerIds = tx.select({ id: locks.ownerId }).from(locks).where(isNull(locks.removedAt));
  const owners = await tx
    .update(users)
    .set({ reviewAccessSince: backedUpAt })
    .where(inArray(users.id, ownerIds))
    .returning({ email: users.email });
  const when = new Intl.DateTimeFormat('en-GB', { dateStyle: 'long', timeStyle: 'short', timeZone: 'UTC' });
  const text = [
    `Your lock server was restored from a backup of ${when.format(backedUpAt)} UTC, and everyone was signed out.`,
    'Changes since then are lost. Anyone whose access you ended or narrowed after that time has it back, and so do API keys, bridges and old passwords.',
    `Sign in and review who can open your doors: ${appLink(services, '/')}`,
  ].join('\n\n');
  await queueMail(
    services,
    tx,
    owners.map(({ email }) => ({ to: email, subject: 'Review who can open your doors', text })),
  );
}

/** Does nothing except in the first start after a restore, and then before any request is served. */
export function finishRestore(services: Services, features: readonly Feature[]): Promise<void> {
  return services.transaction(async (tx) => {
    const [mark] = await tx.delete(serverState).where(eq(serverState.name, 'restored-from')).returning();
    if (!mark) return;
    const backedUpAt = new Date(mark.value);
    // The backup may hold devices that were reported lost since, and links that were used since.
    await tx.delete(sessions);
    await tx.delete(accountCodes);
    for (const feature of features) await feature.afterRestore?.(services, tx, { backedUpAt });
    await tellOwners(services, tx, backedUpAt);
    tx.afterCommit(() => services.log.warn({ backedUpAt }, 'Restored from a backup: everyone is signed out'));
  });
}
