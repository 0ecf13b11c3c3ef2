import type { Cancel, Clock } from '@smart-lock/protocol';
import type { Tx } from './database';
import type { Channel, Engine } from './engine';
import type { Wakeups } from './services';

/** NOTIFY takes 8,000 bytes. */
const MAX_PAYLOAD = 7500;
/** Sent in place of topics when there are too many, or some were lost. */
const EVERYTHING = '*';
const MAX_WAITING_TOPICS = 5000;

export class WakeupHub implements Wakeups {
  private readonly listeners = new Map<string, Set<() => void>>();
  private readonly outgoing = new Set<string>();
  private readonly clock: Clock;
  private channel: Channel | undefined;
  private sending: Promise<void> | undefined;
  private released = false;

  constructor(clock: Clock) {
    this.clock = clock;
  }

  async connect(engine: Engine): Promise<void> {
    this.channel = await engine.openChannel?.({
      received: (payload) => {
        for (const topic of payload.split('\n')) this.wakeHere(topic);
      },
      reconnected: () => this.wake(EVERYTHING),
    });
  }

  wake(topic: string): void {
    this.wakeHere(topic);
    if (!this.channel) return;
    this.outgoing.add(topic);
    this.sending ??= this.send(this.channel);
  }

  wakeAfter(tx: Tx, topic: string): void {
    tx.afterCommit(() => this.wake(topic));
  }

  subscribe(topic: string, listener: () => void): Cancel {
    const listeners = this.listeners.get(topic) ?? new Set();
    this.listeners.set(topic, listeners.add(listener));
    return () => {
      if (listeners.delete(listener) && listeners.size === 0) this.listeners.delete(topic);
    };
  }

  async waitFor<Result>(
    topics: readonly string[],
    { timeoutMs, signal }: { timeoutMs: number; signal?: AbortSignal },
    read: () => Promise<Result | undefined>,
  ): Promise<Result | undefined> {
    let woken = false;
    let timedOut = timeoutMs <= 0;
    let resume: (() => void) | undefined;
    const wake = (): void => {
      woken = true;
      resume?.();
    };
    const cancels = topics.map((topic) => this.subscribe(topic, wake));
    cancels.push(
      this.clock.after(timeoutMs, () => {
        timedOut = true;
        wake();
      }),
    );
    signal?.addEventListener('abort', wake);
    const over = (): boolean => timedOut || this.released || signal?.aborted === true;
    try {
      do {
        woken = false;
        const result = await read();
        if (result !== undefined) return result;
        if (!woken && !over()) await new Promise<void>((resolve) => (resume = resolve));
      } while (!over());
      return undefined;
    } finally {
      for (const cancel of cancels) cancel();
      signal?.removeEventListener('abort', wake);
    }
  }

  /** Ends every long poll, now and from now on. */
  releaseWaiters(): void {
    this.released = true;
    this.wakeHere(EVERYTHING);
  }

  async close(): Promise<void> {
    const { channel } = this;
    this.channel = undefined;
    await this.sending;
    await channel?.close();
  }

  private wakeHere(topic: string): void {
    const woken = topic === EVERYTHING ? this.listeners.values() : [this.listeners.get(topic) ?? []];
    for (const listeners of woken) for (const listener of listeners) listener();
  }

  /** One NOTIFY is in flight at a time, and carries every topic that gathered meanwhile. */
  private async send(channel: Channel): Promise<void> {
    await Promise.resolve();
    // A failure means that the connection is gone, and its return wakes everything in every process.
    while (this.outgoing.size > 0) await channel.send(this.takePayload()).catch(() => this.outgoing.clear());
    this.sending = undefined;
  }

  private takePayload(): string {
    if (this.outgoing.size > MAX_WAITING_TOPICS) {
      this.outgoing.clear();
      return EVERYTHING;
    }
    const topics = [];
    let length = 0;
    for (const topic of this.outgoing) {
      length += Buffer.byteLength(topic) + 1;
      if (length > MAX_PAYLOAD && topics.length > 0) break;
      topics.push(topic);
      this.outgoing.delete(topic);
    }
    return topics.join('\n');
  }
}
