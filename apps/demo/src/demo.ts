import { join } from 'node:path';
import type { Clock, RandomBytes } from '@smart-lock/protocol';
import { createServer, createMailSender, type Server, type Settings } from '@smart-lock/server';
import { addHouse, HOST_SCRIPTS } from './http';
import { Shelf } from './world/shelf';
import { World } from './world/world';

export interface DemoOptions {
  settings: Settings;
  clock: Clock;
  randomBytes: RandomBytes;
  /** The folder of the app's web export. */
  webAppDir: string;
}

export interface Demo {
  /** The server's address. The house is at `/house/`. */
  url: string;
  close(): Promise<void>;
}

/** The shipped server, firmware and bridge in one process, with the virtual house around them. */
export async function startDemo({ settings, clock, randomBytes, webAppDir }: DemoOptions): Promise<Demo> {
  const world: World = new World(
    new Shelf(join(settings.dataDir, 'house')),
    clock,
    randomBytes,
    () => server,
  );
  // The server's timers wait until the bridges have called in, or it would report each of them offline.
  const release = world.time.holdServer();
  const server: Server = await createServer({
    settings,
    clock: world.time.server,
    randomBytes,
    rateLimits: 'relaxed',
    webApp: { dir: webAppDir, headHtml: HOST_SCRIPTS },
    extend: (app) => addHouse(app, world),
    mailSender: {
      async send(mail) {
        await smtp?.send(mail);
        world.takeMail(mail);
      },
    },
    pushSender: { send: async (messages) => messages.forEach((message) => world.takePush(message)) },
  });
  const smtp = await createMailSender(server.services);

  async function close(): Promise<void> {
    await world.stop();
    await server.close();
  }

  try {
    await world.start();
    const url = await server.listen();
    await world.connectBridges(url);
    release();
    return { url, close };
  } catch (error) {
    await close();
    throw error;
  }
}
