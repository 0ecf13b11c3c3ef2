import { randomBytes } from 'node:crypto';
import { createClient, type ApiClient, type SignedIn } from '@smart-lock/api';
import { VirtualClock } from '@smart-lock/simulator';
import { eq } from 'drizzle-orm';
import { users } from '../accounts/schema';
import type { Engine, HoldTime } from '../platform/engine';
import type { Mail, PushMessage } from '../platform/senders';
import { readSettings } from '../platform/settings';
import { createServer, type Server } from '../server';
import type { ServerOptions } from '../server-options';
import { heldRequests } from './held-fetch';
import { createTestEngine } from './test-engine';

export const TEST_URL = 'http://locks.test';
export const TEST_PASSWORD = 'correct horse battery';
export const TEST_MASTER_KEY = '5a'.repeat(32);

export interface TestServerOptions extends Partial<Omit<ServerOptions, 'clock' | 'settings'>> {
  clock?: VirtualClock;
  /** The time that the server sees, where that differs from `clock`'s. */
  serverClock?: ServerOptions['clock'];
  /** Settings, by their variables' names. */
  env?: Record<string, string | undefined>;
}

export interface TestUser extends SignedIn {
  email: string;
  password: string;
  api: ApiClient;
}

/** `fetch` and clients keep working across a restart; `app` and `services` are replaced. */
export interface TestServer extends Server {
  clock: VirtualClock;
  engine: Engine;
  url: string;
  /** What has been sent. Jobs do the sending, so call `runDueJobs` first. */
  mail: Mail[];
  push: PushMessage[];
  client(token?: string): ApiClient;
  signUp(who?: { email?: string; displayName?: string; confirmed?: boolean }): Promise<TestUser>;
  /** Closes the server and starts another on the same database, with these options changed. */
  restart(changes?: Omit<TestServerOptions, 'clock' | 'engine'>): Promise<void>;
}

export async function startTestServer(initial: TestServerOptions = {}): Promise<TestServer> {
  const clock = initial.clock ?? new VirtualClock();
  const holdTime: HoldTime = (work) => clock.hold(work);
  const engine = initial.engine ?? (await createTestEngine(holdTime));
  const requests = heldRequests(holdTime);
  const mail: Mail[] = [];
  const push: PushMessage[] = [];

  const boot = ({ env, serverClock, extend, ...options }: TestServerOptions): Promise<Server> =>
    createServer({
      randomBytes,
      settings: readSettings({
        PORT: '0',
        PUBLIC_URL: TEST_URL,
        MASTER_KEY: TEST_MASTER_KEY,
        LOG_LEVEL: 'error',
        ...env,
      }),
      mailSender: { send: async (sent) => void mail.push(sent) },
      pushSender: { send: async (sent) => void push.push(...sent) },
      logTo: process.stderr,
      rateLimits: 'off',
      backgroundJobs: false,
      passwordCost: { memoryCost: 8, timeCost: 1 },
      ...options,
      clock: serverClock ?? clock,
      engine,
      holdTime,
      async extend(app, services) {
        requests.watch(app);
        await extend?.(app, services);
      },
    });

  let server = await boot(initial);
  let signUps = 0;
  const fetch = requests.hold((url, init) => server.fetch(url, init));
  const client = (token?: string): ApiClient =>
    createClient({ baseUrl: TEST_URL, fetch, token: () => token });

  return {
    get app() {
      return server.app;
    },
    get services() {
      return server.services;
    },
    clock,
    engine,
    url: TEST_URL,
    mail,
    push,
    fetch,
    client,
    listen: () => server.listen(),
    runDueJobs: () => server.runDueJobs(),
    async signUp({ confirmed = false, ...who } = {}) {
      const { email = `person${++signUps}@example.com`, displayName = `Person ${signUps}` } = who;
      const { token, user } = await client().signUp({
        body: { email, displayName, password: TEST_PASSWORD },
      });
      const { db, now } = server.services;
      if (confirmed) await db.update(users).set({ emailConfirmedAt: now() }).where(eq(users.id, user.id));
      const account = { ...user, emailConfirmed: confirmed };
      return { token, user: account, email: user.email, password: TEST_PASSWORD, api: client(token) };
    },
    async restart(changes) {
      await server.close();
      server = await boot({ ...initial, ...changes });
    },
    async close() {
      await server.close();
      if (!initial.engine) await engine.close();
    },
  };
}
