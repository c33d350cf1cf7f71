import { notificationTargetSchema } from '@railside/domain/notifications';
import { useEffect } from 'react';
import { z } from 'zod';
import { useMarkRead } from '../api/notifications';
import { notifications } from '../device/system/notifications';
import { navigationRef } from './Navigation';
import { openTarget } from '../navigation/openTarget';

const tapSchema = notificationTargetSchema.extend({ notificationId: z.string().optional() });

/** Opens what a tapped notification is about. A tap that launched the app waits for `ready`. */
export function useNotificationTaps(ready: boolean): void {
  const { mutate: markRead } = useMarkRead();
  useEffect(() => {
    if (!ready) return undefined;
    return notifications.onTap((data) => {
      const tap = tapSchema.safeParse(data).data;
      if (!tap) return;
      if (tap.notificationId) markRead({ body: { id: tap.notificationId } });
      openTarget(navigationRef, tap);
    });
  }, [ready, markRead]);
}
