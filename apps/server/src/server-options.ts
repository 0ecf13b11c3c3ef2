import type { Clock, RandomBytes } from '@smart-lock/protocol';
import type { FastifyInstance } from 'fastify';
import type { DestinationStream } from 'pino';
import type { PasswordCost } from './accounts/passwords';
import type { Services } from './platform';
import type { Engine, HoldTime } from './platform/engine';
import type { WebApp } from './platform/http/web-app';
import type { RateLimitMode } from './platform/rate-limits';
import type { MailSender, PushSender } from './platform/senders';
import type { Settings } from './platform/settings';

export interface ServerOptions {
  clock: Clock;
  randomBytes: RandomBytes;
  settings: Settings;
  /** The app's web export, to serve under `/app/`. */
  webApp?: WebApp;
  /** Adds routes and hooks, before the server's own. Its routes get no cross-origin headers and no rate limit. */
  extend?(app: FastifyInstance, services: Services): void | Promise<void>;
  /** In place of the senders that the settings describe. */
  mailSender?: MailSender;
  pushSender?: PushSender;
  /** `relaxed` allows a hundred times as much. */
  rateLimits?: RateLimitMode;
  /** In place of standard output. */
  logTo?: DestinationStream;

  /** In place of the database that the settings describe. It stays open when the server closes. */
  engine?: Engine;
  /** When false, jobs run only in `runDueJobs`. */
  backgroundJobs?: boolean;
  holdTime?: HoldTime;
  passwordCost?: PasswordCost;
}
