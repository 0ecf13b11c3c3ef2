import { lookup as resolveName } from 'node:dns/promises';
import type { LookupFunction } from 'node:net';
import { SECOND_MS } from '@smart-lock/protocol';
import ipaddr from 'ipaddr.js';
import type { Agent } from 'undici';
import { holdNothing, type HoldTime } from './engine';
import { invalid } from './errors';

const TIMEOUT_MS = 10 * SECOND_MS;
const REFUSED = 'This address is private or local, and the server may not reach it.';

/** Requests to addresses that users supply. They reach the public internet alone, unless the operator allows more. */
export interface Outbound {
  /** For when the address is entered: throws a 400 for `field` if it is plainly one that `post` would refuse. */
  check(url: string, field: string): Promise<void>;
  /** Follows no redirect, and reads no answer but the status. Rejects if refused, unreachable or slow. */
  post(
    url: string,
    request: { headers: Record<string, string>; body: string | Uint8Array },
  ): Promise<{ status: number }>;
  close(): Promise<void>;
}

export class PrivateAddressError extends Error {
  override readonly name = 'PrivateAddressError';

  constructor() {
    super(REFUSED);
  }
}

export interface OutboundOptions {
  allowedPrivateRanges: readonly string[];
  resolve?: (hostname: string) => Promise<{ address: string; family: number }[]>;
  holdTime?: HoldTime;
}

/** All of IPv6's public addresses lie here; ipaddr.js calls the unassigned rest "unicast" too. */
const GLOBAL_IPV6 = ipaddr.parseCIDR('2000::/3');

export function addressGuard(allowedPrivateRanges: readonly string[]): (address: string) => boolean {
  const allowed = allowedPrivateRanges.map((range) =>
    ipaddr.parseCIDR(range.includes('/') ? range : `${range}/${range.includes(':') ? 128 : 32}`),
  );
  return (text) => {
    const address = ipaddr.process(text);
    if (address.range() === 'unicast' && (address.kind() === 'ipv4' || address.match(GLOBAL_IPV6)))
      return true;
    return allowed.some((range) => range[0].kind() === address.kind() && address.match(range));
  };
}

export function createOutbound(options: OutboundOptions): Outbound {
  const { holdTime = holdNothing, resolve = (hostname) => resolveName(hostname, { all: true }) } = options;
  const mayReach = addressGuard(options.allowedPrivateRanges);
  let agent: Promise<Agent> | undefined;

  async function reachableAddresses(hostname: string): ReturnType<typeof resolve> {
    const addresses = await resolve(hostname);
    if (!addresses.every(({ address }) => mayReach(address))) throw new PrivateAddressError();
    return addresses;
  }

  // The socket connects to the very addresses that were checked, so a name cannot change its answer in between.
  const lookup: LookupFunction = (hostname, _options, done) => {
    reachableAddresses(hostname).then(
      (addresses) => done(null, addresses),
      (error: Error) => done(error, []),
    );
  };

  /** Sockets look up no literal address, so those are checked here. Returns the name, if the host is one. */
  function checkLiteral(url: URL): string | undefined {
    const host = url.hostname.replace(/^\[|]$/g, '');
    if (!ipaddr.isValid(host)) return host;
    if (!mayReach(host)) throw new PrivateAddressError();
    return undefined;
  }

  async function post(
    ...[address, { headers, body }]: Parameters<Outbound['post']>
  ): Promise<{ status: number }> {
    const url = new URL(address);
    checkLiteral(url);
    agent ??= import('undici').then(
      ({ Agent }) => new Agent({ connect: { lookup, autoSelectFamily: true } }),
    );
    const target = { origin: url.origin, path: url.pathname + url.search, method: 'POST' };
    const response = await (
      await agent
    ).request({ ...target, headers, body, signal: AbortSignal.timeout(TIMEOUT_MS) });
    await response.body.dump();
    return { status: response.statusCode };
  }

  return {
    async check(address, field) {
      const url = URL.parse(address);
      if (!url || !/^https?:$/.test(url.protocol))
        throw invalid(field, 'Enter an address that starts with https://.');
      if (url.username || url.password)
        throw invalid(field, 'Leave the user name and password out of the address.');
      try {
        const name = checkLiteral(url);
        if (name) await holdTime(reachableAddresses(name));
      } catch (error) {
        // A name that does not resolve today may tomorrow, and is checked at each connection.
        if (error instanceof PrivateAddressError) throw invalid(field, REFUSED);
      }
    },
    post: (url, request) => holdTime(post(url, request)),
    close: async () => (await agent)?.destroy(),
  };
}
