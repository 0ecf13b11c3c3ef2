import type { NotificationPermission, NotificationsPort } from '@smart-lock/app-core';
import Constants from 'expo-constants';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

export const UNLOCK_ACTION = 'unlock';
const UNLOCK_CATEGORY = 'arrival';
const CHANNEL = 'default';

function permissionOf({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

/** Android 13 shows its permission prompt only once a channel exists. */
async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: 'Your doors',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function createUnlockAction(): Promise<void> {
  // iOS gives an action no background time, so there it opens the app, behind the phone's own lock.
  const options = { opensAppToForeground: Platform.OS === 'ios', isAuthenticationRequired: true };
  await Notifications.setNotificationCategoryAsync(UNLOCK_CATEGORY, [
    { identifier: UNLOCK_ACTION, buttonTitle: 'Unlock', options },
  ]);
}

export const notifications: NotificationsPort = {
  permission: async () => permissionOf(await Notifications.getPermissionsAsync()),
  async request() {
    await createChannel();
    return permissionOf(await Notifications.requestPermissionsAsync());
  },
  async show({ id, title, body, data, offersUnlock }) {
    await createChannel();
    if (offersUnlock) await createUnlockAction();
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data, ...(offersUnlock && { categoryIdentifier: UNLOCK_CATEGORY }) },
      trigger: Platform.OS === 'android' ? { channelId: CHANNEL } : null,
    });
  },
  dismiss: (id) => Notifications.dismissNotificationAsync(id),
  async clear() {
    await Promise.all([
      Notifications.dismissAllNotificationsAsync(),
      Notifications.unregisterForNotificationsAsync(),
    ]);
  },
  async pushRegistration() {
    const projectId: unknown = Constants.expoConfig?.extra?.eas?.projectId;
    if (typeof projectId !== 'string') return null;
    await createChannel();
    const { data } = await Notifications.getExpoPushTokenAsync({ projectId });
    return { token: data, platform: Platform.OS === 'ios' ? 'ios' : 'android' };
  },
};
