type Write = (details: object, message: string) => void;

/** The part of pino's interface that the bridge uses. */
export interface Log {
  info: Write;
  warn: Write;
}

/** The innermost message, which is the one that names the cause. */
export function reasonOf(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  // Node reports a refusal on every address of a host as one error with no message.
  if (error instanceof AggregateError) return reasonOf(error.errors[0]);
  return error.cause instanceof Error ? reasonOf(error.cause) : error.message;
}
