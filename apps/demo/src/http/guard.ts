import { forbidden } from '@smart-lock/server';
import type { FastifyRequest } from 'fastify';

const LOOPBACK_ADDRESS = /^(?:(?:::ffff:)?127(?:\.\d+){3}|::1)$/;
const LOOPBACK_HOST = /^(?:localhost|127(?:\.\d+){3}|\[::1\])(?::\d+)?$/i;

function isFromAnotherSite({ headers, url }: FastifyRequest): boolean {
  if (headers.origin !== undefined) return headers.origin !== `http://${headers.host}`;
  const followsLink = headers['sec-fetch-dest'] === 'document' && url.startsWith('/house');
  return !followsLink && ['cross-site', 'same-site'].includes(String(headers['sec-fetch-site']));
}

/**
 * The simulator needs no sign-in and shows everyone's mail. So it answers this machine alone, and no other site's
 * page in this machine's browser. The check of the host name stops one that has pointed its own name at loopback.
 */
export async function refuseOutsiders(request: FastifyRequest): Promise<void> {
  const { socket, headers } = request;
  const isLocal =
    LOOPBACK_ADDRESS.test(socket.remoteAddress ?? '') &&
    LOOPBACK_HOST.test(headers.host ?? '') &&
    headers['x-forwarded-for'] === undefined;
  if (!isLocal) throw forbidden('The virtual house is open only on the machine that runs it, at localhost.');
  if (isFromAnotherSite(request)) throw forbidden('The virtual house does not answer other sites.');
}
