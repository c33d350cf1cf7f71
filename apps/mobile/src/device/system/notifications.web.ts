import { createListeners } from '@railside/client/state';
import Toast from 'react-native-toast-message';
import type { DeviceNotifications, LocalNotification } from './notifications';

/** A longer delay overflows `setTimeout`, which then fires at once. */
const LONGEST_TIMER_MS = 2 ** 31 - 1;

const taps = createListeners<unknown>();
const timers = new Map<string, ReturnType<typeof setTimeout>>();

async function show({ title, body, data }: LocalNotification): Promise<void> {
  Toast.show({
    type: 'info',
    text1: title,
    text2: body,
    onPress() {
      Toast.hide();
      taps.emit(data);
    },
  });
}

async function cancel(id: string): Promise<void> {
  clearTimeout(timers.get(id));
  timers.delete(id);
}

/** In a browser a notification is a toast, and a scheduled one lasts as long as the tab. */
export const notifications: DeviceNotifications = {
  permission: async () => 'granted',
  requestPermission: async () => true,
  punctual: async () => true,
  requestPunctuality: async () => undefined,
  show,
  async schedule(notification, at) {
    await cancel(notification.id);
    const delay = at.getTime() - Date.now();
    if (delay > LONGEST_TIMER_MS) return;
    const fire = (): void => void cancel(notification.id).then(() => show(notification));
    timers.set(notification.id, setTimeout(fire, delay));
  },
  cancel,
  dismiss: async () => undefined,
  shownIds: async () => [],
  scheduledIds: async () => [...timers.keys()],
  clear: async () => void (await Promise.all([...timers.keys()].map(cancel))),
  onTap: taps.add,
  pushToken: async () => null,
};
