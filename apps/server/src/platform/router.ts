import type { Route } from '@smart-lock/api';
import type { z } from 'zod';
import type { HotQuery } from './hot-query';

export interface ApiKey {
  id: string;
  scopes: readonly string[];
  /** The one site that the key is confined to, if any. */
  siteId: string | null;
}

export interface UserCaller {
  userId: string;
  email: string;
  emailConfirmed: boolean;
  displayName: string;
  /** The signed-in device. Null when an API key calls. */
  sessionId: string | null;
  apiKey: ApiKey | null;
}

/** The caller of a route that has no `scope`, and so refuses API keys. */
export interface SessionCaller extends UserCaller {
  sessionId: string;
  apiKey: null;
}

export interface BridgeCaller {
  bridgeId: string;
}

type CallerOf<R extends Route> = R['caller'] extends 'user'
  ? R extends { scope: string }
    ? UserCaller
    : SessionCaller
  : R['caller'] extends 'bridge'
    ? BridgeCaller
    : undefined;

type Parsed<Schema> = Schema extends z.ZodType ? z.output<Schema> : undefined;

export interface RouteRequest<R extends Route> {
  params: Parsed<R['params']>;
  query: Parsed<R['query']>;
  body: R extends { upload: string } ? Buffer : Parsed<R['body']>;
  caller: CallerOf<R>;
  /** The client's network, for rate limits: an IPv4 address or an IPv6 /64. */
  readonly network: string;
  /** Aborts when the client hangs up. */
  readonly signal: AbortSignal;
}

export interface HotRequest<R extends Route> extends Pick<RouteRequest<R>, 'params' | 'query'> {
  /** Runs the query as the caller. Throws 401 if they are not signed in; null if it selected no row. */
  read<Values>(query: HotQuery<Values>, values: Values): Promise<RawJson | null>;
}

/** JSON text that is sent as it is. */
export class RawJson {
  readonly text: string;

  constructor(text: string) {
    this.text = text;
  }
}

/** Sends a browser elsewhere. */
export class Redirect {
  readonly url: string;

  constructor(url: string) {
    this.url = url;
  }
}

export interface Download {
  filename: string;
  /** An iterable is read only as fast as the client takes it. */
  body: string | AsyncIterable<string | Uint8Array>;
}

/** The same shape, where a `Date` may stand for an ISO time. */
export type WithDates<Value> = string extends Value
  ? Value | Date
  : Value extends object
    ? { readonly [Key in keyof Value]: WithDates<Value[Key]> }
    : Value;

export type RouteAnswer<R extends Route> = R extends { response: z.ZodType }
  ? WithDates<z.input<R['response']>> | RawJson
  : R extends { download: string }
    ? Download
    : void | Redirect;

export interface HandleOptions {
  /** In bytes. The default is 1 MB for JSON and 20 MB for an upload. */
  bodyLimit?: number;
}

export interface Router {
  /**
   * The handler runs once the caller is known and the input is valid. Its answer passes through the route's
   * response schema, which drops any field that the contract does not name.
   */
  handle<R extends Route>(
    route: R,
    handler: (request: RouteRequest<R>) => Promise<RouteAnswer<R>>,
    options?: HandleOptions,
  ): void;
  /** For the most frequent reads: nobody is looked up first, because `read` checks the sign-in itself. */
  handleHot<R extends Route & { caller: 'user' }>(
    route: R,
    handler: (request: HotRequest<R>) => Promise<RawJson>,
  ): void;
}
