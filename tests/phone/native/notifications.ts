import type { Handset } from '../handset';
import { Emitter } from './emitter';

interface Content {
  title: string;
  body: string;
  data?: unknown;
  categoryIdentifier?: string;
}

interface Action {
  identifier: string;
  buttonTitle: string;
  options: { opensAppToForeground: boolean; isAuthenticationRequired: boolean };
}

const OPEN = 'expo.modules.notifications.actions.DEFAULT';

/** The system's side of expo-notifications. It outlives the app. */
export class NotificationCentre {
  readonly shown = new Map<string, Content>();
  private readonly categories = new Map<string, Action[]>();
  private status = 'undetermined';
  private hasChannel = false;
  private lastResponse: unknown = null;
  private emitter = new Emitter();

  constructor(private readonly handset: Handset) {}

  buttonsOf({ categoryIdentifier = '' }: Content): Action[] {
    return this.categories.get(categoryIdentifier) ?? [];
  }

  /** Taps a button of the newest notification, or the notification itself. */
  tap(buttonTitle?: string): void {
    const { handset } = this;
    const [identifier, content] = [...this.shown].pop()!;
    const action = this.buttonsOf(content).find((button) => button.buttonTitle === buttonTitle);
    if (buttonTitle && !action) throw new Error(`The notification has no ${buttonTitle} button`);
    const opensApp = action?.options.opensAppToForeground ?? true;
    // Android sends the data as text, and leaves a notification up when its button is tapped.
    const { data, ...rest } = content;
    const sent = handset.platform === 'ios' ? content : { ...rest, dataString: JSON.stringify(data) };
    if (handset.platform === 'ios' || !action) this.shown.delete(identifier);
    const response = {
      actionIdentifier: action?.identifier ?? OPEN,
      notification: { request: { identifier, content: sent } },
    };

    // A tap that starts the app is there to be asked for, and is not sent to listeners.
    const wasRunning = handset.isRunning;
    this.lastResponse = response;
    if (opensApp) handset.bringToFront();
    else if (handset.platform === 'android' && !handset.process?.inForeground)
      void handset.runTask('notification', response);
    if (wasRunning) this.emitter.emit('onDidReceiveNotificationResponse', response);
  }

  modules() {
    const { handset } = this;
    const permission = async () => ({
      status: this.status,
      granted: this.status === 'granted',
      canAskAgain: this.status !== 'denied',
    });
    this.emitter = Object.assign(new Emitter(), {
      getLastNotificationResponse: () => this.lastResponse,
      clearLastNotificationResponse: () => void (this.lastResponse = null),
    });
    return {
      ExpoNotificationsEmitter: this.emitter,
      ExpoNotificationsHandlerModule: new Emitter(),
      ExpoPushTokenManager: Object.assign(new Emitter(), {
        unregisterForNotificationsAsync: async () => undefined,
      }),
      NotificationsServerRegistrationModule: { getRegistrationInfoAsync: async () => null },
      ExpoBackgroundNotificationTasksModule: {
        registerTaskAsync: async (name: string) => void handset.tasks.set('notification', { name }),
      },
      ExpoNotificationPermissionsModule: {
        getPermissionsAsync: permission,
        requestPermissionsAsync: () => {
          // Android 13 shows no prompt until the app has a channel.
          if (handset.platform === 'ios' || this.hasChannel) this.status = 'granted';
          return permission();
        },
      },
      ExpoNotificationChannelGroupManager: {},
      ExpoNotificationChannelManager: {
        setNotificationChannelAsync: async () => void (this.hasChannel = true),
      },
      ExpoNotificationCategoriesModule: {
        setNotificationCategoryAsync: async (id: string, actions: Action[]) =>
          void this.categories.set(id, actions),
      },
      ExpoNotificationScheduler: {
        scheduleNotificationAsync: async (id: string, content: Content) => {
          if (this.status === 'granted') this.shown.set(id, content);
          return id;
        },
      },
      ExpoNotificationPresenter: {
        dismissNotificationAsync: async (id: string) => void this.shown.delete(id),
        dismissAllNotificationsAsync: async () => this.shown.clear(),
      },
    };
  }
}
