import { safetyApi, type BlockedPerson, type Report } from '@railside/domain/safety';
import type { UseQueryResult } from '@tanstack/react-query';
import { useAction, usePagedQuery, useRouteQuery, type Action, type PagedQuery } from './hooks';

export function useOwnReport(id: string): UseQueryResult<{ report: Report | null }> {
  return useRouteQuery('reports', safetyApi.myReport, { params: { id } });
}

export function useFileReport(onSuccess: () => void): Action<typeof safetyApi.report> {
  return useAction(safetyApi.report, { invalidates: ['reports'], onSuccess });
}

export function useBlockedPeople(): PagedQuery<BlockedPerson> {
  return usePagedQuery('providers', safetyApi.blocked, { query: {} });
}

export function useBlockChange<R extends (typeof safetyApi)['block' | 'unblock']>(
  route: R,
  onSuccess: () => void,
): Action<R> {
  return useAction(route, { invalidates: ['providers', 'reviews'], onSuccess });
}
