import type { OsEvents } from '@smart-lock/app-core';
import type { Cancel } from '@smart-lock/protocol';
import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { watchWidgetTaps } from '../widget/widget';
import { watchAppState } from './app-state';
import { ignore } from './ignore';
import { watchGeofences } from './location';
import { watchNotifications } from './notification-events';

const REFRESH_TASK = 'refresh';
const REFRESH_MINUTES = 15;

function scheduleRefresh(os: OsEvents): void {
  defineTask(REFRESH_TASK, async () =>
    (await os.backgroundRefresh()) ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed,
  );
  // The user can switch background refresh off; the app then catches up when it opens.
  registerTaskAsync(REFRESH_TASK, { minimumInterval: REFRESH_MINUTES }).catch(ignore);
}

/** Must run while the bundle loads: the OS unregisters a task that it finds undefined. */
export function watchOsEvents(os: OsEvents): Cancel {
  watchGeofences(os);
  scheduleRefresh(os);
  const cancels = [watchNotifications(os), watchWidgetTaps(os), watchAppState(os)];
  return () => cancels.forEach((cancel) => cancel());
}
