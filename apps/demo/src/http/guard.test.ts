import Fastify from 'fastify';
import { describe, expect, it } from 'vitest';
import { refuseOutsiders } from './guard';

const app = Fastify()
  .addHook('onRequest', refuseOutsiders)
  .all('/*', async () => 'in');

async function statusOf(
  headers: Record<string, string>,
  { url = '/sim/outbox', remoteAddress = '127.0.0.1' } = {},
) {
  return (await app.inject({ url, remoteAddress, headers: { host: 'localhost:8080', ...headers } }))
    .statusCode;
}

describe('the simulator', () => {
  it.each<[string, Record<string, string>]>([
    ['a script', {}],
    ['a script that uses an address', { host: '[::1]:8080' }],
    ['its own page', { origin: 'http://localhost:8080', 'sec-fetch-site': 'same-origin' }],
  ])('answers %s', async (_, headers) => {
    expect(await statusOf(headers)).toBe(200);
  });

  it.each<[string, Record<string, string>]>([
    ["another site's request or socket", { origin: 'https://example.com' }],
    ['a page on another port', { origin: 'http://localhost:3000' }],
    ['a sandboxed page', { origin: 'null' }],
    ["another site's script tag", { 'sec-fetch-site': 'cross-site', 'sec-fetch-dest': 'script' }],
    [
      'a name that was pointed at loopback',
      { host: 'localhost.example.com', origin: 'http://localhost.example.com' },
    ],
    ['a proxy on this machine', { 'x-forwarded-for': '192.0.2.7' }],
  ])('refuses %s', async (_, headers) => {
    expect(await statusOf(headers)).toBe(403);
  });

  it('refuses another machine', async () => {
    expect(await statusOf({}, { remoteAddress: '192.0.2.7' })).toBe(403);
  });

  it('lets a link on another site lead to the house, and nowhere else', async () => {
    const link = { 'sec-fetch-site': 'cross-site', 'sec-fetch-dest': 'document' };
    expect(await statusOf(link, { url: '/house/' })).toBe(200);
    expect(await statusOf(link)).toBe(403);
  });
});
