import { HOUR_MS, SECOND_MS, type Clock } from '@smart-lock/protocol';
import { createRemoteJWKSet, jwtVerify, type JWTVerifyGetKey } from 'jose';
import { z } from 'zod';
import type { ProviderSettings } from '../platform/settings';

const TIMEOUT_MS = 10 * SECOND_MS;
const CLOCK_TOLERANCE_S = 120;

const discovery = z.object({
  issuer: z.string(),
  authorization_endpoint: z.url(),
  token_endpoint: z.url(),
  userinfo_endpoint: z.url().optional(),
  jwks_uri: z.url(),
});

const tokenAnswer = z.object({ id_token: z.string(), access_token: z.string() });

const personClaims = z.object({
  sub: z.string().min(1).max(255),
  email: z.string().nullish(),
  // Apple sends this as a string.
  email_verified: z.union([z.boolean(), z.stringbool()]).nullish(),
  name: z.string().nullish(),
});
export type Person = z.infer<typeof personClaims>;

/** The values that tie a provider's answer to the one sign-in that asked for it. */
export interface Attempt {
  nonce: string;
  codeVerifier: string;
  codeChallenge: string;
  redirectUri: string;
}

interface Endpoints extends z.infer<typeof discovery> {
  keys: JWTVerifyGetKey;
  readAt: number;
}

async function fetchJson(url: string, request: RequestInit = {}): Promise<unknown> {
  const response = await fetch(url, { ...request, signal: AbortSignal.timeout(TIMEOUT_MS) });
  if (!response.ok) throw new Error(`${new URL(url).pathname} answered ${response.status}`);
  return response.json();
}

/** An OpenID Connect provider, which is what Apple and Google are too. */
export class Provider {
  readonly settings: ProviderSettings;
  private readonly clock: Clock;
  private readonly clientId: string;
  private known: Endpoints | undefined;

  constructor(settings: ProviderSettings, clock: Clock) {
    this.settings = settings;
    this.clock = clock;
    this.clientId = settings.clientIds[0] ?? '';
  }

  async authorizationUrl(attempt: Attempt, state: string): Promise<string> {
    const url = new URL((await this.endpoints()).authorization_endpoint);
    const request = {
      response_type: 'code',
      scope: 'openid email profile',
      client_id: this.clientId,
      redirect_uri: attempt.redirectUri,
      nonce: attempt.nonce,
      code_challenge: attempt.codeChallenge,
      code_challenge_method: 'S256',
      state,
    };
    for (const [name, value] of Object.entries(request)) url.searchParams.set(name, value);
    return url.href;
  }

  async verifyIdToken(idToken: string, attempt: Attempt): Promise<Person> {
    const { issuer, keys } = await this.endpoints();
    const { payload } = await jwtVerify(idToken, keys, {
      // Google also signs with its issuer's bare host name.
      issuer: issuer === 'https://accounts.google.com' ? [issuer, 'accounts.google.com'] : issuer,
      audience: this.settings.clientIds,
      requiredClaims: ['exp'],
      currentDate: new Date(this.clock.now()),
      clockTolerance: CLOCK_TOLERANCE_S,
    });
    if (payload.nonce !== attempt.nonce) throw new Error('The ID token was issued for another sign-in');
    return personClaims.parse(payload);
  }

  async redeemCode(code: string, attempt: Attempt): Promise<Person> {
    const { token_endpoint, userinfo_endpoint } = await this.endpoints();
    const { clientSecret } = this.settings;
    const body = new URLSearchParams({
      grant_type: 'authorization_code',
      code,
      client_id: this.clientId,
      redirect_uri: attempt.redirectUri,
      code_verifier: attempt.codeVerifier,
    });
    const credentials = btoa(
      `${encodeURIComponent(this.clientId)}:${encodeURIComponent(clientSecret ?? '')}`,
    );
    const headers = clientSecret ? { authorization: `Basic ${credentials}` } : undefined;
    const tokens = tokenAnswer.parse(await fetchJson(token_endpoint, { method: 'POST', headers, body }));
    const person = await this.verifyIdToken(tokens.id_token, attempt);
    if (person.email || !userinfo_endpoint) return person;

    // The standard lets a provider leave the address out of the ID token, and tell it here.
    const bearer = { authorization: `Bearer ${tokens.access_token}` };
    const details = personClaims.parse(await fetchJson(userinfo_endpoint, { headers: bearer }));
    if (details.sub !== person.sub) throw new Error('The provider described another person');
    return details;
  }

  private async endpoints(): Promise<Endpoints> {
    const readAt = this.clock.monotonic();
    if (this.known && readAt - this.known.readAt < HOUR_MS) return this.known;
    const base = this.settings.issuer.replace(/\/$/, '');
    const found = discovery.parse(await fetchJson(`${base}/.well-known/openid-configuration`));
    if (found.issuer.replace(/\/$/, '') !== base)
      throw new Error(`The provider calls itself ${found.issuer}`);
    return (this.known = { ...found, keys: createRemoteJWKSet(new URL(found.jwks_uri)), readAt });
  }
}
