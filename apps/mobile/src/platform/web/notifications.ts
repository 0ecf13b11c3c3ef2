import { pushRegistrationSchema } from '@smart-lock/api';
import type { NotificationPermission, NotificationsPort, OsEvents } from '@smart-lock/app-core';
import type { Cancel } from '@smart-lock/protocol';
import { z } from 'zod';
import { ignore } from '../ignore';

// Both are missing on plain HTTP, and on an iPhone until the app is added to the home screen.
const supported = 'Notification' in window && 'serviceWorker' in navigator;

function permission(): NotificationPermission {
  if (!supported) return 'denied';
  return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
}

export const notifications: NotificationsPort = {
  permission: async () => permission(),
  async request() {
    if (supported) await Notification.requestPermission();
    return permission();
  },
  async show({ id, title, body, data }) {
    if (permission() !== 'granted') return;
    const worker = await navigator.serviceWorker.getRegistration();
    await worker?.showNotification(title, { tag: id, body, data });
  },
  async dismiss(id) {
    if (!supported) return;
    const worker = await navigator.serviceWorker.getRegistration();
    for (const shown of (await worker?.getNotifications({ tag: id })) ?? []) shown.close();
  },
  async clear() {
    if (!supported) return;
    const worker = await navigator.serviceWorker.getRegistration();
    for (const shown of (await worker?.getNotifications()) ?? []) shown.close();
    await (await worker?.pushManager.getSubscription())?.unsubscribe();
  },
  async pushRegistration(webPushKey) {
    const applicationServerKey = permission() === 'granted' ? await webPushKey() : null;
    if (!applicationServerKey) return null;
    const { pushManager } = await navigator.serviceWorker.ready;
    const subscription = await pushManager.subscribe({ userVisibleOnly: true, applicationServerKey });
    return pushRegistrationSchema.parse({
      platform: 'web',
      token: subscription.endpoint,
      keys: subscription.toJSON().keys,
    });
  },
};

const workerMessage = z.object({ kind: z.enum(['push-received', 'push-tapped']), data: z.unknown() });

/** Hears from the service worker's push handlers. */
export function watchPushes(os: OsEvents): Cancel {
  if (!supported) return ignore;
  const heard = (event: MessageEvent): void => {
    const message = workerMessage.safeParse(event.data).data;
    if (message?.kind === 'push-received') void os.pushReceived(message.data);
    if (message?.kind === 'push-tapped') void os.notificationTapped({ action: 'open', data: message.data });
  };
  navigator.serviceWorker.addEventListener('message', heard);
  navigator.serviceWorker.startMessages();
  return () => navigator.serviceWorker.removeEventListener('message', heard);
}
