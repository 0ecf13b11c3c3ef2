import type { Logger } from 'pino';
import type { Services } from './platform';
import { createDb, transactionsOn } from './platform/database';
import type { Engine } from './platform/engine';
import { JobStore } from './platform/job-store';
import { createMasterKey } from './platform/master-key';
import { createOutbound } from './platform/outbound';
import { prepareDatabase } from './platform/prepare-database';
import { createRateLimiter, LIMIT_SCALE } from './platform/rate-limits';
import { newUuid } from './platform/secrets';
import type { MailSender } from './platform/senders';
import { WakeupHub } from './platform/wakeups';
import { createPushSender } from './push/senders';
import type { ServerOptions } from './server-options';

type Base = Pick<Services, 'settings' | 'log' | 'publicUrl'>;

/** The sender that `SMTP_URL` describes, if it is set. */
export async function createMailSender({ settings, log, publicUrl }: Base): Promise<MailSender | undefined> {
  if (!settings.smtpUrl) return undefined;
  const { createSmtpSender } = await import('./mail/smtp-sender');
  const from = (): string =>
    settings.mailFrom ?? `Smart Lock Controller <no-reply@${new URL(publicUrl()).hostname}>`;
  return createSmtpSender(settings.smtpUrl, from, log);
}

/** Migrates the database and builds the services on it. None of them is started yet. */
export async function createServices(
  options: ServerOptions,
  { engine, log, publicUrl }: { engine: Engine; log: Logger; publicUrl: () => string },
): Promise<Services & { wakeups: WakeupHub; jobs: JobStore }> {
  const { clock, randomBytes, settings, holdTime } = options;
  const masterKey = createMasterKey(await prepareDatabase(engine, settings, randomBytes), randomBytes);
  const outbound = createOutbound({ allowedPrivateRanges: settings.allowedPrivateRanges, holdTime });
  const base = { settings, log, publicUrl, masterKey, outbound };
  const db = createDb(engine);
  const wakeups = new WakeupHub(clock);
  return {
    ...base,
    clock,
    now: () => new Date(clock.now()),
    randomBytes,
    newId: () => newUuid(randomBytes),
    db,
    transaction: transactionsOn(engine),
    wakeups,
    jobs: new JobStore({ engine, clock, masterKey, wakeups, log }),
    limits: createRateLimiter(db, clock, LIMIT_SCALE[options.rateLimits ?? 'standard']),
    mailSender: options.mailSender ?? (await createMailSender(base)),
    pushSender: options.pushSender ?? (await createPushSender(base)),
  };
}
