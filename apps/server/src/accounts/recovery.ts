import { accountRoutes } from '@smart-lock/api';
import { and, eq } from 'drizzle-orm';
import { forbidden, HttpError, onlyRow, type Router, type Services, type Tx } from '../platform';
import type { Accounts } from './accounts';
import { mailConfirmation, mailResetLink, readCode } from './codes';
import { MAILS_PER_ADDRESS, SIGN_INS_PER_NETWORK } from './limits';
import { accountCodes, identities, users } from './schema';
import { endSessions, startSession } from './sessions';
import { describeUser, lockUser, type UserRow } from './users';

/** Hands the account to someone who has just proved that the address is theirs, and shuts out everyone else. */
export async function recoverAccount(
  accounts: Accounts,
  tx: Tx,
  user: UserRow,
  passwordHash: string | null,
): Promise<UserRow> {
  const { services, features } = accounts;
  const recovered = await tx
    .update(users)
    .set({ passwordHash, emailConfirmedAt: user.emailConfirmedAt ?? services.now() })
    .where(eq(users.id, user.id))
    .returning();
  await tx.delete(accountCodes).where(eq(accountCodes.userId, user.id));
  // A provider that vouches for the address links itself again at its next sign-in.
  await tx.delete(identities).where(eq(identities.userId, user.id));
  await endSessions(accounts, tx, user.id);
  const account = { userId: user.id, wasConfirmed: user.emailConfirmedAt !== null };
  for (const feature of features) await feature.accountRecovered?.(services, tx, account);
  return onlyRow(recovered);
}

function requireMail(services: Services, alternative: string): void {
  if (!services.mailSender) throw new HttpError(409, 'no_mail', `This server sends no mail. ${alternative}`);
}

export function recoveryRoutes(router: Router, accounts: Accounts): void {
  const { services, passwords } = accounts;
  const { limits } = services;

  router.handle(accountRoutes.requestPasswordReset, async ({ body: { email }, network }) => {
    requireMail(services, 'Ask the person who runs it for a reset link.');
    await limits.consume(SIGN_INS_PER_NETWORK, network);
    await limits.consume(MAILS_PER_ADDRESS, `reset ${email}`);
    await services.transaction((tx) => services.jobs.add(tx, mailResetLink, { email }));
  });

  router.handle(accountRoutes.resetPassword, async ({ body: { code, password, device }, network }) => {
    await limits.consume(SIGN_INS_PER_NETWORK, network);
    const { userId } = await readCode(services, services.db, code);
    const passwordHash = await passwords.hash(password);
    return services.transaction(async (tx) => {
      const user = await lockUser(tx, userId);
      // Read again under the lock, so that two uses of one link cannot both succeed.
      await readCode(services, tx, code);
      return startSession(accounts, tx, await recoverAccount(accounts, tx, user, passwordHash), device);
    });
  });

  router.handle(accountRoutes.sendConfirmation, async ({ caller: { userId, email, emailConfirmed } }) => {
    if (emailConfirmed) return;
    requireMail(services, 'Ask for your invite as a link instead.');
    await limits.consume(MAILS_PER_ADDRESS, `confirm ${email}`);
    await services.transaction((tx) => mailConfirmation(services, tx, { id: userId, email }));
  });

  // Confirming takes both the mail and a sign-in. With the mail alone, a click by the address's real holder
  // would confirm an account that someone else had registered and still held the password to.
  router.handle(accountRoutes.confirmEmail, ({ caller, body: { code } }) =>
    services.transaction(async (tx) => {
      const user = await lockUser(tx, caller.userId);
      const { userId } = await readCode(services, tx, code);
      if (userId !== user.id)
        throw forbidden('This link is for another account. Sign in to that one.', 'other_account');
      await tx
        .delete(accountCodes)
        .where(and(eq(accountCodes.userId, userId), eq(accountCodes.purpose, 'confirm')));
      const emailConfirmedAt = user.emailConfirmedAt ?? services.now();
      await tx.update(users).set({ emailConfirmedAt }).where(eq(users.id, userId));
      return describeUser({ ...user, emailConfirmedAt });
    }),
  );
}
