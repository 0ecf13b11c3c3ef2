import {
  ApiError,
  createClient,
  LONG_POLL_SEC,
  routes,
  UnreachableError,
  type ApiClient,
  type Route,
  type RouteName,
} from '@smart-lock/api';
import { SECOND_MS } from '@smart-lock/protocol';
import type { StoreApi } from 'zustand/vanilla';
import type { PhonePorts } from './ports';
import type { PhoneState } from './state';
import { unlessAborted, withTimeLimit } from './waiting';

export const REQUEST_LIMIT_MS = 15 * SECOND_MS;
const LONG_POLLS: RouteName[] = ['watchLocks', 'getCommand'];

interface ConnectionOptions {
  ports: PhonePorts;
  store: StoreApi<PhoneState>;
  token(): Promise<string | undefined>;
  /** Aborts when the account signs out. */
  sessionSignal(): AbortSignal;
  onUnauthorized(token: string): void;
}

type Method = (input?: { signal?: AbortSignal }) => Promise<unknown>;

function timeLimitOf(name: RouteName): number {
  const route: Route = routes[name];
  if (route.upload ?? route.download) return Infinity;
  return REQUEST_LIMIT_MS + (LONG_POLLS.includes(name) ? LONG_POLL_SEC * SECOND_MS : 0);
}

/** The API client, with a time limit on each request. How each one ends keeps `online` true to the facts. */
export function createConnection(options: ConnectionOptions): ApiClient {
  const { ports, store } = options;
  let token: string | undefined;
  const client = createClient({
    get baseUrl() {
      return store.getState().serverUrl;
    },
    fetch: ports.fetch,
    token: () => token,
    onUnauthorized: options.onUnauthorized,
  });

  function setOnline(online: boolean): void {
    if (store.getState().online !== online) store.setState({ online });
  }

  async function call(name: RouteName, input: { signal?: AbortSignal } = {}): Promise<unknown> {
    // A password reset ends the session, and must not be cut short by that.
    const parents = [routes[name].caller === 'user' ? options.sessionSignal() : undefined, input.signal];
    let tried = false;
    try {
      const sent = await withTimeLimit(ports.clock, timeLimitOf(name), parents, async (signal) => {
        token = await options.token();
        if (signal.aborted) return undefined;
        // Without its token a request would only earn a 401 that says nothing about the session.
        if (!token && routes[name].caller === 'user') return undefined;
        tried = true;
        const request = (client[name] as Method)({ ...input, signal });
        return unlessAborted(
          request.then((answer) => ({ answer })),
          signal,
        );
      });
      if (!sent) throw new UnreachableError('No answer');
      setOnline(true);
      return sent.answer;
    } catch (error) {
      if (error instanceof ApiError) setOnline(true);
      else if (!parents.some((parent) => parent?.aborted) && tried) {
        setOnline(false);
      }
      throw error;
    }
  }

  const names = Object.keys(routes) as RouteName[];
  const methods = names.map((name) => [name, (input?: { signal?: AbortSignal }) => call(name, input)]);
  return Object.fromEntries(methods) as ApiClient;
}
