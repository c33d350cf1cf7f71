import { HOUR } from '@railside/domain/core';
import { lessonTimes, reminderId, type Lesson } from '@railside/domain/lessons';

/** iOS holds 64 scheduled notifications for an app, and care reminders take most of them. */
const MOST_REMINDERS = 20;

/**
 * Without leave to set exact alarms, Android may hold one back by most of the time that it had to
 * wait, up to an hour. It is then set early enough to come before the room opens.
 */
function reminderTime(lesson: Lesson, now: number, punctual: boolean): number {
  const { reminder, opens } = lessonTimes(lesson);
  return punctual ? reminder : Math.min(reminder, opens - Math.min(HOUR, (opens - now) / 2));
}

/** The reminders still to come, given upcoming lessons soonest first. */
export function planLessonReminders(
  lessons: readonly Lesson[],
  now: number,
  { punctual }: { punctual: boolean },
): { id: string; at: Date; lesson: Lesson }[] {
  return lessons
    .filter((lesson) => lesson.status === 'booked' && lessonTimes(lesson).reminder > now)
    .slice(0, MOST_REMINDERS)
    .map((lesson) => ({
      id: reminderId(lesson),
      at: new Date(reminderTime(lesson, now, punctual)),
      lesson,
    }));
}
