import type { CommandSource, LockAction, LogEntry, Refusal, RunOutcome } from '@smart-lock/protocol';
import type { NewEvent } from '../activity/record';

type Happening = Omit<NewEvent, 'occurredAt'>;

function methodOf(source: CommandSource): NewEvent['method'] {
  return source === 'notify' ? 'app' : source;
}

function resultOf(action: LockAction, outcome: RunOutcome): Pick<NewEvent, 'action' | 'cause'> {
  if (outcome === 'late') return { action: 'refused', cause: 'late' };
  return { action: ({ done: action, jammed: 'jam', interrupted: 'interrupted' } as const)[outcome] };
}

/** An entry of a lock's log in the feed's terms. */
export function happeningOf(entry: LogEntry): Happening {
  switch (entry.kind) {
    case 'command':
      return { method: methodOf(entry.source), ...resultOf(entry.action, entry.outcome) };
    case 'moved': {
      const { cause } = entry;
      const how: Omit<Happening, 'action'> =
        cause === 'key' || cause === 'keypad' ? { method: cause } : { method: 'manual', cause };
      return { ...how, ...resultOf(entry.action, entry.outcome) };
    }
    case 'refused':
      return { method: methodOf(entry.source), action: 'refused', cause: entry.reason, count: entry.count };
    case 'alert':
      return { method: 'manual', action: entry.alert };
    case 'clock_set':
      return { method: 'manual', action: 'clock_corrected' };
  }
}

const REASONS: Record<Refusal, string> = {
  late: 'the command came too late',
  expired: 'the key had expired',
  revoked: 'the key was revoked',
  outside_schedule: 'outside the schedule',
  not_permitted: 'the key does not allow that',
  clock_lost: 'the lock had lost its clock',
  lockdown: 'the door is in lockdown',
  opening_hours: 'the door stays released in opening hours',
  nonce_reused: 'the command repeated another',
  storage_failed: 'the lock could not write its log',
};

export function refusalSummary({ reason, count }: { reason: Refusal; count: number }): string {
  return `Refused at the door${count > 1 ? ` ${count} times` : ''}: ${REASONS[reason]}`;
}
