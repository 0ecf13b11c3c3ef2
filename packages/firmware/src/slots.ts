import { type Cancel, COMMAND_DEADLINE_MS, SECOND_MS } from '@smart-lock/protocol';
import type { Connection } from './connection';
import type { FirmwarePorts } from './ports';

interface Patience {
  /** How long a client may be silent, before and after it has had a command answered. */
  idleMs: number;
  servedIdleMs: number;
  /** How long it may stay, however much it has to say. */
  stayMs: number;
}

/** A full lock cannot hear who else is waiting, so it frees a slot in case: a queue of twenty clears in seconds. */
const WITH_SEVERAL_SLOTS: Patience = { idleMs: SECOND_MS, servedIdleMs: 0, stayMs: 5 * SECOND_MS };
/** With one slot every client fills the lock, and must still have time to ask the server. */
const WITH_ONE_SLOT: Patience = { idleMs: 3 * SECOND_MS, servedIdleMs: SECOND_MS, stayMs: 20 * SECOND_MS };

/** Keeps a slot free for the next person at the door. */
export class Slots {
  readonly connections = new Set<Connection>();
  private cancelTimer: Cancel | undefined;

  constructor(private readonly ports: Pick<FirmwarePorts, 'clock' | 'peripheral'>) {}

  review(): void {
    const { clock, peripheral } = this.ports;
    this.cancelTimer?.();
    if (this.connections.size < peripheral.slots) return;
    const [first] = [...this.connections].sort((a, b) => this.dueAt(a) - this.dueAt(b));
    if (!first) return;
    const waitMs = this.dueAt(first) - clock.monotonic();
    if (waitMs > 0) this.cancelTimer = clock.after(Math.ceil(waitMs), () => this.review());
    else {
      this.connections.delete(first);
      first.link.close();
    }
  }

  private dueAt({ openedAt, lastHeardAt, hasBeenServed, isBusy }: Connection): number {
    const { idleMs, servedIdleMs, stayMs } =
      this.ports.peripheral.slots > 1 ? WITH_SEVERAL_SLOTS : WITH_ONE_SLOT;
    // A reply that is on its way is worth waiting for, but a client must not keep its slot by always asking.
    if (isBusy) return Math.min(lastHeardAt, openedAt + stayMs) + COMMAND_DEADLINE_MS;
    return Math.min(lastHeardAt + (hasBeenServed ? servedIdleMs : idleMs), openedAt + stayMs);
  }
}
