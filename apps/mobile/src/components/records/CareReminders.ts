import { useEffect } from 'react';
import { useCareDue, useHorses, useJournalValue, useCourses } from '../../api/journal';
import { useNotificationPermission } from '../../api/notifications';
import { notifications, type LocalNotification } from '../../device/system/notifications';
import { i18n, useTranslation } from '../../i18n';
import { formatDate, joinDetails } from '../../i18n/format';
import {
  CARE_REMINDER_PREFIX,
  planCareReminders,
  type CareReminder,
} from '../../lib/journal/reminders';
import type { HorseEntry } from '../../lib/journal/types';
import { dueText, courseDayText, doseText } from './labels';
import { useToday } from './useToday';

function notificationOf(reminder: CareReminder, horses: readonly HorseEntry[]): LocalNotification {
  const entry = 'due' in reminder ? reminder.due.entry : reminder.medication;
  const horse = horses.find((each) => each.id === entry.horseId)?.name;
  const about = { id: reminder.id, data: { kind: 'horse', id: entry.horseId } };
  if ('due' in reminder) {
    const { title, dueDate } = reminder.due;
    const body = joinDetails(horse, title, formatDate(dueDate));
    return { ...about, title: dueText({ entry, daysLeft: reminder.daysAhead }), body };
  }
  return {
    ...about,
    title: doseText(entry),
    body: joinDetails(
      horse,
      courseDayText(entry, reminder.day),
      reminder.runningOut && i18n.t('records.care.course.runningOut'),
    ),
  };
}

/** Keeps the phone's scheduled reminders in step with the journal, so they ring with no signal. */
export function CareReminders(): null {
  const { language } = useTranslation().i18n;
  const ready = useJournalValue((journal) => journal.status.phase === 'ready');
  const allowed = useNotificationPermission() === 'granted';
  const today = useToday();
  const dues = useCareDue(today);
  const [horses, courses] = [useHorses(), useCourses(today)];

  useEffect(() => {
    if (!ready || !allowed) return;
    let current = true;
    async function reschedule(): Promise<void> {
      const plan = planCareReminders(dues, new Date(), courses);
      const stale = (await notifications.scheduledIds()).filter(
        (id) => id.startsWith(CARE_REMINDER_PREFIX) && !plan.some((each) => each.id === id),
      );
      if (!current) return;
      await Promise.all([
        ...stale.map((id) => notifications.cancel(id)),
        ...plan.map((each) => notifications.schedule(notificationOf(each, horses), each.at)),
      ]);
    }
    reschedule().catch(console.warn);
    return () => {
      current = false;
    };
  }, [ready, allowed, dues, courses, horses, language]);

  return null;
}
