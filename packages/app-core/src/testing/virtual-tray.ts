import type { PushRegistration } from '@smart-lock/api';
import type { Clock } from '@smart-lock/protocol';
import type { LocalNotification, NotificationPermission, NotificationsPort } from '../ports';

export interface TrayItem extends Omit<LocalNotification, 'data'> {
  data: unknown;
}

export interface VirtualTray {
  port: NotificationsPort;
  /** Newest first. */
  items(): TrayItem[];
  add(item: TrayItem): void;
  remove(id: string): void;
  permission(): NotificationPermission;
  setPermission(permission: NotificationPermission): void;
}

export function createVirtualTray(clock: Clock, push: PushRegistration, changed: () => void): VirtualTray {
  let items: TrayItem[] = [];
  let permission: NotificationPermission = 'undetermined';

  function remove(id: string): void {
    items = items.filter((item) => item.id !== id);
    changed();
  }

  function add(item: TrayItem): void {
    if (permission !== 'granted') return;
    items = [item, ...items.filter(({ id }) => id !== item.id)];
    changed();
  }

  function setPermission(next: NotificationPermission): void {
    permission = next;
    changed();
  }

  return {
    port: {
      permission: async () => permission,
      async request() {
        if (permission === 'undetermined') setPermission('granted');
        return permission;
      },
      show: async (notification) => add(notification),
      dismiss: async (id) => remove(id),
      clear: async () => items.forEach(({ id }) => remove(id)),
      pushRegistration: async () => push,
    },
    items: () => items.filter(({ expiresAt = Infinity }) => expiresAt > clock.now()),
    add,
    remove,
    permission: () => permission,
    setPermission,
  };
}
