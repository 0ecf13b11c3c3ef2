import { SECOND_MS, type Clock } from '@smart-lock/protocol';
import { z } from 'zod';
import type { Cache, Slot } from './cache';

/** An answer that took longer than this says little about the time now. */
const PROMPT_ANSWER_MS = 2 * SECOND_MS;

/** The phone's clock set right by the server's, so that a wrong one spoils no schedule, age or deadline. */
export class ServerClock implements Clock {
  private readonly offset: Slot<number | null>;

  constructor(
    private readonly device: Clock,
    cache: Cache,
  ) {
    this.offset = cache.slot('clockOffset', z.number().nullable(), null);
  }

  now(): number {
    return this.device.now() + (this.offset.get() ?? 0);
  }

  monotonic(): number {
    return this.device.monotonic();
  }

  after(delayMs: number, task: () => void): () => void {
    return this.device.after(delayMs, task);
  }

  get isSet(): boolean {
    return this.offset.get() !== null;
  }

  /**
   * Makes a request whose answer carries the server's time, and learns from it. The time on the way back is not
   * added, so the estimate runs a little behind and a deadline made from it is never too late.
   */
  async learnFrom<Answer extends { serverTime: string }>(request: () => Promise<Answer>): Promise<Answer> {
    const sentAt = this.device.now();
    const answer = await request();
    const now = this.device.now();
    if (Math.abs(now - sentAt) <= PROMPT_ANSWER_MS) this.offset.set(Date.parse(answer.serverTime) - now);
    return answer;
  }

  agreesWith(serverTime: string): boolean {
    return Math.abs(Date.parse(serverTime) - this.now()) <= PROMPT_ANSWER_MS;
  }
}
