import type { PushPayload, PushRegistration } from '@smart-lock/api';

/** Plain text alone, so that nothing a user typed can become markup. */
export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface MailSender {
  /** Rejects when the mail should be tried again. */
  send(mail: Mail): Promise<void>;
}

/** How long a push service keeps a push for a device that is off. */
export const PUSH_LIFE_S = 24 * 60 * 60;

export interface PushMessage {
  userId: string;
  title: string;
  body: string;
  payload: PushPayload;
  /** The user's registered devices, of which there may be none. */
  devices: PushRegistration[];
}

export interface PushOutcome {
  /** Tokens that will never work again. */
  dead: string[];
  /** Messages to try again later, narrowed to the devices that failed. */
  retry: PushMessage[];
  /** Accepted messages whose fate the service tells later: the token for each receipt id. */
  receipts: Record<string, string>;
}

export interface PushSender {
  /** Rejects when nothing was sent. Saying nothing means that all went well. */
  send(messages: PushMessage[]): Promise<Partial<PushOutcome> | void>;
  /** Returns the tokens that these receipts show to be dead. */
  checkReceipts?(receipts: PushOutcome['receipts']): Promise<string[]>;
}
