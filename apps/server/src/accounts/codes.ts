import { DAY_MS, HOUR_MS } from '@smart-lock/protocol';
import { eq } from 'drizzle-orm';
import { appLink, queueMail } from '../mail/queue';
import { hashSecret, HttpError, newSecret, type Db, type Job, type Services, type Tx } from '../platform';
import { accountCodes } from './schema';
import { findUserByEmail, type UserRow } from './users';

type CodeRow = typeof accountCodes.$inferSelect;
export type LinkServices = Pick<Services, 'clock' | 'randomBytes' | 'publicUrl'>;

const LINKS = {
  confirm: { path: '/confirm', lifeMs: 7 * DAY_MS },
  reset: { path: '/reset-password', lifeMs: HOUR_MS },
};

export async function createLink(
  services: LinkServices,
  db: Db,
  userId: string,
  purpose: CodeRow['purpose'],
): Promise<string> {
  const { path, lifeMs } = LINKS[purpose];
  const code = newSecret(services.randomBytes);
  const expiresAt = new Date(services.clock.now() + lifeMs);
  await db.insert(accountCodes).values({ codeHash: hashSecret(code), userId, purpose, expiresAt });
  return appLink(services, `${path}?code=${code}`);
}

export async function readCode(services: Services, db: Db, code: string): Promise<CodeRow> {
  const [row] = await db
    .select()
    .from(accountCodes)
    .where(eq(accountCodes.codeHash, hashSecret(code)));
  if (!row)
    throw new HttpError(
      400,
      'link_used',
      'This link is not valid, or has been used. Ask for a new one.',
      'code',
    );
  if (row.expiresAt <= services.now()) {
    throw new HttpError(400, 'link_expired', 'This link has expired. Ask for a new one.', 'code');
  }
  return row;
}

/** Whoever signs up chooses the name, so the mail to an unproven address does not repeat it. */
export async function mailConfirmation(
  services: Services,
  tx: Tx,
  user: Pick<UserRow, 'id' | 'email'>,
): Promise<void> {
  if (!services.mailSender) return;
  const link = await createLink(services, tx, user.id, 'confirm');
  await queueMail(services, tx, {
    to: user.email,
    subject: 'Confirm your email address',
    text: [
      `Open this link within 7 days to confirm ${user.email} for Smart Lock Controller:`,
      link,
      'If you did not create this account, the same link lets you take it over and sign out whoever did.',
    ].join('\n\n'),
  });
}

/** The look-up happens here and not in the request, whose timing would tell which addresses have accounts. */
export const mailResetLink: Job<{ email: string }> = {
  name: 'password-reset',
  run: (services, { email }) =>
    services.transaction(async (tx) => {
      const user = await findUserByEmail(tx, email);
      if (!user) return;
      await queueMail(services, tx, {
        to: email,
        subject: 'Reset your password',
        text: [
          'Open this link within an hour to choose a new password for Smart Lock Controller:',
          await createLink(services, tx, user.id, 'reset'),
          'Your other devices will be signed out. If you did not ask for this, you need do nothing.',
        ].join('\n\n'),
      });
    }),
};
