import type { LessonDuration } from '@railside/domain/lessons';
import type { UseQueryResult } from '@tanstack/react-query';
import dayjs from 'dayjs';
import { useState } from 'react';
import { useSlots, type Slots } from '../../../api/slots';
import { weekStart } from '../../../components';
import { calendarDate } from '../../../i18n/format';

export interface SlotSearch {
  providerId: string;
  durationMin: LessonDuration;
  /** The lesson being moved. */
  lessonId?: string;
}

export interface SlotChoice {
  search: SlotSearch;
  /** The provider's earliest free start, which is where the picker opens. */
  earliest: UseQueryResult<Slots>;
  /** The Monday of the week on show, and that week's free starts. */
  week: string;
  weekSlots: UseQueryResult<Slots>;
  day: string;
  /** The chosen start, for as long as it is on show and still free. */
  startAt: string | undefined;
  showDay: (day: string) => void;
  choose: (startAt: string) => void;
}

export function useSlotsBetween(
  { providerId, ...search }: SlotSearch,
  from: string,
  span: 'week' | 'month',
  enabled = true,
): UseQueryResult<Slots> {
  const range = { from: dayjs(from).toISOString(), to: dayjs(from).add(1, span).toISOString() };
  return useSlots(providerId, { ...search, ...range }, enabled);
}

export function useSlotChoice(search: SlotSearch, initial?: string): SlotChoice {
  const { providerId, ...query } = search;
  const [chosen, choose] = useState(initial);
  const [askedDay, showDay] = useState(initial && calendarDate(initial));
  const earliest = useSlots(providerId, { ...query, limit: 1 });
  const wanted = askedDay ?? calendarDate(earliest.data?.items[0]);
  const week = weekStart(wanted);
  const weekSlots = useSlotsBetween(search, week, 'week', !!(askedDay ?? earliest.data));

  const starts = weekSlots.data?.items ?? [];
  const days = starts.map((start) => calendarDate(start));
  const day = days.includes(wanted) ? wanted : (days[0] ?? wanted);
  const startAt = starts.find((start, index) => start === chosen && days[index] === day);
  return { search, earliest, week, weekSlots, day, startAt, showDay, choose };
}
