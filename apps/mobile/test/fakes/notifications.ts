import { createListeners } from '@railside/client/state';
import { HOUR } from '@railside/domain/core';
import { Platform } from 'react-native';
import appConfig from '../../app.config';
import { nativeCall } from './phoneSystem';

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
  /** Android's "Alarms & reminders", which is off for a new install from Android 14. */
  alarmsAllowed: false,
  channels: new Set<string>(),
  shown: [] as FakeNotification[],
  /** `latest` is when the system may get round to it. */
  scheduled: new Map<string, FakeNotification & { latest?: number }>(),
  /** Before the app starts, this is a tap that launches it: no listener hears it. */
  tap(request: FakeNotification): void {
    lastResponse = { notification: { request, date: Date.now() } };
    responses.emit(lastResponse);
  },
  reset(): void {
    this.permission = { granted: true, canAskAgain: true };
    this.alarmsAllowed = false;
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

const exactAlarms = (): boolean => Platform.OS !== 'android' || notificationCentre.alarmsAllowed;

export const getExactAlarmPermissionsAsync = async (): Promise<object> => ({
  granted: exactAlarms(),
});

export async function requestExactAlarmPermissionsAsync(): Promise<object> {
  if (!appConfig.android?.permissions?.includes('android.permission.SCHEDULE_EXACT_ALARM')) {
    throw new Error('ExactAlarmPermissionNotDeclaredException');
  }
  notificationCentre.alarmsAllowed = true;
  return getExactAlarmPermissionsAsync();
}

/** Android may hold an inexact alarm for three quarters of its wait, and an hour at most. */
function latestDelivery(at: number): number {
  return exactAlarms() ? at : at + Math.min(HOUR, 0.75 * (at - Date.now()));
}

export function scheduleNotificationAsync(request: FakeNotification): Promise<string> {
  return nativeCall(() => {
    const { identifier, trigger } = request;
    if (!trigger?.date) notificationCentre.shown.push(request);
    else {
      const latest = latestDelivery(trigger.date.getTime());
      notificationCentre.scheduled.set(identifier, { ...request, latest });
    }
    return identifier;
  });
}

export const getAllScheduledNotificationsAsync = async (): Promise<FakeNotification[]> => [
  ...notificationCentre.scheduled.values(),
];
export const getPresentedNotificationsAsync = async (): Promise<object[]> =>
  notificationCentre.shown.map((request) => ({ request }));
export const cancelScheduledNotificationAsync = (id: string): Promise<void> =>
  nativeCall(() => void notificationCentre.scheduled.delete(id));
export const dismissNotificationAsync = (id: string): Promise<void> =>
  nativeCall(() => {
    notificationCentre.shown = notificationCentre.shown.filter(
      ({ identifier }) => identifier !== id,
    );
  });
export const cancelAllScheduledNotificationsAsync = async (): Promise<void> =>
  notificationCentre.scheduled.clear();
export const dismissAllNotificationsAsync = async (): Promise<void> =>
  void (notificationCentre.shown = []);
