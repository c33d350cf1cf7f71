import { walletApi, type Wallet } from '@railside/domain/wallet';
import type { UseQueryResult } from '@tanstack/react-query';
import { useRouteQuery } from './hooks';

export function useWallet(): UseQueryResult<Wallet> {
  return useRouteQuery('wallet', walletApi.wallet);
}
