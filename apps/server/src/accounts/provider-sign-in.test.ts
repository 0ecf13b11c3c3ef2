import { createServer } from 'node:http';
import { MINUTE_MS } from '@smart-lock/protocol';
import { VirtualClock } from '@smart-lock/simulator';
import { exportJWK, generateKeyPair, SignJWT, type CryptoKey, type JWTPayload } from 'jose';
import OidcProvider from 'oidc-provider';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { listenOnLoopback, startTestServer, TEST_URL, type TestServer } from '../testing';

const CLIENT = { client_id: 'smart-lock', client_secret: 'a secret: with spaces & signs' };
const site = createServer();
let issuer: string;
let signingKey: CryptoKey;
let server: TestServer;

beforeAll(async () => {
  issuer = `http://127.0.0.1:${await listenOnLoopback(site)}`;
  signingKey = (await generateKeyPair('RS256', { extractable: true })).privateKey;
  const provider = new OidcProvider(issuer, {
    clients: [{ ...CLIENT, redirect_uris: [`${TEST_URL}/auth/providers/callback`] }],
    jwks: { keys: [{ ...(await exportJWK(signingKey)), kid: 'key' }] },
    cookies: { keys: ['test'] },
    claims: { openid: ['sub'], email: ['email', 'email_verified'], profile: ['name'] },
    pkce: { required: () => true },
    ttl: { AccessToken: 600, Grant: 600, IdToken: 3600, Interaction: 600, Session: 600 },
    findAccount: (_context, sub) => ({
      accountId: sub,
      claims: () => ({ sub, email: `${sub}@Example.com`, email_verified: true, name: `Account ${sub}` }),
    }),
  });
  const answer = provider.callback();
  site.on('request', (request, response) => void answer(request, response));
  server = await startTestServer({
    clock: new VirtualClock(Date.now()),
    env: {
      OIDC_ISSUER: issuer,
      OIDC_CLIENT_ID: `${CLIENT.client_id},native-app`,
      OIDC_CLIENT_SECRET: CLIENT.client_secret,
      OIDC_NAME: 'Office login',
    },
  });
});
afterAll(async () => {
  await server.close();
  site.close().closeAllConnections();
});

const start = (returnTo: 'web' | 'app' = 'app') =>
  server.client().startProviderSignIn({ body: { provider: 'oidc', returnTo } });

/** Does as a browser does: signs in on the provider's pages, and returns the address at which the app opens. */
async function browse(firstUrl: string, login: string) {
  const cookies = new Map<string, string>();
  let url = firstUrl;
  let body: URLSearchParams | undefined;
  while (url.startsWith(issuer)) {
    const headers = { cookie: [...cookies.values()].join('; ') };
    const response = await fetch(url, { method: body ? 'POST' : 'GET', body, headers, redirect: 'manual' });
    for (const cookie of response.headers.getSetCookie())
      cookies.set(cookie.split('=')[0]!, cookie.split(';')[0]!);
    const location = response.headers.get('location');
    const prompt = /name="prompt" value="(\w+)"/.exec(await response.text())?.[1];
    if (!location && !prompt) throw new Error(`The provider answered ${response.status}`);
    body = prompt ? new URLSearchParams({ prompt, login, password: 'any' }) : undefined;
    url = new URL(location ?? url, issuer).href;
  }
  return new URL((await server.fetch(url, {})).headers.get('location')!);
}

/** What a platform's sign-in sheet hands to the app. */
function idToken(claims: JWTPayload, key = signingKey) {
  const exp = Math.floor(server.clock.now() / 1000) + 600;
  const token = new SignJWT({ iss: issuer, aud: 'native-app', exp, email_verified: 'true', ...claims });
  return token.setProtectedHeader({ alg: 'RS256', kid: 'key' }).sign(key);
}

async function signInNatively(claims: JWTPayload, key?: CryptoKey) {
  const { ticket, nonce } = await start();
  return server
    .client()
    .finishProviderSignIn({ body: { ticket, idToken: await idToken({ nonce, ...claims }, key) } });
}

describe('through the browser', () => {
  it('creates a confirmed account, and finds it again', async () => {
    const ids = [];
    for (const [returnTo, opens] of [
      ['web', `${TEST_URL}/app/signin-callback?`],
      ['app', 'smartlock://signin-callback?'],
    ] as const) {
      const { ticket, url } = await start(returnTo);
      const back = await browse(url!, 'first');
      expect(back.href).toContain(opens);
      const { user } = await server
        .client()
        .finishProviderSignIn({ body: { ticket, code: back.searchParams.get('code')! } });
      expect(user).toMatchObject({
        email: 'first@example.com',
        displayName: 'Account first',
        emailConfirmed: true,
        hasPassword: false,
      });
      ids.push(user.id);
    }
    expect(ids[1]).toBe(ids[0]);
  });

  it('refuses a code that another device asked for', async () => {
    const code = (await browse((await start()).url!, 'second')).searchParams.get('code')!;
    const finish = server.client().finishProviderSignIn({ body: { ticket: (await start()).ticket, code } });
    await expect(finish).rejects.toMatchObject({ code: 'provider_failed' });
  });

  it('lists the providers that are set up, and refuses the others', async () => {
    expect((await server.client().getServerInfo()).providers).toEqual([
      { id: 'oidc', name: 'Office login', browser: true },
    ]);
    const apple = server.client().startProviderSignIn({ body: { provider: 'apple' } });
    await expect(apple).rejects.toMatchObject({ status: 400, field: 'provider' });
  });
});

describe('with an ID token', () => {
  const person = { sub: 'native', email: 'native@example.com' };

  it('signs in once per token', async () => {
    const { ticket, nonce } = await start();
    const body = { ticket, idToken: await idToken({ ...person, nonce }), displayName: 'From the sheet' };
    expect((await server.client().finishProviderSignIn({ body })).user.displayName).toBe('From the sheet');
    await expect(server.client().finishProviderSignIn({ body })).rejects.toMatchObject({ field: 'ticket' });
  });

  it.each([
    ['for another app', { aud: 'another-app' }],
    ['from another issuer', { iss: 'http://127.0.0.1/other' }],
    ['for another sign-in', { nonce: 'another' }],
    ['with no nonce', { nonce: undefined }],
    ['that has expired', { exp: 1 }],
    ['that never expires', { exp: undefined }],
  ])('refuses a token %s', async (_, fault) => {
    await expect(signInNatively({ ...person, ...fault })).rejects.toMatchObject({ code: 'provider_failed' });
  });

  it("refuses a token that is not signed with the provider's key", async () => {
    const { privateKey } = await generateKeyPair('RS256');
    await expect(signInNatively(person, privateKey)).rejects.toMatchObject({ code: 'provider_failed' });
  });
});

describe('when the address already has an account', () => {
  it('joins a confirmed account, whose password and devices stay', async () => {
    const holder = await server.signUp({ confirmed: true });
    const { user } = await signInNatively({ sub: 'joins', email: holder.email });
    expect(user).toMatchObject({ id: holder.user.id, hasPassword: true });
    await holder.api.getProfile();
  });

  it('takes an unconfirmed account from whoever registered it', async () => {
    const squatter = await server.signUp();
    const { user } = await signInNatively({ sub: 'holder', email: squatter.email });
    expect(user).toMatchObject({ hasPassword: false, emailConfirmed: true });
    await expect(squatter.api.getProfile()).rejects.toMatchObject({ status: 401 });
  });

  it('never joins on an address that the provider has not verified', async () => {
    const claim = { sub: 'unverified', email: 'claimed@example.com', email_verified: false };
    expect((await signInNatively(claim)).user.emailConfirmed).toBe(false);
    await signInNatively({ sub: 'verified', email: claim.email });
    await expect(signInNatively(claim)).rejects.toMatchObject({ status: 409, code: 'email_taken' });
  });
});

it('lets an account with no password set one only just after signing in', async () => {
  const person = { sub: 'passwordless', email: 'passwordless@example.com' };
  const body = { newPassword: 'a first password' };
  const earlier = server.client((await signInNatively(person)).token);
  await server.clock.advance(11 * MINUTE_MS);
  await expect(earlier.changePassword({ body })).rejects.toMatchObject({ code: 'sign_in_again' });
  await server.client((await signInNatively(person)).token).changePassword({ body });
  const { user } = await server
    .client()
    .signIn({ body: { email: person.email, password: body.newPassword } });
  expect(user.hasPassword).toBe(true);
});
