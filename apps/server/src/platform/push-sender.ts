import type { NotificationTarget } from '@railside/domain/notifications';
import type { Logger } from 'pino';

/** What a push opens. Pushes that share `once` are one event, however many paths announce it. */
export type PushData = NotificationTarget & { once?: string; notificationId: string };

/** A phone that is signed in, with the token that APNs (`ios`) or FCM (`android`) gave it. */
export interface PushDevice {
  token: string;
  platform: string;
}

/**
 * Reaches a user's closed apps. It is called after the change has committed, and again later if it
 * throws or takes too long, so it may see one `notificationId` twice.
 */
export interface PushSender {
  send(
    userId: string,
    title: string,
    body: string,
    data: PushData,
    devices: PushDevice[],
  ): Promise<void>;
}

/** The local version only logs: the notification list and open apps do not depend on a sender. */
export function localPushSender(log: Logger): PushSender {
  return {
    async send(userId, _title, _body, { kind, id }) {
      log.info({ userId, target: { kind, id } }, 'push');
    },
  };
}
