import { DAY, MINUTE } from '@railside/domain/core';
import {
  canJoin,
  isFinishedFor,
  lessonTimes,
  type Lesson,
  type Side,
} from '@railside/domain/lessons';
import dayjs from 'dayjs';
import type { Tone } from '../../../components';
import { useUser } from '../../../context/session';
import { i18n } from '../../../i18n';
import { formatMinutes, formatTime, formatWith, joinDetails } from '../../../i18n/format';

export function useSide(): Side {
  return useUser().role === 'provider' ? 'provider' : 'rider';
}

export function otherPerson(lesson: Lesson, side: Side): { name: string; timezone: string } {
  return side === 'rider'
    ? { name: lesson.providerName, timezone: lesson.providerTimezone }
    : { name: lesson.riderName, timezone: lesson.riderTimezone };
}

export const credits = (count: number): string => i18n.t('common.credits', { count });

/** "Denver", from "America/Denver". */
export function zoneName(timezone: string): string {
  return timezone.slice(timezone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

/** What a clock in another zone reads, with the weekday if that differs. Null if it reads the same. */
export function timeInZone(instant: string, timeZone: string): string | null {
  try {
    const weekday = formatWith(instant, { weekday: 'short', timeZone });
    const time = formatTime(instant, timeZone);
    if (weekday !== formatWith(instant, { weekday: 'short' })) return `${weekday} ${time}`;
    return time === formatTime(instant) ? null : time;
  } catch {
    // The other person's zone may be newer than this phone's list of zones.
    return null;
  }
}

export function lessonDetails(lesson: Lesson, side: Side): string {
  const { name } = otherPerson(lesson, side);
  return joinDetails(name, lesson.horseName, formatMinutes(lesson.durationMin));
}

const SETTLED_TONES = {
  completed: 'good',
  cancelled: 'neutral',
  no_show: 'waiting',
} as const;

/** How a lesson ended. Null if it has not. */
export function settledPill(
  lesson: Pick<Lesson, 'status' | 'refunded' | 'waived'>,
): { label: string; tone: Tone } | null {
  const { t } = i18n;
  if (lesson.waived) return { label: t('series.waive.status'), tone: 'neutral' };
  if (lesson.refunded) return { label: t('lessons.status.refunded'), tone: 'neutral' };
  const { status } = lesson;
  if (status !== 'booked' && status !== 'live') {
    return { label: t(`lessons.status.${status}`), tone: SETTLED_TONES[status] };
  }
  return null;
}

/** A lesson's pill: how it ended, that its room is open, or how long until it starts. */
export function standing(lesson: Lesson, side: Side, now: number): { label: string; tone: Tone } {
  const { t } = i18n;
  const settled = settledPill(lesson);
  if (settled) return settled;
  if (canJoin(lesson, now)) {
    if (isFinishedFor(lesson, side)) return { label: t('lessons.status.ended'), tone: 'neutral' };
    return {
      label: t(`lessons.status.${lesson.status === 'live' ? 'live' : 'open'}`),
      tone: 'good',
    };
  }
  const wait = lessonTimes(lesson).start - now;
  if (wait < 0) return { label: t('lessons.status.settling'), tone: 'waiting' };
  const label =
    wait >= DAY
      ? t('lessons.countdown.days', {
          count: dayjs(lesson.startAt).diff(dayjs(now).startOf('day'), 'day'),
        })
      : t('lessons.countdown.time', { time: formatMinutes(Math.ceil(wait / MINUTE)) });
  return { label, tone: 'accent' };
}
