import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { base64urlnopad, utf8 } from '@scure/base';
import { hardwareIdOf } from '@smart-lock/protocol';
import type { PairingReply, PairingRequest } from '@smart-lock/protocol/pairing';
import { createBackoff } from './backoff';
import { reasonOf } from './log';
import { createPairingService } from './pairing-service';
import type { BridgePorts } from './ports';
import { startRelay, type Relay } from './relay';
import { createServerCall, isRefusal } from './server-call';
import { newCredentialSeed, openState } from './state';

/** A network that has only just come up can drop the first requests. */
const REGISTER_TRIES = 3;

export type BridgeStatus = 'unpaired' | 'pairing' | 'online' | 'offline' | 'revoked';

export interface Bridge {
  readonly hardwareId: string;
  status(): BridgeStatus;
  /** Lets a phone pair with the bridge for ten minutes. */
  pressButton(): void;
  /** What a phone's request does, for a bridge that is given its code by other means. */
  pair(request: PairingRequest): Promise<PairingReply>;
  /** Resolves the first time that the server says that the bridge has been removed. */
  readonly revoked: Promise<void>;
  stop(): Promise<void>;
}

export async function startBridge(ports: BridgePorts): Promise<Bridge> {
  const { clock, log, peripheral } = ports;
  const store = await openState(ports.storage, ports.randomBytes);
  const { state } = store;
  const identity = {
    secretKey: base64urlnopad.decode(state.secretKey),
    publicKey: base64urlnopad.decode(state.publicKey),
  };
  const hardwareId = hardwareIdOf(identity.publicKey);
  const stopping = new AbortController();
  let relay: Relay | undefined;
  let relayStopped: Promise<unknown> = Promise.resolve();
  let announceRevoked: () => void;
  const revoked = new Promise<void>((resolve) => (announceRevoked = resolve));

  /** The same on every try, so that a lost answer can be asked for again, and of no use on another server. */
  const tokenFor = (serverUrl: string): string =>
    base64urlnopad.encode(hmac(sha256, utf8.decode(state.credentialSeed), utf8.decode(serverUrl)));

  function stopRelay(): Promise<unknown> {
    relayStopped = Promise.all([relayStopped, relay?.stop()]);
    relay = undefined;
    return relayStopped;
  }

  function onRevoked(): void {
    log.warn({}, 'This bridge was removed in the app, and has stopped. Pair it again to use it.');
    void stopRelay();
    const credentialSeed = newCredentialSeed(ports.randomBytes);
    Object.assign(state, { link: null, revoked: true, locks: [], outbox: [], credentialSeed });
    void store
      .save()
      .catch((error: unknown) => log.warn({ reason: reasonOf(error) }, 'Could not erase the credential'))
      .then(announceRevoked);
  }

  function resumeRelay(): void {
    if (!state.link || relay || stopping.signal.aborted) return;
    const { serverUrl } = state.link;
    relay = startRelay(ports, store, { serverUrl, token: tokenFor(serverUrl), onRevoked });
  }

  async function register(serverUrl: string, code: string): Promise<PairingReply> {
    const call = createServerCall(clock, { baseUrl: serverUrl, fetch: ports.fetch }, stopping.signal);
    const body = { code, hardwareId, token: tokenFor(serverUrl) };
    const backoff = createBackoff(ports);
    for (let tries = 1; ; tries++) {
      try {
        return { ok: true, ...(await call((api, signal) => api.registerBridge({ body, signal }))) };
      } catch (error) {
        log.warn({ server: serverUrl, reason: reasonOf(error) }, 'The bridge could not register');
        if (isRefusal(error)) return { ok: false, reason: 'code-refused' };
        if (tries === REGISTER_TRIES) return { ok: false, reason: 'server-unreachable' };
        await backoff.wait(stopping.signal);
      }
    }
  }

  async function link(serverUrl: string, code: string): Promise<PairingReply> {
    const reply = await register(serverUrl, code);
    if (!reply.ok) return reply;
    if (state.link?.bridgeId !== reply.bridgeId) Object.assign(state, { locks: [], outbox: [] });
    Object.assign(state, { link: { serverUrl, bridgeId: reply.bridgeId }, revoked: false });
    try {
      await store.save();
      return reply;
    } catch (error) {
      log.warn({ reason: reasonOf(error) }, 'Could not save the pairing');
      return { ok: false, reason: 'storage-failed' };
    }
  }

  async function pair({ serverUrl, code, wifi }: PairingRequest): Promise<PairingReply> {
    const joined = wifi ? ((await ports.wifi?.join(wifi)) ?? 'failed') : 'joined';
    if (joined !== 'joined') return { ok: false, reason: joined };
    // A refusal of the old credential must not arrive after the new link is made.
    await stopRelay();
    return link(serverUrl.replace(/\/+$/, ''), code).finally(resumeRelay);
  }

  const pairing = peripheral && createPairingService(ports, peripheral, identity, pair);
  resumeRelay();

  return {
    hardwareId,
    revoked,
    pair,
    status() {
      if (pairing?.isOpen) return 'pairing';
      if (state.link) return relay?.online ? 'online' : 'offline';
      return state.revoked ? 'revoked' : 'unpaired';
    },
    pressButton() {
      if (!pairing || stopping.signal.aborted) return;
      pairing.open();
      log.info({ hardwareId }, 'Ready to pair for ten minutes. Open Bridge in the app.');
    },
    async stop() {
      stopping.abort();
      pairing?.close();
      await stopRelay();
      await store.idle();
    },
  };
}
