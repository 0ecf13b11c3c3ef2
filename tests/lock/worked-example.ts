import * as protocol from '@smart-lock/protocol';

const hex = (bytes: Uint8Array) => Buffer.from(bytes).toString('hex');
const repeat = (byte: number) => (length: number) => new Uint8Array(length).fill(byte);
const at = (time: string) => Date.parse(`2027-03-01T${time}Z`);

/** Every value of the example in docs/protocol.md, made by the shipped code. */
export async function workedExample(): Promise<Record<string, string>> {
  const identity = protocol.generateKeyPair(repeat(0x11));
  const hardwareId = protocol.hardwareIdOf(identity.publicKey);
  const { offer } = protocol.beginClaim(repeat(0x22));
  const { lockKey, head } = protocol.acceptOffer(identity, 1, offer, repeat(0x33))!;
  const plain = (kind: protocol.SealedKind, sealed: string) =>
    hex(protocol.unseal(lockKey, kind, protocol.fromBase64(sealed))!);

  const [keyId, nonce, syncChallenge] = ['a1a2a3a4a5a6a7a8', '0123456789abcdef', 'c1c2c3c4c5c6c7c8'];
  const expiresAt = at('08:00') + protocol.DAY_MS;
  const credential = protocol.issueTicket(lockKey, {
    keyId,
    role: 'guest',
    proximityAllowed: false,
    widgetAllowed: true,
    policyVersion: 7,
    issuedAt: at('08:00'),
    expiresAt,
    intervals: [{ start: at('09:00'), end: at('17:00') }],
  });

  const [challenge, next] = [protocol.newChallenge(repeat(0x44)), protocol.newChallenge(repeat(0x55))];
  const { request, replyKey } = protocol.signCommand(credential, challenge, {
    cmd: 'unlock',
    nonce,
    source: 'app',
    timeLeftMs: 9500,
  });
  const reading = { state: 'unlocked', batteryPct: 82, door: 'closed', pulsing: false } as const;
  const reply = protocol.signReply(
    replyKey,
    { result: 'done', reading: { ...reading, seq: 1, unlockedAgoSec: 0 } },
    next,
  );
  const packets: string[] = [];
  const link = { mtu: 23, send: async (packet: Uint8Array) => void packets.push(hex(packet)), close() {} };
  await new protocol.MessageSender(link).send({ cmd: 'report', id: 1, after: 0, limit: 24 });

  const run = { kind: 'command', action: 'unlock', source: 'app', keyId, nonce, outcome: 'done' } as const;
  const report = protocol.sealReport(lockKey, {
    ...reading,
    type: 'bolt',
    order: 2 ** 32 + 5,
    at: at('09:30:02'),
    challenge: syncChallenge,
    policyVersion: 7,
    released: false,
    command: null,
    oldestSeq: 1,
    newestSeq: 1,
    entries: [{ ...run, seq: 1, at: at('09:30'), clockLost: false }],
  });
  const update = protocol.sealUpdate(lockKey, {
    challenge: syncChallenge,
    now: at('09:30:03'),
    ackedSeq: 1,
    command: {
      nonce: 'fedcba9876543210',
      action: 'lock',
      keyId: 'b1b2b3b4b5b6b7b8',
      role: 'owner',
      timeLeftMs: 9000,
    },
  });
  const settings = { autoRelockSec: 30, heldOpenSec: 0, lockdown: false, openIntervals: [] };
  const revocations = [{ keyId, version: 8, until: expiresAt }];
  const { parts } = protocol.splitPolicy(
    protocol.sealPolicy(lockKey, { ...settings, version: 8, issuedAt: at('10:00'), revocations }),
  );

  return {
    identity_public: hex(identity.publicKey),
    advertised_name: protocol.encodeLockName({ hardwareId, type: 'bolt', claimed: true, news: 0x2a }),
    offer,
    head,
    lock_key: hex(lockKey),
    ticket_plain: plain('ticket', credential.token),
    ticket: credential.token,
    secret: credential.secret,
    challenge,
    proof: hex(replyKey.proof),
    request: JSON.stringify(request),
    reply: JSON.stringify(reply),
    ...Object.fromEntries(packets.map((packet, index) => [`packet_${index}`, packet])),
    report_plain: plain('report', report),
    report,
    update_plain: plain('update', update),
    update,
    ...Object.fromEntries(
      parts.flatMap((part, index) => [
        [`part_${index}_plain`, plain('policy', part)],
        [`part_${index}`, part],
      ]),
    ),
  };
}
