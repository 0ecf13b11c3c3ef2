import type { Lock } from '@smart-lock/api';
import type { LockAction, TapSource } from '@smart-lock/protocol';
import type { Outcome } from '../outcome';

/** One command, under one nonce and one deadline whichever way it goes. */
export interface Tap {
  lock: Lock;
  action: LockAction;
  source: TapSource;
  nonce: string;
  /** Monotonic. */
  deadline: number;
}

/** How the attempt on one path ended. `silent`: nothing answered, though the command was not sent either. */
export type Attempt = Outcome | { kind: 'silent' };
