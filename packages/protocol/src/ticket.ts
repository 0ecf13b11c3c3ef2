import { ByteWriter, readRecord, toBase64 } from './bytes';
import { SECOND_MS } from './ports';
import { type LockKey, seal, ticketSecret, unseal } from './seal';
import { KEY_ROLES, type KeyRole, LOCK_GRACE_MS, type TimeSpan } from './vocabulary';

export const MAX_TICKET_INTERVALS = 200;

export interface Ticket {
  /** 16 hex digits, one per person, lock and device. The log names people by it. */
  keyId: string;
  role: KeyRole;
  proximityAllowed: boolean;
  widgetAllowed: boolean;
  /** The lock's policy version on the server at issue. A revocation with a higher version ends the ticket. */
  policyVersion: number;
  issuedAt: number;
  /** At most 190 days after issue. */
  expiresAt: number;
  /**
   * When unlocking is allowed. The lock itself allows locking for LOCK_GRACE_MS after each, so include
   * an interval that ended less than that before issue.
   */
  intervals: TimeSpan[];
}

/** What a phone keeps in order to operate one lock. The secret never goes on the air. */
export interface Credential {
  token: string;
  secret: string;
}

const GRACE_SECONDS = LOCK_GRACE_MS / SECOND_MS;
const PERMISSIONS = { proximity: 1, widget: 2 };

/** Times are kept in whole seconds, rounded so that the ticket never allows more than was asked. */
export function issueTicket(lockKey: LockKey, ticket: Ticket): Credential {
  if (ticket.intervals.length > MAX_TICKET_INTERVALS) {
    throw new RangeError(`A ticket holds at most ${MAX_TICKET_INTERVALS} intervals`);
  }
  const issued = Math.floor(ticket.issuedAt / SECOND_MS);
  const offset = (time: number, round: (seconds: number) => number): number =>
    Math.max(0, round(time / SECOND_MS) - issued + GRACE_SECONDS);
  const intervals = ticket.intervals
    .map(({ start, end }) => ({
      start: offset(start, start <= ticket.issuedAt ? Math.floor : Math.ceil),
      end: offset(Math.min(end, ticket.expiresAt), Math.floor),
    }))
    .filter(({ start, end }) => start < end);

  const writer = new ByteWriter()
    .id(ticket.keyId)
    .code(KEY_ROLES, ticket.role)
    .uint(
      1,
      (ticket.proximityAllowed ? PERMISSIONS.proximity : 0) | (ticket.widgetAllowed ? PERMISSIONS.widget : 0),
    )
    .uint(4, ticket.policyVersion)
    .uint(4, issued)
    .uint(3, offset(ticket.expiresAt, Math.floor));
  writer.list(intervals, ({ start, end }) => writer.uint(3, start).uint(3, end));
  const sealed = seal(lockKey, 'ticket', writer.finish());
  return { token: toBase64(sealed), secret: toBase64(ticketSecret(lockKey, sealed)) };
}

export function openTicket(lockKey: LockKey, sealed: Uint8Array): Ticket | undefined {
  return readRecord(unseal(lockKey, 'ticket', sealed), (reader) => {
    const keyId = reader.id();
    const role = reader.code(KEY_ROLES);
    const permissions = reader.uint(1);
    const policyVersion = reader.uint(4);
    const issuedAt = reader.uint(4) * SECOND_MS;
    const time = (): number => issuedAt - LOCK_GRACE_MS + reader.uint(3) * SECOND_MS;
    return {
      keyId,
      role,
      proximityAllowed: (permissions & PERMISSIONS.proximity) !== 0,
      widgetAllowed: (permissions & PERMISSIONS.widget) !== 0,
      policyVersion,
      issuedAt,
      expiresAt: time(),
      intervals: reader.list(() => ({ start: time(), end: time() })),
    };
  });
}
