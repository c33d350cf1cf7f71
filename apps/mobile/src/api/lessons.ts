import type { Page } from '@railside/domain/core';
import {
  lessonsApi,
  type AttendanceEntry,
  type Lesson,
  type LessonBrief,
} from '@railside/domain/lessons';
import type { InfiniteData, UseQueryResult } from '@tanstack/react-query';
import {
  useAction,
  useEveryPage,
  usePagedQuery,
  useRouteQuery,
  type Action,
  type PagedQuery,
} from './hooks';
import { queryClient } from './queryClient';

const PAGE = 30;
const MOST_IN_A_PAGE = 100;

type When = 'upcoming' | 'past';
const listInput = (when: When) => ({ query: { when, limit: PAGE } });
const upcomingKey = ['lessons', lessonsApi.list.path, listInput('upcoming'), 'pages'];
const lessonKey = (id: string) => ['lessons', lessonsApi.get.path, { params: { id } }];

/** Upcoming lessons run soonest first; past ones, latest first. */
export function useLessons(when: When = 'upcoming'): PagedQuery<Lesson> {
  return usePagedQuery('lessons', lessonsApi.list, listInput(when));
}

export function useLessonsWith(riderId: string, when: When): PagedQuery<Lesson> {
  return usePagedQuery('lessons', lessonsApi.list, { query: { when, riderId } });
}

/** Every lesson in a span of time. */
export function useLessonsBetween(from: Date, to: Date): PagedQuery<Lesson> {
  const query = { from: from.toISOString(), to: to.toISOString(), limit: MOST_IN_A_PAGE };
  return useEveryPage(usePagedQuery('lessons', lessonsApi.list, { query }));
}

/** An upcoming lesson opens at once, from the list's copy, even with no signal. */
export function useLesson(id: string, { afresh = false } = {}): UseQueryResult<Lesson> {
  return useRouteQuery(
    'lessons',
    lessonsApi.get,
    { params: { id } },
    {
      initialData: () =>
        queryClient
          .getQueryData<InfiniteData<Page<Lesson>>>(upcomingKey)
          ?.pages.flatMap((page) => page.items)
          .find((lesson) => lesson.id === id),
      initialDataUpdatedAt: 0,
      ...(afresh && { refetchOnMount: 'always' }),
    },
  );
}

export function useLessonBrief(id: string): UseQueryResult<LessonBrief> {
  // Emergency details are not kept once they leave the screen.
  return useRouteQuery('lessons', lessonsApi.brief, { params: { id } }, { gcTime: 0 });
}

export function useAttendance(id: string): UseQueryResult<Page<AttendanceEntry>> {
  return useRouteQuery('lessons', lessonsApi.attendance, { params: { id } });
}

type LessonRoute = (typeof lessonsApi)[
  'book' | 'reschedule' | 'cancel' | 'changePlan' | 'waive' | 'wrapUp'];

/** A change that answers with its lesson, which shows at once. */
export function useLessonAction<R extends LessonRoute>(
  route: R,
  onSuccess?: (lesson: Lesson) => void,
): Action<R> {
  return useAction(route, {
    invalidates: ['lessons', 'wallet', 'providers'],
    onSuccess(answer) {
      const lesson = answer as Lesson;
      queryClient.setQueryData(lessonKey(lesson.id), lesson);
      onSuccess?.(lesson);
    },
  });
}
