import { createClient, type SignedIn } from '@smart-lock/api';
import { SECOND_MS } from '@smart-lock/protocol';
import { REQUEST_LIMIT_MS } from './connection';
import type { Core } from './core';
import type { Keys } from './locks/keys';
import { REPORTS_SLOT, type Outbox } from './locks/outbox';
import { MESSAGES } from './messages';
import { PhoneError } from './outcome';
import type { SessionActions } from './phone';
import { serverUrlOf } from './server-address';
import { DEVICE_SLOTS, SIGNED_OUT } from './store';
import { unlessAborted, within, withTimeLimit } from './waiting';

/** Signing out must feel immediate, even on a network that swallows requests. */
const FAREWELL_MS = 3 * SECOND_MS;

export interface Session extends SessionActions {
  /** Squares the cache with the keychain at launch. */
  restore(): Promise<void>;
}

export function createSession(
  core: Core,
  keys: Keys,
  outbox: Outbox,
  onSignedIn: () => Promise<unknown>,
): Session {
  const { ports, api, cache } = core;
  const device = { name: ports.device.name, platform: ports.device.platform };
  let erasing: Promise<unknown> = Promise.resolve();

  /** The widget, geofences and links follow the state, so emptying it clears them too. */
  function erase(signOutNotice: string | null): Promise<unknown> {
    const secrets = [core.dropSession(), keys.removeAll()];
    core.set({ ...SIGNED_OUT, signOutNotice });
    cache.clear([...DEVICE_SLOTS, REPORTS_SLOT]);
    erasing = Promise.all([...secrets, ports.notifications.clear()].map((step) => core.quietly(step)));
    return erasing;
  }

  async function signOut(): Promise<void> {
    if (!core.state.user) return;
    await within(ports.clock, FAREWELL_MS, outbox.flush());
    await within(ports.clock, FAREWELL_MS, core.quietly(api.signOut()));
    await erase(null);
  }

  async function adopt(signedIn: SignedIn): Promise<void> {
    if (core.state.user?.id !== signedIn.user.id) await signOut();
    await erasing;
    await core.storeSession(signedIn);
    // Door keys belong to a sign-in, and end with it.
    await keys.removeAll();
    core.set({ user: signedIn.user, signOutNotice: null });
    await onSignedIn();
  }

  async function isOurServer(baseUrl: string): Promise<boolean> {
    const client = createClient({ baseUrl, fetch: ports.fetch });
    const ask = (signal: AbortSignal): Promise<unknown> =>
      unlessAborted(client.getServerInfo({ signal }), signal);
    return Boolean(await core.quietly(withTimeLimit(ports.clock, REQUEST_LIMIT_MS, [], ask)));
  }

  core.unauthorized.add(() => void erase(MESSAGES.sessionEnded));

  return {
    async restore() {
      const { signal } = core;
      const cachedUser = core.state.user;
      const damaged = !cachedUser && cache.has('user');
      const session = await core.storedSession();
      if (signal.aborted || core.state.user !== cachedUser) return;
      if (session && (cachedUser ?? damaged)) {
        core.set({ user: cachedUser ?? session.user, serverUrl: session.serverUrl });
      } else if (cachedUser) {
        // The cache came with a backup, and the keychain did not.
        await erase(MESSAGES.sessionEnded);
      } else if (session) {
        // The keychain outlived an uninstall.
        await core.dropSession();
      }
    },
    signUp: async (details) => adopt(await api.signUp({ body: { ...details, device } })),
    signIn: async (details) => adopt(await api.signIn({ body: { ...details, device } })),
    adopt,
    setUser(user) {
      if (core.state.user?.id === user.id) core.set({ user });
    },
    signOut,
    async changeServer(address) {
      const serverUrl = serverUrlOf(address);
      if (!(await isOurServer(serverUrl))) {
        throw new PhoneError(
          'no_server',
          `No Smart Lock server answers at ${serverUrl}. Check the address and your connection.`,
        );
      }
      if (serverUrl === core.state.serverUrl) return;
      await signOut();
      // Only the old server could open the reports, and each lock keeps its entries until that server has them.
      cache.clear(DEVICE_SLOTS);
      core.set({ serverUrl, online: true, signOutNotice: null });
    },
  };
}
