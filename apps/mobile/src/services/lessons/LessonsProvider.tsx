import { SECOND } from '@railside/domain/core';
import { LESSON_REMINDER_PREFIX, type Lesson } from '@railside/domain/lessons';
import pLimit from 'p-limit';
import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { NoteOutboxContext, sendNoteChange } from '../../api/lessonNotes';
import { useLessons } from '../../api/lessons';
import { useNotificationPermission, usePunctualReminders } from '../../api/notifications';
import { ReportOutboxContext, sendAttendanceReport } from '../../api/rooms';
import { toast } from '../../device/ui/toast';
import { notifications } from '../../device/system/notifications';
import { i18n, useTranslation } from '../../i18n';
import { formatTime } from '../../i18n/format';
import { ReportOutbox } from '../../lib/call/reportOutbox';
import { LESSON_NOTES_KEY, NoteOutbox } from '../../lib/lessons/noteOutbox';
import { planLessonReminders } from '../../lib/lessons/reminders';
import { useAccountStorage, useUser } from '../../context/session';
import { ReplaysProvider } from '../replays/ReplaysProvider';

const RESEND_MS = 5 * SECOND;

/** Makes the phone's scheduled reminders match these lessons. Each names the lesson's time. */
async function scheduleReminders(
  lessons: Lesson[],
  userId: string,
  punctual: boolean,
): Promise<void> {
  const wanted = planLessonReminders(lessons, Date.now(), { punctual });
  for (const id of await notifications.scheduledIds()) {
    const stale = id.startsWith(LESSON_REMINDER_PREFIX) && !wanted.some((kept) => kept.id === id);
    if (stale) await notifications.cancel(id);
  }
  for (const { id, at, lesson } of wanted) {
    const name = lesson.riderId === userId ? lesson.providerName : lesson.riderName;
    await notifications.schedule(
      {
        id,
        title: i18n.t('lessons.reminder.title', { time: formatTime(lesson.startAt) }),
        body: i18n.t('lessons.reminder.body', { name }),
        data: { kind: 'lesson', id: lesson.id },
      },
      at,
    );
  }
}

const inTurn = pLimit(1);

/** The phone reminds by itself, since the arena may have no signal for the server's reminder. */
function useLessonReminders(): void {
  const { id: userId } = useUser();
  const { data: lessons } = useLessons();
  const allowed = useNotificationPermission() === 'granted';
  const punctual = usePunctualReminders();
  const { language } = useTranslation().i18n;
  useEffect(() => {
    if (!lessons || !allowed || punctual === undefined) return;
    // In turn, so that an older list never undoes a newer one.
    inTurn(() => scheduleReminders(lessons, userId, punctual)).catch(console.warn);
  }, [lessons, allowed, punctual, userId, language]);
}

export function LessonsProvider({ children }: PropsWithChildren): ReactElement {
  const storage = useAccountStorage();
  const [outbox] = useState(
    () =>
      new NoteOutbox(LESSON_NOTES_KEY, { storage, send: sendNoteChange, onRefused: toast.error }),
  );
  const [reports] = useState(() => new ReportOutbox({ storage, send: sendAttendanceReport }));
  useEffect(() => {
    const timer = setInterval(() => {
      void outbox.flush();
      void reports.flush();
    }, RESEND_MS);
    // What an earlier run of the app left unreported may be holding up a lesson's settlement.
    void reports.flush();
    return () => clearInterval(timer);
  }, [outbox, reports]);
  useLessonReminders();
  return (
    <NoteOutboxContext value={outbox}>
      <ReportOutboxContext value={reports}>
        <ReplaysProvider>{children}</ReplaysProvider>
      </ReportOutboxContext>
    </NoteOutboxContext>
  );
}
