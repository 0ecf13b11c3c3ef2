/** A refusal with a message for the user. Thrown inside a transaction, it also rolls that back. */
export class HttpError extends Error {
  override readonly name = 'HttpError';
  readonly status: number;
  readonly code: string;
  /** The request field at fault, as a dotted path. */
  readonly field: string | undefined;

  constructor(status: number, code: string, message: string, field?: string) {
    super(message);
    this.status = status;
    this.code = code;
    this.field = field;
  }
}

export function invalid(field: string, message: string): HttpError {
  return new HttpError(400, 'invalid_request', message, field);
}

/** The app signs out on a 401, so this is only ever for a missing or dead credential. */
export function unauthorized(): HttpError {
  return new HttpError(401, 'unauthorized', 'Sign in to continue.');
}

export function forbidden(message: string, code = 'forbidden'): HttpError {
  return new HttpError(403, code, message);
}

/** Also the answer for what exists but is not the caller's. */
export function notFound(thing: string): HttpError {
  return new HttpError(404, 'not_found', `That ${thing} was not found.`);
}

/** A fault that the operator can fix. Its message is one line, to be printed without a stack. */
export class OperatorError extends Error {
  override readonly name: string = 'OperatorError';
}

/** The code of a system or Postgres error, which Drizzle wraps as a cause. */
export function errorCode(error: unknown): string | undefined {
  if (!(error instanceof Error)) return undefined;
  return 'code' in error && typeof error.code === 'string' ? error.code : errorCode(error.cause);
}
