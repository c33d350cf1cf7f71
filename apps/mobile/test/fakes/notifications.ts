import { createListeners } from '@railside/client/state';

export interface FakeNotification {
  identifier: string;
  content: { title?: string; body?: string; data?: object };
  trigger?: { date?: Date; channelId?: string } | null;
}

export const AndroidImportance = { HIGH: 6 };
export const SchedulableTriggerInputTypes = { DATE: 'date' };

const responses = createListeners<object>();
let lastResponse: object | null = null;

/** What the system holds. `shown` lists every alert, so that a test can count repeats. */
export const notificationCentre = {
  permission: { granted: true, canAskAgain: true },
  channels: new Set<string>(),
  shown: [] as FakeNotification[],
  scheduled: new Map<string, FakeNotification>(),
  /** Before the app starts, this is a tap that launches it: no listener hears it. */
  tap(request: FakeNotification): void {
    lastResponse = { notification: { request, date: Date.now() } };
    responses.emit(lastResponse);
  },
  reset(): void {
    this.permission = { granted: true, canAskAgain: true };
    this.shown = [];
    this.scheduled.clear();
    lastResponse = null;
  },
};

export const setNotificationHandler = (): void => undefined;
export const getPermissionsAsync = async (): Promise<object> => notificationCentre.permission;
export const getDevicePushTokenAsync = async (): Promise<object> => ({
  type: process.env.EXPO_OS,
  data: 'device-token',
});
export const getLastNotificationResponse = (): object | null => lastResponse;
export const clearLastNotificationResponse = (): void => void (lastResponse = null);
export const addNotificationResponseReceivedListener = (
  listener: (response: object) => void,
): { remove: () => void } => ({ remove: responses.add(listener) });

export async function requestPermissionsAsync(): Promise<object> {
  if (notificationCentre.permission.canAskAgain) notificationCentre.permission.granted = true;
  return notificationCentre.permission;
}

export async function setNotificationChannelAsync(id: string): Promise<void> {
  notificationCentre.channels.add(id);
}

export async function scheduleNotificationAsync(request: FakeNotification): Promise<string> {
  if (request.trigger?.date) notificationCentre.scheduled.set(request.identifier, request);
  else notificationCentre.shown.push(request);
  return request.identifier;
}

export const getAllScheduledNotificationsAsync = async (): Promise<FakeNotification[]> => [
  ...notificationCentre.scheduled.values(),
];
export const cancelScheduledNotificationAsync = async (id: string): Promise<void> =>
  void notificationCentre.scheduled.delete(id);
export const cancelAllScheduledNotificationsAsync = async (): Promise<void> =>
  notificationCentre.scheduled.clear();
export const dismissAllNotificationsAsync = async (): Promise<void> =>
  void (notificationCentre.shown = []);
