import { SECOND_MS } from '@smart-lock/protocol';
import { createTransport } from 'nodemailer';
import type { Logger } from 'pino';
import type { MailSender } from '../platform/senders';

const TIMEOUT_MS = 30 * SECOND_MS;

/** "No such mailbox" will not change, unlike a full mailbox (552) or a refusal that the operator can put right. */
function isUnknownRecipient(error: unknown): boolean {
  const { command, response } = error as { command?: string; response?: string };
  return command === 'RCPT TO' && /^5\d\d[ -]5\.1\.[123]\b/.test(response ?? '');
}

export function createSmtpSender(smtpUrl: string, from: () => string, log: Logger): MailSender {
  const url = new URL(smtpUrl);
  const local = /^(localhost|127\.[\d.]+|\[::1])$/.test(url.hostname);
  const defaults = {
    connectionTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
    // Mail holds links that sign in, so it crosses a network encrypted unless the address says otherwise.
    [local ? 'ignoreTLS' : 'requireTLS']:
      !url.searchParams.has('ignoreTLS') && !url.searchParams.has('requireTLS'),
  };
  for (const [name, value] of Object.entries(defaults)) {
    if (!url.searchParams.has(name)) url.searchParams.set(name, String(value));
  }
  const transport = createTransport(url.href);
  return {
    async send({ to, subject, text }) {
      try {
        const headers = { 'auto-submitted': 'auto-generated' };
        await transport.sendMail({ from: from(), to: { name: '', address: to }, subject, text, headers });
      } catch (error) {
        if (!isUnknownRecipient(error)) throw error;
        log.warn('The mail server knows no such recipient, so a mail was dropped');
      }
    },
  };
}
