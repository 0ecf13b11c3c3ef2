import { ApiError, createClient, type ApiClient, type Lock } from '@smart-lock/api';
import { createLockClient, type LockClientPorts } from '@smart-lock/lock-client';
import { pairBridge } from '@smart-lock/lock-client/pairing';
import { SECOND_MS } from '@smart-lock/protocol';
import { HttpError } from '@smart-lock/server';
import type { NewDoor } from '../changes';
import { HOUSE_WIFI } from './bridge';
import type { Door } from './door';
import type { World } from './world';

/** Sets a door up for a script's user, with the calls and the radio exchanges that their phone would make. */
class Installer {
  private readonly api: ApiClient;
  private readonly ports: LockClientPorts;
  private readonly serverUrl: string;

  constructor(
    private readonly world: World,
    token: string | undefined,
  ) {
    const { fetch, services } = world.server();
    this.serverUrl = services.publicUrl();
    this.api = createClient({ baseUrl: this.serverUrl, fetch, token: () => token });
    this.ports = { radio: world.air.radio(), clock: world.time.steady, randomBytes: world.randomBytes };
  }

  async claimNewDoor({ type, name, timezone = 'UTC' }: NewDoor): Promise<{ door: Door; lock: Lock }> {
    const { api } = this;
    // First, so that a caller who is not signed in leaves no door behind.
    const { id, offer } = await api.startClaim();
    const door = await this.world.addDoor(type, name);
    const { hardwareId } = door.lock;
    const client = createLockClient(this.ports);
    try {
      const claimed = await client.claim(hardwareId, offer);
      if (claimed.status !== 'answered')
        throw new HttpError(409, claimed.status, 'The lock did not take the claim.');
      const body = { answer: claimed.answer, name: door.view().name, timezone };
      const lock = await api.finishClaim({ params: { id }, body });
      await client.sync(hardwareId, { exchange: (report) => api.syncLock({ body: { hardwareId, report } }) });
      return { door, lock };
    } finally {
      client.close();
    }
  }

  async pairNewBridge(lock: Lock): Promise<string> {
    const { world, serverUrl } = this;
    const bridge = await world.addBridge();
    const { code } = await this.api.createBridgeCode({ body: { lockId: lock.id } });
    const found = { deviceId: bridge.peripheral.deviceId, hardwareId: bridge.saved.hardwareId };
    const paired = await pairBridge(this.ports, found, { serverUrl, code, wifi: HOUSE_WIFI });
    if (!paired.ok) throw new HttpError(409, 'pairing_failed', paired.message);
    await world.time.until(
      () => bridge.status === 'online' && bridge.serves(lock.hardwareId),
      10 * SECOND_MS,
    );
    return bridge.saved.id;
  }
}

export interface Installed {
  door: Door;
  lockId?: string;
  /** Its id in the house, which is not the server's. */
  bridge?: string;
}

export async function installDoor(
  world: World,
  order: NewDoor,
  token: string | undefined,
): Promise<Installed> {
  if (!order.claim && !order.bridge) return { door: await world.addDoor(order.type, order.name) };
  const installer = new Installer(world, token);
  try {
    const { door, lock } = await installer.claimNewDoor(order);
    return { door, lockId: lock.id, bridge: order.bridge ? await installer.pairNewBridge(lock) : undefined };
  } catch (error) {
    throw error instanceof ApiError
      ? new HttpError(error.status, error.code, error.message, error.field)
      : error;
  }
}
