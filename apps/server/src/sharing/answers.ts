import type { Invite, InviteAnswer } from '@smart-lock/api';
import { and, eq, gt, type SQL } from 'drizzle-orm';
import { users } from '../accounts/schema';
import { locks } from '../locks/schema';
import {
  forbidden,
  hashSecret,
  HttpError,
  notFound,
  onlyRow,
  type Db,
  type Services,
  type SessionCaller,
  type Tx,
} from '../platform';
import { change, holdMembership, statusOf } from './rows';
import { memberships, type MembershipRow } from './schema';

export async function openInvites(services: Services, db: Db, which: SQL): Promise<Invite[]> {
  const rows = await db
    .select({ row: memberships, name: locks.name, inviterName: users.displayName })
    .from(memberships)
    .innerJoin(locks, eq(locks.id, memberships.lockId))
    .innerJoin(users, eq(users.id, memberships.createdBy))
    .where(and(which, eq(memberships.status, 'pending'), gt(memberships.inviteExpiresAt, services.now())))
    .orderBy(memberships.createdAt);
  return rows.map(({ row: { id, lockId, inviteEmail, inviteExpiresAt }, ...names }) => ({
    id,
    lockId,
    siteId: null,
    inviteEmail,
    expiresAt: (inviteExpiresAt ?? services.now()).toISOString(),
    ...names,
  }));
}

function hasCode(row: MembershipRow, code: string | undefined): boolean {
  return code !== undefined && row.inviteCodeHash !== null && hashSecret(code).equals(row.inviteCodeHash);
}

function requireOpen(services: Services, row: MembershipRow): void {
  if (row.userId || row.status === 'declined')
    throw new HttpError(409, 'invite_used', 'This invite has already been used.');
  const status = statusOf(row, services.now());
  if (status === 'revoked') throw new HttpError(410, 'invite_withdrawn', 'This invite was withdrawn.');
  if (status === 'expired' || (row.endsAt && row.endsAt <= services.now())) {
    throw new HttpError(410, 'invite_expired', 'This invite has expired. Ask for a new one.');
  }
}

export async function preview(services: Services, id: string, code: string): Promise<Invite> {
  const [row] = await services.db.select().from(memberships).where(eq(memberships.id, id));
  if (!row || !hasCode(row, code)) throw notFound('invite');
  requireOpen(services, row);
  return onlyRow(await openInvites(services, services.db, eq(memberships.id, id)));
}

export async function answer(
  services: Services,
  tx: Tx,
  caller: SessionCaller,
  { id, code, accept }: { id: string; code: string | undefined; accept: boolean },
): Promise<InviteAnswer> {
  const row = await holdMembership(tx, id);
  const isAddressee = row?.inviteEmail === caller.email;
  if (!row || (!isAddressee && !hasCode(row, code))) throw notFound('invite');
  if (!isAddressee)
    throw forbidden('This invite is for another address. Sign in with that one.', 'invite_for_another');
  if (!hasCode(row, code) && !caller.emailConfirmed) {
    throw forbidden(
      'Open the link in the newest invite, or confirm your address first.',
      'confirmation_needed',
    );
  }
  requireOpen(services, row);
  const { lockId, status } = accept
    ? await change(
        services,
        tx,
        caller,
        row,
        { status: 'active', userId: caller.userId, inviteExpiresAt: null },
        { kind: 'accepted', summary: 'Accepted the invite' },
      )
    : await change(
        services,
        tx,
        caller,
        row,
        { status: 'declined', closedAt: services.now() },
        { kind: 'declined', summary: 'Declined the invite' },
      );
  return { id, lockId, siteId: null, status };
}
