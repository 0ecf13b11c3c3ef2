import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders } from 'node:http';
import type { AddressInfo, Server } from 'node:net';
import { buffer } from 'node:stream/consumers';

export interface Received {
  path: string;
  headers: IncomingHttpHeaders;
  body: Buffer;
}

export interface Answer {
  status?: number;
  headers?: Record<string, string>;
  json?: unknown;
}

export interface LoopbackServer {
  url: string;
  port: number;
  received: Received[];
  answer: (request: Received) => Answer;
  close(): Promise<void>;
}

export async function listenOnLoopback(server: Server): Promise<number> {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return (server.address() as AddressInfo).port;
}

/** An HTTP server that records its requests, and answers 200 until `answer` is replaced. */
export async function startLoopbackServer(): Promise<LoopbackServer> {
  const server = createServer((request, response) => {
    void buffer(request).then((body) => {
      const received = { path: request.url ?? '', headers: request.headers, body };
      loopback.received.push(received);
      const { status = 200, headers, json } = loopback.answer(received);
      response.writeHead(status, headers).end(JSON.stringify(json));
    });
  });
  const port = await listenOnLoopback(server);
  const loopback: LoopbackServer = {
    url: `http://127.0.0.1:${port}`,
    port,
    received: [],
    answer: () => ({}),
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
  return loopback;
}
