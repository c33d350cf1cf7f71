import type { Page } from '@railside/domain/core';
import { reviewsApi, type Review } from '@railside/domain/reviews';
import type { UseQueryResult } from '@tanstack/react-query';
import { usePagedQuery, useRouteQuery, type PagedQuery } from './hooks';

const PAGE = 5;

export function useProviderReviews(providerId: string): PagedQuery<Review> {
  return usePagedQuery('reviews', reviewsApi.ofProvider, {
    params: { id: providerId },
    query: { limit: PAGE },
  });
}

export function useItemReview(itemId: string): UseQueryResult<Page<Review>> {
  return useRouteQuery('reviews', reviewsApi.ofItem, { query: { itemId } });
}
