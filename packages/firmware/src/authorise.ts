import {
  type Command,
  isRevoked,
  LOCK_GRACE_MS,
  MINUTE_MS,
  type Refusal,
  type Revocations,
  type Ticket,
} from '@smart-lock/protocol';
import type { Moment } from './lock-time';

/** A clock that is further than this behind a ticket's issue is not merely drifting. */
const MAX_LAG_MS = 10 * MINUTE_MS;

function isPermitted({ source }: Pick<Command, 'source'>, ticket: Ticket): boolean {
  if (source === 'app') return true;
  return source === 'widget' ? ticket.widgetAllowed : ticket.proximityAllowed;
}

/** Why this ticket does not allow this command now, if it does not. */
export function refusalOf(
  command: Pick<Command, 'cmd' | 'source'>,
  ticket: Ticket,
  revocations: Revocations,
  now: Moment,
): Refusal | undefined {
  if (isRevoked(ticket, revocations)) return 'revoked';
  // A ticket never sets the clock, but it cannot be earlier now than when the ticket was made.
  const time = Math.max(now.time, ticket.issuedAt);
  if (time >= ticket.expiresAt) return 'expired';
  const isClockLost = now.lost || time - now.time > MAX_LAG_MS;
  if (isClockLost && ticket.role !== 'owner') return 'clock_lost';
  if (command.cmd === 'status') return undefined;
  if (!isPermitted(command, ticket)) return 'not_permitted';
  const grace = command.cmd === 'lock' ? LOCK_GRACE_MS : 0;
  const isInSchedule = ticket.intervals.some(({ start, end }) => start <= time && time < end + grace);
  return isInSchedule || isClockLost ? undefined : 'outside_schedule';
}
