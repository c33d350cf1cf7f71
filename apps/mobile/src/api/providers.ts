import {
  providersApi,
  type ListedProvider,
  type ProviderFilters,
  type ProviderProfile,
  type PublicPage,
} from '@railside/domain/providers';
import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
import { useAction, usePagedQuery, useRouteQuery, type Action, type PagedQuery } from './hooks';
import { queryClient } from './queryClient';

/** The last list stays on show while the next is fetched, so that typing a name doesn't blank it. */
export function useProviders(query: ProviderFilters): PagedQuery<ListedProvider> {
  return usePagedQuery(
    'providers',
    providersApi.search,
    { query },
    { placeholderData: keepPreviousData },
  );
}

export function useProvider(id: string): UseQueryResult<ListedProvider> {
  return useRouteQuery('providers', providersApi.get, { params: { id } });
}

export function useOwnProfile(): UseQueryResult<{ profile: ProviderProfile | null }> {
  return useRouteQuery('providers', providersApi.mine);
}

export function useOwnPage(): UseQueryResult<PublicPage> {
  return useRouteQuery('providers', providersApi.ownPage);
}

export function useTurnPage(): Action<typeof providersApi.turnPage> {
  return useAction(providersApi.turnPage, {
    invalidates: ['providers'],
    onSuccess: (page) =>
      queryClient.setQueriesData({ queryKey: ['providers', providersApi.ownPage.path] }, page),
  });
}

type ProfileRoute = (typeof providersApi)['apply' | 'edit' | 'setPrices'];

/** Saves a part of one's own profile. The gate moves on with the answer, without another request. */
export function useProfileAction<R extends ProfileRoute>(
  route: R,
  onSaved?: () => void,
): Action<R> {
  return useAction(route, {
    invalidates: ['providers'],
    onSuccess(profile) {
      queryClient.setQueriesData({ queryKey: ['providers', providersApi.mine.path] }, { profile });
      onSaved?.();
    },
  });
}
