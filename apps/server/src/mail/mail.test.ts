import { text } from 'node:stream/consumers';
import { HOUR_MS, MINUTE_MS } from '@smart-lock/protocol';
import { SMTPServer } from 'smtp-server';
import { afterAll, beforeAll, beforeEach, expect, it } from 'vitest';
import { listenOnLoopback, startTestServer, type TestServer } from '../testing';
import { queueMail } from './queue';
import { createSmtpSender } from './smtp-sender';

let inbox: { to: string[]; source: string }[];
let refusal: Error | undefined;
let attempts: number;
let port: number;
let server: TestServer;

const smtp = new SMTPServer({
  allowInsecureAuth: true,
  disableReverseLookup: true,
  disabledCommands: ['STARTTLS'],
  onAuth: ({ username, password }, _session, done) =>
    password === 'p@ss word' ? done(null, { user: username }) : done(new Error('Wrong password')),
  onRcptTo(_address, _session, done) {
    attempts++;
    done(refusal);
  },
  onData(stream, { envelope }, done) {
    void text(stream).then((source) => {
      inbox.push({ to: envelope.rcptTo.map(({ address }) => address), source });
      done();
    });
  },
});

beforeAll(async () => {
  port = await listenOnLoopback(smtp.server);
  const SMTP_URL = `smtp://locks:p%40ss%20word@127.0.0.1:${port}`;
  server = await startTestServer({ mailSender: undefined, env: { SMTP_URL, SIGNUP: 'invite' } });
});
beforeEach(() => {
  inbox = [];
  refusal = undefined;
  attempts = 0;
});
afterAll(async () => {
  await server.close();
  smtp.close();
});

async function send(subject: string) {
  const { services } = server;
  await services.transaction((tx) =>
    queueMail(services, tx, { to: 'guest@example.com', subject, text: 'Hello' }),
  );
  await server.runDueJobs();
}

async function wait(durationMs: number) {
  await server.clock.advance(durationMs);
  await server.runDueJobs();
}

it('mails the one first account of an invite-only server its confirmation', async () => {
  const racing = await Promise.allSettled([server.signUp(), server.signUp()]);
  const accounts = racing.flatMap((result) => (result.status === 'fulfilled' ? result.value.email : []));
  await server.runDueJobs();
  expect(accounts).toHaveLength(1);
  expect(inbox.map(({ to }) => to)).toEqual([accounts]);
  expect(inbox[0]!.source).toContain('From: Smart Lock Controller <no-reply@locks.test>');
  expect(inbox[0]!.source).toContain('http://locks.test/app/confirm?code=');
});

it('retries through an outage and a restart, and delivers once', async () => {
  refusal = Object.assign(new Error('Try later'), { responseCode: 451 });
  await send('An invite');
  await wait(2 * MINUTE_MS);
  expect([attempts, inbox]).toEqual([2, []]);

  refusal = undefined;
  await server.restart();
  await wait(5 * MINUTE_MS);
  await wait(HOUR_MS);
  expect(inbox).toHaveLength(1);
});

it('does not retry a mailbox that does not exist', async () => {
  refusal = Object.assign(new Error('5.1.1 No such user'), { responseCode: 550 });
  await send('An invite');
  await wait(HOUR_MS);
  expect(attempts).toBe(1);
});

it("keeps a user's text from adding headers", async () => {
  await send('Front\r\nBcc: other@example.com');
  expect(inbox[0]!.to).toEqual(['guest@example.com']);
  expect(inbox[0]!.source).not.toMatch(/^Bcc:/m);
});

it('sends nothing unencrypted to another machine, unless the address allows it', async () => {
  // The sender does not recognise this spelling of loopback, and so takes it for another machine.
  const url = `smtp://locks:p%40ss%20word@[::ffff:127.0.0.1]:${port}`;
  const sendBy = (address: string) =>
    createSmtpSender(address, () => 'locks@example.com', server.services.log).send({
      to: 'guest@example.com',
      subject: 'Hello',
      text: 'Hello',
    });
  await expect(sendBy(url)).rejects.toMatchObject({ code: 'ETLS' });
  expect(inbox).toEqual([]);
  await sendBy(`${url}?requireTLS=false`);
  expect(inbox).toHaveLength(1);
});
