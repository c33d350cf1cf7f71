import { SECOND, type Language } from '@railside/domain/core';
import { isCalledOff, lessonTimes, REMINDER_BEFORE_MS, type Side } from '@railside/domain/lessons';
import ical, { ICalAlarmType, ICalEventStatus } from 'ical-generator';
import type { LessonView } from './reading.ts';

const WORDS: Record<Language, { title: string; howToJoin: string }> = {
  en: {
    title: 'Riding lesson with',
    howToJoin: 'Join in the Railside app. The room opens 5 minutes before the start.',
  },
  es: {
    title: 'Clase de equitación con',
    howToJoin: 'Entra desde la app de Railside. La sala abre 5 minutos antes del inicio.',
  },
};

/** iCalendar has an escape for line breaks, and none for the other control characters. */
const printable = (text: string): string => text.replace(/[^\P{Cc}\n\t]/gu, '');

/** The lesson as one side's calendar event. Its id is stable, so a later copy replaces it. */
export function calendarFile(
  lesson: LessonView,
  side: Side,
  language: Language,
  now: Date,
): string {
  const { title, howToJoin } = WORDS[language];
  const { start, end } = lessonTimes(lesson);
  const other = side === 'rider' ? lesson.providerName : lesson.riderName;
  const calendar = ical({ prodId: { company: 'Railside', product: 'Lessons' } });
  calendar.createEvent({
    id: `${lesson.id}@railside`,
    sequence: lesson.revision,
    stamp: now,
    start: new Date(start),
    end: new Date(end),
    status: isCalledOff(lesson) ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
    summary: printable(`${title} ${other}`),
    description: printable([lesson.horseName, lesson.goal, howToJoin].filter(Boolean).join('\n\n')),
    alarms: [
      { type: ICalAlarmType.display, trigger: REMINDER_BEFORE_MS / SECOND, description: howToJoin },
    ],
  });
  return calendar.toString();
}
