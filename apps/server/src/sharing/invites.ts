import { describeSchedule, scheduleProblem, type Schedule } from '@smart-lock/access';
import { INVITE_LIFETIME_DAYS, type InviteRequest, type NewMembership } from '@smart-lock/api';
import { DAY_MS, HOUR_MS } from '@smart-lock/protocol';
import { and, eq, inArray, lte, type SQL } from 'drizzle-orm';
import { requireAccess, type LockAccess } from '../access/require-access';
import { users } from '../accounts/schema';
import type { Actor } from '../audit/record';
import { wakeUser } from '../live/topics';
import { holdLock } from '../locks/rows';
import { appLink, queueMail } from '../mail/queue';
import {
  hashSecret,
  HttpError,
  invalid,
  newSecret,
  onlyRow,
  type PeriodicTask,
  type Services,
  type SessionCaller,
  type Tx,
} from '../platform';
import { queuePush } from '../push/queue';
import {
  change,
  holdManaged,
  holdMembership,
  presentOne,
  requireManages,
  scheduleOf,
  statusOf,
} from './rows';
import { memberships, type MembershipRow } from './schema';

export const INVITES_SENT = { name: 'invites-sent', max: 200, windowMs: HOUR_MS };

export function requirePossible(services: Services, schedule: Schedule, timezone: string): void {
  const problem = scheduleProblem(schedule, timezone, services.clock.now());
  if (problem) throw invalid(problem.field, problem.message);
}

export function datesOf({ startsAt, endsAt }: Schedule): Pick<MembershipRow, 'startsAt' | 'endsAt'> {
  return { startsAt: startsAt ? new Date(startsAt) : null, endsAt: endsAt ? new Date(endsAt) : null };
}

async function send(
  services: Services,
  tx: Tx,
  caller: SessionCaller,
  access: LockAccess,
  draft: MembershipRow,
): Promise<NewMembership> {
  const inviteCode = newSecret(services.randomBytes);
  const inviteExpiresAt = new Date(services.clock.now() + INVITE_LIFETIME_DAYS * DAY_MS);
  const when = describeSchedule(scheduleOf(draft), access.timezone);
  const values = {
    status: 'pending',
    closedAt: null,
    createdBy: caller.userId,
    inviteCodeHash: hashSecret(inviteCode),
    inviteExpiresAt,
  } as const;
  const row = await change(services, tx, caller, draft, values, {
    kind: 'invited',
    summary: `Invited as ${draft.role}: ${when}`,
  });
  const inviteUrl = appLink(services, `/invite/${row.id}?code=${inviteCode}`);
  const title = `${caller.displayName} invited you to ${access.lockName}`;
  await queueMail(services, tx, {
    to: row.inviteEmail,
    subject: title,
    text: `${title}.\n\nOpen this link within ${INVITE_LIFETIME_DAYS} days to accept or decline:\n${inviteUrl}\n`,
  });
  // An unconfirmed account may not be the address's holder.
  const [invitee] = await tx.select().from(users).where(eq(users.email, row.inviteEmail));
  if (invitee?.emailConfirmedAt) {
    const payload = { type: 'invite_received', membershipId: row.id } as const;
    await queuePush(services, tx, [
      { userId: invitee.id, title, body: 'Open the invite to accept or decline.', payload },
    ]);
    wakeUser(services, tx, invitee.id);
  }
  return { ...(await presentOne(services, tx, row)), inviteCode, inviteUrl };
}

/** An address has one open membership of a lock. One that has run out gives way. */
async function makeRoomFor(
  services: Services,
  tx: Tx,
  caller: SessionCaller,
  access: LockAccess,
  email: string,
): Promise<void> {
  const [open] = await tx
    .select()
    .from(memberships)
    .where(
      and(
        eq(memberships.lockId, access.lockId),
        eq(memberships.inviteEmail, email),
        inArray(memberships.status, ['pending', 'active']),
      ),
    );
  if (!open) return;
  if (statusOf(open, services.now()) !== 'expired') {
    const message =
      open.status === 'active'
        ? 'That person already has access. Edit it instead.'
        : 'That address is already invited. Resend the invite instead.';
    throw new HttpError(409, 'already_member', message, 'inviteEmail');
  }
  await change(
    services,
    tx,
    caller,
    open,
    { status: 'expired', closedAt: services.now() },
    { kind: 'changed', summary: 'Expired access was replaced by a new invite' },
  );
}

export async function invite(
  services: Services,
  tx: Tx,
  caller: SessionCaller,
  lockId: string,
  request: InviteRequest,
): Promise<NewMembership> {
  await holdLock(tx, lockId);
  const access = await requireAccess(services, tx, caller, lockId, 'manageGuests');
  requireManages(access, request.role);
  requirePossible(services, request, access.timezone);
  await makeRoomFor(services, tx, caller, access, request.inviteEmail);
  const values = { ...request, ...datesOf(request), id: services.newId(), lockId, createdAt: services.now() };
  const draft = onlyRow(
    await tx
      .insert(memberships)
      .values({ ...values, status: 'pending' })
      .returning(),
  );
  return send(services, tx, caller, access, draft);
}

export async function resend(
  services: Services,
  tx: Tx,
  caller: SessionCaller,
  id: string,
): Promise<NewMembership> {
  const { row, access } = await holdManaged(services, tx, caller, id);
  if (row.userId || (row.status !== 'pending' && row.status !== 'expired')) {
    throw new HttpError(409, 'not_pending', 'Only an unanswered invite can be resent.');
  }
  requirePossible(services, scheduleOf(row), access.timezone);
  if (row.status === 'expired') await makeRoomFor(services, tx, caller, access, row.inviteEmail);
  return send(services, tx, caller, access, row);
}

const ENDINGS = {
  revoked: { kind: 'revoked', summary: 'The invite was cancelled, because its sender can no longer invite' },
  expired: { kind: 'invite_expired', summary: 'The invite expired unanswered' },
} as const;

export async function closeInvites(
  services: Services,
  tx: Tx,
  actor: Actor,
  which: SQL | undefined,
  status: keyof typeof ENDINGS,
): Promise<void> {
  const pending = and(eq(memberships.status, 'pending'), which);
  for (const { id } of await tx.select().from(memberships).where(pending).orderBy(memberships.lockId)) {
    await holdMembership(tx, id);
    const [row] = await tx
      .select()
      .from(memberships)
      .where(and(eq(memberships.id, id), pending));
    if (row) await change(services, tx, actor, row, { status, closedAt: services.now() }, ENDINGS[status]);
  }
}

export const expireInvites: PeriodicTask = {
  name: 'expire-invites',
  everyMs: HOUR_MS,
  run: (services) =>
    services.transaction((tx) =>
      closeInvites(services, tx, null, lte(memberships.inviteExpiresAt, services.now()), 'expired'),
    ),
};
