import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { z } from 'zod';
import * as protocol from '.';

fc.configureGlobal({ seed: 2027, numRuns: 100 });

const NOW = Date.UTC(2027, 2, 1);
const bytes = (length: number) => fc.uint8Array({ minLength: length, maxLength: length });
const lockKey = bytes(protocol.LOCK_KEY_BYTES);
const id = fc.stringMatching(/^[1-9a-f][0-9a-f]{15}$/);
const uint32 = fc.nat(0xffffffff);
const time = fc.integer({ min: NOW, max: NOW + 90 * protocol.DAY_MS });
const span = fc.tuple(time, time).map(([a, b]) => ({ start: Math.min(a, b), end: Math.max(a, b) }));
const oneOf = <T>(values: readonly T[]) => fc.constantFrom(...values);
const plain = <T>(model: { [K in keyof T]: fc.Arbitrary<T[K]> }) =>
  fc.record<T>(model, { noNullPrototype: true });

const ticket = plain<protocol.Ticket>({
  keyId: id,
  role: oneOf(protocol.KEY_ROLES),
  proximityAllowed: fc.boolean(),
  widgetAllowed: fc.boolean(),
  policyVersion: uint32,
  issuedAt: fc.integer({ min: NOW - 999, max: NOW }),
  expiresAt: time,
  intervals: fc.array(span, { maxLength: 8 }),
});

const stamp = { seq: uint32, at: time, clockLost: fc.boolean() };
const action = oneOf(protocol.LOCK_ACTIONS);
const attempt = { action, source: oneOf(protocol.COMMAND_SOURCES), keyId: fc.option(id) };
const outcome = oneOf(protocol.RUN_OUTCOMES);
const kind = <T extends string>(name: T) => ({ ...stamp, kind: fc.constant(name) });
const entry: fc.Arbitrary<protocol.LogEntry> = fc.oneof(
  plain({ ...kind('command'), ...attempt, nonce: id, outcome }),
  plain({ ...kind('moved'), action, cause: oneOf(protocol.MOVE_CAUSES), outcome }),
  plain({ ...kind('refused'), ...attempt, reason: oneOf(protocol.REFUSALS), count: uint32 }),
  plain({ ...kind('alert'), alert: oneOf(protocol.LOCK_ALERTS) }),
  plain({ ...kind('clock_set'), from: time }),
);

const report = plain<protocol.Report>({
  type: oneOf(protocol.LOCK_TYPES),
  order: fc.maxSafeNat(),
  at: fc.option(time),
  challenge: id,
  state: oneOf(protocol.LOCK_STATES),
  batteryPct: fc.nat(100),
  door: oneOf(protocol.DOOR_POSITIONS),
  pulsing: fc.boolean(),
  policyVersion: uint32,
  released: fc.boolean(),
  command: fc.option(plain({ nonce: id, result: oneOf(protocol.COMMAND_RESULTS) })),
  oldestSeq: uint32,
  newestSeq: uint32,
  entries: fc.array(entry, { maxLength: protocol.MAX_ENTRIES_PER_REPORT }),
});

const update = plain<Required<protocol.Update>>({
  challenge: id,
  now: time,
  ackedSeq: uint32,
  release: fc.boolean(),
  command: fc.option(
    plain({
      nonce: id,
      action,
      keyId: fc.option(id),
      role: oneOf(protocol.KEY_ROLES),
      timeLeftMs: fc.nat(10_000),
    }),
  ),
});

function flipBit(sealed: string, bit: number) {
  const altered = protocol.fromBase64(sealed)!;
  altered[(bit >> 3) % altered.length]! ^= 1 << (bit % 8);
  return protocol.toBase64(altered);
}

describe('frames', () => {
  async function packetsOf(mtu: number, send: (sender: protocol.MessageSender) => Promise<unknown>) {
    const packets: Uint8Array[] = [];
    await send(
      new protocol.MessageSender({ mtu, send: async (packet) => void packets.push(packet), close() {} }),
    );
    return packets;
  }
  function messagesIn(packets: Uint8Array[]) {
    const receiver = new protocol.MessageReceiver(z.object({ text: z.string() }));
    return packets
      .map((packet) => receiver.receive(packet))
      .flatMap((got) => (typeof got === 'object' ? [got.message] : []));
  }
  const mtu = fc.integer({ min: 23, max: 600 });
  const message = plain({ text: fc.string({ unit: 'binary', maxLength: 300, size: 'max' }) });
  const messages = fc.array(message, { minLength: 1, maxLength: 5 });
  const sendAll = (all: object[]) => (sender: protocol.MessageSender) =>
    Promise.all(all.map((one) => sender.send(one)));

  it('carry any messages at any MTU, also when every packet comes twice', () =>
    fc.assert(
      fc.asyncProperty(mtu, messages, async (size, sent) => {
        const packets = await packetsOf(size, sendAll(sent));
        expect(Math.max(...packets.map(({ length }) => length))).toBeLessThanOrEqual(Math.min(size - 3, 512));
        expect(messagesIn(packets)).toEqual(sent);
        expect(messagesIn(packets.flatMap((packet) => [packet, packet]))).toEqual(sent);
      }),
    ));

  it('lose only the message whose packet is lost', () =>
    fc.assert(
      fc.asyncProperty(mtu, messages, fc.nat(), async (size, sent, lost) => {
        const packets = await packetsOf(size, sendAll(sent));
        packets.splice(lost % packets.length, 1);
        const received = messagesIn(packets);
        expect(received).toHaveLength(sent.length - 1);
        expect(sent).toEqual(expect.arrayContaining(received));
      }),
    ));

  it('read a message whatever noise came before it', () =>
    fc.assert(
      fc.asyncProperty(mtu, fc.array(fc.uint8Array()), message, async (size, noise, sent) => {
        expect(messagesIn([...noise, ...(await packetsOf(size, sendAll([sent])))])).toEqual([sent]);
      }),
    ));

  it('let an urgent message cut in, and still deliver the other', async () => {
    const [long, urgent] = [{ text: 'x'.repeat(500) }, { text: 'now' }];
    const packets = await packetsOf(23, (sender) =>
      Promise.all([sender.send(long), sender.sendUrgently(urgent)]),
    );
    expect(messagesIn(packets.slice(0, 2))).toEqual([urgent]);
    expect(messagesIn(packets)).toEqual([urgent, long]);
  });
});

describe('a ticket', () => {
  it('opens to its terms, never wider than asked and less than a second narrower', () =>
    fc.assert(
      fc.property(
        lockKey,
        ticket,
        time,
        fc.integer({ min: -1500, max: 1500 }),
        (key, terms, anyTime, near) => {
          const opened = protocol.openTicket(
            key,
            protocol.fromBase64(protocol.issueTicket(key, terms).token)!,
          )!;
          const whole = (ms: number) => ms - (ms % 1000);
          expect(opened).toEqual({
            ...terms,
            issuedAt: whole(terms.issuedAt),
            expiresAt: whole(terms.expiresAt),
            intervals: expect.anything(),
          });
          const allows = ({ intervals, expiresAt }: protocol.Ticket, at: number, margin = 0) =>
            at + margin < expiresAt &&
            intervals.some(({ start, end }) => start <= at - margin && at + margin < end);
          const edges = terms.intervals.flatMap(({ start, end }) => [start + near, end + near]);
          for (const at of [anyTime, ...edges].filter((moment) => moment >= NOW)) {
            expect(allows(opened, at) && !allows(terms, at)).toBe(false);
            expect(allows(terms, at, 1000) && !allows(opened, at)).toBe(false);
          }
        },
      ),
    ));

  it('proves a command for one challenge alone, and not with any bit changed', () =>
    fc.assert(
      fc.property(
        lockKey,
        ticket,
        id,
        oneOf(protocol.TAP_SOURCES),
        fc.nat(),
        (key, terms, nonce, source, bit) => {
          const [challenge, other] = ['A'.repeat(22), 'B'.repeat(22)];
          const command = { cmd: 'lock', nonce, source, timeLeftMs: 9000 } as const;
          const { request } = protocol.signCommand(protocol.issueTicket(key, terms), challenge, command);
          expect(protocol.verifyCommand(key, challenge, request)?.command).toEqual(command);
          expect(protocol.verifyCommand(key, other, request)).toBeUndefined();
          expect(protocol.verifyCommand(key, challenge, { ...request, cmd: 'unlock' })).toBeUndefined();
          expect(
            protocol.verifyCommand(key, challenge, { ...request, nonce: '0'.repeat(16) }),
          ).toBeUndefined();
          expect(
            protocol.verifyCommand(key, challenge, { ...request, token: flipBit(request.token, bit) }),
          ).toBeUndefined();
        },
      ),
    ));

  it('with the most intervals still makes a command that fits one message', () => {
    const intervals = Array.from({ length: protocol.MAX_TICKET_INTERVALS }, () => ({
      start: NOW,
      end: NOW + 5000,
    }));
    const terms = { ...fc.sample(ticket, 1)[0]!, expiresAt: NOW + 5000, intervals };
    const key = new Uint8Array(64);
    const command = { cmd: 'unlock', nonce: '0'.repeat(16), source: 'app', timeLeftMs: 1 } as const;
    const { request } = protocol.signCommand(protocol.issueTicket(key, terms), 'A'.repeat(22), command);
    expect(JSON.stringify(request).length).toBeLessThan(protocol.MAX_MESSAGE_BYTES);
    expect(() => protocol.issueTicket(key, { ...terms, intervals: [...intervals, ...intervals] })).toThrow(
      RangeError,
    );
  });
});

describe('a sealed message', () => {
  it('opens to the report that went in, and to nothing once altered or taken for an update', () =>
    fc.assert(
      fc.property(lockKey, report, fc.nat(), (key, sent, bit) => {
        const sealed = protocol.sealReport(key, sent);
        expect(protocol.openReport(key, sealed)).toEqual(sent);
        expect(protocol.openReport(key, flipBit(sealed, bit))).toBeUndefined();
        expect(
          protocol.openReport(
            key.map((byte) => byte ^ 1),
            sealed,
          ),
        ).toBeUndefined();
        expect(protocol.openUpdate(key, sealed)).toBeUndefined();
      }),
    ));

  it('opens to the update that went in, and to nothing once altered or cut short', () =>
    fc.assert(
      fc.property(lockKey, update, fc.nat(), (key, sent, bit) => {
        const sealed = protocol.sealUpdate(key, sent);
        expect(protocol.openUpdate(key, sealed)).toEqual(sent);
        expect(protocol.openUpdate(key, flipBit(sealed, bit))).toBeUndefined();
        expect(protocol.openUpdate(key, sealed.slice(0, bit % sealed.length))).toBeUndefined();
      }),
    ));

  it('opens to the policy that went in, in parts that each fit a message', () =>
    fc.assert(
      fc.property(
        lockKey,
        fc.uniqueArray(id, { maxLength: 70, size: 'max' }),
        fc.nat(200),
        (key, keyIds, hours) => {
          const revocations = keyIds.map((keyId, version) => ({ keyId, version, until: NOW }));
          const openIntervals = Array.from({ length: hours }, (_, at) => ({
            start: NOW + at * 2000,
            end: NOW + at * 2000 + 1000,
          }));
          const settings = { autoRelockSec: 30, heldOpenSec: 60, lockdown: true, openIntervals };
          const { parts } = protocol.splitPolicy(
            protocol.sealPolicy(key, { ...settings, version: 99, issuedAt: NOW, revocations }),
          );
          const opened = parts.map((part) => protocol.openPolicyPart(key, part)!);
          expect(Math.max(...parts.map(({ length }) => length))).toBeLessThan(
            protocol.MAX_MESSAGE_BYTES - 50,
          );
          expect(opened[0]?.settings).toEqual({
            ...settings,
            openIntervals: openIntervals.slice(0, protocol.MAX_OPEN_INTERVALS),
          });
          expect(opened.flatMap((part) => part.revocations)).toEqual(revocations.reverse());
        },
      ),
      { numRuns: 30 },
    ));
});

it('merging revocations past the limit brings no ticket back, and spares new ones', () => {
  const terms = fc.sample(ticket, 1)[0]!;
  const drawn = fc.sample(plain({ keyId: id, version: fc.integer({ min: 1, max: 500 }), until: time }), 3000);
  const [first, second] = [drawn.slice(0, 1800), drawn.slice(1800)].map((revocations) => ({
    revocations,
    floor: protocol.NO_FLOOR,
  }));
  const merged = protocol.mergeRevocations(first!, second!);
  expect(merged.revocations).toHaveLength(protocol.MAX_REVOCATIONS);
  const stillGood = drawn.filter(
    ({ keyId, version, until }) =>
      !protocol.isRevoked({ ...terms, keyId, policyVersion: version - 1, expiresAt: until }, merged),
  );
  expect(stillGood).toEqual([]);
  expect(protocol.isRevoked({ ...terms, policyVersion: 500 }, merged)).toBe(false);
});
