import type { Page } from '@railside/domain/core';
import {
  calendarFeedApi,
  journalSharesApi,
  studentsApi,
  type CalendarFeed,
  type Coach,
  type Homework,
  type JournalRide,
  type JournalShare,
  type PastWrapUp,
  type SharedJournal,
  type Student,
} from '@railside/domain/students';
import { keepPreviousData, type InfiniteData, type UseQueryResult } from '@tanstack/react-query';
import { usePagedQuery, useRouteQuery, type PagedQuery } from './hooks';
import { queryClient } from './queryClient';

/** What a rider can take back is not kept once it leaves the screen. */
const FORGET = { gcTime: 0 };

const listInput = (q: string) => ({ query: { q: q || undefined } });

export function useStudents(search: string): PagedQuery<Student> {
  return usePagedQuery('students', studentsApi.list, listInput(search), {
    placeholderData: keepPreviousData,
    ...(search && FORGET),
  });
}

/** A student opens at once, from the list's copy, even with no signal. */
export function useStudent(userId: string): UseQueryResult<Student> {
  const listKey = ['students', studentsApi.list.path, listInput(''), 'pages'];
  return useRouteQuery(
    'students',
    studentsApi.get,
    { params: { userId } },
    {
      initialData: () =>
        queryClient
          .getQueryData<InfiniteData<Page<Student>>>(listKey)
          ?.pages.flatMap((page) => page.items)
          .find((student) => student.userId === userId),
      initialDataUpdatedAt: 0,
    },
  );
}

export function useHomework(userId: string, state: 'open' | 'done'): PagedQuery<Homework> {
  const input = { params: { userId }, query: { state } };
  return usePagedQuery('students', studentsApi.homework, input, FORGET);
}

export function useCoaches(): PagedQuery<Coach> {
  return usePagedQuery('students', studentsApi.coaches, { query: {} });
}

export function useLastWrapUp(id: string): UseQueryResult<{ wrapUp: PastWrapUp | null }> {
  return useRouteQuery('lessons', studentsApi.lastWrapUp, { params: { id } });
}

export function useJournalShares(): UseQueryResult<Page<JournalShare>> {
  return useRouteQuery('students', journalSharesApi.list);
}

/** `userId` is the other person, here and in the next two. */
export function useSharedJournal(userId: string): UseQueryResult<SharedJournal> {
  return useRouteQuery('students', journalSharesApi.journal, { params: { userId } }, FORGET);
}

export function useJournalRides(userId: string): PagedQuery<JournalRide> {
  const input = { params: { userId }, query: { limit: 10 } };
  return usePagedQuery('students', journalSharesApi.rides, input, FORGET);
}

export function useJournalRide(userId: string, rideId: string): UseQueryResult<JournalRide> {
  return useRouteQuery('students', journalSharesApi.ride, { params: { userId, rideId } }, FORGET);
}

export function useCalendarFeed(): UseQueryResult<CalendarFeed> {
  return useRouteQuery('me', calendarFeedApi.get);
}
