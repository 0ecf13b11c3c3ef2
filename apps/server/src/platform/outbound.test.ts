import { afterAll, beforeAll, expect, it } from 'vitest';
import { startLoopbackServer, type LoopbackServer } from '../testing/loopback';
import { addressGuard, createOutbound, PrivateAddressError } from './outbound';

let target: LoopbackServer;
beforeAll(async () => {
  target = await startLoopbackServer();
});
afterAll(() => target.close());

const request = { headers: {}, body: 'hello' };
const toLoopback = async () => [{ address: '127.0.0.1', family: 4 }];

// These two only classify text: nothing is looked up or connected to.
it.each(
  '0.0.0.0 10.1.2.3 100.64.0.1 127.8.8.8 169.254.1.1 172.16.0.1 192.168.1.1 198.18.0.1 224.0.0.1 255.255.255.255 :: ::1 ::ffff:10.0.0.1 ::7f00:1 64:ff9b::a00:1 2002:a00:1:: fd00::1 fe80::1 ff02::1'.split(
    ' ',
  ),
)('counts %s as private', (address) => {
  expect(addressGuard([])(address)).toBe(false);
});

it('allows public addresses, and private ones within the ranges given', () => {
  const mayReach = addressGuard(['192.168.1.0/24', 'fd00::1']);
  const addresses = [
    '11.0.0.1',
    '2a00::1',
    '192.168.1.9',
    '::ffff:192.168.1.9',
    'fd00::1',
    '192.168.2.9',
    'fd00::2',
  ];
  expect(addresses.map(mayReach)).toEqual([true, true, true, true, true, false, false]);
});

it.each(['127.0.0.1', '2130706433', '0x7f.1', '[::ffff:127.0.0.1]', 'hook.test'])(
  'refuses loopback spelt as %s',
  async (host) => {
    const outbound = createOutbound({ allowedPrivateRanges: [], resolve: toLoopback });
    const url = `http://${host}:${target.port}/`;
    await expect(outbound.check(url, 'url')).rejects.toMatchObject({ status: 400, field: 'url' });
    await expect(outbound.post(url, request)).rejects.toBeInstanceOf(PrivateAddressError);
    expect(target.received).toEqual([]);
  },
);

it('refuses a name that turns private after it was checked', async () => {
  let resolves = false;
  const resolve = () => (resolves ? toLoopback() : Promise.reject(new Error('No such name')));
  const outbound = createOutbound({ allowedPrivateRanges: [], resolve });
  const url = `http://hook.test:${target.port}/`;
  await outbound.check(url, 'url');
  resolves = true;
  await expect(outbound.post(url, request)).rejects.toBeInstanceOf(PrivateAddressError);
});

it('reaches an allowed address, and follows no redirect', async () => {
  const outbound = createOutbound({ allowedPrivateRanges: ['127.0.0.1'], resolve: toLoopback });
  target.answer = () => ({ status: 307, headers: { location: `${target.url}/elsewhere` } });
  expect(await outbound.post(`http://hook.test:${target.port}/hook?a=1`, request)).toEqual({ status: 307 });
  expect(target.received.map(({ path, body }) => [path, String(body)])).toEqual([['/hook?a=1', 'hello']]);
  await outbound.close();
});
