import type { Feature, Services } from '../platform';
import type { Passwords } from './passwords';

/** What the account code works with: the services, and the other features that must hear of its changes. */
export interface Accounts {
  services: Services;
  features: readonly Feature[];
  passwords: Passwords;
}
