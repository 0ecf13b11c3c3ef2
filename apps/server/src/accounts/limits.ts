import { HOUR_MS, MINUTE_MS } from '@smart-lock/protocol';
import type { RateLimit } from '../platform';

// A network's limits leave room for a co-working floor that shares one address.
export const SIGN_UPS_PER_NETWORK: RateLimit = { name: 'sign-up', max: 100, windowMs: HOUR_MS };
export const SIGN_INS_PER_NETWORK: RateLimit = { name: 'sign-in', max: 200, windowMs: 15 * MINUTE_MS };

/** Per address and network, so that a stranger's guesses do not lock the real holder out. */
export const GUESSES: RateLimit = { name: 'guess', max: 10, windowMs: 15 * MINUTE_MS };
/** Per address, against guessing from many networks. A reset link signs in whatever this says. */
export const GUESSES_FROM_ANYWHERE: RateLimit = { name: 'guess-anywhere', max: 100, windowMs: HOUR_MS };

export const MAILS_PER_ADDRESS: RateLimit = { name: 'account-mail', max: 5, windowMs: HOUR_MS };
export const EXPORTS_PER_USER: RateLimit = { name: 'account-export', max: 10, windowMs: HOUR_MS };
