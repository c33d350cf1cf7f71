import {
  proposalsApi,
  seriesApi,
  type Proposal,
  type Series,
  type Week,
} from '@railside/domain/series';
import type { UseQueryResult } from '@tanstack/react-query';
import {
  useAction,
  useEveryPage,
  usePagedQuery,
  useRouteQuery,
  type Action,
  type PagedQuery,
} from './hooks';
import { queryClient } from './queryClient';

const limit = 100;

/** The standing lessons that have not ended: all of them, or those with one person. */
export function useSeriesList(withUserId?: string): PagedQuery<Series> {
  return useEveryPage(usePagedQuery('lessons', seriesApi.list, { query: { withUserId, limit } }));
}

export function useSeries(id: string): UseQueryResult<Series> {
  return useRouteQuery('lessons', seriesApi.get, { params: { id } });
}

/** The weeks in a span of time that are kept, and not yet bookings. */
export function useKeptWeeksBetween(from: Date, to: Date): PagedQuery<Week> {
  const query = { from: from.toISOString(), to: to.toISOString(), limit };
  return useEveryPage(usePagedQuery('lessons', seriesApi.keptWeeks, { query }));
}

export function useOpenProposals(withUserId?: string): PagedQuery<Proposal> {
  return useEveryPage(
    usePagedQuery('lessons', proposalsApi.list, { query: { withUserId, limit } }),
  );
}

type SeriesRoute = (typeof seriesApi)['start' | 'acceptPrice' | 'end' | 'skipWeek' | 'moveWeek'];

/** A change that answers with its series, which shows at once. */
export function useSeriesAction<R extends SeriesRoute>(
  route: R,
  onSuccess?: (series: Series) => void,
): Action<R> {
  return useAction(route, {
    invalidates: ['lessons', 'wallet'],
    onSuccess(answer) {
      const series = answer as Series;
      const key = ['lessons', seriesApi.get.path, { params: { id: series.id } }];
      queryClient.setQueryData(key, series);
      onSuccess?.(series);
    },
  });
}
