import { createHmac, hash } from 'node:crypto';
import {
  accountRoutes,
  displayName,
  emailAddress,
  providerId,
  type ProviderId,
  type ServerInfo,
} from '@smart-lock/api';
import { MINUTE_MS } from '@smart-lock/protocol';
import { and, eq, gt } from 'drizzle-orm';
import { appLink } from '../mail/queue';
import {
  forbidden,
  hashSecret,
  HttpError,
  invalid,
  newSecret,
  Redirect,
  type Router,
  type Services,
  type Tx,
} from '../platform';
import type { Settings } from '../platform/settings';
import type { Accounts } from './accounts';
import { mailConfirmation } from './codes';
import { SIGN_INS_PER_NETWORK } from './limits';
import { Provider, type Attempt, type Person } from './provider';
import { recoverAccount } from './recovery';
import { identities, providerSignIns } from './schema';
import { startSession } from './sessions';
import { createUser, findUserByEmail, lockUser, type UserRow } from './users';

const ATTEMPT_LIFE_MS = 15 * MINUTE_MS;

function usesBrowser(id: ProviderId, settings: Settings): boolean {
  return id === 'oidc' || settings.providers[id]?.clientSecret !== undefined;
}

export function describeProviders(settings: Settings): ServerInfo['providers'] {
  return providerId.options.flatMap((id) => {
    const provider = settings.providers[id];
    return provider ? { id, name: provider.name, browser: usesBrowser(id, settings) } : [];
  });
}

/** Both values follow from the ticket, which only the device holds: a code or ID token alone signs nobody in. */
function attemptOf(services: Services, ticket: string): Attempt {
  const derive = (purpose: string): string =>
    createHmac('sha256', services.masterKey.derive(purpose)).update(ticket).digest('base64url');
  const codeVerifier = derive('provider code verifier');
  return {
    nonce: derive('provider nonce'),
    codeVerifier,
    codeChallenge: hash('sha256', codeVerifier, 'base64url'),
    redirectUri: services.publicUrl() + accountRoutes.returnFromProvider.path,
  };
}

/** The account for someone's first sign-in with this provider. */
async function accountFor(accounts: Accounts, tx: Tx, provider: Provider, person: Person): Promise<UserRow> {
  const { services } = accounts;
  const { name } = provider.settings;
  const email = emailAddress.safeParse(person.email).data;
  if (!email) throw forbidden(`${name} did not share an email address, which an account needs.`, 'no_email');

  const existing = await findUserByEmail(tx, email);
  if (existing && person.email_verified) {
    const user = await lockUser(tx, existing.id);
    return user.emailConfirmedAt ? user : recoverAccount(accounts, tx, user, null);
  }
  const user = await createUser(accounts, tx, {
    email,
    displayName: displayName.safeParse(person.name).data ?? email.slice(0, Math.min(email.indexOf('@'), 80)),
    passwordHash: null,
    emailConfirmedAt: person.email_verified ? services.now() : null,
  });
  if (!user) {
    const message = `That email already has an account, and ${name} has not verified it. Sign in with your password.`;
    throw new HttpError(409, 'email_taken', message);
  }
  if (!user.emailConfirmedAt) await mailConfirmation(services, tx, user);
  return user;
}

async function userOf(accounts: Accounts, tx: Tx, provider: Provider, person: Person): Promise<UserRow> {
  const identity = { issuer: provider.settings.issuer, subject: person.sub };
  const linkedUserId = async (): Promise<string | undefined> => {
    const matches = and(eq(identities.issuer, identity.issuer), eq(identities.subject, identity.subject));
    return (await tx.select().from(identities).where(matches))[0]?.userId;
  };
  const userId = await linkedUserId();
  if (userId) {
    const user = await lockUser(tx, userId);
    // A password reset may have unlinked it while this waited for the lock.
    if ((await linkedUserId()) === userId) return user;
  }
  const user = await accountFor(accounts, tx, provider, person);
  await tx
    .insert(identities)
    .values({ ...identity, userId: user.id })
    .onConflictDoNothing();
  return user;
}

export function providerRoutes(router: Router, accounts: Accounts): void {
  const { services } = accounts;
  const { db, settings, clock, limits } = services;
  const providers = new Map<ProviderId, Provider>();
  for (const id of providerId.options) {
    const configured = settings.providers[id];
    if (configured) providers.set(id, new Provider(configured, clock));
  }

  function providerNamed(id: ProviderId): Provider {
    const provider = providers.get(id);
    if (!provider) throw invalid('provider', 'This server is not set up for that provider.');
    return provider;
  }

  function failureAt({ settings: { name } }: Provider): (error: unknown) => never {
    return (error) => {
      // jose's errors carry the token's claims, so only the reason is kept.
      services.log.warn({ provider: name, reason: String(error) }, 'A provider sign-in failed');
      throw forbidden(`Signing in with ${name} did not work. Try again.`, 'provider_failed');
    };
  }

  router.handle(accountRoutes.startProviderSignIn, async ({ body, network }) => {
    const provider = providerNamed(body.provider);
    await limits.consume(SIGN_INS_PER_NETWORK, network);
    const ticket = newSecret(services.randomBytes);
    const attempt = attemptOf(services, ticket);
    // Some providers refuse a short state.
    const state = `${body.returnTo}.${attempt.nonce}`;
    const url = usesBrowser(body.provider, settings)
      ? await provider.authorizationUrl(attempt, state).catch(failureAt(provider))
      : null;
    const expiresAt = new Date(clock.now() + ATTEMPT_LIFE_MS);
    await db
      .insert(providerSignIns)
      .values({ ticketHash: hashSecret(ticket), provider: body.provider, expiresAt });
    return { ticket, nonce: attempt.nonce, url };
  });

  router.handle(accountRoutes.returnFromProvider, async ({ query: { state, code, error } }) => {
    const path = `signin-callback?${new URLSearchParams(code ? { code } : { error: error ?? 'no_code' }).toString()}`;
    return new Redirect(state?.startsWith('app.') ? `smartlock://${path}` : appLink(services, `/${path}`));
  });

  router.handle(accountRoutes.finishProviderSignIn, async ({ body }) => {
    const [started] = await db
      .delete(providerSignIns)
      .where(
        and(
          eq(providerSignIns.ticketHash, hashSecret(body.ticket)),
          gt(providerSignIns.expiresAt, services.now()),
        ),
      )
      .returning();
    if (!started) throw invalid('ticket', 'This sign-in has expired. Start again.');
    const provider = providerNamed(started.provider);
    const attempt = attemptOf(services, body.ticket);
    const proof = body.code
      ? provider.redeemCode(body.code, attempt)
      : provider.verifyIdToken(body.idToken ?? '', attempt);
    const person = await proof.catch(failureAt(provider));
    return services.transaction(async (tx) => {
      const user = await userOf(accounts, tx, provider, { ...person, name: body.displayName ?? person.name });
      return startSession(accounts, tx, user, body.device);
    });
  });
}
