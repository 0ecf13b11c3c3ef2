import { accountRoutes } from '@smart-lock/api';
import { eq } from 'drizzle-orm';
import { HttpError, type Router } from '../platform';
import { webPushKeys } from '../push/web-push-keys';
import type { Accounts } from './accounts';
import { mailConfirmation } from './codes';
import { GUESSES, GUESSES_FROM_ANYWHERE, SIGN_INS_PER_NETWORK, SIGN_UPS_PER_NETWORK } from './limits';
import { describeProviders } from './provider-sign-in';
import { sessions } from './schema';
import { endSessions, startSession } from './sessions';
import { createUser, findUserByEmail, lockUser } from './users';

function wrongCredentials(): HttpError {
  return new HttpError(401, 'wrong_credentials', 'Wrong email or password.');
}

export function signInRoutes(router: Router, accounts: Accounts): void {
  const { services, passwords } = accounts;
  const { settings, limits } = services;
  const webPushKey = webPushKeys(services.masterKey).publicKey;

  router.handle(accountRoutes.getServerInfo, async () => ({
    product: 'smart-lock' as const,
    publicUrl: services.publicUrl(),
    signup: settings.signup,
    sendsMail: services.mailSender !== undefined,
    providers: describeProviders(settings),
    webPushKey,
  }));

  router.handle(accountRoutes.signUp, async ({ body: { email, password, displayName, device }, network }) => {
    await limits.consume(SIGN_UPS_PER_NETWORK, network);
    const passwordHash = await passwords.hash(password);
    return services.transaction(async (tx) => {
      const user = await createUser(accounts, tx, {
        email,
        displayName,
        passwordHash,
        emailConfirmedAt: null,
      });
      if (!user) {
        const message = 'That email already has an account. Sign in, or reset the password.';
        throw new HttpError(409, 'email_taken', message, 'email');
      }
      await mailConfirmation(services, tx, user);
      return startSession(accounts, tx, user, device);
    });
  });

  router.handle(accountRoutes.signIn, async ({ body: { email, password, device }, network }) => {
    await limits.consume(SIGN_INS_PER_NETWORK, network);
    await limits.consume(GUESSES, `${network} ${email}`);
    await limits.consume(GUESSES_FROM_ANYWHERE, email);
    const found = await findUserByEmail(services.db, email);
    if (!(await passwords.matches(found?.passwordHash, password)) || !found) throw wrongCredentials();
    await limits.reset(GUESSES, `${network} ${email}`);
    return services.transaction(async (tx) => {
      const user = await lockUser(tx, found.id);
      // The password was replaced while the old one was being checked.
      if (user.passwordHash !== found.passwordHash) throw wrongCredentials();
      return startSession(accounts, tx, user, device);
    });
  });

  router.handle(accountRoutes.signOut, async ({ caller }) => {
    await services.transaction((tx) =>
      endSessions(accounts, tx, caller.userId, eq(sessions.id, caller.sessionId)),
    );
  });
}
