import { SECOND_MS } from '@smart-lock/protocol';
import { bearerToken, HttpError, invalid, notFound, parseJson, validate } from '@smart-lock/server';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { z } from 'zod';
import { bridgeChange, clockChange, doorChange, newDoor, phoneChange, phoneGesture } from '../changes';
import { installDoor } from '../world/installer';
import { jump, settle } from '../world/settle';
import type { World } from '../world/world';
import { connectPhone, showWorld } from './sockets';

/** "Now" as a script read it a moment ago is not a step back. */
const LATE_REQUEST_MS = 5 * SECOND_MS;
/** A lock counts seconds in four bytes, which last until 2106. */
const END_OF_TIME = Date.UTC(2100, 0);

function bodyOf<Schema extends z.ZodType>(request: FastifyRequest, schema: Schema): z.output<Schema> {
  return validate(schema, parseJson(request.body as Buffer | undefined), 'body') as z.output<Schema>;
}

function find<Thing>(request: FastifyRequest, things: Map<string, Thing>, name: string): Thing {
  const thing = things.get((request.params as { id: string }).id);
  if (!thing) throw notFound(name);
  return thing;
}

function doorRoutes(app: FastifyInstance, world: World): void {
  app.post('/doors', async (request) => {
    const { door, ...ids } = await installDoor(world, bodyOf(request, newDoor), bearerToken(request));
    await settle(world);
    return { ...door.view(), ...ids };
  });
  app.get('/doors/:id', async (request) => find(request, world.doors, 'door').view());
  app.post('/doors/:id', async (request) => {
    const door = find(request, world.doors, 'door');
    const { bridgePower, ...change } = bodyOf(request, doorChange);
    if (bridgePower !== undefined) {
      const bridges = [...world.bridges.values()].filter((bridge) => bridge.serves(door.lock.hardwareId));
      if (bridges.length === 0)
        throw new HttpError(409, 'no_bridge', 'That door has no bridge.', 'bridgePower');
      await Promise.all(bridges.map((bridge) => bridge.setPower(bridgePower)));
    }
    await door.change(change);
    await settle(world);
    return door.view();
  });
}

function bridgeRoutes(app: FastifyInstance, world: World): void {
  app.post('/bridges', async () => (await world.addBridge()).view());
  app.get('/bridges/:id', async (request) => find(request, world.bridges, 'bridge').view());
  app.post('/bridges/:id', async (request) => {
    const bridge = find(request, world.bridges, 'bridge');
    const { power, button } = bodyOf(request, bridgeChange);
    if (power !== undefined) await bridge.setPower(power);
    if (button) bridge.pressButton();
    await settle(world);
    return bridge.view();
  });
}

function phoneRoutes(app: FastifyInstance, world: World): void {
  app.post('/phones', async (request) => {
    const change = bodyOf(request, phoneChange);
    const phone = world.addPhone();
    await phone.change(change);
    return phone.view();
  });
  app.get('/phones/:id', async (request) => find(request, world.phones, 'phone').view());
  app.post('/phones/:id', async (request) => {
    const phone = find(request, world.phones, 'phone');
    await phone.change(bodyOf(request, phoneChange));
    return phone.view();
  });
  app.post('/phones/:id/gestures', async (request) => {
    const phone = find(request, world.phones, 'phone');
    await phone.touch(bodyOf(request, phoneGesture));
    return phone.view();
  });
  app.get('/phones/:id/line', { websocket: true }, (socket, request) =>
    connectPhone(socket, find(request, world.phones, 'phone')),
  );
}

function worldRoutes(app: FastifyInstance, world: World): void {
  const clock = (): { now: string } => ({ now: new Date(world.time.steady.now()).toISOString() });
  app.get('/clock', async () => clock());
  app.post('/clock', async (request) => {
    const now = Date.parse(bodyOf(request, clockChange).now);
    if (now < world.time.steady.now() - LATE_REQUEST_MS) {
      throw invalid('now', `The clock only moves forward, and it is ${clock().now} already.`);
    }
    if (now >= END_OF_TIME) throw invalid('now', 'The clock stops at the year 2100.');
    await jump(world, now);
    return clock();
  });
  app.get('/outbox', async () => {
    await settle(world);
    return world.post.outbox;
  });
  app.get('/world', async () => world.view());
  app.get('/watch', { websocket: true }, (socket) => showWorld(socket, world));
  app.get('/boot.js', (_request, reply) =>
    reply.type('text/javascript').send(`globalThis.demoBoot = ${JSON.stringify(world.boot())};`),
  );
}

export function addSimRoutes(app: FastifyInstance, world: World): void {
  // As in the API, a body is JSON whatever type the client declared, so that a bare `curl -d` works.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) => done(null, body));
  for (const add of [doorRoutes, bridgeRoutes, phoneRoutes, worldRoutes]) add(app, world);
}
