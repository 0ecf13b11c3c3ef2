import type { Observation } from '@smart-lock/api';
import { SECOND_MS, type Cancel, type Clock } from '@smart-lock/protocol';
import type { Reading } from '../outbox';
import { STATE_AFTER, type Action, type HubState, type Operation } from './hub';

/** A lock names the cause of a change in a message of its own, which can arrive this much later. */
export const CAUSE_WAIT_MS = 1.5 * SECOND_MS;
/** No motor takes this long, so a bolt that is still between its ends is stuck. */
export const TRAVEL_LIMIT_MS = 6 * SECOND_MS;
/** A mesh can deliver a lock's own account of a movement this long after its state. */
const ECHO_MS = 10 * SECOND_MS;
/** Radios repeat a message whose acknowledgement was lost. */
const REPEAT_MS = 2 * SECOND_MS;
/** A movement this soon after our command is that command's, even if its user has stopped waiting. */
const ATTRIBUTION_MS = 30 * SECOND_MS;

type State = NonNullable<Observation['state']>;

interface Expected {
  commandId: string;
  action: Action;
  until: number;
  answered(): void;
}

/** Turns one third-party lock's states and operations, in whichever order they come, into one event per movement. */
export class LockTracker {
  readonly #clock: Clock;
  readonly #emit: (reading: Reading) => void;
  #state: State = 'unknown';
  #batteryPct: number | undefined;
  #expected: Expected | undefined;
  #unexplained: { action: Operation['action']; cancel: Cancel } | undefined;
  #last: (Operation & { at: number; origin: 'lock' | 'guess' | 'command' }) | undefined;
  #cancelTravel: Cancel | undefined;

  constructor(clock: Clock, emit: (reading: Reading) => void) {
    this.#clock = clock;
    this.#emit = emit;
  }

  get available(): boolean {
    return this.#state !== 'unknown';
  }

  get snapshot(): Reading {
    return { state: this.#state, batteryPct: this.#batteryPct };
  }

  /** Calls `answered` when the lock has reported the command's state or a jam. Cancel it if the command is refused. */
  expect(commandId: string, action: Action, answered: () => void): Cancel {
    this.#guessCause();
    const expected = { commandId, action, answered, until: this.#clock.monotonic() + ATTRIBUTION_MS };
    this.#expected = expected;
    return () => {
      if (this.#expected === expected) this.#expected = undefined;
    };
  }

  battery(percent: number): void {
    const batteryPct = Math.round(percent);
    if (!(batteryPct >= 0 && batteryPct <= 100) || batteryPct === this.#batteryPct) return;
    this.#batteryPct = batteryPct;
    this.#emit({ batteryPct });
  }

  state(reported: HubState): void {
    if (reported === 'partway') {
      this.#cancelTravel ??= this.#clock.after(TRAVEL_LIMIT_MS, () => this.state('jammed'));
      return;
    }
    this.#stopTravel();
    const [before, state] = [this.#state, reported === 'unavailable' ? 'unknown' : reported] as const;
    if (state === 'unknown') {
      // Whatever happens while nobody is watching cannot be put down to our command.
      this.#expected = undefined;
      return this.#change(state);
    }
    const action = state === 'jammed' ? 'jam' : state === 'locked' ? 'lock' : 'unlock';
    const isOldJam = state === 'jammed' && before === 'jammed';
    if (!isOldJam && this.#answer(action)) return;
    this.#change(state);
    // The first state after a start or an outage is where the lock stands, not something that has just happened.
    if (state === before || before === 'unknown') return;
    this.#unexplained = { action, cancel: this.#clock.after(CAUSE_WAIT_MS, () => this.#guessCause()) };
  }

  operation(operation: Operation): void {
    const { action, method } = operation;
    this.#stopTravel();
    if ((action === 'jam' || method === 'remote') && this.#answer(action)) return;
    if (this.#unexplained?.action === action) {
      this.#unexplained.cancel();
      this.#unexplained = undefined;
    } else if (this.#state === STATE_AFTER[action] && this.#isRepeat(operation)) {
      return;
    }
    this.#guessCause();
    this.#record(operation, 'lock');
  }

  #isRepeat({ action, method }: Operation): boolean {
    const last = this.#last;
    if (last?.action !== action) return false;
    const ageMs = this.#clock.monotonic() - last.at;
    if (last.origin === 'lock') return ageMs < REPEAT_MS && (last.method === method || action === 'jam');
    // Someone at the door straight after our command is an event of their own.
    const isPerson = last.origin === 'command' && action !== 'jam' && method !== 'remote';
    if (ageMs >= ECHO_MS || isPerson) return false;
    this.#last = { action, method, at: this.#clock.monotonic(), origin: 'lock' };
    return true;
  }

  #answer(action: Operation['action']): boolean {
    const expected = this.#expected;
    if (!expected || this.#clock.monotonic() > expected.until) return false;
    if (action !== 'jam' && action !== expected.action) return false;
    this.#expected = undefined;
    this.#guessCause();
    this.#state = STATE_AFTER[action];
    this.#last = { action, method: 'remote', at: this.#clock.monotonic(), origin: 'command' };
    this.#emit({ state: this.#state, commandId: expected.commandId });
    expected.answered();
    return true;
  }

  #change(state: State): void {
    if (state === this.#state) return;
    this.#guessCause();
    this.#state = state;
    this.#emit({ state });
  }

  #guessCause(): void {
    const unexplained = this.#unexplained;
    if (!unexplained) return;
    unexplained.cancel();
    this.#unexplained = undefined;
    this.#record({ action: unexplained.action, method: 'manual' }, 'guess');
  }

  #record(event: Operation, origin: 'lock' | 'guess'): void {
    this.#state = STATE_AFTER[event.action];
    this.#last = { ...event, at: this.#clock.monotonic(), origin };
    this.#emit({ state: this.#state, event });
  }

  #stopTravel(): void {
    this.#cancelTravel?.();
    this.#cancelTravel = undefined;
  }
}
