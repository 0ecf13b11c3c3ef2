import { fileURLToPath } from 'node:url';
import fastifyStatic from '@fastify/static';
import websocket from '@fastify/websocket';
import type { FastifyInstance } from 'fastify';
import type { World } from '../world/world';
import { refuseOutsiders } from './guard';
import { addSimRoutes } from './sim-routes';

const HEADERS = {
  'cache-control': 'no-store',
  'content-security-policy': "default-src 'self'; frame-ancestors 'none'",
  'cross-origin-resource-policy': 'same-origin',
  'x-content-type-options': 'nosniff',
};

/** Runs in the app's page before the app does. Anywhere but on this machine both are refused, and the app is plain. */
export const HOST_SCRIPTS =
  '<script src="/sim/boot.js"></script><script src="/house/host-ports.js"></script>';

export async function addHouse(app: FastifyInstance, world: World): Promise<void> {
  await app.register(websocket, { options: { maxPayload: 64 * 1024 } });
  await app.register(async (house) => {
    house.addHook('onRequest', refuseOutsiders);
    house.addHook('onRequest', async (_request, reply) => void reply.headers(HEADERS));
    const root = fileURLToPath(new URL('../../dist', import.meta.url));
    await house.register(fastifyStatic, { root, prefix: '/house', redirect: true, cacheControl: false });
    await house.register(async (sim) => addSimRoutes(sim, world), { prefix: '/sim' });
  });
}
