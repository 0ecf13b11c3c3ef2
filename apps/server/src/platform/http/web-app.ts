import { readFile } from 'node:fs/promises';
import { join, sep } from 'node:path';
import helmet from '@fastify/helmet';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance, FastifyReply } from 'fastify';
import { notFound } from '../errors';

export interface WebApp {
  /** The folder of the app's web export. */
  dir: string;
  /** Markup for the start of the page's head, where it runs before the app does. */
  headHtml?: string;
}

/** The export names these files by their content, so they never change. */
const HASHED_FILES = `${sep}_expo${sep}static${sep}`;
const FILE_EXTENSION = /\.[a-z\d]{2,12}$/i;

export async function serveWebApp(app: FastifyInstance, { dir, headHtml = '' }: WebApp): Promise<void> {
  await app.register(helmet, {
    // Sent for every route of a server whose address is https.
    strictTransportSecurity: false,
    // A sign-in provider opens in a pop-up, and hands the result back to this page.
    crossOriginOpenerPolicy: false,
    contentSecurityPolicy: {
      directives: {
        // The app can be pointed at any other server.
        connectSrc: ['*'],
        imgSrc: ["'self'", 'data:', 'blob:'],
        styleSrc: ["'self'", "'unsafe-inline'"],
        fontSrc: ["'self'", 'data:'],
        // A home server is often reached over plain http.
        upgradeInsecureRequests: null,
      },
    },
  });

  async function sendPage(_request: unknown, reply: FastifyReply): Promise<FastifyReply> {
    const page = await readFile(join(dir, 'index.html'), 'utf8');
    const html = page.replace(/<head[^>]*>/, (head) => head + headHtml);
    return reply.type('text/html; charset=utf-8').header('cache-control', 'no-cache').send(html);
  }

  app.get('/', { prefixTrailingSlash: 'slash' }, sendPage);
  app.get('/index.html', sendPage);
  await app.register(fastifyStatic, {
    root: dir,
    index: false,
    preCompressed: true,
    cacheControl: false,
    setHeaders(reply, path) {
      reply.header(
        'cache-control',
        path.includes(HASHED_FILES) ? 'public, max-age=31536000, immutable' : 'no-cache',
      );
    },
  });
  // Any other path is one of the app's own screens, unless it asks for a file.
  app.setNotFoundHandler((request, reply) => {
    const [path = ''] = request.url.split('?');
    if (!/^(GET|HEAD)$/.test(request.method) || FILE_EXTENSION.test(path)) throw notFound('file');
    return sendPage(request, reply);
  });
}
