import type { Language, Page, RouteResponse } from '@railside/domain/core';
import {
  lessonsApi,
  type Availability,
  type NamedZone,
  type SlotsQuery,
} from '@railside/domain/lessons';
import { useQueries, type UseQueryResult } from '@tanstack/react-query';
import { call } from './client';
import { useRouteQuery } from './hooks';

/** The size of a page of search results, so that loading another page asks only about that one. */
const PROVIDERS_AT_ONCE = 20;

export type Slots = RouteResponse<typeof lessonsApi.slots>;

export function useSlots(
  providerId: string,
  query: Partial<SlotsQuery>,
  enabled = true,
): UseQueryResult<Slots> {
  return useRouteQuery(
    'lessons',
    lessonsApi.slots,
    { params: { id: providerId }, query },
    { enabled },
  );
}

/** Each provider's next free time, for those who have one and whose answer has arrived. */
export function useNextFreeTimes(providerIds: readonly string[]): Partial<Record<string, string>> {
  const batches = Array.from(
    { length: Math.ceil(providerIds.length / PROVIDERS_AT_ONCE) },
    (_, n) => providerIds.slice(n * PROVIDERS_AT_ONCE, (n + 1) * PROVIDERS_AT_ONCE).join(),
  );
  return useQueries({
    queries: batches.map((ids) => ({
      queryKey: ['lessons', lessonsApi.nextSlots.path, ids],
      queryFn: () => call(lessonsApi.nextSlots, { query: { providerIds: ids } }),
    })),
    combine: (answers) =>
      Object.fromEntries(
        answers.flatMap(({ data }) => data?.items ?? []).map((at) => [at.providerId, at.startAt]),
      ),
  });
}

export function useAvailability(): UseQueryResult<Availability> {
  return useRouteQuery('lessons', lessonsApi.availability);
}

export function useTimeZones(language: Language): UseQueryResult<Page<NamedZone>> {
  return useRouteQuery('lessons', lessonsApi.timeZones, { query: { language } });
}
