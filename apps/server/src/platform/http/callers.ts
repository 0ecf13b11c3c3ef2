import type { Route } from '@smart-lock/api';
import { HOUR_MS } from '@smart-lock/protocol';
import { sql } from 'drizzle-orm';
import { statement } from '../database';
import { forbidden, unauthorized } from '../errors';
import type { Feature } from '../feature';
import type { BridgeCaller, UserCaller } from '../router';
import { API_KEY_PREFIX, hashSecret } from '../secrets';
import type { Services } from '../services';

/** "Last seen" is this coarse so that requests do not each write a row. */
const SEEN_PRECISION_MS = HOUR_MS;

type Account = Omit<UserCaller, 'sessionId' | 'apiKey'>;

const accountColumns = sql`u.id as "userId", u.email, u.display_name as "displayName",
  u.email_confirmed_at is not null as "emailConfirmed"`;

const findSession = statement<{ tokenHash: Buffer }, Account & { sessionId: string; lastSeenAt: Date }>(
  'find_session',
  sql`select ${accountColumns}, s.id as "sessionId", s.last_seen_at as "lastSeenAt"
      from sessions s join users u on u.id = s.user_id where s.token_hash = ${sql.placeholder('tokenHash')}`,
);

const touchSession = statement<{ id: string; now: Date }>(
  'touch_session',
  sql`update sessions set last_seen_at = ${sql.placeholder('now')} where id = ${sql.placeholder('id')}`,
);

const findAccount = statement<{ id: string }, Account>(
  'find_account',
  sql`select ${accountColumns} from users u where u.id = ${sql.placeholder('id')}`,
);

/** Turns bearer tokens into callers, or throws. */
export class Callers {
  private readonly services: Services;
  private readonly apiKeys: Feature | undefined;
  private readonly bridges: Feature | undefined;

  constructor(services: Services, features: readonly Feature[]) {
    this.services = services;
    this.apiKeys = features.find((feature) => feature.authenticateApiKey);
    this.bridges = features.find((feature) => feature.authenticateBridge);
  }

  identify(token: string, route: Route): Promise<UserCaller | BridgeCaller> {
    if (route.caller === 'bridge') return this.bridge(token);
    return token.startsWith(API_KEY_PREFIX) ? this.apiKey(token, route) : this.session(token);
  }

  async apiKey(token: string, route: Route): Promise<UserCaller> {
    const key = await this.apiKeys?.authenticateApiKey?.(this.services, token, route);
    const [account] = key ? await findAccount(this.services.db, { id: key.userId }) : [];
    if (!key || !account) throw unauthorized();
    if (!route.scope) throw forbidden('API keys cannot call this route.', 'missing_scope');
    if (!key.apiKey.scopes.includes(route.scope)) {
      throw forbidden(`This API key lacks the scope ${route.scope}.`, 'missing_scope');
    }
    return { ...account, sessionId: null, apiKey: key.apiKey };
  }

  private async session(token: string): Promise<UserCaller> {
    const { db, clock } = this.services;
    const [session] = await findSession(db, { tokenHash: hashSecret(token) });
    if (!session) throw unauthorized();
    const { lastSeenAt, ...caller } = session;
    if (clock.now() - lastSeenAt.getTime() >= SEEN_PRECISION_MS) {
      await touchSession(db, { id: caller.sessionId, now: this.services.now() });
    }
    return { ...caller, apiKey: null };
  }

  private async bridge(token: string): Promise<BridgeCaller> {
    const bridge = await this.bridges?.authenticateBridge?.(this.services, token);
    if (!bridge) throw unauthorized();
    return bridge;
  }
}
