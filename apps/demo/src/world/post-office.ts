import type { Mail, PushMessage } from '@smart-lock/server';
import type { MailView } from '../view';

export interface Outbox {
  mail: MailView[];
  push: Omit<PushMessage, 'devices'>[];
}

const KEPT = 5000;

/** All that the server has sent, oldest first. */
export class PostOffice {
  constructor(readonly outbox: Outbox = { mail: [], push: [] }) {}

  takeMail({ to, subject, text }: Mail, at: number): void {
    const { mail } = this.outbox;
    if (mail.push({ id: (mail.at(-1)?.id ?? 0) + 1, at, to, subject, text }) > KEPT) mail.shift();
  }

  takePush({ userId, title, body, payload }: PushMessage): void {
    const { push } = this.outbox;
    if (push.push({ userId, title, body, payload }) > KEPT) push.shift();
  }
}
