import type { Route } from '@smart-lock/api';
import type { Db, Tx } from './database';
import type { ApiKey, BridgeCaller, Router } from './router';
import type { Job, PeriodicTask, Services } from './services';

/** What a feature folder adds to the server. The hooks let accounts and backups reach it without importing it. */
export interface Feature {
  routes?(router: Router, services: Services): void;
  jobs?: readonly Job<never>[];
  periodic?: readonly PeriodicTask[];

  /** Identifies the caller of a `caller: 'bridge'` route. Undefined is a 401. */
  authenticateBridge?(services: Services, token: string): Promise<BridgeCaller | undefined>;
  /** Identifies a token that starts with `API_KEY_PREFIX`. Undefined is a 401; the router checks the scope. */
  authenticateApiKey?(
    services: Services,
    token: string,
    route: Route,
  ): Promise<{ userId: string; apiKey: ApiKey } | undefined>;

  /** Whether the address may sign up under `SIGNUP=invite`. */
  isInvited?(services: Services, db: Db, email: string): Promise<boolean>;
  /** Devices were signed out, and their rows are gone: their door keys must be revoked. */
  sessionsEnded?(services: Services, tx: Tx, ended: { userId: string; sessionIds: string[] }): Promise<void>;
  /**
   * Someone proved that they hold the address and replaced the account's credentials; all its devices are signed
   * out. Unless it `wasConfirmed`, whoever used the account until now may have been someone else.
   */
  accountRecovered?(
    services: Services,
    tx: Tx,
    account: { userId: string; wasConfirmed: boolean },
  ): Promise<void>;
  /** Runs before the user's row is deleted. Throw an `HttpError` to refuse. */
  deletingAccount?(services: Services, tx: Tx, account: { userId: string; email: string }): Promise<void>;
  /** Sections of the user's data export, by name. Give a long list as an async iterable of its items. */
  exportAccount?(services: Services, userId: string): Promise<Record<string, unknown>>;
  /** Runs once, in the first start after a restore from a backup that was taken at `backedUpAt`. */
  afterRestore?(services: Services, tx: Tx, restore: { backedUpAt: Date }): Promise<void>;
}
