import { hash } from 'node:crypto';
import { HOUR_MS, MINUTE_MS, SECOND_MS, type Clock } from '@smart-lock/protocol';
import { eq, lte, sql } from 'drizzle-orm';
import { onlyRow, statement, type Db } from './database';
import { HttpError } from './errors';
import { rateLimits } from './schema';
import type { PeriodicTask } from './services';

export interface RateLimit {
  name: string;
  max: number;
  windowMs: number;
}

/** Exact limits, counted in the database and so shared by all processes. Call them outside any transaction. */
export interface RateLimiter {
  /** Counts one use, and throws a 429 if that is one too many. */
  consume(limit: RateLimit, key: string): Promise<void>;
  reset(limit: RateLimit, key: string): Promise<void>;
}

export type RateLimitMode = 'standard' | 'relaxed' | 'off';
export const LIMIT_SCALE: Record<RateLimitMode, number> = { standard: 1, relaxed: 100, off: Infinity };

export class TooManyRequestsError extends HttpError {
  readonly retryAfterSeconds: number;

  constructor(waitMs: number) {
    const minutes = Math.ceil(waitMs / MINUTE_MS);
    super(
      429,
      'rate_limited',
      `Too many attempts. Try again in ${minutes > 1 ? `${minutes} minutes` : 'a minute'}.`,
    );
    this.retryAfterSeconds = Math.max(1, Math.ceil(waitMs / SECOND_MS));
  }
}

export function counterKey(name: string, key: string): string {
  return hash('sha256', `${name}:${key}`, 'base64url');
}

/** Adds to several counters at once. Sorting the keys keeps two processes from deadlocking on them. */
export const addHits = statement<
  { keys: string[]; hits: number[]; now: Date; resetsAt: Date },
  { key: string; hits: number; resets_at: Date }
>(
  'add_rate_limit_hits',
  sql`insert into rate_limits as counter
      select key, hits, ${sql.placeholder('resetsAt')}::timestamptz
      from unnest(${sql.placeholder('keys')}::text[], ${sql.placeholder('hits')}::int[]) as added (key, hits)
      order by key
      on conflict (key) do update set (hits, resets_at) = (
        select case when over then 0 else counter.hits end + excluded.hits,
               case when over then excluded.resets_at else least(counter.resets_at, excluded.resets_at) end
        from (select counter.resets_at <= ${sql.placeholder('now')} as over) state)
      returning key, hits, resets_at`,
);

export function createRateLimiter(db: Db, clock: Clock, scale: number): RateLimiter {
  return {
    async consume({ name, max, windowMs }, key) {
      if (scale === Infinity) return;
      const now = clock.now();
      const added = { keys: [counterKey(name, key)], hits: [1] };
      const counter = onlyRow(
        await addHits(db, { ...added, now: new Date(now), resetsAt: new Date(now + windowMs) }),
      );
      if (counter.hits > max * scale) throw new TooManyRequestsError(counter.resets_at.getTime() - now);
    },
    async reset({ name }, key) {
      if (scale !== Infinity) await db.delete(rateLimits).where(eq(rateLimits.key, counterKey(name, key)));
    },
  };
}

export const purgeRateLimits: PeriodicTask = {
  name: 'purge-rate-limits',
  everyMs: HOUR_MS,
  async run(services) {
    await services.db.delete(rateLimits).where(lte(rateLimits.resetsAt, services.now()));
  },
};
