import { type LockEvent, MINUTE_MS } from '@smart-lock/protocol';
import type { Memory } from './memory';
import type { FirmwarePorts } from './ports';

type Refused = Extract<LockEvent, { kind: 'refused' }>;

const FOLD_MS = MINUTE_MS;
/** Beyond this many people at once, further refusals are counted without a name. */
const MAX_NAMED = 32;

/** Logs someone's first refusal at once and their repeats as one entry a minute, so they cannot flush the ring. */
export class RefusalTally {
  /** What is not logged yet. A count of zero marks someone who was logged within the minute. */
  private readonly waiting = new Map<string, Refused>();
  private isCounting = false;

  constructor(
    private readonly clock: FirmwarePorts['clock'],
    private readonly memory: Memory,
  ) {}

  add(refusal: Omit<Refused, 'kind' | 'count'>): void {
    const nameOf = (keyId: string | null): string => [keyId, refusal.reason, refusal.action].join();
    const isNamed = this.waiting.size < MAX_NAMED || this.waiting.has(nameOf(refusal.keyId));
    const keyId = isNamed ? refusal.keyId : null;
    const earlier = this.waiting.get(nameOf(keyId));
    const tally: Refused = earlier ?? { ...refusal, kind: 'refused', keyId, count: 0 };
    tally.count += 1;
    this.waiting.set(nameOf(keyId), tally);
    if (!earlier) this.write(tally);
    if (!this.isCounting) this.clock.after(FOLD_MS, () => this.endMinute());
    this.isCounting = true;
  }

  /** Also called when the server's acknowledgement makes room. */
  flush(): void {
    for (const tally of this.waiting.values()) this.write(tally);
  }

  clear(): void {
    this.waiting.clear();
  }

  private write(tally: Refused): void {
    if (tally.count === 0 || !this.memory.log.hasRoomForRefusal) return;
    this.memory.note({ ...tally });
    tally.count = 0;
  }

  private endMinute(): void {
    this.isCounting = false;
    this.flush();
    for (const [name, { count }] of this.waiting) if (count === 0) this.waiting.delete(name);
  }
}
