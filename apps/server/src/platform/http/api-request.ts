import type { FastifyReply, FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';

/** One household usually has a whole IPv6 /64, so its addresses count as one. */
export function networkOf({ ip }: FastifyRequest): string {
  if (!ip?.includes(':') || !ipaddr.isValid(ip)) return ip ?? 'unknown';
  const address = ipaddr.process(ip);
  return address instanceof ipaddr.IPv6
    ? `${address.toNormalizedString().split(':', 4).join(':')}::/64`
    : address.toString();
}

export function bearerToken({ headers }: FastifyRequest): string | undefined {
  return /^Bearer +(\S+)$/i.exec(headers.authorization ?? '')?.[1];
}

/** What a handler is given. The costlier parts are made only for handlers that ask for them. */
export class ApiRequest {
  params: unknown;
  query: unknown;
  body: unknown;
  caller: unknown;
  private readonly reply: FastifyReply;
  private hangUp: AbortController | undefined;

  constructor(reply: FastifyReply) {
    this.reply = reply;
  }

  get network(): string {
    return networkOf(this.reply.request);
  }

  get signal(): AbortSignal {
    if (this.hangUp) return this.hangUp.signal;
    const hangUp = (this.hangUp = new AbortController());
    const response = this.reply.raw;
    if (response.destroyed) hangUp.abort();
    else response.once('close', () => response.writableEnded || hangUp.abort());
    return hangUp.signal;
  }
}
