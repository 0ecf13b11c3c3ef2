import type { OsEvents } from '@smart-lock/app-core';
import type { Cancel } from '@smart-lock/protocol';
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { AppState, Platform } from 'react-native';
import { ignore } from './ignore';
import { UNLOCK_ACTION } from './notifications';

const NOTIFICATION_TASK = 'notification';

/** The background task gets a response as Android wrote it, with `data` still as text. */
function dataOf({ notification }: Notifications.NotificationResponse): unknown {
  const content: { data?: unknown; dataString?: string } = notification.request.content;
  return content.data ?? JSON.parse(content.dataString ?? 'null');
}

export function watchNotifications(os: OsEvents): Cancel {
  const tapped = (response: Notifications.NotificationResponse): Promise<void> => {
    Notifications.clearLastNotificationResponse();
    const action = response.actionIdentifier === UNLOCK_ACTION ? 'unlock' : 'open';
    return os.notificationTapped({ action, data: dataOf(response) });
  };

  // Android also hands a background Unlock to the listeners, possibly at a much later launch. The task has it.
  const heard = (response: Notifications.NotificationResponse | null, live: boolean): void => {
    if (!response) return;
    const forTheTask = Platform.OS === 'android' && response.actionIdentifier === UNLOCK_ACTION && !live;
    if (!forTheTask) void tapped(response);
  };

  defineTask<Notifications.NotificationTaskPayload>(NOTIFICATION_TASK, async ({ data }) => {
    if (data && 'actionIdentifier' in data && data.actionIdentifier === UNLOCK_ACTION) await tapped(data);
  });
  if (Platform.OS === 'android') Notifications.registerTaskAsync(NOTIFICATION_TASK).catch(ignore);

  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: false,
        shouldSetBadge: false,
      }),
  });
  heard(Notifications.getLastNotificationResponse(), false);
  const subscriptions = [
    Notifications.addNotificationResponseReceivedListener((response) =>
      heard(response, AppState.currentState === 'active'),
    ),
    Notifications.addNotificationReceivedListener(
      ({ request }) => void os.pushReceived(request.content.data),
    ),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}
