import { MINUTE, Refusal, routePath, SECOND } from '@railside/domain/core';
import {
  isCalledOff,
  lessonsApi,
  lessonTimes,
  REMINDER_BEFORE_MS,
  type Scheduled,
  type Side,
} from '@railside/domain/lessons';
import ical, {
  ICalAlarmType,
  ICalEventStatus,
  type ICalCalendarData,
  type ICalEventData,
} from 'ical-generator';
import { userById } from '../accounts/users.ts';
import { sameToken } from '../media/tokens.ts';
import type { Context } from '../platform/context.ts';
import { keyedHash } from '../platform/signing.ts';
import { translatorFor, type Translate } from '../texts/translate.ts';
import { sideOf, viewOf, type LessonView, type Person } from './reading.ts';

const LINK_LIFE_MS = 10 * MINUTE;

/** iCalendar has an escape for line breaks, and none for the other control characters. */
const printable = (text: string): string => text.replace(/[^\P{Cc}\n\t]/gu, '');

type Appointment = Scheduled & Pick<LessonView, 'id' | 'revision'>;

/** When, and with whom. The event's id is stable, so a later copy replaces it. */
export function timeEvent(
  lesson: Appointment,
  name: string,
  t: Translate,
  now: Date,
): ICalEventData {
  const { start, end } = lessonTimes(lesson);
  return {
    id: `${lesson.id}@railside`,
    sequence: lesson.revision,
    stamp: now,
    start: new Date(start),
    end: new Date(end),
    summary: printable(t('lessons.calendar.title', { name })),
  };
}

/** A lesson as one side's event. It holds nothing that the rider wrote when booking. */
export function lessonEvent(
  lesson: LessonView,
  side: Side,
  t: Translate,
  now: Date,
): ICalEventData {
  return {
    ...timeEvent(lesson, side === 'rider' ? lesson.providerName : lesson.riderName, t, now),
    status: isCalledOff(lesson) ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
    description: t('lessons.calendar.howToJoin'),
  };
}

export function calendarText(calendar: ICalCalendarData): string {
  return ical({ ...calendar, prodId: { company: 'Railside', product: 'Lessons' } }).toString();
}

/** A file for one lesson also names the horse and the goal, and sets a reminder. */
export function calendarFile(lesson: LessonView, side: Side, t: Translate, now: Date): string {
  const howToJoin = t('lessons.calendar.howToJoin');
  const event = {
    ...lessonEvent(lesson, side, t, now),
    description: printable([lesson.horseName, lesson.goal, howToJoin].filter(Boolean).join('\n\n')),
    alarms: [
      { type: ICalAlarmType.display, trigger: REMINDER_BEFORE_MS / SECOND, description: howToJoin },
    ],
  };
  return calendarText({ events: [event] });
}

function tokenFor(ctx: Context, id: string, side: Side, expiry: number): string {
  return `${side}.${expiry}.${keyedHash(ctx, 'calendar-link', `${id}.${side}.${expiry}`)}`;
}

/** A phone offers to add an event only for a file that its browser opens, which has no sign-in. */
export async function calendarLink(ctx: Context, person: Person, id: string): Promise<string> {
  const side = sideOf(await viewOf(ctx, id, person), person);
  const token = tokenFor(ctx, id, side, ctx.clock.now().getTime() + LINK_LIFE_MS);
  return `${routePath(lessonsApi.calendarFile, { id })}?token=${token}`;
}

export async function calendarBehindLink(ctx: Context, id: string, token: string): Promise<string> {
  const [named, until] = token.split('.');
  const [side, expiry] = [named === 'rider' ? 'rider' : 'provider', Number(until)] as const;
  const now = ctx.clock.now();
  if (!sameToken(token, tokenFor(ctx, id, side, expiry)) || expiry <= now.getTime()) {
    throw new Refusal(403, 'link_expired', 'This link is not valid, or has expired.');
  }
  const lesson = await viewOf(ctx, id);
  const reader = await userById(ctx, lesson[`${side}Id`]);
  return calendarFile(lesson, side, translatorFor(reader), now);
}
