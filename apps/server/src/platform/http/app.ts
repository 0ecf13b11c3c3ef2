import { timingSafeEqual } from 'node:crypto';
import { SECOND_MS } from '@smart-lock/protocol';
import Fastify, { type FastifyInstance } from 'fastify';
import { HttpError, notFound, unauthorized } from '../errors';
import type { Feature } from '../feature';
import type { Metrics } from '../metrics';
import type { RequestLimiter } from '../request-limiter';
import { hashSecret } from '../secrets';
import type { Services } from '../services';
import { bearerToken } from './api-request';
import { ApiRouter } from './api-router';
import { Callers } from './callers';
import { sendFailure } from './failures';
import { openApiDocument } from './openapi';
import { serveWebApp, type WebApp } from './web-app';

export interface AppParts {
  services: Services;
  features: readonly Feature[];
  limiter: RequestLimiter;
  metrics: Metrics | undefined;
  webApp: WebApp | undefined;
  extend: ((app: FastifyInstance, services: Services) => void | Promise<void>) | undefined;
  isClosing(): boolean;
}

// Any origin may call: a credential is a bearer token, which a browser never attaches by itself.
const API_HEADERS = {
  'access-control-allow-origin': '*',
  'access-control-expose-headers': 'content-disposition, retry-after',
  'cache-control': 'no-store',
  'x-content-type-options': 'nosniff',
};

const PREFLIGHT_HEADERS = {
  'access-control-allow-methods': 'GET, POST, PUT, PATCH, DELETE',
  'access-control-allow-headers': 'authorization, content-type',
  'access-control-max-age': '86400',
};

function addProbes(app: FastifyInstance, parts: AppParts): void {
  const { services, metrics } = parts;
  app.get('/health', async () => ({ status: 'ok' }));
  app.get('/ready', async () => {
    if (parts.isClosing()) throw new HttpError(503, 'unavailable', 'The server is shutting down.');
    await services.db.$client.query('select 1');
    return { status: 'ready' };
  });
  if (!metrics) return;
  const expected = hashSecret(services.settings.metricsToken ?? '');
  app.get('/metrics', async (request, reply) => {
    if (!timingSafeEqual(hashSecret(bearerToken(request) ?? ''), expected)) throw unauthorized();
    return reply.type(metrics.contentType).send(await metrics.text());
  });
}

function addApi(app: FastifyInstance, parts: AppParts): void {
  const { services, features, limiter } = parts;
  app.addHook('onRequest', (_request, reply, done) => {
    reply.headers(API_HEADERS);
    done();
  });
  addProbes(app, parts);
  if (services.settings.role === 'jobs') return;

  // The route decides what its body is, whatever type the client declared.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) => done(null, body));
  app.options('/*', (_request, reply) => reply.code(204).headers(PREFLIGHT_HEADERS).send());
  let document: string | undefined;
  app.get('/openapi.json', (_request, reply) =>
    reply.type('application/json').send((document ??= JSON.stringify(openApiDocument(services.publicUrl())))),
  );
  const router = new ApiRouter({ app, services, limiter, callers: new Callers(services, features) });
  for (const feature of features) feature.routes?.(router, services);
}

/** A line names the route and never the URL, whose path and query can hold codes. */
function observeRequests(app: FastifyInstance, { services, metrics }: AppParts): void {
  app.addHook('onResponse', (request, reply, done) => {
    const { method } = request;
    const route = request.routeOptions.url ?? 'none';
    const status = reply.statusCode;
    const line = { method, route, status, ms: Math.round(reply.elapsedTime) };
    if (route === '/health' || route === '/ready') services.log.debug(line);
    else services.log.info(line);
    metrics?.observeRequest({ method, route, status }, reply.elapsedTime / SECOND_MS);
    done();
  });
}

export async function createApp(parts: AppParts): Promise<FastifyInstance> {
  const { services, webApp } = parts;
  const { settings, log } = services;
  const app = Fastify({
    trustProxy: settings.trustedProxies.length > 0 && settings.trustedProxies,
    // For a request to arrive, uploads included. It does not bound the wait for an answer.
    requestTimeout: 300 * SECOND_MS,
    frameworkErrors: (error, request, reply) => sendFailure(log, error, request, reply),
  });
  app.setErrorHandler((error, request, reply) => sendFailure(log, error, request, reply));
  app.setNotFoundHandler(() => {
    throw notFound('route');
  });
  observeRequests(app, parts);
  if (settings.publicUrl?.startsWith('https:')) {
    app.addHook('onRequest', (_request, reply, done) => {
      reply.header('strict-transport-security', 'max-age=31536000');
      done();
    });
  }
  await parts.extend?.(app, services);
  await app.register(async (api) => addApi(api, parts));
  for (const path of ['/', '/app']) app.get(path, (_request, reply) => reply.redirect('/app/'));
  if (webApp) await app.register((scope) => serveWebApp(scope, webApp), { prefix: '/app' });
  await app.ready();
  return app;
}
