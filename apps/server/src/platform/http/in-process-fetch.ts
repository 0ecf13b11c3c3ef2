import type { Fetch } from '@smart-lock/api';
import type { FastifyInstance, InjectOptions } from 'fastify';

async function payloadOf(body: RequestInit['body']): Promise<string | Buffer | undefined> {
  if (body === undefined || body === null) return undefined;
  return typeof body === 'string' ? body : Buffer.from(await new Response(body).arrayBuffer());
}

/** A `fetch` that reaches the app with no socket. It ignores the URL's host. */
export function inProcessFetch(app: FastifyInstance): Fetch {
  return async (url, { method = 'GET', headers, body, signal }) => {
    signal?.throwIfAborted();
    const { pathname, search } = new URL(url, 'http://localhost');
    const answer = app.inject({
      method: method as InjectOptions['method'],
      url: pathname + search,
      headers: Object.fromEntries(new Headers(headers)),
      payload: await payloadOf(body),
    });
    const response = await new Promise<Awaited<typeof answer>>((resolve, reject) => {
      const abort = (): void => reject(signal?.reason);
      signal?.addEventListener('abort', abort);
      void answer.then(resolve, reject).finally(() => signal?.removeEventListener('abort', abort));
    });
    return new Response(response.statusCode === 204 ? null : new Uint8Array(response.rawPayload), {
      status: response.statusCode,
      headers: Object.entries(response.headers).map(([name, value]): [string, string] => [
        name,
        String(value),
      ]),
    });
  };
}
