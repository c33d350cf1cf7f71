import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { i18n } from '../../i18n';

export interface LocalNotification {
  /** A second notification with the same id replaces the first. */
  id: string;
  title: string;
  body: string;
  /** A `NotificationTarget`: the item that a tap opens. */
  data: Record<string, string>;
}

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface DeviceNotifications {
  permission: () => Promise<NotificationPermission>;
  /** Asks if it has not been asked. Call it at a moment when the reason is plain. */
  requestPermission: () => Promise<boolean>;
  /** Whether a scheduled notification comes on time. If not, Android may be up to an hour late. */
  punctual: () => Promise<boolean>;
  /** Opens Android's "Alarms & reminders" setting, and resolves on the way back. */
  requestPunctuality: () => Promise<void>;
  show: (notification: LocalNotification) => Promise<void>;
  schedule: (notification: LocalNotification, at: Date) => Promise<void>;
  cancel: (id: string) => Promise<void>;
  /** Removes one that has already been shown. */
  dismiss: (id: string) => Promise<void>;
  shownIds: () => Promise<string[]>;
  scheduledIds: () => Promise<string[]>;
  /** Removes everything shown or scheduled. */
  clear: () => Promise<void>;
  /** Reports each tap once, starting with the one that launched the app. */
  onTap: (listener: (data: unknown) => void) => () => void;
  pushToken: () => Promise<{ token: string; platform: string } | null>;
}

const channelId = 'default';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    // A chime would talk over the coach, or end up in a narration.
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(channelId, {
    name: i18n.t('common.notifications'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function post(
  { id, ...content }: LocalNotification,
  trigger: Notifications.NotificationTriggerInput,
): Promise<void> {
  await createChannel();
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { ...content, sound: true },
    trigger,
  });
}

export const notifications: DeviceNotifications = {
  async permission() {
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (granted) return 'granted';
    return canAskAgain ? 'undetermined' : 'denied';
  },
  async requestPermission() {
    // Android 13 shows its prompt only once a channel exists.
    await createChannel();
    return (await Notifications.requestPermissionsAsync()).granted;
  },
  punctual: async () => (await Notifications.getExactAlarmPermissionsAsync()).granted,
  requestPunctuality: async () => void (await Notifications.requestExactAlarmPermissionsAsync()),
  show: (notification) => post(notification, { channelId }),
  schedule: (notification, date) =>
    post(notification, { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId }),
  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
  dismiss: (id) => Notifications.dismissNotificationAsync(id),
  shownIds: async () =>
    (await Notifications.getPresentedNotificationsAsync()).map(({ request }) => request.identifier),
  scheduledIds: async () =>
    (await Notifications.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier),
  async clear() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },
  onTap(listener) {
    let handled: string | undefined;
    function handle(response: Notifications.NotificationResponse | null): void {
      if (!response) return;
      const { request, date } = response.notification;
      const tap = `${request.identifier}@${date}`;
      Notifications.clearLastNotificationResponse();
      if (tap !== handled) listener(request.content.data);
      handled = tap;
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(handle);
    handle(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
  },
  async pushToken() {
    if (!(await Notifications.getPermissionsAsync()).granted) return null;
    const { type, data } = await Notifications.getDevicePushTokenAsync();
    return { token: String(data), platform: type };
  },
};
