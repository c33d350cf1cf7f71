import { useQuery } from '@tanstack/react-query';
import pLimit from 'p-limit';
import { askToNotify } from '../../api/notifications';
import { queryClient } from '../../api/queryClient';
import { useAccountStorage } from '../../context/session';
import { notifications } from '../../device/system/notifications';
import { i18n } from '../../i18n';
import {
  changeStoredTimer,
  LEFT_RUNNING_MS,
  readTimer,
  type RideTimer,
  type TimerChange,
} from '../../lib/journal/timer';

const queryKey = ['ride timer'];
const REMINDER_ID = 'ride-timer';
const inTurn = pLimit(1);

/** Rings only if the timer is still running by then. */
async function remindIfLeft(timer: RideTimer | null): Promise<void> {
  if (!timer?.runningSince) return notifications.cancel(REMINDER_ID);
  await askToNotify();
  const [title, body] = [i18n.t('timer.leftTitle'), i18n.t('timer.leftReminder')];
  const at = new Date(timer.runningSince + LEFT_RUNNING_MS);
  await notifications.schedule({ id: REMINDER_ID, title, body, data: {} }, at);
}

interface TimerControl {
  /** Undefined until it has been read from the device, and null if none is under way. */
  timer: RideTimer | null | undefined;
  /** Resolves with the timer as it is then stored. */
  changeTimer: <Seen extends RideTimer | null>(
    seen: Seen,
    change: TimerChange<Seen>,
  ) => Promise<RideTimer | null>;
}

/** This device's one ride timer. */
export function useRideTimer(): TimerControl {
  const store = useAccountStorage();
  const { data, isError } = useQuery({ queryKey, queryFn: () => readTimer(store), staleTime: 0 });
  return {
    timer: data ?? (isError ? null : data),
    async changeTimer(seen, change) {
      const timer = await inTurn(() => changeStoredTimer(store, seen, change));
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, timer);
      remindIfLeft(timer).catch(console.warn);
      return timer;
    },
  };
}
