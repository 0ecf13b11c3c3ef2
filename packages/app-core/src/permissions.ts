import type { Core } from './core';
import type { PermissionActions } from './phone';

export interface Permissions extends PermissionActions {
  /** The user can change any of them in the system settings, which tell the app nothing. */
  reread(): Promise<void>;
  /** Tells the server where to push, if notifications are allowed and it has not been told yet. */
  registerForPush(): Promise<void>;
}

export function createPermissions(core: Core): Permissions {
  const { radio, location, notifications, device } = core.ports;
  /** The session in which the server was told. */
  let registeredIn: AbortSignal | undefined;

  async function registerForPush(): Promise<void> {
    const { signal, state, api } = core;
    if (!state.user || state.notificationPermission !== 'granted' || registeredIn === signal) return;
    const body = await notifications.pushRegistration(async () => (await api.getServerInfo()).webPushKey);
    if (body) await api.registerPushToken({ body, signal });
    registeredIn = signal;
  }

  core.disposed.add(radio.onStatus((bluetooth) => core.set({ bluetooth })));

  return {
    registerForPush,
    async reread() {
      await Promise.all([
        core.quietly(radio.status().then((bluetooth) => core.set({ bluetooth }))),
        core.quietly(location.permission().then((locationPermission) => core.set({ locationPermission }))),
        core.quietly(
          notifications.permission().then((notificationPermission) => core.set({ notificationPermission })),
        ),
      ]);
    },
    requestBluetooth: async () => core.set({ bluetooth: await radio.requestPermission() }),
    requestLocation: async () => core.set({ locationPermission: await location.request('always') }),
    async requestNotifications() {
      core.set({ notificationPermission: await notifications.request() });
      core.detach(registerForPush());
    },
    openSettings: () => device.openSettings(),
  };
}
