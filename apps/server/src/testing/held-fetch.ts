import type { Fetch } from '@smart-lock/api';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { HoldTime } from '../platform/engine';

const HEADER = 'x-test-request';

/**
 * Keeps virtual time still while a request travels to its handler, and while the answer travels back. In
 * between, time may move, since the handler may be a long poll that waits for it.
 */
export function heldRequests(holdTime: HoldTime): {
  watch(app: FastifyInstance): void;
  hold(send: Fetch): Fetch;
} {
  const underWay = new Map<string, { arrived(): void; answer: Promise<Response> }>();
  const find = (request: FastifyRequest): ReturnType<typeof underWay.get> =>
    underWay.get(String(request.headers[HEADER]));
  let count = 0;
  return {
    watch(app) {
      app.addHook('preHandler', (request, _reply, done) => {
        find(request)?.arrived();
        done();
      });
      app.addHook('onSend', (request, _reply, _payload, done) => {
        const answer = find(request)?.answer;
        if (answer) void holdTime(answer.catch(() => undefined));
        done();
      });
    },
    hold: (send) => (url, init) => {
      const id = String(++count);
      const headers = new Headers(init.headers);
      headers.set(HEADER, id);
      const answer = send(url, { ...init, headers }).finally(() => underWay.delete(id));
      const arrival = new Promise<void>((arrived) => underWay.set(id, { arrived, answer }));
      void holdTime(Promise.race([arrival, answer.catch(() => undefined)]));
      return answer;
    },
  };
}
