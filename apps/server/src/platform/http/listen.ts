import type { AddressInfo } from 'node:net';
import { SECOND_MS } from '@smart-lock/protocol';
import type { FastifyInstance } from 'fastify';
import { errorCode, OperatorError } from '../errors';
import type { Settings } from '../settings';

const SHUTDOWN_GRACE_MS = 10 * SECOND_MS;
/** After a restart every bridge and open app comes back at once. */
const BACKLOG = 8192;

export function isEveryAddress(host: string): boolean {
  return host === '0.0.0.0' || host === '::';
}

export function localUrl(host: string, port: number): string {
  if (isEveryAddress(host)) return `http://localhost:${port}`;
  return `http://${host.includes(':') ? `[${host}]` : host}:${port}`;
}

/** Returns the port, which is news when the setting was 0. */
export async function listen(app: FastifyInstance, { host, port }: Settings): Promise<number> {
  try {
    await app.listen({ host, port, backlog: BACKLOG });
  } catch (error) {
    const code = errorCode(error);
    if (code === 'EADDRINUSE') {
      throw new OperatorError(
        `Port ${port} is already in use. Stop what is using it, or set PORT to another.`,
      );
    }
    if (code === 'EACCES')
      throw new OperatorError(`Not allowed to listen on port ${port}. Set PORT to 1024 or above.`);
    throw new OperatorError(`Cannot listen on ${host} (${code}). Set HOST to an address of this machine.`);
  }
  return (app.server.address() as AddressInfo).port;
}

/** Lets the requests under way finish, for a while. These are real sockets, so the timers are real too. */
export async function stopListening(app: FastifyInstance): Promise<void> {
  // Node closes idle connections once, and would leave those that fall idle later to their keep-alive time.
  const sweep = setInterval(() => app.server.closeIdleConnections(), 25);
  const deadline = setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_GRACE_MS);
  try {
    await app.close();
  } finally {
    clearInterval(sweep);
    clearTimeout(deadline);
  }
}
