import { ordersApi, type Shop } from '@railside/domain/orders';
import type { UseQueryResult } from '@tanstack/react-query';
import { useRouteQuery } from './hooks';

/** Nothing announces a change of prices or instructions, so they are never taken as fresh. */
export function useShop(): UseQueryResult<Shop> {
  return useRouteQuery('wallet', ordersApi.shop, {}, { staleTime: 0 });
}
