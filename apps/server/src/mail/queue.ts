import type { Job, Mail, Services, Tx } from '../platform';

export const sendMail: Job<Mail> = {
  name: 'mail',
  // About two days in all, which outlasts a weekend's outage of the mail server.
  retry: { limit: 16, firstDelayMs: 30_000 },
  run: async (services, mail) => services.mailSender?.send(mail),
};

/** The mail goes out once the transaction commits. A server without mail sends nothing. */
export async function queueMail(services: Services, tx: Tx, mail: Mail | readonly Mail[]): Promise<void> {
  if (services.mailSender) await services.jobs.addMany(tx, sendMail, [mail].flat());
}

/** The web address of one of the app's screens, such as `/invite/<id>?code=…`. */
export function appLink(services: Pick<Services, 'publicUrl'>, path: string): string {
  return `${services.publicUrl()}/app${path}`;
}
