import { type Answer, type Clock, type Command, type Refusal, SECOND_MS } from '@smart-lock/protocol';
import type { Session } from './session';
import type { SharedLink } from './shared-link';
import { Sync } from './sync';
import { withTimeLimit } from './time-limit';
import type { Outcome, Tap } from './types';

/** A dead network must leave most of the ten seconds for the command itself. */
const SYNC_FIRST_LIMIT_MS = 3 * SECOND_MS;
/** Once can be noise on the air. */
const MAX_UNRECOGNISED = 3;
/** The lock may be going by a wrong clock or an old policy. */
const CURABLE_BY_SYNC: readonly Refusal[] = ['clock_lost', 'expired', 'outside_schedule', 'lockdown'];

export type Errand = Omit<Command, 'timeLeftMs'> & Pick<Tap, 'credential' | 'deadline' | 'courier'>;

function outcomeOf({ result, reading }: Answer): Outcome {
  if (result === 'interrupted') return { status: 'unknown', reason: 'interrupted' };
  if (result !== 'done') return { status: 'refused', reason: result, reading };
  // The key was revoked between a run and its retry, so the lock confirms the run and tells no more.
  return reading ? { status: 'done', reading } : { status: 'unknown', reason: 'no_reply' };
}

/** Tries one command, under one nonce, until the lock gives a proven answer or the signal aborts. */
export async function operate(
  clock: Clock,
  link: SharedLink,
  errand: Errand,
  signal: AbortSignal,
): Promise<Outcome> {
  const { credential, deadline, cmd, nonce, source } = errand;
  let { courier } = errand;
  const syncOnce = async (session: Session): Promise<boolean> => {
    const carrier = courier;
    if (!carrier) return false;
    courier = undefined;
    const sync = withTimeLimit(clock, SYNC_FIRST_LIMIT_MS, [signal], (limit) =>
      new Sync(session, carrier, 0, limit).run(true),
    );
    // A courier that fails is no reason to keep anyone out.
    await sync.catch(() => undefined);
    return true;
  };

  let outcome: Outcome | undefined;
  let hasBeenLate = false;
  for (let failures = 0, unrecognised = 0; unrecognised < MAX_UNRECOGNISED;) {
    const session = await link.open(signal);
    if (!session) break;
    if (session.greeting?.clock === false) await syncOnce(session);

    const attempt = await session.command(credential, { cmd, nonce, source }, deadline, signal);
    if (attempt === 'not_written') continue;
    if (typeof attempt === 'string') {
      if (attempt === 'unrecognised') unrecognised += 1;
      outcome = { status: 'unknown', reason: attempt };
      await link.backOff(++failures, signal);
      continue;
    }

    outcome = outcomeOf(attempt);
    // A challenge that was heard before the phone slept is older than the phone can tell. The reply brought a new one.
    if (attempt.result === 'late' && !hasBeenLate) hasBeenLate = true;
    else if (!CURABLE_BY_SYNC.some((reason) => reason === attempt.result) || !(await syncOnce(session)))
      break;
  }
  return outcome ?? { status: 'not_sent', reason: link.isIncompatible ? 'incompatible' : 'unreachable' };
}
