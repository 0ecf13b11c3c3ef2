import { canManage } from '@smart-lock/access';
import type { AuditKind, Membership } from '@smart-lock/api';
import { eq, inArray } from 'drizzle-orm';
import { requireAccess, type LockAccess } from '../access/require-access';
import { users } from '../accounts/schema';
import { recordChanges, type Actor } from '../audit/record';
import { wakeUser } from '../live/topics';
import { holdLock } from '../locks/rows';
import {
  forbidden,
  notFound,
  onlyRow,
  type Db,
  type Services,
  type SessionCaller,
  type Tx,
} from '../platform';
import { doorRevocations } from '../tokens/door-status';
import { accessChanged } from '../tokens/revoke';
import { memberships, type MembershipRow } from './schema';

/** The status by the clock, whether or not the expiry job has run. */
export function statusOf(row: MembershipRow, now: Date): Membership['status'] {
  const end = { pending: row.inviteExpiresAt, active: row.endsAt }[row.status as string];
  return end && end <= now ? 'expired' : row.status;
}

export function scheduleOf(row: MembershipRow): Pick<Membership, 'startsAt' | 'endsAt' | 'windows'> {
  return {
    startsAt: row.startsAt?.toISOString() ?? null,
    endsAt: row.endsAt?.toISOString() ?? null,
    windows: row.windows,
  };
}

/** The rows must be of one lock. */
export async function present(services: Services, db: Db, rows: MembershipRow[]): Promise<Membership[]> {
  const userIds = rows.flatMap(({ userId }) => userId ?? []);
  const people = await db
    .select({ id: users.id, name: users.displayName })
    .from(users)
    .where(inArray(users.id, userIds));
  const names = new Map<string | null, string>(people.map(({ id, name }) => [id, name]));
  const revocations = await doorRevocations(services, db, {
    userIds,
    lockIds: rows.slice(0, 1).map(({ lockId }) => lockId),
  });
  const atDoors = new Map<string | null, Membership['atDoor']>(
    revocations
      .filter(({ narrowed }) => narrowed)
      .map(({ userId, status, endsBy }) => [userId, { status, endsBy }]),
  );
  // Someone who held no key when revoked has nothing left that a door could accept.
  const keyless = { status: 'lapsed', endsBy: null } as const;
  return rows.map((row) => ({
    id: row.id,
    lockId: row.lockId,
    userId: row.userId,
    displayName: names.get(row.userId) ?? null,
    inviteEmail: row.inviteEmail,
    role: row.role,
    status: statusOf(row, services.now()),
    ...scheduleOf(row),
    proximityAllowed: row.proximityAllowed,
    widgetAllowed: row.widgetAllowed,
    remoteAllowed: row.remoteAllowed,
    createdBy: row.createdBy,
    createdAt: row.createdAt.toISOString(),
    inviteExpiresAt: row.inviteExpiresAt?.toISOString() ?? null,
    atDoor: atDoors.get(row.userId) ?? (row.userId && row.status === 'revoked' ? keyless : null),
  }));
}

export async function presentOne(services: Services, db: Db, row: MembershipRow): Promise<Membership> {
  return onlyRow(await present(services, db, [row]));
}

/** Reads a membership under its lock's row, which every change to access holds. */
export async function holdMembership(tx: Tx, id: string): Promise<MembershipRow | undefined> {
  const read = async (): Promise<MembershipRow | undefined> =>
    (await tx.select().from(memberships).where(eq(memberships.id, id)))[0];
  const found = await read();
  if (!found) return undefined;
  await holdLock(tx, found.lockId);
  return read();
}

export function requireManages({ role }: LockAccess, target: MembershipRow['role']): void {
  if (target === 'owner') throw forbidden("The owner's access can't be changed. Transfer the lock first.");
  if (!canManage(role, target))
    throw forbidden("Only the lock's owner can invite, change or revoke an admin.");
}

export async function holdManaged(
  services: Services,
  tx: Tx,
  caller: SessionCaller,
  id: string,
): Promise<{ row: MembershipRow; access: LockAccess }> {
  const row = await holdMembership(tx, id);
  if (!row) throw notFound('lock');
  const access = await requireAccess(services, tx, caller, row.lockId, 'manageGuests');
  requireManages(access, row.role);
  return { row, access };
}

/** Saves a change, writes it to the lock's trail, and revokes the keys that it leaves uncovered. */
export async function change(
  services: Services,
  tx: Tx,
  actor: Actor,
  { id, lockId, inviteEmail }: MembershipRow,
  values: Partial<MembershipRow>,
  audit: { kind: AuditKind; summary: string },
): Promise<MembershipRow> {
  const row = onlyRow(await tx.update(memberships).set(values).where(eq(memberships.id, id)).returning());
  await recordChanges(services, tx, actor, { siteId: null, lockId }, [{ ...audit, subject: inviteEmail }]);
  if (row.userId) {
    await accessChanged(services, tx, { lockIds: [lockId], userIds: [row.userId] });
    wakeUser(services, tx, row.userId);
  }
  return row;
}
