import type { Clock } from '@smart-lock/protocol';
import { DrizzleQueryError } from 'drizzle-orm';
import pino, { type DestinationStream, type LevelWithSilent, type Logger } from 'pino';
import { errorCode } from './errors';

/** Keeps what locates a fault, and drops the rest: Drizzle's errors list the query's values, and pg's the row. */
function describeError(error: unknown): unknown {
  if (!(error instanceof Error)) return { message: String(error) };
  const cause = error.cause === undefined ? undefined : describeError(error.cause);
  if (error instanceof DrizzleQueryError)
    return { type: 'QueryError', query: error.query.slice(0, 2000), cause };
  return { type: error.name, code: errorCode(error), message: error.message, stack: error.stack, cause };
}

/** One JSON object per line. Lines are written in batches, since a write per request would slow hot reads. */
export function createLog(level: LevelWithSilent, clock: Clock, destination?: DestinationStream): Logger {
  return pino(
    {
      level,
      base: { pid: process.pid },
      timestamp: () => `,"time":${clock.now()}`,
      formatters: { level: (label) => ({ level: label }) },
      serializers: { err: describeError },
    },
    destination ?? pino.destination({ sync: false, minLength: 8192, periodicFlush: 250 }),
  );
}
