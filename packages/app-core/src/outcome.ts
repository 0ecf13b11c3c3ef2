import type { LockState } from './state';

/** How a tap ended. `message` is ready to show, and is also kept in the lock's view as `problem`. */
export type Outcome =
  /** The lock said so. */
  | { kind: 'done'; state: LockState; path: 'ble' | 'bridge' }
  /** The app, the server or the lock said no, or the bolt jammed. */
  | { kind: 'refused'; message: string }
  /** The command did not leave the phone, and never will. */
  | { kind: 'not_sent'; message: string }
  /** No answer in ten seconds: the command may have run. */
  | { kind: 'unknown'; message: string }
  /** An unlock from afar. Ask the user, then call `operate` again with `confirmed`. */
  | { kind: 'needs_confirmation' };

/** Something that the user asked for cannot be done. The message says what to do next. */
export class PhoneError extends Error {
  override readonly name = 'PhoneError';
  readonly code: string;

  constructor(code: string, message: string) {
    super(message);
    this.code = code;
  }
}
