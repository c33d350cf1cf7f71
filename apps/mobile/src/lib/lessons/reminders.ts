import { lessonTimes, reminderId, type Lesson } from '@railside/domain/lessons';

/** iOS holds 64 scheduled notifications for an app, and care reminders take most of them. */
const MOST_REMINDERS = 20;

/** The reminders still to come, given upcoming lessons soonest first. */
export function planLessonReminders(
  lessons: readonly Lesson[],
  now: number,
): { id: string; at: Date; lesson: Lesson }[] {
  return lessons
    .filter((lesson) => lesson.status === 'booked' && lessonTimes(lesson).reminder > now)
    .slice(0, MOST_REMINDERS)
    .map((lesson) => ({
      id: reminderId(lesson),
      at: new Date(lessonTimes(lesson).reminder),
      lesson,
    }));
}
