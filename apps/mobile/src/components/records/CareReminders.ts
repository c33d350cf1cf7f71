import { useEffect } from 'react';
import { useCareDue, useHorses, useJournalValue } from '../../api/journal';
import { useNotificationPermission } from '../../api/notifications';
import { notifications } from '../../device/system/notifications';
import { useTranslation } from '../../i18n';
import { formatDate, joinDetails } from '../../i18n/format';
import { CARE_REMINDER_PREFIX, planCareReminders } from '../../lib/journal/reminders';
import { dueText } from './labels';
import { useToday } from './useToday';

/** Keeps the phone's scheduled reminders in step with the journal, so they ring with no signal. */
export function CareReminders(): null {
  const { i18n } = useTranslation();
  const ready = useJournalValue((journal) => journal.status.phase === 'ready');
  const allowed = useNotificationPermission() === 'granted';
  const dues = useCareDue(useToday());
  const horses = useHorses();

  useEffect(() => {
    if (!ready || !allowed) return;
    let current = true;
    async function reschedule(): Promise<void> {
      const plan = planCareReminders(dues, new Date());
      const stale = (await notifications.scheduledIds()).filter(
        (id) => id.startsWith(CARE_REMINDER_PREFIX) && !plan.some((each) => each.id === id),
      );
      if (!current) return;
      await Promise.all([
        ...stale.map((id) => notifications.cancel(id)),
        ...plan.map(({ id, at, daysAhead, due }) => {
          const { entry, dueDate } = due;
          const horse = horses.find((each) => each.id === entry.horseId);
          const title = dueText({ entry, daysLeft: daysAhead });
          const body = joinDetails(horse?.name, due.title, formatDate(dueDate));
          const data = { kind: 'horse', id: entry.horseId };
          return notifications.schedule({ id, title, body, data }, at);
        }),
      ]);
    }
    reschedule().catch(console.warn);
    return () => {
      current = false;
    };
  }, [ready, allowed, dues, horses, i18n.language]);

  return null;
}
