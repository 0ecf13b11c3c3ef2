import {
  createHash,
  createHmac,
  createPrivateKey,
  createPublicKey,
  diffieHellman,
  hkdfSync,
} from 'node:crypto';
import { readFileSync } from 'node:fs';
import { aessiv } from '@noble/ciphers/aes.js';
import * as protocol from '@smart-lock/protocol';
import { describe, expect, it } from 'vitest';
import { workedExample } from './worked-example';

const page = readFileSync(new URL('../../docs/protocol.md', import.meta.url), 'utf8');
const exampleLines = [...page.matchAll(/```example\n([^`]*)\n```/g)].flatMap(([, block]) =>
  block!.split('\n'),
);
const example: Record<string, string> = Object.fromEntries(exampleLines.map((line) => line.split(' = ')));

const hex = (text: string) => Buffer.from(text.replaceAll(' ', ''), 'hex');
const base64 = (text: string) => Buffer.from(text, 'base64url');
const hmac = (key: Buffer, ...data: Buffer[]) =>
  createHmac('sha256', key).update(Buffer.concat(data)).digest();
const uint = (size: number, value: number) => value.toString(16).padStart(size * 2, '0');
const at = (time: string) => Date.parse(`2027-03-01T${time}Z`);

describe('the protocol page', () => {
  it('shows what the shipped code makes', async () => {
    expect(example).toEqual(await workedExample());
  });

  it('lists the codes and UUIDs that are in use', () => {
    const { LOCK_TYPES, LOCK_STATES, DOOR_POSITIONS, KEY_ROLES, COMMAND_SOURCES, RUN_OUTCOMES } = protocol;
    const lists = [LOCK_TYPES, LOCK_STATES, DOOR_POSITIONS, KEY_ROLES, COMMAND_SOURCES, RUN_OUTCOMES];
    for (const values of [...lists, protocol.REFUSALS, protocol.MOVE_CAUSES, protocol.LOCK_ALERTS]) {
      expect(page).toContain(`| ${values.map((value) => `\`${value}\``).join(' ')} `);
    }
    for (const uuid of Object.values(protocol.LOCK_SERVICE)) expect(page).toContain(uuid);
  });
});

describe("following the page's text, without the protocol package,", () => {
  const lockKey = hex(example.lock_key!);
  const secret = base64(example.secret!);

  it('gives the hardware id and the lock key', () => {
    const privateKey = (byte: string) =>
      createPrivateKey({
        key: hex(`302e020100300506032b656e04220420${byte.repeat(32)}`),
        format: 'der',
        type: 'pkcs8',
      });
    const rawPublic = (byte: string) =>
      base64(createPublicKey(privateKey(byte)).export({ format: 'jwk' }).x!);
    const shared = ['11', '33'].map((byte) =>
      diffieHellman({ privateKey: privateKey(byte), publicKey: createPublicKey(privateKey('22')) }),
    );
    const salt = Buffer.concat([rawPublic('22'), rawPublic('11'), rawPublic('33'), hex('00000001')]);
    expect(Buffer.from(hkdfSync('sha256', Buffer.concat(shared), salt, 'smart-lock/1/claim', 64))).toEqual(
      lockKey,
    );
    expect(example.advertised_name).toBe(
      `SL-${createHash('sha256').update(rawPublic('11')).digest('hex').slice(0, 20)}-22a`,
    );
  });

  const key = 'a1a2a3a4a5a6a7a8';
  const revocations = `01 ${key} 00000008 ${uint(4, at('08:00') / 1000 + 86_400)}`;
  const digest = createHash('sha256')
    .update(hex(`00000008 ${revocations}`))
    .digest('hex')
    .slice(0, 16);
  const partHead = `00000008 ${uint(6, at('10:00'))} ${digest}`;
  const offset = (hours: number) => uint(3, hours * 3600 + 900);
  it.each([
    [
      'ticket',
      'ticket',
      `${key} 02 02 00000007 ${uint(4, at('08:00') / 1000)} ${offset(24)} 01 ${offset(1)} ${offset(9)}`,
    ],
    [
      'report',
      'report',
      `00 00000100000005 ${uint(6, at('09:30:02'))} c1c2c3c4c5c6c7c8 01 52 01 00 00000007 00 00 00000001 00000001 ` +
        `01 00000001 ${uint(6, at('09:30'))} 00 00 01 00 ${key} 0123456789abcdef 00`,
    ],
    [
      'update',
      'update',
      `c1c2c3c4c5c6c7c8 ${uint(6, at('09:30:03'))} 00000001 00 01 fedcba9876543210 00 b1b2b3b4b5b6b7b8 00 2328`,
    ],
    ['part_0', 'policy', `${partHead} 00 02 001e 0000 00 00 00000000 00000000`],
    ['part_1', 'policy', `${partHead} 01 02 ${revocations}`],
  ])('gives the sealed %s', (name, kind, plain) => {
    const sealed = aessiv(
      Uint8Array.from(lockKey.subarray(0, 32)),
      Buffer.from(`smart-lock/1/${kind}`),
    ).encrypt(hex(plain));
    expect(Buffer.from(sealed).toString('base64url')).toBe(example[name]);
  });

  it("gives the secret, the token and the reply's MAC", () => {
    const [request, reply] = [JSON.parse(example.request!), JSON.parse(example.reply!)];
    const [ticket, terms] = [base64(example.ticket!), hex(`00 ${uint(3, 9500)}`)];
    const proof = hmac(
      secret,
      hex('01'),
      Buffer.from(example.challenge!),
      hex(`${request.nonce} 01`),
      terms,
    ).subarray(0, 16);
    const mac = hmac(
      secret,
      hex('02'),
      proof,
      Buffer.from(reply.next),
      hex('00 01 52 01 00 00000001 0000'),
    ).subarray(0, 16);
    expect(hmac(lockKey.subarray(32), ticket)).toEqual(secret);
    expect(base64(request.token)).toEqual(Buffer.concat([ticket, terms, proof]));
    expect(base64(reply.mac)).toEqual(mac);
  });
});
