import type { z } from 'zod';
import { ApiError, UnreachableError } from './errors';
import { errorBody, type Route } from './route';
import { routes, type RouteName, type Routes } from './routes';

export type Fetch = (url: string, init: RequestInit) => Promise<Response>;

export interface ClientOptions {
  baseUrl: string;
  fetch: Fetch;
  /** Read before each request, so that one client outlives a sign-in. */
  token?: () => string | undefined;
  /** Our server refused this token. */
  onUnauthorized?: (token: string) => void;
}

type Part<Key extends string, Value> = object extends Value ? { [K in Key]?: Value } : { [K in Key]: Value };

export type RouteInput<R extends Route> = { signal?: AbortSignal } & (R extends { params: z.ZodType }
  ? { params: z.input<R['params']> }
  : unknown) &
  (R extends { query: z.ZodType } ? Part<'query', z.input<R['query']>> : unknown) &
  (R extends { body: z.ZodType } ? Part<'body', z.input<R['body']>> : unknown) &
  (R extends { upload: string } ? { body: Uint8Array<ArrayBuffer> | Blob | string } : unknown);

export type RouteOutput<R extends Route> = R extends { response: z.ZodType }
  ? z.output<R['response']>
  : R extends { download: string }
    ? Response
    : void;

export type ApiClient = {
  [Name in RouteName]: object extends RouteInput<Routes[Name]>
    ? (input?: RouteInput<Routes[Name]>) => Promise<RouteOutput<Routes[Name]>>
    : (input: RouteInput<Routes[Name]>) => Promise<RouteOutput<Routes[Name]>>;
};

interface AnyInput {
  params?: Record<string, string>;
  query?: Record<string, string | number | boolean | undefined>;
  body?: unknown;
  signal?: AbortSignal;
}

function pathOf(route: Route, { params = {}, query = {} }: AnyInput): string {
  const path = route.path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name] ?? ''));
  const search = Object.entries(query)
    .flatMap(([name, value]) => (value === undefined ? [] : `${name}=${encodeURIComponent(value)}`))
    .join('&');
  return search ? `${path}?${search}` : path;
}

function requestOf(route: Route, { body, signal }: AnyInput, token: string | undefined): RequestInit {
  const headers: Record<string, string> = token ? { authorization: `Bearer ${token}` } : {};
  const request: RequestInit = { method: route.method, headers, signal };
  if (route.upload) {
    headers['content-type'] = route.upload;
    request.body = body as BodyInit;
  } else if (route.body) {
    headers['content-type'] = 'application/json';
    request.body = JSON.stringify(body ?? {});
  }
  return request;
}

async function read(route: Route, response: Response): Promise<unknown> {
  if (response.status >= 500) throw new Error(`The server answered ${response.status}`);
  if (!response.ok) throw new ApiError(response.status, errorBody.parse(await response.json()));
  if (route.response) return route.response.parse(await response.json());
  if (route.download) return response;
  if (response.status !== 204) throw new Error(`Expected no content, got ${response.status}`);
  return undefined;
}

async function call(options: ClientOptions, route: Route, input: AnyInput): Promise<unknown> {
  const { baseUrl, fetch: send } = options;
  const token = route.caller === 'anyone' ? undefined : options.token?.();
  try {
    return await read(route, await send(baseUrl + pathOf(route, input), requestOf(route, input, token)));
  } catch (error) {
    if (!(error instanceof ApiError)) throw new UnreachableError(error);
    if (error.status === 401 && token) options.onUnauthorized?.(token);
    throw error;
  }
}

/** One method per route. Each validates the answer, and rejects with `ApiError` or `UnreachableError`. */
export function createClient(options: ClientOptions): ApiClient {
  const methods = Object.entries<Route>(routes).map(([name, route]) => [
    name,
    (input: AnyInput = {}) => call(options, route, input),
  ]);
  return Object.fromEntries(methods) as ApiClient;
}
